import { filterByType } from '../support/replay.js';
import { createRoute, createStraightRoute } from '../support/routes.js';
import { createSessionAt, createStopsRoute, createTurnRoute, expectNear } from './fixtures.js';

const path = createRoute(
  [
    [0, 2160],
    [0, 3000, { turn: { modifier: 'right', roadName: 'Orchard Lane' } }],
    [1000, 3000, { turn: 'right' }],
    [1000, 2000],
  ],
  { targetProgressM: 3000 },
);

/** A session at the fix on which a missed turn becomes off-route. */
function createMissedTurnSession(overrides) {
  const session = createSessionAt(createTurnRoute(overrides), 1980);
  session.driveThrough([0, 2010], [0, 2150]);
  return session;
}

describe('the rejoin target', () => {
  test('acceptance check 5: it ends at the next unreached stop', () => {
    const session = createSessionAt(createStopsRoute(), 2400);

    session.driveRoute(2420, 2620, { offsetM: 60 });

    expectNear(session.getRequestRange().endM, 3000, 2);
  });

  test('stays after the reached stops when the detour passes an earlier leg', () => {
    const session = createSessionAt(createStopsRoute(), 6500);

    session.driveThrough([0, 6500], [300, 6500], [300, 5000], [10, 5000], [10, 5400]);

    expectNear(session.getRequestRange().startM, 6500);
    expectNear(session.getRequestRange().endM, 9000, 2);
  });

  test('grows to three times the distance driven off the route', () => {
    const session = createSessionAt(createStraightRoute({ lengthM: 50_000 }), 1000);
    const departureMs = session.nowMs;

    session.driveThrough([0, 1000], [3000, 1000]);

    const drivenS = (session.getEffects('rejoinRequest').at(-1).timestampMs - departureMs) / 1000;
    expectNear(session.getRequestRange().endM, 1000 + 3 * 20 * drivenS, 200);
  });
});

describe('a rejoin request', () => {
  test("carries the car's heading", () => {
    const session = createSessionAt(createTurnRoute(), 1000);

    session.driveThrough([0, 1000], [-200, 1000]);

    expectNear(session.getEffects('rejoinRequest')[0].request.headingDeg, 270, 1);
  });

  test("carries the route's road options", () => {
    const session = createMissedTurnSession({ avoidTolls: true });

    expect(session.getEffects('rejoinRequest')[0].request.avoidTolls).toBe(true);
  });

  test('is repeated 10 s after one that failed', () => {
    const session = createMissedTurnSession();
    session.answerRequest(null);

    session.driveThrough([0, 2170], [0, 2500]);

    const [first, second] = session.getEffects('rejoinRequest');
    expect(second.timestampMs - first.timestampMs).toBe(10_000);
  });

  test('is repeated 30 s after one that got no reply', () => {
    const session = createMissedTurnSession();

    session.driveThrough([0, 2170], [0, 2900]);

    const [first, second] = session.getEffects('rejoinRequest');
    expect(second.timestampMs - first.timestampMs).toBe(30_000);
  });

  test('is repeated only once a minute while parked', () => {
    const session = createMissedTurnSession();
    session.answerRequest(null);

    session.parkAt([0, 2150], 70);

    const [first, second] = session.getEffects('rejoinRequest');
    expect(second.timestampMs - first.timestampMs).toBe(60_000);
  });

  test('has its reply discarded once it is superseded', () => {
    const session = createMissedTurnSession();
    session.driveThrough([0, 2170], [0, 2900]);
    const [{ requestId }] = session.getEffects('rejoinRequest');

    session.dispatchEvent('rejoinPathReceived', { requestId, path });

    expect(session.getSummary().rejoinGeometry).toBeNull();
  });
});

describe('a rejoin path', () => {
  function createFollowingSession() {
    const session = createMissedTurnSession();
    session.answerRequest(path);
    return session;
  }

  function drivePath(session) {
    return session.driveThrough([0, 2170], [0, 3000], [1000, 3000], [1000, 2000], [1200, 2000]);
  }

  test('has its next turn on the banner', () => {
    const { maneuver } = createFollowingSession().getSummary();

    expect(maneuver.roadName).toBe('Orchard Lane');
  });

  test('has its own prompts', () => {
    const prompts = filterByType(drivePath(createFollowingSession()), 'prompt');

    expect(prompts.map((prompt) => prompt.isRejoin)).toEqual([true, true, true, true]);
  });

  test('is not requested again while it is followed', () => {
    const effects = drivePath(createFollowingSession());

    expect(filterByType(effects, 'rejoinRequest')).toEqual([]);
  });

  test('ends when the car is back on the route', () => {
    const session = createFollowingSession();

    drivePath(session);

    expect(session.getSummary()).toMatchObject({ phase: 'onRoute', rejoinGeometry: null });
  });

  test('is not ended by a stretch where it runs 20 m beside the route', () => {
    const vertices = [
      [0, 2160],
      [200, 2160],
      [200, 2020],
      [900, 2020],
    ];
    const session = createMissedTurnSession();
    session.answerRequest(createRoute([...vertices, [1000, 2000]], { targetProgressM: 3000 }));

    session.driveThrough(...vertices);

    expect(session.getSummary().rejoinStatus).toBe('following');
  });

  test('is requested again when the driver leaves it', () => {
    const effects = createFollowingSession().driveThrough([0, 2170], [0, 3300]);

    expect(filterByType(effects, 'rejoinRequest')).toHaveLength(1);
  });

  test('is left without a second falling chime', () => {
    const effects = createFollowingSession().driveThrough([0, 2170], [0, 3300]);

    expect(filterByType(effects, 'chime', 'offRoute')).toEqual([]);
  });

  test('counts toward the remaining time', () => {
    const { remainingDurationS } = createFollowingSession().getSummary();

    expectNear(remainingDurationS, (2840 + 3000) / 20, 1);
  });

  test('precedes the planned turns in the list of turns', () => {
    const distancesM = createFollowingSession()
      .listManeuvers()
      .map((maneuver) => Math.round(maneuver.distanceM / 10) * 10);

    expect(distancesM).toEqual([840, 1840, 4840, 5840]);
  });
});

test('counts the distance from a car in a field to the start of its rejoin path', () => {
  const session = createSessionAt(createTurnRoute(), 1000);
  session.driveThrough([0, 1000], [-200, 1000]);

  session.answerRequest(
    createRoute(
      [
        [0, 1000],
        [0, 1010],
      ],
      { targetProgressM: 1010 },
    ),
  );

  expectNear(session.getSummary().target.distanceM, 210, 25);
});
