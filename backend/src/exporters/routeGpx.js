import { decodeLine } from '@cavalcade/core/geometry/line';
import { renderTemplate } from '../templates/renderTemplate.js';
import { listRoutePoints } from './garminRoute.js';
import { listNumberedStops } from './numberedStops.js';

// A Garmin truncates a longer track.
const MAX_TRACK_POINT_COUNT = 10_000;
const DEFAULT_SYMBOL = 'Flag, Blue';
const SYMBOLS_BY_PURPOSE = {
  coffee: 'Restaurant',
  food: 'Restaurant',
  fuel: 'Gas Station',
  photo: 'Scenic Area',
  rest: 'Restroom',
};

/** Consecutive tracks share a point, so that together they hold the whole line. */
function splitIntoTracks(title, points) {
  const segmentCount = MAX_TRACK_POINT_COUNT - 1;
  const trackCount = Math.ceil((points.length - 1) / segmentCount);
  return Array.from({ length: trackCount }, (_, index) => ({
    name: trackCount > 1 ? `${index + 1}/${trackCount} ${title}` : title,
    points: points.slice(index * segmentCount, index * segmentCount + MAX_TRACK_POINT_COUNT),
  }));
}

/** GPX 1.1 for `route`: its named stops, a Garmin route with shaping points, and its exact track. */
export function renderRouteGpx(route, title) {
  const line = decodeLine(route.geometry);
  const stops = listNumberedStops(route).map((stop) => ({
    ...stop,
    symbol: SYMBOLS_BY_PURPOSE[stop.purpose] ?? DEFAULT_SYMBOL,
  }));
  return renderTemplate('routeGpx.njk', {
    title,
    version: route.version,
    waypoints: stops,
    routePoints: listRoutePoints(route, line, stops),
    tracks: splitIntoTracks(title, line.points),
  });
}
