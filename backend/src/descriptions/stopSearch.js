// A stop request is an entry of the parser's `stops`: `{ kind, place, fraction?, afterS?, ... }`.
import { getStopPurpose } from '@cavalcade/core/description/constraints';
import { clampValue } from '@cavalcade/core/geometry/clamp';
import { decodeLine, getPointAt } from '@cavalcade/core/geometry/line';
import { projectOntoLine } from '@cavalcade/core/geometry/projection';
import { USUAL_DWELL_S } from '@cavalcade/core/route/dwell';
import { findPlacesNear } from '../services/places.js';

const TOWN_RADIUS_M = 3000;
const MAX_OFF_ROUTE_M = 4000;
const MIN_WINDOW_M = 5000;
// How far from its ideal position a stop may lie, as a fraction of the route.
const STATED_WINDOW_FRACTION = 0.25;
const FREE_WINDOW_FRACTION = 0.5;
// Leaving the route is driven twice and changes the chosen roads.
const OFF_ROUTE_WEIGHT = 8;
const CANDIDATE_COUNT = 150;

/** The fields that make a route stop serve `request`. */
export function getStopDetails({ kind, dwellS }) {
  const purpose = getStopPurpose(kind);
  return { purpose, dwellS: dwellS ?? USUAL_DWELL_S[purpose] };
}

function getStatedFraction({ fraction, afterS, afterM }, draft) {
  if (afterS) return afterS / draft.durationS;
  return afterM ? afterM / draft.distanceM : fraction;
}

/**
 * The place along `draft` that best serves `request`, or null. Its `positionError` is the fraction of
 * the route between its `progressM` and the stated position, or else `defaultFraction`.
 */
export async function findStopAlongRoute(context, draft, request, defaultFraction) {
  const line = decodeLine(draft.geometry);
  const statedFraction = getStatedFraction(request, draft);
  const idealM = clampValue(statedFraction ?? defaultFraction, 0, 1) * line.lengthM;
  const windowFraction =
    statedFraction === undefined ? FREE_WINDOW_FRACTION : STATED_WINDOW_FRACTION;
  const windowM = request.place
    ? MIN_WINDOW_M
    : Math.max(MIN_WINDOW_M, windowFraction * line.lengthM);
  const places = await findPlacesNear(context, {
    kind: request.kind,
    point: getPointAt(line, idealM),
    radiusM: windowM + MAX_OFF_ROUTE_M,
    limit: CANDIDATE_COUNT,
  });
  const searchRange = { startM: idealM - windowM, endM: idealM + windowM };
  const getCost = (place) =>
    Math.abs(place.progressM - idealM) + OFF_ROUTE_WEIGHT * place.distanceM;
  const [venue] = places
    .filter(
      (place) =>
        !draft.stops.some((stop) => stop.markerLat === place.lat && stop.markerLon === place.lon),
    )
    .map((place) => ({ ...place, ...projectOntoLine(line, place, searchRange) }))
    .filter((place) => place.distanceM <= MAX_OFF_ROUTE_M)
    .sort((left, right) => getCost(left) - getCost(right));
  if (!venue) return null;
  const positionError = Math.abs(venue.progressM - idealM) / line.lengthM;
  return { ...venue, positionError, isPositionStated: statedFraction !== undefined };
}

async function findVenue(context, place, { kind }) {
  if (place.kind !== 'town') return place;
  const [venue] = await findPlacesNear(context, {
    kind,
    point: place,
    radiusM: TOWN_RADIUS_M,
    limit: 1,
  });
  return venue;
}

/** Gives a request at the start or destination of `trip` that position. */
function pinToEnd(request, { start, destination }) {
  if (request.place && request.place === destination?.typedName) return { ...request, fraction: 1 };
  if (request.place && request.place === start.typedName) {
    return { ...request, fraction: request.fraction > 0.5 ? 1 : 0 };
  }
  return { ...request, place: null };
}

/**
 * Turns each via town of `trip` with a stop request ("lunch in Hardwick") into a venue of that town.
 * Returns the new `via`, the `openRequests` that remain to be found along the route, and `notices`.
 */
export async function assignNamedStops(context, trip) {
  const via = [];
  const notices = [];
  const openRequests = new Set(trip.stops);
  for (const place of trip.via) {
    const requests = [...openRequests].filter((request) => request.place === place.typedName);
    if (requests.length === 0) via.push(place);
    for (const request of requests) {
      const venue = await findVenue(context, place, request);
      if (!venue) {
        notices.push({ code: 'venueNotFound', kind: request.kind, placeName: place.name });
      }
      via.push({ ...(venue ?? place), stopDetails: getStopDetails(request) });
      openRequests.delete(request);
    }
  }
  return {
    via,
    openRequests: [...openRequests].map((request) => pinToEnd(request, trip)),
    notices,
  };
}
