import { getBearingDeg, getBearingDeltaDeg } from '../geometry/bearing.js';
import { clampValue } from '../geometry/clamp.js';
import { getDistanceM } from '../geometry/distance.js';
import { findSegmentIndex, getPointAt } from '../geometry/line.js';
import { projectOntoSegment } from '../geometry/projection.js';

export const OFF_ROUTE_DISTANCE_M = 40;
const ENTRY_DISTANCE_M = 25;
const MAX_COMPATIBLE_HEADING_DEG = 60;

// Costs are in meters of offset. Heading outweighs continuity, which only separates equal roads.
const OPPOSITE_HEADING_COST_M = 60;
const MAX_CONTINUITY_COST_M = 40;

/** Angle from 0 to 180 between `fix` and segment `segmentIndex` of `line`; null without a heading. */
export function getHeadingErrorDeg(line, segmentIndex, fix) {
  if (fix.headingDeg === null) return null;
  const bearingDeg = getBearingDeg(line.points[segmentIndex], line.points[segmentIndex + 1]);
  return Math.abs(getBearingDeltaDeg(bearingDeg, fix.headingDeg));
}

/** The cost of matching a fix to a segment that is `offsetM` away and differs by `headingErrorDeg`. */
export function getFitCostM(offsetM, headingErrorDeg) {
  return offsetM + (OPPOSITE_HEADING_COST_M * (headingErrorDeg ?? 0)) / 180;
}

/** Whether the fix of `match` is known to travel in the direction of the line. */
export function hasCompatibleHeading(match) {
  return match.headingErrorDeg !== null && match.headingErrorDeg <= MAX_COMPATIBLE_HEADING_DEG;
}

/** Whether `match`, which may be null, shows a car that has entered the line and follows it. */
export function isEnteringLine(match) {
  return match !== null && match.offsetM <= ENTRY_DISTANCE_M && hasCompatibleHeading(match);
}

function getContinuityCostM(progressM, window) {
  const errorM = Math.abs(progressM - window.expectedM);
  return (MAX_CONTINUITY_COST_M * errorM) / (errorM + window.toleranceM);
}

function projectIntoWindow(line, segmentIndex, fix, window) {
  const projection = projectOntoSegment(line, segmentIndex, fix);
  const progressM = clampValue(projection.progressM, window.startM, window.endM);
  if (progressM === projection.progressM) return projection;
  return { progressM, distanceM: getDistanceM(fix, getPointAt(line, progressM)) };
}

/**
 * The best position of `fix` on `line` from `window.startM` to `window.endM`, by distance, heading
 * and nearness to `window.expectedM`, whose uncertainty is `window.toleranceM`.
 * Returns `{ progressM, offsetM, headingErrorDeg }`, or null if the window is over 40 m away.
 */
export function matchLocationToRoute(line, fix, window) {
  const lastIndex = findSegmentIndex(line, window.endM);
  let bestMatch = null;
  let bestCostM = Infinity;
  for (let index = findSegmentIndex(line, window.startM); index <= lastIndex; index++) {
    const { progressM, distanceM } = projectIntoWindow(line, index, fix, window);
    if (distanceM > OFF_ROUTE_DISTANCE_M) continue;
    const headingErrorDeg = getHeadingErrorDeg(line, index, fix);
    const costM = getFitCostM(distanceM, headingErrorDeg) + getContinuityCostM(progressM, window);
    if (costM < bestCostM) {
      bestMatch = { progressM, offsetM: distanceM, headingErrorDeg };
      bestCostM = costM;
    }
  }
  return bestMatch;
}
