import { basename } from 'node:path';

/**
 * The region name for the extracts at `filePaths`. It ignores their order and a download date, so
 * that importing a newer download replaces the region: `vermont-260101.osm.pbf` gives `vermont`.
 */
export function getRegionName(filePaths) {
  const names = filePaths.map((path) =>
    basename(path).replace(/(-latest|-\d{6})?(\.osm)?\.pbf$/i, ''),
  );
  return [...new Set(names)].sort().join('+');
}
