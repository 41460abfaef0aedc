import { InputError } from '@cavalcade/core/errors';
import { getDistanceM } from '@cavalcade/core/geometry/distance';
import { encodePolyline } from '@cavalcade/core/geometry/polyline';
import { projectOntoLine } from '@cavalcade/core/geometry/projection';
import { planDirections } from '@cavalcade/core/routing/directions';
import { findRejoinPath } from '@cavalcade/core/routing/rejoin';
import { sampleRoadPoint } from '../support/roadSamples.js';

const STOP_RANGE = { minDistanceM: 1500, maxDistanceM: 7000 };
const WRONG_TURN_RANGE = { minDistanceM: 500, maxDistanceM: 15_000 };

function sampleNearbyPoint(graph, getRandom, center, { minDistanceM, maxDistanceM }) {
  for (;;) {
    const point = sampleRoadPoint(graph, getRandom);
    const distanceM = getDistanceM(center, point);
    if (distanceM >= minDistanceM && distanceM <= maxDistanceM) return point;
  }
}

/** A route with two waypoints; half are round trips. Such routes often retrace or cross themselves. */
export function planRandomRoute(graph, getRandom) {
  const start = sampleRoadPoint(graph, getRandom);
  const sampleStop = () => sampleNearbyPoint(graph, getRandom, start, STOP_RANGE);
  const stops = [start, sampleStop(), sampleStop(), getRandom() < 0.5 ? start : sampleStop()];
  try {
    return planDirections(graph, { mode: 'balanced', stops, allowUnpaved: true });
  } catch (error) {
    if (error instanceof InputError) return planRandomRoute(graph, getRandom);
    throw error;
  }
}

/** A legal path from `location` to a random point away from `routeLine`; null if there is none. */
export function planWrongTurn(graph, getRandom, location, routeLine) {
  const point = sampleNearbyPoint(graph, getRandom, location, WRONG_TURN_RANGE);
  if (projectOntoLine(routeLine, point).distanceM < WRONG_TURN_RANGE.minDistanceM) return null;
  return findRejoinPath(graph, {
    location,
    headingDeg: location.headingDeg,
    targetGeometry: encodePolyline([point]),
    targetStartM: 0,
    allowUnpaved: true,
  });
}
