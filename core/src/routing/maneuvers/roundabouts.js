import { getBearingDeg, getBearingDeltaDeg } from '../../geometry/bearing.js';
import {
  getArcHead,
  getArcLengthM,
  getNodeArcs,
  getTurnAngleDeg,
  isArcDrivable,
  reverseArc,
} from '../../graph/arcs.js';
import { EDGE_FLAG, hasArcFlag } from '../../graph/attributes.js';
import { getPositionPoint } from '../../graph/edgeGeometry.js';
import { getTurnModifier } from './modifiers.js';

// Arms flare where they meet the ring, so their direction is measured over a longer distance.
const ARM_BEARING_DISTANCE_M = 80;
const EXIT_AHEAD_MAX_DEG = 100;
const MAX_RING_DUPLICATE_M = 10;

function getArmBearingDeg(graph, arc) {
  return getBearingDeg(
    getPositionPoint(graph, { arc, offsetM: 0 }),
    getPositionPoint(graph, { arc, offsetM: ARM_BEARING_DISTANCE_M }),
  );
}

/** The exits ahead that share the node of `entryArc`. The way back is not one of them. */
function countExitsAtEntry(graph, entryArc) {
  return getNodeArcs(graph, getArcHead(graph, entryArc)).filter(
    (arc) =>
      isArcDrivable(graph, arc) &&
      !hasArcFlag(graph, arc, EDGE_FLAG.roundabout) &&
      Math.abs(getTurnAngleDeg(graph, entryArc, arc)) < EXIT_AHEAD_MAX_DEG,
  ).length;
}

/** Whether `arc` ends at a roundabout from outside it. */
export function isRoundaboutEntry(graph, arc) {
  const isOnRing = (candidate) => hasArcFlag(graph, candidate, EDGE_FLAG.roundabout);
  return !isOnRing(arc) && getNodeArcs(graph, getArcHead(graph, arc)).some(isOnRing);
}

/** Whether `arcs[index]` is on the ring, or on a piece of an arm that is drawn over the ring. */
function isCircling(graph, arcs, index) {
  if (hasArcFlag(graph, arcs[index], EDGE_FLAG.roundabout)) return true;
  return (
    index + 1 < arcs.length &&
    hasArcFlag(graph, arcs[index + 1], EDGE_FLAG.roundabout) &&
    getArcLengthM(graph, arcs[index]) < MAX_RING_DUPLICATE_M
  );
}

/**
 * The instruction for the roundabout that `arcs` enters at `arcIndex`. `roadIndex` is the arc that
 * leaves it. If `arcs` ends on the ring, there is no exit number.
 */
export function describeRoundabout(graph, arcs, arcIndex) {
  const isClockwise = hasArcFlag(graph, arcs[arcIndex], EDGE_FLAG.leftHandTraffic);
  let exitNumber = 1;
  for (let index = arcIndex; index < arcs.length; index++) {
    if (!isCircling(graph, arcs, index)) {
      const entryDeg = getArmBearingDeg(graph, reverseArc(arcs[arcIndex - 1])) + 180;
      const angleDeg = getBearingDeltaDeg(entryDeg, getArmBearingDeg(graph, arcs[index]));
      const modifier = getTurnModifier(angleDeg);
      return { type: 'roundabout', modifier, exitNumber, isClockwise, roadIndex: index };
    }
    exitNumber +=
      index === arcIndex
        ? countExitsAtEntry(graph, arcs[index - 1])
        : graph.nodeExitCounts[getArcHead(graph, arcs[index - 1])];
  }
  return { type: 'roundabout', modifier: 'straight', isClockwise };
}
