import { getBounds, getBoundsCenter } from '../../src/geometry/bounds.js';
import { decodePolyline, encodePolyline } from '../../src/geometry/polyline.js';
import { planDirections } from '../../src/routing/directions.js';
import { generateLoop } from '../../src/routing/loops.js';
import { buildGraphFromAscii } from '../support/asciiGraph.js';
import { listRoadNames, nameWays } from '../support/directions.js';
import { measureRepeatedFraction } from '../support/lineMeasures.js';

const SEEDS = [1, 2, 3, 4, 5];

// A grid with the dead end `J1` and, across the sea, the island road `23`.
const MAP = `
  A--B--C--D--E
  |  |  |  |  |
  F--G--H--I--J--1
  |  |  |  |  |
  K--L--M--N--O     2
  |  |  |  |  |     |
  P--Q--R--S--T     3
  |  |  |  |  |
  U--V--W--X--Y
`;
const WAY_NAMES = 'ABCDE FGHIJ KLMNO PQRST UVWXY AFKPU BGLQV CHMRW DINSX EJOTY J1 23'.split(' ');
const { graph, points } = buildGraphFromAscii(MAP, {
  ways: nameWays(Object.fromEntries(WAY_NAMES.map((name) => [name, {}]))),
  gridSizeM: 1000,
});

function planLoop(overrides) {
  return generateLoop(graph, { start: points.M, targetDistanceM: 20_000, seed: 1, ...overrides });
}

test.each([20_000, 30_000, 40_000])('comes within 10%% of %i m', (targetDistanceM) => {
  const draft = planLoop({ targetDistanceM });

  expect(Math.abs(draft.distanceM / targetDistanceM - 1)).toBeLessThan(0.1);
});

test('ends where it starts', () => {
  const loopPoints = decodePolyline(planLoop().geometry);

  expect(loopPoints.at(-1)).toEqual(loopPoints[0]);
});

test('has three waypoints that guidance announces', () => {
  const waypoints = planLoop().stops.slice(1, -1);

  expect(waypoints.map((stop) => stop.isShapingPoint)).toEqual([false, false, false]);
});

test('repeats no road where that is possible', () => {
  expect(measureRepeatedFraction(planLoop().geometry)).toBe(0);
});

test('gives the same loop for the same seed', () => {
  expect(planLoop({ seed: 7 })).toEqual(planLoop({ seed: 7 }));
});

test('gives another loop for the next seed', () => {
  expect(planLoop({ seed: 2 }).geometry).not.toBe(planLoop({ seed: 1 }).geometry);
});

test.each([
  [90, 1],
  [270, -1],
])('heads in the direction %i degrees', (bearingDeg, expectedSign) => {
  const center = getBoundsCenter(getBounds(decodePolyline(planLoop({ bearingDeg }).geometry)));

  expect(Math.sign(center.lon - points.M.lon)).toBe(expectedSign);
});

test.each([
  ['a dead end', 'J1'],
  ['an island', '23'],
])('leaves out %s that lies in its direction', (_description, roadName) => {
  const drafts = SEEDS.map((seed) => planLoop({ start: points.O, bearingDeg: 90, seed }));

  expect(drafts.flatMap(listRoadNames)).not.toContain(roadName);
});

test.each(['ACDB', 'AEFB'])('prefers the well-rated road %s to its equal', (roadName) => {
  const map = `
      C---D
    A       B
    | E---F |
    G---S---H
  `;
  const ways = nameWays({ ACDB: {}, AEFB: {}, AGSHB: {} });
  const ring = buildGraphFromAscii(map, { ways, gridSizeM: 1000 });
  const geometry = encodePolyline([...roadName].map((name) => ring.points[name]));

  const draft = generateLoop(ring.graph, {
    start: ring.points.S,
    targetDistanceM: 22_000,
    seed: 1,
    ratedRoads: [{ geometry, ratingAvg: 5 }],
  });

  expect(listRoadNames(draft)).toContain(roadName);
});

test('repeats only the access road of a start on a dead end', () => {
  const draft = planLoop({ start: points[1], targetDistanceM: 30_000 });

  expect(measureRepeatedFraction(draft.geometry) * draft.distanceM).toBeCloseTo(3000, -2);
});

test('says so when the closest loop is far from the target', () => {
  const ring = buildGraphFromAscii('A--B\nD--C', { ways: { ABC: {}, CDA: {} }, gridSizeM: 1000 });

  const draft = generateLoop(ring.graph, {
    start: ring.points.B,
    targetDistanceM: 50_000,
    seed: 1,
  });

  expect(draft).toMatchObject({ distanceM: expect.closeTo(8000, -2), isWithinTolerance: false });
});

test('can be edited like any draft', () => {
  const { stops, legs } = planLoop();

  const draft = planDirections(graph, { mode: 'loop', stops, legs: legs.with(1, null) });

  expect(draft.legs[3]).toEqual(legs[3]);
});

test('fails with loopNotFound where the roads form no ring', () => {
  const road = buildGraphFromAscii('A---B---C', { ways: { AB: {}, BC: {} }, gridSizeM: 1000 });

  const request = { start: road.points.B, targetDistanceM: 20_000, seed: 1 };

  expect(() => generateLoop(road.graph, request)).toThrow(
    expect.objectContaining({ code: 'loopNotFound' }),
  );
});
