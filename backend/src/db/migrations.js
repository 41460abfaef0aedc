import { readdir } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import { StartupError } from '../errors.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Applies every pending migration in one transaction and returns their names. */
export async function migrateDatabase(database) {
  const client = await database.pool.connect();
  try {
    const migrations = await runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      migrationsTable: 'migrations',
      direction: 'up',
      singleTransaction: true,
      log: () => {},
    });
    return migrations.map((migration) => migration.name);
  } catch (error) {
    const [reason] = error.message.split('\n');
    throw new StartupError(`No migration was applied: ${reason}`, { cause: error });
  } finally {
    client.release();
  }
}

async function countAppliedMigrations(database) {
  const table = await database.queryRow(`SELECT to_regclass('migrations') AS name`);
  if (!table.name) return 0;
  const { rowCount } = await database.queryRow('SELECT count(*)::int AS row_count FROM migrations');
  return rowCount;
}

export async function assertMigrated(database) {
  const fileNames = await readdir(MIGRATIONS_DIRECTORY);
  const migrationCount = fileNames.filter((fileName) => fileName.endsWith('.sql')).length;
  const pendingCount = migrationCount - (await countAppliedMigrations(database));
  if (pendingCount > 0) {
    throw new StartupError(
      `The database has ${pendingCount} pending migrations: run npm run migrate`,
    );
  }
}
