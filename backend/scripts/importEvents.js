import { readCommandLine, runDatabaseCommand } from '../src/command.js';
import { StartupError } from '../src/errors.js';
import { DATE_ORDERS } from '../src/importers/events/dateCells.js';
import { importEvents } from '../src/importers/events/importEvents.js';

const USAGE =
  'npm run import:events -- [--source NAME] [--date-order mdy|dmy] [--cancel-missing] FILE...';
const OPTIONS = {
  source: { type: 'string' },
  'date-order': { type: 'string' },
  'cancel-missing': { type: 'boolean' },
};

await runDatabaseCommand(async (context) => {
  const { filePaths, values } = readCommandLine(USAGE, OPTIONS);
  const { source, 'date-order': dateOrder, 'cancel-missing': shouldCancelMissing } = values;
  if (dateOrder && !DATE_ORDERS.includes(dateOrder)) {
    throw new StartupError(`--date-order must be mdy or dmy, received ${dateOrder}`);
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
