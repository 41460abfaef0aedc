import { existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { importRegion } from '../../src/importers/osm/importRegion.js';
import { planRoute } from '../../src/services/directions.js';
import { createRoadExtract, parseLine } from '../support/mapExtract.js';
import { setUpTestServer } from '../support/testServer.js';

const WEST_SIDE = '0,0 0,10000';

const server = setUpTestServer({ settings: { LOG_LEVEL: 'silent' } });

afterEach(() => server.context.database.queryRows('DELETE FROM regions'));

function importRoad(regionName, roadName, line = WEST_SIDE) {
  const extract = createRoadExtract([{ name: roadName, line }]);
  return importRegion(server.context, { name: regionName, extract });
}

async function findWestRoadName(options) {
  const stops = parseLine(WEST_SIDE);
  const draft = await planRoute(server.context, { mode: 'balanced', stops }, options);
  return draft.spans[0].roadName;
}

test('uses a replaced region without a restart', async () => {
  await importRoad('valley', 'Old Road');
  await findWestRoadName();

  await importRoad('valley', 'New Road');

  expect(await findWestRoadName()).toBe('New Road');
});

test('deletes the files of a replaced region', async () => {
  const { directory } = await importRoad('valley', 'Old Road');

  await importRoad('valley', 'New Road');

  expect(existsSync(directory)).toBe(false);
});

test('keeps a region when its replacement fails', async () => {
  await importRoad('valley', 'Old Road');

  await expect(importRoad('valley', 'No Road', '0,0')).rejects.toThrow('no road');

  expect(await findWestRoadName()).toBe('Old Road');
});

test('chooses between regions with the same bounds by their roads', async () => {
  await importRoad('east', 'East Road', '0,0 10000,0 10000,10000');
  await importRoad('west', 'West Road', '0,0 0,10000 10000,10000');

  expect(await findWestRoadName()).toBe('West Road');
});

test('answers 503 when the graph file is missing', async () => {
  const { directory } = await importRoad('valley', 'Old Road');
  await rm(directory, { recursive: true });

  await expect(findWestRoadName()).rejects.toMatchObject({ status: 503 });
});

test('drops a search whose request was cancelled', async () => {
  await importRoad('valley', 'Old Road');

  const search = findWestRoadName({ signal: AbortSignal.abort() });

  await expect(search).rejects.toMatchObject({ name: 'AbortError' });
});
