import { getArcLengthM, reverseArc } from '../graph/arcs.js';
import { findDeadEndApproaches } from '../graph/deadEnds.js';
import {
  FORBIDDEN_STATE,
  getNextState,
  getStateArc,
  hasRestrictions,
} from '../graph/restrictions.js';
import { groupItems } from '../groupItems.js';
import { createHeuristic } from './heuristic.js';
import { NO_PARENT, startSearchTree } from './searchTree.js';

/** A-star over arcs, so that turns have costs and restrictions. A state's cost is at its arc's end. */
class PathSearch {
  constructor(graph, { sources, targets, costModel, maxCost = Infinity, costMargin = Infinity }) {
    this.graph = graph;
    this.sources = sources;
    this.targets = targets;
    this.costModel = costModel;
    this.costMargin = costMargin;
    this.costLimit = maxCost;
    this.tree = startSearchTree(graph);
    this.estimateCost = createHeuristic(graph, costModel, targets);
    this.targetIndexesByArc = groupItems(targets.keys(), (index) => targets[index].arc);
    this.deadEndApproaches = findDeadEndApproaches(graph, this.targetIndexesByArc.keys());
    this.sourceIndexesByState = new Map();
    this.arrivals = targets.map(() => null);
  }

  getPartialCost(arc, lengthM) {
    return (this.costModel.getArcCost(arc) * lengthM) / getArcLengthM(this.graph, arc);
  }

  /** Records the targets on `arc` beyond `startM`, which the given state reaches at `startCost`. */
  reachTargets(arc, startM, startCost, { state, parent, sourceIndex }) {
    for (const index of this.targetIndexesByArc.get(arc)) {
      const { offsetM, cost: targetCost = 0 } = this.targets[index];
      if (offsetM < startM) continue;
      const cost = startCost + this.getPartialCost(arc, offsetM - startM) + targetCost;
      if (cost >= (this.arrivals[index]?.cost ?? Infinity)) continue;
      this.arrivals[index] = { state, parent, sourceIndex, cost };
      this.costLimit = Math.min(this.costLimit, cost + this.costMargin);
    }
    if (this.arrivals.every(Boolean)) {
      const highestCost = Math.max(...this.arrivals.map((arrival) => arrival.cost));
      this.costLimit = Math.min(this.costLimit, highestCost);
    }
  }

  addSource({ arc, offsetM, cost = 0, state = arc }, sourceIndex) {
    if (this.costModel.getArcCost(arc) === Infinity) return;
    if (this.targetIndexesByArc.has(arc)) {
      this.reachTargets(arc, offsetM, cost, { state, parent: NO_PARENT, sourceIndex });
    }
    const endCost = cost + this.getPartialCost(arc, getArcLengthM(this.graph, arc) - offsetM);
    if (!this.tree.isImprovement(state, endCost)) return;
    this.tree.addState(state, NO_PARENT, endCost, this.estimateCost(arc));
    this.sourceIndexesByState.set(state, sourceIndex);
  }

  /** Whether `arc` only leads back to where `state` has been. After a restricted turn that can help. */
  isNeedlessReturn(state, fromArc, arc) {
    const { graph, tree } = this;
    if (arc === reverseArc(fromArc)) {
      return tree.parents[state] !== NO_PARENT && !hasRestrictions(graph, tree.parents[state]);
    }
    const isDeadEnd = graph.arcDeadEndFlags[arc] === 1 && !this.deadEndApproaches.has(arc);
    return isDeadEnd && !hasRestrictions(graph, state);
  }

  expandState(parent) {
    const { graph, costModel, tree } = this;
    const fromArc = getStateArc(graph, parent);
    const node = graph.arcHeads[fromArc];
    for (let index = graph.nodeArcOffsets[node]; index < graph.nodeArcOffsets[node + 1]; index++) {
      const arc = graph.outgoingArcs[index];
      const isTarget = this.targetIndexesByArc.has(arc);
      if (!isTarget && this.isNeedlessReturn(parent, fromArc, arc)) continue;
      const state = getNextState(graph, parent, arc);
      if (state === FORBIDDEN_STATE) continue;
      if (!isTarget && !tree.isImprovement(state, tree.costs[parent])) continue;
      const arcCost = costModel.getArcCost(arc);
      if (arcCost === Infinity) continue;
      const startCost = tree.costs[parent] + costModel.getTurnCost(fromArc, arc);
      if (isTarget) this.reachTargets(arc, 0, startCost, { state, parent, sourceIndex: null });
      if (tree.isImprovement(state, startCost + arcCost)) {
        tree.addState(state, parent, startCost + arcCost, this.estimateCost(arc));
      }
    }
  }

  createResult(arrival, targetIndex) {
    if (!arrival || arrival.cost > this.costLimit) return null;
    const states = this.tree.listStates(arrival.parent);
    states.push(arrival.state);
    const sourceIndex = arrival.sourceIndex ?? this.sourceIndexesByState.get(states[0]);
    const path = {
      arcs: states.map((state) => getStateArc(this.graph, state)),
      startOffsetM: this.sources[sourceIndex].offsetM,
      endOffsetM: this.targets[targetIndex].offsetM,
    };
    return { cost: arrival.cost, state: arrival.state, sourceIndex, targetIndex, path };
  }

  findResults() {
    this.sources.forEach((source, index) => this.addSource(source, index));
    let state = this.tree.settleNextState(this.costLimit);
    while (state !== null) {
      this.expandState(state);
      state = this.tree.settleNextState(this.costLimit);
    }
    return this.arrivals.map((arrival, index) => this.createResult(arrival, index));
  }
}

/**
 * The cheapest way from any of `query.sources` to each of `query.targets` under `query.costModel`.
 * Both are positions, `{ arc, offsetM }`, with an optional extra `cost`. Each target gets
 * `{ cost, state, sourceIndex, targetIndex, path: { arcs, startOffsetM, endOffsetM } }`, or null if
 * it costs more than `query.maxCost`, or `query.costMargin` more than the cheapest target.
 * A source that continues an earlier result takes its `state`, which carries turn restrictions on.
 */
export function findPaths(graph, query) {
  return query.targets.length > 0 ? new PathSearch(graph, query).findResults() : [];
}

/** The cheapest result of `findPaths` for `query`, or null. Ties go to the first target. */
export function findBestPath(graph, query) {
  return findPaths(graph, { ...query, costMargin: 0 }).find(Boolean) ?? null;
}
