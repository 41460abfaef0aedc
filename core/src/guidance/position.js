import { getBearingAt, getPointAt } from '../geometry/line.js';
import { getAccuracyM } from './fix.js';

// A greater offset than this can be a parallel road, so the true position is drawn.
const MIN_SNAP_DISTANCE_M = 15;
const SNAP_DISTANCE_IN_ACCURACIES = 2;

function canSnap(fix, track) {
  if (!track.match || track.isReversing) return false;
  const limitM = Math.max(MIN_SNAP_DISTANCE_M, getAccuracyM(fix) * SNAP_DISTANCE_IN_ACCURACIES);
  return track.match.offsetM <= limitM && Math.abs(track.matchedM - track.progressM) <= limitM;
}

/** Where to draw the car: on the line of `activeCourse` if its fix is that close, else at the fix. */
export function getDisplayPosition(state, activeCourse) {
  const { fix } = state;
  if (!fix) return null;
  const { lat, lon, speedMps } = fix;
  const truePosition = { lat, lon, headingDeg: state.lastHeadingDeg, speedMps, isEstimated: false };
  if (!activeCourse) return truePosition;

  const { course, track, progressM } = activeCourse;
  const isEstimated = progressM !== track.progressM;
  if (!isEstimated && !canSnap(fix, track)) return truePosition;
  const headingDeg = getBearingAt(course.line, progressM);
  return { ...getPointAt(course.line, progressM), headingDeg, speedMps, isEstimated };
}
