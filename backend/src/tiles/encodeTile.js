import { gzipSync } from 'node:zlib';
import { decodeTile } from '@cavalcade/core/map/decodeTile';
import { TILE_EXTENT } from '@cavalcade/core/map/tileGrid';
import vectorTileWriter from 'vt-pbf';

const POINT_TYPE = 1;
const LAYER_OPTIONS = { version: 2, extent: TILE_EXTENT };

/** Encodes `features`, in the form that geojson-vt gives them, as the tile layer `name`. */
export function encodeLayer(name, features) {
  return vectorTileWriter.fromGeojsonVt({ [name]: { features } }, LAYER_OPTIONS);
}

/** A gzipped tile of `encodedLayers`. A vector tile is the concatenation of its layers. */
export function encodeTile(encodedLayers) {
  // The copy releases the 16 kB chunk that zlib allocates for even the smallest result.
  return Buffer.from(gzipSync(Buffer.concat(encodedLayers)));
}

function toEncodableFeature({ type, properties, parts }) {
  const geometry = parts.map((part) => part.map(({ x, y }) => [x, y]));
  return { type, tags: properties, geometry: type === POINT_TYPE ? geometry.flat() : geometry };
}

/** One gzipped tile with the features of all `tiles`, for an address where regions meet. */
export function mergeTiles(tiles) {
  const decodedTiles = tiles.map(decodeTile);
  const layerNames = new Set(decodedTiles.flatMap(Object.keys));
  const layers = [...layerNames].map((name) => {
    const features = decodedTiles.flatMap((tile) => tile[name] ?? []);
    return encodeLayer(name, features.map(toEncodableFeature));
  });
  return encodeTile(layers);
}
