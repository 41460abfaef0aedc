import { InputError } from '@cavalcade/core/errors';
import { sumValues } from '@cavalcade/core/sums';
import { generateCandidates } from './candidates.js';
import { getRepeatedFraction } from './detours.js';
import { getLengthError, hasLengthTarget } from './lengthTarget.js';
import { addRequestedStops } from './stopInsertion.js';
import { getAvoidedLengthM, isDirectionMet } from './unmetConstraints.js';

// A cost of 0.1 equals missing the length by 10%.
const ACCEPTABLE_COST = 0.1;
const UNMET_CONSTRAINT_COST = 0.25;
const GROWTH_WEIGHT = 0.3;
const STOP_POSITION_WEIGHT = 0.5;
const REPEATED_ROAD_WEIGHT = 0.6;
const AVOIDED_ROAD_WEIGHT = 5;

function computeCost(trip, { draft, venues, unmetRequests }, firstCandidate) {
  const growth = hasLengthTarget(trip) ? 0 : draft.distanceM / firstCandidate.distanceM - 1;
  const positionError = Math.max(0, ...venues.map((venue) => venue.positionError));
  const unmetCount = unmetRequests.length + (isDirectionMet(trip, draft) ? 0 : 1);
  const repeatedFraction = trip.isOutAndBack ? 0 : getRepeatedFraction(draft);
  const avoidedKinds = new Set(trip.allowUnpaved ? trip.avoid : [...trip.avoid, 'unpaved']);
  const avoidedM = sumValues([...avoidedKinds], (kind) => getAvoidedLengthM(draft, kind));
  return (
    Math.abs(getLengthError(trip, draft)) +
    GROWTH_WEIGHT * growth +
    STOP_POSITION_WEIGHT * positionError +
    UNMET_CONSTRAINT_COST * unmetCount +
    REPEATED_ROAD_WEIGHT * repeatedFraction +
    (AVOIDED_ROAD_WEIGHT * avoidedM) / draft.distanceM
  );
}

/** The first candidate that fits `trip` and its `stopRequests`, or else the closest: `{ draft, unmetRequests }`. */
export async function findBestDraft(context, trip, stopRequests, options) {
  let best = null;
  let firstCandidate = null;
  for await (const candidate of generateCandidates(context, trip, options)) {
    firstCandidate ??= candidate;
    const result = await addRequestedStops(context, candidate, stopRequests, options);
    const cost = computeCost(trip, result, firstCandidate);
    if (!best || cost < best.cost) best = { ...result, cost };
    if (cost <= ACCEPTABLE_COST) break;
  }
  if (!best) {
    throw new InputError('driveNotFound', 'No town is reachable in the direction that text names');
  }
  return best;
}
