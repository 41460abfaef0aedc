import { GuidanceSession } from '../support/guidanceSession.js';
import { createRoute } from '../support/routes.js';

/** Asserts that `actual` is within `tolerance` of `expected`. */
export function expectNear(actual, expected, tolerance = 25) {
  expect(actual).toBeGreaterThanOrEqual(expected - tolerance);
  expect(actual).toBeLessThanOrEqual(expected + tolerance);
}

/** A session that has been driven along `route` from its start to `progressM`. */
export function createSessionAt(route, progressM, settings) {
  const session = new GuidanceSession(route, settings);
  session.driveRoute(0, progressM);
  return session;
}

/** A square loop that leaves northward and returns from the east. */
export function createLoop(lengthM) {
  const sideM = lengthM / 4;
  return createRoute([
    [0, 0],
    [0, sideM],
    [sideM, sideM],
    [sideM, 0],
    [0, 0],
  ]);
}

/** 2 km north, then a right turn and 4 km east, with a left turn 1 km before the finish. */
export function createTurnRoute(overrides) {
  return createRoute(
    [
      [0, 0],
      [0, 2000, { turn: { modifier: 'right', roadName: 'Ridge Road' } }],
      [3000, 2000, { turn: { modifier: 'left', roadName: 'Lake Road' } }],
      [3000, 3000],
    ],
    overrides,
  );
}

/** 12 km due north, with a stop every 3 km. */
export function createStopsRoute() {
  return createRoute([
    [0, 0],
    [0, 3000, { stop: 'Coffee' }],
    [0, 6000, { stop: { name: 'Lunch', dwellS: 3600 } }],
    [0, 9000, { stop: 'Fuel' }],
    [0, 12_000],
  ]);
}

/** 12 km north to a summit, and back in a lane 4 m to the west. */
export function createOutAndBack() {
  return createRoute([
    [0, 0],
    [0, 12_000, { stop: 'Summit' }],
    [-4, 11_990],
    [-4, 0],
  ]);
}

/** Crosses itself at [0, 10000]: northward at km 10 and westward at km 50. Lunch is at km 30. */
export function createFigureEight() {
  return createRoute([
    [0, 0],
    [0, 20_000],
    [10_000, 20_000, { stop: 'Lunch' }],
    [10_000, 10_000],
    [-10_000, 10_000],
    [-10_000, 0],
    [0, 0],
  ]);
}
