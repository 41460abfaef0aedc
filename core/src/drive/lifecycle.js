import { millisecondsInHour } from 'date-fns/constants';

const ATTENDEE_START_WINDOW_MS = millisecondsInHour;
const EARLY_START_THRESHOLD_MS = 2 * millisecondsInHour;

function getTimeUntilStartMs(drive, nowMs) {
  return new Date(drive.startsAt).getTime() - nowMs;
}

/** Whether `drive` has neither ended nor been cancelled. */
export function isDriveActive(drive) {
  return drive.status === 'planned' || drive.status === 'live';
}

/** Whether a Start at `nowMs` makes `drive` live. An attendee's earlier Start is a solo run. */
export function canMakeLive(drive, { isOrganizer, nowMs }) {
  if (drive.status !== 'planned') return false;
  return isOrganizer || getTimeUntilStartMs(drive, nowMs) <= ATTENDEE_START_WINDOW_MS;
}

/** Whether `nowMs` is so long before `drive` that its organizer must confirm a Start. */
export function isEarlyStart(drive, nowMs) {
  return drive.status === 'planned' && getTimeUntilStartMs(drive, nowMs) > EARLY_START_THRESHOLD_MS;
}
