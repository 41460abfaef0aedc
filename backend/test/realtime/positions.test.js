import { sortByProgress } from '@cavalcade/core/group/roadOrder';
import { createDraft } from '@cavalcade/core/test/support/drafts';
import { assignRole, createDrive, joinAsGuest, renameStop } from '../support/drives.js';
import { createLiveDrive } from '../support/liveDrive.js';
import { saveRoute } from '../support/routes.js';
import { closeClients, connectClient, createPosition } from '../support/sockets.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
const overlookId = createDraft().stops[1].id;
let fixture;
let viewer;
let driver;

beforeEach(async () => {
  fixture = await createLiveDrive(server);
  viewer = await connectClient(server, fixture.organizer, fixture.drive);
  driver = await connectClient(server, fixture.first, fixture.drive);
});
afterEach(closeClients);

function connectLatecomer() {
  return connectClient(server, fixture.second, fixture.drive);
}

async function waitForRoadOrder(client) {
  const cars = [];
  for (const { participantId } of [viewer, driver]) {
    cars.push({ participantId, ...(await client.waitForPosition(participantId)) });
  }
  return sortByProgress(cars).map((car) => car.participantId);
}

describe('positions', () => {
  test('acceptance check 3: both cars see the one with greater progress ahead', async () => {
    driver.socket.emit('position', createPosition(1500));
    viewer.socket.emit('position', createPosition(1000));

    const expectedOrder = [driver.participantId, viewer.participantId];
    expect(await waitForRoadOrder(viewer)).toEqual(expectedOrder);
    expect(await waitForRoadOrder(driver)).toEqual(expectedOrder);
  });

  test('a guest can share a position', async () => {
    const guest = await joinAsGuest(server, fixture.drive);
    const guestClient = await connectClient(server, guest, fixture.drive);

    expect(await guestClient.send('position', createPosition(700))).toEqual({ ok: true });
  });

  test('a position that follows too soon is delayed until the interval has passed', async () => {
    await driver.send('position', createPosition(100));
    await viewer.waitForPosition(driver.participantId);

    await driver.send('position', createPosition(200));

    await viewer.waitUntil(() => viewer.getPositions(driver.participantId).length === 2);
    const [firstEvent, secondEvent] = viewer.getPayloads('position');
    expect(secondEvent.ts - firstEvent.ts).toBeGreaterThanOrEqual(2500);
  });

  test('a latecomer receives the age of a car that has lost its connection', async () => {
    await driver.send('position', createPosition(900));
    driver.socket.close();
    server.clock.advanceBy(240_000);

    const latecomer = await connectLatecomer();

    const [position] = latecomer.getPositions(driver.participantId);
    const [snapshot] = latecomer.getPayloads('snapshot');
    expect(Math.round((snapshot.ts - position.timestampMs) / 60_000)).toBe(4);
  });

  test('a car that stays in one place for 2 minutes is flagged as stopped', async () => {
    await driver.send('position', createPosition(900));
    server.clock.advanceBy(120_000);
    await driver.send('position', createPosition(905));

    const latecomer = await connectLatecomer();

    expect(latecomer.getPositions(driver.participantId)[0].isStopped).toBe(true);
  });
});

describe('drive status', () => {
  let plannedDrive;
  let client;

  beforeEach(async () => {
    plannedDrive = await createDrive(fixture.organizer);
    client = await connectClient(server, fixture.organizer, plannedDrive);
  });

  test('a position is refused while the drive is planned', async () => {
    const reply = await client.send('position', createPosition(100));

    expect(reply.error.code).toBe('driveNotLive');
  });

  test('a position is accepted as soon as the start has been answered', async () => {
    await fixture.organizer.client.post(`/drives/${plannedDrive.id}/start`).expect(200);

    expect(await client.send('position', createPosition(100))).toEqual({ ok: true });
  });

  test('a change to another route of the same version reaches a connected client', async () => {
    const { id: routeId } = await saveRoute(fixture.organizer);

    await fixture.organizer.client
      .patch(`/drives/${plannedDrive.id}`)
      .send({ routeId })
      .expect(200);

    expect(await client.waitForEvent('route:updated')).toEqual({ routeId, version: 1 });
  });

  test('the start reaches a connected client', async () => {
    await fixture.organizer.client.post(`/drives/${plannedDrive.id}/start`).expect(200);

    expect(await client.waitForEvent('drive:updated')).toMatchObject({ status: 'live' });
  });
});

describe('route edits', () => {
  test('an edit reaches a connected client', async () => {
    await renameStop(fixture.organizer, fixture.drive, 'Summit');

    const expected = { routeId: fixture.drive.routeId, version: 2 };
    expect(await driver.waitForEvent('route:updated')).toEqual(expected);
  });

  test('an edit during an outage is in the next snapshot', async () => {
    await renameStop(fixture.organizer, fixture.drive, 'Summit');

    const latecomer = await connectLatecomer();

    expect(latecomer.getPayloads('snapshot')[0].routeVersion).toBe(2);
  });
});

describe('presence', () => {
  test('a first connection sends the others only the new entry', async () => {
    const latecomer = await connectLatecomer();

    await viewer.flushEvents();
    const { participants } = viewer.getPayloads('presence').at(-1);
    expect(participants.map((entry) => entry.participantId)).toEqual([latecomer.participantId]);
  });

  test('a reconnection sends the others nothing', async () => {
    await viewer.flushEvents();
    const eventCount = viewer.events.length;

    await connectClient(server, fixture.first, fixture.drive);

    await viewer.flushEvents();
    expect(viewer.events).toHaveLength(eventCount);
  });

  test('an accepted role reaches the group', async () => {
    const { drive, organizer, first } = fixture;

    await assignRole(drive, { organizer, attendee: first, role: 'sweep' });

    await viewer.flushEvents();
    expect(viewer.findParticipant(driver.participantId).role).toBe('sweep');
  });

  test('a driver who leaves is listed as having left', async () => {
    await driver.send('leave');

    await viewer.flushEvents();
    expect(viewer.findParticipant(driver.participantId).hasLeft).toBe(true);
  });

  test('a driver who shares again is back in the group', async () => {
    await driver.send('leave');

    await driver.send('position', createPosition(900));

    await viewer.flushEvents();
    expect(viewer.findParticipant(driver.participantId).hasLeft).toBe(false);
  });
});

describe('regroup', () => {
  test('a regroup reaches every car', async () => {
    await viewer.send('regroup', { stopId: overlookId });

    expect(await driver.waitForEvent('drive:updated')).toMatchObject({ regroupStopId: overlookId });
  });

  test('an ended regroup is absent from the snapshot', async () => {
    await viewer.send('regroup', { stopId: overlookId });
    await viewer.send('regroup', { stopId: null });

    const latecomer = await connectLatecomer();

    expect(latecomer.getPayloads('snapshot')[0].regroupStopId).toBeNull();
  });

  test('an attendee without a role cannot call one', async () => {
    const reply = await driver.send('regroup', { stopId: overlookId });

    expect(reply.error.code).toBe('leaderRequired');
  });

  test('the sweep can call one', async () => {
    const { drive, organizer, first } = fixture;
    await assignRole(drive, { organizer, attendee: first, role: 'sweep' });

    expect(await driver.send('regroup', { stopId: overlookId })).toEqual({ ok: true });
  });

  test('a stop that is not on the route is refused', async () => {
    const reply = await viewer.send('regroup', { stopId: 'elsewhere' });

    expect(reply.error.code).toBe('unknownRegroupStop');
  });
});

describe('misbehaving clients', () => {
  test.each([
    ['position', null],
    ['position', createPosition(100, { lat: 91 })],
    ['position', createPosition(100, { routeProgressM: 'far' })],
    ['report', { id: 'one', kind: 'ufo' }],
    ['regroup', []],
    ['error', {}],
  ])('%s with the payload %j is refused', async (eventName, payload) => {
    const reply = await driver.send(eventName, payload);

    expect(reply.error).toMatchObject({ status: 400, code: 'invalidRequest' });
  });

  test('a malformed event without a callback is answered with a refusal', async () => {
    driver.socket.emit('position');

    expect(await driver.waitForEvent('refused')).toMatchObject({ eventName: 'position' });
  });

  test('an oversized message closes the connection', async () => {
    driver.socket.emit('position', 'x'.repeat(10_000));

    expect(await driver.disconnected).toMatch(/^transport/);
  });

  test('a flooding client is disconnected', async () => {
    for (let index = 0; index < 500; index++) driver.socket.emit('position', createPosition(index));

    expect(await driver.disconnected).toBe('io server disconnect');
  });

  test('a flood reaches the others as a single row', async () => {
    for (let index = 0; index < 500; index++) driver.socket.emit('position', createPosition(index));

    await viewer.waitForPosition(driver.participantId);

    expect(viewer.getPositions(driver.participantId)).toHaveLength(1);
  });

  test('a sixth socket of one participant replaces the oldest', async () => {
    for (let index = 0; index < 5; index++) {
      await connectClient(server, fixture.first, fixture.drive);
    }

    expect(await driver.disconnected).toBe('io server disconnect');
  });
});

test('a latecomer is announced in a drive so large that arrivals are batched', async () => {
  const connectGuest = async () =>
    connectClient(server, await joinAsGuest(server, fixture.drive), fixture.drive);
  await Promise.all(Array.from({ length: 30 }, connectGuest));

  const { participantId } = await connectLatecomer();

  const participant = await viewer.waitUntil(() => viewer.findParticipant(participantId));
  expect(participant).toMatchObject({ label: 'Driver', hasLeft: false });
});
