import FlatQueue from 'flatqueue';
import { RADIANS_PER_DEGREE } from '../geometry/distance.js';
import { getArcEdge, getArcHead, getEdgeArcs } from './arcs.js';
import { EDGE_FLAG, hasEdgeFlag } from './attributes.js';
import { getNodePoint } from './edgeGeometry.js';

export const LANDMARK_COUNT = 8;
/** Time on a motorway counts this much. The tables include it, which halves a long search. */
export const MOTORWAY_TIME_FACTOR = 1.1;
// Islands need landmarks of their own. A smaller component is searched quickly without any.
const MIN_COMPONENT_NODE_COUNT = 1000;

function groupLargeComponents({ nodeComponents }) {
  const components = [];
  nodeComponents.forEach((component, node) => {
    components[component] ??= [];
    components[component].push(node);
  });
  return components.filter((nodes, rank) => rank === 0 || nodes.length >= MIN_COMPONENT_NODE_COUNT);
}

/** The outermost of `nodes` in each of LANDMARK_COUNT compass directions. */
function findOutermostNodes(sections, nodes) {
  const lonScale = Math.cos(getNodePoint(sections, nodes[0]).lat * RADIANS_PER_DEGREE);
  const extremes = Array.from({ length: LANDMARK_COUNT }, (_, index) => {
    const angleRad = (2 * Math.PI * index) / LANDMARK_COUNT;
    return { north: Math.cos(angleRad), east: Math.sin(angleRad), extent: -Infinity, node: 0 };
  });
  for (const node of nodes) {
    const { lat, lon } = getNodePoint(sections, node);
    for (const extreme of extremes) {
      const extent = lat * extreme.north + lon * lonScale * extreme.east;
      if (extent > extreme.extent) Object.assign(extreme, { extent, node });
    }
  }
  return extremes.map((extreme) => extreme.node);
}

/** Dijkstra's algorithm from `sourceNodes`, ignoring one-way rules. */
function measureCosts(sections, sourceNodes, edgeCosts) {
  const { nodeArcOffsets, outgoingArcs } = sections;
  const costs = new Float64Array(sections.nodeDegrees.length).fill(Infinity);
  const queue = new FlatQueue();
  for (const node of sourceNodes) {
    costs[node] = 0;
    queue.push(node, 0);
  }
  while (queue.length > 0) {
    const queuedCost = queue.peekValue();
    const node = queue.pop();
    if (queuedCost > costs[node]) continue;
    for (let index = nodeArcOffsets[node]; index < nodeArcOffsets[node + 1]; index++) {
      const head = getArcHead(sections, outgoingArcs[index]);
      const cost = queuedCost + edgeCosts[getArcEdge(outgoingArcs[index])];
      if (cost >= costs[head]) continue;
      costs[head] = cost;
      queue.push(head, cost);
    }
  }
  return costs;
}

function buildCostTable(sections, nodesByComponent, edgeCosts) {
  const table = new Float32Array(sections.nodeDegrees.length * LANDMARK_COUNT);
  for (let landmark = 0; landmark < LANDMARK_COUNT; landmark++) {
    const sourceNodes = nodesByComponent.map((nodes) => nodes[landmark]);
    measureCosts(sections, sourceNodes, edgeCosts).forEach((cost, node) => {
      table[node * LANDMARK_COUNT + landmark] = cost;
    });
  }
  return table;
}

/**
 * The sections that hold each node's driving time and distance from the landmarks, at index
 * `node * LANDMARK_COUNT + landmark`. They give the search its lower bounds.
 */
export function buildLandmarks(sections) {
  const nodesByComponent = groupLargeComponents(sections).map((nodes) =>
    findOutermostNodes(sections, nodes),
  );
  const edgeDurationsS = sections.edgeLengthsM.map((_, edge) => {
    const durationS = Math.min(...getEdgeArcs(edge).map((arc) => sections.arcDurationsS[arc]));
    return durationS * (hasEdgeFlag(sections, edge, EDGE_FLAG.motorway) ? MOTORWAY_TIME_FACTOR : 1);
  });
  return {
    landmarkDurationsS: buildCostTable(sections, nodesByComponent, edgeDurationsS),
    landmarkDistancesM: buildCostTable(sections, nodesByComponent, sections.edgeLengthsM),
  };
}
