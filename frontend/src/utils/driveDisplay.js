import { getDaysUntilStart } from '@cavalcade/core/drive/schedule';
import { formatDateTime, formatDateWithYear, formatTime } from '@cavalcade/core/text/dateTime';
import { formatDistance, formatDuration } from '@cavalcade/core/text/format';
import i18n from '../i18n/i18n';

const MAX_DAYS_WITHOUT_YEAR = 180;

export const ROLE_ICONS = { lead: 'flag-outline', sweep: 'shield-car' };

/** The start of `drive` at its meeting place, such as "Today, 8:00 AM" or "Sun, Oct 10 · 8:00 AM". */
export function formatDriveStart(drive) {
  const { startsAt, timeZone } = drive;
  const dayCount = getDaysUntilStart(drive, Date.now());
  const time = formatTime(startsAt, timeZone);
  if (dayCount === 0) return i18n.t('drives.today', { time });
  if (dayCount === 1) return i18n.t('drives.tomorrow', { time });
  if (Math.abs(dayCount) <= MAX_DAYS_WITHOUT_YEAR) return formatDateTime(startsAt, timeZone);
  return `${formatDateWithYear(startsAt, timeZone)} · ${time}`;
}

/** Such as "43 mi · 1 h 15 min". */
export function formatRouteTotals(route, units) {
  return `${formatDistance(route.distanceM, units)} · ${formatDuration(route.durationS)}`;
}

/** Such as `["12 going", "3 maybe"]`. */
export function formatAttendanceCounts({ status, counts }) {
  if (status === 'ended') return [i18n.t('drives.counts.went', { count: counts.going })];
  const going = i18n.t('drives.counts.going', { count: counts.going });
  if (counts.maybe === 0) return [going];
  return [going, i18n.t('drives.counts.maybe', { count: counts.maybe })];
}
