import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';
import { useIsSubscriber } from './me';

export const CONDITIONS_KEY = ['conditions'];

/** A route that the server does not hold yet travels with the request. */
function getRouteReference({ id, version, isPending, stops, legs }) {
  return id && !isPending ? { routeId: id, routeVersion: version } : { draft: { stops, legs } };
}

function useConditionsQuery(name, { route, driveId, departureMs }, queryOptions) {
  const { api } = useServices();
  const isSubscriber = useIsSubscriber();
  const departsAt = departureMs && new Date(departureMs).toISOString();
  const body = { ...getRouteReference(route), departsAt };
  return useQuery({
    // With `isSubscriber` in the key, a purchase replaces the refusal that led to it.
    queryKey: [...CONDITIONS_KEY, name, body, isSubscriber],
    queryFn: ({ signal }) => api.post(`/conditions/${name}`, body, { driveId, signal }),
    placeholderData: keepPreviousData,
    ...queryOptions,
  });
}

/** `trip` is `{ route, driveId, departureMs }`, here and in `useConditionFlags`. */
export function useWeather(trip) {
  return useConditionsQuery('weather', trip);
}

/** Idle without a subscription. */
export function useConditionFlags(trip) {
  return useConditionsQuery('flags', trip, { enabled: useIsSubscriber() });
}

/** Fails with status 402 when there are counts that the user has not paid for. */
export function usePopularTimes({ route, driveId }) {
  return useConditionsQuery('popular-times', { route, driveId });
}
