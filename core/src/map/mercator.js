import { clampValue } from '../geometry/clamp.js';
import { EARTH_RADIUS_M, RADIANS_PER_DEGREE } from '../geometry/distance.js';

/** Width of a tile on screen at its own zoom, and so of the whole world at zoom 0. */
export const TILE_SIZE_PX = 512;
export const EQUATOR_LENGTH_M = 2 * Math.PI * EARTH_RADIUS_M;
const MAX_LAT = 85.051129;

/** Web Mercator position of `point`: `x` (eastward) and `y` (southward), each from 0 to 1. */
export function projectPoint(point) {
  const latRad = clampValue(point.lat, -MAX_LAT, MAX_LAT) * RADIANS_PER_DEGREE;
  return { x: point.lon / 360 + 0.5, y: 0.5 - Math.atanh(Math.sin(latRad)) / (2 * Math.PI) };
}

/** The `{ lat, lon }` point at the Web Mercator `position`. */
export function unprojectPosition(position) {
  const latRad = Math.atan(Math.sinh((0.5 - position.y) * 2 * Math.PI));
  return { lat: latRad / RADIANS_PER_DEGREE, lon: (position.x - 0.5) * 360 };
}

/** Width of the whole world on screen at `zoom`. */
export function getWorldSizePx(zoom) {
  return TILE_SIZE_PX * 2 ** zoom;
}

/** Ground distance of one screen point at the latitude `lat` and `zoom`. */
export function getMetersPerPixel(lat, zoom) {
  return (EQUATOR_LENGTH_M * Math.cos(lat * RADIANS_PER_DEGREE)) / getWorldSizePx(zoom);
}
