import { InputError } from '@cavalcade/core/errors';
import { getRouteOptions } from '@cavalcade/core/route/options';
import { getStopMarker } from '@cavalcade/core/route/stops';
import { completeDraft } from './drafts.js';
import { runLineTask } from './lineTasks.js';
import { listRatedRoads } from './ratedRoads.js';
import { getRoute } from './routes.js';

const DIRECTIONS_TASK = new URL('../roadData/tasks/directions.js', import.meta.url);
const LOOP_TASK = new URL('../roadData/tasks/loop.js', import.meta.url);
const REJOIN_TASK = new URL('../roadData/tasks/rejoin.js', import.meta.url);
const ROUTE_REJOIN_TASK = new URL('../roadData/tasks/routeRejoin.js', import.meta.url);
const SCENIC_MODES = ['scenic', 'loop'];
const SCENIC_DETOUR_MARGIN_M = 25_000;

/** The draft for `request`, which satisfies `directionsRequestSchema`. */
export async function planRoute(context, request, { signal } = {}) {
  const near = request.stops.map(getStopMarker);
  const ratedRoads = SCENIC_MODES.includes(request.mode)
    ? await listRatedRoads(context, near, SCENIC_DETOUR_MARGIN_M)
    : [];
  const input = { ...request, ratedRoads };
  const draft = await runLineTask(context, DIRECTIONS_TASK, input, { near, signal });
  return completeDraft(context, draft);
}

/** The loop draft for `request`, which satisfies `loopRequestSchema`. */
export async function planLoop(context, request, { signal } = {}) {
  const near = getStopMarker(request.start);
  const diameterM = request.targetDistanceM / Math.PI;
  const ratedRoads = await listRatedRoads(context, [near], diameterM);
  const input = { ...request, ratedRoads };
  const draft = await context.roadData.runTask(LOOP_TASK, input, { near, signal });
  return completeDraft(context, draft);
}

async function requireRejoinPath(context, taskUrl, input, signal) {
  const options = { near: input.location, signal, isShort: true };
  const path = await context.roadData.runTask(taskUrl, input, options);
  if (!path) {
    throw new InputError('rejoinNotFound', 'No known road leads from location to the route');
  }
  return path;
}

/** The path back to a route. The coordinates of `request` are neither stored nor logged. */
export function planRejoin(context, request, { signal } = {}) {
  return requireRejoinPath(context, REJOIN_TASK, request, signal);
}

/** Like `planRejoin`, with the target and options of a saved route that `actor` may read. */
export async function planRouteRejoin(context, actor, request, { signal } = {}) {
  const route = await getRoute(context, actor, request.routeId, request.routeVersion);
  const { geometry, stops } = route;
  const input = { ...request, ...getRouteOptions(route), route: { geometry, stops } };
  return requireRejoinPath(context, ROUTE_REJOIN_TASK, input, signal);
}
