import { randomUUID } from 'node:crypto';
import { encodePolyline } from '@cavalcade/core/geometry/polyline';
import { createPoint } from '@cavalcade/core/test/support/drafts';
import { waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { deletePackFile, readPackFile, writePackFile } from '../../src/database/packFiles';
import { driveKeys } from '../../src/services/driveCache';
import { routeKeys } from '../../src/services/routeCache';
import { selectIsOnline } from '../../src/store/connection';
import { getPackStatus, selectDownloadProgress, selectPacks } from '../../src/store/packs';
import { saveRidgeRoute } from '../support/driving';
import { downloadPack, getPack, renameStop, waitForPackStatus } from '../support/packs';
import { setUpRealServer } from '../support/realServer';
import { killServices, startServices } from '../support/renderApp';
import { stallUntilAborted } from '../support/stalledRequests';

const FIRST_CHUNK_BYTES = 1000;
const MISSED_TURN = {
  location: createPoint(0, 4400),
  headingDeg: 0,
  targetGeometry: encodePolyline([createPoint(0, 4000), createPoint(2000, 4000)]),
  targetStartM: 4000,
};

const server = setUpRealServer({ hasRegion: true });
let user, route, services, network;

/** Fetches from the real server. `network.readSecondChunk(signal)` replaces the rest of a pack. */
async function fetchWithFaults(url, request) {
  if (!network.isOnline) throw new TypeError('Network request failed');
  const response = await globalThis.nodeFetch(url, request);
  const { readSecondChunk } = network;
  if (!url.endsWith('/offline-pack') || !readSecondChunk) return response;
  const value = new Uint8Array(await response.arrayBuffer(), 0, FIRST_CHUNK_BYTES);
  const read = jest.fn(() => readSecondChunk(request.signal)).mockResolvedValueOnce({ value });
  return { ok: true, headers: response.headers, body: { getReader: () => ({ read }) } };
}

function stallDownloads() {
  network.readSecondChunk = stallUntilAborted;
}

function cutOffDownloads() {
  network.readSecondChunk = () => Promise.reject(new TypeError('Connection reset'));
}

function truncateDownloads() {
  network.readSecondChunk = async () => ({ done: true });
}

function fillDisk() {
  jest.spyOn(File.prototype, 'write').mockImplementation(() => {
    throw new Error('No space left on device');
  });
}

async function launchServices({ isOnline = true } = {}) {
  network = { isOnline };
  const deviceServices = { fetch: fetchWithFaults };
  ({ services } = await startServices({ server, user, deviceServices }));
}

function relaunchServices(options) {
  killServices(services);
  return launchServices(options);
}

async function startStalledDownload() {
  stallDownloads();
  services.packs.queueDownload(route);
  await waitFor(() => expect(selectDownloadProgress(getState())).not.toBeNull());
}

/** Probes at once, where the app would after a few seconds without signal. */
function probeUntilStatus(status) {
  return waitFor(() => {
    if (!selectIsOnline(getState())) services.connection.probeServer();
    expect(getStatus()).toBe(status);
  });
}

const getState = () => services.store.getState();
const getStatus = () => getPackStatus(getPack(services, route));
const findPath = () => services.packs.findRejoinPath({ routeId: route.id }, MISSED_TURN);

beforeEach(async () => {
  user = await server.createUser({ isSubscriber: true });
  route = await saveRidgeRoute(user);
  await launchServices();
});

afterEach(() => File.prototype.write.mockRestore?.());

describe('a first download', () => {
  test('reports its progress', async () => {
    await startStalledDownload();

    const { receivedByteCount, byteCount } = selectDownloadProgress(getState());
    expect(receivedByteCount).toBe(FIRST_CHUNK_BYTES);
    expect(byteCount).toBeGreaterThan(FIRST_CHUNK_BYTES);
  });

  test('leaves nothing when it is cancelled', async () => {
    await startStalledDownload();

    await services.packs.cancelDownload(route.id);

    await relaunchServices();
    expect(selectPacks(getState())).toEqual([]);
  });

  test('starts when the one before it is cancelled', async () => {
    const secondRoute = await saveRidgeRoute(user);
    await startStalledDownload();
    services.packs.queueDownload(secondRoute);
    await waitForPackStatus(services, secondRoute, 'queued');

    await services.packs.cancelDownload(route.id);

    await waitForPackStatus(services, secondRoute, 'downloading');
  });

  test('completes as one pack after a kill', async () => {
    await startStalledDownload();

    await relaunchServices();

    await waitForPackStatus(services, route, 'ready');
    expect(selectPacks(getState())).toHaveLength(1);
  });

  test('completes when signal returns', async () => {
    network.isOnline = false;
    services.packs.queueDownload(route);
    await waitForPackStatus(services, route, 'queued');

    network.isOnline = true;

    await probeUntilStatus('ready');
  });

  test('waits for the queued save of its route', async () => {
    await services.writeQueue.queueWrite({
      method: 'PUT',
      path: `/routes/${route.id}`,
      body: route,
    });

    services.packs.queueDownload(route);

    expect(getStatus()).toBe('queued');
  });

  test('completes for a route that was saved without signal', async () => {
    route = { ...route, id: randomUUID() };
    network.isOnline = false;
    await services.writeQueue.sendWrite({ method: 'POST', path: '/routes', body: route });
    services.packs.queueDownload(route);

    network.isOnline = true;

    await probeUntilStatus('ready');
  });

  test('is recorded on the server', async () => {
    await downloadPack(services, route);

    await services.packs.checkForUpdates();

    const bytes = (await readPackFile(user.id, route.id)).length;
    const { items } = await user.client.get('/offline-packs');
    expect(items).toMatchObject([{ routeId: route.id, routeVersion: 1, bytes, status: 'ready' }]);
  });
});

describe('a ready pack', () => {
  beforeEach(() => downloadPack(services, route));

  test.each([
    ['a route', (id) => [routeKeys.getDetail(id), { id, version: 2 }]],
    ['a list of routes', (id) => [routeKeys.list, { pages: [{ items: [{ id, version: 2 }] }] }]],
    ['a drive', (routeId) => [driveKeys.getDetail('1'), { id: '1', routeId, routeVersion: 2 }]],
    ['an invitation', (id) => [driveKeys.all, { drive: {}, route: { id, version: 2 } }]],
  ])('becomes stale when %s names a newer version', (_name, createQuery) => {
    services.queryClient.setQueryData(...createQuery(route.id));

    expect(getStatus()).toBe('stale');
  });

  test('becomes stale at the launch after an edit', async () => {
    await services.packs.checkForUpdates();
    await renameStop(user, route);

    await relaunchServices();

    await waitForPackStatus(services, route, 'stale');
  });

  test.each([
    ['corrupt', (bytes) => writePackFile(user.id, route.id, bytes.fill(0, 500, 600))],
    ['missing', () => deletePackFile(user.id, route.id)],
  ])('fails when its file is %s', async (_name, damageFile) => {
    await damageFile(await readPackFile(user.id, route.id));

    await services.packs.verifyPack(route.id);

    const expected = { file: null, download: { status: 'failed', error: { code: 'invalidPack' } } };
    expect(getPack(services, route)).toMatchObject(expected);
  });

  test('is repaired by a retry', async () => {
    await deletePackFile(user.id, route.id);
    await services.packs.verifyPack(route.id);

    await downloadPack(services, route);

    expect(await findPath()).not.toBeNull();
  });

  test.each([
    ['deletion', () => services.packs.deletePack(route.id)],
    ['sign-out', () => services.session.signOut()],
  ])('leaves the device on %s', async (_name, removePack) => {
    await removePack();

    expect(selectPacks(getState())).toEqual([]);
    expect(await readPackFile(user.id, route.id)).toBeNull();
  });
});

describe('a stale pack', () => {
  beforeEach(async () => {
    await downloadPack(services, route);
    await renameStop(user, route);
    await services.packs.checkForUpdates();
  });

  test('is still stale after a cold start without signal', async () => {
    await relaunchServices({ isOnline: false });

    expect(getStatus()).toBe('stale');
  });

  test('rejoins while its update is downloading', async () => {
    await startStalledDownload();

    expect(await findPath()).not.toBeNull();
  });

  test('stays when its update is cancelled', async () => {
    await startStalledDownload();

    await services.packs.cancelDownload(route.id);

    expect(getStatus()).toBe('stale');
  });

  describe.each([
    ['is cut off on every attempt', cutOffDownloads, 'network'],
    ['arrives incomplete', truncateDownloads, 'invalidPack'],
    ['meets a full disk', fillDisk, 'packStorage'],
  ])('whose update %s', (_name, injectFault, code) => {
    beforeEach(async () => {
      injectFault();
      services.packs.queueDownload(route);
      await probeUntilStatus('failed');
    });

    test(`fails with ${code}`, () => {
      expect(getPack(services, route).download.error.code).toBe(code);
    });

    test('rejoins after a cold start without signal', async () => {
      await relaunchServices({ isOnline: false });

      expect(await findPath()).not.toBeNull();
    });
  });
});
