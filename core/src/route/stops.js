import { getDistanceM } from '../geometry/distance.js';
import { toPolylineUnits } from '../geometry/polyline.js';

function getStopKind(index, stopCount) {
  if (index === 0) return 'start';
  return index === stopCount - 1 ? 'destination' : 'waypoint';
}

/** The point that the user chose for `stop`, which can lie beside the road. */
export function getStopMarker(stop) {
  return { lat: stop.markerLat ?? stop.lat, lon: stop.markerLon ?? stop.lon };
}

/** Distance from `point` to the nearer of `stop` and its marker. */
export function getStopDistanceM(stop, point) {
  return Math.min(getDistanceM(stop, point), getDistanceM(getStopMarker(stop), point));
}

function formatHex(value, digitCount) {
  return value.toString(16).padStart(digitCount, '0');
}

// A UUID of version 8 (custom) that is derived from the marker, so that planning through the same
// points again gives the same ids. Its last digits tell stops at one point apart.
function createStopId(stop, reservedIds) {
  const { lat, lon } = getStopMarker(stop);
  const latHex = formatHex(toPolylineUnits(lat + 90), 8);
  const lonHex = formatHex(toPolylineUnits(lon + 180), 8);
  for (let count = 0; ; count++) {
    const id = `${latHex}-0000-8000-8000-${lonHex}${formatHex(count, 4)}`;
    if (!reservedIds.has(id)) return id;
  }
}

/**
 * Gives each of `stops` every stop field and a unique id. `locations[index]` is its position on
 * the line, `{ lat, lon, pointIndex, progressM }`; stops that have no line yet take no `locations`.
 */
export function completeStops(stops, locations = []) {
  const reservedIds = new Set(stops.map((stop) => stop.id));
  const usedIds = new Set();
  return stops.map((stop, index) => {
    const id = stop.id && !usedIds.has(stop.id) ? stop.id : createStopId(stop, reservedIds);
    reservedIds.add(id);
    usedIds.add(id);
    const kind = getStopKind(index, stops.length);
    const marker = getStopMarker(stop);
    return {
      id,
      order: index,
      kind,
      name: stop.name ?? '',
      isAutoNamed: Boolean(stop.isAutoNamed),
      lat: stop.lat,
      lon: stop.lon,
      markerLat: marker.lat,
      markerLon: marker.lon,
      isShapingPoint: kind === 'waypoint' && Boolean(stop.isShapingPoint),
      purpose: stop.purpose ?? null,
      dwellS: stop.dwellS ?? 0,
      notes: stop.notes ?? '',
      ...locations[index],
    };
  });
}

/** The entries of `stops` that drivers see and hear: all but the shaping points. */
export function getAnnouncedStops(stops) {
  return stops.filter((stop) => !stop.isShapingPoint);
}
