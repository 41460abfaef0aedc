import { replayLocations } from '../../src/guidance/replay.js';
import { overrideFields, simulateDrive } from '../support/locations.js';
import { filterByType, getReachedStopNames } from '../support/replay.js';
import { createMarkedStop, createRoute } from '../support/routes.js';
import { createSessionAt, createStopsRoute, expectNear } from './fixtures.js';

const route = createStopsRoute();

describe('passing a stop', () => {
  test.each([
    [{ offsetM: 24, speedMps: 30 }, 'reached'],
    [{ offsetM: 0, speedMps: 30, intervalS: 3 }, 'reached'],
    [{ offsetM: 27, speedMps: 30 }, 'pending'],
  ])('with %j leaves it %s', (options, expectedStatus) => {
    const session = createSessionAt(route, 2000);

    session.driveRoute(2055, 3500, options);

    expect(session.getStopStatus('Coffee')).toBe(expectedStatus);
  });

  test.each([undefined, 20, 50])('does not count at 26 m with the accuracy %s', (accuracyM) => {
    const session = createSessionAt(route, 2000);
    const locations = simulateDrive(route, { startM: 2000, endM: 3500, offsetM: 26 });

    session.sendLocations(overrideFields(locations, { accuracyM }));

    expect(session.getStopStatus('Coffee')).toBe('pending');
  });

  test('counts although noise puts the three nearest fixes 30 m from the road', () => {
    const session = createSessionAt(route, 2960);

    session.driveRoute(2980, 3020, { offsetM: 30 });
    session.driveRoute(3040, 3100);

    expect(session.getStopStatus('Coffee')).toBe('reached');
  });

  test('does not count with an accuracy worse than 50 m', () => {
    const session = createSessionAt(route, 2000);
    const locations = simulateDrive(route, { startM: 2000, endM: 3500 });

    session.sendLocations(overrideFields(locations, { accuracyM: 80 }));

    expect(session.getStopStatus('Coffee')).toBe('pending');
  });

  test('does not count on the outbound leg when it belongs to the return leg', () => {
    const outAndBack = createRoute([
      [0, 0],
      [0, 5000],
      [0, 2000, { stop: 'Lunch' }],
      [0, 0],
    ]);

    const effects = replayLocations(outAndBack, simulateDrive(outAndBack));

    expectNear(filterByType(effects, 'stopReached')[0].progressM, 8000, 30);
  });

  test('is not required of a shaping point', () => {
    const shapedRoute = createRoute([
      [0, 0],
      [0, 1000, { stop: { isShapingPoint: true } }],
      [0, 3000],
    ]);
    const session = createSessionAt(shapedRoute, 600);

    const effects = session.driveThrough([0, 600], [300, 600], [300, 1500], [0, 1500], [0, 3000]);

    expect(getReachedStopNames(effects)).toEqual(['Finish']);
  });
});

describe('parking', () => {
  test.each([
    [70, 65, 'reached'],
    [70, 50, 'pending'],
    [80, 120, 'pending'],
  ])('%i m before a stop for %i s leaves it %s', (distanceM, durationS, expectedStatus) => {
    const session = createSessionAt(route, 2900);

    session.parkAt([0, 3000 - distanceM], durationS);

    expect(session.getStopStatus('Coffee')).toBe(expectedStatus);
  });

  test('counts through jitter when the phone reports no speed', () => {
    const session = createSessionAt(route, 2900);

    session.parkAt([0, 2945], 120, 15);

    expect(session.getStopStatus('Coffee')).toBe('reached');
  });

  test('counts on a tick when the phone delivers no more fixes', () => {
    const session = createSessionAt(route, 2940);
    session.parkAt([0, 2940], 5);

    const effects = session.sendTicks(60);

    expect(getReachedStopNames(effects)).toEqual(['Coffee']);
  });

  test('counts on the next fix when no timer ran', () => {
    const session = createSessionAt(route, 2940);
    session.parkAt([0, 2940], 5);
    session.advanceClock(900);

    const effects = session.driveThrough([0, 2940], [20, 2940]);

    expect(getReachedStopNames(effects)).toEqual(['Coffee']);
  });
});

describe('a viewpoint 110 m from the road', () => {
  const stop = createMarkedStop('Viewpoint', 110, 3000);
  const viewpointRoute = createRoute([
    [0, 0],
    [0, 3000, { stop }],
    [0, 6000],
  ]);

  test('is reached by passing on the road', () => {
    expect(createSessionAt(viewpointRoute, 3100).getStopStatus('Viewpoint')).toBe('reached');
  });

  test('is reached by parking at its marker', () => {
    const session = createSessionAt(viewpointRoute, 2800);
    session.driveThrough([0, 2800], [120, 2980]);

    session.parkAt([120, 2980], 70);

    expect(session.getStopStatus('Viewpoint')).toBe('reached');
  });
});

describe('a stop passed without fixes', () => {
  function createSessionAfterGap(gapS) {
    const session = createSessionAt(route, 2700);
    session.advanceClock(gapS);
    session.driveRoute(3500, 3600);
    return session;
  }

  test('is reached after a gap of 35 s', () => {
    expect(createSessionAfterGap(35).getStopStatus('Coffee')).toBe('reached');
  });

  test('is asked about after a gap of 20 minutes', () => {
    const { question } = createSessionAfterGap(1200).getSummary();

    expect(question).toMatchObject({ kind: 'passedStops', stops: [{ name: 'Coffee' }] });
  });

  test('stays pending after a long gap that ends with a fix beside the route', () => {
    const session = createSessionAt(route, 2700);
    session.advanceClock(1200);

    session.parkAt([60, 3500], 0);
    session.driveRoute(3500, 3700);

    expect(session.getStopStatus('Coffee')).toBe('pending');
  });

  test('is reached when the driver confirms it', () => {
    const session = createSessionAfterGap(1200);

    session.dispatchEvent('questionAnswered', { isAccepted: true });

    expect(session.getStopStatus('Coffee')).toBe('reached');
  });

  test('becomes the target when the driver denies it', () => {
    const session = createSessionAfterGap(1200);

    session.dispatchEvent('questionAnswered', { isAccepted: false });

    expectNear(session.getRequestRange().startM, 3000, 1);
    expectNear(session.getRequestRange().endM, 3000, 1);
  });

  test('can be confirmed as late as at the destination', () => {
    const session = createSessionAfterGap(1200);
    session.driveRoute(3600, 12_000);

    session.dispatchEvent('questionAnswered', { isAccepted: true });

    expect(session.state.phase).toBe('arrived');
  });
});
