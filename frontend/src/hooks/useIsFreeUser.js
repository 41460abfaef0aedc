import { useMe } from '../queries/me';
import { isSubscriptionActive } from '../services/currentUser';

/** Whether the user is known to have no subscription. It is false until the user has loaded. */
export function useIsFreeUser() {
  const { data: user } = useMe();
  return Boolean(user) && !isSubscriptionActive(user);
}
