import { InputError } from '@cavalcade/core/errors';
import { findLowerBound } from '@cavalcade/core/graph/binarySearch';
import { Column } from '@cavalcade/core/graph/column';
import { completeGraph, createGraphBuilder } from '@cavalcade/core/graph/graphBuilder';
import { isBlockingBarrier } from './access.js';
import { createEdgeFactory } from './edges.js';
import { isCarRoad, readRoadTags } from './roadTags.js';
import { readTurnRestrictions } from './turnRestrictions.js';

const SORT_ROWS_PER_DEGREE = 20;

/** The car roads of `extract`, row by row, so that a search finds neighbors close in memory. */
function listCarRoads(extract) {
  return extract.ways
    .filter((way) => isCarRoad(way.tags))
    .map((way) => {
      const { lat = 0, lon = 0 } = extract.getNode(way.refs[0]) ?? {};
      return { way, row: Math.floor(lat * SORT_ROWS_PER_DEGREE), lon };
    })
    .sort((left, right) => left.row - right.row || left.lon - right.lon)
    .map(({ way }) => way);
}

/** Returns `isShared(nodeId)`: whether `ways` pass the node more than once. */
function createSharedNodeIndex(ways) {
  const column = new Column(Float64Array);
  for (const way of ways) way.refs.forEach((id) => column.push(id));
  const ids = column.toArray().sort();
  return (id) => ids[findLowerBound(ids, id) + 1] === id;
}

/** The node ids of each edge of `way`. A node that the extract lacks interrupts the way. */
function splitWay(extract, way, isEdgeEnd) {
  const parts = [[]];
  way.refs.forEach((id, index) => {
    if (id === way.refs[index - 1]) return;
    if (!extract.getNode(id)) {
      parts.push([]);
      return;
    }
    parts.at(-1).push(id);
    if (isEdgeEnd(id)) parts.push([id]);
  });
  return parts.filter((refs) => refs.length > 1);
}

function indexRoadNodeTags(extract) {
  const roadNodes = extract.taggedNodes.filter(({ tags }) => tags.highway || tags.barrier);
  return new Map(roadNodes.map((node) => [node.id, node.tags]));
}

function buildNetwork(extract) {
  const ways = listCarRoads(extract);
  const tagsByNodeId = indexRoadNodeTags(extract);
  const isShared = createSharedNodeIndex(ways);
  const isBlocked = (id) => tagsByNodeId.has(id) && isBlockingBarrier(tagsByNodeId.get(id));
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
    const edges = splitWay(extract, way, (id) => isShared(id) || isBlocked(id)).map((refs) => {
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
