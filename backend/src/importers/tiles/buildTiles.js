import { groupItems } from '@cavalcade/core/groupItems';
import {
  getTileKey,
  listTilesInBounds,
  MAX_TILE_ZOOM,
  TILE_EXTENT,
} from '@cavalcade/core/map/tileGrid';
import createTileIndex from 'geojson-vt';
import { encodeLayer, encodeTile } from '../../tiles/encodeTile.js';
import { writeTileArchive } from '../../tiles/tileArchive.js';
import { generateLayers } from './tileLayers.js';

// `tolerance` and `buffer` are in tile units, of which eight make one screen point.
const INDEX_OPTIONS = { maxZoom: MAX_TILE_ZOOM, extent: TILE_EXTENT, tolerance: 4, buffer: 64 };
const ROAD_NAME_MIN_ZOOM = 11;
// Tiles beyond the region's roads show the sea around it.
const MARGIN_TILE_COUNT = 2;

/** One nameless feature for each road class, which keeps overview tiles small. */
function mergeRoadsByClass(features) {
  return [...groupItems(features, ({ tags }) => tags.class)].map(([roadClass, roads]) => ({
    type: roads[0].type,
    tags: { class: roadClass },
    geometry: roads.flatMap((road) => road.geometry),
  }));
}

/** Removes the features of a tile from `index`, which would otherwise keep every tile in memory. */
function takeFeatures(index, { z, x, y }) {
  return index.getTile(z, x, y)?.features.splice(0) ?? [];
}

function selectFeatures(layerName, features, z) {
  const visibleFeatures = [];
  for (const { type, geometry, tags } of features) {
    const { minZoom, ...publishedTags } = tags;
    if (minZoom <= z) visibleFeatures.push({ type, geometry, tags: publishedTags });
  }
  const isRoadOverview = layerName === 'roads' && z < ROAD_NAME_MIN_ZOOM;
  return isRoadOverview ? mergeRoadsByClass(visibleFeatures) : visibleFeatures;
}

/** The tiles of `bounds` in depth-first order, in which clipped geometry is short-lived. */
function listAddresses(bounds) {
  const addresses = Array.from({ length: MAX_TILE_ZOOM }, (_, index) =>
    listTilesInBounds(bounds, index + 1, MARGIN_TILE_COUNT),
  ).flat();
  const childrenByKey = groupItems(addresses, ({ z, x, y }) =>
    getTileKey({ z: z - 1, x: x >> 1, y: y >> 1 }),
  );
  function listSubtree(address) {
    const children = childrenByKey.get(getTileKey(address)) ?? [];
    return [address, ...children.flatMap(listSubtree)];
  }
  return listSubtree({ z: 0, x: 0, y: 0 });
}

/** Cuts `extract` into vector tiles of every zoom and writes their archive to `region.directory`. */
export async function buildTiles({ extract, region }) {
  const tiles = listAddresses(region.bounds).map((address) => ({ address, layers: [] }));
  for (const [layerName, features] of generateLayers(extract, region.bounds)) {
    const index = createTileIndex({ type: 'FeatureCollection', features }, INDEX_OPTIONS);
    for (const { address, layers } of tiles) {
      const tileFeatures = selectFeatures(layerName, takeFeatures(index, address), address.z);
      if (tileFeatures.length > 0) layers.push(encodeLayer(layerName, tileFeatures));
    }
  }
  const encodedTiles = tiles
    .filter(({ layers }) => layers.length > 0)
    .map(({ address, layers }) => ({ address, bytes: encodeTile(layers) }));
  await writeTileArchive(region.directory, encodedTiles);
}
