import { getPosition } from 'suncalc';
import { getFlaggedRanges } from '../route/ranges.js';
import { FLAG_RULES } from './flagRules.js';
import { getWeatherAt } from './forecast.js';
import { mergeRanges } from './segments.js';
import { findNearestForecast } from './trip.js';

// On a winding road, sun and wind flags toggle with the bearing, so near ones are merged.
const MAX_FLAG_SPACING_M = 3000;

function listOpenAirSegments({ route, segments }) {
  const tunnels = getFlaggedRanges(route, 'isTunnel');
  return segments.filter(
    ({ startM, endM }) => !tunnels.some((tunnel) => tunnel.startM <= startM && endM <= tunnel.endM),
  );
}

function addConditions(segment, forecast) {
  const { point, timeMs } = segment;
  const sun = getPosition(new Date(timeMs), point.lat, point.lon);
  return {
    ...segment,
    ...getWeatherAt(forecast, timeMs),
    sunAltitudeDeg: sun.altitude,
    sunAzimuthDeg: sun.azimuth,
  };
}

function createFlag(kind, { startM, endM, parts }) {
  const flag = { kind, startM, endM, startsAt: new Date(parts[0].timeMs) };
  if (kind !== 'crosswind') return flag;
  return { ...flag, gustMps: Math.max(...parts.map((part) => part.gustMps)) };
}

/**
 * The `flags` of `trip` under `forecasts`, each `{ kind, startM, endM, startsAt }`, in driving
 * order. `unknownKinds` lists the kinds that could not be judged on some part of the route.
 */
export function findFlags(trip, forecasts) {
  const segments = listOpenAirSegments(trip).map((segment) =>
    addConditions(segment, findNearestForecast(trip, forecasts, segment.point)),
  );
  const flags = [];
  const unknownKinds = [];
  for (const [kind, hasCondition] of Object.entries(FLAG_RULES)) {
    const ranges = mergeRanges(segments.filter(hasCondition), MAX_FLAG_SPACING_M);
    flags.push(...ranges.map((range) => createFlag(kind, range)));
    if (segments.some((segment) => hasCondition(segment) === null)) unknownKinds.push(kind);
  }
  return { flags: flags.sort((left, right) => left.startM - right.startM), unknownKinds };
}
