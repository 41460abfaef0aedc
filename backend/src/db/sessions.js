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
