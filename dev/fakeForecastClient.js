import { createForecast } from '@cavalcade/core/test/support/forecasts';
import { millisecondsInHour } from 'date-fns/constants';

const HOUR_COUNT = 16 * 24;
const LON_DEGREES_PER_HOUR = 15;
const WMO_CODES = { clear: 0, partlyCloudy: 2, fog: 45, rain: 61 };

function getWeatherCode({ isFoggy, isRaining, solarHour }) {
  if (isFoggy) return WMO_CODES.fog;
  if (isRaining) return WMO_CODES.rain;
  return Math.floor(solarHour) % 4 < 2 ? WMO_CODES.partlyCloudy : WMO_CODES.clear;
}

/** The same day everywhere: valley fog in the morning, wind on the ridges and a shower at noon. */
function createSampleHour({ lat, lon }, timeMs) {
  const solarHour = (timeMs / millisecondsInHour + lon / LON_DEGREES_PER_HOUR) % 24;
  // From -1 in a valley to 1 on a ridge, in bands about 15 km apart.
  const relief = Math.sin(35 * lat + 25 * lon);
  const isFoggy = relief < -0.9 && solarHour > 5 && solarHour < 11;
  const isRaining = solarHour > 12 && solarHour < 15;
  const temperatureC = 10 - relief + 6 * Math.sin(((solarHour - 9) / 12) * Math.PI);
  return {
    weatherCode: getWeatherCode({ isFoggy, isRaining, solarHour }),
    temperatureC,
    surfaceTemperatureC: temperatureC - 4,
    dewPointC: 2,
    visibilityM: isFoggy ? 300 : 20_000,
    windSpeedMps: 4 + 2 * relief,
    gustMps: relief > 0.99 ? 14 : 7,
    precipitationMm: isRaining ? 1.2 : 0,
    precipitationPercent: isRaining ? 70 : 5,
  };
}

export function createFakeForecastClient() {
  async function getForecasts(points) {
    const startMs = (Math.floor(Date.now() / millisecondsInHour) - 24) * millisecondsInHour;
    return points.map((point) =>
      createForecast({ startMs, hourCount: HOUR_COUNT }, (timeMs) =>
        createSampleHour(point, timeMs),
      ),
    );
  }

  return { source: 'Sample data', getForecasts };
}
