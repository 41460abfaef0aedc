import {
  KPH_PER_MPH,
  KPH_PER_MPS,
  METERS_PER_FOOT,
  METERS_PER_KILOMETER,
  METERS_PER_MILE,
} from '../geometry/units.js';

const UNIT_SYSTEMS = {
  metric: { shortM: 1, shortName: 'm', longM: METERS_PER_KILOMETER, longName: 'km' },
  imperial: { shortM: METERS_PER_FOOT, shortName: 'ft', longM: METERS_PER_MILE, longName: 'mi' },
};
// Meters and feet are rounded to 10 below the first limit and to 50 below the second.
const FINE_STEP_LIMIT = 500;
const SHORT_UNIT_LIMIT = 1000;
// Kilometers and miles have one decimal below this.
const DECIMAL_LIMIT = 10;

/** `distanceM` as a driver reads it in `units`: `{ value, unit }`, with unit m, km, ft or mi. */
export function roundDistance(distanceM, units) {
  const { shortM, shortName, longM, longName } = UNIT_SYSTEMS[units];
  const shortStep = distanceM / shortM < FINE_STEP_LIMIT ? 10 : 50;
  const shortValue = Math.round(distanceM / shortM / shortStep) * shortStep;
  if (shortValue < SHORT_UNIT_LIMIT) return { value: shortValue, unit: shortName };
  const longValue = distanceM / longM;
  return { value: Number(longValue.toFixed(longValue < DECIMAL_LIMIT ? 1 : 0)), unit: longName };
}

/** `distanceM` in `units` ('metric' or 'imperial'), such as "800 ft", "0.4 mi" or "69 km". */
export function formatDistance(distanceM, units) {
  const { value, unit } = roundDistance(distanceM, units);
  return `${value} ${unit}`;
}

/** `distanceM` in whole kilometers or miles by `units`, such as "1,412 mi". */
export function formatTotalDistance(distanceM, units) {
  const { longM, longName } = UNIT_SYSTEMS[units];
  return `${Math.round(distanceM / longM).toLocaleString('en-US')} ${longName}`;
}

/** `distanceM` as a trip odometer shows it in `units`, such as "43.2 mi". */
export function formatOdometer(distanceM, units) {
  const { longM, longName } = UNIT_SYSTEMS[units];
  return `${(distanceM / longM).toFixed(1)} ${longName}`;
}

/** `durationS` as "40 min" or "1 h 15 min". `isCompact` shortens the latter to "1 h 15". */
export function formatDuration(durationS, { isCompact = false } = {}) {
  const totalMinutes = durationS > 0 ? Math.max(1, Math.round(durationS / 60)) : 0;
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  if (minutes === 0) return `${hours} h`;
  return isCompact ? `${hours} h ${String(minutes).padStart(2, '0')}` : `${hours} h ${minutes} min`;
}

/** `speedMps` in `units`, such as "32 mph". */
export function formatSpeed(speedMps, units) {
  const speedKph = speedMps * KPH_PER_MPS;
  return units === 'imperial'
    ? `${Math.round(speedKph / KPH_PER_MPH)} mph`
    : `${Math.round(speedKph)} km/h`;
}

/** `temperatureC` in `units`, such as "48°". */
export function formatTemperature(temperatureC, units) {
  return `${Math.round(units === 'imperial' ? temperatureC * 1.8 + 32 : temperatureC)}°`;
}
