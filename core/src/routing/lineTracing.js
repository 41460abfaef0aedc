import { getBearingDeg, getBearingDeltaDeg } from '../geometry/bearing.js';
import { getDistanceM } from '../geometry/distance.js';
import { getPointAt } from '../geometry/line.js';
import { projectOntoLine } from '../geometry/projection.js';
import { getArcHead, getArcLengthM, getNodeArcs } from '../graph/arcs.js';
import { getPositionPoint } from '../graph/edgeGeometry.js';
import { findNearbyEdges, getEdgePositions, NODE_TOLERANCE_M } from '../graph/snapping.js';

const LOOKAHEAD_M = 40;
const MAX_BEARING_ERROR_DEG = 50;
// Converts a bearing error to a distance, so that one cost ranks the candidates.
const METERS_PER_ERROR_DEGREE = 0.2;
const MIN_ADVANCE_M = 0.25;
const RETRY_SPACING_M = 50;
// Rounding to polyline precision changes a line's length by up to about this fraction.
const LENGTH_DRIFT_FRACTION = 0.01;

/** How far the arc of `position` is from running along `line` at `progressM`; Infinity if it does not. */
function measureMismatchM(graph, line, progressM, position) {
  const remainingM = getArcLengthM(graph, position.arc) - position.offsetM;
  if (remainingM === 0) return Infinity;
  const lookaheadM = Math.min(LOOKAHEAD_M, remainingM, line.lengthM - progressM);
  const linePoint = getPointAt(line, progressM);
  const arcPoint = getPositionPoint(graph, position);
  const arcAhead = getPositionPoint(graph, { ...position, offsetM: position.offsetM + lookaheadM });
  const lineAhead = getPointAt(line, progressM + lookaheadM);
  const errorDeg = Math.abs(
    getBearingDeltaDeg(getBearingDeg(linePoint, lineAhead), getBearingDeg(arcPoint, arcAhead)),
  );
  // On an arc of a meter or two, rounding decides the bearing.
  const isRoundingError = getDistanceM(lineAhead, arcAhead) < NODE_TOLERANCE_M;
  if (errorDeg > MAX_BEARING_ERROR_DEG && !isRoundingError) return Infinity;
  return getDistanceM(linePoint, arcPoint) + errorDeg * METERS_PER_ERROR_DEGREE;
}

function chooseBestPosition(graph, line, progressM, positions) {
  let best = null;
  let bestMismatchM = Infinity;
  for (const position of positions) {
    const mismatchM = measureMismatchM(graph, line, progressM, position);
    if (mismatchM >= bestMismatchM) continue;
    best = { arc: position.arc, offsetM: position.offsetM, progressM };
    bestMismatchM = mismatchM;
  }
  return best;
}

function findPositionAt(graph, line, progressM, toleranceM) {
  const snaps = findNearbyEdges(graph, getPointAt(line, progressM), toleranceM);
  const positions = snaps.flatMap((snap) => getEdgePositions(graph, snap));
  return chooseBestPosition(graph, line, progressM, positions);
}

/** The start of the arc that `line` takes after the arc of `match`; null if it leaves that arc. */
function findNextPosition(graph, line, match, toleranceM) {
  const lengthM = getArcLengthM(graph, match.arc);
  const expectedM = match.progressM + lengthM - match.offsetM;
  const windowM = NODE_TOLERANCE_M + lengthM * LENGTH_DRIFT_FRACTION;
  const nodePoint = getPositionPoint(graph, { arc: match.arc, offsetM: lengthM });
  const range = { startM: expectedM - windowM, endM: expectedM + windowM };
  const projection = projectOntoLine(line, nodePoint, range);
  const progressM = Math.max(projection.progressM, match.progressM + MIN_ADVANCE_M);
  if (projection.distanceM > toleranceM || progressM > line.lengthM - NODE_TOLERANCE_M) return null;
  const arcs = getNodeArcs(graph, getArcHead(graph, match.arc));
  const positions = Array.from(arcs, (arc) => ({ arc, offsetM: 0 }));
  return chooseBestPosition(graph, line, progressM, positions);
}

/**
 * Yields `{ arc, offsetM, progressM }` wherever `line` comes onto an arc, drivable or not. The line
 * must run within `toleranceM` of the roads, as a planned route does; other stretches are skipped.
 * Tracing ends after `maxLengthM`.
 */
export function* traceLine(graph, line, toleranceM, maxLengthM = Infinity) {
  const endM = Math.min(maxLengthM, line.lengthM - NODE_TOLERANCE_M);
  let progressM = 0;
  while (progressM < endM) {
    let match = findPositionAt(graph, line, progressM, toleranceM);
    while (match && progressM < endM) {
      yield match;
      progressM = match.progressM;
      match = findNextPosition(graph, line, match, toleranceM);
    }
    progressM += RETRY_SPACING_M;
  }
}
