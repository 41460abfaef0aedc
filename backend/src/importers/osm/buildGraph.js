import { InputError } from '@cavalcade/core/errors';
import { completeGraph, createGraphBuilder } from '@cavalcade/core/graph/graphBuilder';
import { isBlockingBarrier } from './access.js';
import { createEdgeFactory } from './edges.js';
import { readRoadTags } from './roadTags.js';
import { readTurnRestrictions } from './turnRestrictions.js';
import { createWaySplitter, listCarRoads } from './ways.js';

function indexRoadNodeTags(extract) {
  const roadNodes = extract.taggedNodes.filter(({ tags }) => tags.highway || tags.barrier);
  return new Map(roadNodes.map((node) => [node.id, node.tags]));
}

function buildNetwork(extract) {
  const ways = listCarRoads(extract);
  const tagsByNodeId = indexRoadNodeTags(extract);
  const isBlocked = (id) => tagsByNodeId.has(id) && isBlockingBarrier(tagsByNodeId.get(id));
  const splitWay = createWaySplitter(extract, ways, isBlocked);
  const createEdgeRecord = createEdgeFactory(extract, tagsByNodeId);
  const builder = createGraphBuilder();
  const nodesById = new Map();
  const edgesByWayId = new Map();

  // Each road that meets a blocking barrier ends at a node of its own.
  function resolveNode(id) {
    if (isBlocked(id)) return builder.addNode();
    if (!nodesById.has(id)) {
      const tags = tagsByNodeId.get(id);
      const exitRef = tags?.highway === 'motorway_junction' ? tags.ref : undefined;
      nodesById.set(id, builder.addNode(exitRef));
    }
    return nodesById.get(id);
  }

  for (const way of ways) {
    const road = readRoadTags(way.tags);
    const edges = splitWay(way).map((refs) => {
      const heads = [resolveNode(refs.at(-1)), resolveNode(refs[0])];
      return builder.addEdge(createEdgeRecord(way, road, refs, heads));
    });
    edgesByWayId.set(way.id, edges);
  }

  return {
    topology: builder.buildTopology(),
    findNode: (nodeId) => nodesById.get(nodeId),
    getWayEdges: (wayId) => edgesByWayId.get(wayId) ?? [],
  };
}

/** Builds the road graph of the roads in `extract` that a car can use. */
export function buildGraph(extract) {
  const network = buildNetwork(extract);
  const restrictions = readTurnRestrictions(network, extract.relations);
  const graph = completeGraph(network.topology, { restrictions, hasLandmarks: true });
  if (!graph) throw new InputError('invalidExtract', 'The extract has no road that a car can use');
  return graph;
}
