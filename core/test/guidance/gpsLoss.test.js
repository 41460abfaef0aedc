import { replayLocations } from '../../src/guidance/replay.js';
import { overrideFields, simulateDrive } from '../support/locations.js';
import { filterByType, getReachedStopNames } from '../support/replay.js';
import { createRoute } from '../support/routes.js';
import { createOutAndBack, createSessionAt, createTurnRoute, expectNear } from './fixtures.js';

describe('a gap of 120 s over 3 km with a turn in it', () => {
  function driveAcrossGap() {
    const session = createSessionAt(createTurnRoute(), 500);
    const effects = [...session.sendTicks(120), ...session.driveRoute(3500, 3700)];
    return { session, effects };
  }

  test('resumes at the new position', () => {
    expectNear(driveAcrossGap().session.state.progressM, 3700);
  });

  test('reports nothing but the loss of GPS', () => {
    const types = driveAcrossGap().effects.map((effect) => effect.type);

    expect(types.filter((type) => type !== 'location')).toEqual(['gpsLost', 'gpsRestored']);
  });
});

describe('a 2 km tunnel with a turn 100 m after its exit', () => {
  const span = { isTunnel: true };
  const route = createRoute([
    [0, 0],
    [0, 1000, { span }],
    [0, 2000, { span, stop: 'Midpoint' }],
    [0, 3000],
    [0, 3100, { turn: 'left' }],
    [-2000, 3100],
  ]);

  function createTunnelSession(durationS) {
    const session = createSessionAt(route, 1000);
    session.sendTicks(durationS);
    return session;
  }

  test.each([
    [9, false],
    [10, true],
  ])('after %i s GPS loss is %s', (durationS, expected) => {
    expect(createTunnelSession(durationS).getSummary().isGpsLost).toBe(expected);
  });

  test.each([
    [50, 1100],
    [300, 100],
  ])('after %i s the banner shows the turn at %i m', (durationS, expectedM) => {
    expectNear(createTunnelSession(durationS).getSummary().maneuver.distanceM, expectedM);
  });

  test('the turn is prompted before the exit', () => {
    const prompts = createTunnelSession(100).getEffects('prompt', 'maneuver');

    expect(prompts.map((prompt) => prompt.stage)).toEqual(['advance', 'imminent']);
  });

  test.each(['location', 'stopReached'])('the estimated position causes no %s effect', (type) => {
    const effects = createTunnelSession(0).sendTicks(100);

    expect(filterByType(effects, type)).toEqual([]);
  });

  test('a bad fix at each end plays no falling chime', () => {
    const session = createTunnelSession(0);

    session.driveRoute(1020, 1020, { offsetM: 70 });
    session.sendTicks(100);
    session.driveRoute(3000, 3000, { offsetM: 70 });
    session.driveRoute(3020, 3500);

    expect(session.getEffects('chime', 'offRoute')).toEqual([]);
  });
});

test('a gap over the turnaround of an out-and-back road resumes on the return leg', () => {
  const route = createOutAndBack();
  const locations = simulateDrive(route).filter((_, second) => second < 580 || second > 610);

  const effects = replayLocations(
    route,
    overrideFields(locations, { speedMps: -1, headingDeg: -1 }),
  );

  expect(getReachedStopNames(effects)).toEqual(['Summit', 'Finish']);
});

test('a parked phone that delivers no fixes gives no spoken notice', () => {
  const session = createSessionAt(createTurnRoute(), 500);
  session.parkAt([0, 500], 20);

  session.sendTicks(60);

  expect(session.getEffects('gpsLost')).toEqual([]);
});

test('a relaunched app gives no spoken notice before its first fix', () => {
  const session = createSessionAt(createTurnRoute(), 500);
  session.advanceClock(600);

  session.sendTicks(3);

  expect(session.getEffects('gpsLost')).toEqual([]);
});

test("a phone clock that runs ahead of the fixes' time is no GPS loss", () => {
  const route = createTurnRoute();
  const session = createSessionAt(route, 500);
  const locations = simulateDrive(route, { startM: 520, endM: 520, startMs: session.nowMs + 1000 });
  session.advanceClock(300);
  session.dispatchEvent('locations', { locations });

  session.sendTicks(1);

  expect(session.getSummary().isGpsLost).toBe(false);
});
