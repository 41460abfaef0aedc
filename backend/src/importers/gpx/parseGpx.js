import { InputError } from '@cavalcade/core/errors';
import { readGpxElements } from './gpxElements.js';

const MAX_QUOTED_VALUE_LENGTH = 30;
const UTC_OFFSET_SUFFIX = /[+-]\d\d:?\d\d$/;
const DURATION_PATTERN = /^P(?:0D)?T(?:(\d+)H)?(?:(\d+)M)?(?:(\d+)S)?$/;

function parseCoordinate(attributes, name, limit, line) {
  const text = attributes[name] ?? '';
  const coordinate = Number(text);
  if (Math.abs(coordinate) <= limit && text.trim() !== '') return coordinate;
  const value = text.slice(0, MAX_QUOTED_VALUE_LENGTH);
  const message = `Invalid coordinate on line ${line}: ${name} must be a decimal number between -${limit} and ${limit}, received "${value}"`;
  throw new InputError('gpxInvalidCoordinate', message, { line });
}

function parsePoint(attributes, line) {
  return {
    lat: parseCoordinate(attributes, 'lat', 90, line),
    lon: parseCoordinate(attributes, 'lon', 180, line),
  };
}

// GPX times are UTC, also where the suffix is missing.
function parseTimestampMs(text) {
  return Date.parse(text.endsWith('Z') || UTC_OFFSET_SUFFIX.test(text) ? text : `${text}Z`);
}

function parseDurationS(text) {
  const [, hours = 0, minutes = 0, seconds = 0] = DURATION_PATTERN.exec(text) ?? [];
  return Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds);
}

function setNumber(point, key, value) {
  if (Number.isFinite(value)) point[key] = value;
}

function readTrackPointField(point, name, text) {
  if (name === 'time') setNumber(point, 'timestampMs', parseTimestampMs(text.trim()));
  else if (name === 'speed') setNumber(point, 'speedMps', Number.parseFloat(text));
  else if (name === 'course') setNumber(point, 'headingDeg', Number.parseFloat(text));
}

function readWaypointField(point, name, text, isDirectChild) {
  if (name === 'ShapingPoint') point.isShapingPoint = true;
  else if (name === 'ViaPoint') point.isViaPoint = true;
  else if (name === 'StopDuration') point.dwellS = parseDurationS(text.trim());
  // Links and extensions have their own <name> and <type> elements.
  if (!isDirectChild) return;
  if (name === 'name') point.name = text.trim();
  else if (name === 'desc') point.description = text.trim();
  else if (name === 'sym') point.symbol = text.trim();
  else if (name === 'type') point.type = text.trim();
}

function appendItem(items, item) {
  items.push(item);
  return item;
}

/** Adds the record that the element `name` starts inside `parent`. Null if it starts none. */
function openRecord(parent, name, attributes, line) {
  const { record } = parent;
  if (parent.name === 'trkseg' && name === 'trkpt') {
    return appendItem(record, parsePoint(attributes, line));
  }
  if (parent.name === 'rtept' && name === 'rpt') {
    return appendItem(record.roadPoints, parsePoint(attributes, line));
  }
  if (parent.name === 'rte' && name === 'rtept') {
    return appendItem(record.points, { ...parsePoint(attributes, line), roadPoints: [] });
  }
  if (parent.name === 'trk' && name === 'trkseg') return appendItem(record.segments, []);
  if (parent.name !== 'gpx') return null;
  if (name === 'wpt') return appendItem(record.waypoints, parsePoint(attributes, line));
  if (name === 'rte') return appendItem(record.routes, { name: '', points: [] });
  if (name === 'trk') return appendItem(record.tracks, { name: '', segments: [] });
  return null;
}

function readField(parent, name, text) {
  const { record, openFields } = parent;
  const isDirectChild = openFields.length === 0;
  if (parent.name === 'trkpt') {
    readTrackPointField(record, name, text);
  } else if (parent.name === 'wpt' || parent.name === 'rtept') {
    readWaypointField(record, name, text, isDirectChild);
  } else if (name === 'name' && 'name' in record) {
    if (isDirectChild || openFields.at(-1) === 'metadata') record.name = text.trim();
  }
}

/**
 * Reads the GPX 1.0 or 1.1 file `bytes` as `{ name, waypoints, routes, tracks }`.
 * A track is `{ name, segments }` of `{ lat, lon, timestampMs?, speedMps?, headingDeg? }` points.
 * A route is `{ name, points }`; a point's `roadPoints` are Garmin's road to the next point.
 * With `isTimed` false, track points hold only their position, which is quicker to read.
 */
export function parseGpx(bytes, { isTimed = true } = {}) {
  const gpx = { name: '', waypoints: [], routes: [], tracks: [] };
  let current = { name: 'gpx', record: gpx, openFields: [], parent: null };

  function handleOpen(name, attributes, line) {
    const record = openRecord(current, name, attributes, line);
    if (record) current = { name, record, openFields: [], parent: current };
    else current.openFields.push(name);
  }

  function handleClose(text) {
    const fieldName = current.openFields.pop();
    if (fieldName === undefined) current = current.parent;
    else if (isTimed || current.name !== 'trkpt') readField(current, fieldName, text);
  }

  readGpxElements(bytes, { onOpen: handleOpen, onClose: handleClose, skipsMeasurements: !isTimed });
  return gpx;
}
