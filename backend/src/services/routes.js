import { isDriveActive } from '@cavalcade/core/drive/lifecycle';
import { InputError } from '@cavalcade/core/errors';
import { decodePolyline } from '@cavalcade/core/geometry/polyline';
import { assembleDraft } from '@cavalcade/core/route/assembleDraft';
import { createCoverGeometry } from '@cavalcade/core/route/cover';
import { createDraftFromLine } from '@cavalcade/core/route/lineDraft';
import { getRouteOptions } from '@cavalcade/core/route/options';
import { getDistinctStops } from '@cavalcade/core/route/roundTrip';
import { MAX_DISTANCE_M, routeSummarySchema } from '@cavalcade/core/schemas/route';
import { createAsyncCache } from '../asyncCache.js';
import { selectCoverageRevision } from '../db/coverage.js';
import { selectRouteDrives } from '../db/drives.js';
import {
  deleteRouteRow,
  incrementRouteVersion,
  insertRoute,
  insertRouteVersion,
  lockOwnedRoute,
  markRouteDeleted,
  selectOwnedRoute,
  selectRouteSummaries,
  selectRouteVersion,
  selectRouteVersionHeader,
} from '../db/routes.js';
import { createNotFoundError, HttpError } from '../errors.js';
import { waitForOwnIteration } from '../eventLoop.js';
import { attachCoverage } from './coverage.js';
import { publishEvent } from './domainEvents.js';
import { loadPage } from './pagination.js';
import { isAttendingRoute } from './routeAccess.js';

const MAX_ROUTE_DURATION_S = 365 * 24 * 3600;
const MAX_CACHED_JSON_LENGTH = 50_000_000;
const sortKeySchema = routeSummarySchema.pick({ updatedAt: true, id: true });

// A version never changes, and every attendee of a drive requests the same one.
const fetchCachedRoute = createAsyncCache({
  maxSize: MAX_CACHED_JSON_LENGTH,
  sizeCalculation: (route) => JSON.stringify(route).length,
});

function buildDraft(input) {
  if (input.legs) return assembleDraft(input);
  if (input.geometry) return createDraftFromLine(input);
  throw new HttpError(400, 'invalidRequest', 'Either legs or geometry is required');
}

/** Totals are derived from the legs, never taken from the client. */
function buildVersionContent(input) {
  const draft = buildDraft(input);
  if (draft.distanceM > MAX_DISTANCE_M || draft.durationS > MAX_ROUTE_DURATION_S) {
    const message = `A route is limited to ${MAX_DISTANCE_M} m and ${MAX_ROUTE_DURATION_S} s, received ${draft.distanceM} m and ${draft.durationS} s`;
    throw new InputError('routeTooLong', message);
  }
  return {
    ...draft,
    title: input.title,
    options: getRouteOptions(draft),
    stopCount: getDistinctStops(draft.stops).length,
    coverGeometry: createCoverGeometry(decodePolyline(draft.geometry)),
  };
}

/** Locks the route, so that its deletion cannot cascade to a drive that is being created. */
async function requireOwnedRoute(context, userId, routeId) {
  const route = await lockOwnedRoute(context.database, routeId, userId);
  if (!route) throw createNotFoundError('The route');
  return route;
}

/** A cache key for a version of a route. A client can give a new route the id of a deleted one. */
export function getRouteVersionKey({ id, version, updatedAt }) {
  return `${id}/${version}/${updatedAt.getTime()}`;
}

async function assembleRoute(context, { id, version }) {
  const row = await selectRouteVersion(context.database, id, version);
  if (!row) throw createNotFoundError('The route');
  const { options, ...fields } = row;
  const draft = assembleDraft({ ...fields, ...options });
  const stops = draft.stops.map((stop) => ({ ...stop, routeId: id }));
  return attachCoverage(context, { ...fields, ...draft, stops });
}

/**
 * A whole route without its owner's id; the latest unless `version` is given. Checks no access.
 * Callers share the result and must not change it.
 */
export async function loadRoute(context, routeId, version) {
  const header = await selectRouteVersionHeader(context.database, routeId, version);
  if (!header) throw createNotFoundError('The route');
  const key = `${getRouteVersionKey(header)}/${await selectCoverageRevision(context.database)}`;
  const route = await fetchCachedRoute(key, () => assembleRoute(context, header));
  // The caller goes on to serialize or measure the route, and a whole drive can call at once.
  await waitForOwnIteration();
  return route;
}

/** A whole route, for its owner or an attendee of a drive on it. */
export async function getRoute(context, actor, routeId, version) {
  if (await selectOwnedRoute(context.database, routeId, actor.userId)) {
    const route = await loadRoute(context, routeId, version);
    const drives = await selectRouteDrives(context.database, routeId);
    return { ...route, ownerId: actor.userId, activeDrives: drives.filter(isDriveActive) };
  }
  if (await isAttendingRoute(context, actor, routeId, version)) {
    return loadRoute(context, routeId, version);
  }
  throw createNotFoundError('The route');
}

export function listRoutes(context, actor, query) {
  return loadPage(query, sortKeySchema, (page) =>
    selectRouteSummaries(context.database, actor.userId, { ...page, searchText: query.q }),
  );
}

export async function createRoute(context, actor, input) {
  const { database } = context;
  const content = buildVersionContent(input);
  return database.runTransaction(async () => {
    const fields = { ownerId: actor.userId, source: input.source, updatedAt: context.getNow() };
    // A body copied from an existing route carries that route's id, and the copy needs its own.
    const route =
      (await insertRoute(database, { ...fields, id: input.id })) ??
      (await insertRoute(database, fields));
    await insertRouteVersion(database, route, content);
    return getRoute(context, actor, route.id);
  });
}

export async function updateRoute(context, actor, routeId, input) {
  const { database } = context;
  return database.runTransaction(async () => {
    await requireOwnedRoute(context, actor.userId, routeId);
    const route = await incrementRouteVersion(database, routeId, input.version, context.getNow());
    if (!route) {
      const message = `version ${input.version} is not the latest version of the route`;
      throw new HttpError(409, 'staleVersion', message);
    }
    await insertRouteVersion(database, route, buildVersionContent(input));
    publishEvent(context, 'routeUpdated', { routeId, version: route.version });
    return getRoute(context, actor, routeId);
  });
}

export async function deleteRoute(context, actor, routeId) {
  await requireOwnedRoute(context, actor.userId, routeId);
  const drives = await selectRouteDrives(context.database, routeId);
  const activeDrive = drives.find(isDriveActive);
  if (activeDrive) {
    const message = `The route is used by the ${activeDrive.status} drive ${activeDrive.id}`;
    throw new HttpError(409, 'routeInUse', message, { title: activeDrive.title });
  }
  if (drives.length > 0) await markRouteDeleted(context.database, routeId);
  else await deleteRouteRow(context.database, routeId);
}
