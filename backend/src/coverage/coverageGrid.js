import { getMetersPerLonDegree, METERS_PER_DEGREE } from '@cavalcade/core/geometry/distance';

// Coverage is a world raster of cells about 500 m wide, stored in square tiles. A `tiles` argument
// is a Map from tile id to a Buffer of the characters "0" and "1", PostgreSQL's text form of bits.

const CELL_SIZE_DEG = 0.005;
export const TILE_SIZE_CELLS = 50;
const TILE_COLUMN_COUNT = Math.round(360 / CELL_SIZE_DEG / TILE_SIZE_CELLS);
const COVERED = '1'.charCodeAt(0);

export function getCell({ lat, lon }) {
  return {
    row: Math.floor((lat + 90) / CELL_SIZE_DEG),
    column: Math.floor((lon + 180) / CELL_SIZE_DEG),
  };
}

export function getTileId(row, column) {
  const tileRow = Math.floor(row / TILE_SIZE_CELLS);
  return tileRow * TILE_COLUMN_COUNT + Math.floor(column / TILE_SIZE_CELLS);
}

function getCellIndex(row, column) {
  return (row % TILE_SIZE_CELLS) * TILE_SIZE_CELLS + (column % TILE_SIZE_CELLS);
}

export function isCellCovered(tiles, row, column) {
  return tiles.get(getTileId(row, column))?.[getCellIndex(row, column)] === COVERED;
}

function markCell(tiles, row, column) {
  const tileId = getTileId(row, column);
  if (!tiles.has(tileId)) tiles.set(tileId, Buffer.alloc(TILE_SIZE_CELLS ** 2, '0'));
  tiles.get(tileId)[getCellIndex(row, column)] = COVERED;
}

/** Marks as covered each cell whose center lies within `radiusM` of `point`. */
export function markCircle(tiles, point, radiusM) {
  const cellHeightM = CELL_SIZE_DEG * METERS_PER_DEGREE;
  const cellWidthM = CELL_SIZE_DEG * getMetersPerLonDegree(point.lat);
  const centerRow = (point.lat + 90) / CELL_SIZE_DEG - 0.5;
  const centerColumn = (point.lon + 180) / CELL_SIZE_DEG - 0.5;
  const rowRadius = radiusM / cellHeightM;
  for (let row = Math.ceil(centerRow - rowRadius); row <= centerRow + rowRadius; row++) {
    const northM = (row - centerRow) * cellHeightM;
    const columnRadius = Math.sqrt(radiusM ** 2 - northM ** 2) / cellWidthM;
    const firstColumn = Math.ceil(centerColumn - columnRadius);
    for (let column = firstColumn; column <= centerColumn + columnRadius; column++) {
      markCell(tiles, row, column);
    }
  }
}
