import { readCommandLine, runDatabaseCommand } from '../src/command.js';
import { countUnlocatedStations } from '../src/db/traffic.js';
import { importTraffic } from '../src/importers/traffic/importTraffic.js';

await runDatabaseCommand(async (context) => {
  const { filePaths } = readCommandLine('npm run import:traffic -- FILE.STA... FILE.VOL...');
  await importTraffic(context, { filePaths, printLine: console.log });
  const unlocatedCount = await countUnlocatedStations(context.database);
  if (unlocatedCount > 0) {
    console.log(`Stations with counts but no location: ${unlocatedCount}. Import their .STA file.`);
  }
});
