/** The empty branch, which is the parent of those that leave the root. */
export const ROOT_BRANCH = 0;
export const NO_BRANCH = -1;

const rankTablesByGraph = new WeakMap();

function getRankTable(graph, isBackward) {
  if (!rankTablesByGraph.has(graph)) {
    const forward = new Uint32Array(graph.nodeCount);
    const backward = new Uint32Array(graph.nodeCount);
    rankTablesByGraph.set(graph, { forward, backward });
  }
  const { forward, backward } = rankTablesByGraph.get(graph);
  return isBackward ? backward : forward;
}

/**
 * The branches of a path tree. A branch is a way between the root and a node. One request creates
 * hundreds of thousands, so a branch is an index into parallel arrays instead of an object.
 * A new table invalidates `findBranch` of the previous one with the same graph and direction.
 */
export class BranchTable {
  constructor(graph, isBackward) {
    this.nodes = [-1];
    this.arcs = [-1];
    this.parents = [NO_BRANCH];
    // Totals from the root. A penalty is the cost that avoided roads add.
    this.costs = [0];
    this.penalties = [0];
    this.lengthsM = [0];
    this.durationsS = [0];
    this.values = [0];
    // The cheapest branch of each reached node. A node's rank is its index in this list.
    this.settledBranches = [];
    this.ranksByNode = getRankTable(graph, isBackward);
  }

  addBranch({ node, arc, parent, cost, penalty, lengthM, durationS, value }) {
    this.nodes.push(node);
    this.arcs.push(arc);
    this.parents.push(parent);
    this.costs.push(cost);
    this.penalties.push(penalty);
    this.lengthsM.push(lengthM);
    this.durationsS.push(durationS);
    this.values.push(value);
    return this.nodes.length - 1;
  }

  settleBranch(branch) {
    this.ranksByNode[this.nodes[branch]] = this.settledBranches.length;
    this.settledBranches.push(branch);
  }

  /** The settled branch of `node`, or NO_BRANCH. A rank left by an earlier table fails the check. */
  findBranch(node) {
    const rank = this.ranksByNode[node];
    if (rank >= this.settledBranches.length) return NO_BRANCH;
    const branch = this.settledBranches[rank];
    return this.nodes[branch] === node ? branch : NO_BRANCH;
  }

  /** The arcs of `branch`, from its node to the root. */
  listArcs(branch) {
    const arcs = [];
    for (let current = branch; current !== ROOT_BRANCH; current = this.parents[current]) {
      arcs.push(this.arcs[current]);
    }
    return arcs;
  }
}
