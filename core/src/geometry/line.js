import { getBearingDeg } from './bearing.js';
import { clampValue } from './clamp.js';
import { getDistanceM } from './distance.js';
import { decodePolyline } from './polyline.js';

/** Measures `points`. `distancesM[index]` is the progress of `points[index]` along the line. */
export function createLine(points) {
  const distancesM = new Float64Array(points.length);
  for (let index = 1; index < points.length; index++) {
    distancesM[index] = distancesM[index - 1] + getDistanceM(points[index - 1], points[index]);
  }
  return { points, distancesM, lengthM: distancesM[points.length - 1] };
}

/** Decodes and measures the polyline `geometry`. Phone and server both derive progress from this. */
export function decodeLine(geometry) {
  return createLine(decodePolyline(geometry));
}

/** Index of the segment of `line` that contains `progressM`, clamped to the first and last. */
export function findSegmentIndex(line, progressM) {
  let lowIndex = 0;
  let highIndex = line.points.length - 2;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex + 1) >> 1;
    if (line.distancesM[middleIndex] <= progressM) lowIndex = middleIndex;
    else highIndex = middleIndex - 1;
  }
  return lowIndex;
}

/** The point `fraction` of the way from `from` to `to`. */
export function interpolatePoint(from, to, fraction) {
  return {
    lat: from.lat + (to.lat - from.lat) * fraction,
    lon: from.lon + (to.lon - from.lon) * fraction,
  };
}

/** The point of `line` at `progressM`, clamped to its ends. */
export function getPointAt(line, progressM) {
  const index = findSegmentIndex(line, progressM);
  const startM = line.distancesM[index];
  const segmentLengthM = line.distancesM[index + 1] - startM;
  const fraction = segmentLengthM > 0 ? clampValue((progressM - startM) / segmentLengthM, 0, 1) : 0;
  return interpolatePoint(line.points[index], line.points[index + 1], fraction);
}

/** Direction of travel on `line` at `progressM`, averaged over `windowM`. */
export function getBearingAt(line, progressM, windowM = 10) {
  const centerM = clampValue(progressM, 0, line.lengthM);
  return getBearingDeg(
    getPointAt(line, centerM - windowM / 2),
    getPointAt(line, centerM + windowM / 2),
  );
}

/** The points of `line` from `startM` to `endM`, with interpolated ends. */
export function sliceLine(line, startM, endM) {
  const points = [getPointAt(line, startM)];
  const lastIndex = findSegmentIndex(line, endM);
  for (let index = findSegmentIndex(line, startM) + 1; index <= lastIndex; index++) {
    if (line.distancesM[index] < endM) points.push(line.points[index]);
  }
  points.push(getPointAt(line, endM));
  return points;
}
