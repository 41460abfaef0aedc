import { AsyncLocalStorage } from 'node:async_hooks';
import { userInfo } from 'node:os';
import pg from 'pg';
import { StartupError } from '../errors.js';
import { toCamelCase } from '../naming.js';

const POOL_SIZE = 12;
const CONNECTION_TIMEOUT_MS = 5000;
const KEEP_ALIVE_DELAY_MS = 10_000;
const CONNECTION_ERROR_CODE = /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|08...|57P0[123]|53300)$/;
const CONNECTION_ERROR_MESSAGE =
  /Connection terminated|trying to connect|is not queryable|Query read timeout/;
// A restart also removes the Unix socket, or the DNS name of a container.
const CONNECTION_SYSCALLS = ['connect', 'getaddrinfo'];
const DEADLOCK_DETECTED = '40P01';
const FOREIGN_KEY_VIOLATION = '23503';

// Like psql, connect as the operating-system user when the URL names no role.
pg.defaults.user ??= userInfo().username;

/** Whether `error` means that PostgreSQL is unreachable, as opposed to a refused statement. */
export function isConnectionError(error) {
  return (
    CONNECTION_SYSCALLS.includes(error.syscall) ||
    CONNECTION_ERROR_CODE.test(error.code) ||
    CONNECTION_ERROR_MESSAGE.test(error.message)
  );
}

/** Whether a concurrent transaction caused `error`, such as one that deleted a referenced row. */
export function isConcurrencyError(error) {
  return error.code === DEADLOCK_DETECTED || error.code === FOREIGN_KEY_VIOLATION;
}

function convertRows({ fields, rows }) {
  const keys = fields.map((field) => toCamelCase(field.name));
  return rows.map((values) => Object.fromEntries(keys.map((key, index) => [key, values[index]])));
}

function createPool(databaseUrl, queryTimeoutMs) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: queryTimeoutMs,
    // A LISTEN connection sends no queries, so only a TCP probe can detect that its peer is gone.
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
  });
  // A dropped connection rejects its pending query and the pool replaces it. Without these
  // listeners the accompanying `error` event would end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return pool;
}

function createDatabase(pool) {
  const transactionStorage = new AsyncLocalStorage();

  /** Runs one statement, inside the caller's transaction if there is one. Keys are camel case. */
  async function queryRows(text, values) {
    const connection = transactionStorage.getStore()?.client ?? pool;
    return convertRows(await connection.query({ text, values, rowMode: 'array' }));
  }

  async function queryRow(text, values) {
    const [row = null] = await queryRows(text, values);
    return row;
  }

  /** Runs every query of `action` in one transaction. A nested call joins the outer one. */
  async function runTransaction(action) {
    if (transactionStorage.getStore()?.client) return action();
    const client = await pool.connect();
    const transaction = { client, commitCallbacks: [] };
    let result;
    let isConnectionBroken = false;
    try {
      await client.query('BEGIN');
      result = await transactionStorage.run(transaction, action);
      await client.query('COMMIT');
    } catch (error) {
      // A connection that cannot roll back is closed, which also ends its transaction.
      isConnectionBroken = isConnectionError(error);
      if (!isConnectionBroken) await client.query('ROLLBACK').catch(() => client.end());
      throw error;
    } finally {
      transaction.client = null;
      client.release(isConnectionBroken);
    }
    for (const callback of transaction.commitCallbacks) callback();
    return result;
  }

  /** Calls `callback` once the caller's transaction has committed, or now if there is none. */
  function runAfterCommit(callback) {
    const transaction = transactionStorage.getStore();
    if (transaction?.client) transaction.commitCallbacks.push(callback);
    else callback();
  }

  return { pool, queryRows, queryRow, runTransaction, runAfterCommit, close: () => pool.end() };
}

/**
 * Opens a connection pool on `databaseUrl` and confirms that the database answers. A connection
 * that gives no answer for `queryTimeoutMs` is replaced; without that option a query has no limit.
 */
export async function connectDatabase(databaseUrl, { queryTimeoutMs } = {}) {
  const pool = createPool(databaseUrl, queryTimeoutMs);
  try {
    await pool.query('SELECT 1');
  } catch (error) {
    await pool.end();
    const address = databaseUrl.replace(/\/\/.*@/, '//').replace(/\?.*/, '');
    const message = `Cannot connect to PostgreSQL at DATABASE_URL (${address}): ${error.message || error.code}`;
    throw new StartupError(message, { cause: error });
  }
  return createDatabase(pool);
}
