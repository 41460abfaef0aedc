import { getDistanceM } from '../geometry/distance.js';
import { decodeLine, getBearingAt } from '../geometry/line.js';
import { selectEvenly } from '../geometry/sampling.js';
import { getAnnouncedStops } from '../route/stops.js';
import { getPassingTimeS } from '../route/timing.js';
import { divideLine } from './segments.js';

const SEGMENT_LENGTH_M = 500;
const MAX_SEGMENT_COUNT = 1000;
const FORECAST_SPACING_M = 5000;
const MAX_ROAD_FORECAST_COUNT = 50;
const MAX_STOP_FORECAST_COUNT = 25;

/**
 * `route` as driven from `departureMs`. Each of its `segments` has the `timeMs` at which the car
 * passes and the road's `bearingDeg`. `forecastPoints` are the places whose forecast it needs.
 */
export function createTrip(route, departureMs) {
  const line = decodeLine(route.geometry);
  const segments = divideLine(line, SEGMENT_LENGTH_M, MAX_SEGMENT_COUNT).map((segment) => ({
    ...segment,
    timeMs: departureMs + Math.round(getPassingTimeS(route, segment.progressM)) * 1000,
    bearingDeg: getBearingAt(line, segment.progressM, segment.endM - segment.startM),
  }));
  const forecastPoints = [
    ...selectEvenly(getAnnouncedStops(route.stops), MAX_STOP_FORECAST_COUNT),
    ...divideLine(line, FORECAST_SPACING_M, MAX_ROAD_FORECAST_COUNT).map(({ point }) => point),
  ];
  return { route, departureMs, segments, forecastPoints };
}

/** The entry of `forecasts`, which parallels `trip.forecastPoints`, that is nearest to `point`. */
export function findNearestForecast(trip, forecasts, point) {
  const distancesM = trip.forecastPoints.map((forecastPoint) => getDistanceM(forecastPoint, point));
  return forecasts[distancesM.indexOf(Math.min(...distancesM))];
}
