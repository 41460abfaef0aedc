import { getBearingDeg, getBearingDeltaDeg } from '@cavalcade/core/geometry/bearing';
import { getDistanceM, RADIANS_PER_DEGREE } from '@cavalcade/core/geometry/distance';

const CURVE_GRADES = [
  { maxRadiusM: 30, weight: 2 },
  { maxRadiusM: 60, weight: 1.6 },
  { maxRadiusM: 100, weight: 1.3 },
  { maxRadiusM: 175, weight: 1 },
];

/** Radius of the circle through three points, by the law of sines. */
function getCircleRadiusM(previous, point, next) {
  const turnDeg = getBearingDeltaDeg(getBearingDeg(previous, point), getBearingDeg(point, next));
  // Beyond a right angle the circle grows again, although the corner gets tighter.
  const turnRad = Math.min(Math.abs(turnDeg), 90) * RADIANS_PER_DEGREE;
  return turnRad > 0 ? getDistanceM(previous, next) / (2 * Math.sin(turnRad)) : Infinity;
}

/** The curve radius of each segment of `points`: the smaller of the radii at its two ends. */
export function getSegmentRadiiM(points) {
  const pointRadiiM = points.map((point, index) => {
    const isEnd = index === 0 || index === points.length - 1;
    return isEnd ? Infinity : getCircleRadiusM(points[index - 1], point, points[index + 1]);
  });
  return pointRadiiM.slice(1).map((radiusM, index) => Math.min(radiusM, pointRadiiM[index]));
}

/** How much a meter of road with `radiusM` counts as a curve. A straight road counts 0. */
export function getCurveWeight(radiusM) {
  return CURVE_GRADES.find((grade) => radiusM < grade.maxRadiusM)?.weight ?? 0;
}
