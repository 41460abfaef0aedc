export async function deleteRateLimitsBefore(database, cutoffMs) {
  await database.queryRows('DELETE FROM rate_limits WHERE expire < $1', [cutoffMs]);
}
