import { createLine, getPointAt } from '../geometry/line.js';
import { projectOntoLine } from '../geometry/projection.js';
import { getMetersPerPixel } from './mercator.js';

const TOUCH_RADIUS_PX = 22;

/** The ground distance that a fingertip covers at `point` and `zoom`. */
export function getTouchRadiusM(point, zoom) {
  return TOUCH_RADIUS_PX * getMetersPerPixel(point.lat, zoom);
}

/** `{ id, point }` on the nearest of `lines` under a tap at `point` and `zoom`, or null. */
export function findTappedLine(lines, point, zoom) {
  let hit = null;
  let limitM = getTouchRadiusM(point, zoom);
  for (const { id, points } of lines.filter((line) => line.points.length >= 2)) {
    const line = createLine(points);
    const { distanceM, progressM } = projectOntoLine(line, point);
    if (distanceM > limitM) continue;
    hit = { id, point: getPointAt(line, progressM) };
    limitM = distanceM;
  }
  return hit;
}
