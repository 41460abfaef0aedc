import { existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { createPoint } from '@cavalcade/core/test/support/drafts';
import { createExtract } from '../../src/importers/osm/extract.js';
import { importRegion } from '../../src/importers/osm/importRegion.js';
import { planRoute } from '../../src/services/directions.js';
import { setUpTestServer } from '../support/testServer.js';

const SOUTH_WEST = createPoint(0, 0);
const NORTH_WEST = createPoint(0, 10_000);
const NORTH_EAST = createPoint(10_000, 10_000);
const SOUTH_EAST = createPoint(10_000, 0);
const WEST_SIDE = [SOUTH_WEST, NORTH_WEST];

const server = setUpTestServer({ settings: { LOG_LEVEL: 'silent' } });

afterEach(() => server.context.database.queryRows('DELETE FROM regions'));

function importRoad(regionName, roadName, points) {
  const nodes = points.map((point, index) => ({ type: 'node', id: index + 1, ...point }));
  const tags = { highway: 'primary', name: roadName };
  const way = { type: 'way', id: 1, refs: nodes.map((node) => node.id), tags };
  return importRegion(server.context, {
    name: regionName,
    extract: createExtract([...nodes, way]),
  });
}

async function findRoadName(stops, options) {
  const draft = await planRoute(server.context, { mode: 'balanced', stops }, options);
  return draft.spans[0].roadName;
}

test('uses a replaced region without a restart', async () => {
  await importRoad('valley', 'Old Road', WEST_SIDE);
  await findRoadName(WEST_SIDE);

  await importRoad('valley', 'New Road', WEST_SIDE);

  expect(await findRoadName(WEST_SIDE)).toBe('New Road');
});

test('deletes the files of a replaced region', async () => {
  const { directory } = await importRoad('valley', 'Old Road', WEST_SIDE);

  await importRoad('valley', 'New Road', WEST_SIDE);

  expect(existsSync(directory)).toBe(false);
});

test('keeps a region when its replacement fails', async () => {
  await importRoad('valley', 'Old Road', WEST_SIDE);

  await expect(importRoad('valley', 'No Road', [])).rejects.toThrow('no road');

  expect(await findRoadName(WEST_SIDE)).toBe('Old Road');
});

test('chooses between regions with the same bounds by their roads', async () => {
  await importRoad('east', 'East Road', [SOUTH_WEST, SOUTH_EAST, NORTH_EAST]);
  await importRoad('west', 'West Road', [SOUTH_WEST, NORTH_WEST, NORTH_EAST]);

  expect(await findRoadName(WEST_SIDE)).toBe('West Road');
});

test('answers 503 when the graph file is missing', async () => {
  const { directory } = await importRoad('valley', 'Old Road', WEST_SIDE);
  await rm(directory, { recursive: true });

  await expect(findRoadName(WEST_SIDE)).rejects.toMatchObject({ status: 503 });
});

test('drops a search whose request was cancelled', async () => {
  await importRoad('valley', 'Old Road', WEST_SIDE);

  const search = findRoadName(WEST_SIDE, { signal: AbortSignal.abort() });

  await expect(search).rejects.toMatchObject({ name: 'AbortError' });
});
