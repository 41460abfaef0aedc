import { getDistanceM } from '../geometry/distance.js';
import { createLine } from '../geometry/line.js';
import { projectOntoSegment } from '../geometry/projection.js';
import { getStopDistanceM } from '../route/stops.js';
import { isAccurate, isStationary, MAX_SHORT_GAP_S } from './fix.js';
import { enterWaiting } from './phases.js';
import { findRejoinTarget } from './rejoinTarget.js';
import { getNextStop, reachStop, setStopStatus } from './stopStatuses.js';

export const PASSING_RADIUS_M = 25;
export const PARKING_RADIUS_M = 75;
const PARKING_DURATION_MS = 60_000;
// How far before its own progress a stop is eligible. A marker can lie well beside the road.
const PASSING_LEAD_M = 50;
const PARKING_LEAD_M = 300;
const MAX_NOISY_FIX_COUNT = 4;

// A route can pass the position of a stop long before that stop is due.
function isEligible(state, route, stop, leadM) {
  if (state.detour) return stop.progressM <= findRejoinTarget(state, route).endM;
  return stop.progressM <= state.progressM + state.track.unmatchedM + leadM;
}

// `lineSample` is the latest fix within 25 m of the line. A few fixes further out are taken as
// noise and keep it. More mean that the car is beside the road, where it passes no stop.
function createSample({ fix, track }, previousSample) {
  const { lat, lon, timestampMs } = fix;
  if (track?.match && track.match.offsetM <= PASSING_RADIUS_M) {
    const lineSample = { progressM: track.progressM, timestampMs };
    return { lat, lon, timestampMs, lineSample, offLineFixCount: 0 };
  }
  // A fix that is held only because it has no heading is not known to be off the line.
  const isOffLine = Boolean(track?.match ?? track?.deviation);
  const offLineFixCount = (previousSample?.offLineFixCount ?? 0) + (isOffLine ? 1 : 0);
  const isNoise = track && previousSample && offLineFixCount <= MAX_NOISY_FIX_COUNT;
  const lineSample = isNoise ? previousSample.lineSample : null;
  return { lat, lon, timestampMs, lineSample, offLineFixCount };
}

function isShortGap(startMs, endMs) {
  return endMs - startMs <= MAX_SHORT_GAP_S * 1000;
}

function hasPassedAlongRoute(stop, { lineSample: from }, { lineSample: to }) {
  if (!from || !to || from === to) return false;
  const isBetween = from.progressM <= stop.progressM && stop.progressM <= to.progressM;
  return isBetween && isShortGap(from.timestampMs, to.timestampMs);
}

function hasPassed(stop, from, to) {
  if (!from || !isShortGap(from.timestampMs, to.timestampMs)) {
    return getDistanceM(stop, to) <= PASSING_RADIUS_M;
  }
  const { distanceM } = projectOntoSegment(createLine([from, to]), 0, stop);
  return distanceM <= PASSING_RADIUS_M || hasPassedAlongRoute(stop, from, to);
}

function arriveAtStop(transition, stop) {
  const { state } = transition;
  if (state.phase === 'waiting' && stop.kind === 'start') {
    setStopStatus(transition, stop, 'reached');
    return;
  }
  if (state.detour) state.progressM = stop.progressM;
  reachStop(transition, stop);
  if (state.phase === 'approaching') enterWaiting(transition);
}

function getParkedSinceMs(state, route, previousSample) {
  const { fix } = state;
  const stop = getNextStop(state, route);
  if (!isStationary(fix) || !isEligible(state, route, stop, PARKING_LEAD_M)) return null;
  if (getStopDistanceM(stop, fix) > PARKING_RADIUS_M) return null;
  if (state.parkedSinceMs !== null) return state.parkedSinceMs;
  // A phone can stop delivering fixes before the car has come to rest.
  const wasParkedInGap =
    previousSample !== null &&
    fix.timestampMs - previousSample.timestampMs >= PARKING_DURATION_MS &&
    getStopDistanceM(stop, previousSample) <= PARKING_RADIUS_M;
  return wasParkedInGap ? previousSample.timestampMs : fix.timestampMs;
}

/** Reaches the next stop if the car has by now been parked near it for 60 s. */
export function detectParking(transition) {
  const { state, route } = transition;
  if (state.parkedSinceMs === null) return;
  if (state.timestampMs - state.parkedSinceMs >= PARKING_DURATION_MS) {
    arriveAtStop(transition, getNextStop(state, route));
  }
}

/** Reaches the stops that the car passed on its way to the current fix, or is parked at. */
export function detectStops(transition) {
  const { state, route } = transition;
  if (!isAccurate(state.fix)) return;
  const previousSample = state.stopSample;
  state.stopSample = createSample(state, previousSample);

  let stop = getNextStop(state, route);
  while (
    isEligible(state, route, stop, PASSING_LEAD_M) &&
    hasPassed(stop, previousSample, state.stopSample)
  ) {
    arriveAtStop(transition, stop);
    if (state.phase === 'arrived') return;
    stop = getNextStop(state, route);
  }
  state.parkedSinceMs = getParkedSinceMs(state, route, previousSample);
  detectParking(transition);
}
