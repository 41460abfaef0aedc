import { getMetersPerLonDegree, METERS_PER_DEGREE } from '@cavalcade/core/geometry/distance';
import { createLine, getPointAt } from '@cavalcade/core/geometry/line';

const CELL_SIZE_M = 250;
const SAMPLE_SPACING_M = 50;
const COLUMNS_PER_ROW = 1_000_000;
// Street length in the nine cells around a point. A single road through them is about 750 m.
const MIN_URBAN_STREET_LENGTH_M = 2400;
const STREET_HIGHWAYS = new Set(['residential', 'living_street']);

function getCellKey({ lat, lon }, rowOffset) {
  const row = Math.floor((lat * METERS_PER_DEGREE) / CELL_SIZE_M) + rowOffset;
  const rowLat = (row * CELL_SIZE_M) / METERS_PER_DEGREE;
  return row * COLUMNS_PER_ROW + Math.floor((lon * getMetersPerLonDegree(rowLat)) / CELL_SIZE_M);
}

/**
 * Returns `isUrban(point)`, judged by the density of streets in `extract`. The tag alone does not
 * tell: in North America most country lanes are also `highway=residential`.
 */
export function createUrbanIndex(extract) {
  const lengthsByCell = new Map();
  for (const way of extract.ways) {
    if (!STREET_HIGHWAYS.has(way.tags.highway)) continue;
    const line = createLine(way.refs.map(extract.getNode).filter(Boolean));
    for (let offsetM = SAMPLE_SPACING_M / 2; offsetM < line.lengthM; offsetM += SAMPLE_SPACING_M) {
      const key = getCellKey(getPointAt(line, offsetM), 0);
      lengthsByCell.set(key, (lengthsByCell.get(key) ?? 0) + SAMPLE_SPACING_M);
    }
  }

  return function isUrban(point) {
    let streetLengthM = 0;
    for (let rowOffset = -1; rowOffset <= 1; rowOffset++) {
      const middleKey = getCellKey(point, rowOffset);
      for (let key = middleKey - 1; key <= middleKey + 1; key++) {
        streetLengthM += lengthsByCell.get(key) ?? 0;
      }
    }
    return streetLengthM >= MIN_URBAN_STREET_LENGTH_M;
  };
}
