import { createLine } from '../../src/geometry/line.js';
import { listOverlaySections } from '../../src/map/drivenOverlay.js';
import { splitRouteSections } from '../../src/map/routeSections.js';
import { createStopMarkers } from '../../src/map/stopMarkers.js';
import { createPoint, ORIGIN } from '../support/drafts.js';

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
