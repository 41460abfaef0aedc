import { once } from 'node:events';
import express from 'express';

const HOUR_S = 3600;
const DAY_S = 24 * HOUR_S;
const KPH_PER_MPS = 3.6;
const WIND_SPEED_VARIABLES = ['wind_speed_10m', 'wind_gusts_10m'];
const FAIR_WEATHER = {
  weather_code: 0,
  temperature_2m: 15,
  surface_temperature: 15,
  dew_point_2m: 5,
  visibility: 20_000,
  wind_speed_10m: 2,
  wind_direction_10m: 270,
  wind_gusts_10m: 4,
  precipitation: 0,
  precipitation_probability: 0,
};

function createLocationReply(query, point, getWeather) {
  const pastDayCount = Number(query.past_days ?? 0);
  const hourCount = 24 * (pastDayCount + Number(query.forecast_days ?? 7));
  const startS = (Math.floor(Date.now() / 1000 / DAY_S) - pastDayCount) * DAY_S;
  const time = Array.from({ length: hourCount }, (_, index) => startS + index * HOUR_S);
  const hours = time.map((timeS) => ({
    ...FAIR_WEATHER,
    ...getWeather({ point, timeMs: timeS * 1000 }),
  }));
  const columns = query.hourly.split(',').map((variable) => {
    const isKph = WIND_SPEED_VARIABLES.includes(variable) && query.wind_speed_unit !== 'ms';
    return [variable, hours.map((hour) => (isKph ? hour[variable] * KPH_PER_MPS : hour[variable]))];
  });
  return {
    latitude: point.lat,
    longitude: point.lon,
    hourly: { time, ...Object.fromEntries(columns) },
  };
}

/** What a model that lacks every variable forecasts. */
export const NULL_WEATHER = Object.fromEntries(
  Object.keys(FAIR_WEATHER).map((name) => [name, null]),
);

/**
 * Runs Open-Meteo's forecast endpoint on loopback for the enclosing test file. A test may replace
 * `getWeather({ point, timeMs })`, or `sendReply(response, body)` to misbehave.
 */
export function setUpOpenMeteo() {
  const standIn = {};
  const app = express().get('/v1/forecast', ({ query }, response) => {
    const lons = query.longitude.split(',').map(Number);
    const points = query.latitude
      .split(',')
      .map((lat, index) => ({ lat: Number(lat), lon: lons[index] }));
    standIn.requests.push(points);
    const replies = points.map((point) => createLocationReply(query, point, standIn.getWeather));
    standIn.sendReply(response, replies.length === 1 ? replies[0] : replies);
  });
  let listener;

  beforeAll(async () => {
    listener = app.listen(0, '127.0.0.1');
    await once(listener, 'listening');
    standIn.url = `http://127.0.0.1:${listener.address().port}`;
  });
  beforeEach(() => {
    standIn.requests = [];
    standIn.getWeather = () => ({});
    standIn.sendReply = (response, body) => response.json(body);
  });
  afterAll(() => {
    listener.closeAllConnections();
    return new Promise((resolve) => listener.close(resolve));
  });
  return standIn;
}
