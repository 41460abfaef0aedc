import FlatQueue from 'flatqueue';
import { getArcEdge, getArcLengthM, isArcDrivable, reverseArc } from '../../graph/arcs.js';
import { ROAD_CLASS } from '../../graph/attributes.js';
import { FORBIDDEN_STATE, getNextState } from '../../graph/restrictions.js';
import { getTurnDurationS, isOpenMainRoad } from '../costModel.js';
import { BranchTable, NO_BRANCH, ROOT_BRANCH } from './branches.js';
import { isSideStreet } from './scenicCosts.js';

/** Less than entering an avoided road costs, so it only extends a stretch that is unavoidable. */
export const PENALTY_TOLERANCE_S = 300;
const SIDE_STREET_RADIUS_M = 2000;
// In a dense network, a tree gives up its least important road class after each so many branches.
const BRANCHES_PER_ROAD_CLASS = 8000;

/** Dijkstra's algorithm over nodes, on through roads only. */
class TreeSearch {
  constructor(graph, { costModel, getEdgeValue, isInRange, isBackward = false }) {
    Object.assign(this, { graph, costModel, getEdgeValue, isInRange, isBackward });
    this.tree = new BranchTable(graph, isBackward);
    this.queue = new FlatQueue();
    this.maxPenalty = Infinity;
  }

  addBranch(parent, arc, lengthM, turn) {
    const { graph, costModel, tree } = this;
    const node = graph.arcHeads[this.isBackward ? reverseArc(arc) : arc];
    const fraction = lengthM / getArcLengthM(graph, arc);
    const penalty = tree.penalties[parent] + turn.penalty + costModel.getArcPenalty(arc) * fraction;
    const durationS =
      tree.durationsS[parent] + turn.durationS + graph.arcDurationsS[arc] * fraction;
    const isAccepted =
      penalty <= this.maxPenalty && this.isInRange(node, durationS, tree.lengthsM[parent]);
    if (!isAccepted) return;
    const cost = tree.costs[parent] + turn.cost + costModel.getArcCost(arc) * fraction;
    const branch = tree.addBranch({
      node,
      arc,
      parent,
      cost,
      penalty,
      lengthM: tree.lengthsM[parent] + lengthM,
      durationS,
      value: tree.values[parent] + this.getEdgeValue(getArcEdge(arc)) * lengthM,
    });
    this.queue.push(branch, cost);
  }

  isEdgeSuitable(parent, edge) {
    const { graph, tree } = this;
    const isBeyondTown =
      this.maxPenalty !== Infinity && tree.lengthsM[parent] > SIDE_STREET_RADIUS_M;
    if (isBeyondTown && isSideStreet(graph, edge)) return false;
    const droppedClassCount = Math.floor(tree.settledBranches.length / BRANCHES_PER_ROAD_CLASS);
    const lowestClass = Math.max(ROAD_CLASS.primary, ROAD_CLASS.service - droppedClassCount);
    const roadClass = graph.edgeClasses[edge];
    return roadClass <= lowestClass || roadClass === ROAD_CLASS.ferry;
  }

  expandBranch(parent) {
    const { graph, costModel, tree, isBackward } = this;
    const node = tree.nodes[parent];
    const parentArc = tree.arcs[parent];
    for (let index = graph.nodeArcOffsets[node]; index < graph.nodeArcOffsets[node + 1]; index++) {
      const outwardArc = graph.outgoingArcs[index];
      const arc = isBackward ? reverseArc(outwardArc) : outwardArc;
      const fromArc = isBackward ? arc : parentArc;
      const toArc = isBackward ? parentArc : arc;
      const isUsable =
        arc !== reverseArc(parentArc) &&
        graph.arcDeadEndFlags[outwardArc] === 0 &&
        isArcDrivable(graph, arc) &&
        tree.findBranch(graph.arcHeads[outwardArc]) === NO_BRANCH &&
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
    const { graph, tree } = this;
    for (const { arc, offsetM, cost = 0 } of positions) {
      const lengthM = this.isBackward ? offsetM : getArcLengthM(graph, arc) - offsetM;
      this.addBranch(ROOT_BRANCH, arc, lengthM, { cost, penalty: 0, durationS: 0 });
    }
    while (this.queue.length > 0) {
      const branch = this.queue.pop();
      const penalty = tree.penalties[branch];
      if (tree.findBranch(tree.nodes[branch]) !== NO_BRANCH || penalty > this.maxPenalty) continue;
      tree.settleBranch(branch);
      // Once a main road is reached, there is no need for any further avoided road.
      const maxPenalty = penalty + PENALTY_TOLERANCE_S;
      if (
        maxPenalty < this.maxPenalty &&
        isOpenMainRoad(graph, this.costModel, tree.arcs[branch])
      ) {
        this.maxPenalty = maxPenalty;
      }
      this.expandBranch(branch);
    }
    return tree;
  }
}

/**
 * The `BranchTable` of the nodes that can be reached from `positions`, or that lead to them if
 * `options.isBackward`. `options.getEdgeValue(edge)` is the value of a meter of that edge, and
 * `options.isInRange(node, durationS, parentLengthM)` limits the tree.
 */
export function growPathTree(graph, positions, options) {
  return new TreeSearch(graph, options).growFrom(positions);
}
