import { InputError } from '@cavalcade/core/errors';
import { loadStorageConfig } from './config.js';
import { connectDatabase } from './db/database.js';
import { assertMigrated } from './db/migrations.js';
import { StartupError } from './errors.js';
import { createLogger } from './logger.js';

/** Runs a command-line entry point. A failure that the operator can correct prints as one line. */
export async function runCommand(action) {
  try {
    await action();
  } catch (error) {
    const isCorrectable =
      error instanceof StartupError || error instanceof InputError || Boolean(error.syscall);
    console.error(isCorrectable ? error.message : error);
    process.exit(1);
  }
}

/** Runs an importer: calls `action` with `{ config, database, logger }` and closes the database. */
export function runDatabaseCommand(action) {
  return runCommand(async () => {
    const config = loadStorageConfig(process.env);
    const database = await connectDatabase(config.databaseUrl);
    await assertMigrated(database);
    await action({ config, database, logger: createLogger(config) });
    await database.close();
  });
}
