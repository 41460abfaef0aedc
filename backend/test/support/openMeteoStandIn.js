import { KPH_PER_MPS } from '@cavalcade/core/geometry/units';
import { secondsInDay, secondsInHour } from 'date-fns/constants';
import express from 'express';
import { setUpLoopbackServer } from './loopbackServer.js';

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
  const startS = (Math.floor(Date.now() / 1000 / secondsInDay) - pastDayCount) * secondsInDay;
  const time = Array.from({ length: hourCount }, (_, index) => startS + index * secondsInHour);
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
  const standIn = setUpLoopbackServer(express().get('/v1/forecast', sendForecast));

  function sendForecast({ query }, response) {
    const lons = query.longitude.split(',').map(Number);
    const points = query.latitude
      .split(',')
      .map((lat, index) => ({ lat: Number(lat), lon: lons[index] }));
    standIn.requests.push(points);
    const replies = points.map((point) => createLocationReply(query, point, standIn.getWeather));
    standIn.sendReply(response, replies.length === 1 ? replies[0] : replies);
  }

  beforeEach(() => {
    standIn.requests = [];
    standIn.getWeather = () => ({});
    standIn.sendReply = (response, body) => response.json(body);
  });

  return standIn;
}
