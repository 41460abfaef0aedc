import { canMakeLive } from '@cavalcade/core/drive/lifecycle';
import { InputError } from '@cavalcade/core/errors';
import { prepareRoute } from '@cavalcade/core/guidance/preparedRoute';
import { listStops, listUpcomingManeuvers } from '@cavalcade/core/guidance/summary';
import i18n from '../../i18n/i18n';
import { setGuidance } from '../../store/guidance';
import { selectAccountId } from '../../store/session';
import { createSerialQueue } from '../serialQueue';
import { speakAnnouncement } from './announcer';
import { summarizeTrip } from './finishedTrip';
import { createNavigationSession, createRecordingSession } from './newSession';
import { closeSavedSession, discardSavedSession, findResumableSession } from './savedSessions';
import { createSessionRunner } from './sessionRunner';
import { queueDriveAction } from './sessionWrites';
import { createSnapshot } from './snapshot';

// A car that shares its location stays visible at the destination while the others come in.
const SHARING_AFTER_ARRIVAL_MS = 10 * 60_000;

function isTripOver({ session, arrivedAtMs, updatedAtMs }) {
  if (arrivedAtMs === null) return false;
  return !session.isSharing || updatedAtMs - arrivedAtMs >= SHARING_AFTER_ARRIVAL_MS;
}

async function startTracking(location, session, onLocations) {
  const permission = await location.getPermission();
  if (permission !== 'granted') {
    throw new InputError(
      'preciseLocationRequired',
      `permission must be granted, received ${permission}`,
    );
  }
  const body = i18n.t(`guidance.notification.${session.kind}`);
  try {
    await location.startTracking({ onLocations, notification: { title: session.title, body } });
  } catch (error) {
    await location.stopTracking();
    throw new InputError('locationUnavailable', `startTracking failed: ${error.message}`);
  }
}

/** Starts, resumes and ends the one navigation or recording session. docs/navigation.md describes it. */
export function createGuidanceController(services) {
  const { store, location, audio } = services;
  const listeners = new Set();
  let runner = null;
  // The phone and the car can both start or end a session, so those calls run one at a time.
  const runInOrder = createSerialQueue();

  function emitEvent(event) {
    for (const listener of listeners) listener(event);
    // The arrival announcement keeps playing. If ending fails, the next launch closes the session.
    if (event.type === 'tick' && isTripOver(runner.getSnapshot())) runInOrder(endSession);
  }

  async function runSession(snapshot, preparedRoute) {
    const { session } = snapshot;
    const accountId = selectAccountId(store.getState());
    const nextRunner = createSessionRunner(services, {
      accountId,
      snapshot,
      preparedRoute,
      emitEvent,
    });
    await startTracking(location, session, nextRunner.applyLocations);
    runner = nextRunner;
    runner.start();
    emitEvent({ type: 'sessionStarted', session });
  }

  async function startSession(session, route) {
    await endSession();
    await discardSavedSession(services);
    const preparedRoute = route && prepareRoute(route);
    await runSession(createSnapshot(session, preparedRoute), preparedRoute);
  }

  async function startNavigation(options) {
    const { route, drive } = options;
    const session = createNavigationSession(services, options);
    await startSession(session, route);
    if (drive && canMakeLive(drive, { isOrganizer: drive.isOrganizer, nowMs: Date.now() })) {
      await queueDriveAction(services, session, 'start');
    }
  }

  async function findSavedSession() {
    return runner ? null : ((await findResumableSession(services))?.snapshot.session ?? null);
  }

  async function resumeSession() {
    const saved = !runner && (await findResumableSession(services));
    if (saved) await runSession(saved.snapshot, saved.route && prepareRoute(saved.route));
  }

  async function endSession() {
    if (!runner) return;
    const endedRunner = runner;
    const snapshot = endedRunner.getSnapshot();
    runner = null;
    try {
      await Promise.all([endedRunner.stop(), location.stopTracking()]);
      await closeSavedSession(services, endedRunner.getAccountId(), snapshot);
    } finally {
      const finishedTrip = summarizeTrip(snapshot, endedRunner.getPreparedRoute());
      store.dispatch(setGuidance({ finishedTrip }));
      emitEvent({ type: 'sessionEnded', session: snapshot.session });
    }
  }

  function endGuidance() {
    audio.stop();
    return runInOrder(endSession);
  }

  async function endForEveryone() {
    if (runner) await queueDriveAction(services, runner.getSnapshot().session, 'end');
    await endGuidance();
  }

  function getRoute() {
    return runner?.getPreparedRoute()?.route ?? null;
  }

  function switchRoute(route) {
    const currentRoute = getRoute();
    if (route.id !== currentRoute?.id || route.version <= currentRoute.version) return;
    runner.switchRoute(prepareRoute(route));
  }

  function setMuted(isMuted) {
    if (isMuted) audio.stop();
    runner?.updateSession({ isMuted });
  }

  function queryGuidance(listItems) {
    if (!getRoute()) return [];
    return listItems(runner.getSnapshot().guidanceState, runner.getPreparedRoute());
  }

  return {
    start: (options) => runInOrder(() => startNavigation(options)),
    startRecording: () => runInOrder(() => startSession(createRecordingSession(services), null)),
    end: endGuidance,
    endForEveryone,
    findSavedSession: () => runInOrder(findSavedSession),
    resume: () => runInOrder(resumeSession),
    discardSavedSession: () => runInOrder(() => !runner && discardSavedSession(services)),
    moveToAccount: (accountId) => runInOrder(() => runner?.moveToAccount(accountId)),
    dispose: () => runner?.stop(),

    switchRoute,
    setMuted,
    setSharing: (isSharing) => runner?.updateSession({ isSharing }),
    discardRecording: () => runner?.updateSession({ isRecording: false }),
    skipStop: () => runner?.applyEvent({ type: 'skipStop' }),
    undoSkipStop: () => runner?.applyEvent({ type: 'undoSkip' }),
    joinHere: () => runner?.applyEvent({ type: 'joinHere' }),
    joinAtStop: (stopId) => runner?.applyEvent({ type: 'joinAtStop', stopId }),
    answerQuestion: (isAccepted) => runner?.applyEvent({ type: 'questionAnswered', isAccepted }),
    announce: (speech) =>
      runner && speakAnnouncement(services, runner.getSnapshot().session, speech),

    getRoute,
    getLine: () => runner?.getPreparedRoute()?.line ?? null,
    listStops: () => queryGuidance(listStops),
    listUpcomingManeuvers: () => queryGuidance(listUpcomingManeuvers),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
