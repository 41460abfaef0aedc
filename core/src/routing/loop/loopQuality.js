import { getBearingDeg, getBearingDeltaDeg } from '../../geometry/bearing.js';
import { getBounds, getBoundsCenter } from '../../geometry/bounds.js';
import { getMetersPerLonDegree, METERS_PER_DEGREE } from '../../geometry/distance.js';
import { getArcEdge, getArcHead } from '../../graph/arcs.js';
import { EDGE_FLAG, hasEdgeFlag } from '../../graph/attributes.js';
import { getNodePoint } from '../../graph/edgeGeometry.js';
import { isSequenceAllowed } from '../../graph/restrictions.js';
import { findManeuvers } from '../maneuvers/findManeuvers.js';
import { isSideStreet } from '../scenic/scenicCosts.js';
import { measureShortestCycleM } from '../scenic/viaPaths.js';

export const LENGTH_TOLERANCE = 0.1;
// The final search can change a loop a little, so candidates get a tighter tolerance.
const CANDIDATE_TOLERANCE = 0.09;
// Returning to a junction sooner than this is a spur, or a small circuit that only reverses direction.
const MIN_CYCLE_LENGTH_M = 3000;
const MIN_CYCLE_FRACTION = 0.1;

// The search minimizes a loop's loss, a sum of these measures. Each weight is for one whole unit.
const WEIGHTS = {
  outOfTolerance: 2,
  excessLengthError: 5,
  lengthError: 1,
  repeatedFraction: 3,
  unscenicFraction: 2,
  roundness: -0.4,
  requestedBearingError: 1.5,
  // A seed's own direction counts a little, so that seeds do not all give the one best loop.
  seededBearingError: 0.3,
};

/** The area that `points` enclose, as a fraction of a circle with the circumference `lengthM`. */
function measureRoundness(points, lengthM) {
  const [origin] = points;
  let doubledArea = 0;
  for (let index = 2; index < points.length; index++) {
    const [from, to] = [points[index - 1], points[index]];
    doubledArea +=
      (from.lon - origin.lon) * (to.lat - origin.lat) -
      (to.lon - origin.lon) * (from.lat - origin.lat);
  }
  const areaM2 =
    (Math.abs(doubledArea) / 2) * METERS_PER_DEGREE * getMetersPerLonDegree(origin.lat);
  return (4 * Math.PI * areaM2) / lengthM ** 2;
}

/** The value of a meter of `edge`. The mean value of a loop is subtracted from its loss. */
export function getRoadValue({ graph, getScore }, edge, isRepeated) {
  const isUnscenic = isSideStreet(graph, edge) || hasEdgeFlag(graph, edge, EDGE_FLAG.motorway);
  return (
    getScore(edge) -
    (isRepeated ? WEIGHTS.repeatedFraction : 0) -
    (isUnscenic ? WEIGHTS.unscenicFraction : 0)
  );
}

function sumRoadValues(search, arcs) {
  const usedEdges = new Set();
  let value = 0;
  for (const edge of arcs.slice(1, -1).map(getArcEdge)) {
    value += getRoadValue(search, edge, usedEdges.has(edge)) * search.graph.edgeLengthsM[edge];
    usedEdges.add(edge);
  }
  return value;
}

function getBearingLoss({ start, bearingDeg, isBearingRequested }, points) {
  const actualDeg = getBearingDeg(start, getBoundsCenter(getBounds(points)));
  const weight = isBearingRequested ? WEIGHTS.requestedBearingError : WEIGHTS.seededBearingError;
  return (weight * Math.abs(getBearingDeltaDeg(bearingDeg, actualDeg))) / 180;
}

/** The part of a loop's loss that its `lengthM` causes. */
export function getLengthLoss(lengthM, targetDistanceM) {
  const error = Math.abs(lengthM / targetDistanceM - 1);
  if (error <= CANDIDATE_TOLERANCE) return error * WEIGHTS.lengthError;
  return WEIGHTS.outOfTolerance + error * WEIGHTS.excessLengthError;
}

/** How far the loop `{ arcs, lengthM }` is from what `search` asks for. Infinity if it is unusable. */
export function getLoopLoss(search, { arcs, lengthM }) {
  const { graph, targetDistanceM } = search;
  const minCycleM = Math.max(MIN_CYCLE_LENGTH_M, lengthM * MIN_CYCLE_FRACTION);
  if (Math.min(lengthM, measureShortestCycleM(graph, arcs)) < minCycleM) return Infinity;
  if (!isSequenceAllowed(graph, arcs)) return Infinity;
  const points = arcs.map((arc) => getNodePoint(graph, getArcHead(graph, arc)));
  return (
    getLengthLoss(lengthM, targetDistanceM) +
    getBearingLoss(search, points) +
    WEIGHTS.roundness * measureRoundness(points, lengthM) -
    sumRoadValues(search, arcs) / lengthM
  );
}

/** Whether `arcs` turn round across the median of a divided road. */
export function hasUTurn(graph, arcs) {
  return findManeuvers(graph, arcs).some((maneuver) => maneuver.type === 'uTurn');
}
