import { getBoundsCenter } from '@cavalcade/core/geometry/bounds';
import { getTileKey } from '@cavalcade/core/map/tileGrid';
import { LRUCache } from 'lru-cache';
import { mergeTiles } from '../tiles/encodeTile.js';
import { openTileArchive } from '../tiles/tileArchive.js';

const MAX_OPEN_ARCHIVE_COUNT = 256;
const MAX_MERGED_TILE_COUNT = 500;

// Each import has its own directory, so entries keyed by directory never become stale.
const archivesByDirectory = new LRUCache({
  max: MAX_OPEN_ARCHIVE_COUNT,
  fetchMethod: (directory) => openTileArchive(directory),
});
const mergedTilesByKey = new LRUCache({ max: MAX_MERGED_TILE_COUNT });

async function readRegionTile(directory, address) {
  const archive = await archivesByDirectory.fetch(directory);
  return archive.readTile(address);
}

/** The gzipped vector tile at `address` (`{ z, x, y }`) across all regions, or null if it is empty. */
export async function readTile(context, address) {
  const directories = (await context.roadData.listRegions()).map((region) => region.directory);
  const results = await Promise.all(
    directories.map((directory) => readRegionTile(directory, address)),
  );
  const tiles = results.filter(Boolean);
  if (tiles.length <= 1) return tiles[0] ?? null;

  const key = [getTileKey(address), ...directories].join();
  if (!mergedTilesByKey.has(key)) mergedTilesByKey.set(key, mergeTiles(tiles));
  return mergedTilesByKey.get(key);
}

/** The name, bounds and center of each imported region. */
export async function listMappedRegions(context) {
  const regions = await context.roadData.listRegions();
  return regions.map(({ name, bounds }) => ({ name, bounds, center: getBoundsCenter(bounds) }));
}
