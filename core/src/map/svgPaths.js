import { interpolateWidth } from './baseLayers.js';
import { getWorldSizePx, projectPoint } from './mercator.js';
import { TILE_EXTENT } from './tileGrid.js';

const CLIP_MARGIN_PX = 24;
const MIN_STEP_PX = 1.5;
const SIDE = { left: 1, right: 2, above: 4, below: 8 };
const ALL_SIDES = SIDE.left | SIDE.right | SIDE.above | SIDE.below;

function getOutsideSides(x, y, { width, height }) {
  let sides = 0;
  if (x < -CLIP_MARGIN_PX) sides |= SIDE.left;
  if (x > width + CLIP_MARGIN_PX) sides |= SIDE.right;
  if (y < -CLIP_MARGIN_PX) sides |= SIDE.above;
  if (y > height + CLIP_MARGIN_PX) sides |= SIDE.below;
  return sides;
}

function formatVertex({ x, y }) {
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
}

/** Path data for `part`, without the vertices that change nothing visible on `canvas`. */
function buildPartData(part, { scale, offsetX, offsetY }, canvas) {
  const vertices = part.map((position) => {
    const x = position.x * scale + offsetX;
    const y = position.y * scale + offsetY;
    return { x, y, sides: getOutsideSides(x, y, canvas) };
  });
  // A part whose vertices all lie beyond the same side is invisible (Cohen-Sutherland).
  const commonSides = vertices.reduce((sides, vertex) => sides & vertex.sides, ALL_SIDES);
  if (commonSides !== 0) return '';

  let previous = vertices[0];
  let data = `M${formatVertex(previous)}`;
  for (let index = 1; index < vertices.length - 1; index++) {
    const vertex = vertices[index];
    const isHidden = previous.sides & vertex.sides & vertices[index + 1].sides;
    const stepPx = Math.abs(vertex.x - previous.x) + Math.abs(vertex.y - previous.y);
    if (isHidden || stepPx < MIN_STEP_PX) continue;
    data += `L${formatVertex(vertex)}`;
    previous = vertex;
  }
  return `${data}L${formatVertex(vertices.at(-1))}`;
}

/** `{ scale, offsetX, offsetY }` from the units of the tile at `address` to those of `canvas`. */
export function getTilePlacement(address, canvas) {
  const tileSizePx = getWorldSizePx(canvas.zoom - address.z);
  return {
    scale: tileSizePx / TILE_EXTENT,
    offsetX: address.x * tileSizePx - canvas.left,
    offsetY: address.y * tileSizePx - canvas.top,
  };
}

function buildLayerData({ source, className }, tiles, canvas) {
  let data = '';
  for (const { address, layers } of tiles) {
    const placement = getTilePlacement(address, canvas);
    for (const { properties, parts } of layers[source] ?? []) {
      if (properties.class !== className) continue;
      for (const part of parts) data += buildPartData(part, placement, canvas);
    }
  }
  return data;
}

/** The SVG attributes that stroke the path data `d` in `color`, `width` points wide. */
export function createStroke(d, color, width) {
  return {
    d,
    fill: 'none',
    stroke: color,
    strokeWidth: width,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  };
}

/** `{ id, attributes }` of one SVG path for each of `baseLayers` that `tiles` (`{ address, layers }`) show on `canvas`. */
export function buildBasePaths(baseLayers, tiles, canvas) {
  return baseLayers.flatMap((layer) => {
    const { id, color, widths } = layer;
    const d = buildLayerData(layer, tiles, canvas);
    if (d === '') return [];
    const attributes = widths
      ? createStroke(d, color, interpolateWidth(widths, canvas.zoom))
      : { d, fill: color };
    return [{ id, attributes }];
  });
}

/** SVG path data on `canvas` for the line through `points`. */
export function buildLineData(points, canvas) {
  const placement = {
    scale: getWorldSizePx(canvas.zoom),
    offsetX: -canvas.left,
    offsetY: -canvas.top,
  };
  return buildPartData(points.map(projectPoint), placement, canvas);
}
