import { InputError } from '../errors.js';
import { isValidPoint } from '../geometry/coordinates.js';
import { getDistanceM } from '../geometry/distance.js';
import { createLine } from '../geometry/line.js';
import { decodePolyline, encodePolyline } from '../geometry/polyline.js';
import { MAX_GEOMETRY_LENGTH } from '../schemas/common.js';
import { sumValues } from '../sums.js';
import { getRouteOptions } from './options.js';
import { completeStops } from './stops.js';

// Consecutive legs share a point. The tolerance covers rounding to polyline precision.
const LEG_JOIN_TOLERANCE_M = 5;

function createLegError(legIndex, reason) {
  return new InputError('invalidLegs', `legs[${legIndex}] ${reason}`, { legIndex });
}

function isAscending(indexes) {
  return indexes.every((value, index) => index === 0 || value >= indexes[index - 1]);
}

/** Throws `invalidLegs` unless `leg`, which decodes to `legPoints`, can follow `previousPoint`. */
export function validateLeg(leg, legIndex, legPoints, previousPoint) {
  const lastIndex = legPoints.length - 1;
  if (lastIndex < 1) throw createLegError(legIndex, 'must have at least 2 points');
  if (!legPoints.every(isValidPoint)) {
    throw createLegError(legIndex, 'has a coordinate outside the valid range');
  }
  if (previousPoint && getDistanceM(previousPoint, legPoints[0]) > LEG_JOIN_TOLERANCE_M) {
    throw createLegError(legIndex, 'must start where the previous leg ends');
  }
  const endIndexes = leg.spans.map((span) => span.endIndex);
  if (!isAscending(endIndexes) || endIndexes.at(-1) !== lastIndex) {
    throw createLegError(legIndex, `must have ascending spans that end at index ${lastIndex}`);
  }
  if (!isAscending([...leg.maneuvers.map((maneuver) => maneuver.pointIndex), lastIndex])) {
    throw createLegError(legIndex, `must have ascending maneuvers up to index ${lastIndex}`);
  }
}

function validateGeometryLength(legs) {
  const geometryLength = sumValues(legs, (leg) => leg.geometry.length);
  if (geometryLength > MAX_GEOMETRY_LENGTH) {
    const message = `legs are limited to ${MAX_GEOMETRY_LENGTH} characters of geometry, received ${geometryLength}`;
    throw new InputError('routeTooLong', message);
  }
}

/** Returns the joined points, and for each stop its index among them. */
function joinLegPoints(legs) {
  const points = [];
  const stopIndexes = [0];
  legs.forEach((leg, legIndex) => {
    const legPoints = decodePolyline(leg.geometry);
    validateLeg(leg, legIndex, legPoints, points.at(-1));
    for (let index = legIndex === 0 ? 0 : 1; index < legPoints.length; index++) {
      points.push(legPoints[index]);
    }
    stopIndexes.push(points.length - 1);
  });
  return { points, stopIndexes };
}

function getProgressM(line, pointIndex) {
  // Rounding down keeps the last stop within `line.lengthM`.
  return Math.floor(line.distancesM[pointIndex] * 10) / 10;
}

function locatePoint(line, pointIndex) {
  const { lat, lon } = line.points[pointIndex];
  return { pointIndex, lat, lon, progressM: getProgressM(line, pointIndex) };
}

function joinSpans(legs, stopIndexes, line) {
  const spans = [];
  let startIndex = 0;
  legs.forEach((leg, legIndex) => {
    for (const span of leg.spans) {
      const endIndex = stopIndexes[legIndex] + span.endIndex;
      const startM = getProgressM(line, startIndex);
      spans.push({ ...span, startIndex, endIndex, startM, endM: getProgressM(line, endIndex) });
      startIndex = endIndex;
    }
  });
  return spans;
}

function createEndManeuver(type, span, location) {
  return {
    type,
    modifier: 'straight',
    roadName: span.roadName,
    roadRef: span.roadRef,
    ...location,
  };
}

function joinManeuvers(legs, stopIndexes, line, spans) {
  const junctionManeuvers = legs.flatMap((leg, legIndex) =>
    leg.maneuvers.map((maneuver) => ({
      ...maneuver,
      ...locatePoint(line, stopIndexes[legIndex] + maneuver.pointIndex),
    })),
  );
  return [
    createEndManeuver('depart', spans[0], locatePoint(line, 0)),
    ...junctionManeuvers,
    createEndManeuver('arrive', spans.at(-1), locatePoint(line, line.points.length - 1)),
  ];
}

/**
 * Derives a whole draft from `plan.stops` and the `plan.legs` between them. Indexes inside a leg
 * refer to that leg's points; the draft's own stops, maneuvers and spans refer to `geometry`.
 * Legs hold junction maneuvers only: `depart` and `arrive` are added here.
 */
export function assembleDraft(plan) {
  const { mode, stops, legs } = plan;
  if (legs.length !== stops.length - 1) {
    const message = `${stops.length} stops need ${stops.length - 1} legs, received ${legs.length}`;
    throw new InputError('invalidLegs', message);
  }
  validateGeometryLength(legs);
  const { points, stopIndexes } = joinLegPoints(legs);
  const line = createLine(points);
  const spans = joinSpans(legs, stopIndexes, line);
  const stopLocations = stopIndexes.map((pointIndex) => locatePoint(line, pointIndex));
  return {
    mode,
    ...getRouteOptions(plan),
    stops: completeStops(stops, stopLocations),
    legs,
    geometry: encodePolyline(points),
    distanceM: Math.round(line.lengthM),
    durationS: Math.round(sumValues(spans, (span) => span.durationS)),
    curveDistanceM: Math.round(sumValues(legs, (leg) => leg.curveDistanceM)),
    maneuvers: joinManeuvers(legs, stopIndexes, line, spans),
    spans,
  };
}
