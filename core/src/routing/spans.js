import { getArcEdge } from '../graph/arcs.js';
import { EDGE_FLAG, getRoadLabel, hasArcFlag } from '../graph/attributes.js';

const SPAN_FLAGS =
  EDGE_FLAG.unpaved | EDGE_FLAG.tunnel | EDGE_FLAG.ferry | EDGE_FLAG.toll | EDGE_FLAG.motorway;
// Arrival times assume a constant speed within a span, so a long road is divided.
const MAX_SPAN_DURATION_S = 180;

function haveEqualAttributes(graph, firstArc, secondArc) {
  const first = getArcEdge(firstArc);
  const second = getArcEdge(secondArc);
  return (
    graph.edgeNameIds[first] === graph.edgeNameIds[second] &&
    graph.edgeRefIds[first] === graph.edgeRefIds[second] &&
    (graph.edgeFlags[first] & SPAN_FLAGS) === (graph.edgeFlags[second] & SPAN_FLAGS) &&
    graph.arcSpeedLimitsKph[firstArc] === graph.arcSpeedLimitsKph[secondArc]
  );
}

function createSpan(graph, { arc, endIndex, durationS }) {
  const span = {
    endIndex,
    durationS: Math.round(durationS * 10) / 10,
    ...getRoadLabel(graph, getArcEdge(arc)),
  };
  if (graph.arcSpeedLimitsKph[arc]) span.speedLimitKph = graph.arcSpeedLimitsKph[arc];
  if (hasArcFlag(graph, arc, EDGE_FLAG.unpaved)) span.isUnpaved = true;
  if (hasArcFlag(graph, arc, EDGE_FLAG.tunnel)) span.isTunnel = true;
  if (hasArcFlag(graph, arc, EDGE_FLAG.ferry)) span.isFerry = true;
  if (hasArcFlag(graph, arc, EDGE_FLAG.toll)) span.isToll = true;
  if (hasArcFlag(graph, arc, EDGE_FLAG.motorway)) span.isMotorway = true;
  return span;
}

/** The spans of a leg that consists of `steps`, each `{ arc, endIndex, durationS }`. */
export function buildSpans(graph, steps) {
  const groups = [];
  for (const { arc, endIndex, durationS } of steps) {
    const group = groups.at(-1);
    if (group?.durationS < MAX_SPAN_DURATION_S && haveEqualAttributes(graph, group.arc, arc)) {
      group.endIndex = endIndex;
      group.durationS += durationS;
    } else {
      groups.push({ arc, endIndex, durationS });
    }
  }
  return groups.map((group) => createSpan(graph, group));
}
