import { replayLocations } from '../../src/guidance/replay.js';
import { GuidanceSession } from '../support/guidanceSession.js';
import { simulateDrive } from '../support/locations.js';
import { filterByType } from '../support/replay.js';
import { createMarkedStop, createRoute } from '../support/routes.js';
import { createSessionAt, createStopsRoute, expectNear } from './fixtures.js';

const route = createStopsRoute();

describe('the destination', () => {
  // The road bends from north to south in its last 200 m, so east is on the left at the end.
  function createBendRoute(markerEastM) {
    const stop = createMarkedStop('Inn', markerEastM, 1900);
    return createRoute([
      [0, 0],
      [0, 2000],
      [100, 2000],
      [100, 1900, { stop }],
    ]);
  }

  test.each([
    [130, 'left'],
    [70, 'right'],
    [103, 'ahead'],
  ])('with its marker %i m east is announced once as %s', (markerEastM, side) => {
    const bendRoute = createBendRoute(markerEastM);

    const effects = replayLocations(bendRoute, simulateDrive(bendRoute));

    expect(filterByType(effects, 'destinationSide')).toMatchObject([{ side }]);
  });

  test('is announced with 300 m of road remaining', () => {
    const session = createSessionAt(route, 12_000);

    expectNear(session.getEffects('destinationSide')[0].distanceM, 290, 10);
  });

  test('is not reached from the hairpin below it', () => {
    const session = new GuidanceSession(
      createRoute([
        [0, 0],
        [1000, 0],
        [1000, 20],
        [600, 20],
      ]),
    );

    session.driveRoute(0, 900);

    expect(session.getStopStatus('Finish')).toBe('pending');
  });

  test('is followed only by location effects', () => {
    const session = createSessionAt(route, 12_000);

    const effects = session.driveThrough([0, 12_000], [1000, 12_000]);

    expect(new Set(effects.map((effect) => effect.type))).toEqual(new Set(['location']));
  });
});
