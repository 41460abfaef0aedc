import { InputError } from '@cavalcade/core/errors';
import { getDistanceM, getPathLengthM } from '@cavalcade/core/geometry/distance';
import { createLine } from '@cavalcade/core/geometry/line';
import { createLineProjector, isSamePlace } from '../outline/lineStops.js';
import { readPointList } from './pointLists.js';

// Covers a tunnel, or a receiver that was switched on late.
const MAX_JOINED_GAP_M = 5000;
const MAX_PAIRED_END_OFFSET_M = 500;
const MIN_TRACK_LENGTH_M = 2;
const MAX_PART_COUNT = 500;

/** The points that trace `part`: its line, or without one its stops. */
export function getPartPath(part) {
  return part.points.length > 0 ? part.points : part.stops;
}

function getGapM(part, nextPart) {
  return getDistanceM(getPartPath(part).at(-1), getPartPath(nextPart)[0]);
}

function canJoin(part, nextPart) {
  const isSameKind = part.points.length > 0 === nextPart.points.length > 0;
  return isSameKind && getGapM(part, nextPart) <= MAX_JOINED_GAP_M;
}

function groupAdjacentParts(parts) {
  const groups = [];
  parts.forEach((part, index) => {
    if (index > 0 && canJoin(parts[index - 1], part)) groups.at(-1).push(part);
    else groups.push([part]);
  });
  return groups;
}

// One day ends at the stop where the next begins.
function joinStops(parts) {
  return parts.flatMap(({ stops }, index) => {
    const previousStop = parts[index - 1]?.stops.at(-1);
    return previousStop && stops[0] && isSamePlace(previousStop, stops[0]) ? stops.slice(1) : stops;
  });
}

function joinParts(name, parts) {
  const joinGapsM = parts.slice(1).map((part, index) => getGapM(parts[index], part));
  return {
    name,
    points: parts.flatMap((part) => part.points),
    stops: joinStops(parts),
    notices: parts.flatMap((part) => part.notices),
    gapsM: [...parts.flatMap((part) => part.gapsM), ...joinGapsM],
  };
}

function listTrackParts({ name, segments }) {
  const segmentParts = segments
    .filter((points) => points.length > 0)
    .map((points) => ({ name, points, stops: [], notices: [], gapsM: [] }));
  return groupAdjacentParts(segmentParts)
    .map((group) => joinParts(name, group))
    .filter((part) => getPathLengthM(part.points) >= MIN_TRACK_LENGTH_M);
}

function createListPart({ name, points }) {
  return { name, ...readPointList(points), gapsM: [] };
}

function hasSameEnds(part, otherPart) {
  const [path, otherPath] = [getPartPath(part), getPartPath(otherPart)];
  return [0, -1].every(
    (index) => getDistanceM(path.at(index), otherPath.at(index)) <= MAX_PAIRED_END_OFFSET_M,
  );
}

function hasStopsAlong(route, track) {
  const projectPoint = createLineProjector(createLine(track.points));
  return route.stops.every(projectPoint);
}

function addRouteStops(track, route) {
  return { ...track, name: route.name || track.name, stops: route.stops };
}

function createWholeTrip(name, parts) {
  if (parts.length < 2 || groupAdjacentParts(parts).length > 1) return [];
  return [{ ...joinParts(name || parts[0].name, parts), isWholeTrip: true }];
}

/** A route that describes the same drive as a track gives it its stops and is not offered itself. */
function pairTracks(name, tracks, routes) {
  if (tracks.length === 1 && routes.length === 1 && hasStopsAlong(routes[0], tracks[0])) {
    return [addRouteStops(tracks[0], routes[0])];
  }
  const unpairedRoutes = new Set(routes);

  function pairTrack(track) {
    const candidates = [...unpairedRoutes].filter((route) => hasSameEnds(route, track));
    const route = candidates.find((candidate) => candidate.name === track.name) ?? candidates[0];
    return unpairedRoutes.delete(route) ? addRouteStops(track, route) : track;
  }

  const pairedTracks = tracks.map(pairTrack);
  const wholeTrip = createWholeTrip(name, pairedTracks).map(pairTrack);
  return [...wholeTrip, ...pairedTracks, ...unpairedRoutes];
}

/**
 * The drives that the parsed file `gpx` offers, each `{ name, points, stops, notices, gapsM }`.
 * If they follow one another, as the days of a tour do, the first entry joins them all.
 */
export function listGpxParts(gpx) {
  const routes = gpx.routes.filter((route) => route.points.length > 0).map(createListPart);
  const tracks = gpx.tracks.flatMap(listTrackParts);
  if (tracks.length + routes.length > MAX_PART_COUNT) {
    const message = `A GPX file is limited to ${MAX_PART_COUNT} tracks and routes`;
    throw new InputError('gpxTooManyTracks', message, { maxCount: MAX_PART_COUNT });
  }
  if (tracks.length > 0) return pairTracks(gpx.name, tracks, routes);
  if (routes.length > 0) return [...createWholeTrip(gpx.name, routes), ...routes];
  if (gpx.waypoints.length === 0) return [];
  return [{ ...createListPart({ name: gpx.name, points: gpx.waypoints }), isWaypointList: true }];
}
