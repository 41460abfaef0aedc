// A `date` is read as text, because the driver would parse it in the time zone of the server.
const USER_COLUMNS = `
  id, email, display_name, auth_provider, created_at, time_zone, subscription_expires_at,
  ai_plans_today, ai_plans_date::text, previews_used, units, chimes_on, voice_on, is_headset_mode,
  is_sharing_by_default, is_name_visible_by_default`;

export function selectUser(database, userId) {
  return database.queryRow(`SELECT ${USER_COLUMNS} FROM users WHERE id = $1`, [userId]);
}

export async function selectUserTimeZone(database, userId) {
  const row = await database.queryRow('SELECT time_zone FROM users WHERE id = $1', [userId]);
  return row.timeZone;
}

/** Reads the user and blocks other callers of this function until the transaction ends. */
export function selectUserForUpdate(database, userId) {
  return database.queryRow(`SELECT ${USER_COLUMNS} FROM users WHERE id = $1 FOR NO KEY UPDATE`, [
    userId,
  ]);
}

/** The id of the user with `email`, who is created if necessary. A null `email` always creates. */
export async function upsertUser(database, { email, authProvider, displayName, timeZone }) {
  const { id } = await database.queryRow(
    `INSERT INTO users (email, auth_provider, display_name, time_zone)
     VALUES ($1, $2, coalesce($3, ''), coalesce($4, 'UTC'))
     ON CONFLICT (email) DO UPDATE SET email = excluded.email RETURNING id`,
    [email, authProvider, displayName, timeZone],
  );
  return id;
}

export async function updateUserSettings(database, user) {
  await database.queryRows(
    `UPDATE users SET display_name = $2, units = $3, chimes_on = $4, voice_on = $5,
       is_headset_mode = $6, is_sharing_by_default = $7, is_name_visible_by_default = $8
     WHERE id = $1`,
    [
      user.id,
      user.displayName,
      user.units,
      user.chimesOn,
      user.voiceOn,
      user.isHeadsetMode,
      user.isSharingByDefault,
      user.isNameVisibleByDefault,
    ],
  );
}

/** Changes nothing if the time zone was last changed after `unchangedSince`. */
export async function updateUserTimeZone(database, userId, { timeZone, now, unchangedSince }) {
  await database.queryRows(
    `UPDATE users SET time_zone = $2, time_zone_changed_at = $3
     WHERE id = $1 AND time_zone <> $2
       AND (time_zone_changed_at IS NULL OR time_zone_changed_at <= $4)`,
    [userId, timeZone, now, unchangedSince],
  );
}

export async function updateAiPlanUsage(database, userId, { aiPlansToday, aiPlansDate }) {
  await database.queryRows(
    'UPDATE users SET ai_plans_today = $2, ai_plans_date = $3 WHERE id = $1',
    [userId, aiPlansToday, aiPlansDate],
  );
}

export function incrementPreviewsUsed(database, userId) {
  return database.queryRow(
    'UPDATE users SET previews_used = previews_used + 1 WHERE id = $1 RETURNING previews_used',
    [userId],
  );
}

/** Returns `{ email }` of the deleted user, or null. */
export function deleteUserRow(database, userId) {
  return database.queryRow('DELETE FROM users WHERE id = $1 RETURNING email', [userId]);
}
