import { getBearingDeltaDeg } from '../geometry/bearing.js';
import { decodeLine } from '../geometry/line.js';
import { getArcLengthM, isArcDrivable } from '../graph/arcs.js';
import { EDGE_FLAG, hasEdgeFlag } from '../graph/attributes.js';
import { findNearbyEdges, findNearestEdge, getSnapPositions } from '../graph/snapping.js';
import { assembleDraft } from '../route/assembleDraft.js';
import { getRouteOptions } from '../route/options.js';
import { createCostModel } from './costModel.js';
import { buildLegs } from './legs.js';
import { traceLine } from './lineTracing.js';
import { findBestPath } from './search.js';
import { listUTurnPositions } from './stopSequence.js';
import { getEndPositions, MAX_SNAP_DISTANCE_M, snapStop } from './stopSnapping.js';

const MIN_STRETCH_LENGTH_M = 5;
const ROUTE_TOLERANCE_M = 15;

// The car can be on any road within this distance beyond the nearest one.
const LOCATION_ERROR_M = 25;
const METERS_PER_HEADING_DEGREE = 0.3;
const MAX_HEADING_ERROR_DEG = 90;

// Going round the block is preferred to turning round, unless it is this much longer.
const JUNCTION_U_TURN_COST_S = 100;
const MID_ROAD_U_TURN_COST_S = 200;
// The driver needs this distance to hear the instruction and slow down.
const U_TURN_LEAD_M = 150;

/** Groups of positions that the car may be at, the most plausible group first. */
function listStartCandidates(graph, location, headingDeg) {
  const isRoad = (edge) => !hasEdgeFlag(graph, edge, EDGE_FLAG.ferry);
  const getWeight = (edge) => (isRoad(edge) ? 1 : Infinity);
  const nearest = findNearestEdge(graph, location, MAX_SNAP_DISTANCE_M, getWeight);
  if (!nearest) return [];
  const snaps = findNearbyEdges(graph, location, nearest.distanceM + LOCATION_ERROR_M, isRoad);
  const undirectedGroups = snaps.map((snap) => getSnapPositions(graph, snap));
  if (headingDeg == null) return undirectedGroups;

  const directedGroups = undirectedGroups
    .flatMap((positions, index) =>
      positions.map((position) => {
        const errorDeg = Math.abs(getBearingDeltaDeg(headingDeg, position.bearingDeg));
        const mismatchM = snaps[index].distanceM + errorDeg * METERS_PER_HEADING_DEGREE;
        return { position, errorDeg, mismatchM };
      }),
    )
    .filter(({ errorDeg }) => errorDeg <= MAX_HEADING_ERROR_DEG)
    .sort((left, right) => left.mismatchM - right.mismatchM)
    .map(({ position }) => [position]);
  return directedGroups.length > 0 ? directedGroups : undirectedGroups;
}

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
  const matches = isStretch ? [...traceLine(graph, line, ROUTE_TOLERANCE_M)] : [];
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
 * Returns `{ geometry, distanceM, durationS, maneuvers, spans, targetProgressM }`, or null.
 */
export function findRejoinPath(graph, request) {
  const { location, headingDeg, targetGeometry, targetStartM } = request;
  const options = getRouteOptions(request);
  const line = decodeLine(targetGeometry);
  const { targets, mode } = findTargets(graph, line, options);
  const costModel = createCostModel(graph, {
    ...options,
    mode,
    uTurnCostS: JUNCTION_U_TURN_COST_S,
  });

  for (const positions of listStartCandidates(graph, location, headingDeg)) {
    const sources = positions.flatMap((start) => [start, ...listUTurnSources(graph, start)]);
    const result = findBestPath(graph, { sources, targets, costModel });
    if (!result) continue;
    const paths = [sources[result.sourceIndex].leadPath, result.path].filter(Boolean);
    const targetProgressM = targetStartM + targets[result.targetIndex].progressM;
    return { ...describePaths(graph, paths, location), targetProgressM };
  }
  return null;
}
