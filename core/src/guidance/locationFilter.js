import { isValidPoint } from '../geometry/coordinates.js';
import { getDistanceM } from '../geometry/distance.js';
import { isStationary } from './fix.js';
import { deriveMotion, isAfterGap } from './motion.js';

const MAX_SPEED_MPS = 100;
// Coarser locations come from cell towers, as in a tunnel, and count as no GPS.
const MAX_USABLE_ACCURACY_M = 150;
const JUMP_CONFIRMATION_COUNT = 3;
const RECENT_FIX_COUNT = 10;

/** The state of `filterLocations` before the first location. */
export function createLocationFilter() {
  return { recentFixes: [], outliers: [], wasSpeedReported: false };
}

function isUsableLocation(location) {
  if (location.accuracyM > MAX_USABLE_ACCURACY_M) return false;
  return isValidPoint(location) && Number.isFinite(location.timestampMs);
}

// An unknown value is -1 on iOS, 0 on Android and null on the web. A true 0 is derived again.
function readMeasurement(value) {
  return value > 0 ? value : null;
}

function normalizeLocation(location, recentFixes) {
  const fix = {
    lat: location.lat,
    lon: location.lon,
    timestampMs: location.timestampMs,
    speedMps: readMeasurement(location.speedMps),
    headingDeg: readMeasurement(location.headingDeg),
    accuracyM: readMeasurement(location.accuracyM),
  };
  if (fix.speedMps === null || fix.headingDeg === null) {
    const motion = deriveMotion(recentFixes, fix);
    fix.speedMps ??= motion.speedMps;
    fix.headingDeg ??= motion.headingDeg;
  }
  if (isStationary(fix)) fix.headingDeg = null;
  fix.isSpeedDerived = fix.speedMps !== location.speedMps;
  return fix;
}

function canFollow(fixes, location) {
  const lastFix = fixes.at(-1);
  if (!lastFix) return true;
  const elapsedS = (location.timestampMs - lastFix.timestampMs) / 1000;
  return getDistanceM(lastFix, location) <= MAX_SPEED_MPS * elapsedS;
}

function acceptLocation(filter, location) {
  // A speed of 0 that follows a measured speed is a measurement too: the car has stopped.
  const hasStopped = filter.wasSpeedReported && location.speedMps === 0;
  const history = hasStopped ? [] : filter.recentFixes;
  const fix = normalizeLocation(location, history);
  const keptFixes = isAfterGap(history, fix) ? [] : history.slice(1 - RECENT_FIX_COUNT);
  const wasSpeedReported = location.speedMps > 0;
  return { filter: { recentFixes: [...keptFixes, fix], outliers: [], wasSpeedReported }, fix };
}

function filterLocation(filter, location) {
  const newestFix = filter.outliers.at(-1) ?? filter.recentFixes.at(-1);
  if (newestFix && location.timestampMs <= newestFix.timestampMs) return { filter, fix: null };
  if (canFollow(filter.recentFixes, location)) return acceptLocation(filter, location);

  const agreeingFixes = canFollow(filter.outliers, location) ? filter.outliers : [];
  const fix = normalizeLocation(location, agreeingFixes);
  const outliers = [...agreeingFixes, fix];
  if (outliers.length < JUMP_CONFIRMATION_COUNT) {
    return { filter: { ...filter, outliers }, fix: null };
  }
  return { filter: { ...filter, recentFixes: outliers, outliers: [] }, fix };
}

/**
 * Turns raw `locations` into `fixes`: in timestamp order, without stale entries or outliers, each
 * with a speed. Returns them with the next `filter`.
 */
export function filterLocations(filter, locations) {
  const sortedLocations = locations
    .filter(isUsableLocation)
    .sort((left, right) => left.timestampMs - right.timestampMs);
  const fixes = [];
  let nextFilter = filter;
  for (const location of sortedLocations) {
    const result = filterLocation(nextFilter, location);
    nextFilter = result.filter;
    if (result.fix) fixes.push(result.fix);
  }
  return { filter: nextFilter, fixes };
}
