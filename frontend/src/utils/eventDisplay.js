import { getDistanceM } from '@cavalcade/core/geometry/distance';
import {
  formatDate,
  formatDateTime,
  formatDateWithYear,
  formatTime,
  getLocalDate,
} from '@cavalcade/core/text/dateTime';
import { formatDistance } from '@cavalcade/core/text/format';
import i18n from '../i18n/i18n';
import { formatDriveStart } from './driveDisplay';

export const EVENT_ICONS = {
  meet: 'coffee-outline',
  show: 'trophy-outline',
  autocross: 'traffic-cone',
  other: 'flag-checkered',
};

/** Such as "Sat, Oct 9 · 8:00 AM" or "Sat, Oct 9 · All day". It stays true on any later day. */
export function formatAbsoluteStart({ startsAt, timeZone, isAllDay }) {
  if (!isAllDay) return formatDateTime(startsAt, timeZone);
  return `${formatDate(startsAt, timeZone)} · ${i18n.t('events.allDay')}`;
}

/** The year of `event`, or null if it is the current one. */
export function getOtherYear({ startsAt, timeZone }) {
  const [year] = getLocalDate(startsAt, timeZone).split('-');
  return getLocalDate(Date.now(), timeZone).startsWith(year) ? null : year;
}

/** Like `formatAbsoluteStart`, with "Today", "Tomorrow" and the year of a distant date. */
export function formatEventStart(event) {
  if (!event.isAllDay) return formatDriveStart(event);
  if (!getOtherYear(event)) return formatAbsoluteStart(event);
  return `${formatDateWithYear(event.startsAt, event.timeZone)} · ${i18n.t('events.allDay')}`;
}

/** Such as "Sat, Oct 9 · 8:00 AM – 11:00 AM" or "Sat, Oct 9 – Sun, Oct 10". */
export function formatEventSpan(event) {
  const { startsAt, endsAt, timeZone, isAllDay } = event;
  const start = formatAbsoluteStart(event);
  if (!endsAt) return start;
  // An event that ends at midnight does not reach into the next day.
  const lastMomentMs = Date.parse(endsAt) - 1;
  const lastDate = getLocalDate(lastMomentMs, timeZone);
  if (lastDate === getLocalDate(startsAt, timeZone)) {
    return isAllDay ? start : `${start} – ${formatTime(endsAt, timeZone)}`;
  }
  const hasEndTime = lastDate === getLocalDate(endsAt, timeZone);
  const end = hasEndTime ? formatDateTime(endsAt, timeZone) : formatDate(lastMomentMs, timeZone);
  return `${isAllDay ? formatDate(startsAt, timeZone) : start} – ${end}`;
}

/** Such as "Stowe, VT". */
export function formatLocality({ city, state, address }) {
  return city ? [city, state].filter(Boolean).join(', ') : address;
}

/** The straight-line distance from `location` to `event`, or null without a location. */
export function formatEventDistance(event, location, units) {
  return location && formatDistance(getDistanceM(location, event), units);
}
