import { getBearingDeg } from '../geometry/bearing.js';
import { getDistanceM, getPathLengthM } from '../geometry/distance.js';

const BASELINE_MS = 3000;
const MAX_JITTER_M = 150;
const MIN_EXTENT_IN_STEPS = 3;
const MIN_EXTENT_FRACTION = 0.7;

// A parked phone's fixes scatter about one point, so they span little more than one step.
function isJitter(recentFixes, location) {
  const pathLengthM = getPathLengthM([...recentFixes, location]);
  const meanStepM = pathLengthM / recentFixes.length;
  const extentM = Math.max(...recentFixes.map((fix) => getDistanceM(fix, location)));
  const minExtentM = Math.min(meanStepM * MIN_EXTENT_IN_STEPS, pathLengthM * MIN_EXTENT_FRACTION);
  return meanStepM < MAX_JITTER_M && extentM < minExtentM;
}

function findBaselineFix(recentFixes, timestampMs) {
  let index = recentFixes.length - 1;
  while (index > 0 && timestampMs - recentFixes[index].timestampMs < BASELINE_MS) index--;
  return recentFixes[index];
}

/** `{ speedMps, headingDeg }` of `location`, from its displacement since `recentFixes`. */
export function deriveMotion(recentFixes, location) {
  if (recentFixes.length === 0 || isJitter(recentFixes, location)) {
    return { speedMps: 0, headingDeg: null };
  }
  const baselineFix = findBaselineFix(recentFixes, location.timestampMs);
  const elapsedS = (location.timestampMs - baselineFix.timestampMs) / 1000;
  return {
    speedMps: getDistanceM(baselineFix, location) / elapsedS,
    headingDeg: getBearingDeg(baselineFix, location),
  };
}
