import simplify from 'simplify-js';
import { RADIANS_PER_DEGREE } from '../geometry/distance.js';
import { getWorldPosition } from './canvas.js';
import { getTilePlacement } from './svgPaths.js';
import { getScreenPosition, isOnScreen } from './viewport.js';

export const ROAD_LABEL_MIN_ZOOM = 12.5;
const PLACE_FONT_SIZE = 13;
const ROAD_FONT_SIZE = 11;
// SVG text cannot be measured before it is drawn, so widths come from Montserrat's average.
const CHARACTER_WIDTH_EM = 0.6;
const STRAIGHTNESS_TOLERANCE_PX = 8;
const MIN_STRAIGHT_FRACTION = 0.7;
const ROAD_LABEL_SPACING_PX = 260;
const COLLISION_DISTANCE_PX = 24;
const MAX_LABEL_COUNT = 20;
// Places have ranks below these, so they are drawn first.
const RANK_BY_ROAD_CLASS = {
  motorway: 200,
  primary: 201,
  secondary: 202,
  tertiary: 203,
  minor: 204,
  service: 205,
};

function estimateWidthPx(text, fontSize) {
  return text.length * fontSize * CHARACTER_WIDTH_EM;
}

/** Anchors on the stretches of `vertices` that are straight for most of `widthPx`. */
function findStraightAnchors(vertices, widthPx) {
  const corners = simplify(vertices, STRAIGHTNESS_TOLERANCE_PX);
  return corners.slice(1).flatMap((to, index) => {
    const from = corners[index];
    const [deltaX, deltaY] = [to.x - from.x, to.y - from.y];
    const lengthPx = Math.hypot(deltaX, deltaY);
    const anchorCount =
      lengthPx < widthPx * MIN_STRAIGHT_FRACTION ? 0 : Math.ceil(lengthPx / ROAD_LABEL_SPACING_PX);
    return Array.from({ length: anchorCount }, (_, anchorIndex) => ({
      x: from.x + (deltaX * (anchorIndex + 0.5)) / anchorCount,
      y: from.y + (deltaY * (anchorIndex + 0.5)) / anchorCount,
      angleDeg: Math.atan2(deltaY, deltaX) / RADIANS_PER_DEGREE,
    }));
  });
}

function listTileLabels({ address, layers }, canvas) {
  const { scale, offsetX, offsetY } = getTilePlacement(address, canvas);
  const toCanvasPosition = ({ x, y }) => ({ x: x * scale + offsetX, y: y * scale + offsetY });
  const placeNames = (layers.places ?? []).map(({ properties, parts }) => ({
    text: properties.name,
    rank: properties.rank,
    fontSize: PLACE_FONT_SIZE,
    isRoadName: false,
    ...toCanvasPosition(parts[0][0]),
  }));
  if (canvas.zoom < ROAD_LABEL_MIN_ZOOM) return placeNames;

  const roadNames = (layers.roads ?? []).flatMap(({ properties, parts }) => {
    const text = properties.name ?? properties.ref;
    if (!text) return [];
    const rank = RANK_BY_ROAD_CLASS[properties.class];
    return parts
      .flatMap((part) =>
        findStraightAnchors(part.map(toCanvasPosition), estimateWidthPx(text, ROAD_FONT_SIZE)),
      )
      .map((anchor) => ({ text, rank, fontSize: ROAD_FONT_SIZE, isRoadName: true, ...anchor }));
  });
  return [...placeNames, ...roadNames];
}

/** Every position on `canvas` at which a place or road of `tiles` could be named, most important first. */
export function listLabelCandidates(tiles, canvas) {
  return tiles
    .flatMap((tile) => listTileLabels(tile, canvas))
    .filter((label) => isOnScreen(canvas, label))
    .map((label) => ({ ...label, ...getWorldPosition(canvas, label) }))
    .sort((left, right) => left.rank - right.rank);
}

/** The rotation from -90 to 90 that runs along the road and keeps the text upright. */
function getUprightAngleDeg({ isRoadName, angleDeg }, viewport) {
  return isRoadName ? ((((angleDeg - viewport.headingDeg) % 180) + 270) % 180) - 90 : 0;
}

/** Points along the text of `label`, for collision tests. */
function sampleFootprint({ text, fontSize, x, y, angleDeg }) {
  const widthPx = estimateWidthPx(text, fontSize);
  const stepCount = Math.ceil(widthPx / COLLISION_DISTANCE_PX);
  const angleRad = angleDeg * RADIANS_PER_DEGREE;
  return Array.from({ length: stepCount + 1 }, (_, step) => {
    const offsetPx = (step / stepCount - 0.5) * widthPx;
    return { x: x + offsetPx * Math.cos(angleRad), y: y + offsetPx * Math.sin(angleRad) };
  });
}

/** The `candidates` that fit on the screen of `viewport`, clear of each other and of `obstacles`. */
export function placeLabels(candidates, viewport, obstacles) {
  const labelsByText = new Map();
  const occupiedPoints = [...obstacles];
  const isFree = (point) =>
    isOnScreen(viewport, point) &&
    occupiedPoints.every(
      ({ x, y }) => Math.hypot(x - point.x, y - point.y) >= COLLISION_DISTANCE_PX,
    );

  for (const candidate of candidates) {
    if (labelsByText.size === MAX_LABEL_COUNT) break;
    const position = getScreenPosition(viewport, candidate);
    if (labelsByText.has(candidate.text) || !isOnScreen(viewport, position)) continue;
    const label = { ...candidate, ...position, angleDeg: getUprightAngleDeg(candidate, viewport) };
    const footprint = sampleFootprint(label);
    if (!footprint.every(isFree)) continue;
    labelsByText.set(label.text, label);
    occupiedPoints.push(...footprint);
  }
  return [...labelsByText.values()];
}
