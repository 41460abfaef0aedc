import { useState } from 'react';
import { useEvents } from '../queries/events';
import { formatCoarsePoint } from '../utils/coarsePoint';
import { buildFilterQuery, DEFAULT_FILTERS, getRadiusM } from '../utils/eventFilters';
import { useCurrentLocation } from './useCurrentLocation';
import { useDebouncedValue } from './useDebouncedValue';
import { useUnits } from './useUnits';

/** The state of the Events tab. `view` is 'date', 'distance' or 'reminders'. */
export function useEventSearch() {
  const units = useUnits();
  const { location, isLocating, requestLocation } = useCurrentLocation();
  const [view, setView] = useState('date');
  const [filters, setFilters] = useState(DEFAULT_FILTERS);
  const [text, setText] = useState('');
  const searchText = useDebouncedValue(text.trim());
  const radiusM = location && view === 'date' ? getRadiusM(filters.range, units) : null;
  const needsLocation = view === 'distance' && !location;
  const listQuery = {
    ...buildFilterQuery(filters),
    ...formatCoarsePoint(location),
    radiusM,
    sort: view,
    q: searchText,
  };
  const query = useEvents(view === 'reminders' ? { hasReminder: true } : listQuery, {
    // Otherwise the list of the whole country would appear for a moment before the nearby one.
    enabled: Boolean(location) || !(needsLocation || isLocating),
  });

  function changeView(nextView) {
    setView(nextView);
    if (nextView === 'distance' && !location) requestLocation();
  }

  function clearFilters() {
    setText('');
    setFilters({ ...DEFAULT_FILTERS, range: filters.range });
  }

  return {
    query,
    view,
    filters,
    text,
    radiusM,
    location,
    isLocating,
    needsLocation,
    isFiltered: Boolean(searchText) || filters.kind !== 'any' || filters.period !== 'any',
    changeView,
    changeText: setText,
    changeFilters: (changes) => setFilters((current) => ({ ...current, ...changes })),
    clearFilters,
    requestLocation,
  };
}
