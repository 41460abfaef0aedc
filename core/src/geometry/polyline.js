import polyline from '@mapbox/polyline';

const PRECISION = 5;

export const POLYLINE_UNITS_PER_DEGREE = 10 ** PRECISION;

/** `degrees` rounded to the integer units of a polyline, each about one meter. */
export function toPolylineUnits(degrees) {
  return Math.round(degrees * POLYLINE_UNITS_PER_DEGREE);
}

/** Encodes `points` (`{ lat, lon }`) as a polyline of precision 5. */
export function encodePolyline(points) {
  return polyline.encode(
    points.map((point) => [point.lat, point.lon]),
    PRECISION,
  );
}

/** Decodes the precision-5 polyline `geometry` to `{ lat, lon }` points. */
export function decodePolyline(geometry) {
  return polyline.decode(geometry, PRECISION).map((pair) => ({ lat: pair[0], lon: pair[1] }));
}
