import { getBounds } from '@cavalcade/core/geometry/bounds';
import { getDistanceM } from '@cavalcade/core/geometry/distance';
import { encodePolyline } from '@cavalcade/core/geometry/polyline';
import { createPoint } from '@cavalcade/core/test/support/drafts';
import { importRegion } from '../../src/importers/osm/importRegion.js';
import { createRoadExtract, createWindingLine, parseLine } from '../support/mapExtract.js';
import { fetchAllItems } from '../support/pages.js';
import { insertCuratedRoad } from '../support/roads.js';
import { importTestRegion, TEST_PLACES, TEST_REGION_NAME } from '../support/testRegion.js';
import { setUpTestServer } from '../support/testServer.js';

const { millbrook, lakeside } = TEST_PLACES;
// A second region lies this far north of the test region.
const NORTH_M = 100_000;
const server = setUpTestServer();
let user;
let notchRoad;

async function fetchRoads(query) {
  return (await server.client.get('/roads').query(query).expect(200)).body.items;
}

async function fetchNames(query) {
  return (await fetchRoads(query)).map((road) => road.name);
}

function addDrive(fields) {
  return insertCuratedRoad(server.context, fields);
}

function rateRoad(roadId, stars) {
  return user.client.put(`/roads/${roadId}/review`).send({ stars }).expect(200);
}

function importNorthRegion(ways) {
  return importRegion(server.context, { name: 'north', extract: createRoadExtract(ways) });
}

beforeAll(async () => {
  await importTestRegion(server.context);
  user = await server.createUser();
  [notchRoad] = await fetchRoads();
});

afterEach(async () => {
  const { database } = server.context;
  await database.queryRows('DELETE FROM reviews');
  await database.queryRows('DELETE FROM roads WHERE curated');
  await database.queryRows('DELETE FROM regions WHERE name <> $1', [TEST_REGION_NAME]);
});

describe('import:region', () => {
  const gapRoad = { name: 'Gap Road', line: createWindingLine(0, 4000, NORTH_M) };

  test('does not label a computed road as curated', () => {
    expect(notchRoad).toMatchObject({ name: 'Notch Road', curated: false, ratingAvg: null });
  });

  test('keeps the reviews of a road that a newer extract extends', async () => {
    await importNorthRegion([gapRoad]);
    const [{ id }] = await fetchRoads({ q: 'gap' });
    await rateRoad(id, 5);

    await importNorthRegion([{ name: 'Gap Highway', line: createWindingLine(0, 9000, NORTH_M) }]);

    expect(await fetchRoads({ q: 'gap' })).toMatchObject([{ name: 'Gap Highway', ratingCount: 1 }]);
  });

  test('removes an unreviewed road that no longer qualifies', async () => {
    await importNorthRegion([gapRoad]);

    await importNorthRegion([{ ...gapRoad, surface: 'gravel' }]);

    expect(await fetchNames()).toEqual(['Notch Road']);
  });
});

describe('GET /roads', () => {
  const { south, west, north, east } = getBounds(parseLine('80000,1000 95000,2000'));

  beforeEach(async () => {
    await addDrive({ name: 'Smugglers’ Côte Byway', lines: ['50000,0 50000,2000'], score: 2 });
    const coastId = await addDrive({
      name: 'Coast Highway',
      regions: ['Maine', 'New Hampshire'],
      lines: ['90000,0 90000,90000'],
      score: 1,
    });
    await rateRoad(coastId, 4);
  });

  test('lists the best roads first without a location', async () => {
    expect(await fetchNames()).toEqual(['Notch Road', 'Smugglers’ Côte Byway', 'Coast Highway']);
  });

  test('lists roads by the distance to their nearest point', async () => {
    const names = await fetchNames(createPoint(75_000, 0));

    expect(names).toEqual(['Coast Highway', 'Smugglers’ Côte Byway', 'Notch Road']);
  });

  test.each([
    [{ curated: false }, 'Notch Road'],
    [{ region: 'New Hampshire' }, 'Coast Highway'],
    [{ minLengthM: 50_000 }, 'Coast Highway'],
    [{ maxLengthM: 3000 }, 'Smugglers’ Côte Byway'],
    [{ minRating: 4 }, 'Coast Highway'],
    [{ bounds: [west, south, east, north].join() }, 'Coast Highway'],
    [{ q: " SMUGGLER'S cote " }, 'Smugglers’ Côte Byway'],
    [{ q: 'coast hwy' }, 'Coast Highway'],
    [{ q: 'coast road' }, 'Coast Highway'],
    [{ q: 'maine' }, 'Coast Highway'],
    [{ q: "notc:* & '%" }, 'Notch Road'],
    [{ q: 'Fairview' }, 'Notch Road'],
    [{ q: 'Roads near Fairview' }, 'Notch Road'],
  ])('answers %j with only %s', async (query, expected) => {
    expect(await fetchNames(query)).toEqual([expected]);
  });

  test.each([
    ['score', {}],
    ['distance', createPoint(333, 777)],
  ])('pages through roads of equal %s', async (_order, query) => {
    for (let index = 0; index < 5; index++) await addDrive({ name: `Twin ${index}` });

    const roads = await fetchAllItems(server, '/roads', { ...query, limit: 2 });

    expect(roads).toEqual(await fetchRoads(query));
  });

  test.each([
    'lat=44',
    'lat=91&lon=0',
    'bounds=1,2,3',
    'bounds=3,2,1,4',
    'minLengthM=1e12',
    'minRating=6',
    'curated=perhaps',
    'cursor=abc',
  ])('refuses the query %s', async (query) => {
    expect((await server.client.get(`/roads?${query}`)).status).toBe(400);
  });

  test('counts a drive in each region that it crosses', async () => {
    const { body } = await server.client.get('/roads/regions').expect(200);

    expect(body.items.slice(0, 2)).toEqual([
      { name: 'Maine', computedCount: 0, curatedCount: 1 },
      { name: 'New Hampshire', computedCount: 0, curatedCount: 1 },
    ]);
  });
});

describe('POST /roads/:id/draft', () => {
  async function fetchDraft(roadId, origin) {
    return (await user.client.post(`/roads/${roadId}/draft`).send({ origin }).expect(200)).body;
  }

  test.each([
    [millbrook, createPoint(0, -2000)],
    [lakeside, createPoint(6000, -2000)],
  ])('starts at the end that is nearer to %j', async (origin, expectedStart) => {
    const { stops } = await fetchDraft(notchRoad.id, origin);

    expect(getDistanceM(stops[0], expectedStart)).toBeLessThan(10);
  });

  test('covers the whole road with a fixed leg', async () => {
    expect(await fetchDraft(notchRoad.id)).toMatchObject({
      distanceM: expect.closeTo(notchRoad.lengthM, -2),
      legs: [{ isFixed: true }],
    });
  });

  test('starts at the far end of a one-way road', async () => {
    const line = createWindingLine(0, 4000, NORTH_M);
    await importNorthRegion([{ name: 'Gap Road', oneway: 'yes', line }]);
    const [{ id }] = await fetchRoads({ q: 'gap' });

    const { stops } = await fetchDraft(id, createPoint(4000, NORTH_M));

    expect(getDistanceM(stops[0], createPoint(0, NORTH_M))).toBeLessThan(10);
  });

  test('gives turn instructions for a catalog line that lies beside its roads', async () => {
    const { maneuvers } = await fetchDraft(await addDrive({ lines: ['60,0 60,3940 5000,3940'] }));

    expect(maneuvers[1]).toMatchObject({ modifier: 'right', roadName: 'Ridge Road' });
  });

  test('routes only the gap between two parts', async () => {
    const roadId = await addDrive({ lines: ['0,0 0,3000', '2000,4000 5000,4000'] });

    const { legs } = await fetchDraft(roadId);

    expect(legs.map((leg) => leg.isFixed)).toEqual([true, false, true]);
  });

  test('marks a drive outside the road data as unmatched', async () => {
    const { spans } = await fetchDraft(
      await addDrive({ lines: ['90000,0 90000,4000'] }),
      millbrook,
    );

    expect(spans).toMatchObject([{ isUnmatched: true }]);
  });

  test('leaves out a part that no imported road leads to', async () => {
    const roadId = await addDrive({ lines: ['0,0 0,3000', '90000,0 90000,9000'] });

    expect(await fetchDraft(roadId)).toMatchObject({
      distanceM: expect.closeTo(3000, -1),
      omittedPartCount: 1,
    });
  });
});

describe('POST /roads/driven', () => {
  test.each([
    ['follows', '0,0 0,-2070 6000,-2070', ['Notch Road']],
    ['only passes the end of', '0,4000 0,-3000', []],
    ['stands still on', '0,-2000', []],
  ])('answers for a trip that %s the road', async (_relation, line, expected) => {
    const geometry = encodePolyline(parseLine(line));

    const { body } = await user.client.post('/roads/driven').send({ geometry }).expect(200);

    expect(body.items.map((road) => road.name)).toEqual(expected);
  });
});

describe('ratings in route planning', () => {
  const ends = `0,${NORTH_M} 8000,${NORTH_M}`;
  const detourLine = `0,${NORTH_M} 4000,${NORTH_M + 2000} 8000,${NORTH_M}`;

  test.each([
    ['scenic', 5, 'Hill Road'],
    ['scenic', 2, 'Direct Road'],
    ['balanced', 5, 'Direct Road'],
  ])('a %s route beside a detour of %i stars takes %s', async (mode, stars, expected) => {
    await importNorthRegion([
      { name: 'Direct Road', line: ends },
      { name: 'Hill Road', line: detourLine },
    ]);
    await rateRoad(await addDrive({ lines: [detourLine] }), stars);

    const { body } = await user.client.post('/directions').send({ mode, stops: parseLine(ends) });

    expect(body.spans.map((span) => span.roadName)).toEqual([expected]);
  });
});
