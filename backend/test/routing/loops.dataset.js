import { createRandom } from '@cavalcade/core/random';
import { hasSpur, measureRepeatedFraction } from '@cavalcade/core/test/support/lineMeasures';
import { planLoop } from '../../src/services/directions.js';
import { importRealGraph, PRINCE_EDWARD_ISLAND, VERMONT } from '../support/realRegions.js';
import { sampleLoopRequests } from '../support/roadSamples.js';
import { setUpTestServer } from '../support/testServer.js';

const LOOP_COUNT = 200;

const server = setUpTestServer({ settings: { WORKER_COUNT: '2' } });

describe('200 loops over Vermont and Prince Edward Island', () => {
  const drafts = [];

  beforeAll(async () => {
    for (const name of [VERMONT, PRINCE_EDWARD_ISLAND]) {
      const graph = await importRealGraph(server.context, name);
      const requests = sampleLoopRequests(graph, createRandom(11), LOOP_COUNT / 2);
      drafts.push(
        ...(await Promise.all(requests.map((request) => planLoop(server.context, request)))),
      );
    }
  });

  test('95% are within 10% of their target', () => {
    const errors = drafts.map((draft) => Math.abs(draft.distanceM / draft.targetDistanceM - 1));

    expect(errors.filter((error) => error <= 0.1).length / LOOP_COUNT).toBeGreaterThanOrEqual(0.95);
  });

  test('the median repeats under 5% of its road', () => {
    const fractions = drafts.map((draft) => measureRepeatedFraction(draft.geometry));

    expect(fractions.toSorted((left, right) => left - right)[LOOP_COUNT / 2]).toBeLessThan(0.05);
  });

  test('none has a dead-end spur', () => {
    const spurStarts = drafts
      .filter((draft) => hasSpur(draft.geometry))
      .map(({ stops }) => stops[0]);

    expect(spurStarts).toEqual([]);
  });
});
