import { GPS_LOSS_S, isAccurate, isMoving, isStationary } from './fix.js';
import { hasCompatibleHeading, matchLocationToRoute } from './matching.js';

export const WINDOW_BEHIND_M = 100;
const WINDOW_MARGIN_M = 50;
/** A shortcut can bypass this many times its own length of the route. */
export const SHORTCUT_FACTOR = 3;
const OFF_ROUTE_DURATION_S = 5;
const REVERSE_DISTANCE_M = 100;
const FORWARD_DISTANCE_M = 25;

/** A track is the position of the car along one course, here at `progressM`. */
export function createTrack(progressM) {
  return {
    // Never falls unless `isReversing`, whereas `matchedM` follows every fix and its noise.
    progressM,
    matchedM: progressM,
    // The match of the last fix; null while it is over 40 m from the line.
    match: null,
    unmatchedM: 0,
    deviationS: null,
    isReversing: false,
  };
}

/** A track at the position of `match`. */
export function createMatchedTrack(match) {
  return { ...createTrack(match.progressM), match };
}

/** Whether `track` has been away from its line for long enough to count as off-route. */
export function hasLeftLine(track) {
  return track.deviationS >= OFF_ROUTE_DURATION_S;
}

function getMatchWindow(track, step) {
  const travelM = track.unmatchedM + step.travelM;
  const reverseM = track.isReversing ? step.travelM : 0;
  return {
    startM: track.matchedM - WINDOW_BEHIND_M - reverseM,
    endM: track.matchedM + track.unmatchedM * SHORTCUT_FACTOR + step.reachM + WINDOW_MARGIN_M,
    expectedM: track.matchedM + (track.isReversing ? -travelM : travelM),
    toleranceM: travelM + WINDOW_MARGIN_M,
  };
}

function getDeviationS(track, fix, step) {
  if (!isMoving(fix) || !isAccurate(fix)) return track.deviationS;
  if (track.deviationS === null) return 0;
  // One bad fix at each end of a tunnel must not add up to a departure.
  const isGap = step.elapsedS > GPS_LOSS_S;
  return track.deviationS + (isGap ? OFF_ROUTE_DURATION_S / 2 : step.elapsedS);
}

function detectReversing(track, match, fix) {
  if (!isMoving(fix) || !isAccurate(fix)) return track.isReversing;
  const advanceM = match.progressM - track.progressM;
  if (hasCompatibleHeading(match)) return track.isReversing && advanceM < FORWARD_DISTANCE_M;
  return track.isReversing || advanceM <= -REVERSE_DISTANCE_M;
}

function getProgressM(track, match, fix, isReversing) {
  const advanceM = match.progressM - track.progressM;
  // Without this, the jitter of a parked phone would carry progress past a nearby turn.
  if (isStationary(fix) && Math.abs(advanceM) < WINDOW_MARGIN_M) return track.progressM;
  return track.progressM + (isReversing ? Math.min(0, advanceM) : Math.max(0, advanceM));
}

/** Moves `track` along `line` to `fix`. `step` is the result of `measureStep` for that fix. */
export function advanceTrack(track, line, fix, step) {
  const match = matchLocationToRoute(line, fix, getMatchWindow(track, step));
  if (!match) {
    const unmatchedM = track.unmatchedM + step.travelM;
    return { ...track, match, unmatchedM, deviationS: getDeviationS(track, fix, step) };
  }
  const isReversing = detectReversing(track, match, fix);
  return {
    progressM: getProgressM(track, match, fix, isReversing),
    matchedM: match.progressM,
    match,
    unmatchedM: 0,
    deviationS: null,
    isReversing,
  };
}
