// A target is `{ distanceM, durationS }`. Either can be null, and a distance takes precedence.

// The usual pace on back roads. It gives the first estimate, which a planned draft then corrects.
const ASSUMED_SPEED_MPS = 16;

export function hasLengthTarget({ distanceM, durationS }) {
  return distanceM !== null || durationS !== null;
}

/** The distance that meets `target` at the pace of `draft`, if there is one yet. */
export function getTargetDistanceM(target, draft) {
  const speedMps = draft?.durationS > 0 ? draft.distanceM / draft.durationS : ASSUMED_SPEED_MPS;
  return target.distanceM ?? target.durationS * speedMps;
}

/** The fraction by which `draft` is longer (positive) or shorter than `target`. */
export function getLengthError(target, draft) {
  return hasLengthTarget(target) ? draft.distanceM / getTargetDistanceM(target, draft) - 1 : 0;
}
