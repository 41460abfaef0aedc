import {
  getArcEdge,
  getArcHead,
  getNodeArcs,
  getTurnAngleDeg,
  isArcDrivable,
  reverseArc,
} from '../../graph/arcs.js';
import {
  EDGE_FLAG,
  getArcClass,
  hasArcFlag,
  ROAD_CLASS,
  ROAD_REF_SEPARATOR,
} from '../../graph/attributes.js';
import { getText } from '../../graph/texts.js';

function haveCommonRef(graph, firstRefId, secondRefId) {
  if (firstRefId === 0 || secondRefId === 0) return false;
  if (firstRefId === secondRefId) return true;
  const firstRefs = getText(graph, firstRefId).split(ROAD_REF_SEPARATOR);
  const secondRefs = getText(graph, secondRefId).split(ROAD_REF_SEPARATOR);
  return firstRefs.some((ref) => secondRefs.includes(ref));
}

/** Whether `firstArc` and `secondArc` share a name or number, or are alike and have neither. */
export function isSameRoad(graph, firstArc, secondArc) {
  const { edgeClasses, edgeNameIds, edgeRefIds } = graph;
  const first = getArcEdge(firstArc);
  const second = getArcEdge(secondArc);
  if (haveCommonRef(graph, edgeRefIds[first], edgeRefIds[second])) return true;
  if (edgeNameIds[first] !== edgeNameIds[second]) return false;
  const isAlike =
    edgeRefIds[first] === edgeRefIds[second] && edgeClasses[first] === edgeClasses[second];
  return edgeNameIds[first] !== 0 || isAlike;
}

/** Whether two arcs from one node are the same piece of road, which is sometimes mapped twice. */
function isSameArm(graph, arc, otherArc) {
  return (
    getArcHead(graph, arc) === getArcHead(graph, otherArc) &&
    graph.arcBearingsDeg[arc] === graph.arcBearingsDeg[otherArc]
  );
}

function describeArm(graph, fromArc, arc) {
  const roadClass = getArcClass(graph, arc);
  return {
    angleDeg: getTurnAngleDeg(graph, fromArc, arc),
    roadClass,
    isLink: hasArcFlag(graph, arc, EDGE_FLAG.link),
    isMinor: roadClass === ROAD_CLASS.service || hasArcFlag(graph, arc, EDGE_FLAG.restricted),
    isSameRoad: isSameRoad(graph, fromArc, arc),
  };
}

/**
 * The junction between `fromArc` and `toArc` as a driver sees it: the `approach`, the `chosen`
 * arm, and the `alternatives` that could be taken instead.
 */
export function describeJunction(graph, fromArc, toArc) {
  const alternatives = [];
  for (const arc of getNodeArcs(graph, getArcHead(graph, fromArc))) {
    const isDriven = isSameArm(graph, arc, toArc) || isSameArm(graph, arc, reverseArc(fromArc));
    if (!isDriven && isArcDrivable(graph, arc)) alternatives.push(describeArm(graph, fromArc, arc));
  }
  return {
    approach: describeArm(graph, fromArc, fromArc),
    chosen: describeArm(graph, fromArc, toArc),
    alternatives,
  };
}
