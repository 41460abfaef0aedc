// About one kilometer: the server learns no exact position, and GPS noise repeats no request.
const DECIMAL_COUNT = 2;

/** The rounded `lat` and `lon` query parameters of the optional `point`. */
export function formatCoarsePoint(point) {
  return { lat: point?.lat.toFixed(DECIMAL_COUNT), lon: point?.lon.toFixed(DECIMAL_COUNT) };
}
