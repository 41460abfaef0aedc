const NUMBER = String.raw`\d{1,3}(?:\.\d+)?`;
const ANGLE = String.raw`([+-]?${NUMBER})(?: (${NUMBER}))?(?: (${NUMBER}))?`;
const DECIMAL_PAIR = new RegExp(`^([+-]?${NUMBER})(?: ?, ?| )([+-]?${NUMBER})$`);
const SUFFIXED_PAIR = new RegExp(`^${ANGLE} ?([NSEW])[ ,]*${ANGLE} ?([NSEW])$`);
const PREFIXED_PAIR = /^([NSEW]) ?([\d. ]+?)[ ,]*([NSEW]) ?([\d. ]+)$/;
const DECIMAL_COMMA_PAIR = /^([+-]?\d+),(\d+)(?: ?, ?| )([+-]?\d+),(\d+)$/;
const SEXAGESIMAL_BASE = 60;

/** Whether `lat` and `lon` are finite numbers within their ranges. */
export function isValidPoint({ lat, lon }) {
  const isNumeric = Number.isFinite(lat) && Number.isFinite(lon);
  return isNumeric && Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
}

/** A Map or Set key that is equal for points with equal `lat` and `lon`. */
export function getPointKey({ lat, lon }) {
  return `${lat},${lon}`;
}

/** Rewrites `text` with decimal points, spaces in place of unit signs and trailing hemispheres. */
function normalizeNotation(text) {
  return text
    .toUpperCase()
    .replace(/[−–]/g, '-')
    .replace(/[;/]/g, ',')
    .replace(/[°º'’′"”″()\s]+/g, ' ')
    .trim()
    .replace(DECIMAL_COMMA_PAIR, '$1.$2,$3.$4')
    .replace(PREFIXED_PAIR, '$2$1 $4$3');
}

function parseAngle([degrees, minutes = 0, seconds = 0, hemisphere]) {
  if (Math.max(minutes, seconds) >= SEXAGESIMAL_BASE) return NaN;
  const angleDeg = Math.abs(degrees) + minutes / SEXAGESIMAL_BASE + seconds / SEXAGESIMAL_BASE ** 2;
  return 'SW'.includes(hemisphere) ? -angleDeg : angleDeg;
}

function matchCoordinates(notation) {
  const decimalMatch = DECIMAL_PAIR.exec(notation);
  // Two bare integers, such as "12 108", are more likely a house number and a road number.
  if (decimalMatch && /[.,]/.test(notation)) {
    return { lat: Number(decimalMatch[1]), lon: Number(decimalMatch[2]) };
  }
  const match = SUFFIXED_PAIR.exec(notation);
  if (!match) return null;
  const angles = [match.slice(1, 5), match.slice(5, 9)];
  const latAngle = angles.find((angle) => 'NS'.includes(angle[3]));
  const lonAngle = angles.find((angle) => 'EW'.includes(angle[3]));
  return latAngle && lonAngle ? { lat: parseAngle(latAngle), lon: parseAngle(lonAngle) } : null;
}

/**
 * Reads `text` as a latitude and longitude in decimal degrees, or in degrees, minutes and seconds
 * with hemisphere letters. Returns `{ lat, lon }`, or null for any other text.
 */
export function parseCoordinates(text) {
  const point = matchCoordinates(normalizeNotation(text));
  return point && isValidPoint(point) ? point : null;
}

/** Writes `point` as decimal degrees, precise to about one meter. */
export function formatCoordinates(point) {
  return `${point.lat.toFixed(5)}, ${point.lon.toFixed(5)}`;
}
