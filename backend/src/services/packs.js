import { InputError } from '@cavalcade/core/errors';
import { decodePolyline } from '@cavalcade/core/geometry/polyline';
import { requireSubscriber } from './entitlements.js';
import { getRoute } from './routes.js';

const PACK_TASK = new URL('../roadData/tasks/pack.js', import.meta.url);
// The phone holds a whole pack in memory.
const MAX_PACK_DISTANCE_M = 3_000_000;

/** The bytes of the offline pack of the latest version of `routeId`, for a subscriber. */
export async function buildOfflinePack(context, actor, routeId, { signal } = {}) {
  await requireSubscriber(context, actor.userId);
  const route = await getRoute(context, actor, routeId);
  if (route.distanceM > MAX_PACK_DISTANCE_M) {
    const message = `A pack covers at most ${MAX_PACK_DISTANCE_M} m, received ${route.distanceM} m`;
    throw new InputError('packRouteTooLong', message);
  }
  const regions = await context.roadData.listRegions();
  const near = decodePolyline(route.coverGeometry);
  return context.roadData.runTask(PACK_TASK, { route, regions }, { near, signal });
}
