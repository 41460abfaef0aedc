import { randomUUID } from 'node:crypto';
import { createDraft, ORIGIN } from '@cavalcade/core/test/support/drafts';
import pg from 'pg';
import {
  approveViewer,
  createDrive,
  fetchDrive,
  getTimeInMinutes,
  joinAsGuest,
  joinDrive,
} from '../support/drives.js';
import { createEvent } from '../support/events.js';
import { insertCuratedRoad } from '../support/roads.js';
import { signInByEmail } from '../support/signIn.js';
import { setUpTestServer } from '../support/testServer.js';
import { createImage, createVehicle, uploadPhoto } from '../support/vehicles.js';

// Every text that the deleted user enters contains this marker.
const MARKER = 'zephyrine';
const server = setUpTestServer();

/** The tables, of all that exist, in which any column of any row contains one of `values`. */
async function findTablesContaining(values) {
  const { database } = server.context;
  const patterns = values.map((value) => `%${value}%`);
  const tables = await database.queryRows(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public'",
  );
  const tableNames = [];
  for (const { tablename } of tables) {
    const statement = `SELECT 1 FROM ${pg.escapeIdentifier(tablename)} scanned WHERE scanned::text ILIKE ANY ($1)`;
    if (await database.queryRow(statement, [patterns])) tableNames.push(tablename);
  }
  return tableNames;
}

async function addPrivateData(user) {
  const draft = createDraft();
  await user.client
    .patch('/me')
    .set('Idempotency-Key', 'name')
    .send({ displayName: MARKER })
    .expect(200);
  const recording = {
    title: MARKER,
    track: draft.geometry,
    startedAt: getTimeInMinutes(-60),
    endedAt: getTimeInMinutes(-30),
  };
  await user.client.post('/recordings').send(recording).expect(201);
  const vehicle = await createVehicle(user, { model: MARKER });
  await uploadPhoto(user, vehicle, await createImage().jpeg().toBuffer()).expect(201);
  const { body: route } = await user.client
    .post('/routes')
    .send({ ...draft, title: MARKER })
    .expect(201);
  const report = { id: randomUUID(), kind: 'hazard', ...ORIGIN, progressM: 0, routeVersion: 1 };
  await user.client.post(`/routes/${route.id}/reports`).send(report).expect(201);
  const roadId = await insertCuratedRoad(server.context);
  await user.client.put(`/roads/${roadId}/review`).send({ stars: 5, text: MARKER }).expect(200);
  const event = await createEvent(server.context);
  await user.client.put(`/events/${event.id}/reminder`).expect(200);
  return { vehicle, route };
}

/** A user who began as a guest of a friend's drive, then organized a drive that the friend joined. */
async function createFixture() {
  const friend = await server.createUser();
  const attendedDrive = await createDrive(friend);
  const guest = await joinAsGuest(server, attendedDrive, { rsvp: 'going', guestName: MARKER });
  const user = await signInByEmail(server, `${MARKER}@example.test`, {
    guestTokens: [guest.token],
  });
  const { vehicle, route } = await addPrivateData(user);
  const organizedDrive = await createDrive(user, {
    routeId: route.id,
    title: MARKER,
    meetPlace: MARKER,
  });
  await joinDrive(friend, organizedDrive, { rsvp: 'going' });
  // The stored reply to the friend's write repeats the drive's title and the organizer's name.
  await friend.client
    .post(`/drives/${organizedDrive.id}/start`)
    .set('Idempotency-Key', 'start')
    .expect(200);
  await approveViewer(organizedDrive, { viewer: user, subject: friend });
  await approveViewer(attendedDrive, { viewer: friend, subject: user });
  const { participantId } = guest.attendance;
  const personalValues = [MARKER, user.user.id, guest.guestId, participantId, vehicle.id, route.id];
  return { user, friend, attendedDrive, organizedDrive, personalValues };
}

describe('after DELETE /me', () => {
  let fixture;
  let tableNamesBefore;

  beforeAll(async () => {
    fixture = await createFixture();
    tableNamesBefore = await findTablesContaining(fixture.personalValues);
    await fixture.user.client.delete('/me').expect(204);
  });

  test('the scan for personal data found it before the deletion', () => {
    expect(tableNamesBefore).toEqual(
      expect.arrayContaining([
        'approvals',
        'attendances',
        'drives',
        'recordings',
        'reminders',
        'reports',
        'route_versions',
        'sessions',
        'users',
        'vehicle_photos',
      ]),
    );
  });

  test('no row of any table holds the personal data', async () => {
    expect(await findTablesContaining(fixture.personalValues)).toEqual([]);
  });

  test('the share link answers that the drive was cancelled', async () => {
    const response = await server.client.get(`/share/${fixture.organizedDrive.shareToken}`);

    expect(response).toMatchObject({ status: 410, body: { error: { code: 'driveCancelled' } } });
  });

  test('the invitation page says that the drive was cancelled', async () => {
    const response = await server.client.get(`/d/${fixture.organizedDrive.shareToken}`);

    expect(response.text).toMatch(/cancelled/);
  });

  test('the session is refused', async () => {
    expect((await fixture.user.client.get('/me')).status).toBe(401);
  });

  test('a drive that the user only attended continues', async () => {
    const drive = await fetchDrive(fixture.friend, fixture.attendedDrive);

    expect(drive).toMatchObject({ status: 'planned', counts: { going: 1 } });
  });
});

test('every foreign key to users cascades on deletion', async () => {
  const otherKeys = await server.context.database.queryRows(
    "SELECT conname FROM pg_constraint WHERE confrelid = 'users'::regclass AND confdeltype <> 'c'",
  );

  expect(otherKeys).toEqual([]);
});

test('every user_id column has a foreign key to users', async () => {
  const unconstrainedTables = await server.context.database.queryRows(
    `SELECT table_name FROM information_schema.columns
     WHERE table_schema = 'public' AND column_name = 'user_id' AND table_name NOT IN (
       SELECT conrelid::regclass::text FROM pg_constraint WHERE confrelid = 'users'::regclass)`,
  );

  expect(unconstrainedTables).toEqual([]);
});
