import { announceRoadAhead } from './announcements.js';
import { followDetour } from './detour.js';
import { answerQuestion, joinAtStop, joinHere, skipNextStop, undoSkip } from './driverActions.js';
import { GPS_LOSS_S, isMoving, measureStep } from './fix.js';
import { clearGpsLoss, detectGpsLoss } from './gpsLoss.js';
import { filterLocations } from './locationFilter.js';
import { followRoute, updateMissedStopQuestion } from './onRoute.js';
import {
  clearRejoinFailure,
  isRequestDue,
  receiveRejoinPath,
  requestRejoinPath,
} from './rejoinPath.js';
import { switchRoute } from './routeChange.js';
import { chooseFirstPhase, followStartWait } from './startWait.js';
import { detectParking, detectStops } from './stopDetection.js';
import { createTransition, emitEffect } from './transition.js';

const TICK_INTERVALS = { fixIntervalS: 1, eventIntervalS: 1 };

function applyFix(transition, fix) {
  const { state } = transition;
  const step = measureStep(state.fix ?? fix, fix);
  state.timestampMs = fix.timestampMs;
  clearGpsLoss(transition);
  detectParking(transition);
  state.fix = fix;
  state.lastHeadingDeg = fix.headingDeg ?? state.lastHeadingDeg;

  if (state.phase === 'locating') chooseFirstPhase(transition);
  else if (state.phase === 'waiting') followStartWait(transition, step);
  else if (state.phase === 'onRoute') followRoute(transition, step);
  else if (state.detour) followDetour(transition, step);

  if (state.track || state.detour) detectStops(transition);
  if (state.phase === 'onRoute') updateMissedStopQuestion(transition);
  emitEffect(transition, 'location', {
    location: fix,
    isOffRoute: state.detour !== null,
    routeVersion: state.routeVersion,
  });
}

/** The time that `fixes` cover, as the estimate of when the next ones come. A gap does not count. */
function getDeliveryIntervalS(previousFix, fixes) {
  const isContinuous =
    previousFix && fixes[0].timestampMs - previousFix.timestampMs < GPS_LOSS_S * 1000;
  const startMs = (isContinuous ? previousFix : fixes[0]).timestampMs;
  return Math.min(GPS_LOSS_S, (fixes.at(-1).timestampMs - startMs) / 1000);
}

// It follows the whole batch, so that a departure which is already over plays no chime.
function emitOffRouteChime(transition) {
  const { state, effects } = transition;
  const hasDeparted = state.phase === 'offRoute' && effects.some(({ type }) => type === 'offRoute');
  if (hasDeparted && state.settings.chimesOn) emitEffect(transition, 'chime', { kind: 'offRoute' });
}

function applyLocations(transition, { locations, timestampMs }) {
  const { state } = transition;
  const { filter, fixes } = filterLocations(state.filter, locations);
  state.filter = filter;
  if (fixes.length === 0) return;

  const fixIntervalS = getDeliveryIntervalS(state.fix, fixes);
  const eventIntervalS = Math.min(fixIntervalS, transition.elapsedS);
  state.fixReceivedAtMs = timestampMs;
  for (const fix of fixes) applyFix(transition, fix);
  emitOffRouteChime(transition);
  announceRoadAhead(transition, { fixIntervalS, eventIntervalS });
  if (isRequestDue(state)) requestRejoinPath(transition);
}

function applyTick(transition) {
  const { state } = transition;
  if (!state.fix || state.phase === 'arrived') return;
  detectGpsLoss(transition);
  detectParking(transition);
  announceRoadAhead(transition, TICK_INTERVALS);
  const isFixOutdated = state.isGpsLost && isMoving(state.fix);
  if (!isFixOutdated && isRequestDue(state)) requestRejoinPath(transition);
}

function applySettings({ state }, { settings }) {
  state.settings = { ...state.settings, ...settings };
}

// A new target that the driver or the organizer chose does not wait for the request interval.
function withImmediateRequest(applyAction) {
  return (transition, event) => {
    const previousDetour = transition.state.detour;
    applyAction(transition, event);
    const { detour } = transition.state;
    if (detour && detour !== previousDetour) requestRejoinPath(transition);
  };
}

const HANDLERS_BY_EVENT_TYPE = {
  locations: applyLocations,
  tick: applyTick,
  settingsChanged: applySettings,
  rejoinPathReceived: receiveRejoinPath,
  signalRestored: clearRejoinFailure,
  skipStop: withImmediateRequest(skipNextStop),
  undoSkip: withImmediateRequest(undoSkip),
  joinHere: withImmediateRequest(joinHere),
  joinAtStop: withImmediateRequest(joinAtStop),
  questionAnswered: withImmediateRequest(answerQuestion),
  routeChanged: withImmediateRequest(switchRoute),
};

// Guidance keeps the time of the fixes. The phone's clock can differ, so it only measures intervals.
function getEventTimeMs({ fix, fixReceivedAtMs }, event) {
  if (!fix) return event.timestampMs;
  return fix.timestampMs + Math.max(0, event.timestampMs - fixReceivedAtMs);
}

/**
 * Applies `event` to `state` on the prepared `route` and returns `{ state, effects }`. It changes
 * no argument and reads no clock. docs/guidance.md lists the events and the effects.
 */
export function updateGuidance(state, event, route) {
  const handleEvent = HANDLERS_BY_EVENT_TYPE[event.type];
  if (!handleEvent) throw new Error(`event.type must be a guidance event, received ${event.type}`);
  const transition = createTransition(state, route, getEventTimeMs(state, event));
  handleEvent(transition, event);
  return { state: transition.state, effects: transition.effects };
}
