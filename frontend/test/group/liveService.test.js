import { randomUUID } from 'node:crypto';
import { millisecondsInMinute } from 'date-fns/constants';
import { waitFor } from '@testing-library/react-native';
import { loadReportQueue } from '../../src/database/queuedReports';
import { selectGuidanceSession } from '../../src/store/guidance';
import { selectCars, selectQueuedReportCount, selectVisibleReports } from '../../src/store/live';
import { startFakeSocketServer } from '../support/fakeSocketServer';
import {
  emitFix,
  setUpDeviceClock,
  startDriving,
  waitForConnectionStatus,
  waitForState,
} from '../support/groupDriving';
import {
  createPositionEvent,
  createReportEvent,
  createSnapshotScript,
} from '../support/liveEvents';
import { killServices, startServices } from '../support/renderApp';
import { drive, flushEvents, loseSignal, route, user } from './liveFixture';

const clock = setUpDeviceClock();
let server;
let services;

beforeEach(async () => {
  server = await startFakeSocketServer(createSnapshotScript());
  ({ services } = await startServices({ server, user }));
});
afterEach(() => server.close());

function startDrive(options) {
  return startDriving(services, { route, drive, northM: 500, ...options });
}

async function listSentProgress() {
  await flushEvents(services);
  return server.getPayloads('position').map((position) => Math.round(position.routeProgressM));
}

async function regainSignal(northM) {
  server.isReachable = true;
  emitFix(services, northM);
  await waitForConnectionStatus(services, 'connected');
}

describe('sharing', () => {
  test('is off by default', async () => {
    await startDrive();

    expect(await listSentProgress()).toEqual([]);
  });

  test('sends nothing while the drive is planned', async () => {
    server.script = createSnapshotScript({ status: 'planned' });

    await startDrive({ isSharing: true });

    expect(await listSentProgress()).toEqual([]);
  });

  test('sends one of every three fixes at 1 Hz', async () => {
    await startDrive({ isSharing: true });

    for (let elapsedS = 1; elapsedS <= 6; elapsedS++) {
      await flushEvents(services);
      clock.advanceBy(1000);
      emitFix(services, 500 + elapsedS * 20);
    }

    expect(await listSentProgress()).toHaveLength(3);
  });

  test.each([
    ['a parked car keeps sending', 0, 2],
    ['a car in a tunnel sends nothing more', 20, 1],
  ])('without fixes, %s', async (_name, speedMps, expectedCount) => {
    await startDrive({ isSharing: true, speedMps });
    await flushEvents(services);

    clock.advanceBy(20_000);
    services.location.emitLocations([]);

    expect(await listSentProgress()).toHaveLength(expectedCount);
  });

  test.each([
    ['switching it off', () => services.guidance.setSharing(false)],
    ['End', () => services.guidance.end()],
  ])('%s withdraws the marker', async (_name, stopSharing) => {
    await startDrive({ isSharing: true });

    await stopSharing();

    await waitFor(() => expect(server.getPayloads('sharing:stop')).toHaveLength(1));
  });

  test('switching it off without signal withdraws the marker on reconnection', async () => {
    await startDrive({ isSharing: true });
    await loseSignal(server, services);

    services.guidance.setSharing(false);
    clock.advanceBy(millisecondsInMinute);
    await regainSignal(1500);

    await waitFor(() => expect(server.getPayloads('sharing:stop')).toHaveLength(1));
  });

  test('a cancelled drive leaves guidance running without sharing', async () => {
    await startDrive({ isSharing: true });
    server.refusal = { status: 410, code: 'driveCancelled' };

    server.dropConnections();

    await waitForConnectionStatus(services, 'refused');
    expect(selectGuidanceSession(services.store.getState())).toMatchObject({ isSharing: false });
  });
});

describe('after a 5 minute outage', () => {
  test('a connection that died silently is replaced on the next fix', async () => {
    await startDrive();
    server.script = createSnapshotScript({ events: [createReportEvent('police', 1900)] });

    clock.advanceBy(5 * millisecondsInMinute);
    emitFix(services, 1000);

    await waitFor(() => expect(selectVisibleReports(services.store.getState())).toHaveLength(1));
  });

  test('only the latest position is sent', async () => {
    await startDrive({ isSharing: true });
    await flushEvents(services);
    await loseSignal(server, services);
    for (const northM of [700, 900, 1100, 1300]) {
      clock.advanceBy(millisecondsInMinute);
      emitFix(services, northM);
    }
    clock.advanceBy(millisecondsInMinute);

    await regainSignal(1500);
    services.location.emitLocations([]);

    expect(await listSentProgress()).toEqual([500, 1500]);
  });
});

test('a failed connection is not retried before its backoff delay', async () => {
  await startDrive();
  await loseSignal(server, services);

  for (let index = 0; index < 10; index++) services.location.emitLocations([]);
  clock.advanceBy(1000);
  await regainSignal(520);

  expect(server.handshakes).toHaveLength(2);
});

test('ages are measured on the clock of the server', async () => {
  const ts = Date.now() - 10 * millisecondsInMinute;
  server.script = createSnapshotScript({ ts, events: [createPositionEvent('jo', 900, { ts })] });

  await startDrive();

  expect(selectCars(services.store.getState())).toMatchObject([{ isFaded: false }]);
});

describe('the report queue', () => {
  beforeEach(() => startDrive());

  function waitForQueueLength(length) {
    return waitForState(services, (state) => selectQueuedReportCount(state) === length);
  }

  test('refuses a second tap within 30 s', () => {
    services.live.sendReport('police');

    expect(services.live.sendReport('animal')).toBe(false);
  });

  test('sends only the newest of two queued reports at first', async () => {
    await loseSignal(server, services);
    services.live.sendReport('police');
    clock.advanceBy(millisecondsInMinute);
    emitFix(services, 1000);
    services.live.sendReport('animal');
    clock.advanceBy(millisecondsInMinute);

    await regainSignal(1500);

    await waitForQueueLength(1);
    expect(server.getPayloads('report')).toMatchObject([{ kind: 'animal' }]);
  });

  test('discards a report after 60 minutes', async () => {
    await loseSignal(server, services);
    services.live.sendReport('police');
    clock.advanceBy(60 * millisecondsInMinute);

    await regainSignal(1500);

    await waitForQueueLength(0);
    expect(server.getPayloads('report')).toEqual([]);
  });

  test('repeats a report with the same id after a server failure', async () => {
    server.acknowledgement = { ok: false, error: { status: 503, code: 'unavailable' } };
    services.live.sendReport('police');
    await expect(flushEvents(services)).rejects.toMatchObject({ status: 503 });

    server.acknowledgement = { ok: true };
    clock.advanceBy(5000);
    emitFix(services, 600);

    await waitForQueueLength(0);
    const [first, second] = server.getPayloads('report');
    expect(second.id).toBe(first.id);
  });

  test('survives a kill with the location of the tap', async () => {
    await loseSignal(server, services);
    services.live.sendReport('hazard');
    await waitFor(async () => expect(await loadReportQueue(user.id, drive.id)).not.toBeNull());
    killServices(services);
    clock.advanceBy(10 * millisecondsInMinute);
    server.isReachable = true;

    ({ services } = await startServices({ server }));
    await services.guidance.resume();

    const expected = { progressM: expect.closeTo(500, -1), ageS: expect.closeTo(600, -2) };
    await waitFor(() => expect(server.getPayloads('report')).toMatchObject([expected]));
  });
});

describe('after End without signal', () => {
  beforeEach(async () => {
    await startDrive({ isSharing: true });
    await loseSignal(server, services);
    services.live.sendReport('hazard');
    await services.guidance.end();
  });

  function restoreSignal() {
    server.isReachable = true;
    clock.advanceBy(millisecondsInMinute);
  }

  test.each(['sharing:stop', 'report'])('%s is sent on reconnection', async (eventName) => {
    restoreSignal();

    await waitFor(() => expect(server.getPayloads(eventName)).toHaveLength(1));
  });

  test('a report is sent while another route is driven', async () => {
    await services.guidance.start({ route: { ...route, id: randomUUID() } });

    restoreSignal();

    await waitFor(() => expect(server.getPayloads('report')).toHaveLength(1));
  });

  test('starting the drive again keeps the new marker', async () => {
    restoreSignal();

    await startDrive({ isSharing: true });
    await flushEvents(services);

    expect(server.getPayloads('sharing:stop')).toEqual([]);
  });
});
