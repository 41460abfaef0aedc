import { readCommandLine, runDatabaseCommand } from '../src/command.js';
import { importCatalog } from '../src/importers/catalog/importCatalog.js';

await runDatabaseCommand(async (context) => {
  const { filePaths } = readCommandLine('npm run import:catalog -- FILE.geojson... FILE.gpx...');
  await importCatalog(context, { filePaths, printLine: console.log });
});
