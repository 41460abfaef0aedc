const SELECT_DRIVES = `
  SELECT drives.id, drives.organizer_id, drives.route_id, versions.version AS route_version,
    drives.title, drives.notes, drives.meet_place, drives.meet_lat, drives.meet_lon,
    drives.starts_at, drives.time_zone, drives.share_token, drives.status, drives.is_closed,
    json_build_object(
      'title', versions.title, 'distanceM', versions.distance_m, 'durationS', versions.duration_s,
      'stopCount', versions.stop_count, 'coverGeometry', versions.cover_geometry
    ) AS route
  FROM drives
  JOIN routes ON routes.id = drives.route_id
  JOIN route_versions versions ON versions.route_id = routes.id
    AND versions.version = coalesce(drives.final_route_version, routes.version)`;

const IS_ATTENDED = `drives.id IN (
  SELECT drive_id FROM attendances
  WHERE NOT is_removed AND (user_id = $1 OR (guest_id = $2 AND drive_id = $3)))`;

// A cancelled drive stays among the upcoming ones until its date, so that attendees notice.
const IS_UPCOMING = `(drives.status IN ('planned', 'live')
  OR (drives.status = 'cancelled' AND drives.starts_at > $4))`;

/** Returns null if `drive.id` is taken. */
export function insertDrive(database, drive) {
  return database.queryRow(
    `INSERT INTO drives (id, organizer_id, route_id, first_route_version, title, notes, meet_place,
       meet_lat, meet_lon, starts_at, time_zone, share_token, last_activity_at)
     SELECT coalesce($1, gen_random_uuid()), $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13
     WHERE NOT EXISTS (SELECT FROM drive_tombstones WHERE drive_id = $1)
     ON CONFLICT (id) DO NOTHING RETURNING id`,
    [
      drive.id,
      drive.organizerId,
      drive.routeId,
      drive.routeVersion,
      drive.title,
      drive.notes,
      drive.meetPlace,
      drive.meetLat,
      drive.meetLon,
      drive.startsAt,
      drive.timeZone,
      drive.shareToken,
      drive.lastActivityAt,
    ],
  );
}

export async function updateDriveRow(database, drive) {
  await database.queryRows(
    `UPDATE drives SET route_id = $2,
       first_route_version = CASE WHEN route_id = $2 THEN first_route_version ELSE $3 END,
       title = $4, notes = $5, meet_place = $6, meet_lat = $7, meet_lon = $8, starts_at = $9,
       time_zone = $10, is_closed = $11
     WHERE id = $1`,
    [
      drive.id,
      drive.routeId,
      drive.routeVersion,
      drive.title,
      drive.notes,
      drive.meetPlace,
      drive.meetLat,
      drive.meetLon,
      drive.startsAt,
      drive.timeZone,
      drive.isClosed,
    ],
  );
}

/** Makes other writers of the drive and of its attendances wait for the caller's transaction. */
export async function lockDrive(database, driveId) {
  await database.queryRows('SELECT id FROM drives WHERE id = $1 FOR NO KEY UPDATE', [driveId]);
}

/** Like `lockDrive`, except that holders of this lock do not wait for each other. */
export async function lockDriveShared(database, driveId) {
  await database.queryRows('SELECT id FROM drives WHERE id = $1 FOR SHARE', [driveId]);
}

export function selectDrive(database, driveId) {
  return database.queryRow(`${SELECT_DRIVES} WHERE drives.id = $1`, [driveId]);
}

export function selectSharedDrive(database, shareToken) {
  return database.queryRow(`${SELECT_DRIVES} WHERE drives.share_token = $1`, [shareToken]);
}

export function selectUpcomingDrives(database, actor, { now, after, limit }) {
  return database.queryRows(
    `${SELECT_DRIVES}
     WHERE ${IS_ATTENDED} AND ${IS_UPCOMING}
       AND ($5::timestamptz IS NULL OR (drives.starts_at, drives.id) > ($5, $6::uuid))
     ORDER BY drives.starts_at, drives.id LIMIT $7`,
    [actor.userId, actor.guestId, actor.driveId, now, after?.startsAt, after?.id, limit],
  );
}

export function selectPastDrives(database, actor, { now, after, limit }) {
  return database.queryRows(
    `${SELECT_DRIVES}
     WHERE ${IS_ATTENDED} AND NOT ${IS_UPCOMING}
       AND ($5::timestamptz IS NULL OR (drives.starts_at, drives.id) < ($5, $6::uuid))
     ORDER BY drives.starts_at DESC, drives.id DESC LIMIT $7`,
    [actor.userId, actor.guestId, actor.driveId, now, after?.startsAt, after?.id, limit],
  );
}

export function selectRouteDrives(database, routeId) {
  return database.queryRows(
    'SELECT id, title, status, starts_at, time_zone FROM drives WHERE route_id = $1 ORDER BY starts_at',
    [routeId],
  );
}

/** `{ id }` of a drive of `actor` that has used `version` (default: the latest) of the route. */
export function selectAttendedRouteDrive(database, actor, routeId, version) {
  return database.queryRow(
    `SELECT drives.id FROM drives JOIN routes ON routes.id = drives.route_id
     WHERE ${IS_ATTENDED} AND routes.id = $4
       AND coalesce($5, routes.version) BETWEEN drives.first_route_version
         AND coalesce(drives.final_route_version, routes.version)
     LIMIT 1`,
    [actor.userId, actor.guestId, actor.driveId, routeId, version],
  );
}
