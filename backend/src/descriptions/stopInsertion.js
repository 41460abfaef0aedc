import { insertStop } from '@cavalcade/core/route/editing';
import { getRouteOptions } from '@cavalcade/core/route/options';
import { planOptionalRoute } from './optionalRoute.js';
import { findStopAlongRoute, getStopDetails } from './stopSearch.js';

/** The directions request for `draft` with `stop` added to the leg that holds `progressM`. */
function createInsertionRequest(draft, stop, progressM) {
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
    const place = await findStopAlongRoute(
      context,
      draft,
      request,
      (index + 1) / (requests.length + 1),
    );
    const stop = place && {
      name: place.name,
      lat: place.lat,
      lon: place.lon,
      ...getStopDetails(request),
    };
    const nextDraft =
      stop &&
      (await planOptionalRoute(
        context,
        createInsertionRequest(draft, stop, place.progressM),
        options,
      ));
    if (nextDraft) venues.push(place);
    else unmetRequests.push(request);
    draft = nextDraft ?? draft;
  }
  return { draft, venues, unmetRequests };
}
