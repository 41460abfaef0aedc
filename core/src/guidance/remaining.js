import { getBearingDeg } from '../geometry/bearing.js';
import { clampValue } from '../geometry/clamp.js';
import { getDistanceM } from '../geometry/distance.js';
import { getPointAt } from '../geometry/line.js';
import { projectOntoLine } from '../geometry/projection.js';
import { UNMATCHED_SPEED_MPS } from '../route/lineDraft.js';
import { measureCourse } from './course.js';
import { findRejoinTarget } from './rejoinTarget.js';
import { PASSING_RADIUS_M } from './stopDetection.js';
import { getNextStop } from './stopStatuses.js';

function measureStraightEntry(state, route) {
  const range = findRejoinTarget(state, route);
  const projection = projectOntoLine(route.line, state.fix, range);
  const progressM = clampValue(projection.progressM, range.startM, range.endM);
  const distanceM = getDistanceM(state.fix, getPointAt(route.line, progressM));
  return { progressM, distanceM, durationS: distanceM / UNMATCHED_SPEED_MPS };
}

/**
 * Where the car is or will be on `route`, and the distance and time to that point:
 * `{ progressM, distanceM, durationS }`. Without a rejoin path they are of a straight line.
 */
export function measureRouteEntry(state, route, activeCourse) {
  if (!state.detour) {
    return { progressM: activeCourse?.progressM ?? state.progressM, distanceM: 0, durationS: 0 };
  }
  if (!activeCourse) return measureStraightEntry(state, route);
  const { course, track, progressM } = activeCourse;
  const { distanceM, durationS } = measureCourse(course, progressM, course.line.lengthM);
  // A path starts on the nearest road, which can be far from a car in a field or a car park.
  const accessM = track.match ? 0 : getDistanceM(state.fix, getPointAt(course.line, progressM));
  return {
    progressM: state.detour.path.targetProgressM,
    distanceM: accessM + distanceM,
    durationS: accessM / UNMATCHED_SPEED_MPS + durationS,
  };
}

/** `{ distanceM, durationS }` from the car through `entry` to `endM` on `route`. */
export function measureRemaining(route, entry, endM) {
  const { distanceM, durationS } = measureCourse(route, entry.progressM, endM);
  return { distanceM: entry.distanceM + distanceM, durationS: entry.durationS + durationS };
}

/** The point of `route` that the car is being led to from outside it; null on the route. */
export function describeTarget(state, route, entry) {
  const stop = getNextStop(state, route);
  const isBesideStart = state.phase === 'waiting' && stop.kind === 'start';
  if (!state.detour && !isBesideStart) return null;
  const point = getPointAt(route.line, entry.progressM);
  return {
    ...point,
    distanceM: state.detour ? entry.distanceM : getDistanceM(state.fix, point),
    bearingDeg: getBearingDeg(state.fix, point),
    stop: stop.progressM - entry.progressM <= PASSING_RADIUS_M ? stop : null,
  };
}
