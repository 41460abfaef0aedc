import { useQuery } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';
import { PERSISTED } from '../database/queryCache';

const STALE_TIME_MS = 60_000;

/** The regions that the server has roads for, each `{ name, bounds, center }`. */
export function useRegions() {
  const { api } = useServices();
  return useQuery({
    queryKey: [PERSISTED, 'regions'],
    queryFn: async ({ signal }) => (await api.get('/regions', { signal })).items,
    staleTime: STALE_TIME_MS,
  });
}
