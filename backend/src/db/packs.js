export function selectPackRecords(database, tokenHash) {
  return database.queryRows(
    `SELECT route_id, route_version, bytes, status, routes.version AS latest_version
     FROM offline_packs JOIN routes ON routes.id = offline_packs.route_id
     WHERE token_hash = $1 ORDER BY route_id`,
    [tokenHash],
  );
}

export async function upsertPackRecord(database, tokenHash, record) {
  await database.queryRows(
    `INSERT INTO offline_packs (token_hash, route_id, route_version, bytes, status)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (token_hash, route_id) DO UPDATE SET route_version = $3, bytes = $4, status = $5`,
    [tokenHash, record.routeId, record.routeVersion, record.bytes, record.status],
  );
}

export async function deletePackRecords(database, tokenHash) {
  await database.queryRows('DELETE FROM offline_packs WHERE token_hash = $1', [tokenHash]);
}
