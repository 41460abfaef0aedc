import { decodeTile } from '@cavalcade/core/map/decodeTile';
import { COVER_PALETTE } from '@cavalcade/core/map/palette';
import { getTileKey } from '@cavalcade/core/map/tileGrid';
import { createDraft, createPoint } from '@cavalcade/core/test/support/drafts';
import sharp from 'sharp';
import { createSettingIndex } from '../../src/importers/areas/settingIndex.js';
import { importRegion } from '../../src/importers/osm/importRegion.js';
import { renderCoverPng, renderCoverSvg } from '../../src/services/covers.js';
import { createMapExtract } from '../support/mapExtract.js';
import { setUpTestServer } from '../support/testServer.js';
import { getTileAddress, readSurface } from './readSurface.js';

const WOOD_WITH_CLEARING = {
  type: 'relation',
  id: 1,
  members: ['outer', 'outer', 'inner'].map((role, ref) => ({ type: 'way', ref, role })),
  tags: { type: 'multipolygon', natural: 'wood' },
};
const COAST_EXTRACT = createMapExtract(
  [
    ['1000,1000 3000,1000 3000,3000'],
    ['1000,1000 1000,3000 3000,3000'],
    ['1700,1700 2300,1700 2300,2300 1700,2300 1700,1700'],
    ['-2000,0 -1000,0 -1000,1000 -2000,1000 -2000,0', { natural: 'water' }],
    ['5000,-40000 5000,0', { natural: 'coastline' }],
    ['5000,0 5000,40000', { natural: 'coastline' }],
    ['7000,0 8000,0 8000,1000 7000,1000 7000,0', { natural: 'coastline' }],
    ['0,0 0,4000 4000,4000', { highway: 'primary', name: 'Shore Road', ref: 'US 1' }],
    ['0,0 50,0', { highway: 'service' }],
    ['0,0', { place: 'town', name: 'Harborside' }],
  ],
  [WOOD_WITH_CLEARING],
);
const INLAND_EXTRACT = createMapExtract([
  ['-9000,0 -8000,1000', { highway: 'unclassified' }],
  ['-9000,0', { place: 'town', name: 'Upland' }],
]);

const server = setUpTestServer();
beforeAll(async () => {
  await importRegion(server.context, { name: 'coast', extract: COAST_EXTRACT });
  await importRegion(server.context, { name: 'inland', extract: INLAND_EXTRACT });
});

function getTilePath(z, point = createPoint(0, 0)) {
  return `/tiles/${getTileKey(getTileAddress(point, z))}.pbf`;
}

async function fetchProperties(z, layerName, encoding = 'gzip') {
  const { body } = await server.client
    .get(getTilePath(z))
    .set('Accept-Encoding', encoding)
    .responseType('blob')
    .expect(200);
  return decodeTile(body)[layerName].map((feature) => feature.properties);
}

describe('GET /tiles', () => {
  test.each(['gzip', 'identity'])('serves named roads in the %s encoding', async (encoding) => {
    const roads = await fetchProperties(13, 'roads', encoding);

    expect(roads).toEqual([
      { class: 'primary', name: 'Shore Road', ref: 'US 1' },
      { class: 'service' },
    ]);
  });

  test('keeps only the class of major roads at overview zoom', async () => {
    expect(await fetchProperties(8, 'roads')).toEqual([{ class: 'primary' }]);
  });

  test('merges regions that share a tile', async () => {
    const places = await fetchProperties(7, 'places');

    expect(places.map((place) => place.name).sort()).toEqual(['Harborside', 'Upland']);
  });

  test('lets shared caches keep a tile', async () => {
    const { headers } = await server.client.get(getTilePath(13));

    expect(headers['cache-control']).toMatch(/^public, max-age=86400/);
  });

  test.each([
    [getTilePath(13, { lat: 0, lon: 0 }), 204],
    ['/tiles/14/0/0.pbf', 400],
    ['/tiles/2/4/0.pbf', 400],
    ['/tiles/2/a/-1.pbf', 400],
  ])('answers %s with %i', async (path, expected) => {
    const { status } = await server.client.get(path);

    expect(status).toBe(expected);
  });
});

test.each([
  ['a multipolygon', 'woods', createPoint(1300, 1300)],
  ['the hole of a multipolygon', 'land', createPoint(2000, 2000)],
  ['a lake', 'water', createPoint(-1500, 500)],
  ['the left of an open coastline', 'land', createPoint(4500, 500)],
  ['the right of an open coastline', 'sea', createPoint(6000, 500)],
  ['an island', 'land', createPoint(7500, 500)],
])('draws %s as %s', async (_description, expected, point) => {
  expect(await readSurface(server.context, point)).toBe(expected);
});

test.each([
  ['isWooded', 1300, 1300, true],
  ['isWooded', 2000, 2000, false],
  ['isNearWater', -900, 500, true],
  ['isNearWater', 4900, 20_000, true],
  ['isNearWater', 0, 500, false],
])('%s at %i, %i is %s', (method, eastM, northM, expected) => {
  const { lat, lon } = createPoint(eastM, northM);

  expect(createSettingIndex(COAST_EXTRACT)[method](lat, lon)).toBe(expected);
});

test('lists regions without their directories', async () => {
  const { body } = await server.client.get('/regions').expect(200);

  expect(body.items).toEqual(
    ['coast', 'inland'].map((name) => ({
      name,
      bounds: expect.any(Object),
      center: expect.any(Object),
    })),
  );
});

describe('covers', () => {
  const { geometry, stops } = createDraft();

  test('draws the roads around the route', async () => {
    const svg = await renderCoverSvg(server.context, { geometry, width: 600, height: 300 });

    expect(svg).toContain(`stroke="${COVER_PALETTE.majorRoad}"`);
  });

  test('puts no stop name in the picture', async () => {
    const namedStops = stops.map((stop) => ({ ...stop, name: '<b>Lunch</b>' }));

    const svg = await renderCoverSvg(server.context, {
      geometry,
      stops: namedStops,
      width: 600,
      height: 300,
    });

    expect(svg).not.toContain('Lunch');
  });

  test('renders a link preview of 1200 by 630', async () => {
    const png = await renderCoverPng(server.context, { geometry, stops });

    expect(await sharp(png).metadata()).toMatchObject({ format: 'png', width: 1200, height: 630 });
  });
});
