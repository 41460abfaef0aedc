import { clampValue } from '../geometry/clamp.js';
import { getWorldSizePx, projectPoint } from './mercator.js';
import { listTilesInBox, MAX_TILE_ZOOM } from './tileGrid.js';
import { getScreenPosition } from './viewport.js';

// A canvas is a north-up rectangle of the world, `{ zoom, left, top, width, height }`, in screen
// points at its zoom. SVG paths are built in its coordinates.
const CANVAS_GRID_PX = 256;
const CANVAS_ZOOM_STEP = 0.25;

/** The canvas that equals the screen of the north-up `viewport`. */
export function createStillCanvas(viewport) {
  const { zoom, width, height, focus } = viewport;
  const { x, y } = projectPoint(viewport.center);
  const worldSizePx = getWorldSizePx(zoom);
  return { zoom, left: x * worldSizePx - focus.x, top: y * worldSizePx - focus.y, width, height };
}

/** A canvas that covers `viewport` at any heading. It is snapped, so small camera moves reuse it. */
export function createMovingCanvas(viewport) {
  const { focus, width, height } = viewport;
  const zoom = Math.floor(viewport.zoom / CANVAS_ZOOM_STEP) * CANVAS_ZOOM_STEP;
  const cornerDistancePx = Math.hypot(
    Math.max(focus.x, width - focus.x),
    Math.max(focus.y, height - focus.y),
  );
  const radiusPx = Math.ceil(cornerDistancePx / CANVAS_GRID_PX + 0.5) * CANVAS_GRID_PX;
  const { x, y } = projectPoint(viewport.center);
  const getEdgePx = (coordinate) =>
    Math.round((coordinate * getWorldSizePx(zoom)) / CANVAS_GRID_PX) * CANVAS_GRID_PX - radiusPx;
  return { zoom, left: getEdgePx(x), top: getEdgePx(y), width: 2 * radiusPx, height: 2 * radiusPx };
}

/** The Web Mercator position of the point `canvasPosition` of `canvas`. */
export function getWorldPosition(canvas, canvasPosition) {
  const worldSizePx = getWorldSizePx(canvas.zoom);
  return {
    x: (canvas.left + canvasPosition.x) / worldSizePx,
    y: (canvas.top + canvasPosition.y) / worldSizePx,
  };
}

/** The SVG transform that places `canvas` on the screen of `viewport`. */
export function getCanvasTransform(canvas, viewport) {
  const { x, y } = getScreenPosition(viewport, getWorldPosition(canvas, { x: 0, y: 0 }));
  const scale = 2 ** (viewport.zoom - canvas.zoom);
  return `translate(${x.toFixed(2)} ${y.toFixed(2)}) rotate(${(-viewport.headingDeg).toFixed(3)}) scale(${scale})`;
}

/** Addresses of the tiles that cover `canvas`. */
export function listCanvasTiles(canvas) {
  return listTilesInBox(
    getWorldPosition(canvas, { x: 0, y: 0 }),
    getWorldPosition(canvas, { x: canvas.width, y: canvas.height }),
    clampValue(Math.round(canvas.zoom), 0, MAX_TILE_ZOOM),
  );
}
