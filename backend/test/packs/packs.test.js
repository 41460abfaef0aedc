import { getBounds } from '@cavalcade/core/geometry/bounds';
import { encodePolyline } from '@cavalcade/core/geometry/polyline';
import { decodeTile } from '@cavalcade/core/map/decodeTile';
import { listTilesInBounds, MAX_TILE_ZOOM } from '@cavalcade/core/map/tileGrid';
import { openPack } from '@cavalcade/core/pack/format';
import { createPackRouter } from '@cavalcade/core/pack/packRouter';
import { createPoint } from '@cavalcade/core/test/support/drafts';
import { createDrive, joinAsGuest, joinDrive, renameStop } from '../support/drives.js';
import { importTestRegion, TEST_PLACES } from '../support/testRegion.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
let owner, drive;

beforeAll(() => importTestRegion(server.context));

beforeEach(async () => {
  owner = await createSubscriber();
  drive = await createDrive(owner);
});

function createSubscriber(options) {
  return server.createUser({ isSubscriber: true, ...options });
}

async function createAttendee(options) {
  const attendee = await createSubscriber(options);
  await joinDrive(attendee, drive);
  return attendee;
}

function requestPack(user, routeId = drive.routeId) {
  return user.client.get(`/routes/${routeId}/offline-pack`);
}

async function fetchPack(user) {
  const { body } = await requestPack(user).responseType('blob').expect(200);
  return openPack(body);
}

describe('the pack of a route', () => {
  test('holds the route as its owner reads it', async () => {
    const { body: route } = await owner.client.get(`/routes/${drive.routeId}`);

    expect((await fetchPack(owner)).readRoute()).toEqual(route);
  });

  test('hides the owner from an attendee', async () => {
    const pack = await fetchPack(await createAttendee());

    expect(JSON.stringify(pack.readRoute())).not.toContain(owner.id);
  });

  test('holds street-level tiles with road names', async () => {
    const [address] = listTilesInBounds(getBounds([TEST_PLACES.millbrook]), MAX_TILE_ZOOM);

    const layers = decodeTile((await fetchPack(owner)).readTile(address));

    expect(JSON.stringify(layers)).toContain('Valley Road');
  });

  test('rejoins on the same path as the server', async () => {
    const request = {
      location: createPoint(0, 4400),
      headingDeg: 0,
      targetGeometry: encodePolyline([createPoint(0, 4000), createPoint(2000, 4000)]),
      targetStartM: 4000,
    };
    const { body: expected } = await owner.client.post('/directions/rejoin').send(request);

    const { path } = createPackRouter(await fetchPack(owner))(request);

    expect(path).toEqual(expected);
  });

  test('states its size, from which the app shows progress', async () => {
    const { headers, body } = await requestPack(owner).responseType('blob');

    expect(Number(headers['content-length'])).toBe(body.length);
  });

  test.each([
    ['a free attendee', 402, () => createAttendee({ isSubscriber: false })],
    ['a guest', 402, () => joinAsGuest(server, drive)],
    ['a subscriber who does not attend', 404, () => createSubscriber()],
    ['a signed-out client', 401, () => server],
  ])('is refused to %s with %i', async (_name, status, createActor) => {
    const response = await requestPack(await createActor());

    expect(response.status).toBe(status);
  });

  test.each([
    ['packOutsideRoadData', [createPoint(100_000, 0), createPoint(101_000, 0)]],
    ['packRouteTooLong', [createPoint(0, 0), createPoint(0, -3_100_000)]],
  ])('is refused with %s', async (code, stops) => {
    const input = { title: 'Far', mode: 'balanced', stops, geometry: encodePolyline(stops) };
    const { body: route } = await owner.client.post('/routes').send(input).expect(201);

    const { body } = await requestPack(owner, route.id).expect(422);

    expect(body.error.code).toBe(code);
  });
});

describe('the pack records of a device', () => {
  function putRecord(user, overrides) {
    const record = { routeId: drive.routeId, routeVersion: 1, bytes: 900, status: 'ready' };
    return user.client.put('/offline-packs').send({ items: [{ ...record, ...overrides }] });
  }

  async function listRecords(user) {
    return (await user.client.get('/offline-packs').expect(200)).body.items;
  }

  test('become stale when the route is edited', async () => {
    const attendee = await createAttendee();
    await putRecord(attendee).expect(204);

    await renameStop(owner, drive, 'Bakery');

    expect(await listRecords(attendee)).toEqual([
      { routeId: drive.routeId, routeVersion: 1, latestVersion: 2, bytes: 900, status: 'stale' },
    ]);
  });

  test('ignore an edit made after the drive was cancelled', async () => {
    const attendee = await createAttendee();
    await putRecord(attendee).expect(204);
    await owner.client.post(`/drives/${drive.id}/cancel`).expect(200);

    await renameStop(owner, drive, 'Bakery');

    expect(await listRecords(attendee)).toMatchObject([{ latestVersion: 1, status: 'ready' }]);
  });

  test('are not those of another device of the account', async () => {
    const secondDevice = await createSubscriber({ email: owner.email });

    await putRecord(owner).expect(204);

    expect(await listRecords(secondDevice)).toEqual([]);
  });

  test('lose a pack that the device no longer lists', async () => {
    await putRecord(owner).expect(204);

    await owner.client.put('/offline-packs').send({ items: [] }).expect(204);

    expect(await listRecords(owner)).toEqual([]);
  });

  test('leave out the route of another account', async () => {
    const stranger = await createSubscriber();

    await putRecord(stranger).expect(204);

    expect(await listRecords(stranger)).toEqual([]);
  });

  test('are deleted with the account', async () => {
    const attendee = await createAttendee();
    await putRecord(attendee).expect(204);

    await attendee.client.delete('/me').expect(204);

    const query = 'SELECT status FROM offline_packs WHERE route_id = $1';
    expect(await server.context.database.queryRows(query, [drive.routeId])).toEqual([]);
  });

  test.each([{ status: 'paused' }, { bytes: 2 ** 31 }, { routeId: 'first' }])(
    'refuse %j',
    async (overrides) => {
      expect((await putRecord(owner, overrides)).status).toBe(400);
    },
  );
});
