import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { buildGroupMarkers } from '../services/live/groupMarkers';
import { selectCars, selectVisibleReports } from '../store/live';

/** The `markers` of a map for the other cars and for the reports ahead. */
export function useGroupMarkers() {
  const cars = useSelector(selectCars);
  const reports = useSelector(selectVisibleReports);
  return useMemo(() => buildGroupMarkers(cars, reports), [cars, reports]);
}
