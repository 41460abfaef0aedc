import {
  applyPositionRows,
  applyPresence,
  applyReports,
  clearParticipants,
} from '@cavalcade/core/group/groupState';
import { driveKeys } from '../driveCache';
import { createDriveSocket } from './driveSocket';
import { createPositionSender } from './positionSender';
import { createRouteFollower } from './routeFollower';

function applyEvent(group, { eventName, payload }) {
  switch (eventName) {
    case 'snapshot':
      return { ...clearParticipants(group), regroupStopId: payload.regroupStopId };
    case 'drive:updated':
      return { ...group, regroupStopId: payload.regroupStopId };
    case 'presence':
      return applyPresence(group, payload);
    case 'position':
      return applyPositionRows(group, payload);
    case 'report':
      return applyReports(group, [payload]);
    default:
      return group;
  }
}

/**
 * The channel of a group drive. It passes the room's events to `updateGroup(transform)`, and sends
 * this car's position while `getIsSharing()` and the drive is live.
 */
export function createDriveChannel(services, options) {
  const { driveId, isGuided, getIsSharing, updateGroup, onStatusChange } = options;
  const status = { connectionStatus: 'connecting', driveStatus: null, refusalCode: null };
  let clockOffsetMs = 0;
  let snapshotEvents = [];
  let isWithdrawalPending = false;

  const routeFollower = createRouteFollower(services, driveId);
  const socket = createDriveSocket(services, driveId, {
    onEvent: handleEvent,
    onLoss: handleLoss,
    onRefusal: handleRefusal,
  });
  const positionSender = createPositionSender({
    canSend: () =>
      getIsSharing() && status.connectionStatus === 'connected' && status.driveStatus === 'live',
    sendPosition: socket.sendPosition,
  });

  function refreshDrive() {
    services.queryClient.invalidateQueries({ queryKey: driveKeys.getDetail(driveId) });
  }

  async function stopSharing() {
    isWithdrawalPending = true;
    // After a failure, the next connection repeats it.
    const reply = await socket.sendRequest('sharing:stop').catch(() => null);
    if (reply) isWithdrawalPending = false;
  }

  function applyDriveChange(eventName, payload) {
    if (eventName === 'snapshot') {
      clockOffsetMs = payload.ts - Date.now();
      status.driveStatus = payload.status;
      routeFollower.followVersion(payload.routeVersion);
    } else if (eventName === 'drive:updated') {
      status.driveStatus = payload.status;
      refreshDrive();
    } else if (eventName === 'route:updated') {
      routeFollower.followVersion(payload.version);
      refreshDrive();
    }
  }

  // The events of a snapshot end with `presence` and are applied together, so no marker blinks.
  function completeSnapshot() {
    status.connectionStatus = 'connected';
    // Sharing may have been switched off without signal.
    if (isGuided && !getIsSharing()) stopSharing();
    updateGroup((group) => snapshotEvents.reduce(applyEvent, group));
  }

  function handleEvent(eventName, payload) {
    applyDriveChange(eventName, payload);
    if (status.connectionStatus === 'connected') {
      updateGroup((group) => applyEvent(group, { eventName, payload }));
      return;
    }
    snapshotEvents.push({ eventName, payload });
    if (eventName === 'presence') completeSnapshot();
  }

  function handleLoss() {
    status.connectionStatus = 'reconnecting';
    snapshotEvents = [];
    onStatusChange();
  }

  function handleRefusal({ code }) {
    status.connectionStatus = 'refused';
    status.refusalCode = code;
    updateGroup((group) => ({ ...clearParticipants(group), regroupStopId: null }));
    if (getIsSharing()) services.guidance.setSharing(false);
    refreshDrive();
  }

  function handleTick() {
    socket.handleTick();
    positionSender.handleTick();
    routeFollower.handleTick();
  }

  return {
    getStatus: () => status,
    getServerNowMs: () => Date.now() + clockOffsetMs,
    sendReport: (report) => socket.sendRequest('report', report),
    sendRequest: socket.sendRequest,
    reconnectNow: socket.reconnectNow,
    stopSharing,
    hasPendingWithdrawal: () => isWithdrawalPending,
    handleFix: positionSender.handleFix,
    handleTick,
    close: socket.close,
  };
}
