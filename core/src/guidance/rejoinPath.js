import { getDistanceM } from '../geometry/distance.js';
import { findClosure } from './closure.js';
import { prepareCourse } from './course.js';
import { createInitialStep, isMoving } from './fix.js';
import { encodeRejoinTarget } from './rejoinTarget.js';
import { advanceTrack, createTrack, hasLeftLine, SHORTCUT_FACTOR } from './track.js';
import { emitEffect } from './transition.js';

const REQUEST_INTERVAL_MS = 10_000;
const REQUEST_TIMEOUT_MS = 30_000;
const PARKED_RETRY_INTERVAL_MS = 60_000;

// The state holds the encoded path, so that it stays plain JSON. This avoids decoding on each fix.
const coursesByPath = new WeakMap();

/** The course of the rejoin `path`. */
export function getPathCourse(path) {
  if (!coursesByPath.has(path)) coursesByPath.set(path, prepareCourse(path));
  return coursesByPath.get(path);
}

function getRequestIntervalMs({ detour, fix }) {
  if (detour.status === 'requested') return REQUEST_TIMEOUT_MS;
  if (detour.status === 'failed' && !isMoving(fix)) return PARKED_RETRY_INTERVAL_MS;
  return REQUEST_INTERVAL_MS;
}

/** Emits a `rejoinRequest` from the current fix, which supersedes every earlier request. */
export function requestRejoinPath(transition) {
  const { state, route } = transition;
  const requestId = (state.lastRequest?.id ?? 0) + 1;
  state.lastRequest = { id: requestId, timestampMs: state.timestampMs };
  state.detour = { ...state.detour, status: 'requested' };
  const request = {
    location: { lat: state.fix.lat, lon: state.fix.lon },
    headingDeg: state.fix.headingDeg,
    ...encodeRejoinTarget(state, route),
    closure: findClosure(state, route),
    ...route.options,
  };
  emitEffect(transition, 'rejoinRequest', { requestId, request });
}

/** Whether `state` is on a detour without a path, and the last request is old enough. */
export function isRequestDue(state) {
  const { detour, lastRequest } = state;
  if (!detour || detour.path) return false;
  if (!lastRequest) return true;
  return state.timestampMs - lastRequest.timestampMs >= getRequestIntervalMs(state);
}

/** Clears the failure of the last request, so that a parked car need not wait a minute for a path. */
export function clearRejoinFailure({ state }) {
  if (state.detour?.status === 'failed') state.detour = { ...state.detour, status: null };
}

/** Takes `path` as the reply to the request `requestId`. No path means that the request failed. */
export function receiveRejoinPath({ state }, { requestId, path }) {
  if (state.detour?.status !== 'requested' || requestId !== state.lastRequest.id) return;
  if (!path) {
    state.detour = { ...state.detour, status: 'failed' };
    return;
  }
  const { line } = getPathCourse(path);
  const stepSinceRequest = createInitialStep(
    getDistanceM(line.points[0], state.fix) * SHORTCUT_FACTOR,
  );
  const track = advanceTrack(createTrack(0), line, state.fix, stepSinceRequest);
  state.detour = { ...state.detour, status: 'following', path, track };
  state.maneuverPrompt = null;
}

/** Moves along the path of `detour` to `fix`, and drops the path when the driver leaves it. */
export function followRejoinPath(detour, fix, step) {
  if (!detour.path) return detour;
  const track = advanceTrack(detour.track, getPathCourse(detour.path).line, fix, step);
  if (hasLeftLine(track) || track.isReversing) {
    return { ...detour, status: null, path: null, track: null };
  }
  return { ...detour, track };
}
