export function selectIdentity(database, { provider, subject }) {
  return database.queryRow('SELECT user_id FROM identities WHERE provider = $1 AND subject = $2', [
    provider,
    subject,
  ]);
}

/** Returns `{ userId }` of the account that holds the identity. */
export function upsertIdentity(database, { provider, subject, userId, refreshToken, clientId }) {
  return database.queryRow(
    `INSERT INTO identities (provider, subject, user_id, refresh_token, client_id)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (provider, subject) DO UPDATE
       SET refresh_token = coalesce($4, identities.refresh_token),
         client_id = CASE WHEN $4 IS NULL THEN identities.client_id ELSE $5 END
     RETURNING user_id`,
    [provider, subject, userId, refreshToken, clientId],
  );
}

export function selectAppleRefreshTokens(database, userId) {
  return database.queryRows(
    `SELECT refresh_token, client_id FROM identities
     WHERE user_id = $1 AND provider = 'apple' AND refresh_token IS NOT NULL`,
    [userId],
  );
}
