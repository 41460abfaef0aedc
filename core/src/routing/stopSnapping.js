import { getArcEdge, getArcTail, getNodeArcs, isOneWayEdge } from '../graph/arcs.js';
import { EDGE_FLAG, hasEdgeFlag, ROAD_CLASS } from '../graph/attributes.js';
import { getEdgeComponent } from '../graph/components.js';
import { getNodePoint } from '../graph/edgeGeometry.js';
import {
  findNearbyEdges,
  findNearestEdge,
  getEdgePositions,
  getSnapPositions,
  NODE_TOLERANCE_M,
} from '../graph/snapping.js';
import { getAvoidedFlags } from './costModel.js';

export const MAX_SNAP_DISTANCE_M = 2000;
/** A detour shorter than this into a side road is treated as an inexact tap. */
export const MAX_SPUR_LENGTH_M = 30;
const JUNCTION_RADIUS_M = 10;
// A stop on a fragment, such as an unconnected car park, can move this far to the network.
const MAX_RECONNECT_DISTANCE_M = 300;
const COST_PER_DISPLACED_METER_S = 1;

// A stop snaps to such a road only if it is this many times nearer than an ordinary one.
const RESTRICTED_ROAD_WEIGHT = 10;
const UNSUITABLE_ROAD_WEIGHT = 3;

function getSnapWeight(graph, edge, options) {
  if (hasEdgeFlag(graph, edge, EDGE_FLAG.ferry)) return Infinity;
  if (hasEdgeFlag(graph, edge, EDGE_FLAG.restricted)) return RESTRICTED_ROAD_WEIGHT;
  const unsuitableFlags = getAvoidedFlags(options) | EDGE_FLAG.motorway | EDGE_FLAG.tunnel;
  const isUnsuitable =
    hasEdgeFlag(graph, edge, unsuitableFlags) || graph.edgeClasses[edge] === ROAD_CLASS.service;
  return isUnsuitable ? UNSUITABLE_ROAD_WEIGHT : 1;
}

/** The snap of the road that serves a stop at `point` under the route `options`, or null. */
export function snapStop(graph, point, options) {
  const getWeight = (edge) => getSnapWeight(graph, edge, options);
  return findNearestEdge(graph, point, MAX_SNAP_DISTANCE_M, getWeight);
}

/** `snap` if it is in `component`; otherwise a nearby snap of `point` that is, or null. */
export function moveSnapToComponent(graph, point, snap, component, options) {
  const isInComponent = (edge) => getEdgeComponent(graph, edge) === component;
  if (isInComponent(snap.edge)) return snap;
  return findNearestEdge(graph, point, snap.distanceM + MAX_RECONNECT_DISTANCE_M, (edge) =>
    isInComponent(edge) ? getSnapWeight(graph, edge, options) : Infinity,
  );
}

/** The nearer end of the edge of `snap`: `{ node, distanceM, edges }` with the edges that meet there. */
function findNearerNode(graph, snap) {
  const [forward, backward] = getEdgePositions(graph, snap);
  const { arc, offsetM } = forward.offsetM <= backward.offsetM ? forward : backward;
  const node = getArcTail(graph, arc);
  return { node, distanceM: offsetM, edges: Array.from(getNodeArcs(graph, node), getArcEdge) };
}

function getJunctionPositions(graph, { node, edges }) {
  const isArm = (edge) => edges.includes(edge);
  return findNearbyEdges(graph, getNodePoint(graph, node), NODE_TOLERANCE_M, isArm).flatMap(
    (snap) => getSnapPositions(graph, snap),
  );
}

/** The positions at which a route can start or end on `snap`. On a junction, every arm has them. */
export function getEndPositions(graph, snap) {
  const junction = findNearerNode(graph, snap);
  if (junction.distanceM <= JUNCTION_RADIUS_M) return getJunctionPositions(graph, junction);
  return getSnapPositions(graph, snap);
}

/** Whether two edges can be carriageways of one divided road, or parts of one roundabout. */
function areParallelOneWays(graph, edge, otherEdge) {
  const isRoundabout = [edge, otherEdge].some((candidate) =>
    hasEdgeFlag(graph, candidate, EDGE_FLAG.roundabout),
  );
  const isAlike = isRoundabout || graph.edgeClasses[edge] === graph.edgeClasses[otherEdge];
  return isAlike && isOneWayEdge(graph, edge) && isOneWayEdge(graph, otherEdge);
}

/**
 * The positions at which a route can pass a stop at `point`, whose road is `snap`. Other arms of a
 * near junction and the other carriageway are included, at a cost for their extra distance.
 */
export function getPassingPositions(graph, point, snap) {
  const junction = findNearerNode(graph, snap);
  const isAlternative = (edge) =>
    edge === snap.edge ||
    (junction.distanceM <= MAX_SPUR_LENGTH_M && junction.edges.includes(edge)) ||
    areParallelOneWays(graph, snap.edge, edge);
  const snaps = findNearbyEdges(graph, point, snap.distanceM + MAX_SPUR_LENGTH_M, isAlternative);
  return snaps.flatMap((alternative) => {
    const cost = Math.max(0, alternative.distanceM - snap.distanceM) * COST_PER_DISPLACED_METER_S;
    return getEndPositions(graph, alternative).map((position) => ({ ...position, cost }));
  });
}
