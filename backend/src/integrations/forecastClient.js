import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import { splitIntoBatches } from '../batches.js';

// Shorter than the 10 s after which the app offers Retry.
const DEFAULT_TIMEOUT_MS = 8000;
const MAX_BATCH_SIZE = 25;
const MAX_CACHED_FORECAST_COUNT = 2000;
const CACHE_TTL_MS = 30 * 60 * 1000;
// About 100 m. Open-Meteo corrects for elevation, so coarser rounding would move a pass to a summit.
const COORDINATE_DECIMALS = 3;

const VARIABLES_BY_FIELD = {
  weatherCode: 'weather_code',
  temperatureC: 'temperature_2m',
  surfaceTemperatureC: 'surface_temperature',
  dewPointC: 'dew_point_2m',
  visibilityM: 'visibility',
  windSpeedMps: 'wind_speed_10m',
  windFromDeg: 'wind_direction_10m',
  gustMps: 'wind_gusts_10m',
  precipitationMm: 'precipitation',
  precipitationPercent: 'precipitation_probability',
};

const locationSchema = z.object({
  hourly: z.object({ time: z.array(z.number()).min(1) }).catchall(z.array(z.number().nullable())),
});

function toLocation(point) {
  const lat = point.lat.toFixed(COORDINATE_DECIMALS);
  const lon = point.lon.toFixed(COORDINATE_DECIMALS);
  return { key: `${lat},${lon}`, lat, lon };
}

function toForecast({ hourly }) {
  const columns = Object.entries(VARIABLES_BY_FIELD).map(([field, variable]) => [
    field,
    hourly[variable] ?? [],
  ]);
  return { startMs: hourly.time[0] * 1000, ...Object.fromEntries(columns) };
}

/** Requests the whole forecast range, so that another departure time needs no further request. */
async function fetchBatch(weatherUrl, locations, timeoutMs) {
  const query = new URLSearchParams({
    latitude: locations.map(({ lat }) => lat).join(),
    longitude: locations.map(({ lon }) => lon).join(),
    hourly: Object.values(VARIABLES_BY_FIELD).join(),
    timeformat: 'unixtime',
    wind_speed_unit: 'ms',
    past_days: '1',
    forecast_days: '16',
  });
  const response = await fetch(`${weatherUrl}/v1/forecast?${query}`, {
    signal: AbortSignal.timeout(timeoutMs),
  });
  if (!response.ok) {
    // The body can quote the requested coordinates, which must stay out of the log.
    await response.body?.cancel();
    throw new Error(`WEATHER_URL answered with status ${response.status}`);
  }
  // The reply is an object for one location and an array for several.
  const replies = [await response.json()].flat();
  return z.array(locationSchema).length(locations.length).parse(replies).map(toForecast);
}

/** The client of the Open-Meteo server at `config.weatherUrl`, or null without that setting. */
export function createForecastClient({ weatherUrl }, { timeoutMs = DEFAULT_TIMEOUT_MS } = {}) {
  if (!weatherUrl) return null;
  // The cache holds promises, so that simultaneous callers share one request.
  const cache = new LRUCache({ max: MAX_CACHED_FORECAST_COUNT, ttl: CACHE_TTL_MS });

  async function readForecast(batchRequest, index, key) {
    try {
      return (await batchRequest)[index];
    } catch (error) {
      cache.delete(key);
      throw error;
    }
  }

  /** One forecast for each of `points`, in their order. */
  function getForecasts(points) {
    const locations = points.map(toLocation);
    const locationsByKey = new Map(locations.map((location) => [location.key, location]));
    const requests = new Map(locations.map(({ key }) => [key, cache.get(key)]));
    const missingLocations = [...locationsByKey.values()].filter(({ key }) => !requests.get(key));
    for (const batch of splitIntoBatches(missingLocations, MAX_BATCH_SIZE)) {
      const batchRequest = fetchBatch(weatherUrl, batch, timeoutMs);
      batch.forEach(({ key }, index) => {
        requests.set(key, readForecast(batchRequest, index, key));
        cache.set(key, requests.get(key));
      });
    }
    return Promise.all(locations.map(({ key }) => requests.get(key)));
  }

  return { source: 'Open-Meteo.com', getForecasts };
}
