import { createBaseLayers, WIDTH_ZOOMS } from '@cavalcade/core/map/baseLayers';
import { ROAD_LABEL_MIN_ZOOM } from '@cavalcade/core/map/labels';
import { LINE_KINDS } from '@cavalcade/core/map/lineStyles';
import { MAX_TILE_ZOOM } from '@cavalcade/core/map/tileGrid';
import { fonts } from '../../../theme/tokens';

const SOURCE_ID = 'tiles';
const ROAD_NUMBER_MIN_ZOOM = 11;
const ROAD_NUMBER_MAX_ZOOM = 13.5;
const PLACE_LABEL_MAX_ZOOM = 15.5;

/** Invisible layers that fix the drawing order. A line's layers are inserted below its slots. */
export const CASING_SLOT_ID = 'casingSlot';
export const LINE_SLOT_IDS = LINE_KINDS.map((kind) => `${kind}Slot`);

function convertBaseLayer({ id, source, className, color, widths }) {
  const layer = { id, source: SOURCE_ID, 'source-layer': source };
  if (!widths) return { ...layer, type: 'fill', paint: { 'fill-color': color } };
  const widthStops = WIDTH_ZOOMS.flatMap((zoom, index) => [zoom, widths[index]]);
  return {
    ...layer,
    type: 'line',
    filter: ['==', ['get', 'class'], className],
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: {
      'line-color': color,
      'line-width': ['interpolate', ['linear'], ['zoom'], ...widthStops],
    },
  };
}

function createLabelLayer(palette, { layout, ...layer }) {
  return {
    ...layer,
    type: 'symbol',
    source: SOURCE_ID,
    layout: { 'text-font': [fonts.semiBold], ...layout },
    paint: {
      'text-color': palette.label,
      'text-halo-color': palette.labelHalo,
      'text-halo-width': 1.4,
    },
  };
}

const ROAD_NUMBER_LAYER = {
  id: 'roadNumbers',
  'source-layer': 'roads',
  minzoom: ROAD_NUMBER_MIN_ZOOM,
  maxzoom: ROAD_NUMBER_MAX_ZOOM,
  layout: {
    'text-field': ['get', 'ref'],
    'text-size': 10,
    'symbol-placement': 'line',
    'symbol-spacing': 500,
    'text-rotation-alignment': 'viewport',
    'text-padding': 24,
  },
};

const ROAD_NAME_LAYER = {
  id: 'roadNames',
  'source-layer': 'roads',
  minzoom: ROAD_LABEL_MIN_ZOOM,
  layout: {
    'text-field': ['get', 'name'],
    'text-size': 11,
    'symbol-placement': 'line',
    'symbol-spacing': 350,
    'text-max-angle': 30,
  },
};

const PLACE_NAME_LAYER = {
  id: 'placeNames',
  'source-layer': 'places',
  maxzoom: PLACE_LABEL_MAX_ZOOM,
  layout: {
    'text-field': ['get', 'name'],
    'text-size': ['match', ['get', 'class'], 'city', 14.5, 'town', 13, 'village', 11.5, 10.5],
    'text-padding': 10,
    // Stops are often at a town's center, so the name sits below a pin there.
    'text-anchor': 'top',
    'text-offset': [0, 1.2],
    'symbol-sort-key': ['get', 'rank'],
  },
};

export function createStyleLayers(palette) {
  const slots = [CASING_SLOT_ID, ...LINE_SLOT_IDS].map((id) => ({
    id,
    type: 'background',
    layout: { visibility: 'none' },
    paint: {},
  }));
  return [
    { id: 'background', type: 'background', paint: { 'background-color': palette.land } },
    ...createBaseLayers(palette).map(convertBaseLayer),
    createLabelLayer(palette, ROAD_NAME_LAYER),
    ...slots,
    createLabelLayer(palette, ROAD_NUMBER_LAYER),
    createLabelLayer(palette, PLACE_NAME_LAYER),
  ];
}

/** Without a `glyphs` address MapLibre draws labels in the fonts that the page has loaded. */
export function createMapLibreStyle(tileUrl, palette) {
  return {
    version: 8,
    sources: { [SOURCE_ID]: { type: 'vector', tiles: [tileUrl], maxzoom: MAX_TILE_ZOOM } },
    layers: createStyleLayers(palette),
  };
}
