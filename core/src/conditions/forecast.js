// A forecast describes one place: `startMs`, and for each variable an array of hourly values from
// that time on. Any value can be null, which means unknown.

import { millisecondsInHour } from 'date-fns/constants';
import { sumValues } from '../sums.js';

/** The hours in the weather strip of a stop, and the fewest in that of a route. */
export const STRIP_HOUR_COUNT = 5;
// A road stays wet, and can freeze, for about this long after precipitation.
const WET_ROAD_HOUR_COUNT = 6;

const WMO_CODES_BY_SKY = {
  clear: [0, 1],
  partlyCloudy: [2],
  cloudy: [3],
  fog: [45, 48],
  drizzle: [51, 53, 55],
  rain: [61, 63, 80, 81],
  heavyRain: [65, 82],
  freezingRain: [56, 57, 66, 67],
  snow: [71, 73, 75, 77, 85, 86],
  thunderstorm: [95, 96, 99],
};
const SKIES = Object.keys(WMO_CODES_BY_SKY);

function getSky(weatherCode) {
  return SKIES.find((sky) => WMO_CODES_BY_SKY[sky].includes(weatherCode)) ?? null;
}

function getRecentPrecipitationMm({ precipitationMm }, index) {
  if (precipitationMm[index] == null) return null;
  const amountsMm = precipitationMm.slice(Math.max(0, index + 1 - WET_ROAD_HOUR_COUNT), index + 1);
  return sumValues(amountsMm, (amountMm) => amountMm ?? 0);
}

/** A forecast in which everything is unknown. */
export const EMPTY_FORECAST = {
  startMs: 0,
  weatherCode: [],
  temperatureC: [],
  surfaceTemperatureC: [],
  dewPointC: [],
  visibilityM: [],
  windSpeedMps: [],
  windFromDeg: [],
  gustMps: [],
  precipitationMm: [],
  precipitationPercent: [],
};

/** The weather that `forecast` expects at `timeMs`. Outside its range every value is null. */
export function getWeatherAt(forecast, timeMs) {
  const hourOffset = (timeMs - forecast.startMs) / millisecondsInHour;
  const nearestIndex = Math.round(hourOffset);
  // Precipitation and gusts describe the hour before their timestamp.
  const periodIndex = Math.floor(hourOffset) + 1;
  return {
    sky: getSky(forecast.weatherCode[nearestIndex]),
    precipitationPercent: forecast.precipitationPercent[nearestIndex] ?? null,
    temperatureC: forecast.temperatureC[nearestIndex] ?? null,
    surfaceTemperatureC: forecast.surfaceTemperatureC[nearestIndex] ?? null,
    dewPointC: forecast.dewPointC[nearestIndex] ?? null,
    visibilityM: forecast.visibilityM[nearestIndex] ?? null,
    windSpeedMps: forecast.windSpeedMps[nearestIndex] ?? null,
    windFromDeg: forecast.windFromDeg[nearestIndex] ?? null,
    gustMps: forecast.gustMps[periodIndex] ?? null,
    precipitationMm: forecast.precipitationMm[periodIndex] ?? null,
    precipitationSky: getSky(forecast.weatherCode[periodIndex]),
    recentPrecipitationMm: getRecentPrecipitationMm(forecast, periodIndex),
  };
}

/** 'ready' if any of `forecasts` covers `timeMs`, 'notYet' if they end before it, else 'noData'. */
export function getForecastStatus(forecasts, timeMs) {
  const isKnown = (temperatureC) => temperatureC !== null;
  if (forecasts.some((forecast) => isKnown(getWeatherAt(forecast, timeMs).temperatureC))) {
    return 'ready';
  }
  const hasEnded = ({ startMs, temperatureC }) => {
    const lastIndex = temperatureC.findLastIndex(isKnown);
    return lastIndex >= 0 && startMs + lastIndex * millisecondsInHour < timeMs;
  };
  return forecasts.some(hasEnded) ? 'notYet' : 'noData';
}
