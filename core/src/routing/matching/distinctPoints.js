import { decodePolyline, encodePolyline } from '../../geometry/polyline.js';

/** `points` at polyline precision, without the repeats that would make zero-length segments. */
export function getDistinctPoints(points) {
  const roundedPoints = decodePolyline(encodePolyline(points));
  return roundedPoints.filter((point, index) => {
    const previousPoint = roundedPoints[index - 1];
    return point.lat !== previousPoint?.lat || point.lon !== previousPoint.lon;
  });
}
