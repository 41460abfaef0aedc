import { createAdapter } from '@socket.io/postgres-adapter';

/** The Socket.IO adapter that connects the servers of one database through LISTEN and NOTIFY. */
export function createPostgresAdapter({ database, logger }) {
  // The adapter replaces a lost connection without releasing it. Each database restart would
  // otherwise cost the pool one slot for good, and `pool.end()` would never resolve.
  async function connectListener() {
    const client = await database.pool.connect();
    client.once('end', () => client.release(true));
    return client;
  }

  return createAdapter(
    { connect: connectListener, query: (text, values) => database.pool.query(text, values) },
    { errorHandler: (error) => logger.warn({ error }, 'Relaying between servers failed') },
  );
}
