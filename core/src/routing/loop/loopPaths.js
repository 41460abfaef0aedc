import { clampValue } from '../../geometry/clamp.js';
import { EDGE_FLAG, hasArcFlag } from '../../graph/attributes.js';
import { getRangesLengthM } from '../../route/ranges.js';
import { listPathSteps } from '../paths.js';

const MIN_WAYPOINT_COUNT = 3;
const MAX_WAYPOINT_COUNT = 8;
const WAYPOINT_SPACING_M = 40_000;
const NO_STOPPING_FLAGS =
  EDGE_FLAG.motorway | EDGE_FLAG.link | EDGE_FLAG.roundabout | EDGE_FLAG.tunnel | EDGE_FLAG.ferry;

/** `count` evenly spaced `{ arcIndex, offsetM }` on `path`, on roads where a car may stop. */
function distributeWaypoints(graph, path, count) {
  const allSteps = listPathSteps(graph, path).map((step, arcIndex) => ({ ...step, arcIndex }));
  const openSteps = allSteps.filter((step) => !hasArcFlag(graph, step.arc, NO_STOPPING_FLAGS));
  const steps = openSteps.some((step) => step.endM > step.startM) ? openSteps : allSteps;
  const spacingM = getRangesLengthM(steps) / (count + 1);
  const waypoints = [];
  let remainingM = spacingM;
  for (const { arcIndex, startM, endM } of steps) {
    for (; startM + remainingM < endM; remainingM += spacingM) {
      waypoints.push({ arcIndex, offsetM: startM + remainingM });
    }
    remainingM -= endM - startM;
  }
  return waypoints.slice(0, count);
}

/** The paths between the waypoints of `loop`, which starts and ends at one of `startPositions`. */
export function divideLoop(graph, { arcs, lengthM }, startPositions) {
  const getOffsetM = (arc) => startPositions.find((position) => position.arc === arc).offsetM;
  const path = { arcs, startOffsetM: getOffsetM(arcs[0]), endOffsetM: getOffsetM(arcs.at(-1)) };
  const count = Math.floor(lengthM / WAYPOINT_SPACING_M);
  const stops = [
    { arcIndex: 0, offsetM: path.startOffsetM },
    ...distributeWaypoints(graph, path, clampValue(count, MIN_WAYPOINT_COUNT, MAX_WAYPOINT_COUNT)),
    { arcIndex: arcs.length - 1, offsetM: path.endOffsetM },
  ];
  return stops.slice(1).map((stop, index) => ({
    arcs: arcs.slice(stops[index].arcIndex, stop.arcIndex + 1),
    startOffsetM: stops[index].offsetM,
    endOffsetM: stop.offsetM,
  }));
}
