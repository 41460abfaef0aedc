import { getDistanceM } from '../geometry/distance.js';
import { getBearingAt, getPointAt } from '../geometry/line.js';
import { projectOntoLine } from '../geometry/projection.js';
import { isEnteringLine, matchLocationToRoute } from './matching.js';
import { enterOnRoute, enterWaiting, leadToRoute } from './phases.js';
import { isInMeetingArea } from './startWait.js';
import { getSkippableStops } from './stopStatuses.js';
import { createMatchedTrack } from './track.js';
import { askQuestion, emitEffect } from './transition.js';

// A stop that an edit moves further than this has to be visited again.
const SAME_STOP_DISTANCE_M = 300;

function findPreviousIndex(previousRoute, stop) {
  return previousRoute.stops.findIndex(
    (previousStop) =>
      previousStop.id === stop.id && getDistanceM(previousStop, stop) <= SAME_STOP_DISTANCE_M,
  );
}

/** The stretch of the new route that holds the car, bounded by stops that both versions share. */
function getRematchWindow(state, route, previousRoute) {
  const window = { startM: 0, endM: route.line.lengthM, expectedM: state.progressM };
  for (const stop of route.stops) {
    const previousStop = previousRoute.stops[findPreviousIndex(previousRoute, stop)];
    if (!previousStop) continue;
    if (previousStop.progressM > state.progressM) {
      window.endM = stop.progressM;
      break;
    }
    window.startM = stop.progressM;
    window.expectedM = stop.progressM + state.progressM - previousStop.progressM;
  }
  return { ...window, toleranceM: route.line.lengthM };
}

function carryStopStatuses(state, route, previousRoute) {
  return route.stops.map((stop) => {
    if (stop.kind === 'start') return state.stopStatuses[0];
    if (stop.kind === 'destination') return 'pending';
    return state.stopStatuses[findPreviousIndex(previousRoute, stop)] ?? 'pending';
  });
}

function restartFromMeetingPlace(transition) {
  const { state, route } = transition;
  state.stopStatuses = route.stops.map(() => 'pending');
  state.progressM = 0;
  if (state.phase === 'locating') return;
  if (isInMeetingArea(route, state.fix)) enterWaiting(transition);
  else leadToRoute(transition);
}

function rematchProgress(transition, previousRoute) {
  const { state, route } = transition;
  const window = getRematchWindow(state, route, previousRoute);
  const position = {
    ...getPointAt(previousRoute.line, state.progressM),
    headingDeg: getBearingAt(previousRoute.line, state.progressM),
  };
  const match = matchLocationToRoute(route.line, position, window);
  state.stopStatuses = carryStopStatuses(state, route, previousRoute);
  state.progressM = (match ?? projectOntoLine(route.line, position, window)).progressM;

  if (state.phase === 'locating') return;
  if (state.detour || !isEnteringLine(match)) leadToRoute(transition);
  else if (state.phase === 'waiting') enterWaiting(transition);
  else enterOnRoute(transition, createMatchedTrack(match));
}

/** Moves the state of `transition` from `previousRoute` to its route, a newer version. */
export function switchRoute(transition, { previousRoute }) {
  const { state, route } = transition;
  const hasDeparted = state.progressM > 0 && state.stopStatuses[0] !== 'pending';
  if (state.phase === 'arrived') {
    state.stopStatuses = carryStopStatuses(state, route, previousRoute).map((status) =>
      status === 'pending' ? 'reached' : status,
    );
    state.progressM = route.line.lengthM;
  } else if (hasDeparted) {
    rematchProgress(transition, previousRoute);
  } else {
    restartFromMeetingPlace(transition);
  }

  state.routeVersion = route.version;
  state.stopSample = null;
  state.parkedSinceMs = null;
  state.lastSkip = null;
  state.turnaroundM = null;
  if (findPreviousIndex(previousRoute, route.stops.at(-1)) === -1) state.destinationSide = null;
  emitEffect(transition, 'routeChanged', { routeVersion: state.routeVersion });
  if (getSkippableStops(state, route, state.progressM).length > 0) {
    askQuestion(transition, 'newStopsBehind');
  }
}
