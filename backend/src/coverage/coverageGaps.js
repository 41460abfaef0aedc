import { divideLine, mergeRanges } from '@cavalcade/core/conditions/segments';
import { findSegmentIndex } from '@cavalcade/core/geometry/line';
import { getCell, getTileId, isCellCovered, TILE_SIZE_CELLS } from './coverageGrid.js';

const SEGMENT_LENGTH_M = 250;
const MAX_SEGMENT_COUNT = 8000;
const MIN_GAP_LENGTH_M = 1000;
// Less signal than this between two gaps is too brief to use.
const MAX_BRIDGED_LENGTH_M = 1000;
const SEARCH_DISTANCE_CELLS = 2 * TILE_SIZE_CELLS;
const COMPASS_STEPS = [
  { rowStep: 1, columnStep: 0 },
  { rowStep: 0, columnStep: 1 },
  { rowStep: -1, columnStep: 0 },
  { rowStep: 0, columnStep: -1 },
];

/** `line` in short segments, each `{ startM, endM, row, column }`. */
export function listCellSegments(line) {
  return divideLine(line, SEGMENT_LENGTH_M, MAX_SEGMENT_COUNT).map(({ startM, endM, point }) => {
    const { row, column } = getCell(point);
    return { startM, endM, row, column };
  });
}

/** The ids of the tiles that `findCoverageGaps` reads for `segments`. */
export function listTileIds(segments) {
  const cellsByTile = new Map(segments.map((cell) => [getTileId(cell.row, cell.column), cell]));
  const tileIds = new Set();
  for (const { row, column } of cellsByTile.values()) {
    for (const { rowStep, columnStep } of COMPASS_STEPS) {
      for (let distance = 0; distance <= SEARCH_DISTANCE_CELLS; distance += TILE_SIZE_CELLS) {
        tileIds.add(getTileId(row + distance * rowStep, column + distance * columnStep));
      }
    }
  }
  return [...tileIds];
}

function hasCoverageToward(tiles, { row, column }, { rowStep, columnStep }) {
  for (let distance = 1; distance <= SEARCH_DISTANCE_CELLS; distance++) {
    if (isCellCovered(tiles, row + distance * rowStep, column + distance * columnStep)) return true;
  }
  return false;
}

// The files list covered places only, so a place without signal looks like one that was never
// imported. Only a place with coverage on every side is known to lie inside the imported area.
function isInsideData(tiles, cell) {
  return COMPASS_STEPS.every((step) => hasCoverageToward(tiles, cell, step));
}

function findLongRanges(segments) {
  const ranges = mergeRanges(segments, 0);
  return ranges.filter(({ startM, endM }) => endM - startM >= MIN_GAP_LENGTH_M);
}

/** The gaps along `line`. Without one: `[]` if all of it is covered, and null if some is unknown. */
export function findCoverageGaps(line, segments, tiles) {
  const uncoveredSegments = segments.filter(
    ({ row, column }) => !isCellCovered(tiles, row, column),
  );
  const ranges = findLongRanges(uncoveredSegments.filter((cell) => isInsideData(tiles, cell)));
  if (ranges.length === 0) {
    const isUnknown =
      uncoveredSegments.length === segments.length || findLongRanges(uncoveredSegments).length > 0;
    return isUnknown ? null : [];
  }
  return mergeRanges(ranges, MAX_BRIDGED_LENGTH_M).map(({ startM, endM }) => ({
    startIndex: findSegmentIndex(line, startM),
    endIndex: findSegmentIndex(line, endM) + 1,
    startM,
    endM,
  }));
}
