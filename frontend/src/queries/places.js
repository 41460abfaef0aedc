import { MAX_PLACE_QUERY_LENGTH } from '@cavalcade/core/schemas/place';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';
import { useDebouncedValue } from '../hooks/useDebouncedValue';
import { formatCoarsePoint } from '../utils/coarsePoint';

export const MIN_QUERY_LENGTH = 2;
const STALE_TIME_MS = 5 * 60_000;

/**
 * Places that match `text` as it is typed, preferring those around the optional point `near`.
 * Until `isCurrent`, `data` holds the matches of an earlier text.
 */
export function usePlaceSearch(text, near) {
  const { api } = useServices();
  const searchText = text.trim().slice(0, MAX_PLACE_QUERY_LENGTH);
  const q = useDebouncedValue(searchText);
  const query = { q, ...formatCoarsePoint(near) };
  const isEnabled = q.length >= MIN_QUERY_LENGTH;
  const result = useQuery({
    queryKey: ['places', query],
    queryFn: async ({ signal }) => (await api.get('/places', { query, signal })).items,
    enabled: isEnabled,
    placeholderData: isEnabled ? keepPreviousData : undefined,
    staleTime: STALE_TIME_MS,
  });
  return { ...result, isCurrent: q === searchText && !result.isPlaceholderData };
}
