import lookUpTimeZone from '@photostructure/tz-lookup';
import { millisecondsInDay, millisecondsInWeek } from 'date-fns/constants';
import { formatTime, getLocalDate } from '../text/dateTime.js';

// A local date-time is what the clocks of a place show, without a zone: "2027-10-10T08:00".

function parseAsUtcMs(localDateTime) {
  return Date.parse(`${localDateTime}:00Z`);
}

/** The IANA time zone at `point`. */
export function getTimeZone(point) {
  return lookUpTimeZone(point.lat, point.lon);
}

/** The local date-time of the instant `dateTime` in `timeZone`. */
export function toLocalDateTime(dateTime, timeZone) {
  const [hour, minute, dayPeriod] = formatTime(dateTime, timeZone).split(/[: ]/);
  // An iPhone that is set to 24-hour time formats without a day period, whatever the locale.
  const hourOfDay = (Number(hour) % (dayPeriod ? 12 : 24)) + (dayPeriod === 'PM' ? 12 : 0);
  return `${getLocalDate(dateTime, timeZone)}T${String(hourOfDay).padStart(2, '0')}:${minute}`;
}

/** The instant at which the clocks of `timeZone` show `localDateTime`, as a Date. */
export function fromLocalDateTime(localDateTime, timeZone) {
  const localMs = parseAsUtcMs(localDateTime);
  const getOffsetMs = (epochMs) => parseAsUtcMs(toLocalDateTime(epochMs, timeZone)) - epochMs;
  // The first estimate can lie on the other side of a daylight saving change.
  const estimateMs = localMs - getOffsetMs(localMs);
  return new Date(localMs - getOffsetMs(estimateMs));
}

/** `localDateTime` plus the fewest whole weeks, at least one, that put it after `localNow`. */
export function getNextWeeklyOccurrence(localDateTime, localNow) {
  const localMs = parseAsUtcMs(localDateTime);
  const weekCount = Math.max(
    1,
    Math.floor((parseAsUtcMs(localNow) - localMs) / millisecondsInWeek) + 1,
  );
  return new Date(localMs + weekCount * millisecondsInWeek)
    .toISOString()
    .slice(0, localDateTime.length);
}

/** Calendar days from `nowMs` to the start of `drive` at its meeting place: 0 today, 1 tomorrow. */
export function getDaysUntilStart({ startsAt, timeZone }, nowMs) {
  const getMidnightMs = (dateTime) => Date.parse(getLocalDate(dateTime, timeZone));
  return (getMidnightMs(startsAt) - getMidnightMs(nowMs)) / millisecondsInDay;
}
