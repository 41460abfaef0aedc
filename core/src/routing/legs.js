import { encodePolyline, toPolylineUnits } from '../geometry/polyline.js';
import { getArcCurveDistanceM, getArcPoints } from '../graph/edgeGeometry.js';
import { sumValues } from '../sums.js';
import { findManeuvers } from './maneuvers/findManeuvers.js';
import { joinPaths, listPathSteps } from './paths.js';
import { buildSpans } from './spans.js';

function isEqualWhenEncoded(first, second) {
  return (
    toPolylineUnits(first.lat) === toPolylineUnits(second.lat) &&
    toPolylineUnits(first.lon) === toPolylineUnits(second.lon)
  );
}

/** The distinct points of `path`, and its steps with the range of points that each covers. */
function getPathShape(graph, path) {
  const points = [];
  const steps = listPathSteps(graph, path).map(({ arc, startM, endM, durationS }) => {
    const startIndex = Math.max(0, points.length - 1);
    for (const point of getArcPoints(graph, arc, startM, endM)) {
      if (points.length === 0 || !isEqualWhenEncoded(points.at(-1), point)) points.push(point);
    }
    const curveDistanceM = getArcCurveDistanceM(graph, arc, startM, endM);
    return { arc, durationS, curveDistanceM, startIndex, endIndex: points.length - 1 };
  });
  return { points, steps };
}

function createLeg(graph, { points, steps }) {
  // Two stops at one point still need a leg of two points.
  const isEmpty = points.length === 1;
  const drivenSteps = isEmpty
    ? [{ ...steps[0], endIndex: 1 }]
    : steps.filter((step) => step.endIndex > step.startIndex);
  return {
    geometry: encodePolyline(isEmpty ? [points[0], points[0]] : points),
    curveDistanceM: Math.round(sumValues(steps, (step) => step.curveDistanceM)),
    isFixed: false,
    maneuvers: [],
    spans: buildSpans(graph, drivenSteps),
  };
}

/** Where the arc `arcIndex` of the joined paths starts. A point at a stop is in the later leg. */
function locateArcStart(shapes, firstIndexes, arcIndex) {
  let legIndex = shapes.findIndex(
    ({ steps }, index) => arcIndex < firstIndexes[index] + steps.length,
  );
  let pointIndex = shapes[legIndex].steps[arcIndex - firstIndexes[legIndex]].startIndex;
  while (legIndex < shapes.length - 1 && pointIndex === shapes[legIndex].points.length - 1) {
    legIndex++;
    pointIndex = 0;
  }
  return { legIndex, pointIndex };
}

/**
 * A leg for each of `paths`, where each path starts at the end of the one before. Maneuvers are
 * found along all of them, so a stop on a junction or in a roundabout gets the right one.
 */
export function buildLegs(graph, paths) {
  const shapes = paths.map((path) => getPathShape(graph, path));
  const legs = shapes.map((shape) => createLeg(graph, shape));
  const { arcs, firstIndexes } = joinPaths(paths);
  for (const { arcIndex, ...maneuver } of findManeuvers(graph, arcs)) {
    const { legIndex, pointIndex } = locateArcStart(shapes, firstIndexes, arcIndex);
    legs[legIndex].maneuvers.push({ ...maneuver, pointIndex });
  }
  return legs;
}

/** `legs` without a turn at the first or last point, where a route may lie on a junction. */
export function removeEndManeuvers(legs) {
  return legs.map((leg, index) => {
    const isAtRouteEnd = ({ pointIndex }) =>
      (index === 0 && pointIndex === 0) ||
      (index === legs.length - 1 && pointIndex === leg.spans.at(-1).endIndex);
    return { ...leg, maneuvers: leg.maneuvers.filter((maneuver) => !isAtRouteEnd(maneuver)) };
  });
}
