import { subHours } from 'date-fns/subHours';
import { selectUser, updateUserSettings, updateUserTimeZone } from '../db/users.js';
import { createNotFoundError } from '../errors.js';
import { publishUserAttendance } from './attendance.js';
import { getAiPlanUsage, isSubscriber } from './entitlements.js';
import { getRecordingTotals } from './recordingTotals.js';
import { runWithUserLock } from './userLock.js';

const TIME_ZONE_CHANGE_INTERVAL_HOURS = 24;

/** The account as its owner sees it, with entitlement and quota evaluated at the current time. */
export async function getUser(context, userId) {
  const user = await selectUser(context.database, userId);
  if (!user) throw createNotFoundError('The account');
  const now = context.getNow();
  return {
    ...user,
    ...getAiPlanUsage(user, now),
    ...(await getRecordingTotals(context, userId)),
    isSubscriber: isSubscriber(user, now),
  };
}

/**
 * The zone decides when the daily quota resets, so it changes at most once in 24 hours. A further
 * change is ignored instead of refused, because the device reports it without the user asking.
 */
export async function changeTimeZone(context, userId, timeZone) {
  const now = context.getNow();
  const unchangedSince = subHours(now, TIME_ZONE_CHANGE_INTERVAL_HOURS);
  await updateUserTimeZone(context.database, userId, { timeZone, now, unchangedSince });
}

export function updateUser(context, { userId }, { timeZone, ...settings }) {
  return runWithUserLock(context, userId, async (user) => {
    await updateUserSettings(context.database, { ...user, ...settings });
    if (timeZone) await changeTimeZone(context, userId, timeZone);
    if (settings.displayName) await publishUserAttendance(context, userId);
    return getUser(context, userId);
  });
}
