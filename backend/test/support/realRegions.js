import { randomUUID } from 'node:crypto';
import { mkdir } from 'node:fs/promises';
import { upsertRegion } from '../../src/db/regions.js';
import { buildGraph } from '../../src/importers/osm/buildGraph.js';
import { readExtract } from '../../src/importers/osm/extract.js';
import { importRegion } from '../../src/importers/osm/importRegion.js';
import { toRegion, writeRegionGraph } from '../../src/roadData/regions.js';
import { getDatasetPath } from './datasets.js';

export const VERMONT = 'us-vermont-north';
export const PRINCE_EDWARD_ISLAND = 'ca-prince-edward-island';

const graphsByName = new Map();

export function getExtractPath(name) {
  return getDatasetPath(`osm/${name}.osm.pbf`);
}

export function loadExtract(name) {
  return readExtract([getExtractPath(name)]);
}

/** The graph of the dataset extract `name`, built once in each process. */
export function loadGraph(name) {
  if (!graphsByName.has(name)) graphsByName.set(name, loadExtract(name).then(buildGraph));
  return graphsByName.get(name);
}

export async function importRealRegion(context, name) {
  return importRegion(context, { name, extract: await loadExtract(name) });
}

/** Makes the extract `name` routable, without the slower tiles and places, and returns its graph. */
export async function importRealGraph({ config, database }, name) {
  const graph = await loadGraph(name);
  const row = { name, importId: randomUUID(), bounds: graph.bounds };
  const region = toRegion(config, row);
  await mkdir(region.directory, { recursive: true });
  await writeRegionGraph(region, graph);
  await upsertRegion(database, row);
  return graph;
}
