import { buildGraph } from '../../src/importers/osm/buildGraph.js';
import { readExtract } from '../../src/importers/osm/extract.js';
import { importRegion } from '../../src/importers/osm/importRegion.js';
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
