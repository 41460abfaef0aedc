import { unescape } from 'node:querystring';
import {
  decodeGeocode,
  findPlacePin,
  getDirectionsOptions,
  listDirectionsGroups,
  parseDataTree,
} from './googleData.js';
import { parseAddressParameters, parseAvoidParameter, parseStopText } from './linkStops.js';

const HOST_PATTERN = /^(maps\.)?google\.(com|(com?\.)?[a-z]{2})$/;
const NON_STOP_SEGMENT = /^((@|%40)-?\d|data=|am=)/;
const VIEWPORT_PATTERN = /\/@(-?[\d.]+,-?[\d.]+)/;

export function isGoogleMapsLink(url) {
  if (!HOST_PATTERN.test(url.hostname)) return false;
  return url.hostname.startsWith('maps.') || /^\/maps(\/|$)/.test(url.pathname);
}

// Unlike decodeURIComponent, unescape accepts a stray percent sign.
function parseSegment(segment = '') {
  return parseStopText(unescape(segment.replaceAll('+', ' ')));
}

function addPosition(stop, position) {
  return position ? { ...stop, ...position } : stop;
}

function splitPath(pathname) {
  const [action, ...segments] = pathname.replace(/^\/(maps\/?)?/, '').split('/');
  const dataSegment = segments.find((segment) => segment.startsWith('data='));
  return {
    action,
    stopSegments: segments.filter((segment) => !NON_STOP_SEGMENT.test(segment)),
    tree: parseDataTree(unescape(dataSegment ?? '')),
  };
}

function parseDirectionsPath(stopSegments, tree) {
  const groups = listDirectionsGroups(tree);
  const stops = stopSegments.flatMap((segment, index) => {
    const { position, draggedPoints = [] } = groups[index] ?? {};
    const shapingPoints = draggedPoints.map((point) => ({ ...point, isShapingPoint: true }));
    return [addPosition(parseSegment(segment), position), ...shapingPoints];
  });
  return { stops, options: getDirectionsOptions(tree) };
}

function parseQueryStops(parameters) {
  if (parameters.has('destination')) {
    const waypoints = parameters.get('waypoints')?.split('|') ?? [];
    const texts = [parameters.get('origin'), ...waypoints, parameters.get('destination')];
    return texts.map(parseStopText);
  }
  if (parameters.has('daddr')) {
    const geocodes = parameters.get('geocode')?.split(';') ?? [];
    const stops = parseAddressParameters(parameters);
    if (geocodes.length !== stops.length) return stops;
    return stops.map((stop, index) => addPosition(stop, decodeGeocode(geocodes[index])));
  }
  return [parseStopText((parameters.get('query') ?? parameters.get('q'))?.replace(/^loc:/, ''))];
}

function parseStops(url) {
  const { action, stopSegments, tree } = splitPath(url.pathname);
  const pin = findPlacePin(tree);
  const hasPathStops = stopSegments.some(Boolean);
  if (action === 'dir' && hasPathStops) return parseDirectionsPath(stopSegments, tree);
  if ((action === 'place' || action === 'search') && (hasPathStops || pin)) {
    return { stops: [addPosition(parseSegment(stopSegments[0]), pin)] };
  }
  const parameters = url.searchParams;
  return { stops: parseQueryStops(parameters), options: parseAvoidParameter(parameters) };
}

export function parseGoogleMapsLink(url) {
  const viewport = VIEWPORT_PATTERN.exec(url.pathname)?.[1] ?? url.searchParams.get('sll');
  return { ...parseStops(url), viewport };
}
