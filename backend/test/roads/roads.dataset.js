import { decodeLine } from '@cavalcade/core/geometry/line';
import { decodePolyline } from '@cavalcade/core/geometry/polyline';
import { projectOntoLine } from '@cavalcade/core/geometry/projection';
import { appendDraft, getAppendOrigin } from '@cavalcade/core/route/editing';
import { getFlaggedRanges } from '@cavalcade/core/route/ranges';
import { importCatalog } from '../../src/importers/catalog/importCatalog.js';
import { getRoadDraft } from '../../src/services/roads.js';
import { getDatasetPath } from '../support/datasets.js';
import { fetchAllItems } from '../support/pages.js';
import { importRealRegion, VERMONT } from '../support/realRegions.js';
import { setUpTestServer } from '../support/testServer.js';

const BYWAY_COUNT = 893;
const SMUGGLERS_NOTCH = { lat: 44.5556, lon: -72.7957 };
const MONTPELIER = { lat: 44.2601, lon: -72.5754 };
const MORRISVILLE = { lat: 44.5617, lon: -72.5984 };
const server = setUpTestServer();
let catalogSummary;

function importByways() {
  const filePaths = [getDatasetPath('catalog/us-byways.geojson')];
  return importCatalog(server.context, { filePaths });
}

function fetchAllRoads(query) {
  return fetchAllItems(server, '/roads', { ...query, limit: 100 });
}

function measureMaxOffsetM(points, geometry) {
  const line = decodeLine(geometry);
  return Math.max(...points.map((point) => projectOntoLine(line, point).distanceM));
}

beforeAll(async () => {
  await importRealRegion(server.context, VERMONT);
  catalogSummary = await importByways();
});

test('imports every byway', () => {
  expect(catalogSummary).toEqual({ importedCount: BYWAY_COUNT, skippedCount: 0, skipped: {} });
});

test('lists every byway once after a second import', async () => {
  await importByways();

  expect(await fetchAllRoads({ curated: true, ...MONTPELIER })).toHaveLength(BYWAY_COUNT);
});

test('ranks VT 108 through Smugglers’ Notch among the ten best roads of Vermont', async () => {
  const roads = await fetchAllRoads({ curated: false, region: 'Vermont' });

  const notchRoads = roads
    .slice(0, 10)
    .filter((road) => measureMaxOffsetM([SMUGGLERS_NOTCH], road.geometry) < 200);

  expect(notchRoads).toMatchObject([{ roadRef: 'VT 108', ratingCount: 0 }]);
});

test.each(['Smugglers Notch', 'vt108', 'Mountain Rd', 'roads near Stowe'])(
  'finds Mountain Road by searching for %s',
  async (q) => {
    const roads = await fetchAllRoads({ q, curated: false });

    expect(roads.slice(0, 3).map((road) => road.name)).toContain('Mountain Road');
  },
);

test('matches every computed road from both ends', async () => {
  const faultyNames = [];

  for (const road of await fetchAllRoads({ curated: false })) {
    const points = decodePolyline(road.geometry);
    for (const origin of [points[0], points.at(-1)]) {
      const draft = await getRoadDraft(server.context, road.id, { origin });
      const isWhole = Math.abs(draft.distanceM / road.lengthM - 1) < 0.03;
      const isOnPavedRoads = draft.spans.every((span) => !span.isUnmatched && !span.isUnpaved);
      if (!isWhole || !isOnPavedRoads) faultyNames.push(road.name);
    }
  }

  expect(faultyNames).toEqual([]);
});

describe.each([
  ['Montpelier', MONTPELIER, 'north'],
  ['Morrisville', MORRISVILLE, 'south'],
])('the Green Mountain Byway added to a plan from %s', (_name, start, expectedHeading) => {
  let byway;
  let route;

  beforeAll(async () => {
    const { client } = await server.createUser();
    const [{ id }] = await fetchAllRoads({ q: 'Green Mountain Byway', region: 'Vermont' });
    byway = (await client.get(`/roads/${id}`)).body;
    const plan = { mode: 'scenic', stops: [start], legs: [] };
    const origin = getAppendOrigin(plan);
    const { body: draft } = await client.post(`/roads/${id}/draft`).send({ origin }).expect(200);
    route = (await client.post('/directions').send(appendDraft(plan, draft)).expect(200)).body;
  });

  test('passes every point of the byway', () => {
    expect(measureMaxOffsetM(decodePolyline(byway.geometry), route.geometry)).toBeLessThan(100);
  });

  test('stays on the byway between its ends', () => {
    const points = decodePolyline(route.legs.at(-1).geometry);

    expect(measureMaxOffsetM(points, byway.geometry)).toBeLessThan(100);
  });

  test('lies on known roads throughout', () => {
    expect(getFlaggedRanges(route, 'isUnmatched')).toEqual([]);
  });

  test(`drives it heading ${expectedHeading}`, () => {
    const [entry, exit] = route.stops.slice(-2);

    expect(exit.lat > entry.lat ? 'north' : 'south').toBe(expectedHeading);
  });

  test('has a turn instruction onto VT 100', () => {
    const junctionManeuvers = route.maneuvers.slice(1, -1);

    expect(junctionManeuvers).toContainEqual(
      expect.objectContaining({ roadRef: expect.stringContaining('VT 100') }),
    );
  });
});
