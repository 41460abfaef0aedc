import { runDatabaseCommand } from '../src/command.js';
import { StartupError } from '../src/errors.js';
import { importCatalog } from '../src/importers/catalog/importCatalog.js';

await runDatabaseCommand(async (context) => {
  const filePaths = process.argv.slice(2);
  if (filePaths.length === 0) {
    throw new StartupError('Usage: npm run import:catalog -- FILE.geojson... FILE.gpx...');
  }
  await importCatalog(context, { filePaths, printLine: console.log });
});
