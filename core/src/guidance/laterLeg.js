import { isEnteringLine, OFF_ROUTE_DISTANCE_M } from './matching.js';
import { findNearestPass } from './nearestPass.js';
import { advanceTrack, createMatchedTrack, hasLeftLine } from './track.js';
import { askQuestion } from './transition.js';

const OFFER_DISTANCE_M = 500;

function findLaterLeg(state, route) {
  const options = { startM: state.progressM, radiusM: OFF_ROUTE_DISTANCE_M };
  const match = findNearestPass(route, state.fix, options);
  if (!isEnteringLine(match)) return null;
  return { entryM: match.progressM, track: createMatchedTrack(match), isDeclined: false };
}

/** Stops following a later leg in `state`, and withdraws the offer to continue there. */
export function clearLaterLeg(state) {
  state.laterLeg = null;
  if (state.question === 'continueFromHere') state.question = null;
}

/** Offers "Continue from here" once the driver has followed a later part of the route for 500 m. */
export function followLaterLeg(transition, step) {
  const { state, route } = transition;
  const { laterLeg } = state;
  if (!laterLeg) {
    state.laterLeg = findLaterLeg(state, route);
    return;
  }
  const track = advanceTrack(laterLeg.track, route.line, state.fix, step);
  if (hasLeftLine(track) || track.isReversing) {
    clearLaterLeg(state);
    return;
  }
  state.laterLeg = { ...laterLeg, track };
  if (!laterLeg.isDeclined && track.progressM - laterLeg.entryM >= OFFER_DISTANCE_M) {
    askQuestion(transition, 'continueFromHere');
  }
}
