import { useQuery } from '@tanstack/react-query';
import { useSelector } from 'react-redux';
import { useServices } from '../context/ServicesContext';
import { selectIsSignedIn } from '../store/session';
import { usePagedQuery } from './usePagedQuery';

const REGIONS_STALE_TIME_MS = 10 * 60_000;

/** The prefix of every query that holds a rating. */
export const ROADS_KEY = ['roads'];

/** `query` holds the parameters of `GET /roads`. */
export function useRoads(query, { isEnabled }) {
  return usePagedQuery({
    queryKey: [...ROADS_KEY, 'list', query],
    path: '/roads',
    query,
    enabled: isEnabled,
  });
}

export function useRoad(roadId) {
  const { api } = useServices();
  return useQuery({
    queryKey: [...ROADS_KEY, 'detail', roadId],
    queryFn: ({ signal }) => api.get(`/roads/${roadId}`, { signal }),
  });
}

export function useRoadRegions() {
  const { api } = useServices();
  return useQuery({
    queryKey: ['roadRegions'],
    queryFn: async ({ signal }) => (await api.get('/roads/regions', { signal })).items,
    staleTime: REGIONS_STALE_TIME_MS,
  });
}

/** The listed roads along the trip `geometry`, each with the user's review. */
export function useDrivenRoads(geometry) {
  const { api } = useServices();
  return useQuery({
    queryKey: [...ROADS_KEY, 'driven', geometry],
    queryFn: async ({ signal }) =>
      (await api.post('/roads/driven', { geometry }, { signal })).items,
    enabled: useSelector(selectIsSignedIn),
  });
}
