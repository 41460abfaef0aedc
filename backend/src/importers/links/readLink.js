import { parseCoordinates } from '@cavalcade/core/geometry/coordinates';
import { isAppleMapsLink, parseAppleMapsLink } from './apple.js';
import { isBingMapsLink, parseBingMapsLink } from './bing.js';
import { isGeoUri, parseGeoUri } from './geoUri.js';
import { isGoogleMapsLink, parseGoogleMapsLink } from './google.js';
import { createLinkError } from './linkError.js';
import {
  isBrouterLink,
  isGraphHopperLink,
  isOpenStreetMapLink,
  parseBrouterLink,
  parseGraphHopperLink,
  parseOpenStreetMapLink,
} from './osmPlanners.js';
import { extractUrls, parseUrl } from './pastedText.js';
import { isRideWithGpsLink, readRideWithGpsLink } from './rideWithGps.js';
import { isWazeLink, parseWazeLink } from './waze.js';

const MAX_HOP_COUNT = 5;

const MAP_PROVIDERS = [
  { isMatch: isGoogleMapsLink, parseLink: parseGoogleMapsLink },
  { isMatch: isAppleMapsLink, parseLink: parseAppleMapsLink },
  { isMatch: isWazeLink, parseLink: parseWazeLink },
  { isMatch: isBingMapsLink, parseLink: parseBingMapsLink },
  { isMatch: isOpenStreetMapLink, parseLink: parseOpenStreetMapLink },
  { isMatch: isGraphHopperLink, parseLink: parseGraphHopperLink },
  { isMatch: isBrouterLink, parseLink: parseBrouterLink },
  { isMatch: isGeoUri, parseLink: parseGeoUri },
];

// The only addresses from a user's text that the server requests.
const SHORT_LINK_PREFIXES = ['maps.app.goo.gl/', 'goo.gl/maps/', 'maps.apple/'];

// These pages carry their target in a query parameter, so they need no request.
const TARGET_PARAMETERS_BY_HOST = new Map([
  ['consent.google.com', 'continue'],
  ['l.facebook.com', 'u'],
]);

function findProvider(url) {
  return MAP_PROVIDERS.find((provider) => provider.isMatch(url));
}

function isShortLink({ hostname, pathname }) {
  return SHORT_LINK_PREFIXES.some((prefix) => `${hostname}${pathname}`.startsWith(prefix));
}

function isIndirectLink(url) {
  return isShortLink(url) || TARGET_PARAMETERS_BY_HOST.has(url.hostname);
}

function isSupportedLink(url) {
  return isIndirectLink(url) || isRideWithGpsLink(url) || Boolean(findProvider(url));
}

async function followLink(linkFetcher, url) {
  const { hostname, pathname, search, searchParams } = url;
  const target = isShortLink(url)
    ? await linkFetcher.fetchRedirectLocation(`https://${hostname}${pathname}${search}`)
    : searchParams.get(TARGET_PARAMETERS_BY_HOST.get(hostname));
  if (!target) throw createLinkError('notFound');
  const targetUrl = parseUrl(target, url);
  if (!targetUrl || !isSupportedLink(targetUrl)) throw createLinkError('unsupported');
  return targetUrl;
}

async function expandLink(linkFetcher, firstUrl) {
  let url = firstUrl;
  for (let hopCount = 0; isIndirectLink(url); hopCount++) {
    if (hopCount === MAX_HOP_COUNT) throw createLinkError('notFound');
    url = await followLink(linkFetcher, url);
  }
  return url;
}

function parseMapLink(url) {
  const link = findProvider(url).parseLink(url);
  const stops = link.stops.filter(Boolean);
  if (stops.length === 0) throw createLinkError('noStops');
  return { stops, options: link.options, searchCenter: parseCoordinates(link.viewport ?? '') };
}

/**
 * Reads the first supported link in the pasted `text`. A map link gives
 * `{ stops, options, searchCenter }`, where a stop has a `name`, a position or both.
 * A Ride with GPS link gives `{ title, points, waypoints }`.
 */
export async function readLink(linkFetcher, text) {
  const firstUrl = extractUrls(text).find(isSupportedLink);
  if (!firstUrl) throw createLinkError('unsupported');
  const url = await expandLink(linkFetcher, firstUrl);
  return isRideWithGpsLink(url) ? readRideWithGpsLink(linkFetcher, url) : parseMapLink(url);
}
