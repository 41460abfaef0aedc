import { getBearingDeg, getBearingDeltaDeg } from '../../geometry/bearing.js';
import { getArcEdge, getArcLengthM, getArcsLengthM } from '../../graph/arcs.js';
import { getNodePoint } from '../../graph/edgeGeometry.js';
import { weightCostModel } from '../costModel.js';
import { growPathTree } from '../scenic/pathTree.js';
import { listViaArcs, listViaPaths } from '../scenic/viaPaths.js';
import { getLengthLoss, getLoopLoss, getRoadValue, hasUTurn } from './loopQuality.js';

const MIN_ATTEMPT_COUNT = 2;
const MAX_ATTEMPT_COUNT = 40;
// Where no loop of about the target length exists, later attempts look farther for the closest.
const ATTEMPTS_PER_REACH = 10;
const MAX_REFINEMENT_COUNT = 8;
// Bounds the work of a request without reading a clock, which would make a seed unrepeatable.
const MAX_BRANCH_COUNT = 130_000;
const ACCEPTABLE_LOSS = -0.05;

// The outbound part leaves this far to one side of the loop's direction.
const OUTBOUND_ANGLE_DEG = 30;
const BEARING_SPREAD_PER_ATTEMPT_DEG = 40;
const OUTBOUND_FRACTION = { min: 0.15, max: 0.45 };
const TURN_OFF_FRACTION = 0.8;
const REPLACED_FRACTION = { min: 0.15, max: 0.5 };
// Each of the two trees must reach a little beyond half of the length that is missing.
const TREE_REACH_FRACTION = 0.75;
const REPEATED_ROAD_FACTOR = 8;
const MAX_EVALUATED_COUNT = 25;

const NO_LOOP = { arcs: null, lengthM: 0, loss: Infinity };

function getRandomFraction(search, { min, max }) {
  return min + (max - min) * search.getRandom();
}

function chooseBetterLoop(loop, otherLoop) {
  return otherLoop.loss < loop.loss ? otherLoop : loop;
}

function growLoopTree(search, positions, { usedArcs, maxLengthM, isBackward }) {
  const usedEdges = new Set(usedArcs.map(getArcEdge));
  const getArcFactor = (arc) => (usedEdges.has(getArcEdge(arc)) ? REPEATED_ROAD_FACTOR : 1);
  const tree = growPathTree(search.graph, positions, {
    costModel: weightCostModel(search.costModel, getArcFactor),
    getEdgeValue: (edge) => getRoadValue(search, edge, usedEdges.has(edge)),
    isInRange: (_node, _durationS, parentLengthM) => parentLengthM <= maxLengthM,
    isBackward,
  });
  search.branchCount += tree.settledBranches.length;
  return tree;
}

/**
 * The best loop that starts with `firstArcs` and ends with `lastArcs`, together `keptLengthM` long.
 * Every junction within reach is tried as the via point of the part between them.
 */
function completeLoop(search, { firstArcs, lastArcs, keptLengthM }, reachM) {
  const usedArcs = [...firstArcs.slice(1), ...lastArcs.slice(0, -1)];
  const options = { usedArcs, maxLengthM: (reachM - keptLengthM) * TREE_REACH_FRACTION };
  const source = { arc: firstArcs.at(-1), offsetM: getArcLengthM(search.graph, firstArcs.at(-1)) };
  const targets = lastArcs.length > 0 ? [{ arc: lastArcs[0], offsetM: 0 }] : search.positions;
  const viaPaths = listViaPaths(
    growLoopTree(search, [source], options),
    growLoopTree(search, targets, { ...options, isBackward: true }),
  );
  const loop = viaPaths
    .map((viaPath) => {
      const lengthM = keptLengthM + viaPath.lengthM;
      const lengthLoss = getLengthLoss(lengthM, search.targetDistanceM);
      return { viaPath, lengthM, estimate: lengthLoss - viaPath.value / search.targetDistanceM };
    })
    .sort((left, right) => left.estimate - right.estimate)
    .slice(0, MAX_EVALUATED_COUNT)
    .map(({ viaPath, lengthM }) => {
      const arcs = [...firstArcs.slice(0, -1), ...listViaArcs(viaPath), ...lastArcs.slice(1)];
      return { arcs, lengthM, loss: getLoopLoss(search, { arcs, lengthM }) };
    })
    .filter(({ loss }) => loss !== Infinity)
    .sort((left, right) => left.loss - right.loss)
    .find(({ arcs }) => !hasUTurn(search.graph, arcs));
  return loop ?? NO_LOOP;
}

/** The branch of `tree` of about `lengthM` on good roads that ends in the direction `bearingDeg`. */
function findOutboundBranch(search, tree, lengthM, bearingDeg) {
  let best = { branch: null, error: Infinity };
  for (const branch of tree.settledBranches) {
    const roadError = (Math.abs(tree.lengthsM[branch] - lengthM) - tree.values[branch]) / lengthM;
    if (roadError >= best.error) continue;
    const actualDeg = getBearingDeg(search.start, getNodePoint(search.graph, tree.nodes[branch]));
    const error = Math.abs(getBearingDeltaDeg(bearingDeg, actualDeg)) / 90 + roadError;
    if (error < best.error) best = { branch, error };
  }
  return best.branch;
}

/** A new loop. Later attempts deviate more from the direction `search.bearingDeg`. */
function attemptLoop(search, attemptIndex, reachM) {
  const spreadDeg = (attemptIndex + 1) * BEARING_SPREAD_PER_ATTEMPT_DEG;
  const sideDeg = search.getRandom() < 0.5 ? -OUTBOUND_ANGLE_DEG : OUTBOUND_ANGLE_DEG;
  const bearingDeg = search.bearingDeg + sideDeg + (search.getRandom() - 0.5) * spreadDeg;
  const lengthM = reachM * getRandomFraction(search, OUTBOUND_FRACTION);
  const tree = growLoopTree(search, search.positions, { usedArcs: [], maxLengthM: lengthM });
  let branch = findOutboundBranch(search, tree, lengthM, bearingDeg);
  // The end of a branch is often a dead end, so the loop turns off before it.
  const turnOffM = tree.lengthsM[branch] * TURN_OFF_FRACTION;
  while (tree.lengthsM[tree.parents[branch]] > turnOffM) branch = tree.parents[branch];
  const firstArcs = tree.listArcs(branch).reverse();
  const keptLengthM = tree.lengthsM[branch];
  return completeLoop(search, { firstArcs, lastArcs: [], keptLengthM }, reachM);
}

/** `loop` with a random part replaced by the way that best completes the target length. */
function replaceLoopPart(search, { arcs, lengthM }) {
  const innerCount = arcs.length - 2;
  const replacedCount = Math.ceil(innerCount * getRandomFraction(search, REPLACED_FRACTION));
  const startIndex = 1 + Math.floor((innerCount - replacedCount + 1) * search.getRandom());
  const endIndex = startIndex + replacedCount;
  const kept = {
    firstArcs: arcs.slice(0, startIndex),
    lastArcs: arcs.slice(endIndex),
    keptLengthM: lengthM - getArcsLengthM(search.graph, arcs.slice(startIndex, endIndex)),
  };
  return completeLoop(search, kept, Math.max(lengthM, search.targetDistanceM));
}

function isSearchComplete(search, loop) {
  return loop.loss <= ACCEPTABLE_LOSS || search.branchCount > MAX_BRANCH_COUNT;
}

function refineLoop(search, initialLoop) {
  let loop = initialLoop;
  for (let count = 0; count < MAX_REFINEMENT_COUNT && !isSearchComplete(search, loop); count++) {
    loop = chooseBetterLoop(loop, replaceLoopPart(search, loop));
  }
  return loop;
}

/**
 * The `{ arcs, lengthM }` of the best loop found, or null. `request` is `{ graph, start, positions,
 * targetDistanceM, bearingDeg, isBearingRequested, costModel, getScore, getRandom }`, where
 * `positions` are those of `start`.
 */
export function searchLoop(request) {
  const search = { ...request, branchCount: 0 };
  let best = NO_LOOP;
  for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex++) {
    if (best.arcs && attemptIndex >= MIN_ATTEMPT_COUNT && isSearchComplete(search, best)) break;
    const reachFactor = best.arcs ? 1 : 1 + Math.floor(attemptIndex / ATTEMPTS_PER_REACH);
    const loop = attemptLoop(search, attemptIndex, search.targetDistanceM * reachFactor);
    if (loop.arcs) best = chooseBetterLoop(best, refineLoop(search, loop));
  }
  return best.arcs && best;
}
