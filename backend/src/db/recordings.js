const SUMMARY_COLUMNS = `
  id, drive_id, title, cover_geometry, distance_m, moving_duration_s, started_at, ended_at,
  time_zone, is_simulated`;

/** Returns null if `recording.id` is taken. */
export function insertRecording(database, userId, recording) {
  return database.queryRow(
    `INSERT INTO recordings (id, user_id, drive_id, title, track, cover_geometry, distance_m,
       moving_duration_s, started_at, ended_at, time_zone, local_date, is_simulated)
     VALUES (coalesce($1, gen_random_uuid()), $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13)
     ON CONFLICT DO NOTHING RETURNING ${SUMMARY_COLUMNS}, track`,
    [
      recording.id,
      userId,
      recording.driveId,
      recording.title,
      recording.track,
      recording.coverGeometry,
      recording.distanceM,
      recording.movingDurationS,
      recording.startedAt,
      recording.endedAt,
      recording.timeZone,
      recording.localDate,
      recording.isSimulated,
    ],
  );
}

export function selectRecording(database, userId, recordingId) {
  return database.queryRow(
    `SELECT ${SUMMARY_COLUMNS}, track FROM recordings WHERE user_id = $1 AND id = $2`,
    [userId, recordingId],
  );
}

export function selectRecordingSummaries(database, userId, { after, limit }) {
  return database.queryRows(
    `SELECT ${SUMMARY_COLUMNS} FROM recordings
     WHERE user_id = $1 AND ($2::timestamptz IS NULL OR (started_at, id) < ($2, $3::uuid))
     ORDER BY started_at DESC, id DESC LIMIT $4`,
    [userId, after?.startedAt, after?.id, limit],
  );
}

export function updateRecordingTitle(database, userId, recordingId, title) {
  return database.queryRow(
    `UPDATE recordings SET title = $3 WHERE user_id = $1 AND id = $2
     RETURNING ${SUMMARY_COLUMNS}, track`,
    [userId, recordingId, title],
  );
}

export function deleteRecordingRow(database, userId, recordingId) {
  return database.queryRow('DELETE FROM recordings WHERE user_id = $1 AND id = $2 RETURNING id', [
    userId,
    recordingId,
  ]);
}

/** `driveDates` lists the dates with a real recording of at least `minDistanceM`, newest first. */
export function selectRecordingTotals(database, userId, minDistanceM) {
  return database.queryRow(
    `SELECT count(*)::integer AS recording_count,
       coalesce(sum(distance_m) FILTER (WHERE NOT is_simulated), 0)::float8 AS total_distance_m,
       ARRAY(
         SELECT DISTINCT to_char(local_date, 'YYYY-MM-DD') FROM recordings
         WHERE user_id = $1 AND NOT is_simulated AND distance_m >= $2 ORDER BY 1 DESC
       ) AS drive_dates
     FROM recordings WHERE user_id = $1`,
    [userId, minDistanceM],
  );
}
