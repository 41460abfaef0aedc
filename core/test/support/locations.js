import { movePoint } from '../../src/geometry/bearing.js';
import { createLine, decodeLine, getBearingAt, getPointAt } from '../../src/geometry/line.js';
import { createRandom } from '../../src/random.js';

export const START_MS = Date.UTC(2027, 5, 6, 14);
const MIN_ACCURACY_M = 5;
// A phone reports the radius that holds 68% of its fixes: 1.5 standard deviations of each axis.
const ACCURACY_IN_DEVIATIONS = 1.5;
const DRIFT_CORRELATION = 0.9;
const HEADING_NOISE_DEG_PER_M = 1;

function sampleGaussian(getRandom) {
  return Math.sqrt(-2 * Math.log(1 - getRandom())) * Math.cos(2 * Math.PI * getRandom());
}

/** Errors with the standard deviation `noiseM`, half slow drift and half independent jitter. */
function createAxisNoise(noiseM, getRandom) {
  const innovation = Math.sqrt(1 - DRIFT_CORRELATION ** 2);
  let drift = sampleGaussian(getRandom);
  return () => {
    drift = DRIFT_CORRELATION * drift + innovation * sampleGaussian(getRandom);
    return noiseM * Math.SQRT1_2 * (drift + sampleGaussian(getRandom));
  };
}

/** Returns a function that turns a true location into a fix with `noiseM` of error on each axis. */
export function createReceiver(noiseM, getRandom) {
  const sampleEastM = createAxisNoise(noiseM, getRandom);
  const sampleNorthM = createAxisNoise(noiseM, getRandom);
  return (location) => {
    const headingErrorDeg = noiseM * HEADING_NOISE_DEG_PER_M * sampleGaussian(getRandom);
    return {
      ...location,
      ...movePoint(movePoint(location, 90, sampleEastM()), 0, sampleNorthM()),
      headingDeg: (location.headingDeg + headingErrorDeg + 360) % 360,
      accuracyM: Math.max(MIN_ACCURACY_M, noiseM * ACCURACY_IN_DEVIATIONS),
    };
  };
}

/** Fixes of a drive along `source`, a route or an array of points. `offsetM` shifts them right. */
export function simulateDrive(source, options = {}) {
  const line = Array.isArray(source) ? createLine(source) : decodeLine(source.geometry);
  const { startM = 0, endM = line.lengthM, speedMps = 20, intervalS = 1 } = options;
  const { noiseM = 0, offsetM = 0, seed = 1, startMs = START_MS } = options;
  const receiveFix = createReceiver(noiseM, createRandom(seed));
  const stepM = speedMps * intervalS;
  return Array.from({ length: Math.round((endM - startM) / stepM) + 1 }, (_, index) => {
    const progressM = Math.min(endM, startM + index * stepM);
    const headingDeg = getBearingAt(line, progressM);
    const point = movePoint(getPointAt(line, progressM), headingDeg + 90, offsetM);
    const timestampMs = startMs + index * intervalS * 1000;
    return receiveFix({ ...point, timestampMs, speedMps, headingDeg });
  });
}

/** One fix a second, without speed or heading, scattered up to `noiseM` from `point`. */
export function simulateStationaryLocations(point, options) {
  const { durationS, noiseM = 0, seed = 1, startMs = START_MS } = options;
  const getRandom = createRandom(seed);
  return Array.from({ length: durationS + 1 }, (_, index) => ({
    ...movePoint(point, 360 * getRandom(), noiseM * Math.sqrt(getRandom())),
    timestampMs: startMs + index * 1000,
  }));
}

/** Shifts the timestamps of `locations` so that the first is `startMs`. */
export function retimeLocations(locations, startMs) {
  const shiftMs = startMs - locations[0].timestampMs;
  return locations.map((location) => ({
    ...location,
    timestampMs: location.timestampMs + shiftMs,
  }));
}

/** Concatenates lists of locations, each starting one second after the previous one ends. */
export function joinLocations(...lists) {
  return lists.reduce((joined, list) => [
    ...joined,
    ...retimeLocations(list, joined.at(-1).timestampMs + 1000),
  ]);
}

/** Sets `fields` on each of `locations`. */
export function overrideFields(locations, fields) {
  return locations.map((location) => ({ ...location, ...fields }));
}
