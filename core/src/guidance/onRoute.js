import { recordTurnaround } from './closure.js';
import { findManeuverIndex } from './course.js';
import { isAccurate } from './fix.js';
import { clearLaterLeg, followLaterLeg } from './laterLeg.js';
import { enterOffRoute, leadToRoute } from './phases.js';
import { findSkippedStopAhead, getNextStop } from './stopStatuses.js';
import { advanceTrack, hasLeftLine } from './track.js';
import { recoverLaggingTrack } from './trackRecovery.js';
import { askQuestion, emitEffect } from './transition.js';

// Drivers turn round within this distance of a stop to park, or of a planned U-turn to make it.
const TURNAROUND_RANGE_M = 200;
const MISSED_STOP_DISTANCE_M = 100;

function isNearTurnaround(route, progressM) {
  const nearbyManeuvers = route.maneuvers.slice(
    findManeuverIndex(route, progressM - TURNAROUND_RANGE_M),
    findManeuverIndex(route, progressM + TURNAROUND_RANGE_M),
  );
  return (
    nearbyManeuvers.some((maneuver) => maneuver.type === 'uTurn') ||
    route.stops.some((stop) => Math.abs(stop.progressM - progressM) <= TURNAROUND_RANGE_M)
  );
}

function handleReversing(transition, step) {
  const { state, route } = transition;
  const skippedStop = findSkippedStopAhead(state, route);
  if (skippedStop) {
    leadToRoute(transition, skippedStop.progressM);
    return;
  }
  state.maneuverPrompt = null;
  followLaterLeg(transition, step);
  const isReturningToStop = getNextStop(state, route).progressM < state.progressM;
  if (state.isWrongDirection || isReturningToStop) return;
  if (isNearTurnaround(route, state.progressM)) return;
  state.isWrongDirection = true;
  emitEffect(transition, 'wrongDirection');
}

/** Handles a fix on the route: moves progress, and detects a departure or a wrong direction. */
export function followRoute(transition, step) {
  const { state, route } = transition;
  state.track = advanceTrack(state.track, route.line, state.fix, step);
  recoverLaggingTrack(transition);
  recordTurnaround(state, state.track);
  state.progressM = state.track.progressM;
  if (hasLeftLine(state.track)) {
    enterOffRoute(transition);
  } else if (state.track.isReversing) {
    handleReversing(transition, step);
  } else {
    state.isWrongDirection = false;
    clearLaterLeg(state);
  }
}

/** Asks about a pending stop that is behind the car, since guidance itself never skips one. */
export function updateMissedStopQuestion(transition) {
  const { state, route } = transition;
  if (state.question === 'continueFromHere' || !isAccurate(state.fix)) return;
  const behindM = state.progressM - getNextStop(state, route).progressM;
  if (behindM > MISSED_STOP_DISTANCE_M) askQuestion(transition, 'passedStops');
  if (behindM <= 0) state.question = null;
}
