import { PERSISTED } from '../database/queryCache';

/** The query key of the signed-in user. */
export const ME_KEY = [PERSISTED, 'me'];

/** The react-query options of the signed-in user, for screens and for the car. */
export function getUserQueryOptions({ preferences }) {
  return { queryKey: ME_KEY, queryFn: ({ signal }) => preferences.fetchUser(signal) };
}

export function isSubscriptionActive(user) {
  return Date.parse(user?.subscriptionExpiresAt) > Date.now();
}
