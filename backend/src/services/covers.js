import { createRequire } from 'node:module';
import { COVER_LAYERS } from '@cavalcade/core/map/baseLayers';
import { listCanvasTiles } from '@cavalcade/core/map/canvas';
import { layOutCover, PIN_CIRCLE, PIN_TEXT } from '@cavalcade/core/map/coverLayout';
import { decodeTile } from '@cavalcade/core/map/decodeTile';
import { COVER_PALETTE } from '@cavalcade/core/map/palette';
import { buildBasePaths } from '@cavalcade/core/map/svgPaths';
import sharp from 'sharp';
import { readTile } from './tiles.js';

// Drawn at half size and rasterized at twice SVG's 72 dpi, so that lines stay bold in a chat bubble.
const PREVIEW_SIZE = { width: 600, height: 315 };
const PREVIEW_DPI = 144;
const FONT_FILE = createRequire(import.meta.url).resolve(
  '@expo-google-fonts/montserrat/700Bold/Montserrat_700Bold.ttf',
);
const PIN_FONT = { fontFamily: 'Montserrat, sans-serif', fontWeight: 700 };
const PREVIEW_CREDIT = {
  input: {
    text: {
      text: `<span foreground="${COVER_PALETTE.label}">© OpenStreetMap contributors</span>`,
      font: 'Montserrat Bold 14',
      fontfile: FONT_FILE,
      rgba: true,
    },
  },
  left: 24,
  top: 596,
};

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

async function loadTiles(context, canvas) {
  const tiles = [];
  for (const address of listCanvasTiles(canvas)) {
    const bytes = await readTile(context, address);
    if (bytes) tiles.push({ address, layers: decodeTile(bytes) });
  }
  return tiles;
}

/** The route `cover.geometry` over its roads, as an SVG element that is safe to inline in a page. */
export async function renderCoverSvg(context, cover) {
  const { width, height } = cover;
  const { canvas, routePaths, pins } = layOutCover(cover);
  const basePaths = buildBasePaths(COVER_LAYERS, await loadTiles(context, canvas), canvas);
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}" preserveAspectRatio="xMidYMid slice" aria-hidden="true">`,
    formatElement('rect', { width, height, fill: COVER_PALETTE.land }),
    ...[...basePaths, ...routePaths].map(({ attributes }) => formatElement('path', attributes)),
    ...pins.map(formatPin),
    '</svg>',
  ].join('');
}

/** The same picture as a 1200 by 630 PNG, the size of link previews. */
export async function renderCoverPng(context, { geometry, stops }) {
  const svg = await renderCoverSvg(context, { geometry, stops, ...PREVIEW_SIZE });
  return sharp(Buffer.from(svg), { density: PREVIEW_DPI })
    .composite([PREVIEW_CREDIT])
    .png()
    .toBuffer();
}
