import { getPointKey } from '../../src/geometry/coordinates.js';
import { decodeLine } from '../../src/geometry/line.js';

/** The fraction of the polyline `geometry` that runs on a segment that it has already used. */
export function measureRepeatedFraction(geometry) {
  const { points, distancesM, lengthM } = decodeLine(geometry);
  const segmentKeys = new Set();
  let repeatedM = 0;
  for (let index = 1; index < points.length; index++) {
    const key = [points[index - 1], points[index]].map(getPointKey).sort().join();
    if (segmentKeys.has(key)) repeatedM += distancesM[index] - distancesM[index - 1];
    segmentKeys.add(key);
  }
  return repeatedM / lengthM;
}

/** Whether the polyline `geometry` anywhere goes straight back the way that it came. */
export function hasSpur(geometry) {
  const keys = decodeLine(geometry).points.map(getPointKey);
  return keys.some((key, index) => key === keys[index + 2]);
}
