/** Returns false if the key exists. Waits for a concurrent transaction that holds the same key. */
export async function insertIdempotencyKey(database, { actorId, key, userId, requestHash }) {
  const row = await database.queryRow(
    `INSERT INTO idempotency_keys (actor_id, key, user_id, request_hash) VALUES ($1, $2, $3, $4)
     ON CONFLICT DO NOTHING RETURNING key`,
    [actorId, key, userId, requestHash],
  );
  return row !== null;
}

export function selectIdempotencyKey(database, { actorId, key }) {
  return database.queryRow(
    'SELECT request_hash, reply FROM idempotency_keys WHERE actor_id = $1 AND key = $2',
    [actorId, key],
  );
}

export async function updateIdempotentReply(database, { actorId, key }, reply) {
  await database.queryRows(
    'UPDATE idempotency_keys SET reply = $3 WHERE actor_id = $1 AND key = $2',
    [actorId, key, JSON.stringify(reply)],
  );
}

export async function deleteIdempotencyKeysBefore(database, cutoffDate) {
  await database.queryRows('DELETE FROM idempotency_keys WHERE created_at < $1', [cutoffDate]);
}

/** The stored reply to an attendee's write can repeat the drive and its organizer's name. */
export async function clearStoredDriveReplies(database, organizerId) {
  await database.queryRows(
    `UPDATE idempotency_keys SET reply = NULL
     WHERE reply ->> 'id' IN (SELECT id::text FROM drives WHERE organizer_id = $1)`,
    [organizerId],
  );
}

/** The stored reply to another attendee's write can list the name of `userId` in `goingNames`. */
export async function clearStoredGoingNames(database, userId) {
  await database.queryRows(
    `UPDATE idempotency_keys SET reply = jsonb_set(reply::jsonb, '{goingNames}', '[]')
     WHERE reply ->> 'id' IN (SELECT drive_id::text FROM attendances WHERE user_id = $1)`,
    [userId],
  );
}
