import { getPointAt } from '../geometry/line.js';
import { projectOntoLine } from '../geometry/projection.js';
import { findNearbyEdges } from '../graph/snapping.js';
import { extractSubgraph } from '../graph/subgraph.js';

/** A pack holds the roads and tiles within this distance of its route. */
export const CORRIDOR_RADIUS_M = 5000;
const SAMPLE_SPACING_M = 500;

/** Whether `point` lies in the corridor of `line`. */
export function isInCorridor(line, point) {
  return projectOntoLine(line, point).distanceM <= CORRIDOR_RADIUS_M;
}

/** The graph of each edge of `graph` that enters the corridor of `line`, or null if none does. */
export function extractCorridorGraph(graph, line) {
  // Every point of the line is within half the spacing of a sample.
  const radiusM = CORRIDOR_RADIUS_M + SAMPLE_SPACING_M / 2;
  const edges = new Set();
  const isNewEdge = (edge) => !edges.has(edge);
  const lastIndex = Math.ceil(line.lengthM / SAMPLE_SPACING_M);
  for (let index = 0; index <= lastIndex; index++) {
    const point = getPointAt(line, index * SAMPLE_SPACING_M);
    for (const { edge } of findNearbyEdges(graph, point, radiusM, isNewEdge)) edges.add(edge);
  }
  return extractSubgraph(graph, (edge) => edges.has(edge));
}
