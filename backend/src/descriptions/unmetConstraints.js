import { getDirectionBearingDeg } from '@cavalcade/core/description/constraints';
import { getBearingDeg, getBearingDeltaDeg } from '@cavalcade/core/geometry/bearing';
import { getBounds, getBoundsCenter } from '@cavalcade/core/geometry/bounds';
import { decodePolyline } from '@cavalcade/core/geometry/polyline';
import { getFlaggedRanges, getRangesLengthM } from '@cavalcade/core/route/ranges';
import { getRepeatedFraction } from './detours.js';
import { hasLengthTarget } from './lengthTarget.js';

const SPAN_FLAGS = {
  motorways: 'isMotorway',
  tolls: 'isToll',
  ferries: 'isFerry',
  unpaved: 'isUnpaved',
};
const MAX_BEARING_ERROR_DEG = 67.5;
// Spoken lengths and positions are approximate, so a smaller miss is not worth a notice.
const MAX_UNREPORTED_ERROR = 0.15;
const MAX_REPEATED_FRACTION = 0.3;

/** How much of `draft` runs on roads of `kind`, which is a value of the parser's `avoid`. */
export function getAvoidedLengthM(draft, kind) {
  return Math.round(getRangesLengthM(getFlaggedRanges(draft, SPAN_FLAGS[kind])));
}

export function isDirectionMet({ direction, start }, draft) {
  if (!direction) return true;
  const center = getBoundsCenter(getBounds(decodePolyline(draft.geometry)));
  const errorDeg = getBearingDeltaDeg(
    getDirectionBearingDeg(direction),
    getBearingDeg(start, center),
  );
  return Math.abs(errorDeg) <= MAX_BEARING_ERROR_DEG;
}

function isMissed(expected, actual) {
  return expected !== null && Math.abs(actual / expected - 1) > MAX_UNREPORTED_ERROR;
}

/** A notice for each constraint of `trip` that `draft` does not meet. */
export function listUnmetConstraints(trip, { draft, venues, unmetRequests }) {
  const { distanceM, durationS, direction } = trip;
  const roadNotices = trip.avoid
    .map((kind) => ({ code: 'roadUnavoidable', kind, distanceM: getAvoidedLengthM(draft, kind) }))
    .filter((notice) => notice.distanceM > 0);
  const venueNotices = venues
    .filter((venue) => venue.isPositionStated && venue.positionError > MAX_UNREPORTED_ERROR)
    .map(({ kind }) => ({ code: 'stopMoved', kind }));
  const expectsCircuit =
    trip.isLoop && !trip.isOutAndBack && (trip.isLoopSaid || hasLengthTarget(trip));
  const isRetraced = expectsCircuit && getRepeatedFraction(draft) > MAX_REPEATED_FRACTION;
  return [
    isMissed(distanceM, draft.distanceM) && { code: 'distanceMissed', distanceM },
    isMissed(durationS, draft.durationS) && { code: 'durationMissed', durationS },
    !isDirectionMet(trip, draft) && { code: 'directionMissed', direction },
    draft.mode === 'loop' && trip.mode !== 'scenic' && { code: 'loopIsScenic' },
    isRetraced && { code: 'roadRepeated' },
    ...roadNotices,
    ...venueNotices,
    ...unmetRequests.map(({ kind }) => ({ code: 'stopNotFound', kind })),
  ].filter(Boolean);
}
