import { getDistanceM } from '../../src/geometry/distance.js';
import { createPoint } from '../support/drafts.js';
import { createOutAndBack, createSessionAt, createStopsRoute, expectNear } from './fixtures.js';

const route = createStopsRoute();

describe('a stop behind a closed gate', () => {
  function createDivertedSession() {
    const session = createSessionAt(route, 5600);
    session.driveThrough([0, 5600], [600, 5600]);
    return session;
  }

  test('is never skipped automatically', () => {
    const session = createDivertedSession();

    session.driveThrough([600, 5600], [600, 8000], [0, 8000], [0, 10_000]);

    expect(session.getSummary().nextStop.name).toBe('Lunch');
  });

  test('gives way to the leg toward the next stop when the driver skips it', () => {
    const session = createDivertedSession();

    session.dispatchEvent('skipStop');

    expect(session.getRequestRange().startM).toBeGreaterThan(5990);
    expectNear(session.getRequestRange().endM, 9000, 2);
  });

  test('has its road reported as closed where the driver turned back to skip it', () => {
    const session = createSessionAt(route, 5600);
    session.driveThrough([0, 5600], [0, 5300]);

    session.dispatchEvent('skipStop');

    const { closure } = session.getEffects('rejoinRequest').at(-1).request;
    expect(getDistanceM(closure.location, createPoint(0, 5630))).toBeLessThan(5);
  });

  test('has its road left open when the driver skips it without turning back', () => {
    const session = createDivertedSession();

    session.dispatchEvent('skipStop');

    expect(session.getEffects('rejoinRequest').at(-1).request.closure).toBeNull();
  });

  test('is the target again after undo', () => {
    const session = createDivertedSession();
    session.dispatchEvent('skipStop');

    session.dispatchEvent('undoSkip');

    expectNear(session.getRequestRange().endM, 6000, 2);
  });

  test('can no longer be restored 30 s after the skip', () => {
    const session = createDivertedSession();
    session.dispatchEvent('skipStop');

    session.sendTicks(31);

    expect(session.getSummary().undoableStops).toEqual([]);
  });

  test('lets a driver who skips it turn back onto the return leg', () => {
    const session = createSessionAt(createOutAndBack(), 8000);
    session.dispatchEvent('skipStop');

    session.driveThrough([0, 8000], [0, 7700]);

    expectNear(session.state.progressM, 16_300);
  });
});

test('skipping a distant stop keeps the planned roads up to it', () => {
  const session = createSessionAt(route, 3200);
  session.dispatchEvent('skipStop');

  session.driveThrough([0, 3200], [200, 3200]);

  expectNear(session.getRequestRange().endM, 5200);
});

test('the destination cannot be skipped', () => {
  const session = createSessionAt(route, 10_000);

  session.dispatchEvent('skipStop');

  expect(session.getStopStatus('Finish')).toBe('pending');
});
