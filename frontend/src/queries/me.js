import { useQuery } from '@tanstack/react-query';
import { useSelector } from 'react-redux';
import { useServices } from '../context/ServicesContext';
import { getUserQueryOptions, isSubscriptionActive } from '../services/currentUser';
import { selectIsSignedIn } from '../store/session';

/** The signed-in user. `data` is undefined without an account. */
export function useMe() {
  const services = useServices();
  const isSignedIn = useSelector(selectIsSignedIn);
  return useQuery({
    ...getUserQueryOptions(services),
    enabled: isSignedIn,
    staleTime: 30_000,
  });
}

/** Judged by the cached expiry, so it also holds without signal. */
export function useIsSubscriber() {
  return isSubscriptionActive(useMe().data);
}
