import { decodeLine } from '../geometry/line.js';
import { getArcEdge, getArcLengthM, isArcDrivable, reverseArc } from '../graph/arcs.js';
import { getEdgeComponent } from '../graph/components.js';
import { assembleDraft } from '../route/assembleDraft.js';
import { getRouteOptions } from '../route/options.js';
import { locateCar } from './carLocation.js';
import { createCostModel } from './costModel.js';
import { buildLegs } from './legs.js';
import { traceLine } from './lineTracing.js';
import { findBestPath } from './search.js';
import { listUTurnPositions } from './stopSequence.js';
import { getEndPositions, snapStop } from './stopSnapping.js';

const MIN_STRETCH_LENGTH_M = 5;
const MAX_STRETCH_LENGTH_M = 500_000;
const ROUTE_TOLERANCE_M = 15;

// Going round the block is preferred to turning round, unless it is this much longer.
const JUNCTION_U_TURN_COST_S = 100;
const MID_ROAD_U_TURN_COST_S = 200;
// The driver needs this distance to hear the instruction and slow down.
const U_TURN_LEAD_M = 150;

/** Sources that turn round a little ahead of `position`. `leadPath` is the way to that point. */
function listUTurnSources(graph, { arc, offsetM }) {
  const turnOffsetM = offsetM + U_TURN_LEAD_M;
  if (turnOffsetM >= getArcLengthM(graph, arc)) return [];
  const leadPath = { arcs: [arc], startOffsetM: offsetM, endOffsetM: turnOffsetM };
  return listUTurnPositions(graph, { arc, offsetM: turnOffsetM }, MID_ROAD_U_TURN_COST_S).map(
    (source) => ({ ...source, leadPath }),
  );
}

/** The positions, each with its `progressM` on `line`, and the routing mode that leads to them. */
function findTargets(graph, line, options) {
  const isStretch = line.lengthM >= MIN_STRETCH_LENGTH_M;
  const matches = isStretch
    ? [...traceLine(graph, line, ROUTE_TOLERANCE_M, MAX_STRETCH_LENGTH_M)]
    : [];
  const targets = matches.filter((match) => isArcDrivable(graph, match.arc));
  if (targets.length > 0) return { targets, mode: 'shortest' };

  // A single point, such as the meeting place, can be hours away, so time counts there.
  const snap = snapStop(graph, line.points[0], options);
  const positions = snap ? getEndPositions(graph, snap) : [];
  return {
    targets: positions.map((position) => ({ ...position, progressM: 0 })),
    mode: 'balanced',
  };
}

/** `query` without the targets and turns that lie beyond `closure`. The car can be on that road. */
function applyClosure(graph, query, closure) {
  const [barrier] = closure ? locateCar(graph, closure, () => true) : [];
  if (!barrier) return query;
  const { targets, costModel } = query;
  function getTurnCost(fromArc, toArc) {
    const isClosed = fromArc === barrier.arc || toArc === reverseArc(barrier.arc);
    return isClosed ? Infinity : costModel.getTurnCost(fromArc, toArc);
  }
  return {
    targets: targets.filter((target) => target.arc !== barrier.arc),
    costModel: { ...costModel, getTurnCost },
  };
}

function describePaths(graph, paths, location) {
  const legs = buildLegs(graph, paths);
  const stops = Array.from({ length: legs.length + 1 }, () => location);
  const { geometry, distanceM, durationS, maneuvers, spans } = assembleDraft({ stops, legs });
  return { geometry, distanceM, durationS, maneuvers, spans };
}

/**
 * The way by road from `request.location`, leaving in `request.headingDeg` if it is known, to the
 * nearest point of the polyline `request.targetGeometry`, arriving in that line's direction. The
 * line starts at the route progress `request.targetStartM`; a single point has no direction.
 * The path does not pass the optional `request.closure`.
 * Returns `{ geometry, distanceM, durationS, maneuvers, spans, targetProgressM }`, or null.
 */
export function findRejoinPath(graph, request) {
  const { location, headingDeg, targetGeometry, targetStartM } = request;
  const options = getRouteOptions(request);
  const line = decodeLine(targetGeometry);
  const { targets, mode } = findTargets(graph, line, options);
  if (targets.length === 0) return null;
  const costModel = createCostModel(graph, {
    ...options,
    mode,
    uTurnCostS: JUNCTION_U_TURN_COST_S,
  });
  const query = applyClosure(graph, { targets, costModel }, request.closure);

  // If the car's own road is not connected in the map, the nearest connected one serves.
  const component = getEdgeComponent(graph, getArcEdge(targets[0].arc));
  const roadFilters = [() => true, (edge) => getEdgeComponent(graph, edge) === component];
  for (const isEdgeAccepted of roadFilters) {
    const positions = locateCar(graph, { location, headingDeg }, isEdgeAccepted);
    const sources = positions.flatMap((start) => [start, ...listUTurnSources(graph, start)]);
    const result = findBestPath(graph, { ...query, sources });
    if (!result) continue;
    const paths = [sources[result.sourceIndex].leadPath, result.path].filter(Boolean);
    const targetProgressM = targetStartM + query.targets[result.targetIndex].progressM;
    return { ...describePaths(graph, paths, location), targetProgressM };
  }
  return null;
}
