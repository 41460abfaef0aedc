import { replayLocations } from '@cavalcade/core/guidance/replay';
import { readCommandLine, runCommand } from '../src/command.js';
import { StartupError } from '../src/errors.js';
import { readLocationsFile, readRouteFile } from '../src/importers/replayFiles.js';

const USAGE = 'npm run replay -- [--locations] ROUTE.json LOCATIONS';

await runCommand(async () => {
  const { filePaths, values } = readCommandLine(USAGE, { locations: { type: 'boolean' } });
  if (filePaths.length !== 2) throw new StartupError(`Usage: ${USAGE}`);

  const route = await readRouteFile(filePaths[0]);
  const locations = await readLocationsFile(filePaths[1]);
  for (const effect of replayLocations(route, locations)) {
    if (values.locations || effect.type !== 'location') console.log(JSON.stringify(effect));
  }
});
