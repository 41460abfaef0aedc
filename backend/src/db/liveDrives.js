/** Stores each of `states` unless a newer one is stored, or the drive is over. */
export async function upsertParticipantStates(database, driveId, states) {
  await database.queryRows(
    `INSERT INTO participant_states (drive_id, participant_id, position, has_left, updated_at_ms)
     SELECT drive_id, participant_id, state.position, state."hasLeft", state."updatedAtMs"
     FROM json_to_recordset($2)
       AS state ("participantId" text, position json, "hasLeft" boolean, "updatedAtMs" float8)
     JOIN attendances ON drive_id = $1 AND participant_id = state."participantId" AND NOT is_removed
     WHERE EXISTS (SELECT FROM drives WHERE id = $1 AND status IN ('planned', 'live') FOR SHARE)
     ON CONFLICT (drive_id, participant_id) DO UPDATE
       SET position = excluded.position, has_left = excluded.has_left,
         updated_at_ms = excluded.updated_at_ms
       WHERE participant_states.updated_at_ms < excluded.updated_at_ms`,
    [driveId, JSON.stringify(states)],
  );
}

export function selectParticipantStates(database, driveId) {
  return database.queryRows(
    `SELECT participant_id, position, has_left, updated_at_ms
     FROM participant_states WHERE drive_id = $1`,
    [driveId],
  );
}

/** Deletes the states of finished drives and removed attendees; of all drives without `driveId`. */
export async function deleteObsoleteParticipantStates(database, driveId) {
  await database.queryRows(
    `DELETE FROM participant_states states USING attendances, drives
     WHERE (attendances.drive_id, attendances.participant_id) = (drives.id, states.participant_id)
       AND drives.id = states.drive_id AND ($1::uuid IS NULL OR drives.id = $1)
       AND (attendances.is_removed OR drives.status IN ('ended', 'cancelled'))`,
    [driveId],
  );
}

export function selectRegroup(database, driveId) {
  return database.queryRow('SELECT stop_id FROM regroups WHERE drive_id = $1', [driveId]);
}

export async function upsertRegroup(database, driveId, stopId) {
  await database.queryRows(
    `INSERT INTO regroups (drive_id, stop_id) VALUES ($1, $2)
     ON CONFLICT (drive_id) DO UPDATE SET stop_id = excluded.stop_id`,
    [driveId, stopId],
  );
}

export async function deleteRegroup(database, driveId) {
  await database.queryRows('DELETE FROM regroups WHERE drive_id = $1', [driveId]);
}
