import { getDistanceM } from '@cavalcade/core/geometry/distance';

// A list with this many points, most of them this close together, draws a line.
const MIN_DENSE_POINT_COUNT = 100;
const MAX_DENSE_SPACING_M = 250;
const TURN_CUE_NAME = /^((turn|keep|bear|slight|sharp) )*(left|right|straight|u-?turn)$/i;

/** Whether `point` is a turn instruction. Cue sheets export those as named points. */
export function isTurnCue(point) {
  return TURN_CUE_NAME.test(point.name ?? '');
}

function isAnnounced(point) {
  if (point.isShapingPoint || point.type === 'shaping' || isTurnCue(point)) return false;
  return Boolean(point.name || point.isViaPoint);
}

/** `points`, with `isShapingPoint` set on all but the named points and Garmin's via points. */
export function markShapingPoints(points) {
  return points.map((point) => ({ ...point, isShapingPoint: !isAnnounced(point) }));
}

function isDense(points) {
  if (points.length < MIN_DENSE_POINT_COUNT) return false;
  const shortSteps = points
    .slice(1)
    .filter((point, index) => getDistanceM(points[index], point) <= MAX_DENSE_SPACING_M);
  return shortSteps.length > points.length / 2;
}

function readDenseList(points) {
  const stops = points.filter(isAnnounced);
  if (stops.length <= points.length / 2) return { points, stops, notices: [] };
  // Where most points have a name, the names only label the samples.
  return { points, stops: [], notices: [{ code: 'pointsReadAsLine', count: points.length }] };
}

/** Reads a route's points, or a file's waypoints, as a line (`points`) and `stops`. */
export function readPointList(points) {
  if (points.some((point) => point.roadPoints?.length > 0)) {
    const linePoints = points.flatMap((point) => [point, ...point.roadPoints]);
    return { points: linePoints, stops: markShapingPoints(points), notices: [] };
  }
  if (isDense(points)) return readDenseList(points);
  return { points: [], stops: markShapingPoints(points), notices: [] };
}
