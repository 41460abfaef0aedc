import { getDistanceM } from '../../src/geometry/distance.js';
import { createPoint } from '../support/drafts.js';
import {
  overrideFields,
  simulateDrive,
  simulateStationaryLocations,
} from '../support/locations.js';
import { filterByType } from '../support/replay.js';
import { createStraightRoute } from '../support/routes.js';
import {
  createFigureEight,
  createLoop,
  createOutAndBack,
  createSessionAt,
  createStopsRoute,
  createTurnRoute,
  expectNear,
} from './fixtures.js';

const route = createStraightRoute({ lengthM: 20_000 });

function simulateDeviation({ durationS, offsetM = 60, speedMps = 20 }) {
  const endM = 1000 + durationS * speedMps;
  return simulateDrive(route, { startM: 1000, endM, offsetM, speedMps });
}

describe('the off-route rule', () => {
  test.each([
    [{ offsetM: 42, durationS: 5 }, 1],
    [{ offsetM: 42, durationS: 4 }, 0],
    [{ offsetM: 38, durationS: 60 }, 0],
    [{ speedMps: 3, durationS: 60 }, 0],
    [{ speedMps: 3.5, durationS: 60 }, 1],
  ])('a deviation of %j gives %i departures', (deviation, expectedCount) => {
    const session = createSessionAt(route, 980);

    session.sendLocations(simulateDeviation(deviation));

    expect(session.getEffects('offRoute')).toHaveLength(expectedCount);
  });

  test('restarts its timer at a fix inside 40 m', () => {
    const session = createSessionAt(route, 980);

    session.driveRoute(1000, 1080, { offsetM: 60 });
    session.driveRoute(1100, 1100);
    session.driveRoute(1120, 1200, { offsetM: 60 });

    expect(session.state.phase).toBe('onRoute');
  });

  test('pauses its timer at a slow fix', () => {
    const session = createSessionAt(route, 980);

    session.driveRoute(1000, 1060, { offsetM: 60 });
    session.driveRoute(1060, 1080, { offsetM: 60, speedMps: 1 });
    session.driveRoute(1100, 1140, { offsetM: 60 });

    expect(session.state.phase).toBe('offRoute');
  });

  test('ignores 20 minutes of jitter in a car park beside the route', () => {
    const session = createSessionAt(route, 980);
    const options = { durationS: 1200, noiseM: 50 };
    const locations = simulateStationaryLocations(createPoint(70, 1000), options);

    session.sendLocations(overrideFields(locations, { speedMps: 0 }));

    expect(session.getEffects('offRoute')).toEqual([]);
  });

  test('ignores fixes with an accuracy worse than 50 m', () => {
    const session = createSessionAt(route, 980);

    session.sendLocations(overrideFields(simulateDeviation({ durationS: 30 }), { accuracyM: 65 }));

    expect(session.state.phase).toBe('onRoute');
  });

  test.each([-1, 0, null])('applies when the phone reports its motion as %s', (value) => {
    const session = createSessionAt(route, 980);
    const fields = { speedMps: value, headingDeg: value };

    session.sendLocations(overrideFields(simulateDeviation({ durationS: 10 }), fields));

    expect(session.state.phase).toBe('offRoute');
  });

  test('acceptance check 5: 60 m off the route for 10 s plays the falling chime once', () => {
    const session = createSessionAt(route, 980);

    session.sendLocations(simulateDeviation({ durationS: 10 }));

    expect(session.getEffects('chime')).toMatchObject([{ kind: 'offRoute' }]);
  });

  test('plays no falling chime with chimes off', () => {
    const session = createSessionAt(route, 980, { chimesOn: false });

    session.sendLocations(simulateDeviation({ durationS: 10 }));

    expect(session.getEffects('chime')).toEqual([]);
  });
});

describe('a frontage road 25 m from the route', () => {
  function createFrontageSession() {
    const session = createSessionAt(route, 1000);
    session.driveThrough([25, 1000], [25, 1800]);
    return session;
  }

  test('counts as the route', () => {
    expect(createFrontageSession().getSummary().phase).toBe('onRoute');
  });

  test('shows the car at its true position', () => {
    const { position } = createFrontageSession().getSummary();

    expect(getDistanceM(position, createPoint(25, 1800))).toBeLessThan(1);
  });

  test('is off-route 5 s after it diverges beyond 40 m', () => {
    const session = createFrontageSession();
    const crossingMs = session.nowMs + 1000;

    session.driveThrough([41, 1812], [241, 1962]);

    expect(session.getEffects('offRoute')).toMatchObject([{ timestampMs: crossingMs + 5000 }]);
  });
});

describe('off the route without a rejoin path', () => {
  function createDepartedSession() {
    const session = createSessionAt(createTurnRoute(), 500);
    session.driveThrough([0, 500], [-200, 500]);
    return session;
  }

  test.each(['prompt', 'chime'])('no %s is given for a planned turn nearby', (type) => {
    const effects = createDepartedSession().driveThrough([-200, 500], [-200, 2500]);

    expect(filterByType(effects, type)).toEqual([]);
  });

  test('progress is held', () => {
    const session = createDepartedSession();

    session.driveThrough([-200, 500], [-200, 2500]);

    expectNear(session.state.progressM, 500);
  });

  test('the true position is drawn', () => {
    const session = createDepartedSession();

    session.driveThrough([-200, 500], [-200, 1500]);

    expect(getDistanceM(session.getSummary().position, createPoint(-200, 1500))).toBeLessThan(1);
  });

  test('the summary points straight at the route', () => {
    const session = createDepartedSession();

    session.driveThrough([-200, 500], [-200, 1500]);

    expectNear(session.getSummary().target.distanceM, 200, 1);
    expectNear(session.getSummary().target.bearingDeg, 90, 1);
  });

  test('crossing the route is no return', () => {
    const session = createDepartedSession();

    session.driveThrough([-200, 500], [-200, 1000], [300, 1000]);

    expect(session.getEffects('onRoute')).toEqual([]);
  });
});

describe('an unaided return', () => {
  test('resumes guidance where the driver finds the route', () => {
    const session = createSessionAt(route, 5000);

    session.driveThrough([0, 5000], [500, 5000], [500, 7000], [0, 7000], [0, 7200]);

    expectNear(session.getEffects('onRoute')[0].progressM, 7000, 70);
  });

  test('adds no lap to a loop after a roadworks detour', () => {
    const session = createSessionAt(createLoop(100_000), 20_000);

    session.driveThrough([0, 20_000], [-800, 20_000], [-800, 25_000], [100, 25_000]);

    expect(session.state.phase).toBe('onRoute');
    expectNear(session.getSummary().remainingDistanceM, 75_000, 300);
  });

  test('is not accepted beyond an unreached stop', () => {
    const session = createSessionAt(createStopsRoute(), 2500);

    session.driveThrough([0, 2500], [300, 2500], [300, 3200], [0, 3200], [0, 3600]);

    expect(session.state.phase).toBe('offRoute');
  });

  test('is not accepted on the far end of a loop', () => {
    const session = createSessionAt(createLoop(100_000), 3000);

    session.driveThrough([0, 3000], [3000, 3000], [3000, 0], [2700, 0]);

    expect(session.state.phase).toBe('offRoute');
  });
});

describe('a wrong turn onto a later leg of a figure-eight', () => {
  function createWrongLegSession(distanceM) {
    const session = createSessionAt(createFigureEight(), 10_000);
    session.driveThrough([0, 10_000], [-distanceM, 10_000]);
    return session;
  }

  test('plays one falling chime', () => {
    expect(createWrongLegSession(2000).getEffects('chime', 'offRoute')).toHaveLength(1);
  });

  test('is led back to the crossing', () => {
    const { startM, endM } = createWrongLegSession(300).getRequestRange();

    expectNear(startM, 10_000);
    expectNear(endM, 12_000);
  });

  test('keeps lunch as the next stop', () => {
    expect(createWrongLegSession(2000).getSummary().nextStop.name).toBe('Lunch');
  });

  test.each([
    [400, null],
    [800, { kind: 'continueFromHere', stops: [{ name: 'Lunch' }] }],
  ])('after %i m the question is %j', (distanceM, question) => {
    expect(createWrongLegSession(distanceM).getSummary()).toMatchObject({ question });
  });

  test('continues on that leg when the driver accepts', () => {
    const session = createWrongLegSession(800);

    session.dispatchEvent('questionAnswered', { isAccepted: true });

    expect(session.getSummary()).toMatchObject({ phase: 'onRoute', nextStop: { name: 'Finish' } });
    expectNear(session.state.progressM, 50_800, 100);
  });

  test('does not ask again when the driver declines', () => {
    const session = createWrongLegSession(800);

    session.dispatchEvent('questionAnswered', { isAccepted: false });
    session.driveThrough([-800, 10_000], [-3000, 10_000]);

    expect(session.getEffects('question')).toHaveLength(1);
  });

  test('withdraws the question when the driver leaves that leg', () => {
    const session = createWrongLegSession(800);

    session.driveThrough([-800, 10_000], [-800, 10_400]);

    expect(session.getSummary().question).toBeNull();
  });
});

test('offers the return leg to a driver who turns back early on an out-and-back road', () => {
  const session = createSessionAt(createOutAndBack(), 6000);

  session.driveThrough([0, 6000], [0, 5200]);

  expect(session.getSummary().question).toMatchObject({ stops: [{ name: 'Summit' }] });
});

test.each([10, 25, 50])('parking 70 m away with %i m of jitter is not off-route', (noiseM) => {
  const session = createSessionAt(route, 1000);

  session.parkAt([70, 1000], 60, noiseM);

  expect(session.getEffects('offRoute')).toEqual([]);
});
