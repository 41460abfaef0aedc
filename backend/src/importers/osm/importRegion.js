import { randomUUID } from 'node:crypto';
import { mkdir, rm } from 'node:fs/promises';
import { upsertRegion } from '../../db/regions.js';
import { listRegions, toRegion, writeRegionGraph } from '../../roadData/regions.js';
import { importPlaces } from '../places/importPlaces.js';
import { importDiscoveredRoads } from '../roads/importDiscoveredRoads.js';
import { buildTiles } from '../tiles/buildTiles.js';
import { buildGraph } from './buildGraph.js';

function deleteRegionFiles(region) {
  return rm(region.directory, { recursive: true, force: true });
}

/**
 * Adds or replaces the region `name` with the graph, tiles, places and best roads of `extract`. An
 * earlier import stays in use until the new one is complete, and also if the new one fails.
 */
export async function importRegion(context, { name, extract }) {
  const { config, database } = context;
  const previousRegion = (await listRegions(context)).find((region) => region.name === name);
  const graph = buildGraph(extract);
  const row = { name, importId: randomUUID(), bounds: graph.bounds };
  const region = toRegion(config, row);
  try {
    await mkdir(region.directory, { recursive: true });
    await writeRegionGraph(region, graph);
    await buildTiles({ extract, region });
    await database.runTransaction(async () => {
      await upsertRegion(database, row);
      await importPlaces(context, { extract, region });
      await importDiscoveredRoads(context, { graph, region });
    });
  } catch (error) {
    await deleteRegionFiles(region);
    throw error;
  }
  if (previousRegion) await deleteRegionFiles(previousRegion);
  return region;
}
