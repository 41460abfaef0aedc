import { getBounds } from '../geometry/bounds.js';
import { decodePolyline } from '../geometry/polyline.js';
import { createStillCanvas } from './canvas.js';
import { projectPoint } from './mercator.js';
import { COVER_PALETTE } from './palette.js';
import { createStopMarkers } from './stopMarkers.js';
import { buildLineData, createStroke } from './svgPaths.js';
import { completePadding, createViewport, getScreenPosition } from './viewport.js';

/** SVG attributes of a stop's disc, and of its number. */
export const PIN_CIRCLE = {
  r: 11,
  fill: COVER_PALETTE.pin,
  stroke: COVER_PALETTE.onPin,
  strokeWidth: 2,
};
export const PIN_TEXT = { dy: 4, fill: COVER_PALETTE.onPin, fontSize: 11.5, textAnchor: 'middle' };

const TITLE_WIDTH_FRACTION = 0.55;
const MARGIN_FRACTION = 0.12;
const MAX_MARGIN_PX = 26;
const MAX_THUMBNAIL_WIDTH_PX = 160;
const MAX_PIN_COUNT = 12;
const MIN_PIN_SPACING_PX = 1.5 * PIN_CIRCLE.r;
const LINE_WIDTH_PX = 3.6;
const THUMBNAIL_LINE_WIDTH_PX = 2.2;

function layOutPins(stops, viewport) {
  const markers = createStopMarkers(stops);
  const pins = [];
  for (const marker of markers.length > MAX_PIN_COUNT ? [markers[0], markers.at(-1)] : markers) {
    const { x, y } = getScreenPosition(viewport, projectPoint(marker));
    const isOverlapping = pins.some((pin) => Math.hypot(pin.x - x, pin.y - y) < MIN_PIN_SPACING_PX);
    if (!isOverlapping) pins.push({ label: marker.label, x, y });
  }
  return pins;
}

/**
 * Fits `cover.geometry` and its `stops` into `width` by `height`, inside `padding`. With `align`
 * 'right' the left half stays free for a title. Returns `{ canvas, routePaths, pins, isThumbnail }`.
 */
export function layOutCover(cover) {
  const { geometry, stops, width, height, align } = cover;
  const points = decodePolyline(geometry);
  const padding = completePadding(cover.padding);
  if (align === 'right') {
    padding.left += (width - padding.left - padding.right) * TITLE_WIDTH_FRACTION;
  }
  const marginPx = Math.min(MAX_MARGIN_PX, Math.min(width, height) * MARGIN_FRACTION);
  const viewport = createViewport(
    { bounds: getBounds(points) },
    { width, height, padding, marginPx },
  );
  const canvas = createStillCanvas(viewport);

  const isThumbnail = width <= MAX_THUMBNAIL_WIDTH_PX;
  const lineData = buildLineData(points, canvas);
  const lineWidthPx = isThumbnail ? THUMBNAIL_LINE_WIDTH_PX : LINE_WIDTH_PX;
  const routePaths = [
    {
      id: 'routeCasing',
      attributes: createStroke(lineData, COVER_PALETTE.routeCasing, 2 * lineWidthPx),
    },
    { id: 'route', attributes: createStroke(lineData, COVER_PALETTE.route, lineWidthPx) },
  ];
  return { canvas, routePaths, pins: layOutPins(stops ?? [], viewport), isThumbnail };
}
