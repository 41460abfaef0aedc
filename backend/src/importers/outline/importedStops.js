import { selectEvenly } from '@cavalcade/core/geometry/sampling';
import {
  MAX_DWELL_S,
  MAX_STOP_COUNT,
  MAX_STOP_NAME_LENGTH,
  MAX_STOP_NOTES_LENGTH,
  STOP_PURPOSES,
} from '@cavalcade/core/schemas/route';
import { cleanText } from '../../cleanText.js';

// Our own purposes, Garmin's symbols and the point types of Ride with GPS.
const PURPOSES_BY_LABEL = new Map([
  ...STOP_PURPOSES.map((purpose) => [purpose, purpose]),
  ['Gas Station', 'fuel'],
  ['Restaurant', 'food'],
  ['Restroom', 'rest'],
  ['Scenic Area', 'photo'],
  ['gas', 'fuel'],
  ['rest_stop', 'rest'],
  ['viewpoint', 'photo'],
]);

/** The stop for `point`, a waypoint or route point of a file or link. */
export function createImportedStop(point) {
  const name = cleanText(point.name, MAX_STOP_NAME_LENGTH);
  const notes = cleanText(point.description, MAX_STOP_NOTES_LENGTH);
  return {
    lat: point.lat,
    lon: point.lon,
    name,
    notes: notes === name ? '' : notes,
    purpose: PURPOSES_BY_LABEL.get(point.type) ?? PURPOSES_BY_LABEL.get(point.symbol) ?? null,
    dwellS: Math.min(point.dwellS ?? 0, MAX_DWELL_S),
    isShapingPoint: Boolean(point.isShapingPoint),
  };
}

/** At most `maxCount` of `stops`: both ends, then announced stops, then shaping points. */
export function reduceStops(stops, maxCount = MAX_STOP_COUNT) {
  if (stops.length <= maxCount) return stops;
  const innerStops = stops.slice(1, -1);
  const announcedStops = innerStops.filter((stop) => !stop.isShapingPoint);
  const shapingPoints = innerStops.filter((stop) => stop.isShapingPoint);
  const innerCount = maxCount - 2;
  const keptStops = new Set(selectEvenly(announcedStops, innerCount));
  for (const stop of selectEvenly(shapingPoints, innerCount - keptStops.size)) keptStops.add(stop);
  return [stops[0], ...innerStops.filter((stop) => keptStops.has(stop)), stops.at(-1)];
}
