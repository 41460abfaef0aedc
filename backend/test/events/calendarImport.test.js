import { readFileSync } from 'node:fs';
import { deleteAllEvents, importEventFile, listStoredEvents } from '../support/events.js';
import { setUpTestDatabase } from '../support/testDatabase.js';

const CLUB_CALENDAR = readFileSync(new URL('club-calendar.ics', import.meta.url), 'utf8');
const NOW = new Date('2027-01-15T12:00Z');
const START = 'DTSTART:20270306T160000Z';
const context = setUpTestDatabase();

beforeEach(() => deleteAllEvents(context));

/** A calendar with one event in California for each of `propertyLists`. */
function formatCalendar(...propertyLists) {
  const events = propertyLists.flatMap((properties, index) => [
    ...['BEGIN:VEVENT', `UID:event-${index}`, `SUMMARY:Meet ${index}`, 'GEO:36.6;-121.89'],
    ...[...properties, 'END:VEVENT'],
  ]);
  return ['BEGIN:VCALENDAR', ...events, 'END:VCALENDAR'].join('\r\n');
}

function importCalendar(content) {
  return importEventFile(context, 'club.ics', content, { now: NOW });
}

async function listStarts() {
  const events = await listStoredEvents(context);
  return events.filter((event) => !event.isCancelled).map((event) => event.startsAt.toISOString());
}

test('expands a recurring event to its expected dates', async () => {
  await importCalendar(CLUB_CALENDAR);

  expect(await listStarts()).toEqual([
    '2027-02-06T16:00:00.000Z',
    '2027-03-06T16:00:00.000Z',
    '2027-04-03T15:00:00.000Z',
    '2027-06-05T15:00:00.000Z',
    '2027-07-10T16:00:00.000Z',
  ]);
});

test('gives a moved occurrence the venue of its series', async () => {
  await importCalendar(CLUB_CALENDAR);

  expect((await listStoredEvents(context)).at(-1)).toMatchObject({
    lat: 36.6002,
    city: 'Monterey',
    state: 'CA',
  });
});

test('names the source after the calendar', async () => {
  await importCalendar(CLUB_CALENDAR);

  expect((await listStoredEvents(context))[0].source).toBe('Coast Car Club');
});

test('updates every occurrence when the series changes its time', async () => {
  await importCalendar(CLUB_CALENDAR);

  const result = await importCalendar(CLUB_CALENDAR.replaceAll('T080000', 'T073000'));

  expect(result).toMatchObject({ createdCount: 0, updatedCount: 5, cancelledCount: 0 });
});

test('cancels an occurrence that a later import excludes', async () => {
  await importCalendar(CLUB_CALENDAR);

  await importCalendar(CLUB_CALENDAR.replace('20270501T080000', '20270501T080000,20270605T080000'));

  const cancelledEvents = (await listStoredEvents(context)).filter((event) => event.isCancelled);
  expect(cancelledEvents).toMatchObject([{ occurrenceDate: '2027-06-05' }]);
});

test("repeats a time without a zone on the venue's clock", async () => {
  const properties = [
    'DTSTART:20270306T080000',
    'RRULE:FREQ=WEEKLY;COUNT=3',
    'EXDATE:20270313T080000',
  ];

  await importCalendar(formatCalendar(properties));

  expect(await listStarts()).toEqual(['2027-03-06T16:00:00.000Z', '2027-03-20T15:00:00.000Z']);
});

test("spans an all-day event over the venue's days", async () => {
  await importCalendar(
    formatCalendar(['DTSTART;VALUE=DATE:20270313', 'DTEND;VALUE=DATE:20270315']),
  );

  expect(await listStoredEvents(context)).toMatchObject([
    {
      isAllDay: true,
      startsAt: new Date('2027-03-13T00:00-08:00'),
      endsAt: new Date('2027-03-15T00:00-07:00'),
    },
  ]);
});

test('expands an endless rule for one year', async () => {
  const calendar = formatCalendar(['DTSTART:20200104T160000Z', 'RRULE:FREQ=WEEKLY']);

  expect((await importCalendar(calendar)).createdCount).toBe(53);
});

test.each([
  [['DTSTART:next Saturday'], 'DTSTART'],
  [['DTSTART;TZID=Club Time:20270306T080000'], 'TZID'],
  [[START, 'GEO:36.6,-121.89'], 'GEO'],
  [[START, 'RDATE:20270320T160000Z'], 'RDATE'],
  [[START, 'RRULE:FREQ=SECONDLY'], 'RRULE'],
])('reports an event with %j', async (properties, expectedReason) => {
  const { skipped } = await importCalendar(formatCalendar([START], properties));

  expect(Object.keys(skipped)).toEqual([expect.stringContaining(expectedReason)]);
});

test('refuses a truncated calendar', async () => {
  const content = CLUB_CALENDAR.replace('END:VCALENDAR', '');

  await expect(importCalendar(content)).rejects.toThrow('END:VCALENDAR is missing');
});
