import { parseArgs } from 'node:util';
import { runDatabaseCommand } from '../src/command.js';
import { StartupError } from '../src/errors.js';
import { DATE_ORDERS } from '../src/importers/events/dateCells.js';
import { importEvents } from '../src/importers/events/importEvents.js';

const USAGE =
  'Usage: npm run import:events -- [--source NAME] [--date-order mdy|dmy] [--cancel-missing] FILE...';
const OPTIONS = {
  source: { type: 'string' },
  'date-order': { type: 'string' },
  'cancel-missing': { type: 'boolean' },
};

function readArguments() {
  try {
    return parseArgs({ options: OPTIONS, allowPositionals: true });
  } catch (error) {
    throw new StartupError(`${error.message}\n${USAGE}`);
  }
}

await runDatabaseCommand(async (context) => {
  const { values, positionals: filePaths } = readArguments();
  const { source, 'date-order': dateOrder, 'cancel-missing': shouldCancelMissing } = values;
  if (filePaths.length === 0 || (dateOrder && !DATE_ORDERS.includes(dateOrder))) {
    throw new StartupError(USAGE);
  }
  const options = { filePaths, source, dateOrder, shouldCancelMissing, printLine: console.log };
  const result = await importEvents(context, options);
  console.log(`Events added: ${result.createdCount}, updated: ${result.updatedCount}`);
  if (result.cancelledCount > 0) {
    console.log(`Events cancelled because they are no longer listed: ${result.cancelledCount}`);
  }
  if (result.missingCount > 0) {
    console.log(
      `Upcoming events that are no longer listed: ${result.missingCount}. Pass --cancel-missing to cancel them.`,
    );
  }
});
