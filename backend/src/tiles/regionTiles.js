import { getTileKey } from '@cavalcade/core/map/tileGrid';
import { LRUCache } from 'lru-cache';
import { createAsyncCache } from '../asyncCache.js';
import { mergeTiles } from './encodeTile.js';
import { openTileArchive } from './tileArchive.js';

const MAX_OPEN_ARCHIVE_COUNT = 256;
const MAX_MERGED_TILE_COUNT = 500;

// Each import has its own directory, so entries keyed by directory never become stale.
const fetchCachedArchive = createAsyncCache({ max: MAX_OPEN_ARCHIVE_COUNT });
const mergedTilesByKey = new LRUCache({ max: MAX_MERGED_TILE_COUNT });

async function readRegionTile(directory, address) {
  const archive = await fetchCachedArchive(directory, () => openTileArchive(directory));
  return archive.readTile(address);
}

/** The gzipped vector tile at `address` across `regions`, or null if it is empty. */
export async function readMergedTile(regions, address) {
  const directories = regions.map((region) => region.directory);
  const results = await Promise.all(
    directories.map((directory) => readRegionTile(directory, address)),
  );
  const tiles = results.filter(Boolean);
  if (tiles.length <= 1) return tiles[0] ?? null;

  const key = [getTileKey(address), ...directories].join();
  if (!mergedTilesByKey.has(key)) mergedTilesByKey.set(key, mergeTiles(tiles));
  return mergedTilesByKey.get(key);
}

/** `{ address, bytes }` for each of `addresses` whose tile is not empty. */
export async function readMergedTiles(regions, addresses) {
  const tiles = [];
  for (const address of addresses) {
    const bytes = await readMergedTile(regions, address);
    if (bytes) tiles.push({ address, bytes });
  }
  return tiles;
}
