import { runDatabaseCommand } from '../src/command.js';
import { StartupError } from '../src/errors.js';
import { importCoverage } from '../src/importers/coverage/importCoverage.js';

const REPLACE_OPTION = '--replace';

await runDatabaseCommand(async (context) => {
  const filePaths = process.argv.slice(2).filter((argument) => argument !== REPLACE_OPTION);
  if (filePaths.length === 0) {
    throw new StartupError(`Usage: npm run import:coverage -- [${REPLACE_OPTION}] FILE.csv...`);
  }
  const isReplacing = process.argv.includes(REPLACE_OPTION);
  await importCoverage(context, { filePaths, isReplacing, printLine: console.log });
});
