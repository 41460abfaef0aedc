import { hasAnyConstraint } from '@cavalcade/core/description/constraints';
import { parseDescription } from '@cavalcade/core/description/parseDescription';
import { InputError } from '@cavalcade/core/errors';
import { findBestDraft } from '../descriptions/bestDraft.js';
import { hasLengthTarget } from '../descriptions/lengthTarget.js';
import { locatePlaces } from '../descriptions/placeLookup.js';
import { assignNamedStops } from '../descriptions/stopSearch.js';
import { createTitle } from '../descriptions/title.js';
import { listUnmetConstraints } from '../descriptions/unmetConstraints.js';
import { assertAiPlanAvailable } from './entitlements.js';

const DEFAULT_DURATION_S = 90 * 60;

function readConstraints(text) {
  const constraints = parseDescription(text);
  if (hasAnyConstraint(constraints)) return constraints;
  const message = 'text states no place, length, direction, road character or stop';
  throw new InputError('descriptionNotUnderstood', message);
}

/** The length to plan for when neither the text nor its places determine one. */
function getAssumedLength(trip) {
  const isLengthOpen = !trip.destination && (!trip.isLoop || trip.via.length === 0);
  return isLengthOpen && !hasLengthTarget(trip) ? { durationS: DEFAULT_DURATION_S } : null;
}

/** `trip` in the parser's shape, with each place under the name that the map gives it. */
function summarizeTrip(trip) {
  const { start, destination, via, stops } = trip;
  const getPlaceName = (typedName) =>
    [start, ...via, destination].find((place) => place?.typedName === typedName)?.name ?? null;
  return {
    ...trip,
    start: start.name ?? null,
    destination: destination?.name ?? null,
    via: via.map((place) => place.name),
    stops: stops.map((stop) => ({ ...stop, place: getPlaceName(stop.place) })),
  };
}

/**
 * The draft for the drive that `text` describes. It checks the user's quota but does not count the
 * plan: the caller does that with `consumeAiPlan`, in the transaction that stores the reply.
 */
export async function planDescribedDrive(context, actor, { text, origin }, { signal }) {
  await assertAiPlanAvailable(context, actor.userId);
  const { ignored, ...constraints } = readConstraints(text);
  const { notices: placeNotices, ...places } = await locatePlaces(context, constraints, origin);
  const statedTrip = { ...constraints, ...places, mode: constraints.mode ?? 'scenic' };
  const assumedLength = getAssumedLength(statedTrip);
  const { via, openRequests, notices: venueNotices } = await assignNamedStops(context, statedTrip);
  const trip = { ...statedTrip, ...assumedLength, via };
  const result = await findBestDraft(context, trip, openRequests, { signal });
  signal.throwIfAborted();
  return {
    ...result.draft,
    source: 'ai',
    title: createTitle(statedTrip, result.draft),
    understood: summarizeTrip(statedTrip),
    ignored,
    notices: [
      ...placeNotices,
      ...venueNotices,
      ...(assumedLength ? [{ code: 'lengthAssumed', ...assumedLength }] : []),
      ...listUnmetConstraints(statedTrip, result),
    ],
  };
}
