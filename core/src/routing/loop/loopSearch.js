import { getBearingDeg, getBearingDeltaDeg } from '../../geometry/bearing.js';
import { getArcEdge, getArcLengthM, getArcsLengthM } from '../../graph/arcs.js';
import { getNodePoint } from '../../graph/edgeGeometry.js';
import { weightCostModel } from '../costModel.js';
import { growPathTree } from '../scenic/pathTree.js';
import { listViaArcs, listViaPaths } from '../scenic/viaPaths.js';
import { getLengthDefect, getLoopDefect, getRoadValue, hasUTurn } from './loopQuality.js';

const MIN_ATTEMPT_COUNT = 2;
const MAX_ATTEMPT_COUNT = 40;
// Where no loop of about the target length exists, later attempts look farther for the closest.
const ATTEMPTS_PER_REACH = 10;
const MAX_REFINEMENT_COUNT = 8;
// Bounds the work of a request without reading a clock, which would make a seed unrepeatable.
const MAX_BRANCH_COUNT = 130_000;
const ACCEPTABLE_DEFECT = -0.05;

// The way out leaves this far to one side of the loop's direction.
const OUTBOUND_ANGLE_DEG = 30;
const BEARING_SPREAD_PER_ATTEMPT_DEG = 40;
const OUTBOUND_FRACTION = { min: 0.15, max: 0.45 };
const TURN_OFF_FRACTION = 0.8;
const REPLACED_FRACTION = { min: 0.15, max: 0.5 };
// Each of the two trees must reach a little beyond half of the length that is missing.
const TREE_REACH_FRACTION = 0.75;
const REPEATED_ROAD_FACTOR = 8;
const MAX_EVALUATED_COUNT = 25;

const NO_LOOP = { arcs: null, lengthM: 0, defect: Infinity };

function getRandomFraction(plan, { min, max }) {
  return min + (max - min) * plan.getRandom();
}

function chooseBetterLoop(loop, otherLoop) {
  return otherLoop.defect < loop.defect ? otherLoop : loop;
}

function growLoopTree(plan, positions, { usedArcs, maxLengthM, isBackward }) {
  const usedEdges = new Set(usedArcs.map(getArcEdge));
  const getArcFactor = (arc) => (usedEdges.has(getArcEdge(arc)) ? REPEATED_ROAD_FACTOR : 1);
  const tree = growPathTree(plan.graph, positions, {
    costModel: weightCostModel(plan.costModel, getArcFactor),
    getEdgeValue: (edge) => getRoadValue(plan, edge, usedEdges.has(edge)),
    isInRange: (_node, _durationS, parentLengthM) => parentLengthM <= maxLengthM,
    isBackward,
  });
  plan.branchCount += tree.settledBranches.length;
  return tree;
}

/**
 * The best loop that starts with `firstArcs` and ends with `lastArcs`, together `keptLengthM` long.
 * Every junction within reach is tried as the via point of the part between them.
 */
function completeLoop(plan, { firstArcs, lastArcs, keptLengthM }, reachM) {
  const usedArcs = [...firstArcs.slice(1), ...lastArcs.slice(0, -1)];
  const options = { usedArcs, maxLengthM: (reachM - keptLengthM) * TREE_REACH_FRACTION };
  const source = { arc: firstArcs.at(-1), offsetM: getArcLengthM(plan.graph, firstArcs.at(-1)) };
  const targets = lastArcs.length > 0 ? [{ arc: lastArcs[0], offsetM: 0 }] : plan.positions;
  const viaPaths = listViaPaths(
    growLoopTree(plan, [source], options),
    growLoopTree(plan, targets, { ...options, isBackward: true }),
  );
  const loop = viaPaths
    .map((viaPath) => {
      const lengthM = keptLengthM + viaPath.lengthM;
      const lengthDefect = getLengthDefect(lengthM, plan.targetDistanceM);
      return { viaPath, lengthM, estimate: lengthDefect - viaPath.value / plan.targetDistanceM };
    })
    .sort((left, right) => left.estimate - right.estimate)
    .slice(0, MAX_EVALUATED_COUNT)
    .map(({ viaPath, lengthM }) => {
      const arcs = [...firstArcs.slice(0, -1), ...listViaArcs(viaPath), ...lastArcs.slice(1)];
      return { arcs, lengthM, defect: getLoopDefect(plan, { arcs, lengthM }) };
    })
    .filter(({ defect }) => defect !== Infinity)
    .sort((left, right) => left.defect - right.defect)
    .find(({ arcs }) => !hasUTurn(plan.graph, arcs));
  return loop ?? NO_LOOP;
}

/** The branch of `tree` of about `lengthM` on good roads that ends in the direction `bearingDeg`. */
function findOutboundBranch(plan, tree, lengthM, bearingDeg) {
  let best = { branch: null, error: Infinity };
  for (const branch of tree.settledBranches) {
    const roadError = (Math.abs(tree.lengthsM[branch] - lengthM) - tree.values[branch]) / lengthM;
    if (roadError >= best.error) continue;
    const actualDeg = getBearingDeg(plan.start, getNodePoint(plan.graph, tree.nodes[branch]));
    const error = Math.abs(getBearingDeltaDeg(bearingDeg, actualDeg)) / 90 + roadError;
    if (error < best.error) best = { branch, error };
  }
  return best.branch;
}

/** A new loop. Later attempts stray farther from the direction `plan.bearingDeg`. */
function attemptLoop(plan, attemptIndex, reachM) {
  const spreadDeg = (attemptIndex + 1) * BEARING_SPREAD_PER_ATTEMPT_DEG;
  const sideDeg = plan.getRandom() < 0.5 ? -OUTBOUND_ANGLE_DEG : OUTBOUND_ANGLE_DEG;
  const bearingDeg = plan.bearingDeg + sideDeg + (plan.getRandom() - 0.5) * spreadDeg;
  const lengthM = reachM * getRandomFraction(plan, OUTBOUND_FRACTION);
  const tree = growLoopTree(plan, plan.positions, { usedArcs: [], maxLengthM: lengthM });
  let branch = findOutboundBranch(plan, tree, lengthM, bearingDeg);
  // The end of a branch often has no way on, so the loop turns off before it.
  const turnOffM = tree.lengthsM[branch] * TURN_OFF_FRACTION;
  while (tree.lengthsM[tree.parents[branch]] > turnOffM) branch = tree.parents[branch];
  const firstArcs = tree.listArcs(branch).reverse();
  const keptLengthM = tree.lengthsM[branch];
  return completeLoop(plan, { firstArcs, lastArcs: [], keptLengthM }, reachM);
}

/** `loop` with a random part replaced by the way that best completes the target length. */
function replaceLoopPart(plan, { arcs, lengthM }) {
  const innerCount = arcs.length - 2;
  const replacedCount = Math.ceil(innerCount * getRandomFraction(plan, REPLACED_FRACTION));
  const startIndex = 1 + Math.floor((innerCount - replacedCount + 1) * plan.getRandom());
  const endIndex = startIndex + replacedCount;
  const kept = {
    firstArcs: arcs.slice(0, startIndex),
    lastArcs: arcs.slice(endIndex),
    keptLengthM: lengthM - getArcsLengthM(plan.graph, arcs.slice(startIndex, endIndex)),
  };
  return completeLoop(plan, kept, Math.max(lengthM, plan.targetDistanceM));
}

function isSearchComplete(plan, loop) {
  return loop.defect <= ACCEPTABLE_DEFECT || plan.branchCount > MAX_BRANCH_COUNT;
}

function refineLoop(plan, initialLoop) {
  let loop = initialLoop;
  for (let count = 0; count < MAX_REFINEMENT_COUNT && !isSearchComplete(plan, loop); count++) {
    loop = chooseBetterLoop(loop, replaceLoopPart(plan, loop));
  }
  return loop;
}

/**
 * The `{ arcs, lengthM }` of the best loop found, or null. `request` is `{ graph, start, positions,
 * targetDistanceM, bearingDeg, isBearingRequested, costModel, getScore, getRandom }`, where
 * `positions` are those of `start`.
 */
export function searchLoop(request) {
  const plan = { ...request, branchCount: 0 };
  let best = NO_LOOP;
  for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex++) {
    if (best.arcs && attemptIndex >= MIN_ATTEMPT_COUNT && isSearchComplete(plan, best)) break;
    const reachFactor = best.arcs ? 1 : 1 + Math.floor(attemptIndex / ATTEMPTS_PER_REACH);
    const loop = attemptLoop(plan, attemptIndex, plan.targetDistanceM * reachFactor);
    if (loop.arcs) best = chooseBetterLoop(best, refineLoop(plan, loop));
  }
  return best.arcs && best;
}
