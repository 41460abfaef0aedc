import { getDistanceM } from '@cavalcade/core/geometry/distance';
import { MAX_STOP_NAME_LENGTH } from '@cavalcade/core/schemas/route';
import { cleanText } from '../cleanText.js';
import { createLinkError } from '../importers/links/linkError.js';
import { resolvePlace } from './places.js';

// A match this far from everything else in the link is another place of the same name.
const MAX_MATCH_DISTANCE_M = 2_000_000;
// Map apps allow about 25 stops.
const MAX_LOOKUP_COUNT = 50;

function isLocated(stop) {
  return stop.lat !== undefined;
}

async function requirePlace(context, name, near) {
  const place = await resolvePlace(context, { q: name, near });
  if (!place || (near && getDistanceM(near, place) > MAX_MATCH_DISTANCE_M)) {
    throw createLinkError('unknownPlace', { name: cleanText(name, MAX_STOP_NAME_LENGTH) });
  }
  return place;
}

/** Finds the stops of `link` that have only a name. Returns `{ stops, notices }`. */
export async function locateLinkStops(context, link) {
  const stops = [];
  const names = [];
  for (const stop of link.stops) {
    if (isLocated(stop)) {
      stops.push(stop);
      continue;
    }
    if (names.length === MAX_LOOKUP_COUNT) throw createLinkError('invalidStop');
    const near = stops.at(-1) ?? link.stops.find(isLocated) ?? link.searchCenter;
    const place = await requirePlace(context, stop.name, near);
    stops.push({ ...stop, lat: place.lat, lon: place.lon });
    names.push([place.name, place.detail].filter(Boolean).join(', '));
  }
  const notices = names.length > 0 ? [{ code: 'placesLookedUp', count: names.length, names }] : [];
  return { stops, notices };
}
