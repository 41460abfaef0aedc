import { clampValue } from '../geometry/clamp.js';
import { findSkippedStopAhead, getNextStop } from './stopStatuses.js';
import { SHORTCUT_FACTOR } from './track.js';

const MIN_REJOIN_RANGE_M = 2000;

/**
 * The `{ startM, endM }` stretch of `route` where the detour of `state` may rejoin. It never goes
 * past the next stop, and it is that stop alone when the stop is already behind.
 */
export function findRejoinTarget(state, route) {
  const { progressM, detour } = state;
  const nextStopM = getNextStop(state, route).progressM;
  const startM = clampValue(progressM, detour.minTargetM, nextStopM);
  const limitM = startM + Math.max(MIN_REJOIN_RANGE_M, detour.drivenM * SHORTCUT_FACTOR);
  // The road through a skipped stop may be closed, so the whole leg after it is allowed.
  const skippedStop = findSkippedStopAhead(state, route);
  const bypassesSkippedStop = skippedStop !== null && skippedStop.progressM <= limitM;
  return { startM, endM: bypassesSkippedStop ? nextStopM : Math.min(nextStopM, limitM) };
}
