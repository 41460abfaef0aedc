import { getArcHead, getEdgeArcs, getNodeArcs, isArcDrivable, reverseArc } from './arcs.js';

const UNASSIGNED = -1;

/** The nodes in the order in which a depth-first search finishes them. */
function listPostorder(sections, nodeCount) {
  const { nodeArcOffsets, outgoingArcs } = sections;
  const nextIndexes = nodeArcOffsets.slice();
  const isVisited = new Uint8Array(nodeCount);
  const postorder = [];
  for (let root = 0; root < nodeCount; root++) {
    if (isVisited[root]) continue;
    const stack = [root];
    while (stack.length > 0) {
      const node = stack[stack.length - 1];
      isVisited[node] = 1;
      if (nextIndexes[node] === nodeArcOffsets[node + 1]) {
        postorder.push(stack.pop());
        continue;
      }
      const arc = outgoingArcs[nextIndexes[node]++];
      const head = getArcHead(sections, arc);
      if (isArcDrivable(sections, arc) && !isVisited[head]) stack.push(head);
    }
  }
  return postorder;
}

/** Gives `label` to every unassigned node that can reach `root`, and returns their count. */
function labelComponent(sections, labels, root, label) {
  const stack = [root];
  let nodeCount = 0;
  labels[root] = label;
  while (stack.length > 0) {
    nodeCount++;
    for (const arc of getNodeArcs(sections, stack.pop())) {
      const neighbor = getArcHead(sections, arc);
      if (labels[neighbor] !== UNASSIGNED || !isArcDrivable(sections, reverseArc(arc))) continue;
      labels[neighbor] = label;
      stack.push(neighbor);
    }
  }
  return nodeCount;
}

/** The strongly connected component of each node (Kosaraju), numbered from the largest. */
export function findComponents(sections, nodeCount) {
  const labels = new Int32Array(nodeCount).fill(UNASSIGNED);
  const sizes = [];
  for (const root of listPostorder(sections, nodeCount).reverse()) {
    if (labels[root] !== UNASSIGNED) continue;
    sizes.push(labelComponent(sections, labels, root, sizes.length));
  }
  const labelsBySize = [...sizes.keys()].sort((left, right) => sizes[right] - sizes[left]);
  const ranks = new Uint32Array(sizes.length);
  labelsBySize.forEach((label, rank) => {
    ranks[label] = rank;
  });
  return labels.map((label) => ranks[label]);
}

/** The component of `edge`. A one-way edge between two components belongs to the smaller. */
export function getEdgeComponent(graph, edge) {
  const [forwardArc, backwardArc] = getEdgeArcs(edge);
  return Math.max(
    graph.nodeComponents[getArcHead(graph, forwardArc)],
    graph.nodeComponents[getArcHead(graph, backwardArc)],
  );
}
