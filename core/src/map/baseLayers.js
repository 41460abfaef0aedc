import { clampValue } from '../geometry/clamp.js';
import { COVER_PALETTE } from './palette.js';

/** The zooms for which a line layer lists its `widths`. */
export const WIDTH_ZOOMS = [6, 9, 12, 15, 18];

const ROAD_WIDTHS = {
  service: [0, 0, 0.4, 2.2, 8],
  minor: [0, 0.7, 1.6, 5, 18],
  tertiary: [0.3, 1, 2.4, 8, 22],
  secondary: [0.5, 1.9, 3.4, 11, 26],
  primary: [0.8, 2, 4, 12, 28],
  motorway: [1.2, 2.2, 4, 11, 26],
};
const CASING_WIDTHS = [0.4, 1.1, 1.3, 1.8, 2.4];
const RIVER_WIDTHS = { stream: [0, 0, 0.8, 2.4, 6], river: [0.5, 1.1, 2.6, 9, 36] };
const CASED_ROAD_CLASSES = ['tertiary', 'secondary', 'primary', 'motorway'];

function createAreaLayers(palette) {
  return [
    { id: 'sea', source: 'sea', color: palette.water },
    { id: 'land', source: 'land', color: palette.land },
    { id: 'woods', source: 'woods', color: palette.woods },
    { id: 'water', source: 'water', color: palette.water },
    ...Object.entries(RIVER_WIDTHS).map(([className, widths]) => ({
      id: className,
      source: 'rivers',
      className,
      color: palette.water,
      widths,
    })),
  ];
}

function createRoadLayer(className, color, widths = ROAD_WIDTHS[className]) {
  return { id: className, source: 'roads', className, color, widths };
}

function createCasingLayer(className, color) {
  const widths = ROAD_WIDTHS[className].map((width, index) => width + CASING_WIDTHS[index]);
  return { ...createRoadLayer(className, color, widths), id: `${className}Casing` };
}

/**
 * How tiles are drawn in `palette`, bottom layer first, for both MapLibre and SVG. A layer takes the
 * features of `className` from the tile layer `source`. With `widths` it is a line, otherwise a fill.
 */
export function createBaseLayers(palette) {
  return [
    ...createAreaLayers(palette),
    ...CASED_ROAD_CLASSES.map((className) => createCasingLayer(className, palette.roadCasing)),
    createRoadLayer('service', palette.minorRoad),
    createRoadLayer('minor', palette.minorRoad),
    createRoadLayer('tertiary', palette.majorRoad),
    createRoadLayer('secondary', palette.majorRoad),
    createRoadLayer('primary', palette.majorRoad),
    createRoadLayer('motorway', palette.motorway),
  ];
}

/** A cover's roads stay thin at every zoom, as a texture behind the route. */
export const COVER_LAYERS = [
  ...createAreaLayers(COVER_PALETTE),
  createRoadLayer('minor', COVER_PALETTE.minorRoad, [0, 0.5, 0.9, 1.5, 2]),
  createRoadLayer('tertiary', COVER_PALETTE.majorRoad, [0.3, 0.6, 1, 2, 2.5]),
  createRoadLayer('secondary', COVER_PALETTE.majorRoad, [0.7, 1.3, 1.7, 2.5, 3]),
  createRoadLayer('primary', COVER_PALETTE.majorRoad, [0.9, 1.5, 2, 2.5, 3]),
  createRoadLayer('motorway', COVER_PALETTE.majorRoad, [1.1, 1.7, 2, 2.5, 3]),
];

/** The width at `zoom` of a line layer with `widths`. */
export function interpolateWidth(widths, zoom) {
  const zoomStep = WIDTH_ZOOMS[1] - WIDTH_ZOOMS[0];
  const position = clampValue((zoom - WIDTH_ZOOMS[0]) / zoomStep, 0, widths.length - 1);
  const lowerWidth = widths[Math.floor(position)];
  return lowerWidth + (widths[Math.ceil(position)] - lowerWidth) * (position % 1);
}
