import { millisecondsInHour } from 'date-fns/constants';

const FAIR_HOUR = {
  weatherCode: 0,
  temperatureC: 15,
  surfaceTemperatureC: 15,
  dewPointC: -10,
  visibilityM: 20_000,
  windSpeedMps: 2,
  windFromDeg: 270,
  gustMps: 4,
  precipitationMm: 0,
  precipitationPercent: 0,
};

/** A forecast of fair weather, except for the values that `getOverrides(timeMs)` returns. */
export function createForecast({ startMs, hourCount }, getOverrides) {
  const hours = Array.from({ length: hourCount }, (_, index) => ({
    ...FAIR_HOUR,
    ...getOverrides(startMs + index * millisecondsInHour),
  }));
  const columns = Object.keys(FAIR_HOUR).map((field) => [field, hours.map((hour) => hour[field])]);
  return { startMs, ...Object.fromEntries(columns) };
}
