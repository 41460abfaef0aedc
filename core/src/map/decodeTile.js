import { VectorTile } from '@mapbox/vector-tile';
import { gunzipSync } from 'fflate';
import Pbf from 'pbf';

const GZIP_SIGNATURE = [0x1f, 0x8b];

function decodeLayer(layer) {
  return Array.from({ length: layer.length }, (_, index) => {
    const feature = layer.feature(index);
    return { type: feature.type, properties: feature.properties, parts: feature.loadGeometry() };
  });
}

/**
 * Decodes the vector tile `bytes`, gzipped (as stored) or plain (as HTTP delivers them), to
 * `{ [layerName]: [{ type, properties, parts }] }`. A part is an array of `{ x, y }` in tile units.
 */
export function decodeTile(bytes) {
  const isGzipped = GZIP_SIGNATURE.every((value, index) => bytes[index] === value);
  const { layers } = new VectorTile(new Pbf(isGzipped ? gunzipSync(bytes) : bytes));
  return Object.fromEntries(
    Object.entries(layers).map(([name, layer]) => [name, decodeLayer(layer)]),
  );
}
