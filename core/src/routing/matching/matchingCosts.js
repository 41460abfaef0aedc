import { getArcEdge, getArcLengthM, isArcDrivable, reverseArc } from '../../graph/arcs.js';
import { ROAD_CLASS } from '../../graph/attributes.js';

const SERVICE_ROAD_WEIGHT = 1.1;
// Breaks the tie where the map draws two ways over each other, as it does on some roundabouts.
const ROAD_CHANGE_COST_M = 1;

function isSameKindOfRoad({ edgeClasses, edgeFlags }, edge, otherEdge) {
  return edgeClasses[edge] === edgeClasses[otherEdge] && edgeFlags[edge] === edgeFlags[otherEdge];
}

/** The cost model of matching: length on every road that a car may use, and no U-turns. */
export function createMatchingCostModel(graph) {
  return {
    getArcCost(arc) {
      if (!isArcDrivable(graph, arc)) return Infinity;
      const isServiceRoad = graph.edgeClasses[getArcEdge(arc)] === ROAD_CLASS.service;
      return getArcLengthM(graph, arc) * (isServiceRoad ? SERVICE_ROAD_WEIGHT : 1);
    },
    getTurnCost(fromArc, toArc) {
      if (toArc === reverseArc(fromArc)) return Infinity;
      return isSameKindOfRoad(graph, getArcEdge(fromArc), getArcEdge(toArc))
        ? 0
        : ROAD_CHANGE_COST_M;
    },
  };
}
