import { millisecondsInMinute } from 'date-fns/constants';

const QUARTER_HOUR_MS = 15 * millisecondsInMinute;

/** `departureMs`, or the next quarter of an hour if that time has passed. */
export function getUpcomingDepartureMs(departureMs) {
  const nowMs = Date.now();
  return departureMs >= nowMs ? departureMs : Math.ceil(nowMs / QUARTER_HOUR_MS) * QUARTER_HOUR_MS;
}

/** The start of `drive`. Without a drive, or once it has started, the driver is about to leave. */
export function getDefaultDepartureMs(drive) {
  return getUpcomingDepartureMs(drive ? Date.parse(drive.startsAt) : 0);
}
