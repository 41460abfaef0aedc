import { InputError } from '@cavalcade/core/errors';
import { encodePolyline } from '@cavalcade/core/geometry/polyline';
import { selectEvenly } from '@cavalcade/core/geometry/sampling';

const MATCH_TASK = new URL('../roadData/tasks/matchGeometry.js', import.meta.url);
const REGION_SAMPLE_COUNT = 50;
// The app waits 45 s for a reply.
const TASK_TIMEOUT_MS = 40_000;

/** Runs a worker task on a user's line or stops, whose cost the size limits alone do not bound. */
export async function runLineTask(context, taskUrl, input, { near, signal }) {
  const timeoutSignal = AbortSignal.timeout(TASK_TIMEOUT_MS);
  const taskSignal = AbortSignal.any([timeoutSignal, signal].filter(Boolean));
  try {
    return await context.roadData.runTask(taskUrl, input, { near, signal: taskSignal });
  } catch (error) {
    if (!timeoutSignal.aborted) throw error;
    throw new InputError('routeTimedOut', `The route was not processed in ${TASK_TIMEOUT_MS} ms`);
  }
}

/**
 * A draft whose fixed legs follow the roads under `points`, with `isUnmatched` spans where there
 * are none. `stops` and `isCoarse` are those of `matchLineToRoads`.
 */
export async function matchLine(context, { points, stops, title, isCoarse }, { signal } = {}) {
  const request = { geometry: encodePolyline(points), stops, isCoarse };
  const near = selectEvenly(points, REGION_SAMPLE_COUNT);
  const draft = await runLineTask(context, MATCH_TASK, request, { near, signal });
  return { title, ...draft };
}
