import { prepareRoute } from '@cavalcade/core/guidance/preparedRoute';
import { createGuidanceState } from '@cavalcade/core/guidance/state';
import { summarizeGuidance } from '@cavalcade/core/guidance/summary';
import { updateGuidance } from '@cavalcade/core/guidance/updateGuidance';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useServices } from '../context/ServicesContext';

function previewStart(route, fix) {
  const preparedRoute = prepareRoute(route);
  const event = { type: 'locations', locations: [fix], timestampMs: fix.timestampMs };
  const { state } = updateGuidance(createGuidanceState(preparedRoute), event, preparedRoute);
  return summarizeGuidance(state, preparedRoute);
}

/** The guidance summary that starting `route` here would give; null while the location is unknown. */
export function useStartPreview(route) {
  const { location } = useServices();
  const { data: fix } = useQuery({
    queryKey: ['startLocation'],
    queryFn: () => location.getCurrentLocation(),
    gcTime: 0,
  });
  return useMemo(() => (fix ? previewStart(route, fix) : null), [route, fix]);
}
