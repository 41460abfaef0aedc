import { millisecondsInDay } from 'date-fns/constants';

export const MIN_STREAK_DISTANCE_M = 5000;

function getDayNumber(date) {
  return Date.parse(date) / millisecondsInDay;
}

/**
 * `{ streakDays, lastDriveDate }` on the date `today`. `driveDates` holds the distinct local dates
 * (`YYYY-MM-DD`) that have a qualifying recording, newest first.
 */
export function computeStreak(driveDates, today) {
  const todayNumber = getDayNumber(today);
  // A drive in a time zone east of the user's own can be dated tomorrow.
  const dates = driveDates.filter((date) => getDayNumber(date) <= todayNumber + 1);
  const lastDriveDate = dates[0] ?? null;
  if (!lastDriveDate || getDayNumber(lastDriveDate) < todayNumber - 1) {
    return { streakDays: 0, lastDriveDate };
  }
  const lastNumber = getDayNumber(lastDriveDate);
  const gapIndex = dates.findIndex((date, index) => getDayNumber(date) !== lastNumber - index);
  return { streakDays: gapIndex === -1 ? dates.length : gapIndex, lastDriveDate };
}
