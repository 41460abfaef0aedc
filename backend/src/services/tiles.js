import { getBoundsCenter } from '@cavalcade/core/geometry/bounds';
import { readMergedTile } from '../tiles/regionTiles.js';

/** The gzipped vector tile at `address` (`{ z, x, y }`) across all regions, or null if it is empty. */
export async function readTile(context, address) {
  return readMergedTile(await context.roadData.listRegions(), address);
}

/** The name, bounds and center of each imported region. */
export async function listMappedRegions(context) {
  const regions = await context.roadData.listRegions();
  return regions.map(({ name, bounds }) => ({ name, bounds, center: getBoundsCenter(bounds) }));
}
