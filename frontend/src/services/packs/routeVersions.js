import { selectPack, updatePack } from '../../store/packs';
import { routeKeys } from '../routeCache';

/** The routes and drives in the `data` of a query: one record, a paged list or an invitation. */
function listRecords(data) {
  return data?.pages?.flatMap((page) => page.items) ?? [data?.route ?? data];
}

/** Notes that `version` of `routeId` exists, which makes a pack of an earlier version stale. */
export function recordRouteVersion(store, routeId, version) {
  const pack = selectPack(store.getState(), routeId);
  if (pack && version > pack.latestVersion) {
    store.dispatch(updatePack({ routeId, latestVersion: version }));
  }
}

/** Records the version of each route or drive that any query receives. Returns `unsubscribe`. */
export function watchRouteVersions({ store, queryClient }) {
  return queryClient.getQueryCache().subscribe(({ action }) => {
    if (action?.type !== 'success') return;
    for (const record of listRecords(action.data)) {
      // An edit that waits in the write queue is not a version yet.
      if (!record || record.isPending) continue;
      recordRouteVersion(store, record.routeId ?? record.id, record.routeVersion ?? record.version);
    }
  });
}

/** Whether screens can read `version` of `routeId`, or a later one, without signal. */
export function isRouteCached(queryClient, routeId, version) {
  return queryClient.getQueryData(routeKeys.getDetail(routeId))?.version >= version;
}

/** Makes the `route` of a pack readable by every screen, and so startable, without signal. */
export function cacheRoute(queryClient, route) {
  if (isRouteCached(queryClient, route.id, route.version)) return;
  queryClient.setQueryData(routeKeys.getDetail(route.id), route);
}
