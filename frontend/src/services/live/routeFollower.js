import { getRouteQueryOptions } from '../routeCache';

const RETRY_DELAY_MS = 5000;

/** Downloads the newest version of the route of `driveId` and then hands it to guidance. */
export function createRouteFollower({ api, queryClient, guidance }, driveId) {
  let latestVersion = 0;
  let retryAtMs = 0;

  async function switchIfOutdated() {
    const route = guidance.getRoute();
    if (!route || route.version >= latestVersion || Date.now() < retryAtMs) return;
    retryAtMs = Infinity;
    const options = getRouteQueryOptions(api, { routeId: route.id, driveId });
    // Without signal the car continues on the version that it has.
    const nextRoute = await queryClient.fetchQuery(options).catch(() => null);
    retryAtMs = Date.now() + RETRY_DELAY_MS;
    if (nextRoute) guidance.switchRoute(nextRoute);
  }

  function followVersion(version) {
    latestVersion = version;
    switchIfOutdated();
  }

  return { followVersion, handleTick: switchIfOutdated };
}
