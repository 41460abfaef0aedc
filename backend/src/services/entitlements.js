import { FREE_AI_PLANS_PER_DAY, FREE_PREVIEW_COUNT } from '@cavalcade/core/schemas/account';
import { getLocalDate } from '@cavalcade/core/text/dateTime';
import { incrementPreviewsUsed, selectUser, updateAiPlanUsage } from '../db/users.js';
import { HttpError } from '../errors.js';
import { runWithUserLock } from './userLock.js';

export function isSubscriber(user, now) {
  return user.subscriptionExpiresAt !== null && user.subscriptionExpiresAt > now;
}

/** The count resets only on a later local date, so moving to an earlier time zone gains nothing. */
export function getAiPlanUsage(user, now) {
  const localDate = getLocalDate(now, user.timeZone);
  if (user.aiPlansDate === null || localDate > user.aiPlansDate) {
    return { aiPlansToday: 0, aiPlansDate: localDate };
  }
  return { aiPlansToday: user.aiPlansToday, aiPlansDate: user.aiPlansDate };
}

function assertAiPlanQuota(user, now) {
  if (isSubscriber(user, now)) return;
  if (getAiPlanUsage(user, now).aiPlansToday < FREE_AI_PLANS_PER_DAY) return;
  const message = `A free account is limited to ${FREE_AI_PLANS_PER_DAY} AI plans per local day`;
  throw new HttpError(402, 'aiPlanQuotaExceeded', message, { limit: FREE_AI_PLANS_PER_DAY });
}

export async function requireSubscriber(context, userId) {
  const user = await selectUser(context.database, userId);
  if (!user || !isSubscriber(user, context.getNow())) {
    throw new HttpError(402, 'subscriptionRequired', 'This request needs an active subscription');
  }
}

/** Throws a 402 if the daily quota is used up. Counts nothing; call it before the planning work. */
export function assertAiPlanAvailable(context, userId) {
  return runWithUserLock(context, userId, (user) => assertAiPlanQuota(user, context.getNow()));
}

/** Counts one successful plan, or throws a 402. Returns `{ aiPlansToday, aiPlansDate }`. */
export function consumeAiPlan(context, userId) {
  return runWithUserLock(context, userId, async (user) => {
    const now = context.getNow();
    assertAiPlanQuota(user, now);
    const { aiPlansToday, aiPlansDate } = getAiPlanUsage(user, now);
    const usage = { aiPlansToday: aiPlansToday + 1, aiPlansDate };
    await updateAiPlanUsage(context.database, userId, usage);
    return usage;
  });
}

/** Counts one 3D preview, or throws a 402. Returns `{ previewsUsed }`. */
export function consumePreview(context, userId) {
  return runWithUserLock(context, userId, (user) => {
    if (!isSubscriber(user, context.getNow()) && user.previewsUsed >= FREE_PREVIEW_COUNT) {
      const message = `A free account is limited to ${FREE_PREVIEW_COUNT} 3D preview`;
      throw new HttpError(402, 'previewQuotaExceeded', message, { limit: FREE_PREVIEW_COUNT });
    }
    return incrementPreviewsUsed(context.database, userId);
  });
}
