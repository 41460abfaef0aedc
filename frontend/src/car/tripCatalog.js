import { isDriveActive } from '@cavalcade/core/drive/lifecycle';
import { getUserQueryOptions } from '../services/currentUser';
import { driveKeys, getDriveListOptions } from '../services/driveCache';
import { getPagedQueryOptions, selectItems } from '../services/pagedQuery';
import { routeKeys } from '../services/routeCache';
import { selectIsSignedIn } from '../store/session';

// The car reads and refreshes the phone's own persisted queries, so it needs no signal either.

export function refreshTrips(services) {
  const { api, queryClient, store } = services;
  const prefetchList = (options) =>
    queryClient.prefetchInfiniteQuery(getPagedQueryOptions(api, options));
  prefetchList(getDriveListOptions(services, 'upcoming'));
  if (!selectIsSignedIn(store.getState())) return;
  prefetchList({ queryKey: routeKeys.list, path: '/routes' });
  // Start reads the subscription from this query.
  queryClient.prefetchQuery(getUserQueryOptions(services));
}

/** The upcoming `drives` and the saved `routes`, with the state of their last refresh. */
export function readTrips(queryClient) {
  const queries = [driveKeys.getList('upcoming'), routeKeys.list].map((queryKey) =>
    queryClient.getQueryState(queryKey),
  );
  const [drives, routes] = queries.map((query) => (query?.data ? selectItems(query.data) : []));
  return {
    // The phone's list keeps a cancelled drive until its date.
    drives: drives.filter(isDriveActive),
    routes,
    isLoading: queries.some((query) => query?.fetchStatus === 'fetching'),
    error: queries.find((query) => query?.error)?.error ?? null,
  };
}

/** The whole `route` of `selection` once it is on the phone, or the `error` of its download. */
export function readSelectedRoute(queryClient, selection) {
  const query = selection && queryClient.getQueryState(routeKeys.getDetail(selection.routeId));
  return { route: query?.data ?? null, error: query?.error ?? null };
}
