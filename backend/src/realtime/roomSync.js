import { isDriveActive } from '@cavalcade/core/drive/lifecycle';
import { loadLiveDrive } from '../services/liveDrives.js';
import { findRevokedTokens } from '../services/sessions.js';
import { applyDrive } from './driveEvents.js';
import { mergeStates } from './participantStates.js';
import { applyAttendees } from './presence.js';
import { mergeReports } from './reportDelivery.js';

// A disconnected client learns the reason from the refusal of its next handshake.
function disconnectSockets(room, shouldDisconnect) {
  for (const socket of room.sockets) {
    if (shouldDisconnect(socket)) socket.disconnect(true);
  }
}

function clearRoom(room) {
  disconnectSockets(room, () => true);
  room.drive = null;
  room.attendees.clear();
  room.states.clear();
  room.reportsById.clear();
}

async function loadRoom(room) {
  const { context } = room;
  const tokens = [...room.sockets].map((socket) => socket.handshake.auth.token);
  const revokedTokens = await findRevokedTokens(context, tokens);
  const stored = await loadLiveDrive(context, room.driveId);
  if (!stored || !isDriveActive(stored.drive)) {
    clearRoom(room);
    return;
  }
  const attendees = new Map(stored.attendees.map((attendee) => [attendee.participantId, attendee]));
  disconnectSockets(
    room,
    ({ data, handshake }) =>
      !attendees.has(data.participantId) || revokedTokens.has(handshake.auth.token),
  );
  applyDrive(room, stored.drive);
  applyAttendees(room, attendees);
  mergeStates(room, stored.states);
  mergeReports(room, stored.reports);
}

/**
 * Reads `room` from the database and emits the differences. Calls run one at a time, and calls
 * that arrive while one is queued share it. Never rejects.
 */
export function syncRoom(room) {
  if (room.isSyncQueued) return room.lastSync;
  room.isSyncQueued = true;
  room.lastSync = room.lastSync.then(async () => {
    room.isSyncQueued = false;
    try {
      await loadRoom(room);
    } catch (error) {
      room.context.logger.warn({ error, driveId: room.driveId }, 'Loading a room failed');
    }
  });
  return room.lastSync;
}

/** Marks `room` as out of date, which holds its deliveries until it has been read again. */
export async function invalidateRoom(room) {
  const sync = syncRoom(room);
  room.pendingChange = sync;
  await sync;
  if (room.pendingChange === sync) room.pendingChange = null;
}
