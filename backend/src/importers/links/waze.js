import { createLinkError } from './linkError.js';
import { parseLabelledStop, parseStopText } from './linkStops.js';

const HOST_PATTERN = /^(ul\.)?waze\.com$/;
const GEOHASH_ALPHABET = '0123456789bcdefghjkmnpqrstuvwxyz';
const GEOHASH_PATH = new RegExp(`^/ul/h([${GEOHASH_ALPHABET}]{6,12})/?$`);
const BITS_PER_CHARACTER = 5;
const COORDINATE_PREFIX = 'll.';

export function isWazeLink(url) {
  return HOST_PATTERN.test(url.hostname);
}

/** The center of the cell `geohash`, whose bits halve longitude and latitude in turn. */
function decodeGeohash(geohash) {
  const center = { lat: 0, lon: 0 };
  const stepsDeg = { lat: 45, lon: 90 };
  let axis = 'lon';
  for (const character of geohash) {
    const value = GEOHASH_ALPHABET.indexOf(character);
    for (let bitIndex = BITS_PER_CHARACTER - 1; bitIndex >= 0; bitIndex--) {
      center[axis] += (value >> bitIndex) & 1 ? stepsDeg[axis] : -stepsDeg[axis];
      stepsDeg[axis] /= 2;
      axis = axis === 'lon' ? 'lat' : 'lon';
    }
  }
  return center;
}

function parseLiveMapStop(text) {
  if (!text) return null;
  // The other form, "place.<id>", is opaque.
  if (!text.startsWith(COORDINATE_PREFIX)) throw createLinkError('invalidStop');
  return parseStopText(text.slice(COORDINATE_PREFIX.length));
}

export function parseWazeLink({ pathname, searchParams }) {
  const geohash = GEOHASH_PATH.exec(pathname)?.[1];
  if (geohash) return { stops: [decodeGeohash(geohash)] };
  if (searchParams.has('to')) {
    return { stops: [searchParams.get('from'), searchParams.get('to')].map(parseLiveMapStop) };
  }
  return { stops: [parseLabelledStop(searchParams.get('ll'), searchParams.get('q'))] };
}
