import { clampValue } from '@cavalcade/core/geometry/clamp';

const BOUNDS_DECIMAL_COUNT = 4;

// A map that is zoomed far out reports bounds beyond the poles and the antimeridian.
function formatDegrees(value, limit) {
  return clampValue(value, -limit, limit).toFixed(BOUNDS_DECIMAL_COUNT);
}

/** A map's `bounds` as the API's query parameter: "west,south,east,north". */
export function formatBounds({ south, west, north, east }) {
  return [
    formatDegrees(west, 180),
    formatDegrees(south, 90),
    formatDegrees(east, 180),
    formatDegrees(north, 90),
  ].join(',');
}
