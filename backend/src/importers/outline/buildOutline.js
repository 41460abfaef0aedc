import { InputError } from '@cavalcade/core/errors';
import { createLine } from '@cavalcade/core/geometry/line';
import { encodePolyline } from '@cavalcade/core/geometry/polyline';
import { getAnnouncedStops } from '@cavalcade/core/route/stops';
import { getDistinctPoints } from '@cavalcade/core/routing/matching/distinctPoints';
import { MAX_TITLE_LENGTH } from '@cavalcade/core/schemas/route';
import { cleanText } from '../../cleanText.js';
import { createImportedStop, reduceStops } from './importedStops.js';
import {
  addEndStops,
  createLineProjector,
  insertStops,
  isSamePlace,
  sampleShapingPoints,
} from './lineStops.js';

const MAX_LINE_LENGTH_M = 20_000_000;
const MAX_LISTED_NAME_COUNT = 10;
const REPLACEMENT_CHARACTER = '\ufffd';

// Planners often write each route point a second time, as a waypoint.
function removeRepeatedWaypoints(waypoints, stops) {
  const names = new Set(stops.map((stop) => stop.name).filter(Boolean));
  const announcedStops = reduceStops(stops).filter((stop) => !stop.isShapingPoint);
  return waypoints.filter(
    (waypoint) =>
      !names.has(waypoint.name) && !announcedStops.some((stop) => isSamePlace(stop, waypoint)),
  );
}

function arrangeAlongLine(line, routeStops, waypoints) {
  const projectPoint = createLineProjector(line);
  const stops = addEndStops(line, routeStops, waypoints);
  const additions = routeStops.length > 2 ? [] : sampleShapingPoints(line);
  const distantWaypoints = [];
  for (const waypoint of waypoints) {
    if (waypoint === stops[0] || waypoint === stops.at(-1)) continue;
    const projection = projectPoint(waypoint);
    if (projection) additions.push({ stop: waypoint, progressM: projection.progressM });
    else distantWaypoints.push(waypoint);
  }
  return { stops: insertStops(line, stops, additions), distantWaypoints };
}

function listNotices({ stops, distantWaypoints, removedCount }) {
  const notices = [];
  if (distantWaypoints.length > 0) {
    const names = distantWaypoints.map((waypoint) => waypoint.name).filter(Boolean);
    const count = distantWaypoints.length;
    notices.push({ code: 'waypointsLeftOut', count, names: names.slice(0, MAX_LISTED_NAME_COUNT) });
  }
  if (removedCount > 0) notices.push({ code: 'stopsReduced', count: removedCount });
  if (stops.some((stop) => stop.name?.includes(REPLACEMENT_CHARACTER))) {
    notices.push({ code: 'namesDamaged' });
  }
  return notices;
}

function createSourceLine(points) {
  const line = createLine(getDistinctPoints(points));
  if (line.lengthM > MAX_LINE_LENGTH_M) {
    const message = `An imported line is limited to ${MAX_LINE_LENGTH_M} m, received ${Math.round(line.lengthM)} m`;
    throw new InputError('routeTooLong', message);
  }
  return line.points.length >= 2 ? line : null;
}

/**
 * Normalizes what a file, link or recording holds to `{ title, geometry, stops, notices }`.
 * `source.points` is its line, `source.stops` are in driving order and `source.waypoints` are in
 * any order; each is optional. `geometry` is null without a line.
 */
export function buildOutline(source) {
  const line = createSourceLine(source.points ?? []);
  const sourceStops = (source.stops ?? []).map(createImportedStop);
  const sourceWaypoints = (source.waypoints ?? []).map(createImportedStop);
  const waypoints = removeRepeatedWaypoints(sourceWaypoints, sourceStops);

  const routeStops = reduceStops(sourceStops);
  const { stops: arrangedStops, distantWaypoints } = line
    ? arrangeAlongLine(line, routeStops, waypoints)
    : { stops: routeStops, distantWaypoints: waypoints };
  const stops = reduceStops(arrangedStops);
  const removedWaypointCount =
    getAnnouncedStops(arrangedStops).length - getAnnouncedStops(stops).length;
  const removedCount = sourceStops.length - routeStops.length + removedWaypointCount;
  return {
    title: cleanText(source.title, MAX_TITLE_LENGTH),
    geometry: line && encodePolyline(line.points),
    stops,
    notices: [...(source.notices ?? []), ...listNotices({ stops, distantWaypoints, removedCount })],
  };
}
