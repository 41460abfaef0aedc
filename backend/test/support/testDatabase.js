import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { connectDatabase } from '../../src/db/database.js';
import { migrateDatabase } from '../../src/db/migrations.js';

export const DATABASE_URL = process.env.DATABASE_URL || 'postgres://localhost:5432/cavalcade';

function getDatabaseUrl(databaseName) {
  const url = new URL(DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

/** Runs `statement` in the `postgres` database of the server at DATABASE_URL. */
export async function runAdminStatement(statement, values) {
  const adminDatabase = await connectDatabase(getDatabaseUrl('postgres'));
  try {
    return await adminDatabase.queryRows(statement, values);
  } finally {
    await adminDatabase.close();
  }
}

export function createDatabase(name) {
  return runAdminStatement(
    `CREATE DATABASE ${pg.escapeIdentifier(name)} ENCODING 'UTF8' TEMPLATE template0`,
  );
}

/** Creates a migrated database with a random name. `drop()` removes it. */
export async function createTestDatabase() {
  const name = `cavalcade_test_${randomBytes(6).toString('hex')}`;
  await createDatabase(name);
  const url = getDatabaseUrl(name);
  const database = await connectDatabase(url);
  await migrateDatabase(database);

  async function dropDatabase() {
    await database.close();
    await runAdminStatement(
      'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user',
      [name],
    );
    await runAdminStatement(`DROP DATABASE ${name}`);
  }

  return { url, database, drop: dropDatabase };
}

/** Creates one database for the enclosing test file. `database` exists once `beforeAll` has run. */
export function setUpTestDatabase() {
  const context = {};
  beforeAll(async () => {
    Object.assign(context, await createTestDatabase());
  });
  afterAll(() => context.drop());
  return context;
}
