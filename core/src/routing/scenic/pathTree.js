import FlatQueue from 'flatqueue';
import { getArcEdge, getArcLengthM, isArcDrivable, reverseArc } from '../../graph/arcs.js';
import { ROAD_CLASS } from '../../graph/attributes.js';
import { FORBIDDEN_STATE, getNextState } from '../../graph/restrictions.js';
import { getTurnDurationS, isOpenMainRoad } from '../costModel.js';
import { isSideStreet } from './scenicCosts.js';

// A branch is the cheapest way between a tree's root and `node`: `{ node, arc, parent }` with the
// totals `cost`, `penalty` (for avoided roads), `lengthM`, `durationS` and `value`.

/** Less than entering an avoided road costs, so it only extends a stretch that is unavoidable. */
export const PENALTY_TOLERANCE = 300;
const SIDE_STREET_RADIUS_M = 2000;
// In a dense network, a tree gives up its least important road class after each so many branches.
const BRANCHES_PER_ROAD_CLASS = 8000;
const ROOT_TOTALS = { cost: 0, penalty: 0, lengthM: 0, durationS: 0, value: 0 };

/** Dijkstra's algorithm over nodes, on through roads only. */
class TreeSearch {
  constructor(graph, { costModel, getEdgeValue, isInRange, isBackward = false }) {
    Object.assign(this, { graph, costModel, getEdgeValue, isInRange, isBackward });
    this.branchesByNode = new Map();
    this.queue = new FlatQueue();
    this.maxPenalty = Infinity;
  }

  addBranch(parent, arc, lengthM, turn) {
    const { graph, costModel } = this;
    const totals = parent ?? ROOT_TOTALS;
    const fraction = lengthM / getArcLengthM(graph, arc);
    const branch = {
      node: graph.arcHeads[this.isBackward ? reverseArc(arc) : arc],
      arc,
      parent,
      cost: totals.cost + turn.cost + costModel.getArcCost(arc) * fraction,
      penalty: totals.penalty + turn.penalty + costModel.getArcPenalty(arc) * fraction,
      lengthM: totals.lengthM + lengthM,
      durationS: totals.durationS + turn.durationS + graph.arcDurationsS[arc] * fraction,
      value: totals.value + this.getEdgeValue(getArcEdge(arc)) * lengthM,
    };
    if (branch.penalty <= this.maxPenalty && this.isInRange(branch)) {
      this.queue.push(branch, branch.cost);
    }
  }

  isEdgeSuitable(parent, edge) {
    const isBeyondTown = this.maxPenalty !== Infinity && parent.lengthM > SIDE_STREET_RADIUS_M;
    if (isBeyondTown && isSideStreet(this.graph, edge)) return false;
    const droppedClassCount = Math.floor(this.branchesByNode.size / BRANCHES_PER_ROAD_CLASS);
    const lowestClass = Math.max(ROAD_CLASS.primary, ROAD_CLASS.service - droppedClassCount);
    const roadClass = this.graph.edgeClasses[edge];
    return roadClass <= lowestClass || roadClass === ROAD_CLASS.ferry;
  }

  expandBranch(parent) {
    const { graph, costModel, isBackward } = this;
    const endIndex = graph.nodeArcOffsets[parent.node + 1];
    for (let index = graph.nodeArcOffsets[parent.node]; index < endIndex; index++) {
      const outwardArc = graph.outgoingArcs[index];
      const arc = isBackward ? reverseArc(outwardArc) : outwardArc;
      const fromArc = isBackward ? arc : parent.arc;
      const toArc = isBackward ? parent.arc : arc;
      const isUsable =
        graph.arcDeadEndFlags[outwardArc] === 0 &&
        isArcDrivable(graph, arc) &&
        arc !== reverseArc(parent.arc) &&
        !this.branchesByNode.has(graph.arcHeads[outwardArc]) &&
        this.isEdgeSuitable(parent, getArcEdge(arc)) &&
        getNextState(graph, fromArc, toArc) !== FORBIDDEN_STATE;
      if (!isUsable) continue;
      this.addBranch(parent, arc, getArcLengthM(graph, arc), {
        cost: costModel.getTurnCost(fromArc, toArc),
        penalty: costModel.getEntryPenalty(fromArc, toArc),
        durationS: getTurnDurationS(graph, fromArc, toArc),
      });
    }
  }

  growFrom(positions) {
    for (const { arc, offsetM, cost = 0 } of positions) {
      const lengthM = this.isBackward ? offsetM : getArcLengthM(this.graph, arc) - offsetM;
      this.addBranch(null, arc, lengthM, { cost, penalty: 0, durationS: 0 });
    }
    while (this.queue.length > 0) {
      const branch = this.queue.pop();
      if (this.branchesByNode.has(branch.node) || branch.penalty > this.maxPenalty) continue;
      this.branchesByNode.set(branch.node, branch);
      // Once a main road is reached, there is no need for any further avoided road.
      if (isOpenMainRoad(this.graph, this.costModel, branch.arc)) {
        this.maxPenalty = Math.min(this.maxPenalty, branch.penalty + PENALTY_TOLERANCE);
      }
      this.expandBranch(branch);
    }
    return this.branchesByNode;
  }
}

/**
 * The branch of each node that can be reached from `positions`, or that leads to them if
 * `options.isBackward`. `options.getEdgeValue(edge)` is the value of a metre of that edge, and
 * `options.isInRange(branch)` limits the tree.
 */
export function growPathTree(graph, positions, options) {
  return new TreeSearch(graph, options).growFrom(positions);
}

/** The arcs of `branch`, from its node to the tree's root. */
export function listBranchArcs(branch) {
  const arcs = [];
  for (let current = branch; current; current = current.parent) arcs.push(current.arc);
  return arcs;
}
