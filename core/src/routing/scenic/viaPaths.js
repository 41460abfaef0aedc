import { getArcHead, getArcLengthM, reverseArc } from '../../graph/arcs.js';
import { NO_BRANCH, ROOT_BRANCH } from './branches.js';
import { PENALTY_TOLERANCE_S } from './pathTree.js';

/** Whether `otherTree` also uses the last arc of `branch` in `tree`. */
function isArcShared(tree, branch, otherTree) {
  const parent = tree.parents[branch];
  if (parent === ROOT_BRANCH) return false;
  const otherBranch = otherTree.findBranch(tree.nodes[parent]);
  return otherBranch !== NO_BRANCH && otherTree.arcs[otherBranch] === tree.arcs[branch];
}

/** Length of the road after the node of the branch `backward` on which both trees agree. */
function measurePlateauM(forwardTree, backwardTree, backward) {
  let end = backward;
  while (isArcShared(backwardTree, end, forwardTree)) end = backwardTree.parents[end];
  return backwardTree.lengthsM[backward] - backwardTree.lengthsM[end];
}

/**
 * Each distinct path that follows `forwardTree` to some node and `backwardTree` from there, without
 * a needless avoided road. A long `plateauM` marks a real alternative rather than a local detour.
 */
export function listViaPaths(forwardTree, backwardTree) {
  const viaPaths = [];
  let minPenalty = Infinity;
  for (const forward of forwardTree.settledBranches) {
    const backward = backwardTree.findBranch(forwardTree.nodes[forward]);
    if (backward === NO_BRANCH) continue;
    const isUTurn = backwardTree.arcs[backward] === reverseArc(forwardTree.arcs[forward]);
    // A path along a shared arc is already listed for the node before that arc.
    if (isUTurn || isArcShared(forwardTree, forward, backwardTree)) continue;
    const penalty = forwardTree.penalties[forward] + backwardTree.penalties[backward];
    minPenalty = Math.min(minPenalty, penalty);
    viaPaths.push({
      forwardTree,
      backwardTree,
      forward,
      backward,
      penalty,
      lengthM: forwardTree.lengthsM[forward] + backwardTree.lengthsM[backward],
      durationS: forwardTree.durationsS[forward] + backwardTree.durationsS[backward],
      value: forwardTree.values[forward] + backwardTree.values[backward],
      plateauM: measurePlateauM(forwardTree, backwardTree, backward),
    });
  }
  return viaPaths.filter((viaPath) => viaPath.penalty <= minPenalty + 2 * PENALTY_TOLERANCE_S);
}

/** The arcs of `viaPath` in driving order. */
export function listViaArcs({ forwardTree, backwardTree, forward, backward }) {
  return forwardTree.listArcs(forward).reverse().concat(backwardTree.listArcs(backward));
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
