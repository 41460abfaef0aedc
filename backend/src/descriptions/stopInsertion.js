import { insertStop } from '@cavalcade/core/route/editing';
import { getRouteOptions } from '@cavalcade/core/route/options';
import { planOptionalRoute } from './optionalRoute.js';
import { findStopAlongRoute, getStopDetails } from './stopSearch.js';

/** The directions request for `draft` with a stop at `venue`, in the leg that passes it. */
function createInsertionRequest(draft, venue, stopRequest) {
  const { name, lat, lon, progressM } = venue;
  const stop = { name, lat, lon, ...getStopDetails(stopRequest) };
  const legIndex = draft.stops.slice(0, -1).findLastIndex((other) => other.progressM <= progressM);
  const section = insertStop(
    {
      stops: draft.stops.slice(legIndex, legIndex + 2),
      // Routing a whole leg of a generated loop again would change its roads and its length.
      legs: [{ ...draft.legs[legIndex], isFixed: draft.mode === 'loop' }],
    },
    stop,
  );
  const sectionLegs = section.legs.map((leg) => leg && { ...leg, isFixed: false });
  return {
    mode: draft.mode,
    ...getRouteOptions(draft),
    stops: draft.stops.toSpliced(legIndex + 1, 0, ...section.stops.slice(1, -1)),
    legs: draft.legs.toSpliced(legIndex, 1, ...sectionLegs),
  };
}

/** Adds a venue for each of the stop `requests` to `baseDraft`: `{ draft, venues, unmetRequests }`. */
export async function addRequestedStops(context, baseDraft, requests, options) {
  let draft = baseDraft;
  const venues = [];
  const unmetRequests = [];
  for (const [index, request] of requests.entries()) {
    const evenFraction = (index + 1) / (requests.length + 1);
    const venue = await findStopAlongRoute(context, draft, request, evenFraction);
    const nextDraft =
      venue &&
      (await planOptionalRoute(context, createInsertionRequest(draft, venue, request), options));
    if (nextDraft) {
      draft = nextDraft;
      venues.push(venue);
    } else {
      unmetRequests.push(request);
    }
  }
  return { draft, venues, unmetRequests };
}
