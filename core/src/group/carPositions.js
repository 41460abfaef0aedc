import { getPointAt } from '../geometry/line.js';
import { projectFromOtherVersion } from './routeVersions.js';

const FADE_AFTER_S = 60;
const MAX_EXTRAPOLATION_S = 5;
const MAX_RATE_INTERVAL_S = 15;
const MIN_RATE_MPS = 2;
const MAX_RATE_MPS = 70;

function getProgressRateMps(previous, position) {
  if (!previous || position.isOffRoute) return 0;
  const intervalS = (position.timestampMs - previous.timestampMs) / 1000;
  if (intervalS <= 0 || intervalS > MAX_RATE_INTERVAL_S) return 0;
  const rateMps = (position.progressM - previous.progressM) / intervalS;
  return rateMps >= MIN_RATE_MPS && rateMps <= MAX_RATE_MPS ? rateMps : 0;
}

/**
 * Expresses a received `position` on the viewer's `route` (`{ version, line }`). `previous` is
 * the last result for the same car on that route, if there is one.
 */
export function matchCarPosition(position, route, previous) {
  let matched = position;
  if (position.routeVersion !== route.version) {
    const expectedProgressM = previous?.progressM ?? position.progressM;
    const projection = projectFromOtherVersion(route.line, position, expectedProgressM);
    matched = { ...position, ...projection, routeVersion: route.version };
  }
  return { ...matched, progressRateMps: getProgressRateMps(previous, matched) };
}

/**
 * Where to show a car at the server time `nowMs`, given its matched `position` on `line`.
 * A position is up to 4 s old, which would put a car that is 50 m ahead behind the viewer, so a
 * moving car is advanced along the line for a few seconds.
 */
export function estimateCarLocation(position, line, nowMs) {
  const ageS = Math.max(0, (nowMs - position.timestampMs) / 1000);
  const isFaded = ageS > FADE_AFTER_S;
  const advanceM = isFaded ? 0 : position.progressRateMps * Math.min(ageS, MAX_EXTRAPOLATION_S);
  const progressM = position.progressM + advanceM;
  const { lat, lon } = advanceM > 0 ? getPointAt(line, progressM) : position;
  return {
    lat,
    lon,
    progressM,
    ageS: Math.floor(ageS),
    isFaded,
    isOffRoute: position.isOffRoute,
    // A car without signal may well be moving again.
    isStopped: position.isStopped && !isFaded,
  };
}
