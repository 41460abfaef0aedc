import { useSyncExternalStore } from 'react';
import { useServices } from '../context/ServicesContext';

/** The route that is being navigated, or null. It changes only with the session or its version. */
export function useActiveRoute() {
  const { guidance } = useServices();
  return useSyncExternalStore(guidance.subscribe, guidance.getRoute);
}
