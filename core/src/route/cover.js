import { getBounds } from '../geometry/bounds.js';
import { getCoordinateDistanceM } from '../geometry/distance.js';
import { encodePolyline } from '../geometry/polyline.js';
import { selectEvenly } from '../geometry/sampling.js';
import { simplifyPoints } from '../geometry/simplify.js';

// A cover is at most about 400 points across, so this error is under one point.
const TOLERANCE_PER_DIAGONAL = 1 / 600;
// Hundreds of laps of a circuit do not simplify, and rasterizing them all takes minutes.
const MAX_INNER_POINT_COUNT = 1000;

/** Encodes `points` with only the detail that a card's cover can show. */
export function createCoverGeometry(points) {
  const { south, west, north, east } = getBounds(points);
  const toleranceM = getCoordinateDistanceM(south, west, north, east) * TOLERANCE_PER_DIAGONAL;
  const innerPoints = simplifyPoints(points, toleranceM).slice(1, -1);
  const keptPoints = selectEvenly(innerPoints, MAX_INNER_POINT_COUNT);
  return encodePolyline([points[0], ...keptPoints, points.at(-1)]);
}
