import { replayLocations } from '../../src/guidance/replay.js';
import { createPoint } from '../support/drafts.js';
import { GuidanceSession } from '../support/guidanceSession.js';
import { overrideFields, simulateStationaryLocations } from '../support/locations.js';
import { filterByType, getReachedStopNames } from '../support/replay.js';
import { createRoute, createStraightRoute } from '../support/routes.js';
import { createLoop, createSessionAt, createStopsRoute, expectNear } from './fixtures.js';

const straightRoute = createStraightRoute({ lengthM: 5000 });

describe('start-wait', () => {
  test.each([
    ['no', {}],
    ['zero', { speedMps: 0 }],
    ['a false', { speedMps: 8 }],
  ])('acceptance check 6: 50 m of jitter with %s speed is not off-route', (_name, fields) => {
    const options = { durationS: 300, noiseM: 50 };
    const locations = simulateStationaryLocations(straightRoute.stops[0], options);

    const effects = replayLocations(straightRoute, overrideFields(locations, fields));

    expect(filterByType(effects, 'offRoute')).toEqual([]);
  });

  test.each([1, 2, 3])('gives only the opening prompt in a car park, seed %i', (seed) => {
    const route = createRoute([
      [0, 0],
      [0, 120, { turn: 'left' }],
      [-3000, 120],
    ]);
    const options = { durationS: 1200, noiseM: 50, seed };
    const locations = simulateStationaryLocations(createPoint(70, 0), options);

    const effects = replayLocations(route, locations);

    expect(effects.filter(({ type }) => type !== 'location')).toMatchObject([{ type: 'prompt' }]);
  });

  test.each([
    [140, 'waiting'],
    [160, 'onRoute'],
  ])('after %i m along the route the phase is %s', (progressM, expectedPhase) => {
    const session = createSessionAt(straightRoute, progressM);

    expect(session.state.phase).toBe(expectedPhase);
  });

  test.each([
    [115, 'waiting'],
    [140, 'offRoute'],
  ])('after %i s of driving elsewhere the phase is %s', (durationS, expectedPhase) => {
    const session = new GuidanceSession(straightRoute);

    session.driveThrough([0, 0], [durationS * 20, 0]);

    expect(session.state.phase).toBe(expectedPhase);
  });

  test('does not send back a car whose car park exit lies beyond the start', () => {
    const session = new GuidanceSession(straightRoute);

    session.driveThrough([90, 40], [0, 100], [0, 5000]);

    expect(session.state.phase).toBe('arrived');
  });

  test('prompts a turn inside its first 150 m', () => {
    const route = createRoute([
      [0, 0],
      [0, 120, { turn: 'left' }],
      [-3000, 120],
    ]);
    const session = new GuidanceSession(route);

    session.driveRoute(0, 110, { speedMps: 8 });

    expect(session.getEffects('prompt', 'maneuver')).toHaveLength(1);
  });

  test('does not begin on a fix too coarse to tell where the car is', () => {
    const session = new GuidanceSession(straightRoute);

    session.sendLocations([{ ...createPoint(900, 0), timestampMs: 0, accuracyM: 1500 }]);

    expect(session.state.phase).toBe('locating');
  });
});

describe('starting 90 m from the start, on the road that a loop returns by', () => {
  const loop = createLoop(8000);

  test('points to the start', () => {
    const session = new GuidanceSession(loop);

    session.parkAt([90, 0], 5);

    expect(session.getSummary().target.stop.kind).toBe('start');
    expectNear(session.getSummary().target.distanceM, 90, 2);
  });

  test('opens with a prompt to head there', () => {
    const effects = new GuidanceSession(loop).parkAt([90, 0], 5);

    expect(filterByType(effects, 'prompt')).toMatchObject([{ kind: 'approach' }]);
  });

  test('leaves the whole loop to drive', () => {
    const session = new GuidanceSession(loop);

    session.driveThrough([90, 0], [0, 0], [0, 500]);

    expectNear(session.getSummary().remainingDistanceM, 7500);
  });
});

describe('starting from home', () => {
  test('asks for a path to the meeting place', () => {
    const session = new GuidanceSession(straightRoute);

    session.parkAt([4000, 3000], 1);

    expect(session.getRequestRange()).toEqual({ startM: 0, endM: 0 });
  });

  test.each(['offRoute', 'chime'])('emits no %s on the way', (type) => {
    const session = new GuidanceSession(straightRoute);

    session.driveThrough([4000, 3000], [4000, 0], [0, 0]);

    expect(session.getEffects(type)).toEqual([]);
  });

  test('announces the meeting place at the end of the path', () => {
    const session = new GuidanceSession(straightRoute);
    session.parkAt([4000, 0], 1);
    session.answerRequest(
      createRoute(
        [
          [4000, 0],
          [0, 0],
        ],
        { targetProgressM: 0 },
      ),
    );

    const effects = session.driveThrough([4000, 0], [0, 0]);

    expect(getReachedStopNames(effects)).toEqual(['Start']);
  });

  test('waits once the car has parked near the meeting place', () => {
    const session = new GuidanceSession(straightRoute);
    session.driveThrough([4000, 0], [120, 0]);

    session.parkAt([120, 0], 10);

    expect(session.state.phase).toBe('waiting');
  });
});

describe('a latecomer past two stops', () => {
  function createLateSession(eastM = 0) {
    const session = new GuidanceSession(createStopsRoute());
    session.parkAt([eastM, 7000], 1);
    return session;
  }

  test('is led to the start by default', () => {
    expect(createLateSession().getSummary().target.stop.kind).toBe('start');
  });

  test('is told which stops joining here would skip', () => {
    const { skippedStops } = createLateSession().getSummary().joinOffer;

    expect(skippedStops.map((stop) => stop.name)).toEqual(['Coffee', 'Lunch']);
  });

  test('is guided through the remaining stops after joining here', () => {
    const session = createLateSession();

    session.dispatchEvent('joinHere');
    const effects = session.driveRoute(7000, 12_000);

    expect(getReachedStopNames(effects)).toEqual(['Fuel', 'Finish']);
  });

  test('is led to the nearest part of the route after joining from beside it', () => {
    const session = createLateSession(800);

    session.dispatchEvent('joinHere');

    expectNear(session.getRequestRange().startM, 7000);
  });

  test('is led to the stop chosen for meeting the group', () => {
    const session = createLateSession(800);

    session.dispatchEvent('joinAtStop', { stopId: session.preparedRoute.stops[3].id });

    expectNear(session.getRequestRange().startM, 9000, 1);
    expectNear(session.getRequestRange().endM, 9000, 1);
  });

  test('can choose that stop before the first fix', () => {
    const session = new GuidanceSession(createStopsRoute());

    session.dispatchEvent('joinAtStop', { stopId: session.preparedRoute.stops[3].id });
    const effects = session.driveThrough([2000, 9000], [0, 9000], [0, 12_000]);

    expect(getReachedStopNames(effects)).toEqual(['Fuel', 'Finish']);
  });

  test('is led to the start again after undoing the join', () => {
    const session = createLateSession();
    session.dispatchEvent('joinHere');

    session.dispatchEvent('undoSkip');

    expect(session.getSummary()).toMatchObject({ progressM: 0, nextStop: { kind: 'start' } });
  });
});
