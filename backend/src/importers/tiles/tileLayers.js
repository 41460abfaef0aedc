import { getMetersPerPixel } from '@cavalcade/core/map/mercator';
import { MAX_TILE_ZOOM } from '@cavalcade/core/map/tileGrid';
import { getLandCover } from '../areas/landCover.js';
import { buildCoast } from './coast.js';
import { collectRoadLines } from './roadLines.js';

const MIN_ZOOM_BY_ROAD_CLASS = {
  motorway: 4,
  primary: 6,
  secondary: 7,
  tertiary: 8,
  minor: 9,
  service: 13,
};
const MIN_ZOOM_BY_WATERWAY = { river: 8, canal: 11, stream: 12 };
const MIN_ZOOM_BY_SETTLEMENT = new Map([
  ['city', 4],
  ['town', 6],
  ['village', 8],
  ['suburb', 11],
  ['hamlet', 11],
]);
const PASS_MIN_ZOOM = 10;
const MIN_POLYGON_SIZE_PX = 2;

function toCoordinates({ lat, lon }) {
  return [lon, lat];
}

function createFeature(type, coordinates, properties) {
  return { type: 'Feature', geometry: { type, coordinates }, properties };
}

function createPolygon(rings, minZoom) {
  return createFeature(
    'Polygon',
    rings.map((ring) => ring.map(toCoordinates)),
    { minZoom },
  );
}

function createArea({ rings, areaM2 }) {
  const worldViewSizePx = Math.sqrt(areaM2) / getMetersPerPixel(rings[0][0].lat, 0);
  const visibleZoom = Math.round(Math.log2(MIN_POLYGON_SIZE_PX / worldViewSizePx));
  return createPolygon(rings, Math.min(MAX_TILE_ZOOM, visibleZoom));
}

function createRoad({ properties, points }) {
  const minZoom = MIN_ZOOM_BY_ROAD_CLASS[properties.class];
  return createFeature('LineString', points.map(toCoordinates), { ...properties, minZoom });
}

function createRiver({ tags, points }) {
  const minZoom = MIN_ZOOM_BY_WATERWAY[tags.waterway];
  const riverClass = tags.waterway === 'river' ? 'river' : 'stream';
  return createFeature('LineString', points.map(toCoordinates), { class: riverClass, minZoom });
}

function isLabelled({ tags }) {
  return tags.name && (MIN_ZOOM_BY_SETTLEMENT.has(tags.place) || tags.mountain_pass === 'yes');
}

function createLabel(node) {
  const { name, place, population } = node.tags;
  const minZoom = MIN_ZOOM_BY_SETTLEMENT.get(place) ?? PASS_MIN_ZOOM;
  // Where labels collide the lowest rank is drawn: by class, then by digits of population.
  const rank = minZoom * 10 - Math.min(9, population?.length ?? 0);
  const labelClass = MIN_ZOOM_BY_SETTLEMENT.has(place) ? place : 'pass';
  return createFeature('Point', toCoordinates(node), { class: labelClass, name, rank, minZoom });
}

/**
 * Yields `[layerName, features]` for each tile layer, one at a time to bound memory. The features
 * are GeoJSON, and their `minZoom` property is the first zoom that shows them.
 */
export function* generateLayers(extract, bounds) {
  const { woods, waters, rivers, coastlines } = getLandCover(extract);
  const { seaRings, landRings } = buildCoast(coastlines, bounds);
  yield ['sea', seaRings.map((ring) => createPolygon([ring], 0))];
  yield ['land', landRings.map((ring) => createPolygon([ring], 0))];
  yield ['woods', woods.map(createArea)];
  yield ['water', waters.map(createArea)];
  yield ['rivers', rivers.map(createRiver)];
  yield ['roads', collectRoadLines(extract).map(createRoad)];
  yield ['places', extract.taggedNodes.filter(isLabelled).map(createLabel)];
}
