import { expandBounds, getBounds } from '../geometry/bounds.js';
import { clampValue } from '../geometry/clamp.js';
import { createLine, sliceLine } from '../geometry/line.js';
import { projectPoint } from './mercator.js';

/** Tiles of this zoom hold every road unsimplified. Closer views magnify them. */
export const MAX_TILE_ZOOM = 13;
/** Number of coordinate units along the side of a tile. */
export const TILE_EXTENT = 4096;
const MIN_CORRIDOR_ZOOM = 4;
const CORRIDOR_STEP_M = 500;

/** The "z/x/y" name of the tile at `address`. */
export function getTileKey(address) {
  return `${address.z}/${address.x}/${address.y}`;
}

/** Addresses of the tiles of zoom `z` between the Mercator positions `northWest` and `southEast`. */
export function listTilesInBox(northWest, southEast, z) {
  const getIndex = (coordinate) => clampValue(Math.floor(coordinate * 2 ** z), 0, 2 ** z - 1);
  const addresses = [];
  for (let y = getIndex(northWest.y); y <= getIndex(southEast.y); y++) {
    for (let x = getIndex(northWest.x); x <= getIndex(southEast.x); x++) {
      addresses.push({ z, x, y });
    }
  }
  return addresses;
}

/** Addresses of the tiles of zoom `z` that cover `bounds`, with `marginTileCount` more on each side. */
export function listTilesInBounds(bounds, z, marginTileCount = 0) {
  const margin = marginTileCount / 2 ** z;
  const northWest = projectPoint({ lat: bounds.north, lon: bounds.west });
  const southEast = projectPoint({ lat: bounds.south, lon: bounds.east });
  return listTilesInBox(
    { x: northWest.x - margin, y: northWest.y - margin },
    { x: southEast.x + margin, y: southEast.y + margin },
    z,
  );
}

/** Addresses of the tiles, from overview to street level, within `radiusM` of the path `points`. */
export function listCorridorTiles(points, radiusM) {
  const line = createLine(points);
  const addressesByKey = new Map();
  for (let startM = 0; startM <= line.lengthM; startM += CORRIDOR_STEP_M) {
    const stretch = sliceLine(line, startM, startM + CORRIDOR_STEP_M);
    const bounds = expandBounds(getBounds(stretch), radiusM);
    for (let z = MIN_CORRIDOR_ZOOM; z <= MAX_TILE_ZOOM; z++) {
      for (const address of listTilesInBounds(bounds, z)) {
        addressesByKey.set(getTileKey(address), address);
      }
    }
  }
  return [...addressesByKey.values()];
}
