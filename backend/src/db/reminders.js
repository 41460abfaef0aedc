/** The reminders of `actor` whose event or drive is still to come, soonest first. */
export function selectReminders(database, { userId, guestId, driveId }, now) {
  return database.queryRows(
    `SELECT reminders.id, event_id, NULL::uuid AS drive_id, lead_s, remind_at, scheduled_starts_at,
       title, address AS place, starts_at, time_zone, is_all_day
     FROM reminders JOIN events ON events.id = event_id
     WHERE user_id = $1 AND expires_at > $4 AND NOT is_cancelled
     UNION ALL
     SELECT reminders.id, NULL, drive_id, lead_s, remind_at, scheduled_starts_at,
       title, meet_place, starts_at, time_zone, false
     FROM reminders
     JOIN attendances ON attendances.id = attendance_id
     JOIN drives ON drives.id = drive_id
     WHERE (attendances.user_id = $1 OR (guest_id = $2 AND drive_id = $3))
       AND starts_at > $4 AND status = 'planned' AND rsvp <> 'no' AND NOT is_removed
     ORDER BY starts_at, id`,
    [userId, guestId, driveId, now],
  );
}

export function upsertEventReminder(database, { userId, eventId, leadS, remindAt, startsAt }) {
  return database.queryRow(
    `INSERT INTO reminders (user_id, event_id, lead_s, remind_at, scheduled_starts_at)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (user_id, event_id)
       DO UPDATE SET lead_s = $3, remind_at = $4, scheduled_starts_at = $5
     RETURNING id, lead_s, remind_at`,
    [userId, eventId, leadS, remindAt, startsAt],
  );
}

export function upsertDriveReminder(database, { attendanceId, leadS, remindAt, startsAt }) {
  return database.queryRow(
    `INSERT INTO reminders (attendance_id, lead_s, remind_at, scheduled_starts_at)
     VALUES ($1, $2, $3, $4)
     ON CONFLICT (attendance_id) DO UPDATE SET lead_s = $2, remind_at = $3, scheduled_starts_at = $4
     RETURNING id, lead_s, remind_at`,
    [attendanceId, leadS, remindAt, startsAt],
  );
}

export async function updateReminderTime(database, { id, remindAt, startsAt }) {
  await database.queryRows(
    'UPDATE reminders SET remind_at = $2, scheduled_starts_at = $3 WHERE id = $1',
    [id, remindAt, startsAt],
  );
}

export async function deleteEventReminder(database, userId, eventId) {
  await database.queryRows('DELETE FROM reminders WHERE user_id = $1 AND event_id = $2', [
    userId,
    eventId,
  ]);
}

export async function deleteDriveReminder(database, attendanceId) {
  await database.queryRows('DELETE FROM reminders WHERE attendance_id = $1', [attendanceId]);
}
