import { getArcHead, getArcLengthM, reverseArc } from '../../graph/arcs.js';
import { listBranchArcs, PENALTY_TOLERANCE } from './pathTree.js';

/** Length of the road after `backward`'s node on which both trees agree. */
function measurePlateauM(forwardTree, backward) {
  let end = backward;
  while (end.parent && forwardTree.get(end.parent.node)?.arc === end.arc) end = end.parent;
  return backward.lengthM - end.lengthM;
}

/**
 * Each distinct path that follows `forwardTree` to some node and `backwardTree` from there, without
 * a needless avoided road. A long `plateauM` marks a real alternative rather than a local detour.
 */
export function listViaPaths(forwardTree, backwardTree) {
  const viaPaths = [];
  let minPenalty = Infinity;
  for (const forward of forwardTree.values()) {
    const backward = backwardTree.get(forward.node);
    if (!backward || backward.arc === reverseArc(forward.arc)) continue;
    const isListed = forward.parent && backwardTree.get(forward.parent.node)?.arc === forward.arc;
    if (isListed) continue;
    minPenalty = Math.min(minPenalty, forward.penalty + backward.penalty);
    viaPaths.push({
      forward,
      backward,
      penalty: forward.penalty + backward.penalty,
      lengthM: forward.lengthM + backward.lengthM,
      durationS: forward.durationS + backward.durationS,
      value: forward.value + backward.value,
      plateauM: measurePlateauM(forwardTree, backward),
    });
  }
  return viaPaths.filter((viaPath) => viaPath.penalty <= minPenalty + 2 * PENALTY_TOLERANCE);
}

/** The arcs of `viaPath` in driving order. */
export function listViaArcs({ forward, backward }) {
  return [...listBranchArcs(forward).reverse(), ...listBranchArcs(backward)];
}

/** The shortest distance after which `arcs` return to a node; Infinity if they never do. */
export function measureShortestCycleM(graph, arcs) {
  const progressByNode = new Map();
  let progressM = 0;
  let shortestM = Infinity;
  // The last arc is driven only in part, so its end is not reached.
  for (const arc of arcs.slice(0, -1)) {
    const node = getArcHead(graph, arc);
    progressM += getArcLengthM(graph, arc);
    shortestM = Math.min(shortestM, progressM - (progressByNode.get(node) ?? -Infinity));
    progressByNode.set(node, progressM);
  }
  return shortestM;
}
