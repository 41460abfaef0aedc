import { HttpError } from '../errors.js';
import { readRegionGraph } from './regions.js';

/** Returns `loadGraph(region)`, which reads each import of a region once. */
export function createGraphCache(logger) {
  const entriesByName = new Map();

  async function readGraph(region) {
    try {
      return await readRegionGraph(region);
    } catch (error) {
      entriesByName.delete(region.name);
      logger.error({ error }, `Cannot read the graph of ${region.name}; run import:region again`);
      throw new HttpError(503, 'unavailable', `The road data of ${region.name} is unreadable`);
    }
  }

  return function loadGraph(region) {
    if (entriesByName.get(region.name)?.directory !== region.directory) {
      entriesByName.set(region.name, { directory: region.directory, graph: readGraph(region) });
    }
    return entriesByName.get(region.name).graph;
  };
}
