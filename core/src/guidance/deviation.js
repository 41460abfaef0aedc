import { getDistanceM } from '../geometry/distance.js';
import { GPS_LOSS_S, isAccurate, isMoving } from './fix.js';
import { MAX_JITTER_M } from './motion.js';

const OFF_ROUTE_DURATION_S = 5;
const MIN_DISPLACEMENT_FRACTION = 0.5;

// A derived speed stays high for some seconds after the car has parked. The steps of a car that
// drives add up to a displacement, whereas those of jitter cancel out.
function isMotionConfirmed(origin, pathLengthM, fix) {
  if (!fix.isSpeedDerived) return true;
  const minDisplacementM = Math.min(pathLengthM * MIN_DISPLACEMENT_FRACTION, MAX_JITTER_M);
  return getDistanceM(origin, fix) >= minDisplacementM;
}

/**
 * Adds `fix`, which is over 40 m from the line, and its `step` to `deviation`, which is null at
 * first. `isOffRoute` becomes true after 5 s at moving speed.
 */
export function advanceDeviation(deviation, fix, step) {
  if (!isMoving(fix) || !isAccurate(fix)) return deviation;
  if (!deviation) {
    const origin = { lat: fix.lat, lon: fix.lon };
    return { origin, durationS: 0, pathLengthM: 0, isOffRoute: false };
  }
  if (!step.isDriven) return deviation;

  // One bad fix at each end of a tunnel must not add up to a departure.
  const isGap = step.elapsedS > GPS_LOSS_S;
  const { origin } = deviation;
  const durationS = deviation.durationS + (isGap ? OFF_ROUTE_DURATION_S / 2 : step.elapsedS);
  const pathLengthM = deviation.pathLengthM + step.displacementM;
  const isOffRoute =
    durationS >= OFF_ROUTE_DURATION_S && isMotionConfirmed(origin, pathLengthM, fix);
  return { origin, durationS, pathLengthM, isOffRoute };
}
