import { getMetersPerLonDegree, METERS_PER_DEGREE, RADIANS_PER_DEGREE } from './distance.js';

/** Compass bearing in [0, 360) from the point `from` to the nearby point `to`. */
export function getBearingDeg(from, to) {
  const eastM = (to.lon - from.lon) * getMetersPerLonDegree((from.lat + to.lat) / 2);
  const northM = (to.lat - from.lat) * METERS_PER_DEGREE;
  return (Math.atan2(eastM, northM) / RADIANS_PER_DEGREE + 360) % 360;
}

/** Rotation in [-180, 180) from `fromDeg` to `toDeg`. Positive is clockwise, a right turn. */
export function getBearingDeltaDeg(fromDeg, toDeg) {
  return ((((toDeg - fromDeg) % 360) + 540) % 360) - 180;
}

/** The point `distanceM` from `point` along `bearingDeg`, on the local tangent plane. */
export function movePoint(point, bearingDeg, distanceM) {
  const bearingRad = bearingDeg * RADIANS_PER_DEGREE;
  return {
    lat: point.lat + (distanceM * Math.cos(bearingRad)) / METERS_PER_DEGREE,
    lon: point.lon + (distanceM * Math.sin(bearingRad)) / getMetersPerLonDegree(point.lat),
  };
}
