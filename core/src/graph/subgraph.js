import { getEdgeArcs } from './arcs.js';
import { readEdgeRecord } from './edgeRecords.js';
import { completeGraph, createGraphBuilder } from './graphBuilder.js';
import { listRestrictions } from './restrictions.js';
import { getText } from './texts.js';

/**
 * A graph of the edges of `graph` that pass `isEdgeIncluded(edge)`, without landmarks; null if
 * none does. It keeps names, turn restrictions and roundabout exit counts.
 */
export function extractSubgraph(graph, isEdgeIncluded) {
  const builder = createGraphBuilder();
  const copiedNodes = new Map();
  const copiedArcs = new Map();

  function copyNode(node) {
    if (!copiedNodes.has(node)) {
      copiedNodes.set(node, builder.addNode(getText(graph, graph.nodeExitRefIds[node])));
    }
    return copiedNodes.get(node);
  }

  for (let edge = 0; edge < graph.edgeCount; edge++) {
    if (!isEdgeIncluded(edge)) continue;
    const record = readEdgeRecord(graph, edge);
    const arcs = record.arcs.map((arc) => ({ ...arc, head: copyNode(arc.head) }));
    const copies = getEdgeArcs(builder.addEdge({ ...record, arcs }));
    getEdgeArcs(edge).forEach((arc, index) => copiedArcs.set(arc, copies[index]));
  }

  // A junction keeps its counts, although some of its roads are left out.
  const topology = builder.buildTopology();
  for (const [node, copy] of copiedNodes) {
    topology.nodeDegrees[copy] = graph.nodeDegrees[node];
    topology.nodeExitCounts[copy] = graph.nodeExitCounts[node];
  }
  const restrictions = listRestrictions(graph)
    .filter((arcs) => arcs.every((arc) => copiedArcs.has(arc)))
    .map((arcs) => arcs.map((arc) => copiedArcs.get(arc)));
  return completeGraph(topology, { restrictions, hasLandmarks: false });
}
