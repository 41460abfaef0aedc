import simplify from 'simplify-js';
import { getMetersPerLonDegree, METERS_PER_DEGREE } from './distance.js';

/** The subset of `points` that stays within `toleranceM` of the path (Douglas-Peucker). */
export function simplifyPoints(points, toleranceM) {
  if (points.length <= 2) return points;
  const metersPerLonDegree = getMetersPerLonDegree(points[0].lat);
  const vertices = points.map((point) => ({
    x: point.lon * metersPerLonDegree,
    y: point.lat * METERS_PER_DEGREE,
    point,
  }));
  return simplify(vertices, toleranceM, true).map((vertex) => vertex.point);
}
