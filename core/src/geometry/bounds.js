import { getMetersPerLonDegree, METERS_PER_DEGREE } from './distance.js';

/** The `{ south, west, north, east }` box around `points`. */
export function getBounds(points) {
  const bounds = { south: Infinity, west: Infinity, north: -Infinity, east: -Infinity };
  for (const { lat, lon } of points) {
    bounds.south = Math.min(bounds.south, lat);
    bounds.west = Math.min(bounds.west, lon);
    bounds.north = Math.max(bounds.north, lat);
    bounds.east = Math.max(bounds.east, lon);
  }
  return bounds;
}

/** The middle point of `bounds`. */
export function getBoundsCenter(bounds) {
  return { lat: (bounds.south + bounds.north) / 2, lon: (bounds.west + bounds.east) / 2 };
}

/** Grows `bounds` by `marginM` on every side. */
export function expandBounds(bounds, marginM) {
  const latMargin = marginM / METERS_PER_DEGREE;
  const lonMargin = marginM / getMetersPerLonDegree(getBoundsCenter(bounds).lat);
  return {
    south: bounds.south - latMargin,
    west: bounds.west - lonMargin,
    north: bounds.north + latMargin,
    east: bounds.east + lonMargin,
  };
}

/** The box that reaches `radiusM` from `point` on every side. */
export function getBoundsAround(point, radiusM) {
  return expandBounds(getBounds([point]), radiusM);
}

/** Whether `point` lies inside `bounds`. */
export function isPointInBounds({ lat, lon }, bounds) {
  return lat >= bounds.south && lat <= bounds.north && lon >= bounds.west && lon <= bounds.east;
}
