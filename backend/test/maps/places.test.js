import { createPageSchema } from '@cavalcade/core/schemas/common';
import { placeSchema } from '@cavalcade/core/schemas/place';
import { createPoint } from '@cavalcade/core/test/support/drafts';
import fc from 'fast-check';
import { importRegion } from '../../src/importers/osm/importRegion.js';
import {
  findPlacesNear,
  listTowns,
  nameLocations,
  resolvePlace,
} from '../../src/services/places.js';
import { createMapExtract } from '../support/mapExtract.js';
import { setUpTestServer } from '../support/testServer.js';

const FEATURES = [
  ['0,0', { place: 'town', name: 'Stowe', 'addr:state': 'VT' }],
  ['0,30000', { place: 'village', name: 'Jeffersonville', population: '700' }],
  ['30000,0', { place: 'village', name: 'Saint Albans', population: '6000' }],
  ['-30000,0', { place: 'hamlet', name: 'Bolton' }],
  ['-900,20 900,20', { highway: 'primary', name: 'Main Street' }],
  ['-900,30020 900,30020', { highway: 'primary', name: 'Main St' }],
  ['900,20 900,6000', { highway: 'secondary', name: 'Mountain Road', ref: 'VT 108' }],
  [
    '400,40',
    {
      amenity: 'cafe',
      name: 'Café Żebbuġ',
      'addr:housenumber': '144',
      'addr:street': 'Main Street',
    },
  ],
  ['400,30040', { amenity: 'cafe', name: 'The Cupboard' }],
  ['700,40', { amenity: 'fuel', brand: 'Maplefields' }],
  ['900,3000', { mountain_pass: 'yes', name: "Smugglers' Notch" }],
  ['950,3050', { natural: 'saddle', name: "Smuggler's Notch" }],
  ['3000,0 3400,0 3400,400 3000,0', { natural: 'water', name: 'Lake Elmore' }],
];

const server = setUpTestServer();
const importValley = () =>
  importRegion(server.context, { name: 'valley', extract: createMapExtract(FEATURES) });
beforeAll(importValley);

async function searchLabels(q, near = createPoint(0, 0)) {
  const { body } = await server.client
    .get('/places')
    .query({ q, ...near })
    .expect(200);
  return createPageSchema(placeSchema)
    .parse(body)
    .items.map(({ name, detail }) => `${name}, ${detail}`);
}

describe('GET /places', () => {
  test.each([
    ['sto', 'Stowe, VT'],
    ['  STOWE, vt ', 'Stowe, VT'],
    ['Stowe Vermont', 'Stowe, VT'],
    ['Stowe, Verm', 'Stowe, VT'],
    ['Stowe, VT 05672, USA', 'Stowe, VT'],
    ['stwoe', 'Stowe, VT'],
    ['Jefersonvile', 'Jeffersonville, VT'],
    ['St. Albans', 'Saint Albans, VT'],
    ['mountain rd', 'Mountain Road, Stowe, VT'],
    ['vt108', 'Mountain Road, Stowe, VT'],
    ['Rte 108', 'Mountain Road, Stowe, VT'],
    ['main street jeffersonville', 'Main St, Jeffersonville, VT'],
    ['144 Main St', '144 Main Street, Stowe, VT'],
    ['9 Mountain Road, Stowe', 'Mountain Road, Stowe, VT'],
    ['cafe zebbug', 'Café Żebbuġ, Stowe, VT'],
    ['Smuggler’s notch', "Smugglers' Notch, Stowe, VT"],
    ['elmore lake', 'Lake Elmore, Stowe, VT'],
    ['gas station near me', 'Maplefields, Stowe, VT'],
    ['coffee in Jeffersonville', 'The Cupboard, Jeffersonville, VT'],
    ['44.5, -72.7', '44.50000, -72.70000, Stowe'],
  ])('finds "%s"', async (q, expected) => {
    const [actual] = await searchLabels(q);

    expect(actual).toBe(expected);
  });

  test('lists the nearer of two places with one name first', async () => {
    const labels = await searchLabels('main street', createPoint(0, 29_000));

    expect(labels.slice(0, 2)).toEqual(['Main St, Jeffersonville, VT', 'Main Street, Stowe, VT']);
  });

  test('lists a pass that is mapped twice once', async () => {
    expect(await searchLabels('smugglers')).toHaveLength(1);
  });

  test('keeps one copy of a place after its region is imported again', async () => {
    await importValley();

    expect(await searchLabels('bolton')).toEqual(['Bolton, VT']);
  });

  test('searches without a location', async () => {
    expect(await searchLabels('bolton', {})).toEqual(['Bolton, VT']);
  });

  test.each(['', "' & | !:*", '\\', '\u0000', 'qqqqqq'])('finds nothing for %j', async (q) => {
    expect(await searchLabels(q)).toEqual([]);
  });

  test('answers any text with a list', async () => {
    const property = fc.asyncProperty(fc.string({ unit: 'grapheme', maxLength: 20 }), async (q) =>
      Array.isArray(await searchLabels(q)),
    );

    await fc.assert(property, { seed: 1, numRuns: 40 });
  });

  test.each([
    ['q', { q: 'a'.repeat(201) }],
    ['lat', { q: 'stowe', lat: 91, lon: 0 }],
    ['lon', { q: 'stowe', lat: 44 }],
  ])('names the invalid parameter %s', async (field, query) => {
    const { body } = await server.client.get('/places').query(query).expect(400);

    expect(body.error.details).toEqual({ field });
  });
});

describe('resolvePlace', () => {
  test.each([
    ['Stowe, VT 05672, United States', 'Stowe'],
    ['Main Street, Stowe', 'Main Street'],
    ['Café Żebbuġ, 144 Main St, Stowe, VT', 'Café Żebbuġ'],
    ['Unmapped Diner, 144 Main St, Stowe, VT', '144 Main Street'],
  ])('resolves "%s"', async (q, name) => {
    expect(await resolvePlace(server.context, { q })).toMatchObject({ name });
  });

  test.each(['Main Street', 'Boston', 'Sto', 'Stowe, PA', 'Smugglers', '9 Mountain Road'])(
    'returns null for "%s"',
    async (q) => {
      expect(await resolvePlace(server.context, { q })).toBeNull();
    },
  );

  test('chooses the much nearer of two places with one name', async () => {
    const place = await resolvePlace(server.context, { q: 'Main Street', near: createPoint(0, 0) });

    expect(place.detail).toBe('Stowe, VT');
  });
});

describe('reverse geocoding', () => {
  test.each([
    ['Café Żebbuġ', createPoint(405, 30)],
    ['Stowe', createPoint(30, 20)],
    ['Mountain Road, Stowe', createPoint(950, 1500)],
    ["Smugglers' Notch", createPoint(900, 2900)],
    ['Bolton', createPoint(-28_000, 0)],
    [null, createPoint(500_000, 0)],
    [null, { lat: 90, lon: 180 }],
  ])('names a point %s', async (name, point) => {
    const { body } = await server.client.get('/places/reverse').query(point).expect(200);

    expect(body).toEqual({ name, ...point });
  });

  test('keeps the order of a batch', async () => {
    const points = [createPoint(30_000, 0), createPoint(500_000, 0), createPoint(0, 0)];

    expect(await nameLocations(server.context, points)).toEqual(['Saint Albans', null, 'Stowe']);
  });
});

test('finds places of a kind only within the radius', async () => {
  const places = await findPlacesNear(server.context, {
    kind: 'coffee',
    point: createPoint(400, 1040),
    radiusM: 5000,
  });

  expect(places).toMatchObject([{ name: 'Café Żebbuġ', distanceM: 1000 }]);
});

test('lists the towns of a region largest first', async () => {
  const towns = await listTowns(server.context, 'valley');

  expect(towns.map((town) => town.name)).toEqual([
    'Stowe',
    'Saint Albans',
    'Jeffersonville',
    'Bolton',
  ]);
});

test('an empty query parameter counts as absent', async () => {
  const { body } = await server.client.get('/places?q=stowe&lat=&lon=').expect(200);

  expect(body.items[0].name).toBe('Stowe');
});
