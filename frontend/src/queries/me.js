import { useQuery } from '@tanstack/react-query';
import { useSelector } from 'react-redux';
import { useServices } from '../context/ServicesContext';
import { isSubscriptionActive, ME_KEY } from '../services/currentUser';
import { selectIsSignedIn } from '../store/session';

/** The signed-in user. `data` is undefined without an account. */
export function useMe() {
  const { preferences } = useServices();
  const isSignedIn = useSelector(selectIsSignedIn);
  return useQuery({
    queryKey: ME_KEY,
    queryFn: ({ signal }) => preferences.fetchUser(signal),
    enabled: isSignedIn,
    staleTime: 30_000,
  });
}

/** Judged by the cached expiry, so it also holds without signal. */
export function useIsSubscriber() {
  return isSubscriptionActive(useMe().data);
}
