import { sumValues } from '@cavalcade/core/sums';
import { interpolatePosition } from './vectors.js';

function sampleGrid(getValue, { center, radiusM, cellSizeM }) {
  const size = Math.ceil((2 * radiusM) / cellSizeM) + 1;
  const samples = Array.from({ length: size * size }, (_, index) => {
    const column = index % size;
    const row = Math.floor(index / size);
    const x = center.x - radiusM + column * cellSizeM;
    const y = center.y - radiusM + row * cellSizeM;
    // A negative border closes every contour.
    const isBorder = Math.min(row, column) === 0 || Math.max(row, column) === size - 1;
    return { index, x, y, value: isBorder ? -1 : getValue({ x, y }) };
  });
  return { samples, size };
}

function isInside(sample) {
  return sample.value > 0;
}

/** Where the contour crosses the sides of the cell with the counterclockwise `corners`. */
function listCrossings(corners) {
  const crossings = [];
  corners.forEach((from, index) => {
    const to = corners[(index + 1) % corners.length];
    if (isInside(from) === isInside(to)) return;
    crossings.push({
      sideKey: `${Math.min(from.index, to.index)}-${Math.max(from.index, to.index)}`,
      isExit: isInside(from),
      position: interpolatePosition(from, to, from.value / (from.value - to.value)),
    });
  });
  return crossings;
}

function linkSegments(segmentsBySideKey) {
  const rings = [];
  for (const firstKey of segmentsBySideKey.keys()) {
    const ring = [];
    let sideKey = firstKey;
    while (segmentsBySideKey.has(sideKey)) {
      const { position, nextKey } = segmentsBySideKey.get(sideKey);
      segmentsBySideKey.delete(sideKey);
      ring.push(position);
      sideKey = nextKey;
    }
    rings.push([...ring, ring[0]]);
  }
  return rings;
}

/** Marching squares: closed rings around the part of `area` where `getValue` is positive. */
export function traceContours(getValue, area) {
  const { samples, size } = sampleGrid(getValue, area);
  const segmentsBySideKey = new Map();
  for (let index = 0; index < samples.length - size - 1; index++) {
    const corners = [0, 1, size + 1, size].map((offset) => samples[index + offset]);
    listCrossings(corners).forEach(({ sideKey, isExit, position }, crossingIndex, crossings) => {
      const nextKey = crossings[(crossingIndex + 1) % crossings.length].sideKey;
      if (isExit) segmentsBySideKey.set(sideKey, { position, nextKey });
    });
  }
  return linkSegments(segmentsBySideKey);
}

/** Outlines run counterclockwise and holes clockwise. */
export function isHole(ring) {
  const terms = ring.slice(1).map((to, index) => (to.x - ring[index].x) * (to.y + ring[index].y));
  return sumValues(terms) > 0;
}
