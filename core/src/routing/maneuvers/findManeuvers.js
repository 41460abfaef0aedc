import { getArcEdge, getArcTail, reverseArc } from '../../graph/arcs.js';
import { EDGE_FLAG, getRoadLabel, hasArcFlag } from '../../graph/attributes.js';
import { getText } from '../../graph/texts.js';
import { mergeCompoundTurns } from './compoundTurns.js';
import { describeJunction } from './junction.js';
import { describeRoundabout, isRoundaboutEntry } from './roundabouts.js';
import { classifyJunction } from './turns.js';

/** The instruction at the start of `arcs[arcIndex]`, or null. */
function findInstruction(graph, arcs, arcIndex) {
  const fromArc = arcs[arcIndex - 1];
  const toArc = arcs[arcIndex];
  if (toArc === reverseArc(fromArc)) {
    const isLeftHand = hasArcFlag(graph, fromArc, EDGE_FLAG.leftHandTraffic);
    return { type: 'uTurn', modifier: isLeftHand ? 'sharpRight' : 'sharpLeft' };
  }
  if (hasArcFlag(graph, toArc, EDGE_FLAG.ferry)) {
    return hasArcFlag(graph, fromArc, EDGE_FLAG.ferry)
      ? null
      : { type: 'ferry', modifier: 'straight' };
  }
  if (isRoundaboutEntry(graph, fromArc)) return describeRoundabout(graph, arcs, arcIndex);
  const isBend = graph.nodeDegrees[getArcTail(graph, toArc)] <= 2;
  if (isBend || hasArcFlag(graph, toArc, EDGE_FLAG.roundabout)) return null;
  return classifyJunction(describeJunction(graph, fromArc, toArc));
}

/** The label of `arcs[roadIndex]`. An unnamed ramp takes that of the road that it leads to. */
function findRoadLabel(graph, arcs, roadIndex) {
  for (let index = roadIndex; index < arcs.length; index++) {
    const label = getRoadLabel(graph, getArcEdge(arcs[index]));
    const isLink = hasArcFlag(graph, arcs[index], EDGE_FLAG.link);
    if (label.roadName || label.roadRef || !isLink) return label;
  }
  return {};
}

function addSigns(graph, arcs, { roadIndex, ...instruction }) {
  const maneuver = { ...instruction, ...findRoadLabel(graph, arcs, roadIndex) };
  const destination = getText(graph, graph.arcDestinationIds[arcs[roadIndex]]);
  const exitRef = getText(graph, graph.nodeExitRefIds[getArcTail(graph, arcs[roadIndex])]);
  if (destination) maneuver.destination = destination;
  if (exitRef && hasArcFlag(graph, arcs[roadIndex], EDGE_FLAG.link)) maneuver.exitRef = exitRef;
  return maneuver;
}

/** The maneuvers of driving `arcs` in order. Each is at the start of `arcs[maneuver.arcIndex]`. */
export function findManeuvers(graph, arcs) {
  const instructions = [];
  let arcIndex = 1;
  while (arcIndex < arcs.length) {
    const instruction = findInstruction(graph, arcs, arcIndex);
    const roadIndex = instruction?.roadIndex ?? arcIndex;
    if (instruction) instructions.push({ ...instruction, arcIndex, roadIndex });
    arcIndex = roadIndex + 1;
  }
  return mergeCompoundTurns(graph, arcs, instructions).map((instruction) =>
    addSigns(graph, arcs, instruction),
  );
}
