import { summarizeGuidance } from '@cavalcade/core/guidance/summary';
import { saveSessionRoute, saveSessionSnapshot } from '../../database/savedSession';
import { selectIsOnline } from '../../store/connection';
import { selectGuidanceSummary, setGuidance } from '../../store/guidance';
import { selectPreferences } from '../../store/preferences';
import { announceEffects } from './announcer';
import { isAtMeetingPlace, isMeetingElsewhere, redirectToMeetingPlace } from './meetingPlace';
import { fetchRejoinPath } from './rejoinPaths';
import { updateSnapshot } from './snapshot';

const TICK_INTERVAL_MS = 1000;
const SAVE_INTERVAL_MS = 10_000;

/**
 * Runs one session: it applies events to the snapshot, then publishes, saves and performs the
 * result. After `stop()` it ignores everything, including late fixes and late rejoin replies.
 */
export function createSessionRunner(services, { emitEvent, ...initial }) {
  const { store } = services;
  let { accountId, snapshot, preparedRoute } = initial;
  let savedSnapshot = snapshot;
  let savedRoute = null;
  let lastSave = Promise.resolve();
  let appliedPreferences = null;
  let wasOnline = true;
  let tickTimer = null;

  const isRunning = () => tickTimer !== null;

  function publishSnapshot() {
    const { session, guidanceState, location, track } = snapshot;
    const summary = preparedRoute && summarizeGuidance(guidanceState, preparedRoute);
    store.dispatch(setGuidance({ session, summary, location, track }));
  }

  async function writeFiles(snapshotToWrite, route) {
    if (route && route !== savedRoute) await saveSessionRoute(accountId, route);
    savedRoute = route;
    await saveSessionSnapshot(accountId, snapshotToWrite);
  }

  function saveSnapshot() {
    const files = [snapshot, preparedRoute?.route];
    savedSnapshot = snapshot;
    // A full disk must not interrupt guidance, and the next save tries again.
    lastSave = lastSave.then(() => writeFiles(...files)).catch(() => {});
  }

  // The track's time covers a batch, which brings many seconds of driving at one moment.
  function isSaveDue() {
    const elapsedMs = snapshot.updatedAtMs - savedSnapshot.updatedAtMs;
    const drivenMs = snapshot.track.endedAtMs - savedSnapshot.track.endedAtMs;
    return Math.max(elapsedMs, drivenMs) >= SAVE_INTERVAL_MS;
  }

  function isRedirected() {
    return isMeetingElsewhere(snapshot.session, selectGuidanceSummary(store.getState()));
  }

  async function answerRejoinRequest({ requestId, request }) {
    const { session } = snapshot;
    const finalRequest = isRedirected() ? redirectToMeetingPlace(session, request) : request;
    const path = await fetchRejoinPath(services, session, finalRequest);
    applyEvent({ type: 'rejoinPathReceived', requestId, path });
  }

  function applyEvent(event) {
    if (!isRunning()) return;
    const result = updateSnapshot(snapshot, { ...event, timestampMs: Date.now() }, preparedRoute);
    const effects = result.effects.filter(({ type }) => type !== 'location');
    const latestFix = result.effects.findLast(({ type }) => type === 'location');
    const rejoinRequest = effects.findLast(({ type }) => type === 'rejoinRequest');
    snapshot = result.snapshot;

    publishSnapshot();
    if (effects.length > 0 || isSaveDue()) saveSnapshot();
    announceEffects(services, snapshot.session, effects);
    if (rejoinRequest) answerRejoinRequest(rejoinRequest);
    for (const effect of effects) emitEvent({ type: 'effect', effect });
    if (latestFix) emitEvent({ ...latestFix, type: 'fix' });
  }

  function applySignalChange() {
    const isOnline = selectIsOnline(store.getState());
    if (isOnline && !wasOnline) applyEvent({ type: 'signalRestored' });
    wasOnline = isOnline;
  }

  function applyClockEvent(event) {
    applySignalChange();
    const preferences = selectPreferences(store.getState());
    if (preferences !== appliedPreferences) {
      const { chimesOn, isHeadsetMode } = preferences;
      appliedPreferences = preferences;
      applyEvent({ type: 'settingsChanged', settings: { chimesOn, isHeadsetMode } });
    }
    applyEvent(event);
    emitEvent({ type: 'tick' });
  }

  function applyLocations(locations) {
    if (!isRunning()) return;
    if (isRedirected() && locations.some((fix) => isAtMeetingPlace(snapshot.session, fix))) {
      updateSession({ meetingPlace: null });
      applyEvent({ type: 'joinAtStop', stopId: preparedRoute.stops[0].id });
    }
    applyClockEvent({ type: 'locations', locations });
  }

  function updateSession(changes) {
    snapshot = { ...snapshot, session: { ...snapshot.session, ...changes } };
    publishSnapshot();
    saveSnapshot();
    emitEvent({ type: 'sessionChanged', session: snapshot.session });
  }

  function switchRoute(nextPreparedRoute) {
    const previousRoute = preparedRoute;
    const session = { ...snapshot.session, routeVersion: nextPreparedRoute.route.version };
    preparedRoute = nextPreparedRoute;
    snapshot = { ...snapshot, session };
    applyEvent({ type: 'routeChanged', previousRoute });
    emitEvent({ type: 'sessionChanged', session });
  }

  async function moveToAccount(nextAccountId) {
    await lastSave;
    accountId = nextAccountId;
    savedRoute = null;
    saveSnapshot();
    await lastSave;
  }

  function startRunner() {
    tickTimer = setInterval(() => applyClockEvent({ type: 'tick' }), TICK_INTERVAL_MS);
    publishSnapshot();
    saveSnapshot();
  }

  /** Resolves once the saves that have already begun are complete. */
  function stopRunner() {
    clearInterval(tickTimer);
    tickTimer = null;
    return lastSave;
  }

  return {
    getAccountId: () => accountId,
    getSnapshot: () => snapshot,
    getPreparedRoute: () => preparedRoute,
    applyLocations,
    applyEvent,
    updateSession,
    switchRoute,
    moveToAccount,
    start: startRunner,
    stop: stopRunner,
  };
}
