import { findManeuverIndex, findNextRange } from './course.js';
import { getPathCourse } from './rejoinPath.js';

// The last fix before a tunnel can be this far from its portal.
const TUNNEL_APPROACH_M = 100;

// The estimate stops at the tunnel's exit or at the next maneuver, which stays on the banner.
function estimateProgressM(state, course, progressM) {
  const tunnel = findNextRange(course.tunnels, progressM);
  if (!tunnel || tunnel.startM - progressM > TUNNEL_APPROACH_M) return progressM;
  const elapsedS = (state.timestampMs - state.fix.timestampMs) / 1000;
  const maneuverM = course.maneuvers[findManeuverIndex(course, progressM)]?.progressM ?? Infinity;
  return Math.min(progressM + state.fix.speedMps * elapsedS, tunnel.endM, maneuverM);
}

/**
 * The course that the driver is being led along, `route` or the rejoin path, as
 * `{ course, track, progressM, isRejoin }`; null without one. In a tunnel `progressM` is an
 * estimate, which serves the display and the prompts but is never stored.
 */
export function getActiveCourse(state, route) {
  const isRejoin = state.detour !== null;
  const track = isRejoin ? state.detour.track : state.track;
  if (!track) return null;
  const course = isRejoin ? getPathCourse(state.detour.path) : route;
  const canEstimate = state.isGpsLost && track.match !== null && !track.isReversing;
  const progressM = canEstimate
    ? estimateProgressM(state, course, track.progressM)
    : track.progressM;
  return { course, track, progressM, isRejoin };
}
