import { getBoundsAround } from '../geometry/bounds.js';
import { getBearingAt } from '../geometry/line.js';
import { projectOntoLine } from '../geometry/projection.js';
import { getEdgeArcs, isArcDrivable } from './arcs.js';
import { getEdgeLine } from './edgeGeometry.js';
import { findEdgesInBounds } from './spatialIndex.js';

const INITIAL_RADIUS_M = 50;
const RADIUS_GROWTH_FACTOR = 3;
/** Encoded polylines round to about a meter, so a point this near to a node is on that node. */
export const NODE_TOLERANCE_M = 1.5;

function snapToEdge(graph, edge, point) {
  const line = getEdgeLine(graph, edge);
  const { progressM, distanceM } = projectOntoLine(line, point);
  return { edge, offsetM: progressM, distanceM, bearingDeg: getBearingAt(line, progressM) };
}

/**
 * A snap, `{ edge, offsetM, distanceM, bearingDeg }`, for each edge within `radiusM` of `point`
 * that passes the optional `isEdgeAccepted`. The nearest is first.
 */
export function findNearbyEdges(graph, point, radiusM, isEdgeAccepted) {
  return findEdgesInBounds(graph, getBoundsAround(point, radiusM), isEdgeAccepted)
    .map((edge) => snapToEdge(graph, edge, point))
    .filter((snap) => snap.distanceM <= radiusM)
    .sort((left, right) => left.distanceM - right.distanceM || left.edge - right.edge);
}

/**
 * The snap within `maxDistanceM` of `point` with the lowest distance times `getWeight(edge)`, or
 * null. A weight is at least 1, and Infinity excludes the edge.
 */
export function findNearestEdge(graph, point, maxDistanceM, getWeight = () => 1) {
  const isEdgeAccepted = (edge) => getWeight(edge) !== Infinity;
  const getScore = (snap) => snap.distanceM * getWeight(snap.edge);
  let radiusM = Math.min(INITIAL_RADIUS_M, maxDistanceM);
  for (;;) {
    const snaps = findNearbyEdges(graph, point, radiusM, isEdgeAccepted);
    const [best = null] = snaps.sort((left, right) => getScore(left) - getScore(right));
    if (radiusM === maxDistanceM || (best && getScore(best) <= radiusM)) return best;
    radiusM = Math.min(radiusM * RADIUS_GROWTH_FACTOR, maxDistanceM);
  }
}

function roundToNode(offsetM, lengthM) {
  const nodeOffsetM = offsetM < lengthM / 2 ? 0 : lengthM;
  return Math.abs(offsetM - nodeOffsetM) < NODE_TOLERANCE_M ? nodeOffsetM : offsetM;
}

/** The position, `{ arc, offsetM, bearingDeg }`, of `snap` on both arcs of its edge. */
export function getEdgePositions(graph, snap) {
  const [forwardArc, backwardArc] = getEdgeArcs(snap.edge);
  const lengthM = graph.edgeLengthsM[snap.edge];
  const offsetM = roundToNode(snap.offsetM, lengthM);
  return [
    { arc: forwardArc, offsetM, bearingDeg: snap.bearingDeg },
    { arc: backwardArc, offsetM: lengthM - offsetM, bearingDeg: (snap.bearingDeg + 180) % 360 },
  ];
}

/** The positions of `snap` in the directions that a car may drive. */
export function getSnapPositions(graph, snap) {
  return getEdgePositions(graph, snap).filter((position) => isArcDrivable(graph, position.arc));
}
