import { createGpxFile, formatTrack } from '../support/gpxFiles.js';
import { parseLine } from '../support/mapExtract.js';
import {
  createFeature,
  formatFeatures,
  importCatalogFiles,
  importFeatures,
} from '../support/roads.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
const BYWAY = createFeature({ name: 'Côte Byway' });

beforeEach(() => server.context.database.queryRows('DELETE FROM roads'));

async function fetchRoads() {
  return (await server.client.get('/roads').expect(200)).body.items;
}

async function importDrive(properties, lines) {
  await importFeatures(server.context, [createFeature({ name: 'Byway', ...properties }, lines)]);
  const [{ id }] = await fetchRoads();
  return (await server.client.get(`/roads/${id}`).expect(200)).body;
}

test('stores a feature as a curated drive', async () => {
  const road = await importDrive({ DESCRIPTION: 'Farm country.', designations: ['State Byway'] });

  expect(road).toMatchObject({
    name: 'Byway',
    curated: true,
    lengthM: 4000,
    description: 'Farm country.',
    source: 'State Byway',
    ratingAvg: null,
  });
});

test.each([
  [['US-VT', 'US-NH'], 'Vermont, New Hampshire'],
  ['vt; new york', 'Vermont, New York'],
  ['CA', 'California'],
  ['AU-WA', 'Western Australia'],
  ['NZ-OTA', 'New Zealand'],
  ['AE', 'United Arab Emirates'],
  ['Northeast Kingdom', 'Northeast Kingdom'],
  [null, 'United States of America'],
])('reads the region %j as %s', async (region, expected) => {
  expect((await importDrive({ region })).region).toBe(expected);
});

test.each([
  ['shuffled parts that touch', ['0,2000 0,5000', '0,6000 0,5000', '0,0 0,2000'], 1, 6000],
  ['parts with a gap', ['0,0 0,2000', '0,9000 0,6000'], 2, 5000],
  ['a line with a spur', ['0,0 0,9000', '0,4000 200,4000'], 1, 9000],
])('orders %s', async (_kind, lines, partCount, lengthM) => {
  const road = await importDrive({}, lines);

  expect({ partCount: road.parts.length, lengthM: road.lengthM }).toEqual({ partCount, lengthM });
});

test('stores each GPX track as one drive', async () => {
  const tracks = [
    formatTrack(['0,0 0,2000', '0,20000 0,23000'].map(parseLine), 'Split'),
    formatTrack(['0,23000 0,24000'].map(parseLine), 'Whole'),
  ];

  await importCatalogFiles(server.context, { 'club.gpx': createGpxFile(...tracks) });

  const summaries = (await fetchRoads()).map(({ name, lengthM }) => `${name} ${lengthM}`);
  expect(summaries.sort()).toEqual(['Split 5000', 'Whole 1000']);
});

test.each(['utf8', 'utf16le'])('reads %s with a byte order mark', async (encoding) => {
  const bytes = Buffer.from(`\ufeff${formatFeatures([BYWAY])}`, encoding);

  await importCatalogFiles(server.context, { 'drives.json': bytes });

  expect(await fetchRoads()).toMatchObject([{ name: 'Côte Byway' }]);
});

test('keeps the reviews of a drive that is imported again', async () => {
  const { id } = await importDrive({}, ['0,0 0,4000']);
  const user = await server.createUser();
  await user.client.put(`/roads/${id}/review`).send({ stars: 5 }).expect(200);

  await importDrive({ name: 'BYWAY' }, ['0,0 0,9000']);

  expect(await fetchRoads()).toMatchObject([{ id, lengthM: 9000, ratingCount: 1 }]);
});

test('keeps distant drives of the same name apart', async () => {
  await importDrive({}, ['0,0 0,4000']);
  await importDrive({}, ['90000,0 90000,4000']);

  expect(await fetchRoads()).toHaveLength(2);
});

test.each([
  ['no name', createFeature({}), /^name/],
  ['no line', { ...BYWAY, geometry: { type: 'Point', coordinates: [0, 0] } }, /no LineString/],
  ['no geometry', { ...BYWAY, geometry: null }, /no LineString/],
  [
    'projected coordinates',
    { ...BYWAY, geometry: { type: 'LineString', coordinates: [[480_000, 220_000]] } },
    /WGS 84/,
  ],
  ['the name and area of another', BYWAY, /same name/],
])('reports a feature with %s', async (_fault, feature, reason) => {
  const { skipped } = await importFeatures(server.context, [BYWAY, feature]);

  expect(Object.entries(skipped)).toEqual([
    [expect.stringMatching(reason), { count: 1, locations: [expect.stringContaining('drive 2')] }],
  ]);
});

test.each(['{"type":"FeatureCollec', '', 'null', '<kml></kml>'])(
  'names the unreadable file %j',
  async (contents) => {
    const result = importCatalogFiles(server.context, { 'bad.json': contents });

    await expect(result).rejects.toThrow('Cannot read bad.json');
  },
);

test('changes nothing when a later file is unreadable', async () => {
  const files = { 'good.json': formatFeatures([BYWAY]), 'bad.json': '{' };

  await expect(importCatalogFiles(server.context, files)).rejects.toThrow('Cannot read bad.json');

  expect(await fetchRoads()).toEqual([]);
});
