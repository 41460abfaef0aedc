const SELECT_ATTENDEES = `
  SELECT attendances.id, attendances.drive_id, attendances.participant_id, attendances.user_id,
    attendances.guest_id, attendances.guest_name, attendances.rsvp, attendances.role,
    attendances.offered_role, attendances.is_name_visible, attendances.is_removed,
    attendances.vehicle_id,
    coalesce(users.display_name, attendances.guest_name) AS name,
    attendances.user_id IS NOT DISTINCT FROM drives.organizer_id AS is_organizer,
    (SELECT json_build_object('kind', kind, 'make', make, 'model', model, 'year', year)
     FROM vehicles WHERE vehicles.id = attendances.vehicle_id) AS vehicle,
    ARRAY(SELECT viewer_id FROM approvals WHERE subject_id = attendances.user_id)
      AS approved_viewer_ids
  FROM attendances
  JOIN drives ON drives.id = attendances.drive_id
  LEFT JOIN users ON users.id = attendances.user_id`;

/** Does nothing if `actor` already has an attendance on the drive. */
export async function insertAttendance(database, driveId, actor, rsvp) {
  await database.queryRows(
    `INSERT INTO attendances (drive_id, user_id, guest_id, rsvp) VALUES ($1, $2, $3, $4)
     ON CONFLICT DO NOTHING`,
    [driveId, actor.userId, actor.guestId, rsvp],
  );
}

export async function updateAttendanceRow(database, attendee) {
  await database.queryRows(
    `UPDATE attendances SET rsvp = $2, vehicle_id = $3, guest_name = $4, is_name_visible = $5,
       role = $6, offered_role = $7, is_removed = $8
     WHERE id = $1`,
    [
      attendee.id,
      attendee.rsvp,
      attendee.vehicleId,
      attendee.guestName,
      attendee.isNameVisible,
      attendee.role,
      attendee.offeredRole,
      attendee.isRemoved,
    ],
  );
}

export async function deleteAttendance(database, attendanceId) {
  await database.queryRows('DELETE FROM attendances WHERE id = $1', [attendanceId]);
}

/** The attendee that `actor` is on the drive, removed or not. A guest token covers one drive. */
export function selectActorAttendee(database, driveId, actor) {
  return database.queryRow(
    `${SELECT_ATTENDEES}
     WHERE drives.id = $1
       AND (attendances.user_id = $2 OR (attendances.guest_id = $3 AND drives.id = $4))`,
    [driveId, actor.userId, actor.guestId, actor.driveId],
  );
}

export function selectAttendee(database, driveId, { attendeeId, participantId }) {
  return database.queryRow(
    `${SELECT_ATTENDEES}
     WHERE drives.id = $1 AND (attendances.id = $2 OR attendances.participant_id = $3)`,
    [driveId, attendeeId, participantId],
  );
}

/** Includes removed attendees. The order follows the random participant id. */
export function selectAttendees(database, driveId) {
  return database.queryRows(
    `${SELECT_ATTENDEES} WHERE drives.id = $1 ORDER BY attendances.participant_id`,
    [driveId],
  );
}

/** `{ driveId, going, maybe, no }` of each of `driveIds`. */
export function selectRsvpCounts(database, driveIds) {
  return database.queryRows(
    `SELECT drive_id, count(*) FILTER (WHERE rsvp = 'going')::integer AS going,
       count(*) FILTER (WHERE rsvp = 'maybe')::integer AS maybe,
       count(*) FILTER (WHERE rsvp = 'no')::integer AS "no"
     FROM attendances WHERE drive_id = ANY($1) AND NOT is_removed GROUP BY drive_id`,
    [driveIds],
  );
}

/**
 * For each of `driveIds` that `actor` attends: the actor, the organizer, and the first `nameCount`
 * attendees by name who are going and whose name `resolveListLabel` shows to the actor.
 */
export function selectFeaturedAttendees(database, driveIds, actor, nameCount) {
  return database.queryRows(
    `${SELECT_ATTENDEES}
     WHERE attendances.id = ANY(ARRAY(
       SELECT featured.id FROM attendances viewer JOIN drives ON drives.id = viewer.drive_id,
       LATERAL (
         SELECT viewer.id
         UNION ALL
         SELECT id FROM attendances WHERE drive_id = drives.id AND user_id = drives.organizer_id
         UNION ALL
         (SELECT subject.id FROM attendances subject LEFT JOIN users ON users.id = subject.user_id
          WHERE subject.drive_id = drives.id AND subject.rsvp = 'going' AND NOT subject.is_removed
            AND coalesce(users.display_name, subject.guest_name) <> ''
            AND (viewer.user_id = drives.organizer_id OR subject.is_name_visible
              OR subject.user_id IN (SELECT subject_id FROM approvals WHERE viewer_id = $2))
          ORDER BY coalesce(users.display_name, subject.guest_name) COLLATE "C" LIMIT $5)
       ) AS featured
       WHERE drives.id = ANY($1) AND NOT viewer.is_removed
         AND (viewer.user_id = $2 OR (viewer.guest_id = $3 AND drives.id = $4))))`,
    [driveIds, actor.userId, actor.guestId, actor.driveId, nameCount],
  );
}

/** `{ id }` of each planned or live drive that `userId` attends or organizes. */
export function selectActiveDriveIds(database, userId) {
  return database.queryRows(
    `SELECT drives.id FROM attendances JOIN drives ON drives.id = attendances.drive_id
     WHERE attendances.user_id = $1 AND drives.status IN ('planned', 'live')`,
    [userId],
  );
}

export async function clearRole(database, driveId, role) {
  await database.queryRows('UPDATE attendances SET role = NULL WHERE drive_id = $1 AND role = $2', [
    driveId,
    role,
  ]);
}

export async function clearRoleOffer(database, driveId, role) {
  await database.queryRows(
    'UPDATE attendances SET offered_role = NULL WHERE drive_id = $1 AND offered_role = $2',
    [driveId, role],
  );
}

export async function transferAttendance(database, attendanceId, userId) {
  await database.queryRows(
    `UPDATE attendances SET user_id = $2, guest_id = NULL, guest_name = '' WHERE id = $1`,
    [attendanceId, userId],
  );
}
