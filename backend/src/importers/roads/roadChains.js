import {
  getArcEdge,
  getArcHead,
  getEdgeArcs,
  getNodeArcs,
  getTurnAngleDeg,
  isArcDrivable,
  reverseArc,
} from '@cavalcade/core/graph/arcs';
import {
  EDGE_FLAG,
  getRoadLabel,
  hasArcFlag,
  hasEdgeFlag,
  ROAD_CLASS,
  ROAD_REF_SEPARATOR,
} from '@cavalcade/core/graph/attributes';

const EXCLUDED_FLAGS =
  EDGE_FLAG.unpaved | EDGE_FLAG.motorway | EDGE_FLAG.link | EDGE_FLAG.restricted;
// A sharper turn leads onto the opposite carriageway of the same road.
const MAX_TURN_DEG = 125;
const AFFINITY = { none: 0, roundabout: 1, sameName: 2, sameRef: 3 };

/** Below tertiary, a road without a surface tag is too often gravel to be offered as paved. */
function isEligibleEdge(graph, edge) {
  return (
    graph.edgeClasses[edge] <= ROAD_CLASS.tertiary && !hasEdgeFlag(graph, edge, EXCLUDED_FLAGS)
  );
}

function getIdentity(graph, edge) {
  const { roadName, roadRef } = getRoadLabel(graph, edge);
  return { name: roadName, refs: roadRef?.split(ROAD_REF_SEPARATOR) ?? [] };
}

/** How surely `arc` continues the road `identity`. */
function getAffinity(graph, identity, arc) {
  if (hasArcFlag(graph, arc, EDGE_FLAG.roundabout)) return AFFINITY.roundabout;
  const { name, refs } = getIdentity(graph, getArcEdge(arc));
  if (refs.some((ref) => identity.refs.includes(ref))) return AFFINITY.sameRef;
  return name && name === identity.name ? AFFINITY.sameName : AFFINITY.none;
}

/** The arcs that continue the road after `firstArc`. They are taken out of `unusedEdges`. */
function followRoad(graph, unusedEdges, firstArc, isAllowed) {
  const identity = getIdentity(graph, getArcEdge(firstArc));

  function findNextArc(fromArc) {
    const [best] = Array.from(getNodeArcs(graph, getArcHead(graph, fromArc)))
      .filter((arc) => unusedEdges.has(getArcEdge(arc)) && isAllowed(arc))
      .map((arc) => ({
        arc,
        affinity: getAffinity(graph, identity, arc),
        turnDeg: Math.abs(getTurnAngleDeg(graph, fromArc, arc)),
      }))
      .filter(({ affinity, turnDeg }) => affinity > AFFINITY.none && turnDeg <= MAX_TURN_DEG)
      .sort((left, right) => right.affinity - left.affinity || left.turnDeg - right.turnDeg);
    return best?.arc;
  }

  const arcs = [];
  for (let arc = findNextArc(firstArc); arc !== undefined; arc = findNextArc(arc)) {
    unusedEdges.delete(getArcEdge(arc));
    arcs.push(arc);
  }
  return arcs;
}

function buildChain(graph, unusedEdges, edge) {
  const isDrivable = (arc) => isArcDrivable(graph, arc);
  const isReverseDrivable = (arc) => isDrivable(reverseArc(arc));
  const arc = getEdgeArcs(edge).find(isDrivable);
  unusedEdges.delete(edge);
  if (arc === undefined) return [];
  const laterArcs = followRoad(graph, unusedEdges, arc, isDrivable);
  const earlierArcs = followRoad(graph, unusedEdges, reverseArc(arc), isReverseDrivable);
  return [...earlierArcs.reverse().map(reverseArc), arc, ...laterArcs];
}

function canStartChain(graph, edge) {
  const { name, refs } = getIdentity(graph, edge);
  return (Boolean(name) || refs.length > 0) && !hasEdgeFlag(graph, edge, EDGE_FLAG.roundabout);
}

/** The paved public roads of `graph`, each as the consecutive drivable arcs of one number or name. */
export function listRoadChains(graph) {
  const edges = Array.from({ length: graph.edgeCount }, (_value, edge) => edge)
    .filter((edge) => isEligibleEdge(graph, edge))
    // A long edge is on the road itself, whereas a short one can be a slip lane with the same name.
    .sort((left, right) => graph.edgeLengthsM[right] - graph.edgeLengthsM[left]);
  const unusedEdges = new Set(edges);
  const chains = [];
  for (const edge of unusedEdges) {
    if (canStartChain(graph, edge)) chains.push(buildChain(graph, unusedEdges, edge));
  }
  return chains;
}
