import { getDistanceM } from '../../src/geometry/distance.js';
import { replayLocations } from '../../src/guidance/replay.js';
import { createPoint } from '../support/drafts.js';
import { GuidanceSession } from '../support/guidanceSession.js';
import {
  overrideFields,
  simulateDrive,
  simulateStationaryLocations,
  START_MS,
} from '../support/locations.js';
import { filterByType, getReachedStopNames } from '../support/replay.js';
import { createPoints, createRoute, createStraightRoute } from '../support/routes.js';
import {
  createLoop,
  createOutAndBack,
  createSessionAt,
  createStopsRoute,
  createTurnRoute,
  expectNear,
} from './fixtures.js';

function getProgressesM(effects) {
  return filterByType(effects, 'location').map((effect) => effect.progressM);
}

function getMaxProgressErrorM(effects, stepM) {
  const errorsM = getProgressesM(effects).map((progressM, index) => progressM - index * stepM);
  return Math.max(...errorsM.map(Math.abs));
}

describe('a loop', () => {
  const route = createRoute([
    [0, 0],
    [0, 20_000],
    [20_000, 20_000],
    [20_000, 0],
    [19, 0],
  ]);

  test('has all of its length remaining for a car nearer to its end than to its start', () => {
    const session = new GuidanceSession(route);

    session.parkAt([15, 0], 120);

    expect(session.getSummary().progressM).toBe(0);
    expectNear(session.getSummary().remainingDistanceM, route.distanceM, 1);
  });

  test.each(['arrived', 'destinationSide'])('emits no %s at its start', (type) => {
    const session = new GuidanceSession(route);

    session.parkAt([15, 0], 120);

    expect(session.getEffects(type)).toEqual([]);
  });

  test('does not end when fixes resume at its start after an hour', () => {
    const session = createSessionAt(route, 20);
    session.advanceClock(3600);

    session.driveThrough([100, 0], [20, 0]);

    expect(session.state.phase).toBe('waiting');
  });

  test('ends after one lap', () => {
    const loop = createLoop(8000);

    const effects = replayLocations(loop, simulateDrive(loop));

    expect(filterByType(effects, 'arrived')).toHaveLength(1);
  });
});

describe('an out-and-back road with fixes biased toward the other lane', () => {
  const route = createOutAndBack();
  const locations = simulateDrive(route, { offsetM: -8 });

  test.each([
    ['reported', {}],
    ['unknown', { speedMps: null, headingDeg: null }],
  ])('has steady progress with %s headings', (_name, fields) => {
    const effects = replayLocations(route, overrideFields(locations, fields));

    expect(getMaxProgressErrorM(effects, 20)).toBeLessThan(75);
  });

  test('reaches its summit once', () => {
    const effects = replayLocations(route, locations);

    expect(getReachedStopNames(effects)).toEqual(['Summit', 'Finish']);
  });
});

describe('a road that the route uses at km 10-20 and at km 120-130', () => {
  const route = createRoute([
    [-10_000, 0],
    [0, 0],
    [0, 10_000],
    [25_000, 10_000],
    [25_000, 35_000, { stop: 'Lunch' }],
    [0, 35_000],
    [0, 10_000],
    [0, 0],
    [10_000, 0],
  ]);

  test('resumes on the second pass from saved state', () => {
    const session = new GuidanceSession(route);
    session.driveRoute(0, 125_000, { intervalS: 5 });
    session.state = JSON.parse(JSON.stringify(session.state));
    session.advanceClock(3600);

    session.parkAt([0, 4900], 5);

    expectNear(session.state.progressM, 125_000, 400);
  });

  test.each([
    ['northward', 5200, 15_200],
    ['southward', 4800, 125_200],
  ])('offers the pass that runs %s without saved state', (_name, endNorthM, expectedM) => {
    const session = new GuidanceSession(route);

    session.driveThrough([0, 5000], [0, endNorthM]);

    expectNear(session.getSummary().joinOffer.progressM, expectedM, 400);
  });
});

describe.each([1, 2, 3, 4, 5])('eight hairpins with 15 m of noise, seed %i', (seed) => {
  const vertices = Array.from({ length: 9 }).flatMap((_, legIndex) => {
    const ends = [
      [0, legIndex * 20],
      [300, legIndex * 20],
    ];
    return legIndex % 2 === 0 ? ends : ends.reverse();
  });
  const route = createRoute(vertices);
  const locations = simulateDrive(route, { speedMps: 10, noiseM: 15, seed });

  test('never move progress to another leg', () => {
    const effects = replayLocations(route, locations);

    expect(getMaxProgressErrorM(effects, 10)).toBeLessThan(75);
  });

  test('never move progress backward', () => {
    const progressesM = getProgressesM(replayLocations(route, locations));

    expect(progressesM).toEqual([...progressesM].sort((left, right) => left - right));
  });
});

describe('a U-turn on the route', () => {
  const reversePoints = createPoints([
    [1000, 2000],
    [0, 2000],
    [0, 1500],
  ]);
  const reverseLocations = simulateDrive(reversePoints, { speedMps: 15 });

  test('gives one notice within 10 s', () => {
    const session = createSessionAt(createTurnRoute(), 3000);
    const turnMs = session.nowMs;

    const notices = filterByType(session.sendLocations(reverseLocations), 'wrongDirection');

    expect(notices).toHaveLength(1);
    expect(notices[0].timestampMs - turnMs).toBeLessThanOrEqual(10_000);
  });

  test.each(['prompt', 'chime', 'offRoute'])('is followed by no %s', (type) => {
    const session = createSessionAt(createTurnRoute(), 3000);

    const effects = session.sendLocations(reverseLocations);

    expect(filterByType(effects, type)).toEqual([]);
  });

  test('lowers the progress that the group sees', () => {
    const session = createSessionAt(createTurnRoute(), 3000);

    const effects = session.sendLocations(reverseLocations);

    expectNear(getProgressesM(effects).at(-1), 1500);
  });

  test('prompts the same turn again after a second U-turn', () => {
    const session = createSessionAt(createTurnRoute(), 3000);
    session.sendLocations(reverseLocations);

    const effects = session.driveRoute(1500, 2000);

    expect(filterByType(effects, 'prompt').at(-1).maneuver.roadName).toBe('Ridge Road');
  });

  test('keeps a reached stop reached', () => {
    const session = createSessionAt(createStopsRoute(), 3500);

    session.driveThrough([0, 3500], [0, 2000]);

    expect(session.getStopStatus('Coffee')).toBe('reached');
  });

  test('gives no notice beside a stop', () => {
    const session = createSessionAt(createStopsRoute(), 3140);

    session.driveThrough([0, 3140], [0, 2960]);

    expect(session.getEffects('wrongDirection')).toEqual([]);
  });
});

test('draws a fix with a small error on the line', () => {
  const session = new GuidanceSession(createStraightRoute({ lengthM: 5000 }));

  session.driveRoute(0, 1000, { offsetM: 8 });

  expect(getDistanceM(session.getSummary().position, createPoint(0, 1000))).toBeLessThan(1);
});

test('a gap across the turnaround resumes on the return leg although noise hides the motion', () => {
  const outAndBack = createOutAndBack();
  const session = createSessionAt(outAndBack, 11_700);
  session.advanceClock(14);
  const locations = simulateDrive(outAndBack, { startM: 12_210, endM: 12_500 });

  session.parkAt([0, 11_800], 4, 15);
  session.sendLocations(overrideFields(locations, { speedMps: null, headingDeg: null }));

  expectNear(session.state.progressM, 12_500);
});

test('a gap around a hairpin is not off-route when the speed is derived', () => {
  const hairpinRoute = createRoute([
    [0, 0],
    [0, 1200],
    [20, 1200],
    [20, 1000],
    [1000, 1000],
  ]);
  const locations = [
    ...simulateDrive(hairpinRoute, { endM: 1000, speedMps: 4 }),
    ...simulateStationaryLocations(createPoint(0, 1000), {
      durationS: 3,
      startMs: START_MS + 251_000,
    }),
    ...simulateDrive(hairpinRoute, { startM: 1420, endM: 1900, startMs: START_MS + 280_000 }),
  ];

  const effects = replayLocations(
    hairpinRoute,
    overrideFields(locations, { speedMps: null, headingDeg: null }),
  );

  expect(filterByType(effects, 'offRoute')).toEqual([]);
});
