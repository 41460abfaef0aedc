import { Piscina } from 'piscina';
import { VERMONT } from '../support/realRegions.js';

// Noise moves progress by a few tens of meters; another leg of the route is further away.
const MAX_PROGRESS_ERROR_M = 100;

// Jest's sandbox slows numeric code several times over, so the drives run in a worker thread.
const pool = new Piscina({
  filename: new URL('./simulateDrives.js', import.meta.url).href,
  maxThreads: 1,
});

afterAll(() => pool.destroy());

describe.each([
  [VERMONT, 334],
  ['andorra', 333],
  ['malta', 333],
])('in %s, %i drives with 10 m of noise and dropouts', (regionName, driveCount) => {
  let results;

  async function simulateDrives(hasWrongTurn) {
    results = await pool.run({ regionName, driveCount, hasWrongTurn });
  }

  describe('on the planned roads', () => {
    beforeAll(() => simulateDrives(false));

    test('all arrive', () => {
      expect(results.filter((result) => !result.hasArrived)).toEqual([]);
    });

    test('are never off-route', () => {
      expect(results.filter((result) => result.offRouteCount > 0)).toEqual([]);
    });

    test('are never told to turn around', () => {
      expect(results.filter((result) => result.wrongDirectionCount > 0)).toEqual([]);
    });

    test('never jump to another leg', () => {
      expect(results.filter((result) => result.maxProgressErrorM > MAX_PROGRESS_ERROR_M)).toEqual(
        [],
      );
    });
  });

  describe('with a wrong turn', () => {
    beforeAll(() => simulateDrives(true));

    test('have every departure detected', () => {
      const departures = results.filter((result) => result.hasDeparted);

      expect(departures.length).toBeGreaterThan(driveCount / 3);
      expect(departures.filter((result) => result.hasMissedDeparture)).toEqual([]);
    });

    test('are all led back to the destination', () => {
      expect(results.filter((result) => !result.hasArrived)).toEqual([]);
    });
  });
});
