import { getBounds, getBoundsAround } from '@cavalcade/core/geometry/bounds';
import { getDistanceM } from '@cavalcade/core/geometry/distance';
import { findSegmentIndex } from '@cavalcade/core/geometry/line';
import { projectOntoSegment } from '@cavalcade/core/geometry/projection';
import { locateStopsOnLine } from '@cavalcade/core/route/lineDraft';
import Flatbush from 'flatbush';

const MAX_STOP_OFFSET_M = 500;
const SAME_PLACE_M = 100;
const MIN_SHAPING_SPACING_M = 10_000;
const MAX_SHAPING_POINT_COUNT = 50;

/** Returns `projectPoint(point)`: the nearest projection onto `line`, or null if it is too far. */
export function createLineProjector(line) {
  const index = new Flatbush(line.points.length - 1);
  for (let pointIndex = 1; pointIndex < line.points.length; pointIndex++) {
    const bounds = getBounds([line.points[pointIndex - 1], line.points[pointIndex]]);
    index.add(bounds.west, bounds.south, bounds.east, bounds.north);
  }
  index.finish();

  return function projectPoint(point) {
    const { west, south, east, north } = getBoundsAround(point, MAX_STOP_OFFSET_M);
    const [nearest] = index
      .search(west, south, east, north)
      .map((segmentIndex) => projectOntoSegment(line, segmentIndex, point))
      .sort((left, right) => left.distanceM - right.distanceM || left.progressM - right.progressM);
    return nearest?.distanceM <= MAX_STOP_OFFSET_M ? nearest : null;
  };
}

export function isSamePlace(left, right) {
  return getDistanceM(left, right) <= SAME_PLACE_M;
}

function createEndStop(point, waypoints) {
  return waypoints.find((waypoint) => isSamePlace(waypoint, point)) ?? point;
}

/** `stops` with one at each end of `line`. A waypoint at an end becomes that end's stop. */
export function addEndStops(line, stops, waypoints) {
  const [start, end] = [line.points[0], line.points.at(-1)];
  const isNear = (stop, point) => stop && getDistanceM(stop, point) <= MAX_STOP_OFFSET_M;
  const fromStart = isNear(stops[0], start) ? stops : [createEndStop(start, waypoints), ...stops];
  if (fromStart.length > 1 && isNear(fromStart.at(-1), end)) return fromStart;
  return [...fromStart, createEndStop(end, waypoints.toReversed())];
}

/** Inserts `additions` (`{ stop, progressM }`) between the ends of `stops`, in driving order. */
export function insertStops(line, stops, additions) {
  if (additions.length === 0) return stops;
  const progressesM = locateStopsOnLine(line, stops);
  const locatedStops = stops.map((stop, index) => ({ stop, progressM: progressesM[index] }));
  const innerStops = [...locatedStops.slice(1, -1), ...additions]
    .sort((left, right) => left.progressM - right.progressM)
    .map(({ stop }) => stop);
  return [stops[0], ...innerStops, stops.at(-1)];
}

/** Shaping points along `line`. They keep a later edit from replacing more than a short stretch. */
export function sampleShapingPoints(line) {
  const legCount = Math.min(
    Math.floor(line.lengthM / MIN_SHAPING_SPACING_M),
    MAX_SHAPING_POINT_COUNT + 1,
  );
  const pointIndexes = new Set();
  for (let legIndex = 1; legIndex < legCount; legIndex++) {
    pointIndexes.add(findSegmentIndex(line, (line.lengthM * legIndex) / legCount));
  }
  pointIndexes.delete(0);
  return [...pointIndexes].map((pointIndex) => ({
    stop: { ...line.points[pointIndex], isShapingPoint: true },
    progressM: line.distancesM[pointIndex],
  }));
}
