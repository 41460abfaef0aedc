import { getArcTail, isArcDrivable } from './arcs.js';
import { EDGE_FLAG, hasArcFlag } from './attributes.js';
import { accumulateCounts } from './offsets.js';

/**
 * The sections that list and count the arcs of each of `nodeCount` nodes. On a roundabout, a
 * node's exit count is the number of roads by which a car can leave the ring there.
 */
export function buildAdjacency(sections, nodeCount) {
  const arcCount = sections.arcHeads.length;
  const nodeDegrees = new Uint32Array(nodeCount);
  const nodeExitCounts = new Uint8Array(nodeCount);
  for (let arc = 0; arc < arcCount; arc++) {
    const node = getArcTail(sections, arc);
    nodeDegrees[node]++;
    if (isArcDrivable(sections, arc) && !hasArcFlag(sections, arc, EDGE_FLAG.roundabout)) {
      nodeExitCounts[node]++;
    }
  }
  const nodeArcOffsets = accumulateCounts(nodeDegrees);
  const nextIndexes = nodeArcOffsets.slice();
  const outgoingArcs = new Uint32Array(arcCount);
  for (let arc = 0; arc < arcCount; arc++) {
    outgoingArcs[nextIndexes[getArcTail(sections, arc)]++] = arc;
  }
  return { nodeArcOffsets, outgoingArcs, nodeDegrees, nodeExitCounts };
}
