import { randomUUID } from 'node:crypto';
import { createPoint, ORIGIN } from '@cavalcade/core/test/support/drafts';
import { importEventRows } from '../support/events.js';
import { fetchAllItems } from '../support/pages.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

beforeAll(() =>
  importEventRows(server.context, [
    { title: 'Past Show', date: '2020-06-01' },
    { title: 'Desert Show', date: '2047-06-01', address: 'Phoenix, AZ', lat: 33.45, lon: -112.07 },
    { title: 'Autocross', date: '2047-06-02', ...createPoint(0, -100_000) },
    { title: 'Weekly Meet', date: '2047-06-08', ...createPoint(5000, 0) },
    { title: 'Weekly Meet', date: '2047-06-15', ...createPoint(5000, 0) },
    { title: 'Rained Out Meet', date: '2047-06-09', status: 'Cancelled' },
  ]),
);

async function fetchPage(query) {
  return (await server.client.get('/events').query(query).expect(200)).body;
}

async function fetchTitles(query) {
  return (await fetchPage(query)).items.map((event) => event.title);
}

test.each([
  [{}, ['Desert Show', 'Autocross', 'Weekly Meet', 'Weekly Meet']],
  [{ ...ORIGIN, sort: 'distance' }, ['Weekly Meet', 'Autocross', 'Desert Show']],
  [{ ...ORIGIN, sort: 'distance', radiusM: 99_000 }, ['Weekly Meet']],
  [{ ...ORIGIN, radiusM: 101_000 }, ['Autocross', 'Weekly Meet', 'Weekly Meet']],
  [{ bounds: '-73,43,-72,45' }, ['Autocross', 'Weekly Meet']],
  [{ kind: 'show' }, ['Desert Show']],
  [{ q: 'arizona sh' }, ['Desert Show']],
  [{ q: "%' | !(x" }, []],
  [{ from: '2047-06-02T12:00:00Z', to: '2047-06-09T00:00:00Z' }, ['Autocross', 'Weekly Meet']],
  [{ ...ORIGIN, sort: 'distance', from: '2047-06-14T00:00:00Z' }, ['Weekly Meet']],
])('lists the events for %j without a token', async (query, expected) => {
  expect(await fetchTitles(query)).toEqual(expected);
});

test('gives the distance from the origin', async () => {
  const { items } = await fetchPage({ ...ORIGIN, kind: 'autocross' });

  expect(items[0].distanceM).toBe(100_000);
});

test.each(['date', 'distance'])('pages by %s without a gap or a repeat', async (sort) => {
  const { items: expected } = await fetchPage({ ...ORIGIN, sort });

  const actual = await fetchAllItems(server, '/events', { ...ORIGIN, sort, limit: 1 });

  expect(actual).toEqual(expected);
});

test.each([
  ['2047-06-01T23:59-07:00', ['Desert Show']],
  ['2047-06-02T00:01-07:00', []],
])('lists an event without an end until its local midnight, at %s', async (now, expected) => {
  server.clock.setNow(now);

  expect(await fetchTitles({ kind: 'show' })).toEqual(expected);
});

test.each([
  { sort: 'distance' },
  { radiusM: 5000 },
  { lat: 44 },
  { kind: 'parade' },
  { bounds: '1,2,3' },
  { from: 'tomorrow' },
  { cursor: 'abc' },
])('refuses the query %j', async (query) => {
  const { status } = await server.client.get('/events').query(query);

  expect(status).toBe(400);
});

test('gives the later dates of a series with an event', async () => {
  const { items } = await fetchPage({ kind: 'meet' });

  const { body } = await server.client.get(`/events/${items[0].id}`).expect(200);

  expect(body.laterDates).toMatchObject([{ id: items[1].id, startsAt: items[1].startsAt }]);
});

test('answers 404 for an unknown event', async () => {
  const { status } = await server.client.get(`/events/${randomUUID()}`);

  expect(status).toBe(404);
});

describe('events at the same distance from overseas', () => {
  const source = 'Harbor Club';
  const titles = ['Alfa', 'BMW', 'Corvette', 'Datsun', 'Edsel', 'Ferrari', 'Ginetta', 'Honda'];

  // Each later event is about a centimeter nearer, so the index holds them in reverse order.
  beforeAll(() => {
    const rows = titles.map((title, index) => ({
      title,
      date: `2047-07-0${index + 1}`,
      address: 'Bangor, ME',
      lat: 44.8,
      lon: (-68.77 + index * 1e-7).toFixed(7),
    }));
    return importEventRows(server.context, rows, { source });
  });

  afterAll(() =>
    server.context.database.queryRows('DELETE FROM events WHERE source = $1', [source]),
  );

  test.each([1, 4, 30])('are listed by date in pages of %i', async (limit) => {
    const query = { lat: 51.5, lon: 0, sort: 'distance', limit };

    const events = await fetchAllItems(server, '/events', query);

    expect(events.slice(0, titles.length).map((event) => event.title)).toEqual(titles);
  });
});
