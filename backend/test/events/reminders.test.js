import { millisecondsInHour, minutesInDay } from 'date-fns/constants';
import { createDrive, getTimeInMinutes, joinAsGuest, joinDrive } from '../support/drives.js';
import { createEvent } from '../support/events.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

async function fetchReminders(user) {
  return (await user.client.get('/reminders').expect(200)).body.items;
}

async function createEventReminder(body) {
  const user = await server.createUser();
  const event = await createEvent(server.context);
  await user.client.put(`/events/${event.id}/reminder`).send(body).expect(200);
  return { user, event };
}

describe("an event's reminder", () => {
  test.each([
    [undefined, '2047-06-14T12:00:00.000Z'],
    [{ leadS: 3600 }, '2047-06-15T11:00:00.000Z'],
  ])('with the body %j is due at %s', async (body, remindAt) => {
    const { user, event } = await createEventReminder(body);

    expect(await fetchReminders(user)).toMatchObject([{ eventId: event.id, remindAt }]);
  });

  test('is replaced by a second request', async () => {
    const { user, event } = await createEventReminder();

    await user.client.put(`/events/${event.id}/reminder`).send({ leadS: 3600 }).expect(200);

    expect(await fetchReminders(user)).toMatchObject([{ leadS: 3600 }]);
  });

  test('is not listed for another user', async () => {
    await createEventReminder();

    expect(await fetchReminders(await server.createUser())).toEqual([]);
  });

  test('follows the new time of a repeated import', async () => {
    const { user, event } = await createEventReminder();

    await createEvent(server.context, { title: event.title, date: '2047-06-22', time: '9 AM' });

    expect(await fetchReminders(user)).toMatchObject([{ remindAt: '2047-06-21T13:00:00.000Z' }]);
  });

  test('is withdrawn when the event is cancelled', async () => {
    const { user, event } = await createEventReminder();

    await createEvent(server.context, { title: event.title, status: 'cancelled' });

    expect(await fetchReminders(user)).toEqual([]);
  });

  test('keeps a cancelled event in the list for hasReminder', async () => {
    const { user, event } = await createEventReminder();
    await createEvent(server.context, { title: event.title, status: 'cancelled' });

    const { body } = await user.client.get('/events?hasReminder=true').expect(200);

    expect(body.items).toMatchObject([{ id: event.id, isCancelled: true }]);
  });

  test.each([
    [{ date: '2020-06-15' }, 'reminderTooLate'],
    [{ status: 'cancelled' }, 'eventCancelled'],
  ])('is refused for an event with %j', async (row, expectedCode) => {
    const user = await server.createUser();
    const event = await createEvent(server.context, row);

    const { body } = await user.client.put(`/events/${event.id}/reminder`);

    expect(body.error.code).toBe(expectedCode);
  });
});

describe("a drive's reminder", () => {
  let organizer;
  let attendee;
  let drive;

  beforeEach(async () => {
    organizer = await server.createUser();
    attendee = await server.createUser();
    drive = await createDrive(organizer, { startsAt: getTimeInMinutes(3 * minutesInDay) });
    await joinDrive(attendee, drive, { rsvp: 'going' });
    await attendee.client.put(`/drives/${drive.id}/reminder`).expect(200);
  });

  async function fetchLeadsMs(user) {
    const reminders = await fetchReminders(user);
    return reminders.map(({ startsAt, remindAt }) => Date.parse(startsAt) - Date.parse(remindAt));
  }

  test('is available to a guest', async () => {
    const guest = await joinAsGuest(server, drive, { rsvp: 'going' });

    await guest.client.put(`/drives/${drive.id}/reminder`).expect(200);

    expect(await fetchLeadsMs(guest)).toEqual([24 * millisecondsInHour]);
  });

  test('is refused to a stranger', async () => {
    const stranger = await server.createUser();

    const { status } = await stranger.client.put(`/drives/${drive.id}/reminder`);

    expect(status).toBe(404);
  });

  test('moves to an hour before when the drive is brought forward to today', async () => {
    const changes = { startsAt: getTimeInMinutes(5 * 60) };

    await organizer.client.patch(`/drives/${drive.id}`).send(changes).expect(200);

    expect(await fetchLeadsMs(attendee)).toEqual([millisecondsInHour]);
  });

  test('is not due a second time after it has passed', async () => {
    server.clock.advanceBy(50 * millisecondsInHour);

    expect(await fetchLeadsMs(attendee)).toEqual([24 * millisecondsInHour]);
  });

  test.each([
    ['it is deleted', () => attendee.client.delete(`/drives/${drive.id}/reminder`)],
    ['the drive is cancelled', () => organizer.client.post(`/drives/${drive.id}/cancel`)],
    ['its owner leaves', () => attendee.client.delete(`/drives/${drive.id}/attendance`)],
    [
      'its owner answers no',
      () => attendee.client.patch(`/drives/${drive.id}/attendance`).send({ rsvp: 'no' }),
    ],
  ])('is withdrawn when %s', async (_cause, sendRequest) => {
    await sendRequest();

    expect(await fetchReminders(attendee)).toEqual([]);
  });
});
