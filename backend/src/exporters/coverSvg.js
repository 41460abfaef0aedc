import { COVER_LAYERS } from '@cavalcade/core/map/baseLayers';
import { listCanvasTiles } from '@cavalcade/core/map/canvas';
import { layOutCover, PIN_CIRCLE, PIN_TEXT } from '@cavalcade/core/map/coverLayout';
import { decodeTile } from '@cavalcade/core/map/decodeTile';
import { COVER_PALETTE } from '@cavalcade/core/map/palette';
import { buildBasePaths } from '@cavalcade/core/map/svgPaths';
import { readMergedTiles } from '../tiles/regionTiles.js';

const PIN_FONT = { fontFamily: 'Montserrat, sans-serif', fontWeight: 700 };

// Values are numbers and constants of this codebase, never user text.
function formatElement(name, attributes, content = '') {
  const pairs = Object.entries(attributes).map(
    ([key, value]) => `${key.replace(/[A-Z]/g, '-$&').toLowerCase()}="${value}"`,
  );
  return `<${name} ${pairs.join(' ')}>${content}</${name}>`;
}

function formatPin({ x, y, label }) {
  const circle = formatElement('circle', { cx: x, cy: y, ...PIN_CIRCLE });
  return circle + formatElement('text', { x, y, ...PIN_TEXT, ...PIN_FONT }, label);
}

async function loadTiles(regions, canvas) {
  const tiles = await readMergedTiles(regions, listCanvasTiles(canvas));
  return tiles.map(({ address, bytes }) => ({ address, layers: decodeTile(bytes) }));
}

/** The route `cover.geometry` over the roads of `regions`, as an SVG element. */
export async function drawCoverSvg(regions, cover) {
  const { width, height } = cover;
  const { canvas, routePaths, pins } = layOutCover(cover);
  const basePaths = buildBasePaths(COVER_LAYERS, await loadTiles(regions, canvas), canvas);
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}" preserveAspectRatio="xMidYMid slice" aria-hidden="true">`,
    formatElement('rect', { width, height, fill: COVER_PALETTE.land }),
    ...[...basePaths, ...routePaths].map(({ attributes }) => formatElement('path', attributes)),
    ...pins.map(formatPin),
    '</svg>',
  ].join('');
}
