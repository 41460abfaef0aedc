import { InputError } from '@cavalcade/core/errors';
import { decodePolyline } from '@cavalcade/core/geometry/polyline';
import { createAsyncCache } from '../asyncCache.js';
import { computeSha256 } from '../hashing.js';
import { requireSubscriber } from './entitlements.js';
import { getRoute } from './routes.js';

const PACK_TASK = new URL('../roadData/tasks/pack.js', import.meta.url);
// The phone holds a whole pack in memory.
const MAX_PACK_DISTANCE_M = 3_000_000;
const MAX_CACHED_BYTES = 100_000_000;

// Cutting a pack takes seconds, and every attendee of a drive downloads the same one.
const fetchCachedPack = createAsyncCache({
  maxSize: MAX_CACHED_BYTES,
  sizeCalculation: (bytes) => bytes.length,
});

/** The bytes of the offline pack of the latest version of `routeId`, for a subscriber. */
export async function buildOfflinePack(context, actor, routeId) {
  await requireSubscriber(context, actor.userId);
  const route = await getRoute(context, actor, routeId);
  if (route.distanceM > MAX_PACK_DISTANCE_M) {
    const message = `A pack covers at most ${MAX_PACK_DISTANCE_M} m, received ${route.distanceM} m`;
    throw new InputError('packRouteTooLong', message);
  }
  const input = { route, regions: await context.roadData.listRegions() };
  const key = computeSha256(JSON.stringify(input)).toString('base64');
  const near = decodePolyline(route.coverGeometry);
  return fetchCachedPack(key, () => context.roadData.runTask(PACK_TASK, input, { near }));
}
