import {
  getArcEdge,
  getArcLengthM,
  getArcTail,
  isOneWayEdge,
  reverseArc,
} from '../../graph/arcs.js';
import { EDGE_FLAG, getRoadLabel, hasArcFlag } from '../../graph/attributes.js';
import { getText } from '../../graph/texts.js';
import { mergeCompoundTurns } from './compoundTurns.js';
import { describeJunction } from './junction.js';
import { describeRoundabout, isRoundaboutEntry } from './roundabouts.js';
import { classifyJunction } from './turns.js';

const MAX_CONNECTOR_LENGTH_M = 100;

/** The instruction at the start of `arcs[arcIndex]`, or null. */
function findInstruction(graph, arcs, arcIndex) {
  const fromArc = arcs[arcIndex - 1];
  const toArc = arcs[arcIndex];
  const isEntering = (flag) => hasArcFlag(graph, toArc, flag) && !hasArcFlag(graph, fromArc, flag);
  if (toArc === reverseArc(fromArc)) {
    const isLeftHand = hasArcFlag(graph, fromArc, EDGE_FLAG.leftHandTraffic);
    return { type: 'uTurn', modifier: isLeftHand ? 'sharpRight' : 'sharpLeft' };
  }
  if (isEntering(EDGE_FLAG.ferry)) return { type: 'ferry', modifier: 'straight' };
  if (isRoundaboutEntry(graph, fromArc)) return describeRoundabout(graph, arcs, arcIndex);
  const isJunction = graph.nodeDegrees[getArcTail(graph, toArc)] > 2;
  const isBend = !isJunction && !(isEntering(EDGE_FLAG.motorway) && isEntering(EDGE_FLAG.link));
  if (isBend || hasArcFlag(graph, toArc, EDGE_FLAG.roundabout | EDGE_FLAG.ferry)) return null;
  return classifyJunction(describeJunction(graph, fromArc, toArc));
}

/** Whether `arc` is a ramp, or a short one-way piece such as the exit lane of a roundabout. */
export function isConnector(graph, arc) {
  if (hasArcFlag(graph, arc, EDGE_FLAG.link)) return true;
  return getArcLengthM(graph, arc) < MAX_CONNECTOR_LENGTH_M && isOneWayEdge(graph, getArcEdge(arc));
}

/** The label of `arcs[roadIndex]`. An unnamed connector takes that of the road that it leads to. */
function findRoadLabel(graph, arcs, roadIndex) {
  for (let index = roadIndex; index < arcs.length; index++) {
    const label = getRoadLabel(graph, getArcEdge(arcs[index]));
    if (label.roadName || label.roadRef || !isConnector(graph, arcs[index])) return label;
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
