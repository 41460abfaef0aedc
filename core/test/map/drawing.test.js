import { getBounds } from '../../src/geometry/bounds.js';
import { createMovingCanvas, createStillCanvas } from '../../src/map/canvas.js';
import { layOutCover } from '../../src/map/coverLayout.js';
import { placeLabels } from '../../src/map/labels.js';
import { projectPoint } from '../../src/map/mercator.js';
import { buildLineData } from '../../src/map/svgPaths.js';
import { completePadding, createViewport, getScreenPosition } from '../../src/map/viewport.js';
import { createDraft, createPoint, ORIGIN } from '../support/drafts.js';

function createPhoneViewport(camera, padding) {
  return createViewport(camera, { width: 400, height: 800, padding: completePadding(padding) });
}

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
