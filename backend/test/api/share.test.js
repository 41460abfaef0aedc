import { mergeGuestAttendance } from '../../src/services/guests.js';
import { createDrive, fetchDrive, joinAsGuest, joinDrive, renameStop } from '../support/drives.js';
import { setUpTestServer } from '../support/testServer.js';

const UNKNOWN_TOKEN = 'A'.repeat(16);

const server = setUpTestServer();
let organizer;
let drive;
let sharePath;

beforeEach(async () => {
  await server.context.database.queryRows('DELETE FROM rate_limits');
  organizer = await server.createUser({ displayName: 'Mara Quill' });
  drive = await createDrive(organizer);
  sharePath = `/share/${drive.shareToken}`;
});

describe('the preview', () => {
  test('gives a signed-out visitor the drive with its route', async () => {
    const response = await server.client.get(sharePath);

    expect(response.body).toMatchObject({
      drive: { meetPlace: 'Village Green', startsAt: drive.startsAt, attendance: null },
      route: { id: drive.routeId, distanceM: drive.route.distanceM },
    });
  });

  test('holds no personal data', async () => {
    const attendee = await server.createUser({ displayName: 'Jo Larkin' });
    await joinDrive(attendee, drive, { isNameVisible: true });

    const response = await server.client.get(sharePath);

    for (const { id, email, displayName } of [organizer, attendee]) {
      expect(response.text).not.toMatch(new RegExp(`${id}|${email}|${displayName}`));
    }
  });

  test('follows an edit of the route', async () => {
    await renameStop(organizer, drive, 'Bakery');

    const response = await server.client.get(sharePath);

    expect(response.body.route).toMatchObject({ version: 2, stops: [{}, { name: 'Bakery' }, {}] });
  });

  test.each([UNKNOWN_TOKEN, 'short', '%00'])('answers the token %s with 404', async (token) => {
    const response = await server.client.get(`/share/${token}`).expect(404);

    expect(response.body.error.code).toBe('invalidLink');
  });

  test('answers 410 after cancellation', async () => {
    await organizer.client.post(`/drives/${drive.id}/cancel`);

    await server.client.get(sharePath).expect(410);
  });

  test("answers 410 after the organizer's account is deleted", async () => {
    await organizer.client.delete('/me').expect(204);

    await server.client.get(sharePath).expect(410);
  });
});

describe('rate limits', () => {
  async function exhaustFailedLookups() {
    for (let attempt = 0; attempt < 20; attempt++) {
      await server.client.get(`/share/${UNKNOWN_TOKEN}`).expect(404);
    }
  }

  test('refuse the 21st failed look-up', async () => {
    await exhaustFailedLookups();

    await server.client.post('/auth/guest').send({ shareToken: UNKNOWN_TOKEN }).expect(429);
  });

  test('keep a valid link working on the same network', async () => {
    await exhaustFailedLookups();

    await server.client.get(sharePath).expect(200);
  });

  test('admit 60 guests at once from one address', async () => {
    await Promise.all(Array.from({ length: 60 }, () => joinAsGuest(server, drive)));

    expect((await fetchDrive(organizer, drive)).counts.going).toBe(61);
  });
});

describe('joining', () => {
  test('twice at once creates one attendance', async () => {
    const attendee = await server.createUser();

    await Promise.all([joinDrive(attendee, drive), joinDrive(attendee, drive)]);

    expect((await fetchDrive(organizer, drive)).counts.going).toBe(2);
  });

  test('an ended drive is refused', async () => {
    const attendee = await server.createUser();
    await organizer.client.post(`/drives/${drive.id}/end`);

    const response = await attendee.client.post(`${sharePath}/join`).expect(410);

    expect(response.body.error.code).toBe('driveEnded');
  });
});

describe('a guest token', () => {
  let guest;

  beforeEach(async () => {
    guest = await joinAsGuest(server, drive, { rsvp: 'maybe' });
  });

  test("reads the drive's route", async () => {
    await guest.client.get(`/routes/${drive.routeId}`).expect(200);
  });

  test('cannot join another drive', async () => {
    const { shareToken } = await createDrive(organizer);

    await guest.client.post(`/share/${shareToken}/join`).expect(403);
  });

  test('passes its guest id on to the token of another drive', async () => {
    const { shareToken } = await createDrive(organizer);

    const response = await guest.client.post('/auth/guest').send({ shareToken });

    expect(response.body.guestId).toBe(guest.guestId);
  });

  test('cannot read another drive of the same guest', async () => {
    const { shareToken } = await createDrive(organizer);
    const { body } = await guest.client.post('/auth/guest').send({ shareToken });

    await server.client.get(`/drives/${drive.id}`).auth(body.token, { type: 'bearer' }).expect(404);
  });

  describe('merged into an account', () => {
    let user;
    const mergeGuest = () =>
      mergeGuestAttendance(server.context, { guestTokens: [guest.token], userId: user.id });

    beforeEach(async () => {
      user = await server.createUser();
    });

    test('moves its attendance', async () => {
      await mergeGuest();

      const expected = { ...guest.attendance, userId: user.id, guestId: null };
      expect((await fetchDrive(user, drive)).attendance).toEqual(expected);
    });

    test('is revoked', async () => {
      await mergeGuest();

      await guest.client.get(`/drives/${drive.id}`).expect(401);
    });

    test('is counted once when the account already attends', async () => {
      await joinDrive(user, drive);

      await mergeGuest();

      expect((await fetchDrive(user, drive)).counts).toEqual({ going: 2, maybe: 0, no: 0 });
    });
  });
});
