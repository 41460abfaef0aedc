import { readFile } from 'node:fs/promises';
import { decodeLine } from '@cavalcade/core/geometry/line';
import { getArcEdge } from '@cavalcade/core/graph/arcs';
import { createRandom } from '@cavalcade/core/random';
import { planDirections } from '@cavalcade/core/routing/directions';
import { traceLine } from '@cavalcade/core/routing/lineTracing';
import { isSideStreet } from '@cavalcade/core/routing/scenic/scenicCosts';
import { sumValues } from '@cavalcade/core/sums';
import { buildGraph } from '../../src/importers/osm/buildGraph.js';
import { readExtract } from '../../src/importers/osm/extract.js';
import { getDatasetPath } from '../support/datasets.js';
import { getExtractPath, loadGraph, VERMONT } from '../support/realRegions.js';
import { sampleRoadPairs } from '../support/roadSamples.js';

const PEERS = ['osrm', 'routino', 'valhalla'];
const STOWE = { lat: 44.4654, lon: -72.6874 };
const JEFFERSONVILLE = { lat: 44.6437, lon: -72.829 };
const VALLETTA = { lat: 35.8956, lon: 14.5089 };
const VICTORIA_ON_GOZO = { lat: 36.0443, lon: 14.2413 };

describe.each([VERMONT, 'andorra'])('the reference pairs of %s', (name) => {
  test.each([
    { mode: 'shortest', peerMode: 'Shortest', tolerance: 0.02, minFraction: 0.95 },
    { mode: 'balanced', peerMode: 'Fastest', tolerance: 0.05, minFraction: 0.85 },
  ])('$mode is within $tolerance of a peer on $minFraction of them', async (criteria) => {
    const graph = await loadGraph(name);
    const pairs = JSON.parse(await readFile(getDatasetPath(`reference/${name}.routes.json`)));

    function findDistanceM(stops) {
      try {
        return planDirections(graph, { mode: criteria.mode, stops, allowUnpaved: true }).distanceM;
      } catch (error) {
        if (error.code === 'stopUnreachable') return Infinity;
        throw error;
      }
    }
    const closePairs = pairs.filter((pair) => {
      const distanceM = findDistanceM([pair.origin, pair.destination]);
      const peerRoutes = PEERS.map((peer) => pair[peer + criteria.peerMode]).filter(Boolean);
      return peerRoutes.some(
        (route) => Math.abs(distanceM / route.distanceM - 1) <= criteria.tolerance,
      );
    });

    expect(closePairs.length / pairs.length).toBeGreaterThanOrEqual(criteria.minFraction);
  });
});

test('drives from Stowe to Jeffersonville in 28 km', async () => {
  const graph = await loadGraph(VERMONT);

  const draft = planDirections(graph, { mode: 'balanced', stops: [STOWE, JEFFERSONVILLE] });

  expect(draft.distanceM).toBeCloseTo(28_000, -3);
});

describe('from Malta to Gozo', () => {
  let draft;

  beforeAll(async () => {
    const stops = [VALLETTA, VICTORIA_ON_GOZO];
    draft = planDirections(await loadGraph('malta'), { mode: 'balanced', stops });
  });

  test('boards one ferry', () => {
    expect(draft.maneuvers.filter((maneuver) => maneuver.type === 'ferry')).toHaveLength(1);
  });

  test('takes roundabouts clockwise', () => {
    const roundabouts = draft.maneuvers.filter((maneuver) => maneuver.type === 'roundabout');

    expect([...new Set(roundabouts.map((maneuver) => maneuver.isClockwise))]).toEqual([true]);
  });
});

test('merges overlapping files by OSM id', async () => {
  const extract = await readExtract([getExtractPath('andorra'), getExtractPath('andorra')]);

  expect(buildGraph(extract).edgeCount).toBe((await loadGraph('andorra')).edgeCount);
});

describe('scenic routes between 100 Vermont pairs', () => {
  let graph;
  let results;

  beforeAll(async () => {
    graph = await loadGraph(VERMONT);
    const pairs = sampleRoadPairs(graph, createRandom(11), {
      pairCount: 100,
      minDistanceM: 20_000,
    });
    results = pairs.map((stops) => ({
      balanced: planDirections(graph, { mode: 'balanced', stops }),
      scenic: planDirections(graph, { mode: 'scenic', stops }),
    }));
  });

  function getTotalRatio(getValue) {
    const scenicTotal = sumValues(results, ({ scenic }) => getValue(scenic));
    return scenicTotal / sumValues(results, ({ balanced }) => getValue(balanced));
  }

  function measureSideStreetsM(draft) {
    const matches = [...traceLine(graph, decodeLine(draft.geometry), 3)];
    const edges = [...new Set(matches.map((match) => getArcEdge(match.arc)))];
    return sumValues(edges, (edge) => (isSideStreet(graph, edge) ? graph.edgeLengthsM[edge] : 0));
  }

  test('have at least 1.8 times the curve distance of balanced', () => {
    expect(getTotalRatio((draft) => draft.curveDistanceM)).toBeGreaterThanOrEqual(1.8);
  });

  test('each take at most 1.5 times as long as balanced', () => {
    const ratios = results.map(({ scenic, balanced }) => scenic.durationS / balanced.durationS);

    expect(Math.max(...ratios)).toBeLessThanOrEqual(1.5);
  });

  test('use no more housing streets than balanced', () => {
    expect(getTotalRatio(measureSideStreetsM)).toBeLessThanOrEqual(1);
  });
});
