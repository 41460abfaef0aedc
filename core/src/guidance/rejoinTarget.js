import { clampValue } from '../geometry/clamp.js';
import { getDistanceM } from '../geometry/distance.js';
import { decodeLine, getPointAt, sliceLine } from '../geometry/line.js';
import { encodePolyline } from '../geometry/polyline.js';
import { getAnnouncedStops } from '../route/stops.js';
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

/** The stretch of `findRejoinTarget` as the `targetGeometry` and `targetStartM` of a request. */
export function encodeRejoinTarget(state, route) {
  const { startM, endM } = findRejoinTarget(state, route);
  return {
    targetGeometry: encodePolyline(sliceLine(route.line, startM, endM)),
    targetStartM: startM,
  };
}

/**
 * Like `encodeRejoinTarget`, without a guidance state. It assumes that the car reached every stop
 * up to `progressM`, left `route` there and drove straight to `location`.
 */
export function encodeRejoinTargetAtProgress(route, { progressM, location }) {
  const line = decodeLine(route.geometry);
  const stops = getAnnouncedStops(route.stops);
  const stopStatuses = stops.map((stop) =>
    stop.progressM > progressM || stop.kind === 'destination' ? 'pending' : 'reached',
  );
  const detour = { minTargetM: 0, drivenM: getDistanceM(getPointAt(line, progressM), location) };
  return encodeRejoinTarget({ progressM, stopStatuses, detour }, { line, stops });
}
