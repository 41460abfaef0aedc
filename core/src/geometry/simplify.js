import simplify from 'simplify-js';
import { getMetersPerLonDegree, METERS_PER_DEGREE } from './distance.js';

// The algorithm is recursive, and quadratic on a zigzag, so it runs on chunks of this many points.
const CHUNK_SIZE = 500;

/** The subset of `points` that stays within `toleranceM` of the path (Douglas-Peucker). */
export function simplifyPoints(points, toleranceM) {
  if (points.length <= 2) return points;
  const metersPerLonDegree = getMetersPerLonDegree(points[0].lat);
  const vertices = points.map((point) => ({
    x: point.lon * metersPerLonDegree,
    y: point.lat * METERS_PER_DEGREE,
    point,
  }));
  const keptVertices = [vertices[0]];
  for (let startIndex = 0; startIndex < vertices.length - 1; startIndex += CHUNK_SIZE) {
    const chunk = vertices.slice(startIndex, startIndex + CHUNK_SIZE + 1);
    keptVertices.push(...simplify(chunk, toleranceM, true).slice(1));
  }
  return keptVertices.map((vertex) => vertex.point);
}
