import { readCommandLine, runDatabaseCommand } from '../src/command.js';
import { readExtract } from '../src/importers/osm/extract.js';
import { importRegion } from '../src/importers/osm/importRegion.js';
import { getRegionName } from '../src/importers/osm/regionName.js';

await runDatabaseCommand(async (context) => {
  const { filePaths } = readCommandLine('npm run import:region -- FILE.osm.pbf...');
  const extract = await readExtract(filePaths);
  const region = await importRegion(context, { name: getRegionName(filePaths), extract });
  console.log(`Imported the region ${region.name} into ${region.directory}`);
});
