import { getArcEdge } from './arcs.js';
import { getText } from './texts.js';

/** Road classes, from the most to the least important. A ramp has the class of its main road. */
export const ROAD_CLASS = {
  motorway: 0,
  trunk: 1,
  primary: 2,
  secondary: 3,
  tertiary: 4,
  unclassified: 5,
  residential: 6,
  service: 7,
  ferry: 8,
};

/** Bits of `graph.edgeFlags`. A `restricted` road is private or closed to through traffic. */
export const EDGE_FLAG = {
  unpaved: 1 << 0,
  tunnel: 1 << 1,
  toll: 1 << 2,
  motorway: 1 << 3,
  ferry: 1 << 4,
  link: 1 << 5,
  roundabout: 1 << 6,
  restricted: 1 << 7,
  urban: 1 << 8,
  leftHandTraffic: 1 << 9,
};

export const MAX_SCENIC_SCORE = 255;
/** Joins the numbers of a road that has several, as in "VT 15 / VT 100". */
export const ROAD_REF_SEPARATOR = ' / ';

/** Whether `edge` has any of the EDGE_FLAG bits in `flags`. */
export function hasEdgeFlag(graph, edge, flags) {
  return (graph.edgeFlags[edge] & flags) !== 0;
}

/** Whether the edge of `arc` has any of the EDGE_FLAG bits in `flags`. */
export function hasArcFlag(graph, arc, flags) {
  return hasEdgeFlag(graph, getArcEdge(arc), flags);
}

/** The ROAD_CLASS of the edge of `arc`. */
export function getArcClass(graph, arc) {
  return graph.edgeClasses[getArcEdge(arc)];
}

/** The `roadName` and `roadRef` (road number) of `edge`, each only if it has one. */
export function getRoadLabel(graph, edge) {
  const label = {};
  if (graph.edgeNameIds[edge]) label.roadName = getText(graph, graph.edgeNameIds[edge]);
  if (graph.edgeRefIds[edge]) label.roadRef = getText(graph, graph.edgeRefIds[edge]);
  return label;
}
