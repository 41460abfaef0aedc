import { getBearingDeltaDeg } from '../geometry/bearing.js';
import { clampValue } from '../geometry/clamp.js';
import { getBearingAt, getPointAt } from '../geometry/line.js';
import { getMean } from '../sums.js';

const PREFERRED_SPEED_MPS = 500;
const MIN_DURATION_S = 20;
const MAX_DURATION_S = 240;
const PITCH_DEG = 60;
// Each doubling of the speed zooms out one level, so the ground crosses the screen at one pace.
const ZOOM_AT_PREFERRED_SPEED = 13;
const MAX_ZOOM = 16;
const KEYFRAMES_PER_SECOND = 10;
const POSITION_SMOOTHING_S = 0.5;
const HEADING_SMOOTHING_S = 2;

/** Each of `values` as the mean of its neighbors within `radiusS`. The ends keep their value. */
function smoothValues(values, radiusS) {
  return values.map((_, index) => {
    const radius = Math.min(radiusS * KEYFRAMES_PER_SECOND, index, values.length - 1 - index);
    return getMean(values.slice(index - radius, index + radius + 1));
  });
}

/** Continues 350°, 10° as 350°, 370°, so that a mean across north is correct. */
function unwrapBearings(bearingsDeg) {
  let unwrappedDeg = bearingsDeg[0];
  return bearingsDeg.map((bearingDeg) => {
    unwrappedDeg += getBearingDeltaDeg(unwrappedDeg, bearingDeg);
    return unwrappedDeg;
  });
}

function interpolateKeyframes(values, fraction) {
  const position = fraction * (values.length - 1);
  const index = Math.min(Math.floor(position), values.length - 2);
  return values[index] + (values[index + 1] - values[index]) * (position - index);
}

/** A camera path over `line` that rounds off its bends and takes `durationS` to play. */
export function createFlight(line) {
  const durationS = clampValue(line.lengthM / PREFERRED_SPEED_MPS, MIN_DURATION_S, MAX_DURATION_S);
  const speedMps = line.lengthM / durationS;
  const stepCount = Math.ceil(durationS * KEYFRAMES_PER_SECOND);
  const distancesM = Array.from(
    { length: stepCount + 1 },
    (_, index) => (line.lengthM * index) / stepCount,
  );
  const points = distancesM.map((progressM) => getPointAt(line, progressM));
  const lats = points.map((point) => point.lat);
  const lons = points.map((point) => point.lon);
  const bearingWindowM = 2 * HEADING_SMOOTHING_S * speedMps;
  const bearingsDeg = distancesM.map((progressM) => getBearingAt(line, progressM, bearingWindowM));
  return {
    durationS,
    zoom: Math.min(MAX_ZOOM, ZOOM_AT_PREFERRED_SPEED - Math.log2(speedMps / PREFERRED_SPEED_MPS)),
    lats: smoothValues(lats, POSITION_SMOOTHING_S),
    lons: smoothValues(lons, POSITION_SMOOTHING_S),
    headingsDeg: smoothValues(unwrapBearings(bearingsDeg), HEADING_SMOOTHING_S),
  };
}

/** The map camera at `fraction`, from 0 to 1, of `flight`. */
export function getFlightCamera(flight, fraction) {
  const headingDeg = interpolateKeyframes(flight.headingsDeg, fraction);
  return {
    center: {
      lat: interpolateKeyframes(flight.lats, fraction),
      lon: interpolateKeyframes(flight.lons, fraction),
    },
    headingDeg: ((headingDeg % 360) + 360) % 360,
    pitchDeg: PITCH_DEG,
    zoom: flight.zoom,
  };
}
