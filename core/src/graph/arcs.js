// A node is a junction and an edge is the road between two nodes. An arc is an edge in one
// direction: `edge * 2` runs along the edge's points and `edge * 2 + 1` against them.

import { sumValues } from '../sums.js';

/** The edge that `arc` runs on. */
export function getArcEdge(arc) {
  return arc >> 1;
}

/** The forward and the backward arc of `edge`. */
export function getEdgeArcs(edge) {
  return [edge * 2, edge * 2 + 1];
}

/** Whether `arc` runs against the order of its edge's points. */
export function isBackwardArc(arc) {
  return (arc & 1) === 1;
}

/** The arc on the same edge as `arc`, in the opposite direction. */
export function reverseArc(arc) {
  return arc ^ 1;
}

/** The node at which `arc` ends. */
export function getArcHead(graph, arc) {
  return graph.arcHeads[arc];
}

/** The node at which `arc` starts. */
export function getArcTail(graph, arc) {
  return graph.arcHeads[reverseArc(arc)];
}

/** Length of the edge of `arc`. */
export function getArcLengthM(graph, arc) {
  return graph.edgeLengthsM[getArcEdge(arc)];
}

/** Total length of `arcs`. */
export function getArcsLengthM(graph, arcs) {
  return sumValues(arcs, (arc) => getArcLengthM(graph, arc));
}

/** Whether a car may drive in the direction of `arc`. */
export function isArcDrivable(graph, arc) {
  return graph.arcDurationsS[arc] !== Infinity;
}

/** Whether only one arc of `edge` is drivable. */
export function isOneWayEdge(graph, edge) {
  return !getEdgeArcs(edge).every((arc) => isArcDrivable(graph, arc));
}

/** Every arc that starts at `node`, drivable or not. */
export function getNodeArcs(graph, node) {
  return graph.outgoingArcs.subarray(graph.nodeArcOffsets[node], graph.nodeArcOffsets[node + 1]);
}

/** Change of direction from the end of `fromArc` to the start of `toArc`. Positive is right. */
export function getTurnAngleDeg(graph, fromArc, toArc) {
  // The bearings are integers, whose remainder is far cheaper than that of getBearingDeltaDeg.
  const backwardDeg = graph.arcBearingsDeg[reverseArc(fromArc)];
  return ((graph.arcBearingsDeg[toArc] - backwardDeg + 360) % 360) - 180;
}

/** The point of `position` (`{ arc, offsetM }`) as a position that faces the other way. */
export function reversePosition(graph, { arc, offsetM }) {
  return { arc: reverseArc(arc), offsetM: getArcLengthM(graph, arc) - offsetM };
}
