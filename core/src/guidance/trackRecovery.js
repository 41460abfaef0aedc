import { isEnteringLine, matchLocationToRoute } from './matching.js';
import { createMatchedTrack, hasLeftLine } from './track.js';

const ASSUMED_SPEED_MPS = 20;
const MAX_UNCONFIRMED_S = 45;

function findMatchAhead({ fix, track, trackConfirmedAtMs }, line) {
  const unconfirmedS = (fix.timestampMs - trackConfirmedAtMs) / 1000;
  const reachM = Math.min(unconfirmedS, MAX_UNCONFIRMED_S) * ASSUMED_SPEED_MPS;
  const startM = track.progressM;
  const window = { startM, endM: startM + reachM, expectedM: startM, toleranceM: reachM };
  return matchLocationToRoute(line, fix, window);
}

/**
 * A derived speed is too low through hairpins and turnarounds, so the track can fall behind the car
 * and appear to leave the route or to reverse. This moves it to where the car follows the route.
 */
export function recoverLaggingTrack({ state, route }) {
  const { fix, track } = state;
  if (isEnteringLine(track.match)) {
    state.trackConfirmedAtMs = fix.timestampMs;
    return;
  }
  const isPossiblyLagging = hasLeftLine(track) || (track.isReversing && !state.isWrongDirection);
  if (!fix.isSpeedDerived || !isPossiblyLagging) return;
  const match = findMatchAhead(state, route.line);
  if (!isEnteringLine(match)) return;
  state.track = createMatchedTrack(match);
  // No fix shows that the car took the road in between, so the driver is asked about a stop there.
  state.stopSample = null;
}
