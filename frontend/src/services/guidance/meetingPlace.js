import {
  getMeetingOffsetM,
  getMeetingPoint,
  MAX_MEETING_OFFSET_M,
} from '@cavalcade/core/drive/meetingPlace';
import { getDistanceM } from '@cavalcade/core/geometry/distance';
import { encodePolyline } from '@cavalcade/core/geometry/polyline';

// Guidance leads to the start of the route. When a group meets somewhere else, its requests for a
// path are redirected there until the car has arrived.
const ARRIVAL_RADIUS_M = 100;

export function getMeetingPlace(drive, route) {
  const point = getMeetingPoint(drive);
  const isAtStart = getMeetingOffsetM(route, point) <= MAX_MEETING_OFFSET_M;
  return { ...point, name: drive.meetPlace, isAtStart };
}

/** Whether the car is on its way to a meeting place that is not at the start of the route. */
export function isMeetingElsewhere({ meetingPlace }, summary) {
  if (!meetingPlace || meetingPlace.isAtStart) return false;
  return summary.nextStop?.kind === 'start' && summary.phase !== 'waiting';
}

export function isAtMeetingPlace({ meetingPlace }, location) {
  return getDistanceM(meetingPlace, location) <= ARRIVAL_RADIUS_M;
}

export function redirectToMeetingPlace({ meetingPlace }, rejoinRequest) {
  return { ...rejoinRequest, targetGeometry: encodePolyline([meetingPlace]) };
}
