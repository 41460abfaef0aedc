export async function insertSession(database, tokenHash, { userId, guestId, driveId }) {
  await database.queryRows(
    'INSERT INTO sessions (token_hash, user_id, guest_id, drive_id) VALUES ($1, $2, $3, $4)',
    [tokenHash, userId, guestId, driveId],
  );
}

export function selectSession(database, tokenHash) {
  return database.queryRow(
    'SELECT user_id, guest_id, drive_id FROM sessions WHERE token_hash = $1',
    [tokenHash],
  );
}

export function deleteSession(database, tokenHash) {
  return database.queryRow('DELETE FROM sessions WHERE token_hash = $1 RETURNING user_id', [
    tokenHash,
  ]);
}

export async function deleteGuestSessions(database, { guestId, driveId }) {
  await database.queryRows('DELETE FROM sessions WHERE guest_id = $1 AND drive_id = $2', [
    guestId,
    driveId,
  ]);
}

/** The indexes of the entries of `tokenHashes` that no longer belong to a session. */
export async function selectRevokedTokenIndexes(database, tokenHashes) {
  const rows = await database.queryRows(
    `SELECT (ordinality - 1)::integer AS index
     FROM unnest($1::bytea[]) WITH ORDINALITY AS tokens (token_hash, ordinality)
     WHERE NOT EXISTS (SELECT FROM sessions WHERE sessions.token_hash = tokens.token_hash)`,
    [tokenHashes],
  );
  return rows.map((row) => row.index);
}
