import { randomUUID } from 'expo-crypto';
import { selectCanReport, setLive } from '../../store/live';
import { createEndedSessions } from './endedSessions';
import { createLiveSession } from './liveSession';

const WATCH_TICK_INTERVAL_MS = 1000;

/**
 * Runs the one live session: that of the guided drive or route, or else that of the drive which a
 * screen is watching. docs/live-group.md describes it.
 */
export function createLiveService(services) {
  const { store, guidance } = services;
  const endedSessions = createEndedSessions(store);
  let session = null;
  let guidanceSession = null;
  let watchedDrive = null;
  let watchTimer = null;

  function closeSession() {
    clearInterval(watchTimer);
    session?.close();
    session = null;
  }

  function restartSession() {
    closeSession();
    store.dispatch(setLive({}));
    if (guidanceSession) {
      const { driveId, routeId } = guidanceSession;
      // The new session loads the reports that an earlier one on this drive or route left unsent.
      endedSessions.closeSession(driveId ?? routeId);
      session = createLiveSession(services, {
        driveId,
        route: guidance.getRoute(),
        isGuided: true,
      });
    } else if (watchedDrive) {
      session = createLiveSession(services, { ...watchedDrive, isGuided: false });
      // Watching happens only in the foreground, where timers run.
      watchTimer = setInterval(session.handleTick, WATCH_TICK_INTERVAL_MS);
    }
  }

  function setGuidanceSession(nextSession) {
    if (guidanceSession?.isSharing && !nextSession?.isSharing) session.driveChannel?.stopSharing();
    guidanceSession = nextSession;
  }

  function handleGuidanceEvent(event) {
    if (event.type === 'sessionStarted' && event.session.routeId) {
      setGuidanceSession(event.session);
      restartSession();
    }
    if (!guidanceSession) return;
    switch (event.type) {
      case 'sessionChanged':
        setGuidanceSession(event.session);
        session.setRoute(guidance.getRoute());
        break;
      case 'sessionEnded':
        setGuidanceSession(null);
        endedSessions.addSession(session);
        session = null;
        restartSession();
        break;
      case 'fix':
        session.driveChannel?.handleFix(event);
        break;
      case 'tick':
        session.handleTick();
        break;
    }
  }

  /** Shows the group of `driveId` without guidance. Returns the function that stops watching. */
  function watchDrive(driveId, route) {
    watchedDrive = { driveId, route };
    if (!guidanceSession) restartSession();
    return () => {
      watchedDrive = null;
      if (!guidanceSession) restartSession();
    };
  }

  /** Queues a report of `kind`. Returns false during the cooldown and without a fix. */
  function sendReport(kind) {
    const location = session?.captureReportLocation();
    if (!location || !selectCanReport(store.getState())) return false;
    session.addReport({ id: randomUUID(), kind, ...location });
    return true;
  }

  /** Tells the group not to wait, then ends guidance. Rejects if the group could not be told. */
  async function leaveDrive() {
    const { isSharing } = guidanceSession;
    // A position sent after `leave` would put this car back in the group.
    guidance.setSharing(false);
    try {
      await session.driveChannel.sendRequest('leave');
    } catch (error) {
      guidance.setSharing(isSharing);
      throw error;
    }
    await guidance.end();
  }

  const unsubscribe = guidance.subscribe(handleGuidanceEvent);
  return {
    watchDrive,
    sendReport,
    leaveDrive,
    requestRegroup: (stopId) => session.driveChannel.sendRequest('regroup', { stopId }),
    endRegroup: () => session.driveChannel.sendRequest('regroup', { stopId: null }),
    reconnectNow: () => session.driveChannel.reconnectNow(),
    dispose() {
      unsubscribe();
      closeSession();
      endedSessions.closeAll();
    },
  };
}
