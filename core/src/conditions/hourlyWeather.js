import { millisecondsInHour } from 'date-fns/constants';
import { getPosition } from 'suncalc';
import { clampValue } from '../geometry/clamp.js';
import { buildTimetable } from '../route/timing.js';
import { getWeatherAt, STRIP_HOUR_COUNT } from './forecast.js';
import { findNearestForecast } from './trip.js';

const MAX_ROUTE_HOUR_COUNT = 48;

function listHourTimesMs(fromMs, count) {
  const firstHour = Math.round(fromMs / millisecondsInHour);
  return Array.from({ length: count }, (_, index) => (firstHour + index) * millisecondsInHour);
}

function describeHour(forecast, point, timeMs) {
  const { sky, temperatureC, precipitationPercent, windSpeedMps } = getWeatherAt(forecast, timeMs);
  const time = new Date(timeMs);
  const isDaylight = getPosition(time, point.lat, point.lon).altitude > 0;
  return { time, sky, isDaylight, temperatureC, precipitationPercent, windSpeedMps };
}

/** The weather in `forecasts` for each hour of `trip`, at the place where the car then is. */
export function listRouteHours(trip, forecasts) {
  const { route, segments, departureMs } = trip;
  const tripHourCount =
    Math.round(segments.at(-1).timeMs / millisecondsInHour) -
    Math.round(departureMs / millisecondsInHour) +
    1;
  const hourCount = clampValue(tripHourCount, STRIP_HOUR_COUNT, MAX_ROUTE_HOUR_COUNT);
  return listHourTimesMs(departureMs, hourCount).map((timeMs) => {
    const point = segments.find((segment) => segment.timeMs >= timeMs)?.point ?? route.stops.at(-1);
    return describeHour(findNearestForecast(trip, forecasts, point), point, timeMs);
  });
}

/** `{ id, name, arrivesAt, hours }` for each stop of `trip`, with `forecasts` from its arrival on. */
export function listStopWeather(trip, forecasts) {
  return buildTimetable(trip.route, trip.departureMs).map(({ stop, arrivalMs }) => {
    const forecast = findNearestForecast(trip, forecasts, stop);
    const hours = listHourTimesMs(arrivalMs, STRIP_HOUR_COUNT).map((timeMs) =>
      describeHour(forecast, stop, timeMs),
    );
    return { id: stop.id, name: stop.name, arrivesAt: new Date(arrivalMs), hours };
  });
}
