import { getDistanceM } from '@cavalcade/core/geometry/distance';
import { interpolatePoint } from '@cavalcade/core/geometry/line';
import { getCrossingLon } from './polygons.js';

// A cell is 111 m tall, and 79 m wide at latitude 45.
const CELLS_PER_DEGREE = 1000;
const STROKE_STEP_M = 80;
const BLOCK_SIZE = 128;
const BLOCKS_PER_ROW = Math.ceil((360 * CELLS_PER_DEGREE) / BLOCK_SIZE);

const getRow = (lat) => Math.round((lat + 90) * CELLS_PER_DEGREE);
const getColumn = (lon) => Math.round((lon + 180) * CELLS_PER_DEGREE);
const getCellIndex = (row, column) => (row % BLOCK_SIZE) * BLOCK_SIZE + (column % BLOCK_SIZE);

function getBlockId(row, column) {
  return Math.floor(row / BLOCK_SIZE) * BLOCKS_PER_ROW + Math.floor(column / BLOCK_SIZE);
}

/** For each row, the columns at which `rings` cross the center line of that row. */
function findCrossings(rings) {
  const columnsByRow = new Map();
  for (const ring of rings) {
    for (let index = 1; index < ring.length; index++) {
      const from = ring[index - 1];
      const to = ring[index];
      const lastRow = getRow(Math.max(from.lat, to.lat));
      for (let row = getRow(Math.min(from.lat, to.lat)); row <= lastRow; row++) {
        const lat = row / CELLS_PER_DEGREE - 90;
        if (from.lat > lat === to.lat > lat) continue;
        if (!columnsByRow.has(row)) columnsByRow.set(row, []);
        columnsByRow.get(row).push(getColumn(getCrossingLon(from, to, lat)));
      }
    }
  }
  return columnsByRow;
}

/** A worldwide grid of marked cells that allocates only the blocks that are drawn on. */
export function createRaster() {
  const blocksById = new Map();

  function markCells(row, firstColumn, lastColumn) {
    for (let column = firstColumn; column <= lastColumn; column++) {
      const blockId = getBlockId(row, column);
      if (!blocksById.has(blockId)) blocksById.set(blockId, new Uint8Array(BLOCK_SIZE ** 2));
      blocksById.get(blockId)[getCellIndex(row, column)] = 1;
    }
  }

  function markSquare({ lat, lon }, radiusCells) {
    const column = getColumn(lon);
    for (let offset = -radiusCells; offset <= radiusCells; offset++) {
      markCells(getRow(lat) + offset, column - radiusCells, column + radiusCells);
    }
  }

  function fillPolygon(rings) {
    for (const [row, columns] of findCrossings(rings)) {
      columns.sort((left, right) => left - right);
      for (let index = 1; index < columns.length; index += 2) {
        markCells(row, columns[index - 1], columns[index]);
      }
    }
  }

  function strokeLine(points, radiusCells) {
    for (let index = 1; index < points.length; index++) {
      const [from, to] = [points[index - 1], points[index]];
      const stepCount = Math.ceil(getDistanceM(from, to) / STROKE_STEP_M);
      for (let step = 0; step < stepCount; step++) {
        markSquare(interpolatePoint(from, to, step / stepCount), radiusCells);
      }
    }
  }

  function isMarked(lat, lon) {
    const row = getRow(lat);
    const column = getColumn(lon);
    return blocksById.get(getBlockId(row, column))?.[getCellIndex(row, column)] === 1;
  }

  return { fillPolygon, strokeLine, isMarked };
}
