import { InputError } from '@cavalcade/core/errors';
import { expandBounds, isPointInBounds } from '@cavalcade/core/geometry/bounds';
import { findNearestEdge } from '@cavalcade/core/graph/snapping';
import { MAX_SNAP_DISTANCE_M } from '@cavalcade/core/routing/stopSnapping';
import { Piscina } from 'piscina';
import { createGraphCache } from './graphCache.js';
import { listRegions } from './regions.js';

const MAX_SAMPLE_COUNT = 10;

function isNearAnyPoint(region, points) {
  const bounds = expandBounds(region.bounds, MAX_SNAP_DISTANCE_M);
  return points.some((point) => isPointInBounds(point, bounds));
}

/** Total distance from a sample of `points` to the roads of `graph`. */
function measureRoadDistanceM(graph, points) {
  const step = Math.ceil(points.length / MAX_SAMPLE_COUNT);
  let totalM = 0;
  for (let index = 0; index < points.length; index += step) {
    const snap = findNearestEdge(graph, points[index], MAX_SNAP_DISTANCE_M);
    totalM += snap?.distanceM ?? MAX_SNAP_DISTANCE_M;
  }
  return totalM;
}

function createWorkerPool(maxThreads) {
  const filename = new URL('./worker.js', import.meta.url).href;
  return new Piscina({ filename, minThreads: 0, maxThreads, idleTimeout: Infinity });
}

/**
 * Gives access to the imported regions, and runs searches on them in worker threads. The list of
 * regions is read on each use, so a running server sees an import at once.
 */
export function openRoadData(context) {
  const loadGraph = createGraphCache(context.logger);
  const mainPool = createWorkerPool(context.config.workerCount);
  const shortTaskPool = createWorkerPool(1);

  /** The bounds of neighboring regions overlap, so the one with the nearest roads is chosen. */
  async function findRegion(near) {
    const points = [near].flat();
    const regions = (await listRegions(context)).filter((region) => isNearAnyPoint(region, points));
    if (regions.length <= 1) return regions[0] ?? null;
    const graphs = await Promise.all(regions.map(loadGraph));
    const distancesM = graphs.map((graph) => measureRoadDistanceM(graph, points));
    return regions[distancesM.indexOf(Math.min(...distancesM))];
  }

  /**
   * Runs the default export `(graph, input)` of the module at `taskUrl`. `graph` is that of the
   * region at `near`, a point or an array of points, and null outside every region. A task that
   * `isShort` runs on a thread of its own, so it never waits behind an import or a long search.
   */
  async function runTask(taskUrl, input, { near, signal, isShort } = {}) {
    const region = near ? await findRegion(near) : null;
    const sharedRegion = region && { ...region, buffer: (await loadGraph(region)).buffer };
    const task = { taskUrl: String(taskUrl), input, region: sharedRegion };
    const pool = isShort ? shortTaskPool : mainPool;
    const { result, inputError } = await pool.run(task, { signal });
    if (inputError) throw new InputError(inputError.code, inputError.message, inputError.details);
    return result;
  }

  return {
    listRegions: () => listRegions(context),
    findRegion,
    runTask,
    close: () => Promise.all([mainPool.destroy(), shortTaskPool.destroy()]),
  };
}
