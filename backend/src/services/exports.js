import { createFileName } from '@cavalcade/core/text/fileName';
import QRCode from 'qrcode';
import { getLocalUnits } from '../countries.js';
import { describeRouteSheet } from '../exporters/routeSheet.js';
import { renderTemplate } from '../templates/renderTemplate.js';
import { renderCoverSvg } from './covers.js';
import { getShareUrl } from './shareLinks.js';

const WRITE_GPX_TASK = new URL('../roadData/tasks/writeGpx.js', import.meta.url);
const COVER_SIZE = { width: 280, height: 220 };

/** `{ fileName, content }` of the GPX file of `route`, named after `drive` if one is given. */
export async function createGpxFile(context, route, drive) {
  const { title } = drive ?? route;
  const content = await context.roadData.runTask(WRITE_GPX_TASK, { route, title });
  return { fileName: createFileName(title, 'gpx'), content };
}

// A route that belongs to no drive has no link to share, so its code leads to its start.
function getQrContent(config, route, drive) {
  const [{ lat, lon }] = route.stops;
  return drive ? getShareUrl(config, drive.shareToken) : `geo:${lat},${lon}`;
}

/** The printable HTML page of `route`. With `drive` its timetable has clock times. */
export async function createRouteSheet(context, { route, drive, units }) {
  const cover = { geometry: route.coverGeometry, stops: route.stops, ...COVER_SIZE };
  const qrContent = getQrContent(context.config, route, drive);
  return renderTemplate('routeSheet.njk', {
    ...describeRouteSheet(route, drive, units ?? getLocalUnits(route.stops[0])),
    coverSvg: await renderCoverSvg(context, cover),
    qrCodeSvg: await QRCode.toString(qrContent, { type: 'svg', margin: 0 }),
  });
}
