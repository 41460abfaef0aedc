/**
 * Runs `statement` in a transaction that stays open, so that a request which needs one of its
 * locks stops at a known point until `commit()`.
 */
export async function holdLocks({ database }, statement, values) {
  const client = await database.pool.connect();
  await client.query('BEGIN');
  await client.query(statement, values);

  /** Resolves to the process ids of the blocked connections once there are `count` of them. */
  async function waitForBlockedConnections(count = 1) {
    for (;;) {
      const rows = await database.queryRows(
        `SELECT pid FROM pg_stat_activity
         WHERE datname = current_database() AND wait_event_type = 'Lock'`,
      );
      if (rows.length >= count) return rows.map((row) => row.pid);
    }
  }

  async function commitTransaction() {
    await client.query('COMMIT');
    client.release();
  }

  return { waitForBlockedConnections, commit: commitTransaction };
}
