import { getDistanceM } from '../geometry/distance.js';
import { getStopDistanceM } from '../route/stops.js';

const STATIONARY_RADIUS_M = 50;
// Longer than the red phase of a traffic light.
const STOPPED_AFTER_MS = 120_000;
const AT_STOP_RADIUS_M = 200;

/**
 * Advances the stationary detection of one car that is at `point` at `nowMs`. `anchor` comes from
 * the previous result and is absent at first. Returns `{ anchor, isStopped }`.
 */
export function detectStandstill(anchor, point, nowMs) {
  if (!anchor || getDistanceM(anchor, point) > STATIONARY_RADIUS_M) {
    return { anchor: { lat: point.lat, lon: point.lon, timestampMs: nowMs }, isStopped: false };
  }
  return { anchor, isStopped: nowMs - anchor.timestampMs >= STOPPED_AFTER_MS };
}

/** Whether `car` is at `stop`, on the road or at the marker beside it. */
export function isCarAtStop(car, stop) {
  return getStopDistanceM(stop, car) <= AT_STOP_RADIUS_M;
}

/** The entries of `cars` that have set out and now stand still away from all `stops`. */
export function findStoppedCars(cars, stops) {
  return cars.filter(
    (car) => car.isStopped && car.progressM > 0 && !stops.some((stop) => isCarAtStop(car, stop)),
  );
}
