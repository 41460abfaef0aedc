import { getBearingDeg, getBearingDeltaDeg } from '../../geometry/bearing.js';
import { getBounds, getBoundsCenter } from '../../geometry/bounds.js';
import { getMetersPerLonDegree, METERS_PER_DEGREE } from '../../geometry/distance.js';
import { getArcEdge, getArcHead, getArcLengthM } from '../../graph/arcs.js';
import { getNodePoint } from '../../graph/edgeGeometry.js';
import { isSequenceAllowed } from '../../graph/restrictions.js';
import { isSideStreet } from '../scenic/scenicCosts.js';
import { measureShortestCycleM } from '../scenic/viaPaths.js';

export const LENGTH_TOLERANCE = 0.1;
// The final search can change a loop a little, so candidates keep clear of the tolerance.
const CANDIDATE_TOLERANCE = 0.09;
// Returning to a junction sooner than this is a spur, or a ride round the block to turn back.
const MIN_CYCLE_LENGTH_M = 3000;
const MIN_CYCLE_FRACTION = 0.1;

// What a whole unit of each measure adds to a loop's defect.
const WEIGHTS = {
  outOfTolerance: 2,
  excessLengthError: 5,
  lengthError: 1,
  repeatedFraction: 3,
  sideStreetFraction: 1,
  meanScore: -1,
  roundness: -0.3,
  bearingError: 1.5,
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

function measureRoads(graph, arcs, getScore) {
  const usedEdges = new Set();
  const totals = { repeatedM: 0, sideStreetM: 0, scoreM: 0 };
  for (const arc of arcs.slice(1, -1)) {
    const edge = getArcEdge(arc);
    const lengthM = getArcLengthM(graph, arc);
    if (usedEdges.has(edge)) totals.repeatedM += lengthM;
    if (isSideStreet(graph, edge)) totals.sideStreetM += lengthM;
    totals.scoreM += getScore(edge) * lengthM;
    usedEdges.add(edge);
  }
  return totals;
}

/** 0 if the middle of `points` lies in the direction `bearingDeg` from `start`, 1 if opposite. */
function measureBearingError(start, points, bearingDeg) {
  if (bearingDeg == null) return 0;
  const actualDeg = getBearingDeg(start, getBoundsCenter(getBounds(points)));
  return Math.abs(getBearingDeltaDeg(bearingDeg, actualDeg)) / 180;
}

/** The part of a loop's defect that its `lengthM` causes. */
export function getLengthDefect(lengthM, targetDistanceM) {
  const error = Math.abs(lengthM / targetDistanceM - 1);
  if (error <= CANDIDATE_TOLERANCE) return error * WEIGHTS.lengthError;
  return WEIGHTS.outOfTolerance + error * WEIGHTS.excessLengthError;
}

/** The value of a metre of road with `score`, on the scale of a loop's defect but inverted. */
export function getRoadValue(score, isRepeated) {
  return -(score * WEIGHTS.meanScore + (isRepeated ? WEIGHTS.repeatedFraction : 0));
}

/** How far the loop `{ arcs, lengthM }` is from what `plan` asks for. Infinity if it is unusable. */
export function getLoopDefect(plan, { arcs, lengthM }) {
  const { graph, start, targetDistanceM, bearingDeg, getScore } = plan;
  const minCycleM = Math.max(MIN_CYCLE_LENGTH_M, lengthM * MIN_CYCLE_FRACTION);
  if (Math.min(lengthM, measureShortestCycleM(graph, arcs)) < minCycleM) return Infinity;
  if (!isSequenceAllowed(graph, arcs)) return Infinity;
  const { repeatedM, sideStreetM, scoreM } = measureRoads(graph, arcs, getScore);
  const points = arcs.map((arc) => getNodePoint(graph, getArcHead(graph, arc)));
  return (
    getLengthDefect(lengthM, targetDistanceM) +
    WEIGHTS.repeatedFraction * (repeatedM / lengthM) +
    WEIGHTS.sideStreetFraction * (sideStreetM / lengthM) +
    WEIGHTS.meanScore * (scoreM / lengthM) +
    WEIGHTS.roundness * measureRoundness(points, lengthM) +
    WEIGHTS.bearingError * measureBearingError(start, points, bearingDeg)
  );
}
