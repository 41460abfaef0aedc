import { getDistanceM } from '../geometry/distance.js';
import { decodePolyline } from '../geometry/polyline.js';
import { getStopMarker } from '../route/stops.js';

export const MAX_MEETING_OFFSET_M = 300;

/** The first stop of `route` as a meeting place. A route summary has no stops, so it gives no name. */
export function getDefaultMeetingPlace(route) {
  const [start] = route.stops ?? decodePolyline(route.coverGeometry);
  const { lat, lon } = getStopMarker(start);
  return { meetPlace: start.name ?? '', meetLat: lat, meetLon: lon };
}

/** The meeting place of `drive` as a point. */
export function getMeetingPoint(drive) {
  return { lat: drive.meetLat, lon: drive.meetLon };
}

/** Straight distance from `meetingPoint` to the first stop of `route`. */
export function getMeetingOffsetM(route, meetingPoint) {
  return getDistanceM(meetingPoint, getMeetingPoint(getDefaultMeetingPlace(route)));
}

/** A web link that opens directions to `point` on any device. */
export function getDirectionsUrl(point) {
  const destination = `${point.lat.toFixed(5)}%2C${point.lon.toFixed(5)}`;
  return `https://www.google.com/maps/dir/?api=1&destination=${destination}`;
}
