import { hasCompatibleHeading, OFF_ROUTE_DISTANCE_M } from './matching.js';
import { findNearestPass } from './nearestPass.js';
import { enterOnRoute, leadToRoute } from './phases.js';
import { PASSING_RADIUS_M } from './stopDetection.js';
import {
  getNextStop,
  getSkippableStops,
  getStopsByStatus,
  reachStop,
  setStopStatus,
  skipStops,
} from './stopStatuses.js';
import { createMatchedTrack } from './track.js';

const UNDO_DURATION_MS = 30_000;

/** Whether the next stop of `route` in `state` is one that "Skip stop" applies to. */
export function canSkipStop(state, route) {
  return state.phase !== 'locating' && getNextStop(state, route)?.kind === 'waypoint';
}

/** Skips the next stop. On the route the planned roads stay; a detour is led past the stop. */
export function skipNextStop(transition) {
  const { state, route } = transition;
  if (!canSkipStop(state, route)) return;
  const stop = getNextStop(state, route);
  skipStops(transition, [stop]);
  state.question = null;
  if (state.detour || state.track.isReversing) leadToRoute(transition, stop.progressM);
}

/** The stops that `undoSkip` would restore in `state`. */
export function getUndoableStops({ lastSkip, timestampMs }, route) {
  if (!lastSkip || timestampMs - lastSkip.timestampMs > UNDO_DURATION_MS) return [];
  return route.stops.filter((stop) => lastSkip.stopIds.includes(stop.id));
}

/** Restores the stops of the last skip, and leads back to the first if it is behind. */
export function undoSkip(transition) {
  const { state, route } = transition;
  const stops = getUndoableStops(state, route);
  if (stops.length === 0) return;
  for (const stop of stops) setStopStatus(transition, stop, 'pending');
  if (!state.track || stops[0].progressM < state.progressM) {
    state.progressM = state.lastSkip.progressM;
    if (state.phase !== 'locating') leadToRoute(transition);
  }
  state.lastSkip = null;
}

/** The match at which "Join from here" would enter `route`; null when it is not offered. */
export function findJoinMatch(state, route) {
  if (state.phase !== 'approaching' || getNextStop(state, route).kind !== 'start') return null;
  const match = findNearestPass(route, state.fix);
  const isBetweenEnds = match.progressM > 0 && match.progressM < route.stops.at(-1).progressM;
  return isBetweenEnds ? match : null;
}

/** Joins the route at its nearest point, skipping the stops before it. */
export function joinHere(transition) {
  const { state, route } = transition;
  const match = findJoinMatch(state, route);
  if (!match) return;
  skipStops(transition, getSkippableStops(state, route, match.progressM));
  const isAgainstRoute = match.headingErrorDeg !== null && !hasCompatibleHeading(match);
  if (match.offsetM <= OFF_ROUTE_DISTANCE_M && !isAgainstRoute) {
    enterOnRoute(transition, createMatchedTrack(match));
  } else {
    state.progressM = match.progressM;
    leadToRoute(transition);
  }
}

/** Leads to the pending stop `stopId`, skipping the stops before it. */
export function joinAtStop(transition, { stopId }) {
  const { state, route } = transition;
  const pendingStops = getStopsByStatus(state, route, 'pending');
  const index = pendingStops.findIndex((stop) => stop.id === stopId);
  if (index === -1) return;
  skipStops(transition, pendingStops.slice(0, index));
  state.progressM = pendingStops[index].progressM;
  if (state.phase !== 'locating') leadToRoute(transition);
}

/** The stops that the open question of `state` is about. */
export function getQuestionStops(state, route) {
  if (state.question === 'continueFromHere') {
    return getSkippableStops(state, route, state.laterLeg.track.progressM);
  }
  if (state.question === 'newStopsBehind') return getSkippableStops(state, route, state.progressM);
  const passedM = state.progressM + PASSING_RADIUS_M;
  return getStopsByStatus(state, route, 'pending').filter((stop) => stop.progressM <= passedM);
}

/** Applies the answer `isAccepted` to the open question. */
export function answerQuestion(transition, { isAccepted }) {
  const { state, route } = transition;
  const { question, laterLeg } = state;
  if (!question) return;
  const stops = getQuestionStops(state, route);
  state.question = null;

  if (!isAccepted) {
    if (question === 'continueFromHere') state.laterLeg = { ...laterLeg, isDeclined: true };
    else leadToRoute(transition);
  } else if (question === 'passedStops') {
    for (const stop of stops) reachStop(transition, stop);
  } else {
    skipStops(transition, stops);
    if (question === 'continueFromHere') enterOnRoute(transition, laterLeg.track);
  }
}
