import { getDistanceM } from '../geometry/distance.js';

export const GPS_LOSS_S = 10;
/** Up to this interval between two fixes, the path between them is taken as known. */
export const MAX_SHORT_GAP_S = 60;
const MOVING_SPEED_MPS = 3;
const STATIONARY_SPEED_MPS = 1;
const MAX_ACCURACY_M = 50;
const DEFAULT_ACCURACY_M = 10;
const HIGHWAY_SPEED_MPS = 40;
const REACH_FACTOR = 1.5;
const PARKING_AREA_M = 150;

/** Whether `fix` is at moving speed. */
export function isMoving(fix) {
  return fix.speedMps > MOVING_SPEED_MPS;
}

/** Whether `fix` is slow enough to count as parked. */
export function isStationary(fix) {
  return fix.speedMps < STATIONARY_SPEED_MPS;
}

/** The error radius of `fix`, or that of a typical phone when it has none. */
export function getAccuracyM(fix) {
  return fix.accuracyM ?? DEFAULT_ACCURACY_M;
}

/** Whether `fix` is accurate enough to start off-route or to reach a stop. */
export function isAccurate(fix) {
  return getAccuracyM(fix) <= MAX_ACCURACY_M;
}

// Speed is preferred to displacement, because position noise adds to every displacement.
function estimateTravelM(speedMps, elapsedS, displacementM) {
  if (elapsedS <= GPS_LOSS_S) return speedMps * elapsedS;
  if (elapsedS <= MAX_SHORT_GAP_S) return Math.max(speedMps * elapsedS, displacementM);
  return displacementM;
}

/**
 * Measures the step from `previousFix` to `fix`. `travelM` is the probable distance driven and
 * `reachM` the greatest plausible one.
 */
export function measureStep(previousFix, fix) {
  const elapsedS = (fix.timestampMs - previousFix.timestampMs) / 1000;
  const displacementM = getDistanceM(previousFix, fix);
  const speedMps = (previousFix.speedMps + fix.speedMps) / 2;
  const drivableM = Math.max(HIGHWAY_SPEED_MPS, speedMps * REACH_FACTOR) * elapsedS;
  const couldBeParked = !isMoving(previousFix) || elapsedS > MAX_SHORT_GAP_S;
  const wasParked = couldBeParked && displacementM < PARKING_AREA_M;
  const reachM = wasParked ? Math.min(drivableM, PARKING_AREA_M) : drivableM;
  return {
    elapsedS,
    displacementM,
    // Jitter can make one fix look fast, but seldom two in a row.
    isDriven: isMoving(previousFix) && isMoving(fix),
    travelM: estimateTravelM(speedMps, elapsedS, displacementM),
    reachM: Math.max(reachM, displacementM * REACH_FACTOR),
  };
}

/** The step to a first fix on a line, which lies an unknown distance of up to `reachM` along it. */
export function createInitialStep(reachM) {
  return { elapsedS: 0, displacementM: reachM, isDriven: false, travelM: 0, reachM };
}
