import { getDistanceM } from '../geometry/distance.js';
import { createLine, decodeLine } from '../geometry/line.js';
import { decodePolyline, encodePolyline } from '../geometry/polyline.js';
import { getArcHead, getArcLengthM, getArcTail, isArcDrivable } from '../graph/arcs.js';
import { EDGE_FLAG, hasArcFlag } from '../graph/attributes.js';
import { findLowerBound } from '../graph/binarySearch.js';
import { NODE_TOLERANCE_M } from '../graph/snapping.js';
import { UNMATCHED_SPEED_MPS } from '../route/lineDraft.js';
import { traceLine } from './lineTracing.js';
import { MAX_MEDIAN_WIDTH_M } from './maneuvers/compoundTurns.js';
import { isConnector } from './maneuvers/findManeuvers.js';
import { reversePath } from './paths.js';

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

function traceOverlap(graph, points) {
  const line = createLine(points);
  const matches = [];
  for (const match of traceLine(graph, line, ON_ROAD_TOLERANCE_M, MAX_OVERLAP_M)) {
    const isConnected =
      matches.length === 0
        ? match.progressM === 0
        : getArcTail(graph, match.arc) === getArcHead(graph, matches.at(-1).arc) &&
          match.offsetM === 0;
    if (!isConnected) break;
    matches.push(match);
    const endM = match.progressM + getArcLengthM(graph, match.arc) - match.offsetM;
    const isInManeuver =
      hasArcFlag(graph, match.arc, EDGE_FLAG.roundabout) || isConnector(graph, match.arc);
    if (endM - match.progressM > MAX_MEDIAN_WIDTH_M && !isInManeuver) break;
  }
  if (matches.length === 0) return null;
  const last = matches.at(-1);
  const remainingM = Math.min(
    getArcLengthM(graph, last.arc) - last.offsetM,
    line.lengthM - last.progressM,
    MAX_MEDIAN_WIDTH_M,
  );
  return {
    arcs: matches.map((match) => match.arc),
    startOffsetM: matches[0].offsetM,
    // Ending between two nodes leaves no doubt about which maneuvers the overlap holds.
    endOffsetM: last.offsetM + remainingM / 2,
  };
}

function keepIfDrivable(graph, path) {
  return path?.arcs.every((arc) => isArcDrivable(graph, arc)) ? path : null;
}

/** `{ point, overlap }` at the start of the kept `leg`. `overlap` is null off the road graph. */
export function locateLegStart(graph, leg) {
  const points = decodePolyline(leg.geometry);
  return { point: points[0], overlap: keepIfDrivable(graph, traceOverlap(graph, points)) };
}

/** `{ point, overlap }` at the end of the kept `leg`. `overlap` is null off the road graph. */
export function locateLegEnd(graph, leg) {
  const points = decodePolyline(leg.geometry).reverse();
  const path = traceOverlap(graph, points);
  return { point: points[0], overlap: keepIfDrivable(graph, path && reversePath(graph, path)) };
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
