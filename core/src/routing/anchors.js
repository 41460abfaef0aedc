import { getArcEdge } from '../graph/arcs.js';
import { getEdgeComponent } from '../graph/components.js';
import { getStopMarker } from '../route/stops.js';
import { createOutsideRoadDataError } from './stopErrors.js';
import { listUTurnPositions } from './stopSequence.js';
import {
  getEndPositions,
  getPassingPositions,
  moveSnapToComponent,
  snapStop,
} from './stopSnapping.js';

// A group can turn round where it parks, but a shaping point is meant to be driven through.
const STOP_U_TURN_COST_S = 120;
const SHAPING_POINT_U_TURN_COST_S = 300;

function getUTurnCostS(stop) {
  return stop.isShapingPoint ? SHAPING_POINT_U_TURN_COST_S : STOP_U_TURN_COST_S;
}

/** The anchor of a stop where a kept leg ends or starts, in the direction of `position`. */
function createPinnedAnchor(graph, stop, position) {
  const uTurnCostS = getUTurnCostS(stop);
  return {
    positions: [position, ...listUTurnPositions(graph, position, uTurnCostS)],
    component: getEdgeComponent(graph, getArcEdge(position.arc)),
    uTurnCostS,
  };
}

function snapPoints(graph, request, firstIndex, points) {
  return points.map((point, index) => {
    const snap = snapStop(graph, point, request);
    if (!snap) throw createOutsideRoadDataError(request.stops, firstIndex + index);
    return snap;
  });
}

/** `snaps` moved onto the largest road network among them, where that is near. */
function reconnectSnaps(graph, request, points, snaps) {
  const component = Math.min(...snaps.map((snap) => getEdgeComponent(graph, snap.edge)));
  return snaps.map(
    (snap, index) => moveSnapToComponent(graph, points[index], snap, component, request) ?? snap,
  );
}

/**
 * An anchor, with its road `component`, for each stop of `request` from `run.firstIndex` to
 * `run.lastIndex`. `run.before` and `run.after` locate the kept legs that pin the two ends, if any.
 * With `run.isReconnecting`, a stop on an unconnected fragment moves to the road beside it.
 */
export function createAnchors(
  graph,
  request,
  { firstIndex, lastIndex, before, after, isReconnecting },
) {
  const stops = request.stops.slice(firstIndex, lastIndex + 1);
  const points = stops.map(getStopMarker);
  if (before) points[0] = before.point;
  if (after) points[points.length - 1] = after.point;

  const nearestSnaps = snapPoints(graph, request, firstIndex, points);
  const snaps = isReconnecting
    ? reconnectSnaps(graph, request, points, nearestSnaps)
    : nearestSnaps;
  return snaps.map((snap, index) => {
    const isFirst = index === 0;
    const isLast = index === stops.length - 1;
    if (isFirst && before?.overlap) {
      const { arcs, endOffsetM } = before.overlap;
      return createPinnedAnchor(graph, stops[index], { arc: arcs.at(-1), offsetM: endOffsetM });
    }
    if (isLast && after?.overlap) {
      const { arcs, startOffsetM } = after.overlap;
      return createPinnedAnchor(graph, stops[index], { arc: arcs[0], offsetM: startOffsetM });
    }
    const positions =
      isFirst || isLast
        ? getEndPositions(graph, snap)
        : getPassingPositions(graph, points[index], snap);
    const component = getEdgeComponent(graph, snap.edge);
    return { positions, component, uTurnCostS: getUTurnCostS(stops[index]) };
  });
}
