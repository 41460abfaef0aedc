export async function markDriveLive(database, driveId, now) {
  await database.queryRows(
    `UPDATE drives SET status = 'live', last_activity_at = $2 WHERE id = $1`,
    [driveId, now],
  );
}

export async function updateDriveActivity(database, driveId, now) {
  await database.queryRows('UPDATE drives SET last_activity_at = $2 WHERE id = $1', [driveId, now]);
}

/** Sets `status` to ended or cancelled, which pins the route's current version. */
export async function markDriveFinished(database, driveId, status) {
  await database.queryRows(
    `UPDATE drives SET status = $2, final_route_version = routes.version
     FROM routes WHERE routes.id = drives.route_id AND drives.id = $1`,
    [driveId, status],
  );
}

/** Ends the active drives whose start and last activity are both before `cutoffDate`. */
export function endDrivesBefore(database, cutoffDate) {
  return database.queryRows(
    `UPDATE drives SET status = 'ended', final_route_version = routes.version
     FROM routes
     WHERE routes.id = drives.route_id AND drives.status IN ('planned', 'live')
       AND drives.last_activity_at < $1 AND drives.starts_at < $1
     RETURNING drives.id`,
    [cutoffDate],
  );
}

/** Returns to planned the live drives that start after `cutoffDate` and are inactive since then. */
export function resetEarlyDrives(database, cutoffDate) {
  return database.queryRows(
    `UPDATE drives SET status = 'planned'
     WHERE status = 'live' AND last_activity_at < $1 AND starts_at >= $1 RETURNING id`,
    [cutoffDate],
  );
}

export function replaceDrivesWithTombstones(database, organizerId) {
  return database.queryRows(
    `WITH deleted AS (DELETE FROM drives WHERE organizer_id = $1 RETURNING id, share_token)
     INSERT INTO drive_tombstones (drive_id, share_token) SELECT id, share_token FROM deleted
     RETURNING drive_id AS id`,
    [organizerId],
  );
}

export function selectTombstone(database, { driveId, shareToken }) {
  return database.queryRow(
    'SELECT drive_id FROM drive_tombstones WHERE drive_id = $1 OR share_token = $2',
    [driveId, shareToken],
  );
}
