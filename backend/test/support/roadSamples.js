import { getDistanceM } from '@cavalcade/core/geometry/distance';
import { getEdgeArcs } from '@cavalcade/core/graph/arcs';
import { EDGE_FLAG, hasEdgeFlag, ROAD_CLASS } from '@cavalcade/core/graph/attributes';
import { getEdgeComponent } from '@cavalcade/core/graph/components';
import { getPositionPoint } from '@cavalcade/core/graph/edgeGeometry';

const LOOP_DISTANCES_M = [20_000, 40_000, 60_000, 100_000, 150_000, 250_000, 400_000];

function isPublicRoad(graph, edge) {
  return (
    getEdgeComponent(graph, edge) === 0 &&
    graph.edgeClasses[edge] < ROAD_CLASS.service &&
    !hasEdgeFlag(graph, edge, EDGE_FLAG.restricted | EDGE_FLAG.motorway)
  );
}

/** A random point on a public road, paved or not, of the largest network of `graph`. */
export function sampleRoadPoint(graph, getRandom) {
  for (;;) {
    const edge = Math.floor(getRandom() * graph.edgeCount);
    if (!isPublicRoad(graph, edge)) continue;
    const [arc] = getEdgeArcs(edge);
    return getPositionPoint(graph, { arc, offsetM: getRandom() * graph.edgeLengthsM[edge] });
  }
}

/** `pairCount` pairs of random road points that are at least `minDistanceM` apart. */
export function sampleRoadPairs(graph, getRandom, { pairCount, minDistanceM = 0 }) {
  const pairs = [];
  while (pairs.length < pairCount) {
    const pair = [sampleRoadPoint(graph, getRandom), sampleRoadPoint(graph, getRandom)];
    if (getDistanceM(...pair) >= minDistanceM) pairs.push(pair);
  }
  return pairs;
}

/** `count` loop requests from random starts, spread evenly over short and long distances. */
export function sampleLoopRequests(graph, getRandom, count) {
  return Array.from({ length: count }, (_, seed) => ({
    start: sampleRoadPoint(graph, getRandom),
    targetDistanceM: LOOP_DISTANCES_M[seed % LOOP_DISTANCES_M.length],
    seed,
  }));
}
