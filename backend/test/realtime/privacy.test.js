import {
  approveViewer,
  createDrive,
  fetchDrive,
  joinAsGuest,
  updateAttendee,
} from '../support/drives.js';
import { createLiveDrive } from '../support/liveDrive.js';
import { closeClients, connectClient, createPosition, createReport } from '../support/sockets.js';
import { createClient, setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
let fixture;
let drive;
let viewer;
let driver;

beforeEach(async () => {
  fixture = await createLiveDrive(server);
  drive = fixture.drive;
  driver = await connectClient(server, fixture.first, drive);
  viewer = await connectClient(server, fixture.second, drive);
});
afterEach(closeClients);

function removeAttendee(attendee) {
  return updateAttendee(drive, { organizer: fixture.organizer, attendee }, { isRemoved: true });
}

function updateAttendance(user, changes) {
  return user.client.patch(`/drives/${drive.id}/attendance`).send(changes).expect(200);
}

describe('labels', () => {
  test('acceptance check 4: an unknown participant is labelled "Driver"', () => {
    expect(viewer.findParticipant(driver.participantId).label).toBe('Driver');
  });

  test('the organizer is named to everyone', async () => {
    const organizer = await connectClient(server, fixture.organizer, drive);

    await viewer.flushEvents();
    expect(viewer.findParticipant(organizer.participantId).label).toBe('Mara Quinn');
  });

  test('an approval names the subject to the approved viewer', async () => {
    await approveViewer(drive, { viewer: fixture.second, subject: fixture.first });

    await viewer.flushEvents();
    expect(viewer.findParticipant(driver.participantId).label).toBe('Jo Lindqvist');
  });

  test("another viewer's approval does not name the subject to the organizer", async () => {
    const organizer = await connectClient(server, fixture.organizer, drive);

    await approveViewer(drive, { viewer: fixture.second, subject: fixture.first });

    await organizer.flushEvents();
    expect(JSON.stringify(organizer.events)).not.toContain('Lindqvist');
  });

  test('hiding a name mid-drive restores "Driver"', async () => {
    await updateAttendance(fixture.first, { isNameVisible: true });
    await viewer.waitUntil(() => !viewer.findParticipant(driver.participantId).anonymous);

    await updateAttendance(fixture.first, { isNameVisible: false });

    await viewer.flushEvents();
    expect(viewer.findParticipant(driver.participantId).label).toBe('Driver');
  });

  test('offering a role to a named attendee does not reveal their marker', async () => {
    const organizer = await connectClient(server, fixture.organizer, drive);
    const users = { organizer: fixture.organizer, attendee: fixture.first };

    await updateAttendee(drive, users, { offeredRole: 'lead' });

    await organizer.flushEvents();
    expect(organizer.getPayloads('presence')).toHaveLength(1);
  });
});

test('raw payloads hold no name, email, id, token or speed of another driver', async () => {
  const { attendance } = await fetchDrive(fixture.first, drive);
  await driver.send('position', createPosition(1500, { speedMps: 31.415, note: 'Lindqvist' }));
  await driver.send('report', createReport(1500, { note: 'Lindqvist' }));
  await viewer.waitForPosition(driver.participantId);
  await viewer.waitForEvent('report');

  const payloadText = JSON.stringify(viewer.events);

  const { id, email, token } = fixture.first;
  const secrets = ['Lindqvist', email, id, token, attendance.id, '31.415', 'speed'];
  expect(secrets.filter((secret) => payloadText.includes(secret))).toEqual([]);
});

describe('handshake', () => {
  test.each([
    [undefined, 400],
    ['unknown-token', 401],
  ])('the token %j is refused with %d', async (token, status) => {
    await expect(connectClient(server, { token }, drive)).rejects.toMatchObject({ status });
  });

  test('a stranger is refused', async () => {
    const stranger = await server.createUser();

    await expect(connectClient(server, stranger, drive)).rejects.toMatchObject({ status: 404 });
  });

  test("another drive's guest is refused", async () => {
    const guest = await joinAsGuest(server, await createDrive(fixture.organizer));

    await expect(connectClient(server, guest, drive)).rejects.toMatchObject({ status: 404 });
  });

  test('a removed attendee is refused', async () => {
    await removeAttendee(fixture.second);

    const connection = connectClient(server, fixture.second, drive);

    await expect(connection).rejects.toMatchObject({ code: 'attendeeRemoved' });
  });

  test('a removed attendee cannot return as a new guest', async () => {
    const { shareToken } = drive;
    const { body: guest } = await server.client
      .post('/auth/guest')
      .send({ shareToken })
      .expect(200);
    await removeAttendee(fixture.second);

    await createClient(server.url, guest.token).post(`/share/${shareToken}/join`).send({});

    await expect(connectClient(server, guest, drive)).rejects.toMatchObject({ status: 404 });
  });
});

test('another drive on the same route receives nothing', async () => {
  const otherDrive = await createDrive(fixture.organizer, { routeId: drive.routeId });
  const outsider = await connectClient(server, await joinAsGuest(server, otherDrive), otherDrive);

  await driver.send('position', createPosition(1500));
  await driver.send('report', createReport(1500));

  await viewer.waitForPosition(driver.participantId);
  await outsider.flushEvents();
  expect(outsider.events.map((event) => event.name)).toEqual(['snapshot', 'presence']);
});

describe('switching sharing off', () => {
  beforeEach(async () => {
    await driver.send('position', createPosition(1500));
    await driver.send('sharing:stop');
  });

  test('removes the marker at once', async () => {
    await viewer.flushEvents();

    expect(viewer.getPositions(driver.participantId).at(-1)).toBeNull();
  });

  test('discards a position that was waiting for the next broadcast', async () => {
    await viewer.send('position', createPosition(100));

    await viewer.waitForPosition(viewer.participantId);

    expect(viewer.getPositions(driver.participantId).at(-1)).toBeNull();
  });

  test('leaves nothing for a latecomer', async () => {
    const latecomer = await connectClient(server, fixture.organizer, drive);

    expect(latecomer.getPayloads('position')).toEqual([]);
  });
});

describe('losing access', () => {
  test.each([
    ['is removed', () => removeAttendee(fixture.second)],
    ['signs out', () => fixture.second.client.post('/auth/sign-out').expect(204)],
    ['deletes their account', () => fixture.second.client.delete('/me').expect(204)],
  ])('a viewer who %s receives nothing more', async (_name, revokeAccess) => {
    await revokeAccess();

    await driver.send('position', createPosition(1500));
    await driver.send('report', createReport(1500));

    await viewer.disconnected;
    expect(viewer.events.map((event) => event.name)).toEqual(['snapshot', 'presence']);
  });

  test('a removed attendee disappears for the others', async () => {
    await removeAttendee(fixture.first);

    await viewer.flushEvents();
    expect(viewer.getPayloads('presence').at(-1).removedIds).toEqual([driver.participantId]);
  });
});

describe('the end of a drive', () => {
  function finishDrive(action) {
    return fixture.organizer.client.post(`/drives/${drive.id}/${action}`).expect(200);
  }

  // The deletion follows the reply, so the query is repeated until it finds nothing.
  async function listRemainingPositions(attemptCount = 1000) {
    const query = 'SELECT position FROM participant_states WHERE drive_id = $1';
    const rows = await server.context.database.queryRows(query, [drive.id]);
    return rows.length > 0 && attemptCount > 1 ? listRemainingPositions(attemptCount - 1) : rows;
  }

  test('stops every delivery', async () => {
    await finishDrive('end');

    driver.socket.emit('position', createPosition(1500));
    driver.socket.emit('report', createReport(1500));

    await viewer.disconnected;
    expect(viewer.events.map((event) => event.name)).toEqual(['snapshot', 'presence']);
  });

  test('deletes the stored positions', async () => {
    await driver.send('position', createPosition(1500));

    await finishDrive('end');

    expect(await listRemainingPositions()).toEqual([]);
  });

  test.each([
    ['driveEnded', () => finishDrive('end')],
    ['driveCancelled', () => finishDrive('cancel')],
    ['driveCancelled', () => fixture.organizer.client.delete('/me').expect(204)],
  ])('is explained by %s on the next handshake (%#)', async (code, finish) => {
    await finish();
    await viewer.disconnected;

    await expect(connectClient(server, fixture.second, drive)).rejects.toMatchObject({ code });
  });
});
