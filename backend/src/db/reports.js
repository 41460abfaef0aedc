const REPORT_COLUMNS =
  'id, drive_id, route_id, sender_id, kind, lat, lon, progress_m, route_version, created_at, expires_at';

/**
 * Stores `report` and starts its sender's cooldown in one statement. Returns null if the id is
 * taken or the previous cooldown has not ended at `now`.
 */
export function insertReport(database, report, { now, cooldownEndsAt }) {
  return database.queryRow(
    `WITH cooldown AS (
       INSERT INTO report_cooldowns (sender_id, user_id, ends_at)
       SELECT $5, $6, $14 WHERE NOT EXISTS (SELECT FROM reports WHERE id = $1)
       ON CONFLICT (sender_id) DO UPDATE SET ends_at = excluded.ends_at
         WHERE report_cooldowns.ends_at <= $13
       RETURNING sender_id, user_id
     )
     INSERT INTO reports (id, drive_id, route_id, route_version, sender_id, user_id, kind, lat, lon,
       progress_m, created_at, expires_at)
     SELECT $1, $2, $3, $4, sender_id, user_id, $7, $8, $9, $10, $11, $12 FROM cooldown
     ON CONFLICT DO NOTHING RETURNING ${REPORT_COLUMNS}`,
    [
      report.id,
      report.driveId,
      report.routeId,
      report.routeVersion,
      report.senderId,
      report.userId,
      report.kind,
      report.lat,
      report.lon,
      report.progressM,
      report.createdAt,
      report.expiresAt,
      now,
      cooldownEndsAt,
    ],
  );
}

export function selectReport(database, reportId) {
  return database.queryRow(`SELECT ${REPORT_COLUMNS} FROM reports WHERE id = $1`, [reportId]);
}

export function selectCooldown(database, senderId) {
  return database.queryRow('SELECT ends_at FROM report_cooldowns WHERE sender_id = $1', [senderId]);
}

export function selectUnexpiredReports(database, { routeId, driveId }, now) {
  return database.queryRows(
    `SELECT ${REPORT_COLUMNS} FROM reports
     WHERE route_id = $1 AND drive_id IS NOT DISTINCT FROM $2 AND expires_at > $3
     ORDER BY created_at`,
    [routeId, driveId, now],
  );
}

export async function deleteReportsExpiredAt(database, now) {
  await database.queryRows('DELETE FROM reports WHERE expires_at <= $1', [now]);
  await database.queryRows('DELETE FROM report_cooldowns WHERE ends_at <= $1', [now]);
}
