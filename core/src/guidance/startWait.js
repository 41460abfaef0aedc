import { getDistanceM } from '../geometry/distance.js';
import { getStopDistanceM } from '../route/stops.js';
import { createInitialStep, GPS_LOSS_S, isAccurate } from './fix.js';
import { hasCompatibleHeading } from './matching.js';
import { enterWaiting, leadToRoute } from './phases.js';
import { PARKING_RADIUS_M, PASSING_RADIUS_M } from './stopDetection.js';
import { getNextStop, setStopStatus } from './stopStatuses.js';
import { advanceTrack } from './track.js';
import { emitPrompt } from './transition.js';

const WAIT_DISTANCE_M = 150;
const WAIT_MOVING_S = 120;
const MEETING_AREA_RADIUS_M = 200;
// The prompt of a turn this near the start comes late, so the opening prompt names the turn too.
const FIRST_TURN_DISTANCE_M = 200;

/** Whether `fix` is near enough to the start of `route` to need no road guidance there. */
export function isInMeetingArea(route, fix) {
  return getStopDistanceM(route.stops[0], fix) <= MEETING_AREA_RADIUS_M;
}

function leaveStart(transition) {
  const stop = getNextStop(transition.state, transition.route);
  if (stop.kind === 'start') setStopStatus(transition, stop, 'reached');
}

function advanceStartWait(startWait, track, fix, step) {
  const { origin } = startWait;
  const isAway = step.isDriven && getDistanceM(origin, fix) > WAIT_DISTANCE_M;
  const movingS = startWait.movingS + (isAway ? Math.min(step.elapsedS, GPS_LOSS_S) : 0);
  const originM = startWait.originM ?? track.matchedM;
  return { origin, movingS, originM: step.isDriven ? Math.min(originM, track.matchedM) : originM };
}

/** Handles a fix during start-wait, in which no off-route logic runs. */
export function followStartWait(transition, step) {
  const { state, route } = transition;
  const { fix } = state;
  const track = advanceTrack(state.track, route.line, fix, step);
  const startWait = advanceStartWait(state.startWait, track, fix, step);
  const isDeparting = step.isDriven && track.match !== null && hasCompatibleHeading(track.match);
  if (isDeparting) state.progressM = Math.max(state.progressM, track.matchedM);
  state.track = { ...track, progressM: state.progressM, deviation: null, isReversing: false };
  state.startWait = startWait;

  const hasTravelled = isDeparting && track.matchedM - startWait.originM >= WAIT_DISTANCE_M;
  const hasEnded = isAccurate(fix) && (hasTravelled || startWait.movingS >= WAIT_MOVING_S);
  // A car park can have its exit beyond the start, so driving off counts as having been there.
  if (hasEnded || state.progressM > PASSING_RADIUS_M) leaveStart(transition);
  if (hasEnded) {
    state.phase = 'onRoute';
    state.startWait = null;
  }
}

function emitOpeningPrompt(transition, stop) {
  const distanceM = getStopDistanceM(stop, transition.state.fix);
  if (stop.kind === 'start' && distanceM <= PARKING_RADIUS_M) {
    const { departure, maneuvers } = transition.route;
    const thenManeuver = maneuvers[0]?.progressM <= FIRST_TURN_DISTANCE_M ? maneuvers[0] : null;
    emitPrompt(transition, 'depart', { maneuver: departure, thenManeuver });
  } else {
    emitPrompt(transition, 'approach', { stop, distanceM });
  }
}

/** Handles the first fix: waits at the start, or leads there from further away. */
export function chooseFirstPhase(transition) {
  const { state, route } = transition;
  const stop = getNextStop(state, route);
  emitOpeningPrompt(transition, stop);
  if (stop.kind === 'start' && isInMeetingArea(route, state.fix)) {
    enterWaiting(transition);
    followStartWait(transition, createInitialStep(MEETING_AREA_RADIUS_M));
  } else {
    leadToRoute(transition);
  }
}
