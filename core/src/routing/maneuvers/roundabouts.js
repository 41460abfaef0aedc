import { getBearingDeg, getBearingDeltaDeg } from '../../geometry/bearing.js';
import { getArcHead, reverseArc } from '../../graph/arcs.js';
import { EDGE_FLAG, hasArcFlag } from '../../graph/attributes.js';
import { getPositionPoint } from '../../graph/edgeGeometry.js';
import { getTurnModifier } from './modifiers.js';

// Arms flare where they meet the ring, so their direction is measured over a longer distance.
const ARM_BEARING_DISTANCE_M = 80;

function getArmBearingDeg(graph, arc) {
  return getBearingDeg(
    getPositionPoint(graph, { arc, offsetM: 0 }),
    getPositionPoint(graph, { arc, offsetM: ARM_BEARING_DISTANCE_M }),
  );
}

/**
 * The instruction for the roundabout that `arcs` enters at `arcIndex`. `roadIndex` is the arc that
 * leaves it. If `arcs` ends on the ring, there is no exit number.
 */
export function describeRoundabout(graph, arcs, arcIndex) {
  const isClockwise = hasArcFlag(graph, arcs[arcIndex], EDGE_FLAG.leftHandTraffic);
  let exitNumber = 1;
  for (let index = arcIndex + 1; index < arcs.length; index++) {
    if (!hasArcFlag(graph, arcs[index], EDGE_FLAG.roundabout)) {
      const entryDeg = getArmBearingDeg(graph, reverseArc(arcs[arcIndex - 1])) + 180;
      const angleDeg = getBearingDeltaDeg(entryDeg, getArmBearingDeg(graph, arcs[index]));
      const modifier = getTurnModifier(angleDeg);
      return { type: 'roundabout', modifier, exitNumber, isClockwise, roadIndex: index };
    }
    exitNumber += graph.nodeExitCounts[getArcHead(graph, arcs[index - 1])];
  }
  return { type: 'roundabout', modifier: 'straight', isClockwise };
}
