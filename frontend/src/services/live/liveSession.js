import { decodeLine } from '@cavalcade/core/geometry/line';
import { applyRoute, createGroupState } from '@cavalcade/core/group/groupState';
import { buildGroupView } from '@cavalcade/core/group/groupView';
import { getAnnouncedStops } from '@cavalcade/core/route/stops';
import { selectGuidanceSession, selectLocation, selectProgressM } from '../../store/guidance';
import { selectGroupView, setLive } from '../../store/live';
import { selectAccountId } from '../../store/session';
import { createDriveChannel } from './driveChannel';
import { createGroupAnnouncer } from './groupAnnouncer';
import { createReportQueue } from './reportQueue';
import { createSoloChannel } from './soloChannel';

function toGroupRoute({ version, geometry, stops }) {
  return { version, line: decodeLine(geometry), stops: getAnnouncedStops(stops) };
}

/**
 * Follows the drive `driveId`, or the solo run of `route` if that is null, and publishes the group
 * to the store. Unless `isGuided` it only watches: it has no location, and sends and speaks nothing.
 */
export function createLiveSession(services, { driveId, route, isGuided }) {
  const { store } = services;
  const scopeId = driveId ?? route.id;
  let group = createGroupState(toGroupRoute(route));
  let isDetached = false;

  const driveChannel =
    driveId &&
    createDriveChannel(services, {
      driveId,
      isGuided,
      getIsSharing,
      updateGroup,
      onStatusChange: publishGroup,
    });
  const channel = driveChannel ?? createSoloChannel(services, { routeId: route.id, updateGroup });
  const announceChanges = createGroupAnnouncer(services);
  const reportQueue = createReportQueue({
    accountId: selectAccountId(store.getState()),
    scopeId,
    canSend: canSendReports,
    sendReport: channel.sendReport,
    onChange: publishGroup,
  });

  function getIsSharing() {
    return isGuided && !isDetached && Boolean(selectGuidanceSession(store.getState())?.isSharing);
  }

  // A drive that was started without signal is still planned when the connection returns.
  function canSendReports() {
    const { connectionStatus, driveStatus } = channel.getStatus();
    return isGuided && connectionStatus === 'connected' && driveStatus !== 'planned';
  }

  function getViewer() {
    const location = selectLocation(store.getState());
    if (!isGuided || !location) return null;
    return { ...location, progressM: selectProgressM(store.getState()), isSharing: getIsSharing() };
  }

  function publishGroup() {
    if (isDetached) return;
    const viewer = getViewer();
    const previousView = selectGroupView(store.getState());
    const view = buildGroupView(group, { viewer, nowMs: channel.getServerNowMs(), previousView });
    const status = { ...channel.getStatus(), ...reportQueue.getStatus() };
    store.dispatch(setLive({ driveId, isGuided, hasFix: viewer !== null, view, ...status }));
    if (isGuided) announceChanges();
  }

  function updateGroup(transform) {
    group = transform(group);
    publishGroup();
  }

  function setRoute(nextRoute) {
    if (nextRoute.version !== group.route.version) {
      group = applyRoute(group, toGroupRoute(nextRoute));
    }
    publishGroup();
  }

  function captureReportLocation() {
    const viewer = getViewer();
    if (!viewer) return null;
    const { lat, lon, progressM } = viewer;
    return { lat, lon, progressM, routeVersion: group.route.version, createdAtMs: Date.now() };
  }

  function handleTick() {
    channel.handleTick();
    reportQueue.handleTick();
    publishGroup();
  }

  function hasUnsentData() {
    if (channel.getStatus().connectionStatus === 'refused') return false;
    return (
      reportQueue.getStatus().queuedReportCount > 0 || Boolean(driveChannel?.hasPendingWithdrawal())
    );
  }

  /** Stops sharing and publishing. `handleTick` still sends what is unsent. */
  function detachSession() {
    isDetached = true;
  }

  function closeSession() {
    detachSession();
    driveChannel?.close();
  }

  publishGroup();
  return {
    scopeId,
    driveChannel,
    addReport: reportQueue.addReport,
    captureReportLocation,
    setRoute,
    handleTick,
    hasUnsentData,
    detach: detachSession,
    close: closeSession,
  };
}
