import { createRequire } from 'node:module';
import { COVER_PALETTE } from '@cavalcade/core/map/palette';
import sharp from 'sharp';

const COVER_TASK = new URL('../roadData/tasks/cover.js', import.meta.url);
// Drawn at half size and rasterized at twice SVG's 72 dpi, so that lines stay bold in a chat bubble.
const PREVIEW_SIZE = { width: 600, height: 315 };
const PREVIEW_DPI = 144;
const FONT_FILE = createRequire(import.meta.url).resolve(
  '@expo-google-fonts/montserrat/700Bold/Montserrat_700Bold.ttf',
);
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

/** The route `cover.geometry` over its roads, as an SVG element that is safe to inline in a page. */
export async function renderCoverSvg({ roadData }, cover) {
  const regions = await roadData.listRegions();
  return roadData.runTask(COVER_TASK, { regions, cover }, { isShort: true });
}

/** The same picture as a 1200 by 630 PNG, the size of link previews. */
export async function renderCoverPng(context, { geometry, stops }) {
  const svg = await renderCoverSvg(context, { geometry, stops, ...PREVIEW_SIZE });
  return sharp(Buffer.from(svg), { density: PREVIEW_DPI })
    .composite([PREVIEW_CREDIT])
    .png()
    .toBuffer();
}
