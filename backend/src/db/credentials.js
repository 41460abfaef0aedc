/** Replaces any earlier code of the address. */
export async function upsertEmailCode(database, { emailHash, codeHash, expiresAt }) {
  await database.queryRows(
    `INSERT INTO email_codes (email_hash, code_hash, expires_at) VALUES ($1, $2, $3)
     ON CONFLICT (email_hash) DO UPDATE SET code_hash = $2, expires_at = $3, attempt_count = 0`,
    [emailHash, codeHash, expiresAt],
  );
}

/** Returns `{ attemptCount }`, or null if the address has no code that may still be attempted. */
export function incrementCodeAttempts(database, emailHash, { maxAttemptCount, now }) {
  return database.queryRow(
    `UPDATE email_codes SET attempt_count = attempt_count + 1
     WHERE email_hash = $1 AND attempt_count < $2 AND expires_at > $3 RETURNING attempt_count`,
    [emailHash, maxAttemptCount, now],
  );
}

/** Returns whether the code matched. Of concurrent callers, only one can delete it. */
export async function deleteMatchingEmailCode(database, { emailHash, codeHash }) {
  const rows = await database.queryRows(
    'DELETE FROM email_codes WHERE email_hash = $1 AND code_hash = $2 RETURNING email_hash',
    [emailHash, codeHash],
  );
  return rows.length > 0;
}

export async function deleteEmailCode(database, emailHash) {
  await database.queryRows('DELETE FROM email_codes WHERE email_hash = $1', [emailHash]);
}

/** Returns false if the nonce has been used before. */
export async function insertUsedNonce(database, nonceHash, expiresAt) {
  const rows = await database.queryRows(
    `INSERT INTO used_nonces (nonce_hash, expires_at) VALUES ($1, $2)
     ON CONFLICT DO NOTHING RETURNING nonce_hash`,
    [nonceHash, expiresAt],
  );
  return rows.length > 0;
}

export async function deleteCredentialsBefore(database, now) {
  await database.queryRows('DELETE FROM email_codes WHERE expires_at < $1', [now]);
  await database.queryRows('DELETE FROM used_nonces WHERE expires_at < $1', [now]);
}
