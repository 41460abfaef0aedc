import { getLocalDate } from '@cavalcade/core/text/dateTime';
import { computeStreak, MIN_STREAK_DISTANCE_M } from '@cavalcade/core/recording/streak';
import { selectRecordingTotals } from '../db/recordings.js';
import { selectUserTimeZone } from '../db/users.js';

/** Derived from the recordings on every call, so that a late upload repairs the streak. */
export async function getRecordingTotals(context, userId) {
  const { database } = context;
  const today = getLocalDate(context.getNow(), await selectUserTimeZone(database, userId));
  const { driveDates, ...totals } = await selectRecordingTotals(
    database,
    userId,
    MIN_STREAK_DISTANCE_M,
  );
  return { ...computeStreak(driveDates, today), ...totals };
}
