import { readFileSync } from 'node:fs';
import { createLine } from '@cavalcade/core/geometry/line';
import { decodePolyline } from '@cavalcade/core/geometry/polyline';
import { createRandom } from '@cavalcade/core/random';
import { getFlaggedRanges } from '@cavalcade/core/route/ranges';
import { planDirections } from '@cavalcade/core/routing/directions';
import { matchLineToRoads } from '@cavalcade/core/routing/matching/matchLine';
import { renderRouteGpx } from '../../src/exporters/routeGpx.js';
import { readGpxOutline } from '../../src/importers/gpx/readGpxOutline.js';
import { createLineProjector } from '../../src/importers/outline/lineStops.js';
import { getDatasetPath } from '../support/datasets.js';
import { loadGraph, VERMONT } from '../support/realRegions.js';
import { sampleRoadPoint } from '../support/roadSamples.js';

const { traces } = JSON.parse(readFileSync(getDatasetPath('reference/andorra.traces.json')));

/** The greatest distance from any of `points` to the line through `linePoints`. */
function getMaxOffsetM(points, linePoints) {
  const projectPoint = createLineProjector(createLine(linePoints));
  return Math.max(...points.map((point) => projectPoint(point)?.distanceM ?? Infinity));
}

describe.each(traces)('the Andorra trace with a point every $spacingM m', ({ points, trueM }) => {
  let draft;

  beforeAll(async () => {
    draft = matchLineToRoads(await loadGraph('andorra'), { points });
  });

  test('matches in one piece', () => {
    expect(getFlaggedRanges(draft, 'isUnmatched')).toEqual([]);
  });

  test('is within 1% of its true length', () => {
    expect(Math.abs(draft.distanceM - trueM)).toBeLessThan(trueM / 100);
  });
});

describe.each([VERMONT, 'andorra', 'malta'])('export then import in %s', (regionName) => {
  test.each([1, 2, 3, 4, 5])('returns the line of random route %i within 2 m', async (seed) => {
    const graph = await loadGraph(regionName);
    const getRandom = createRandom(seed);
    const stops = Array.from({ length: 3 }, () => sampleRoadPoint(graph, getRandom));
    const route = planDirections(graph, { mode: 'scenic', allowUnpaved: true, stops });

    const outline = readGpxOutline(Buffer.from(renderRouteGpx({ ...route, version: 1 }, 'Tour')));
    const draft = matchLineToRoads(graph, { ...outline, points: decodePolyline(outline.geometry) });

    const [expected, actual] = [route.geometry, draft.geometry].map(decodePolyline);
    expect(Math.max(getMaxOffsetM(expected, actual), getMaxOffsetM(actual, expected))).toBeLessThan(
      2,
    );
  });
});
