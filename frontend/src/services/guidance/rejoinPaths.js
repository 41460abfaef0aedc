import { selectIsOnline } from '../../store/connection';

// A path starts where the car was, so a slow reply is of no use.
const REJOIN_TIMEOUT_MS = 6000;

/** Resolves to a path back to the route, from the server or a subscriber's offline pack, or to null. */
export async function fetchRejoinPath({ store, api, packs }, session, request) {
  const { routeId, routeVersion, driveId, isSubscriber } = session;
  const requestServerPath = () =>
    api.post('/directions/rejoin', request, { driveId, timeoutMs: REJOIN_TIMEOUT_MS });
  const requestPackPath = async () =>
    isSubscriber ? packs.findRejoinPath({ routeId, routeVersion }, request) : null;
  const sources = selectIsOnline(store.getState())
    ? [requestServerPath, requestPackPath]
    : [requestPackPath, requestServerPath];

  for (const requestPath of sources) {
    // Guidance shows the lack of a path and asks again, whatever the cause.
    const path = await requestPath().catch(() => null);
    if (path) return path;
  }
  return null;
}
