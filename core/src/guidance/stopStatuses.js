import { enterArrived } from './phases.js';
import { emitEffect } from './transition.js';

/** The first pending stop of `route` in `state`; undefined after arrival. */
export function getNextStop(state, route) {
  return route.stops[state.stopStatuses.indexOf('pending')];
}

/** The stops of `route` that have `status` in `state`. */
export function getStopsByStatus(state, route, status) {
  return route.stops.filter((_stop, index) => state.stopStatuses[index] === status);
}

/** The pending stops before `progressM`, except the destination, which cannot be skipped. */
export function getSkippableStops(state, route, progressM) {
  return getStopsByStatus(state, route, 'pending').filter(
    (stop) => stop.progressM < progressM && stop.kind !== 'destination',
  );
}

/** Gives `stop` the `status` pending, reached or skipped, with no effect. */
export function setStopStatus({ state, route }, stop, status) {
  state.stopStatuses = state.stopStatuses.map((currentStatus, index) =>
    route.stops[index] === stop ? status : currentStatus,
  );
  state.parkedSinceMs = null;
}

/** Marks `stop` as reached. Reaching the destination ends guidance. */
export function reachStop(transition, stop) {
  setStopStatus(transition, stop, 'reached');
  transition.state.lastSkip = null;
  emitEffect(transition, 'stopReached', { stopId: stop.id, stop });
  if (stop.kind === 'destination') enterArrived(transition);
}

/** Marks `stops` as skipped by the driver, and keeps what undo needs. */
export function skipStops(transition, stops) {
  const { state } = transition;
  const stopIds = stops.map((stop) => stop.id);
  state.lastSkip = { stopIds, progressM: state.progressM, timestampMs: state.timestampMs };
  for (const stop of stops) {
    setStopStatus(transition, stop, 'skipped');
    emitEffect(transition, 'stopSkipped', { stopId: stop.id, stop });
  }
}

/** The last skipped stop between the progress of `state` and the next stop, if there is one. */
export function findSkippedStopAhead(state, route) {
  const index = state.stopStatuses.indexOf('pending') - 1;
  const isSkipped = state.stopStatuses[index] === 'skipped';
  return isSkipped && route.stops[index].progressM > state.progressM ? route.stops[index] : null;
}
