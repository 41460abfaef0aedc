import { getRouteOptions } from '../route/options.js';
import { getAnnouncedStops } from '../route/stops.js';
import { prepareCourse } from './course.js';
import { indexSegments } from './nearestPass.js';

/** Decodes and indexes `route` once, so that no later update depends on its length. */
export function prepareRoute(route) {
  const course = prepareCourse(route);
  return {
    ...course,
    route,
    version: route.version ?? null,
    options: getRouteOptions(route),
    departure: route.maneuvers[0],
    arrival: route.maneuvers.at(-1),
    stops: getAnnouncedStops(route.stops),
    coverageGaps: route.coverageGaps ?? [],
    spatialIndex: indexSegments(course.line),
  };
}
