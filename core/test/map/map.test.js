import { getBounds } from '../../src/geometry/bounds.js';
import { parseCoordinates } from '../../src/geometry/coordinates.js';
import { createLine } from '../../src/geometry/line.js';
import { createMovingCanvas, createStillCanvas } from '../../src/map/canvas.js';
import { layOutCover } from '../../src/map/coverLayout.js';
import { listOverlaySections } from '../../src/map/drivenOverlay.js';
import { placeLabels } from '../../src/map/labels.js';
import { projectPoint } from '../../src/map/mercator.js';
import { splitRouteSections } from '../../src/map/routeSections.js';
import { createStopMarkers } from '../../src/map/stopMarkers.js';
import { buildLineData } from '../../src/map/svgPaths.js';
import { listCorridorTiles, listTilesInBounds } from '../../src/map/tileGrid.js';
import { completePadding, createViewport, getScreenPosition } from '../../src/map/viewport.js';
import { createDraft, createPoint, ORIGIN } from '../support/drafts.js';

function createPhoneViewport(camera, padding) {
  return createViewport(camera, { width: 400, height: 800, padding: completePadding(padding) });
}

function getTileAt(point) {
  return listTilesInBounds(getBounds([point]), 13)[0];
}

describe('typed coordinates', () => {
  test.each([
    '44.5, -72.75',
    '44.5 -72.75',
    '(44.5,−72.75)',
    '44,5; -72,75',
    '44.5° N, 72.75° W',
    'N44 30.000 W72 45.000',
    '44°30′00″n 72°45′00″w',
    '72.75W 44.5N',
  ])('reads %s', (text) => {
    expect(parseCoordinates(text)).toEqual({ lat: 44.5, lon: -72.75 });
  });

  test.each(['12 108', '95.0, 10.0', '44 75 N 72 45 W', '100 N Main Street', ''])(
    'rejects "%s"',
    (text) => {
      expect(parseCoordinates(text)).toBeNull();
    },
  );
});

describe('viewport', () => {
  test('fits bounds above the bottom padding', () => {
    const viewport = createPhoneViewport(
      { bounds: getBounds([ORIGIN, createPoint(0, 9000)]) },
      { bottom: 300 },
    );

    const { y } = getScreenPosition(viewport, projectPoint(ORIGIN));

    expect(y).toBeCloseTo(468);
  });

  test('shows the bounds of one point at street zoom', () => {
    expect(createPhoneViewport({ bounds: getBounds([ORIGIN]) }).zoom).toBe(15);
  });

  test('puts the heading at the top of the screen', () => {
    const viewport = createPhoneViewport({ center: ORIGIN, zoom: 15, headingDeg: 90 });

    const position = getScreenPosition(viewport, projectPoint(createPoint(170, 0)));

    expect(position).toEqual({ x: expect.closeTo(200, 0), y: expect.closeTo(300, 0) });
  });

  test('needs only a few canvases for a kilometer of fixes', () => {
    const cameras = Array.from({ length: 50 }, (_, index) => ({
      center: createPoint(0, 20 * index),
      zoom: 15,
      headingDeg: index,
    }));

    const canvases = cameras.map((camera) =>
      JSON.stringify(createMovingCanvas(createPhoneViewport(camera))),
    );

    expect(new Set(canvases).size).toBeLessThanOrEqual(4);
  });
});

describe('tile grid', () => {
  test('numbers tiles as other web maps do', () => {
    expect(getTileAt({ lat: 51.5074, lon: -0.1278 })).toEqual({ z: 13, x: 4093, y: 2724 });
  });

  test('includes the tile at the edge of a corridor', () => {
    const addresses = listCorridorTiles([ORIGIN, createPoint(40_000, 40_000)], 5000);

    expect(addresses).toContainEqual(getTileAt(createPoint(23_500, 16_500)));
  });

  test('leaves out tiles far from a diagonal corridor', () => {
    const addresses = listCorridorTiles([ORIGIN, createPoint(40_000, 40_000)], 5000);

    expect(addresses).not.toContainEqual(getTileAt(createPoint(40_000, 0)));
  });
});

describe('SVG drawing', () => {
  const viewport = createPhoneViewport({ center: ORIGIN, zoom: 15 });
  const createCandidate = (text, fields) => ({
    text,
    fontSize: 11,
    ...projectPoint(ORIGIN),
    ...fields,
  });

  test('omits the vertices of a long line that are off the canvas', () => {
    const points = Array.from({ length: 2000 }, (_, index) => createPoint(0, 100 * (index - 1000)));

    const data = buildLineData(points, createStillCanvas(viewport));

    expect(data.split('L')).toHaveLength(19);
  });

  test('keeps the first of two colliding labels', () => {
    const labels = placeLabels([createCandidate('Stowe'), createCandidate('Moscow')], viewport, []);

    expect(labels.map((label) => label.text)).toEqual(['Stowe']);
  });

  test('keeps a road name upright on a map that points south', () => {
    const candidate = createCandidate('Main Street', { isRoadName: true, angleDeg: 10 });

    const [label] = placeLabels([candidate], { ...viewport, headingDeg: 180 }, []);

    expect(label.angleDeg).toBe(10);
  });

  test('leaves the left half of a right-aligned cover free', () => {
    const { geometry, stops } = createDraft();

    const { pins } = layOutCover({ geometry, stops, width: 360, height: 180, align: 'right' });

    expect(pins.map((pin) => pin.x > 180)).toEqual(stops.map(() => true));
  });
});

describe('route sections', () => {
  const summarizeSections = (sections) => sections.map(({ kind, endM }) => `${kind} ${endM}`);

  test('replaces the line within a coverage gap', () => {
    const sections = splitRouteSections(900, [{ kind: 'coverageGap', startM: 200, endM: 500 }]);

    expect(summarizeSections(sections)).toEqual(['route 200', 'coverageGap 500', 'route 900']);
  });

  test('styles the line by the current leg', () => {
    const sections = splitRouteSections(900, [], { startM: 100, endM: 600 });

    expect(summarizeSections(sections)).toEqual(['driven 100', 'current 600', 'later 900']);
  });
});

test('the driven overlay leaves out a road that the leg takes again', () => {
  const line = createLine(
    [0, 200, 1400, 2000, 1400, 200, 0].map((northM) => createPoint(0, northM)),
  );

  const sections = listOverlaySections(line, { startM: 0, endM: 4000 });

  expect(sections.map(({ startM }) => startM)).toEqual([2000, 3000]);
});

describe('stop markers', () => {
  test('numbers stops without counting shaping points', () => {
    const stops = [ORIGIN, { ...createPoint(0, 500), isShapingPoint: true }, createPoint(0, 900)];

    const markers = createStopMarkers(stops, { hasShapingPoints: true });

    expect(markers.map((marker) => marker.label ?? marker.kind)).toEqual([
      '1',
      'shapingPoint',
      '2',
    ]);
  });

  test('does not cover the start of a round trip with its finish', () => {
    const markers = createStopMarkers([ORIGIN, createPoint(0, 900), createPoint(0, 5)]);

    expect(markers.map((marker) => marker.label)).toEqual(['1', '2']);
  });
});
