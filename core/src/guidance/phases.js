import { createTrack } from './track.js';
import { emitEffect } from './transition.js';

function enterPhase(state, phase) {
  state.phase = phase;
  state.track = null;
  state.detour = null;
  state.startWait = null;
  state.laterLeg = null;
  state.question = null;
  state.maneuverPrompt = null;
  state.isWrongDirection = false;
}

/** Begins start-wait at the current fix and progress of `transition`. */
export function enterWaiting({ state }) {
  enterPhase(state, 'waiting');
  state.track = createTrack(state.progressM);
  const origin = { lat: state.fix.lat, lon: state.fix.lon };
  state.startWait = { origin, originM: null, movingS: 0 };
}

/** Begins following the route from `track`. The end of a detour emits `onRoute`. */
export function enterOnRoute(transition, track) {
  const { state } = transition;
  const wasOnDetour = state.detour !== null;
  enterPhase(state, 'onRoute');
  state.track = track;
  state.progressM = track.progressM;
  if (wasOnDetour) emitEffect(transition, 'onRoute');
}

function createDetour(minTargetM, drivenM) {
  return { minTargetM, drivenM, entryFixCount: 0, status: null, path: null, track: null };
}

/** Begins guidance back to the route, which the driver has left. Progress is held. */
export function enterOffRoute(transition) {
  const { state } = transition;
  const drivenM = state.track.unmatchedM;
  enterPhase(state, 'offRoute');
  state.detour = createDetour(0, drivenM);
  emitEffect(transition, 'offRoute');
}

/** Leads to the route at `minTargetM` or later with a new path, and without a departure notice. */
export function leadToRoute({ state }, minTargetM = 0) {
  enterPhase(state, state.phase === 'offRoute' ? 'offRoute' : 'approaching');
  state.detour = createDetour(minTargetM, 0);
}

/** Ends guidance at the destination. */
export function enterArrived(transition) {
  const { state, route } = transition;
  enterPhase(state, 'arrived');
  state.progressM = route.line.lengthM;
  emitEffect(transition, 'arrived', { stop: route.stops.at(-1) });
}
