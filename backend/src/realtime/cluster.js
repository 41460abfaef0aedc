import { deleteObsoletePositions } from '../services/liveDrives.js';
import { mergeStates } from './participantStates.js';
import { mergeReports } from './reportDelivery.js';
import { waitUntilCurrent } from './room.js';
import { invalidateRoom } from './roomSync.js';

const DOMAIN_EVENT_NAMES = ['driveUpdated', 'attendanceUpdated', 'routeUpdated', 'sessionsRevoked'];

function isRoomAffected(room, { driveId, routeId, userId }) {
  if (driveId) return room.driveId === driveId;
  if (routeId) return room.drive?.routeId === routeId;
  return [...room.sockets].some((socket) => socket.data.actor.userId === userId);
}

/** Synchronizes `rooms` with the writes of this server and with the other servers. */
export function subscribeToChanges(context, io, rooms) {
  function invalidateRooms(change) {
    for (const room of rooms.listRooms()) {
      if (isRoomAffected(room, change)) invalidateRoom(room);
    }
  }

  function handleDomainEvent(change) {
    invalidateRooms(change);
    io.serverSideEmit('change', change);
    if (!change.driveId) return;
    deleteObsoletePositions(context, change.driveId).catch((error) => {
      context.logger.warn({ error, driveId: change.driveId }, 'Deleting positions failed');
    });
  }

  async function mergeIntoRoom(driveId, merge, records) {
    const room = rooms.findRoom(driveId);
    if (!room) return;
    await waitUntilCurrent(room);
    merge(room, records);
  }

  for (const eventName of DOMAIN_EVENT_NAMES) context.events.on(eventName, handleDomainEvent);
  io.on('change', invalidateRooms);
  io.on('states', (driveId, states) => mergeIntoRoom(driveId, mergeStates, states));
  io.on('reports', (driveId, reports) => mergeIntoRoom(driveId, mergeReports, reports));
}
