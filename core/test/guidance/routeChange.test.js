import { GuidanceSession } from '../support/guidanceSession.js';
import { getReachedStopNames } from '../support/replay.js';
import { createRoute } from '../support/routes.js';
import { createOutAndBack, createSessionAt, createStopsRoute, expectNear } from './fixtures.js';

const COFFEE = [0, 3000, { stop: 'Coffee' }];
const LUNCH = [0, 6000, { stop: 'Lunch' }];
const FINISH = [0, 12_000];

/** A session 4.5 km along the stops route that has switched to a version through `vertices`. */
function createSwitchedSession(...vertices) {
  const session = createSessionAt(createStopsRoute(), 4500);
  session.switchRoute(createRoute(vertices, { version: 2 }));
  return session;
}

describe('a version that adds 2 km behind the car', () => {
  const vertices = [[0, 0], [1000, 0], [1000, 2000], [0, 2000], COFFEE, LUNCH, FINISH];

  test('is announced once', () => {
    const session = createSwitchedSession(...vertices);

    expect(session.getEffects('routeChanged')).toMatchObject([{ routeVersion: 2 }]);
  });

  test('keeps the position of the car', () => {
    expectNear(createSwitchedSession(...vertices).state.progressM, 6500);
  });

  test('continues with the stops that were pending', () => {
    const effects = createSwitchedSession(...vertices).driveRoute(6520, 14_000);

    expect(getReachedStopNames(effects)).toEqual(['Lunch', 'Finish']);
  });
});

describe('a version with a new stop behind the car', () => {
  const vertices = [[0, 0], [0, 1500, { stop: 'Bakery' }], COFFEE, LUNCH, FINISH];

  test('offers that stop for skipping', () => {
    const session = createSwitchedSession(...vertices);

    session.driveRoute(4520, 4700);

    expect(session.getSummary().question).toMatchObject({
      kind: 'newStopsBehind',
      stops: [{ name: 'Bakery' }],
    });
  });

  test.each([
    [true, 'onRoute', 'Lunch'],
    [false, 'approaching', 'Bakery'],
  ])('with the answer %s is %s toward %s', (isAccepted, phase, name) => {
    const session = createSwitchedSession(...vertices);

    session.dispatchEvent('questionAnswered', { isAccepted });

    expect(session.getSummary()).toMatchObject({ phase, nextStop: { name } });
  });
});

describe('a version that moves the road under the car', () => {
  const vertices = [[0, 0], COFFEE, [900, 3000], [900, 6000], LUNCH, FINISH];

  test('leads to the new road', () => {
    expectNear(createSwitchedSession(...vertices).getRequestRange().startM, 5400);
  });

  test('plays no falling chime', () => {
    const session = createSwitchedSession(...vertices);

    session.driveThrough([0, 4520], [0, 5000]);

    expect(session.getEffects('chime')).toEqual([]);
  });
});

test('a car on the return leg of an out-and-back road stays on that leg', () => {
  const session = createSessionAt(createOutAndBack(), 20_000);

  session.switchRoute({ ...createOutAndBack(), version: 2 });

  expectNear(session.state.progressM, 20_000);
});

test('a car waiting at the old meeting place is led to the new one', () => {
  const session = new GuidanceSession(createStopsRoute());
  session.parkAt([0, 0], 5);

  session.switchRoute(createRoute([[0, -2000], FINISH], { version: 2 }));

  expect(session.getSummary()).toMatchObject({ phase: 'approaching', nextStop: { kind: 'start' } });
});
