import FlatQueue from 'flatqueue';
import { countStates } from '../graph/restrictions.js';

export const NO_PARENT = -1;

/**
 * The cost and parent of each state that a search has reached. An entry counts only if it carries
 * the current search's number, so starting a search clears nothing.
 */
class SearchTree {
  constructor(stateCount) {
    this.costs = new Float64Array(stateCount);
    this.parents = new Int32Array(stateCount);
    this.searchNumbers = new Uint32Array(stateCount);
    this.isSettled = new Uint8Array(stateCount);
    this.searchNumber = 0;
    this.queue = new FlatQueue();
  }

  /** Whether reaching `state` at `cost` is better than what the search has found. */
  isImprovement(state, cost) {
    if (this.searchNumbers[state] !== this.searchNumber) return true;
    return cost < this.costs[state] && !this.isSettled[state];
  }

  addState(state, parent, cost, estimatedRemainingCost) {
    this.searchNumbers[state] = this.searchNumber;
    this.costs[state] = cost;
    this.parents[state] = parent;
    this.isSettled[state] = 0;
    this.queue.push(state, cost + estimatedRemainingCost);
  }

  /** Removes and returns the most promising state; null if none can cost less than `costLimit`. */
  settleNextState(costLimit) {
    while (this.queue.length > 0 && this.queue.peekValue() < costLimit) {
      const state = this.queue.pop();
      if (this.isSettled[state]) continue;
      this.isSettled[state] = 1;
      return state;
    }
    return null;
  }

  /** The states from a source to `lastState`. */
  listStates(lastState) {
    const states = [];
    for (let state = lastState; state !== NO_PARENT; state = this.parents[state]) {
      states.push(state);
    }
    return states.reverse();
  }
}

const treesByGraph = new WeakMap();

/** An empty search tree for `graph`. It reuses the memory of, and so ends, the previous search. */
export function startSearchTree(graph) {
  if (!treesByGraph.has(graph)) treesByGraph.set(graph, new SearchTree(countStates(graph)));
  const tree = treesByGraph.get(graph);
  tree.searchNumber++;
  tree.queue.clear();
  return tree;
}
