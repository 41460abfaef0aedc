import { findSegmentIndex, getPointAt } from '@cavalcade/core/geometry/line';
import { reduceStops } from '../importers/outline/importedStops.js';

// The lowest limits among Garmin's motorcycle units and handhelds.
const MAX_VIA_POINT_COUNT = 25;
const MAX_ROUTE_POINT_COUNT = 50;
const MIN_SHAPED_STRETCH_M = 200;
const MIN_SHAPING_SPACING_M = 3000;
const MAX_VERTEX_OFFSET_M = 50;
const COORDINATE_DECIMAL_COUNT = 6;

/** The stretches of road between consecutive turns and via points. */
function listStretches(route, viaPoints) {
  const boundariesM = [...route.maneuvers, ...viaPoints]
    .map((item) => item.progressM)
    .sort((left, right) => left - right);
  return boundariesM
    .slice(1)
    .map((endM, index) => ({ endM, lengthM: endM - boundariesM[index], pointCount: 0 }))
    .filter((stretch) => stretch.lengthM >= MIN_SHAPED_STRETCH_M);
}

function getSpacingM(stretch) {
  return stretch.lengthM / (stretch.pointCount + 1);
}

function needsPoint(stretch) {
  return stretch.pointCount === 0 || getSpacingM(stretch) > MIN_SHAPING_SPACING_M;
}

/** Gives each of `pointCount` points to the stretch whose points are farthest apart. */
function distributePoints(stretches, pointCount) {
  for (let index = 0; index < pointCount; index++) {
    const [stretch] = stretches
      .filter(needsPoint)
      .sort((left, right) => getSpacingM(right) - getSpacingM(left));
    if (stretch) stretch.pointCount++;
  }
}

function createShapingPoint(line, progressM) {
  const vertexIndex = findSegmentIndex(line, progressM + MAX_VERTEX_OFFSET_M);
  const isVertexNear = progressM - line.distancesM[vertexIndex] <= MAX_VERTEX_OFFSET_M;
  const { lat, lon } = isVertexNear ? line.points[vertexIndex] : getPointAt(line, progressM);
  return {
    lat: lat.toFixed(COORDINATE_DECIMAL_COUNT),
    lon: lon.toFixed(COORDINATE_DECIMAL_COUNT),
    progressM,
    isShapingPoint: true,
  };
}

/**
 * The `<rte>` points for `route`: its `stops` as via points, and silent shaping points. A Garmin
 * calculates its own roads between them, so the shaping points lie between turns, where they hold
 * it to one road, and never on a junction, where it could snap to the side road.
 */
export function listRoutePoints(route, line, stops) {
  const viaPoints = reduceStops(stops, MAX_VIA_POINT_COUNT);
  const stretches = listStretches(route, viaPoints);
  distributePoints(stretches, MAX_ROUTE_POINT_COUNT - viaPoints.length);
  const shapingPoints = stretches.flatMap((stretch) =>
    Array.from({ length: stretch.pointCount }, (_, index) =>
      createShapingPoint(line, stretch.endM - (index + 1) * getSpacingM(stretch)),
    ),
  );
  return [...viaPoints, ...shapingPoints].sort((left, right) => left.progressM - right.progressM);
}
