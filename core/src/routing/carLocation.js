import { getBearingDeltaDeg } from '../geometry/bearing.js';
import { EDGE_FLAG, hasEdgeFlag } from '../graph/attributes.js';
import { findNearbyEdges, findNearestEdge, getSnapPositions } from '../graph/snapping.js';
import { MAX_SNAP_DISTANCE_M } from './stopSnapping.js';

// The car can be on any road within this distance beyond the nearest one.
const LOCATION_ERROR_M = 25;
// Converts a heading error to a distance, so that one cost ranks the candidates.
const METERS_PER_HEADING_DEGREE = 0.3;
const MAX_HEADING_ERROR_DEG = 90;

/** The position on one of `snaps` that best fits `headingDeg`, or null if all face away. */
function findFacingPosition(graph, snaps, headingDeg) {
  let best = { position: null, mismatchM: Infinity };
  for (const snap of snaps) {
    for (const position of getSnapPositions(graph, snap)) {
      const errorDeg = Math.abs(getBearingDeltaDeg(headingDeg, position.bearingDeg));
      const mismatchM = snap.distanceM + errorDeg * METERS_PER_HEADING_DEGREE;
      if (errorDeg <= MAX_HEADING_ERROR_DEG && mismatchM < best.mismatchM) {
        best = { position, mismatchM };
      }
    }
  }
  return best.position;
}

/**
 * The position of a car at `location` on a road that passes `isEdgeAccepted`, as a list: it has
 * both directions if `headingDeg` is unknown, and is empty if no road is near.
 */
export function locateCar(graph, { location, headingDeg }, isEdgeAccepted) {
  const isRoad = (edge) => isEdgeAccepted(edge) && !hasEdgeFlag(graph, edge, EDGE_FLAG.ferry);
  const getWeight = (edge) => (isRoad(edge) ? 1 : Infinity);
  const nearest = findNearestEdge(graph, location, MAX_SNAP_DISTANCE_M, getWeight);
  if (!nearest) return [];
  const snaps = findNearbyEdges(graph, location, nearest.distanceM + LOCATION_ERROR_M, isRoad);
  const position = headingDeg == null ? null : findFacingPosition(graph, snaps, headingDeg);
  return position ? [position] : getSnapPositions(graph, nearest);
}
