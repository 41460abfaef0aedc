import { PERSISTED } from '../database/queryCache';

/** The query key of the signed-in user. */
export const ME_KEY = [PERSISTED, 'me'];

export function isSubscriptionActive(user) {
  return Date.parse(user?.subscriptionExpiresAt) > Date.now();
}
