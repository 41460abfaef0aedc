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

// An id derived from the marker stays the same in every version that contains the stop.
function createStopId(stop, reservedIds) {
  const { lat, lon } = getStopMarker(stop);
  const baseId = `stop_${toPolylineUnits(lat)}_${toPolylineUnits(lon)}`;
  let id = baseId;
  for (let suffix = 2; reservedIds.has(id); suffix++) id = `${baseId}_${suffix}`;
  return id;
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
