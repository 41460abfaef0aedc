import { parseArgs } from 'node:util';
import { InputError } from '@cavalcade/core/errors';
import { loadStorageConfig } from './config.js';
import { connectDatabase, isConnectionError } from './db/database.js';
import { assertMigrated } from './db/migrations.js';
import { StartupError } from './errors.js';
import { createLogger } from './logger.js';

const INSUFFICIENT_PRIVILEGE = '42501';

function isCorrectableError(error) {
  if (error instanceof StartupError || error instanceof InputError) return true;
  return (
    Boolean(error.syscall) || isConnectionError(error) || error.code === INSUFFICIENT_PRIVILEGE
  );
}

/** The `filePaths` and option `values` of the command line. `options` are those of `parseArgs`. */
export function readCommandLine(usage, options = {}) {
  let result;
  try {
    result = parseArgs({ options, allowPositionals: true });
  } catch (error) {
    throw new StartupError(`${error.message}\nUsage: ${usage}`);
  }
  if (result.positionals.length === 0) throw new StartupError(`Usage: ${usage}`);
  return { filePaths: result.positionals, values: result.values };
}

/** Runs a command-line entry point. A failure that the operator can correct prints as one line. */
export async function runCommand(action) {
  try {
    await action();
  } catch (error) {
    console.error(isCorrectableError(error) ? error.message : error);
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
