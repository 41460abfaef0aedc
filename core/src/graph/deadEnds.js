import { getArcHead, getArcTail, getNodeArcs, reverseArc } from './arcs.js';

/** For each arc, 1 if every road beyond it is a dead end. Found by removing leaves repeatedly. */
export function findDeadEndArcs(sections) {
  const { nodeArcOffsets } = sections;
  const flags = new Uint8Array(sections.arcHeads.length);
  const degrees = nodeArcOffsets
    .subarray(1)
    .map((endIndex, node) => endIndex - nodeArcOffsets[node]);
  for (let leaf = 0; leaf < degrees.length; leaf++) {
    let node = leaf;
    while (degrees[node] === 1) {
      const exitArc = getNodeArcs(sections, node).find((arc) => !flags[arc]);
      flags[reverseArc(exitArc)] = 1;
      degrees[node] = 0;
      node = getArcHead(sections, exitArc);
      degrees[node]--;
    }
  }
  return flags;
}

/** The dead-end arc that ends at `node`, or null. */
function findDeadEndEntry({ arcDeadEndFlags, nodeArcOffsets, outgoingArcs }, node) {
  for (let index = nodeArcOffsets[node]; index < nodeArcOffsets[node + 1]; index++) {
    const arc = reverseArc(outgoingArcs[index]);
    if (arcDeadEndFlags[arc]) return arc;
  }
  return null;
}

/** The dead-end arcs that lead to one of `arcs`. A search for those needs no other dead end. */
export function findDeadEndApproaches(graph, arcs) {
  const approaches = new Set();
  for (const arc of arcs) {
    let entry = findDeadEndEntry(graph, getArcTail(graph, arc));
    while (entry !== null && !approaches.has(entry)) {
      approaches.add(entry);
      entry = findDeadEndEntry(graph, getArcTail(graph, entry));
    }
  }
  return approaches;
}
