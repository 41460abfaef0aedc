import { getPathLengthM } from '../../geometry/distance.js';
import { decodePolyline, encodePolyline } from '../../geometry/polyline.js';
import { UNMATCHED_SPEED_MPS } from '../../route/lineDraft.js';
import { buildLegs } from '../legs.js';
import { trimUndrivenArcs } from '../paths.js';
import { getDistinctPoints } from './distinctPoints.js';

function createDrawnLeg(drawnPoints) {
  const points = getDistinctPoints(drawnPoints);
  // A leg has two points even between two stops at one position.
  if (points.length === 1) points.push(points[0]);
  const durationS = getPathLengthM(points) / UNMATCHED_SPEED_MPS;
  return {
    geometry: encodePolyline(points),
    curveDistanceM: 0,
    maneuvers: [],
    spans: [{ endIndex: points.length - 1, durationS, isUnmatched: true }],
  };
}

/** Splits `items` after each one for which `isLast(index)` holds. */
function splitAfter(items, isLast) {
  const groups = [[]];
  items.forEach((item, index) => {
    groups.at(-1).push(item);
    if (index < items.length - 1 && isLast(index)) groups.push([]);
  });
  return groups;
}

// Consecutive road pieces are built together, so that a turn at their boundary is found.
function buildPieceLegs(graph, pieces) {
  const runs = splitAfter(pieces, (index) => !pieces[index].path || !pieces[index + 1].path);
  return runs.flatMap((run) => {
    if (!run[0].path) return createDrawnLeg(run[0].points);
    // A sample on a junction lies on every road there, and one that is not driven would add a turn.
    const paths = run.map((piece) => trimUndrivenArcs(graph, piece.path));
    return buildLegs(graph, paths);
  });
}

function concatenateLegs(legs) {
  const points = [];
  const joined = { curveDistanceM: 0, isFixed: true, maneuvers: [], spans: [] };
  for (const leg of legs) {
    // Each leg starts with the last point of the one before it.
    points.pop();
    const offset = points.length;
    for (const point of decodePolyline(leg.geometry)) points.push(point);
    for (const span of leg.spans) joined.spans.push({ ...span, endIndex: span.endIndex + offset });
    for (const maneuver of leg.maneuvers) {
      joined.maneuvers.push({ ...maneuver, pointIndex: maneuver.pointIndex + offset });
    }
    joined.curveDistanceM += leg.curveDistanceM;
  }
  return { geometry: encodePolyline(points), ...joined };
}

/** One fixed leg for each run of `pieces` that ends at a stop. */
export function buildFixedLegs(graph, pieces) {
  const pieceLegs = buildPieceLegs(graph, pieces);
  return splitAfter(pieceLegs, (index) => pieces[index].endsAtStop).map(concatenateLegs);
}
