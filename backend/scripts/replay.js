import { parseArgs } from 'node:util';
import { replayLocations } from '@cavalcade/core/guidance/replay';
import { runCommand } from '../src/command.js';
import { StartupError } from '../src/errors.js';
import { readLocationsFile, readRouteFile } from '../src/importers/replayFiles.js';

const USAGE = 'Usage: npm run replay -- [--locations] ROUTE.json LOCATIONS';

await runCommand(async () => {
  const { values, positionals } = parseArgs({ strict: false });
  const hasUnknownOption = Object.keys(values).some((name) => name !== 'locations');
  if (positionals.length !== 2 || hasUnknownOption) throw new StartupError(USAGE);

  const route = await readRouteFile(positionals[0]);
  const locations = await readLocationsFile(positionals[1]);
  for (const effect of replayLocations(route, locations)) {
    if (values.locations || effect.type !== 'location') console.log(JSON.stringify(effect));
  }
});
