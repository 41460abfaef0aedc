import { randomUUID } from 'node:crypto';
import { driveSchema } from '@cavalcade/core/schemas/drive';
import { millisecondsInHour } from 'date-fns/constants';
import { endInactiveDrives, recordDriveActivity } from '../../src/services/driveLifecycle.js';
import {
  approveViewer,
  createDrive,
  fetchDrive,
  getTimeInMinutes,
  joinDrive,
  renameStop,
} from '../support/drives.js';
import { PUBLIC_URL, setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
let organizer;
let attendee;

beforeEach(async () => {
  organizer = await server.createUser({ displayName: 'Mara' });
  attendee = await server.createUser({ displayName: 'Jo' });
});

async function createAttendedDrive(overrides) {
  const drive = await createDrive(organizer, overrides);
  await joinDrive(attendee, drive);
  return drive;
}

async function listTitles(user, query) {
  const { body } = await user.client.get('/drives').query(query).expect(200);
  return body.items.map((drive) => drive.title);
}

describe('creating', () => {
  test('replies with the declared shape', async () => {
    const drive = await createDrive(organizer);

    expect(driveSchema.parse(drive)).toEqual(drive);
  });

  test('builds the link from a 16-character token', async () => {
    const drive = await createDrive(organizer);

    expect(drive.shareUrl).toMatch(new RegExp(`^${PUBLIC_URL}/d/[A-Za-z0-9]{16}$`));
  });

  test.each([
    [44.47, -72.69, 'America/New_York'],
    [-33.87, 151.21, 'Australia/Sydney'],
    [25.2, 55.27, 'Asia/Dubai'],
  ])('gives a meeting place at %d, %d the zone %s', async (meetLat, meetLon, expected) => {
    const drive = await createDrive(organizer, { meetLat, meetLon });

    expect(drive.timeZone).toBe(expected);
  });

  test('creates one drive for a repeated idempotency key', async () => {
    const input = { ...(await createDrive(organizer)), id: randomUUID(), title: 'Queued' };
    const sendInput = () =>
      organizer.client.post('/drives').set('Idempotency-Key', 'k').send(input);

    await Promise.all([sendInput().expect(201), sendInput().expect(201)]);

    expect((await listTitles(organizer)).filter((title) => title === 'Queued')).toHaveLength(1);
  });

  test("refuses another account's route", async () => {
    const { id, ...input } = await createAttendedDrive();

    await attendee.client.post('/drives').send(input).expect(404);
  });

  test.each([
    ['title', '   '],
    ['meetLat', 91],
    ['startsAt', '2027-05-02T08:00'],
    ['startsAt', '2027-02-30T08:00:00Z'],
    ['notes', 'x'.repeat(2001)],
  ])('names an invalid %s', async (field, value) => {
    const { id, ...input } = await createDrive(organizer);

    const response = await organizer.client.post('/drives').send({ ...input, [field]: value });

    expect(response.body.error).toMatchObject({ code: 'invalidRequest', details: { field } });
  });
});

describe('editing', () => {
  test('changes only the given fields', async () => {
    const drive = await createDrive(organizer, { notes: 'Radio channel 7' });

    const response = await organizer.client.patch(`/drives/${drive.id}`).send({ title: 'Moved' });

    expect(response.body).toEqual({ ...drive, title: 'Moved' });
  });

  test('updates the zone with the meeting place', async () => {
    const drive = await createDrive(organizer);

    await organizer.client.patch(`/drives/${drive.id}`).send({ meetLat: 39.74, meetLon: -104.99 });

    expect(await fetchDrive(organizer, drive)).toMatchObject({ timeZone: 'America/Denver' });
  });

  test('refuses another route while the drive is live', async () => {
    const drive = await createDrive(organizer);
    const { routeId } = await createDrive(organizer);
    await organizer.client.post(`/drives/${drive.id}/start`);

    const response = await organizer.client.patch(`/drives/${drive.id}`).send({ routeId });

    expect(response.body.error.code).toBe('driveLive');
  });

  test.each([
    ['patch', ''],
    ['post', '/end'],
    ['post', '/cancel'],
  ])("refuses an attendee's %s /drives/:id%s", async (method, suffix) => {
    const drive = await createAttendedDrive();

    await attendee.client[method](`/drives/${drive.id}${suffix}`).send({}).expect(403);
  });
});

describe('listing', () => {
  test('orders upcoming drives by their start', async () => {
    await createAttendedDrive({ title: 'Later', startsAt: getTimeInMinutes(600) });
    await createAttendedDrive({ title: 'Sooner' });

    expect(await listTitles(attendee)).toEqual(['Sooner', 'Later']);
  });

  test('continues after the cursor', async () => {
    await createDrive(organizer, { title: 'Sooner' });
    await createDrive(organizer, { title: 'Later', startsAt: getTimeInMinutes(600) });
    const firstPage = await organizer.client.get('/drives?limit=1');

    expect(await listTitles(organizer, { cursor: firstPage.body.nextCursor })).toEqual(['Later']);
  });

  test.each([
    ['end', 0, 'past'],
    ['cancel', 0, 'upcoming'],
    ['cancel', 1, 'past'],
  ])('lists a drive after /%s plus %d h as %s', async (action, hourCount, period) => {
    const drive = await createAttendedDrive();
    await organizer.client.post(`/drives/${drive.id}/${action}`);
    server.clock.advanceBy(hourCount * millisecondsInHour);

    expect(await listTitles(attendee, { period })).toEqual([drive.title]);
  });

  test('hides a drive from a stranger', async () => {
    const drive = await createDrive(organizer);

    await attendee.client.get(`/drives/${drive.id}`).expect(404);
  });
});

describe('starting', () => {
  test('by the organizer makes the drive live at any time', async () => {
    const drive = await createDrive(organizer, { startsAt: getTimeInMinutes(600) });

    const response = await organizer.client.post(`/drives/${drive.id}/start`);

    expect(response.body.status).toBe('live');
  });

  test.each([
    [61, 'planned'],
    [59, 'live'],
    [-30, 'live'],
  ])('by an attendee %d minutes before the start gives %s', async (minuteCount, expected) => {
    const drive = await createAttendedDrive({ startsAt: getTimeInMinutes(minuteCount) });

    const response = await attendee.client.post(`/drives/${drive.id}/start`);

    expect(response.body.status).toBe(expected);
  });

  test.each([
    ['end', 'driveEnded'],
    ['cancel', 'driveCancelled'],
  ])('after /%s is refused with %s', async (action, code) => {
    const drive = await createAttendedDrive();
    await organizer.client.post(`/drives/${drive.id}/${action}`);

    const response = await attendee.client.post(`/drives/${drive.id}/start`).expect(410);

    expect(response.body.error.code).toBe(code);
  });
});

describe('inactivity', () => {
  async function getStatusAfter(drive, hourCount) {
    server.clock.advanceBy(hourCount * millisecondsInHour);
    await endInactiveDrives(server.context);
    return (await fetchDrive(organizer, drive)).status;
  }

  test.each([
    [11, 'live'],
    [13, 'ended'],
  ])('of %d hours leaves a live drive %s', async (hourCount, expected) => {
    const drive = await createDrive(organizer);
    await organizer.client.post(`/drives/${drive.id}/start`);

    expect(await getStatusAfter(drive, hourCount)).toBe(expected);
  });

  test('is counted from the last activity', async () => {
    const drive = await createDrive(organizer);
    await organizer.client.post(`/drives/${drive.id}/start`);
    server.clock.advanceBy(10 * millisecondsInHour);
    await recordDriveActivity(server.context, drive.id);

    expect(await getStatusAfter(drive, 10)).toBe('live');
  });

  test('ends a drive that nobody started', async () => {
    const drive = await createDrive(organizer);

    expect(await getStatusAfter(drive, 13)).toBe('ended');
  });

  test('returns a drive that was started days early to planned', async () => {
    const drive = await createDrive(organizer, { startsAt: getTimeInMinutes(3 * 24 * 60) });
    await organizer.client.post(`/drives/${drive.id}/start`);

    expect(await getStatusAfter(drive, 13)).toBe('planned');
  });
});

describe('an ended drive whose route is edited', () => {
  let drive;

  beforeEach(async () => {
    drive = await createAttendedDrive();
    await organizer.client.post(`/drives/${drive.id}/end`);
    await renameStop(organizer, drive, 'Bakery');
  });

  test('keeps its route version', async () => {
    expect(await fetchDrive(attendee, drive)).toMatchObject({ routeVersion: 1 });
  });

  test('lets an attendee read that version', async () => {
    await attendee.client.get(`/routes/${drive.routeId}?version=1`).expect(200);
  });

  test('hides the later version from an attendee', async () => {
    await attendee.client.get(`/routes/${drive.routeId}?version=2`).expect(404);
  });
});

describe('the names of those going', () => {
  async function createClubDrive(inputsByName) {
    const drive = await createAttendedDrive();
    const membersByName = {};
    for (const displayName of ['Dee', 'Cal', 'Bo', 'Al']) {
      membersByName[displayName] = await server.createUser({ displayName });
      await joinDrive(membersByName[displayName], drive, inputsByName[displayName]);
    }
    return { drive, membersByName };
  }

  test('are the first three for the organizer', async () => {
    const { drive } = await createClubDrive({ Bo: { rsvp: 'maybe' } });

    const { goingNames } = await fetchDrive(organizer, drive);

    expect(goingNames).toEqual(['Al', 'Cal', 'Dee']);
  });

  test('leave out hidden names for an attendee', async () => {
    const { drive } = await createClubDrive({ Dee: { isNameVisible: true } });

    const { goingNames } = await fetchDrive(attendee, drive);

    expect(goingNames).toEqual(['Dee', 'Jo', 'Mara']);
  });

  test('include someone who approved the attendee', async () => {
    const { drive, membersByName } = await createClubDrive({});
    await approveViewer(drive, { viewer: attendee, subject: membersByName.Dee });

    const { goingNames } = await fetchDrive(attendee, drive);

    expect(goingNames).toEqual(['Dee', 'Jo', 'Mara']);
  });
});
