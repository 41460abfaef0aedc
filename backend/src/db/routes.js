const SUMMARY_COLUMNS = `
  routes.id, routes.source, versions.version, versions.title, versions.mode, versions.distance_m,
  versions.duration_s, versions.stop_count, versions.cover_geometry,
  versions.created_at AS updated_at`;

/** Returns null if `id` is taken. */
export function insertRoute(database, { id, ownerId, source, updatedAt }) {
  return database.queryRow(
    `INSERT INTO routes (id, owner_id, source, updated_at)
     VALUES (coalesce($1, gen_random_uuid()), $2, $3, $4)
     ON CONFLICT DO NOTHING RETURNING id, version, updated_at`,
    [id, ownerId, source, updatedAt],
  );
}

export async function insertRouteVersion(database, route, content) {
  await database.queryRows(
    `INSERT INTO route_versions (route_id, version, created_at, title, mode, options, stops, legs,
       distance_m, duration_s, stop_count, cover_geometry)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12)`,
    [
      route.id,
      route.version,
      route.updatedAt,
      content.title,
      content.mode,
      JSON.stringify(content.options),
      JSON.stringify(content.stops),
      JSON.stringify(content.legs),
      content.distanceM,
      content.durationS,
      content.stopCount,
      content.coverGeometry,
    ],
  );
}

/** `{ id, version }` of a route that `ownerId` has not deleted, or null. */
export function selectOwnedRoute(database, routeId, ownerId) {
  return database.queryRow(
    'SELECT id, version FROM routes WHERE id = $1 AND owner_id = $2 AND NOT is_deleted',
    [routeId, ownerId],
  );
}

/** Like `selectOwnedRoute`, and other callers of this function wait for the caller's transaction. */
export function lockOwnedRoute(database, routeId, ownerId) {
  return database.queryRow(
    `SELECT id, version FROM routes WHERE id = $1 AND owner_id = $2 AND NOT is_deleted
     FOR NO KEY UPDATE`,
    [routeId, ownerId],
  );
}

/** Returns null unless `expectedVersion` is the latest version. */
export function incrementRouteVersion(database, routeId, expectedVersion, updatedAt) {
  return database.queryRow(
    `UPDATE routes SET version = version + 1, updated_at = $3
     WHERE id = $1 AND version = $2 RETURNING id, version, updated_at`,
    [routeId, expectedVersion, updatedAt],
  );
}

/** `{ id, version, updatedAt }` of one version of a route; the latest if `version` is absent. */
export function selectRouteVersionHeader(database, routeId, version) {
  return database.queryRow(
    `SELECT routes.id, versions.version, versions.created_at AS updated_at
     FROM routes JOIN route_versions versions ON versions.route_id = routes.id
     WHERE routes.id = $1 AND versions.version = coalesce($2, routes.version)`,
    [routeId, version],
  );
}

/** One version of a route; the latest if `version` is absent. */
export function selectRouteVersion(database, routeId, version) {
  return database.queryRow(
    `SELECT ${SUMMARY_COLUMNS}, versions.options, versions.stops, versions.legs
     FROM routes JOIN route_versions versions ON versions.route_id = routes.id
     WHERE routes.id = $1 AND versions.version = coalesce($2, routes.version)`,
    [routeId, version],
  );
}

export function selectRouteSummaries(database, ownerId, { searchText, after, limit }) {
  return database.queryRows(
    `SELECT ${SUMMARY_COLUMNS}
     FROM routes JOIN route_versions versions
       ON versions.route_id = routes.id AND versions.version = routes.version
     WHERE routes.owner_id = $1 AND NOT routes.is_deleted
       AND strpos(lower(unaccent(versions.title)), lower(unaccent($2))) > 0
       AND ($3::timestamptz IS NULL OR (routes.updated_at, routes.id) < ($3, $4::uuid))
     ORDER BY routes.updated_at DESC, routes.id DESC LIMIT $5`,
    [ownerId, searchText, after?.updatedAt, after?.id, limit],
  );
}

export async function markRouteDeleted(database, routeId) {
  await database.queryRows('UPDATE routes SET is_deleted = true WHERE id = $1', [routeId]);
}

export async function deleteRouteRow(database, routeId) {
  await database.queryRows('DELETE FROM routes WHERE id = $1', [routeId]);
}
