import { clampValue } from '../geometry/clamp.js';
import { RADIANS_PER_DEGREE } from '../geometry/distance.js';
import { getWorldSizePx, projectPoint, TILE_SIZE_PX, unprojectPosition } from './mercator.js';

const MAX_FIT_ZOOM = 15;
const FIT_MARGIN_PX = 32;
const MIN_CONTENT_SIZE_PX = 40;

/** `padding` with 0 for each side that it omits. */
export function completePadding(padding) {
  const { top = 0, right = 0, bottom = 0, left = 0 } = padding ?? {};
  return { top, right, bottom, left };
}

function fitBounds(bounds, { width, height, padding, marginPx = FIT_MARGIN_PX }) {
  const northWest = projectPoint({ lat: bounds.north, lon: bounds.west });
  const southEast = projectPoint({ lat: bounds.south, lon: bounds.east });
  const getContentSizePx = (sizePx) => Math.max(MIN_CONTENT_SIZE_PX, sizePx - 2 * marginPx);
  const worldSizePx = Math.min(
    getContentSizePx(width - padding.left - padding.right) / (southEast.x - northWest.x),
    getContentSizePx(height - padding.top - padding.bottom) / (southEast.y - northWest.y),
  );
  return {
    center: unprojectPosition({
      x: (northWest.x + southEast.x) / 2,
      y: (northWest.y + southEast.y) / 2,
    }),
    zoom: clampValue(Math.log2(worldSizePx / TILE_SIZE_PX), 0, MAX_FIT_ZOOM),
  };
}

/**
 * Resolves `camera` (`{ bounds }` or `{ center, zoom, headingDeg, pitchDeg }`) on a map with the
 * `layout` `{ width, height, padding }`. The center appears at `focus`, the middle of the unpadded area.
 */
export function createViewport(camera, layout) {
  const { width, height, padding } = layout;
  const { center, zoom, headingDeg, pitchDeg } = camera.bounds
    ? fitBounds(camera.bounds, layout)
    : camera;
  return {
    center,
    zoom,
    headingDeg: headingDeg ?? 0,
    pitchDeg: pitchDeg ?? 0,
    width,
    height,
    focus: {
      x: (width + padding.left - padding.right) / 2,
      y: (height + padding.top - padding.bottom) / 2,
    },
  };
}

/** Where the Web Mercator `position` appears on the screen of `viewport`, ignoring pitch. */
export function getScreenPosition(viewport, position) {
  const center = projectPoint(viewport.center);
  const eastPx = (position.x - center.x) * getWorldSizePx(viewport.zoom);
  const southPx = (position.y - center.y) * getWorldSizePx(viewport.zoom);
  const cosine = Math.cos(viewport.headingDeg * RADIANS_PER_DEGREE);
  const sine = Math.sin(viewport.headingDeg * RADIANS_PER_DEGREE);
  return {
    x: viewport.focus.x + eastPx * cosine + southPx * sine,
    y: viewport.focus.y - eastPx * sine + southPx * cosine,
  };
}

/** Whether `screenPosition` is on the screen of `viewport`, or within `marginPx` of it. */
export function isOnScreen(viewport, screenPosition, marginPx = 0) {
  const { x, y } = screenPosition;
  return Math.min(x, y, viewport.width - x, viewport.height - y) >= -marginPx;
}
