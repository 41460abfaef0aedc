import { findLowerBound } from '../binarySearch.js';
import { clampValue } from '../geometry/clamp.js';
import { interpolatePoint } from '../geometry/line.js';
import { getArcEdge, getArcLengthM, isBackwardArc } from './arcs.js';
import { COORDINATE_UNITS_PER_DEGREE } from './format.js';

function getPoint(graph, pointIndex) {
  return {
    lat: graph.pointLats[pointIndex] / COORDINATE_UNITS_PER_DEGREE,
    lon: graph.pointLons[pointIndex] / COORDINATE_UNITS_PER_DEGREE,
  };
}

function toEdgeOffsetM(graph, arc, offsetM) {
  return isBackwardArc(arc) ? getArcLengthM(graph, arc) - offsetM : offsetM;
}

function toEdgeRange(graph, arc, startM, endM) {
  const firstM = toEdgeOffsetM(graph, arc, startM);
  const secondM = toEdgeOffsetM(graph, arc, endM);
  return { lowM: Math.min(firstM, secondM), highM: Math.max(firstM, secondM) };
}

function getEdgePointAt(graph, edge, offsetM) {
  const { edgePointOffsets, pointOffsetsM } = graph;
  const lastIndex = edgePointOffsets[edge + 1] - 1;
  const index = findLowerBound(pointOffsetsM, offsetM, edgePointOffsets[edge] + 1, lastIndex);
  const segmentLengthM = pointOffsetsM[index] - pointOffsetsM[index - 1];
  const fraction = clampValue((offsetM - pointOffsetsM[index - 1]) / (segmentLengthM || 1), 0, 1);
  return interpolatePoint(getPoint(graph, index - 1), getPoint(graph, index), fraction);
}

/** Every `{ lat, lon }` point of `edge`, including both nodes. */
export function getEdgePoints(graph, edge) {
  const points = [];
  const endIndex = graph.edgePointOffsets[edge + 1];
  for (let index = graph.edgePointOffsets[edge]; index < endIndex; index++) {
    points.push(getPoint(graph, index));
  }
  return points;
}

/** `edge` as a measured line, for the functions of `geometry/line.js`. */
export function getEdgeLine(graph, edge) {
  const { edgePointOffsets, pointOffsetsM } = graph;
  return {
    points: getEdgePoints(graph, edge),
    distancesM: pointOffsetsM.subarray(edgePointOffsets[edge], edgePointOffsets[edge + 1]),
    lengthM: graph.edgeLengthsM[edge],
  };
}

/** The point `offsetM` along `arc`. */
export function getPositionPoint(graph, { arc, offsetM }) {
  return getEdgePointAt(graph, getArcEdge(arc), toEdgeOffsetM(graph, arc, offsetM));
}

/** The point of `node`. */
export function getNodePoint(graph, node) {
  const arc = graph.outgoingArcs[graph.nodeArcOffsets[node]];
  const edge = getArcEdge(arc);
  const { edgePointOffsets } = graph;
  const pointIndex = isBackwardArc(arc) ? edgePointOffsets[edge + 1] - 1 : edgePointOffsets[edge];
  return getPoint(graph, pointIndex);
}

/** The points of `arc` from `startM` to `endM`, in driving order. */
export function getArcPoints(graph, arc, startM = 0, endM = getArcLengthM(graph, arc)) {
  const edge = getArcEdge(arc);
  const { lowM, highM } = toEdgeRange(graph, arc, startM, endM);
  const points = [getEdgePointAt(graph, edge, lowM)];
  const lastIndex = graph.edgePointOffsets[edge + 1] - 1;
  for (let index = graph.edgePointOffsets[edge] + 1; index < lastIndex; index++) {
    const offsetM = graph.pointOffsetsM[index];
    if (offsetM > lowM && offsetM < highM) points.push(getPoint(graph, index));
  }
  points.push(getEdgePointAt(graph, edge, highM));
  return isBackwardArc(arc) ? points.reverse() : points;
}

/** Length of the curves on `arc` between `startM` and `endM`. */
export function getArcCurveDistanceM(graph, arc, startM, endM) {
  const { edgePointOffsets, pointCurveWeights, pointOffsetsM } = graph;
  const edge = getArcEdge(arc);
  const { lowM, highM } = toEdgeRange(graph, arc, startM, endM);
  let curveDistanceM = 0;
  for (let index = edgePointOffsets[edge]; index < edgePointOffsets[edge + 1] - 1; index++) {
    if (pointCurveWeights[index] === 0) continue;
    const overlapM =
      Math.min(highM, pointOffsetsM[index + 1]) - Math.max(lowM, pointOffsetsM[index]);
    curveDistanceM += Math.max(0, overlapM);
  }
  return curveDistanceM;
}
