import { secondsInDay, secondsInHour, secondsInWeek } from 'date-fns/constants';
import { fromLocalDateTime } from '../drive/schedule.js';
import { getLocalDate } from '../text/dateTime.js';

// A `target` is an event or a drive: `{ startsAt, timeZone, isAllDay }`.

// An all-day event starts at midnight, when a reminder would wake its owner.
const ALL_DAY_REFERENCE_TIME = '09:00';

export const DEFAULT_LEAD_S = secondsInDay;
export const LEAD_OPTIONS_S = [secondsInHour, 3 * secondsInHour, secondsInDay, secondsInWeek];

function getReferenceMs({ startsAt, timeZone, isAllDay }) {
  if (!isAllDay) return new Date(startsAt).getTime();
  const localDateTime = `${getLocalDate(startsAt, timeZone)}T${ALL_DAY_REFERENCE_TIME}`;
  return fromLocalDateTime(localDateTime, timeZone).getTime();
}

/** The `{ leadS, remindAt }` of each reminder time of `target` that is after `nowMs`. */
export function listReminderTimes(target, nowMs) {
  const referenceMs = getReferenceMs(target);
  return LEAD_OPTIONS_S.map((leadS) => ({
    leadS,
    remindAt: new Date(referenceMs - leadS * 1000).toISOString(),
  })).filter(({ remindAt }) => Date.parse(remindAt) > nowMs);
}

/**
 * The ISO time `leadS` before `target`. If that is not after `nowMs`, it is a day or else an hour
 * before `target`, and null once those have passed too.
 */
export function getRemindAt(target, leadS, nowMs) {
  const acceptedLeadsS = [leadS, Math.min(leadS, secondsInDay), secondsInHour];
  const times = listReminderTimes(target, nowMs);
  return times.findLast((time) => acceptedLeadsS.includes(time.leadS))?.remindAt ?? null;
}
