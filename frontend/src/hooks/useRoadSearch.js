import { useState } from 'react';
import { shallowEqual } from 'react-redux';
import { useRegions } from '../queries/regions';
import { useRoads } from '../queries/roads';
import { buildRoadQuery, DEFAULT_FILTERS } from '../utils/roadFilters';
import { useCurrentLocation } from './useCurrentLocation';
import { useDebouncedValue } from './useDebouncedValue';
import { useRefetchOnFocus } from './useRefetchOnFocus';
import { useUnits } from './useUnits';

/** The search text and filters of Discover, and the `query` of the roads that they select. */
export function useRoadSearch() {
  const units = useUnits();
  const { location, requestLocation } = useCurrentLocation();
  const regionsQuery = useRegions();
  const [text, setText] = useState('');
  const [isCurated, setIsCurated] = useState(false);
  const [filters, setFilters] = useState(DEFAULT_FILTERS);
  const debouncedText = useDebouncedValue(text.trim());
  const origin = location ?? regionsQuery.data?.[0]?.center;
  const parameters = buildRoadQuery({ text: debouncedText, isCurated, filters, origin, units });
  const query = useRoads(parameters, { isEnabled: Boolean(origin) || !regionsQuery.isPending });
  useRefetchOnFocus(query);

  function changeFilters(changes) {
    setFilters((current) => ({ ...current, ...changes }));
  }

  function changeText(newText) {
    setText(newText);
    changeFilters({ bounds: null });
  }

  function resetSearch() {
    setText('');
    setFilters(DEFAULT_FILTERS);
  }

  /** Searches inside `bounds`, or around the user if it is null. */
  function searchArea(bounds) {
    setText('');
    changeFilters({ bounds, region: null });
  }

  async function searchNearby() {
    if (await requestLocation()) searchArea(null);
  }

  return {
    query,
    searchKey: JSON.stringify(parameters),
    origin,
    text,
    isCurated,
    filters,
    isTextSearch: Boolean(debouncedText),
    isFiltered: Boolean(debouncedText) || !shallowEqual(filters, DEFAULT_FILTERS),
    changeText,
    setIsCurated,
    changeFilters,
    resetSearch,
    searchArea,
    searchNearby,
  };
}
