import { clampValue } from './clamp.js';
import { getMetersPerLonDegree, METERS_PER_DEGREE } from './distance.js';
import { findSegmentIndex } from './line.js';

/** Projects `point` onto segment `segmentIndex` of `line`: `{ segmentIndex, progressM, distanceM }`. */
export function projectOntoSegment(line, segmentIndex, point) {
  const start = line.points[segmentIndex];
  const end = line.points[segmentIndex + 1];
  const metersPerLonDegree = getMetersPerLonDegree(point.lat);
  const segmentEastM = (end.lon - start.lon) * metersPerLonDegree;
  const segmentNorthM = (end.lat - start.lat) * METERS_PER_DEGREE;
  const eastM = (point.lon - start.lon) * metersPerLonDegree;
  const northM = (point.lat - start.lat) * METERS_PER_DEGREE;

  const squaredLength = segmentEastM * segmentEastM + segmentNorthM * segmentNorthM;
  const dotProduct = eastM * segmentEastM + northM * segmentNorthM;
  const fraction = squaredLength > 0 ? clampValue(dotProduct / squaredLength, 0, 1) : 0;
  const offsetEastM = eastM - fraction * segmentEastM;
  const offsetNorthM = northM - fraction * segmentNorthM;
  const startM = line.distancesM[segmentIndex];
  return {
    segmentIndex,
    progressM: startM + fraction * (line.distancesM[segmentIndex + 1] - startM),
    distanceM: Math.sqrt(offsetEastM * offsetEastM + offsetNorthM * offsetNorthM),
  };
}

/** Nearest projection of `point` onto the segments of `line` from `startM` to `endM`. Ties go to the earliest. */
export function projectOntoLine(line, point, { startM = 0, endM = line.lengthM } = {}) {
  const firstIndex = findSegmentIndex(line, startM);
  const lastIndex = findSegmentIndex(line, endM);
  let nearest = projectOntoSegment(line, firstIndex, point);
  for (let index = firstIndex + 1; index <= lastIndex; index++) {
    const projection = projectOntoSegment(line, index, point);
    if (projection.distanceM < nearest.distanceM) nearest = projection;
  }
  return nearest;
}
