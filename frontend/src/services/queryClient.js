import { QueryClient } from '@tanstack/react-query';
import { PERSISTED } from '../database/queryCache';

export function createQueryClient() {
  // 'always' makes a request without signal fail visibly instead of pausing.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', refetchOnReconnect: true, retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  queryClient.setQueryDefaults([PERSISTED], { gcTime: Infinity });
  return queryClient;
}
