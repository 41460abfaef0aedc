import { getBearingAt, getPointAt } from '../geometry/line.js';
import { findSkippedStopAhead } from './stopStatuses.js';

// A driver turns round a little before a barrier, often at the last junction.
const BARRIER_DISTANCE_M = 30;

/** Keeps in `state` the progress at which the driver turned back, until `track` passes it again. */
export function recordTurnaround(state, track) {
  if (track.isReversing) state.turnaroundM ??= state.progressM;
  else if (track.progressM > state.turnaroundM + BARRIER_DISTANCE_M) state.turnaroundM = null;
}

/**
 * The `{ location, headingDeg }` at which `route` is taken to be closed, because the driver of
 * `state` has turned back there and skipped the stop beyond it; otherwise null.
 */
export function findClosure(state, route) {
  const skippedStop = findSkippedStopAhead(state, route);
  if (!skippedStop || state.turnaroundM === null) return null;
  const barrierM = state.turnaroundM + BARRIER_DISTANCE_M;
  if (barrierM > skippedStop.progressM) return null;
  const location = getPointAt(route.line, barrierM);
  return { location, headingDeg: getBearingAt(route.line, barrierM) };
}
