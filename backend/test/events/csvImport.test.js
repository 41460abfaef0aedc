import { getDistanceM } from '@cavalcade/core/geometry/distance';
import {
  deleteAllEvents,
  importEventFile,
  importEventRows,
  listStoredEvents,
} from '../support/events.js';
import { importTestRegion, TEST_PLACES } from '../support/testRegion.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

beforeAll(() => importTestRegion(server.context));
beforeEach(() => deleteAllEvents(server.context));

async function importFirstEvent(rows, options) {
  await importEventRows(server.context, rows, options);
  return (await listStoredEvents(server.context))[0];
}

test.each([
  ['2047-06-15', '17:30'],
  ['6/15/2047', '5:30 PM'],
  ['6/15/47', '5:30:00 PM'],
  ['15.06.2047', '17.30'],
  ['15-Jun-47', '5:30pm'],
  ['Saturday, June 15th, 2047', '5:30 p.m. ET'],
  ['2047-06-15 00:00:00', '5:30\u202fPM'],
  ['June 15, 2047 at 5:30 PM', ''],
  ['2047-06-15T14:30:00-07:00', ''],
  ['2047-06-15T21:30:00.000Z', ''],
  ['2047/6/15', '5:30-8 pm'],
])('reads the date %p with the time %p', async (date, time) => {
  const event = await importFirstEvent([{ date, time }]);

  expect(event.startsAt).toEqual(new Date('2047-06-15T17:30-04:00'));
});

test("reads a time in the venue's zone", async () => {
  const event = await importFirstEvent([{ lat: 33.45, lon: -112.07 }]);

  expect(event).toMatchObject({
    startsAt: new Date('2047-06-15T08:00-07:00'),
    timeZone: 'America/Phoenix',
  });
});

test.each([
  [{ time: '10-2 pm' }, '2047-06-15T18:00:00.000Z'],
  [{ time: '9 PM', 'end time': '1 AM' }, '2047-06-16T05:00:00.000Z'],
  [{ end: '6/16/2047 4:00 PM' }, '2047-06-16T20:00:00.000Z'],
  [{ time: 'All day', 'end date': '2047-06-16' }, '2047-06-17T04:00:00.000Z'],
  [{ 'end time': '12:00 AM' }, undefined],
  [{ 'end time': '8:00 AM' }, undefined],
])('reads the end of %j', async (row, expected) => {
  const event = await importFirstEvent([row]);

  expect(event.endsAt?.toISOString()).toBe(expected);
});

test.each([
  ['another row', [{ date: '3/4/2047' }, { date: '25/12/2047' }], {}],
  ['dateOrder', [{ date: '3/4/2047' }], { dateOrder: 'dmy' }],
])('takes the order of a numeric date from %s', async (_origin, rows, options) => {
  const event = await importFirstEvent(rows, options);

  expect(event.startsAt).toEqual(new Date('2047-04-03T08:00-04:00'));
});

test.each([
  [{ date: '3/4/2047' }, 'day and month are ambiguous'],
  [{ date: 'June 15' }, 'with its year'],
  [{ date: '2047-02-30' }, 'not a day of the calendar'],
  [{ date: '53858' }, 'format the column as a date'],
  [{ date: '' }, 'needs a date'],
  [{ time: '5:00' }, 'add AM or PM'],
  [{ time: 'after lunch' }, 'must be a time'],
  [{ time: '9 AM PT' }, "in the venue's zone"],
  [{ 'end date': '2047-06-14' }, 'ends before it starts'],
  [{ title: '' }, 'title: is empty'],
  [{ lon: '' }, 'both lat and lon'],
  [{ lon: 72.7 }, 'outside the United States'],
  [{ lat: '', lon: '', address: 'Milbrook' }, 'no clear match'],
  [{ title: 'CARS & COFFEE' }, 'duplicate'],
])('reports the row %j', async (row, expectedReason) => {
  const { skipped } = await importEventRows(server.context, [{}, row]);

  expect(Object.entries(skipped)).toEqual([
    [
      expect.stringContaining(expectedReason),
      { count: 1, locations: [expect.stringContaining('club-events.csv row 3')] },
    ],
  ]);
});

test('geocodes an address that has one clear match', async () => {
  const event = await importFirstEvent([{ lat: '', lon: '', address: 'Fairview' }]);

  expect(getDistanceM(event, TEST_PLACES.fairview)).toBeLessThan(1);
});

test('reads a sheet that was saved with European settings', async () => {
  const content =
    '\ufeffClub calendar;;;\r\nEvent Name;Date;Latitude;Longitude\r\nSpring Show;15.06.2047;44,5;-72,7\r\n';

  await importEventFile(server.context, 'club.csv', content);

  expect(await listStoredEvents(server.context)).toMatchObject([
    { title: 'Spring Show', lat: 44.5, lon: -72.7, isAllDay: true },
  ]);
});

test.each([
  [{ title: 'Tuesday Cruise-In' }, { kind: 'meet' }],
  [{ title: 'Concours d’Elegance' }, { kind: 'show' }],
  [{ title: 'Points Event 3', category: 'AutoX' }, { kind: 'autocross' }],
  [{ title: 'Winter Swap Meet' }, { kind: 'other' }],
  [{ title: 'CANCELLED: Spring Show' }, { title: 'Spring Show', isCancelled: true }],
  [{ address: 'The Green\nStowe, Vermont, USA' }, { city: 'Stowe', state: 'VT' }],
  [{ address: '1 Main St', city: 'Stowe', state: 'VT' }, { address: '1 Main St, Stowe, VT' }],
  [{ website: 'club.example/meets' }, { url: 'https://club.example/meets' }],
  [{ website: 'javascript:alert(1)' }, { url: null }],
  [{ notes: '<b>Free</b> entry<br>Cars &amp; bikes' }, { description: 'Free entry\nCars & bikes' }],
])('stores %j as %j', async (row, expected) => {
  expect(await importFirstEvent([row])).toMatchObject(expected);
});

describe('a repeated import', () => {
  test.each([
    ['nothing', {}],
    ['the time', { time: '9:00 AM' }],
    ['the date', { date: '2047-06-22' }],
    ['the title', { title: 'Coffee on the Green' }],
    ['the venue', { lat: 44.53, address: '9 Hill Rd, Stowe, VT' }],
  ])('keeps the id of an event when %s has changed', async (_field, row) => {
    const { id } = await importFirstEvent([{}]);

    await importEventRows(server.context, [row]);

    expect(await listStoredEvents(server.context)).toMatchObject([{ id }]);
  });

  test('adds nothing under another source name', async () => {
    await importEventRows(server.context, [{}]);

    const result = await importEventRows(server.context, [{}], { source: 'Second download' });

    expect(result).toMatchObject({ createdCount: 0, updatedCount: 1 });
  });

  test('does not move a dropped date of a series to an added one', async () => {
    await importEventRows(server.context, [{}, { date: '2047-06-22' }]);

    const result = await importEventRows(server.context, [{}, { date: '2047-06-29' }]);

    expect(result).toMatchObject({ createdCount: 1, missingCount: 1, cancelledCount: 0 });
  });

  test.each([
    ['cancels an event whose row is gone', [{}], 1],
    ['keeps an event whose row is unreadable', [{}, { title: 'Fall Show', date: '9/31/2047' }], 0],
  ])('with shouldCancelMissing %s', async (_behavior, rows, expectedCount) => {
    await importEventRows(server.context, [{}, { title: 'Fall Show', date: '2047-09-30' }]);

    await importEventRows(server.context, rows, { shouldCancelMissing: true });

    const events = await listStoredEvents(server.context);
    expect(events.filter((event) => event.isCancelled)).toHaveLength(expectedCount);
  });
});

test('changes nothing when a file is truncated', async () => {
  const content = 'title,date,lat,lon\nSpring Show,2047-06-15,44.5,-72.7\n"Fall Show,2047-';

  await expect(importEventFile(server.context, 'club.csv', content)).rejects.toThrow('club.csv');

  expect(await listStoredEvents(server.context)).toEqual([]);
});
