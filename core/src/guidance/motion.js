import { getBearingDeg } from '../geometry/bearing.js';
import { getDistanceM, getPathLengthM } from '../geometry/distance.js';
import { isStationary } from './fix.js';

const SPARSE_INTERVAL_MS = 3000;
const GAP_IN_INTERVALS = 3;
const MIN_HISTORY_LENGTH = 3;
/** The fixes of a parked phone stay within this distance of each other. */
export const MAX_JITTER_M = 150;
// Just under a whole number, so that three equal steps exceed the baseline.
const BASELINE_IN_STEPS = 2.9;
const BASELINE_FRACTION_OF_PATH = 0.7;
const NO_MOTION = { speedMps: 0, headingDeg: null };

/**
 * The latest of `recentFixes` that is about three mean steps from `location`. Noise lengthens the
 * steps and so the baseline. A parked phone has none: its fixes scatter about one point.
 */
function findBaselineFix(recentFixes, location) {
  const pathLengthM = getPathLengthM([...recentFixes, location]);
  const baselineM = Math.min(
    (pathLengthM / recentFixes.length) * BASELINE_IN_STEPS,
    pathLengthM * BASELINE_FRACTION_OF_PATH,
    MAX_JITTER_M,
  );
  return recentFixes.findLast((fix) => getDistanceM(fix, location) > baselineM);
}

function getSpeedMps(from, to) {
  return (getDistanceM(from, to) * 1000) / (to.timestampMs - from.timestampMs);
}

/** Whether `location` comes after a much longer interval than `recentFixes` had between them. */
export function isAfterGap(recentFixes, location) {
  if (recentFixes.length < 2) return false;
  const [earlierFix, lastFix] = recentFixes.slice(-2);
  const usualIntervalMs = lastFix.timestampMs - earlierFix.timestampMs;
  const intervalMs = location.timestampMs - lastFix.timestampMs;
  return intervalMs > Math.max(SPARSE_INTERVAL_MS, usualIntervalMs * GAP_IN_INTERVALS);
}

/** `{ speedMps, headingDeg }` of `location`, from its displacement since `recentFixes`. */
export function deriveMotion(recentFixes, location) {
  const lastFix = recentFixes.at(-1);
  if (!lastFix) return NO_MOTION;
  const stepSpeedMps = getSpeedMps(lastFix, location);
  // The road can bend in a gap, so the bearing across it is not the heading.
  if (isAfterGap(recentFixes, location) || isStationary({ speedMps: stepSpeedMps })) {
    return { speedMps: stepSpeedMps, headingDeg: null };
  }
  const isSparse = location.timestampMs - lastFix.timestampMs >= SPARSE_INTERVAL_MS;
  if (!isSparse && recentFixes.length < MIN_HISTORY_LENGTH) {
    return { speedMps: lastFix.speedMps, headingDeg: null };
  }
  const baselineFix = findBaselineFix(recentFixes, location);
  if (!baselineFix) return NO_MOTION;
  const origin = isSparse ? lastFix : baselineFix;
  // The baseline reaches back into the drive for some seconds after the car has stopped.
  const recentSpeedMps = getSpeedMps(
    isSparse ? lastFix : recentFixes.at(-MIN_HISTORY_LENGTH),
    location,
  );
  const speedMps = Math.min(getSpeedMps(origin, location), recentSpeedMps);
  return { speedMps, headingDeg: getBearingDeg(origin, location) };
}
