import { clampValue } from '../geometry/clamp.js';
import { advanceDeviation } from './deviation.js';
import { GPS_LOSS_S, isAccurate, isMoving, isStationary } from './fix.js';
import { hasCompatibleHeading, matchLocationToRoute } from './matching.js';

export const WINDOW_BEHIND_M = 100;
const WINDOW_MARGIN_M = 50;
/** A shortcut can bypass this many times its own length of the route. */
export const SHORTCUT_FACTOR = 3;
const REVERSE_DISTANCE_M = 100;
const FORWARD_DISTANCE_M = 25;
const MAX_SHIFT_IN_TRAVELS = 1.5;
const MAX_SMOOTHED_INTERVAL_S = 2;
const MAX_HELD_FIX_COUNT = 12;

/** A track is the position of the car along one course, here at `progressM`. */
export function createTrack(progressM) {
  return {
    // Never falls unless `isReversing`, whereas `matchedM` follows every fix and its noise.
    progressM,
    matchedM: progressM,
    // The match of the last fix; null while it is over 40 m from the line.
    match: null,
    unmatchedM: 0,
    heldFixCount: 0,
    deviation: null,
    isReversing: false,
  };
}

/** A track at the position of `match`. */
export function createMatchedTrack(match) {
  return { ...createTrack(match.progressM), match };
}

/** Whether `track` has been away from its line for long enough to count as off-route. */
export function hasLeftLine(track) {
  return track.deviation?.isOffRoute ?? false;
}

// A match behind the progress is more often noise than a U-turn, so the greater one counts.
function getFrontM(track) {
  return Math.max(track.progressM, track.matchedM);
}

function getMatchWindow(track, step) {
  const travelM = track.unmatchedM + step.travelM;
  const reverseM = track.isReversing ? step.travelM : 0;
  return {
    startM: track.matchedM - WINDOW_BEHIND_M - reverseM,
    endM: getFrontM(track) + track.unmatchedM * SHORTCUT_FACTOR + step.reachM + WINDOW_MARGIN_M,
    expectedM: getFrontM(track) + (track.isReversing ? -travelM : travelM),
    toleranceM: travelM + WINDOW_MARGIN_M,
  };
}

// One noisy fix can fit the next leg of a hairpin best. It takes several to move the track there.
function limitShiftM(track, match, step) {
  const isContinuous =
    step.elapsedS <= MAX_SMOOTHED_INTERVAL_S && track.unmatchedM < WINDOW_MARGIN_M;
  if (!isContinuous) return match.progressM;
  const travelM = track.unmatchedM + step.travelM;
  const maxShiftM = Math.max(travelM * MAX_SHIFT_IN_TRAVELS, step.displacementM);
  return clampValue(match.progressM, track.matchedM - maxShiftM, getFrontM(track) + maxShiftM);
}

function detectReversing(track, match, fix, advanceM) {
  if (!isMoving(fix) || !isAccurate(fix)) return track.isReversing;
  if (hasCompatibleHeading(match)) return track.isReversing && advanceM < FORWARD_DISTANCE_M;
  return track.isReversing || advanceM <= -REVERSE_DISTANCE_M;
}

function getProgressM({ progressM }, matchedM, fix, isReversing) {
  // Without this, the jitter of a parked phone would carry progress past a nearby turn.
  if (isStationary(fix) && Math.abs(matchedM - progressM) < WINDOW_MARGIN_M) return progressM;
  return isReversing ? Math.min(progressM, matchedM) : Math.max(progressM, matchedM);
}

function holdTrack(track, fix, step) {
  // A walk around a car park does not widen the window.
  const hasDriven = isMoving(fix) || step.elapsedS > GPS_LOSS_S;
  const unmatchedM = track.unmatchedM + (hasDriven ? step.travelM : 0);
  return { ...track, match: null, unmatchedM, heldFixCount: track.heldFixCount + 1 };
}

// After a gap the window can hold both directions of one road, and only a heading separates them.
// Noise can hide the motion for some seconds, so a derived speed of 0 is not accepted immediately.
function needsHeading(track, fix, step) {
  if (fix.headingDeg !== null) return false;
  const isWindowWide = track.unmatchedM + step.travelM > WINDOW_MARGIN_M;
  const isSpeedReliable = !fix.isSpeedDerived || track.heldFixCount >= MAX_HELD_FIX_COUNT;
  return isWindowWide && !(isStationary(fix) && isSpeedReliable);
}

/** Moves `track` along `line` to `fix`. `step` is the result of `measureStep` for that fix. */
export function advanceTrack(track, line, fix, step) {
  const match = matchLocationToRoute(line, fix, getMatchWindow(track, step));
  if (!match) {
    const deviation = advanceDeviation(track.deviation, fix, step);
    return { ...holdTrack(track, fix, step), deviation };
  }
  if (needsHeading(track, fix, step)) return { ...holdTrack(track, fix, step), deviation: null };

  const matchedM = limitShiftM(track, match, step);
  const isReversing = detectReversing(track, match, fix, matchedM - track.progressM);
  const progressM = getProgressM(track, matchedM, fix, isReversing);
  return { ...createTrack(progressM), matchedM, match, isReversing };
}
