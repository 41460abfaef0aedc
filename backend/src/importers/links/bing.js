import { createLinkError } from './linkError.js';
import { createLocatedStop, parseStopText } from './linkStops.js';

const ITEM_PATTERN = /^(pos|point|adr)\.(.*)$/;

export function isBingMapsLink(url) {
  return url.hostname === 'bing.com' && url.pathname.startsWith('/maps');
}

function parseItem(item) {
  if (!item) return null;
  const [, type, value] = ITEM_PATTERN.exec(item) ?? [];
  if (!type) throw createLinkError('invalidStop');
  if (type === 'adr') return parseStopText(value);
  const [lat, lon, name] = value.split('_');
  return createLocatedStop(lat, lon, name);
}

export function parseBingMapsLink({ searchParams }) {
  const items = searchParams.get('rtp') ?? searchParams.get('sp') ?? '';
  return { stops: items.split('~').map(parseItem) };
}
