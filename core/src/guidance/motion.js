import { getBearingDeg } from '../geometry/bearing.js';
import { getDistanceM, getPathLengthM } from '../geometry/distance.js';
import { isStationary } from './fix.js';

const SPARSE_INTERVAL_MS = 3000;
const MAX_JITTER_M = 150;
const BASELINE_IN_STEPS = 2.9;
const BASELINE_FRACTION_OF_PATH = 0.7;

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

/** `{ speedMps, headingDeg }` of `location`, from its displacement since `recentFixes`. */
export function deriveMotion(recentFixes, location) {
  const baselineFix = findBaselineFix(recentFixes, location);
  if (!baselineFix) return { speedMps: 0, headingDeg: null };
  // The last step alone is used when it is long, or when it shows that the car has just stopped.
  const lastFix = recentFixes.at(-1);
  const isSparse = location.timestampMs - lastFix.timestampMs >= SPARSE_INTERVAL_MS;
  const hasStopped = isStationary({ speedMps: getSpeedMps(lastFix, location) });
  const origin = isSparse || hasStopped ? lastFix : baselineFix;
  return { speedMps: getSpeedMps(origin, location), headingDeg: getBearingDeg(origin, location) };
}
