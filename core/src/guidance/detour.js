import { isAccurate, isStationary } from './fix.js';
import { followLaterLeg } from './laterLeg.js';
import { isEnteringLine, matchLocationToRoute } from './matching.js';
import { enterOnRoute, enterWaiting } from './phases.js';
import { followRejoinPath } from './rejoinPath.js';
import { findRejoinTarget } from './rejoinTarget.js';
import { isInMeetingArea } from './startWait.js';
import { getNextStop } from './stopStatuses.js';
import { createMatchedTrack, WINDOW_BEHIND_M } from './track.js';

const ENTRY_FIX_COUNT = 2;
const SAME_ROAD_TOLERANCE_M = 8;

function matchRejoinRange(state, route) {
  const { startM, endM } = findRejoinTarget(state, route);
  const departureM = Math.min(state.progressM, startM);
  return matchLocationToRoute(route.line, state.fix, {
    startM: departureM - WINDOW_BEHIND_M,
    endM,
    expectedM: state.detour.path?.targetProgressM ?? departureM,
    toleranceM: endM - departureM + WINDOW_BEHIND_M,
  });
}

// A rejoin path can run beside the route, on a ramp or the next hairpin, well before joining it.
function isNearerToPath({ track }, routeMatch) {
  return Boolean(track?.match) && track.match.offsetM < routeMatch.offsetM - SAME_ROAD_TOLERANCE_M;
}

function detectReturn(transition) {
  const { state, route } = transition;
  if (isStationary(state.fix)) return;
  const match = matchRejoinRange(state, route);
  const isEntering = isEnteringLine(match) && !isNearerToPath(state.detour, match);
  const entryFixCount = isEntering ? state.detour.entryFixCount + 1 : 0;
  if (entryFixCount >= ENTRY_FIX_COUNT) enterOnRoute(transition, createMatchedTrack(match));
  else state.detour = { ...state.detour, entryFixCount };
}

// A car on its path is guided to the start itself. One that parks or leaves it nearby has arrived.
function detectMeetingArea(transition) {
  const { state, route } = transition;
  const isOnPath = Boolean(state.detour.track?.match) && !isStationary(state.fix);
  if (!isOnPath && isInMeetingArea(route, state.fix)) enterWaiting(transition);
}

/** Handles a fix away from the route: follows the rejoin path and detects the return. */
export function followDetour(transition, step) {
  const { state, route } = transition;
  const drivenM = state.detour.drivenM + step.travelM;
  state.detour = followRejoinPath({ ...state.detour, drivenM }, state.fix, step);
  followLaterLeg(transition, step);
  if (!isAccurate(state.fix)) return;
  if (getNextStop(state, route).kind === 'start') detectMeetingArea(transition);
  else detectReturn(transition);
}
