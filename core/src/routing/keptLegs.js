import { findLowerBound } from '../binarySearch.js';
import { getDistanceM } from '../geometry/distance.js';
import { decodeLine, sliceLine } from '../geometry/line.js';
import { decodePolyline, encodePolyline } from '../geometry/polyline.js';
import { EDGE_FLAG, hasArcFlag } from '../graph/attributes.js';
import { getPositionPoint } from '../graph/edgeGeometry.js';
import { NODE_TOLERANCE_M } from '../graph/snapping.js';
import { UNMATCHED_SPEED_MPS } from '../route/lineDraft.js';
import { MAX_MEDIAN_WIDTH_M } from './maneuvers/compoundTurns.js';
import { isConnector } from './maneuvers/findManeuvers.js';
import { matchPlannedLine } from './matching/matchLine.js';
import { listPathSteps, reversePath, trimUndrivenArcs } from './paths.js';

// A kept leg holds only a line. Its overlap is the path under the part next to a rebuilt leg, as
// far as one maneuver can reach. Maneuvers there depend on both legs, so they are found again.

const ON_ROAD_TOLERANCE_M = 3;
const MAX_OVERLAP_M = 3000;

/** `legs` with null for each very short one beside a null, because a maneuver can span it. */
export function releaseShortLegs(legs) {
  return legs.map((leg, index) => {
    const isBesideEdit = legs[index - 1] === null || legs[index + 1] === null;
    if (!leg || leg.isFixed || !isBesideEdit) return leg;
    return decodeLine(leg.geometry).lengthM < MAX_MEDIAN_WIDTH_M ? null : leg;
  });
}

function isBetweenManeuvers(graph, { arc, startM, endM }) {
  const isInManeuver = hasArcFlag(graph, arc, EDGE_FLAG.roundabout) || isConnector(graph, arc);
  return endM - startM > MAX_MEDIAN_WIDTH_M && !isInManeuver;
}

/** The overlap at the start of `path`, or null unless `path` starts at `point`. */
function cutOverlap(graph, path, point) {
  const steps = listPathSteps(graph, trimUndrivenArcs(graph, path));
  const [first] = steps;
  const startPoint = getPositionPoint(graph, { arc: first.arc, offsetM: first.startM });
  if (getDistanceM(startPoint, point) > ON_ROAD_TOLERANCE_M) return null;
  const last = steps.find((step) => isBetweenManeuvers(graph, step)) ?? steps.at(-1);
  return {
    arcs: steps.slice(0, steps.indexOf(last) + 1).map((step) => step.arc),
    startOffsetM: first.startM,
    // Ending between two nodes leaves no doubt about which maneuvers the overlap holds.
    endOffsetM: last.startM + Math.min(last.endM - last.startM, MAX_MEDIAN_WIDTH_M) / 2,
  };
}

/** `{ point, overlap }` at the start of the kept `leg`. `overlap` is absent off the road graph. */
export function locateLegStart(graph, leg) {
  const line = decodeLine(leg.geometry);
  const [point] = line.points;
  const [{ path }] = matchPlannedLine(graph, sliceLine(line, 0, MAX_OVERLAP_M));
  return { point, overlap: path && cutOverlap(graph, path, point) };
}

/** `{ point, overlap }` at the end of the kept `leg`. `overlap` is absent off the road graph. */
export function locateLegEnd(graph, leg) {
  const line = decodeLine(leg.geometry);
  const point = line.points.at(-1);
  const lastPoints = sliceLine(line, line.lengthM - MAX_OVERLAP_M, line.lengthM);
  const { path } = matchPlannedLine(graph, lastPoints).at(-1);
  const reversedOverlap = path && cutOverlap(graph, reversePath(graph, path), point);
  return { point, overlap: reversedOverlap && reversePath(graph, reversedOverlap) };
}

/** `leg` with the maneuvers of `overlapLeg`, which covers its start or, if `isAtEnd`, its end. */
export function replaceOverlapManeuvers(leg, overlapLeg, { isAtEnd }) {
  const { distancesM, lengthM } = decodeLine(leg.geometry);
  const overlapLine = decodeLine(overlapLeg.geometry);
  const startM = isAtEnd ? lengthM - overlapLine.lengthM : 0;
  const isOutside = ({ pointIndex }) =>
    isAtEnd ? distancesM[pointIndex] < startM : distancesM[pointIndex] > overlapLine.lengthM;
  const replacements = overlapLeg.maneuvers.map((maneuver) => {
    const minProgressM = startM + overlapLine.distancesM[maneuver.pointIndex] - NODE_TOLERANCE_M;
    const pointIndex = findLowerBound(distancesM, minProgressM, 0, distancesM.length - 1);
    return { ...maneuver, pointIndex };
  });
  const maneuvers = [...leg.maneuvers.filter(isOutside), ...replacements];
  return { ...leg, maneuvers: maneuvers.sort((left, right) => left.pointIndex - right.pointIndex) };
}

function createConnectorSpan(from, to, endIndex) {
  return { endIndex, durationS: getDistanceM(from, to) / UNMATCHED_SPEED_MPS, isUnmatched: true };
}

/** `leg` starting exactly at `point`. A point off the road is joined by an unmatched span. */
export function pinLegStart(leg, point) {
  const points = decodePolyline(leg.geometry);
  if (getDistanceM(point, points[0]) <= ON_ROAD_TOLERANCE_M) {
    return { ...leg, geometry: encodePolyline([point, ...points.slice(1)]) };
  }
  return {
    ...leg,
    geometry: encodePolyline([point, ...points]),
    maneuvers: leg.maneuvers.map((item) => ({ ...item, pointIndex: item.pointIndex + 1 })),
    spans: [
      createConnectorSpan(point, points[0], 1),
      ...leg.spans.map((span) => ({ ...span, endIndex: span.endIndex + 1 })),
    ],
  };
}

/** `leg` ending exactly at `point`. A point off the road is joined by an unmatched span. */
export function pinLegEnd(leg, point) {
  const points = decodePolyline(leg.geometry);
  if (getDistanceM(points.at(-1), point) <= ON_ROAD_TOLERANCE_M) {
    return { ...leg, geometry: encodePolyline([...points.slice(0, -1), point]) };
  }
  return {
    ...leg,
    geometry: encodePolyline([...points, point]),
    spans: [...leg.spans, createConnectorSpan(points.at(-1), point, points.length)],
  };
}
