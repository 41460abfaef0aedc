import { readCommandLine, runDatabaseCommand } from '../src/command.js';
import { importCoverage } from '../src/importers/coverage/importCoverage.js';

const USAGE = 'npm run import:coverage -- [--replace] FILE.csv...';

await runDatabaseCommand(async (context) => {
  const { filePaths, values } = readCommandLine(USAGE, { replace: { type: 'boolean' } });
  await importCoverage(context, { filePaths, isReplacing: values.replace, printLine: console.log });
});
