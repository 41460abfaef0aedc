import { InputError } from '@cavalcade/core/errors';
import { decodePolyline } from '@cavalcade/core/geometry/polyline';
import { selectEvenly } from '@cavalcade/core/geometry/sampling';

const REGION_SAMPLE_COUNT = 50;
// The app waits 45 s for a reply.
const TASK_TIMEOUT_MS = 40_000;

/** The points of the encoded lines `geometries` by which a task's region is chosen: its `near`. */
export function sampleRegionPoints(geometries) {
  return selectEvenly(geometries.flatMap(decodePolyline), REGION_SAMPLE_COUNT);
}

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
