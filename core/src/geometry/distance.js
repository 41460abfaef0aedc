export const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METERS_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** Great-circle distance between (`lat1`, `lon1`) and (`lat2`, `lon2`), without allocating points. */
export function getCoordinateDistanceM(lat1, lon1, lat2, lon2) {
  const latSine = Math.sin(((lat2 - lat1) * RADIANS_PER_DEGREE) / 2);
  const lonSine = Math.sin(((lon2 - lon1) * RADIANS_PER_DEGREE) / 2);
  const cosineProduct = Math.cos(lat1 * RADIANS_PER_DEGREE) * Math.cos(lat2 * RADIANS_PER_DEGREE);
  const haversine = latSine * latSine + cosineProduct * lonSine * lonSine;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** Great-circle distance between the `{ lat, lon }` points `from` and `to`. */
export function getDistanceM(from, to) {
  return getCoordinateDistanceM(from.lat, from.lon, to.lat, to.lon);
}

/** Length of the path through `points`. */
export function getPathLengthM(points) {
  let lengthM = 0;
  for (let index = 1; index < points.length; index++) {
    lengthM += getDistanceM(points[index - 1], points[index]);
  }
  return lengthM;
}

/** Length of one degree of longitude at the latitude `lat`. */
export function getMetersPerLonDegree(lat) {
  return METERS_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE);
}
