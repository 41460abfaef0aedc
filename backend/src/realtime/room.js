/**
 * This server's copy of one drive. The database is authoritative for everything but the latest
 * positions, so any server can rebuild a room. Maps and sets of ids use the participant id.
 */
export function createRoom({ context, io }, driveId) {
  return {
    context,
    io,
    driveId,
    // Null until the first synchronization, and once the drive is over.
    drive: null,
    attendees: new Map(),
    // `{ participantId, position, hasLeft, updatedAtMs }` of each attendee who has connected.
    states: new Map(),
    reportsById: new Map(),
    // Sockets that have received their snapshot. `connectionCount` includes those still waiting.
    sockets: new Set(),
    connectionCount: 0,

    unannouncedIds: new Set(),
    unsentIds: new Set(),
    unrelayedIds: new Set(),
    unsavedIds: new Set(),
    sentAtMsById: new Map(),

    lastSync: Promise.resolve(),
    isSyncQueued: false,
    nextSyncAtMs: 0,
    activityRecordedAtMs: 0,
    // Resolves once the latest announced change is applied. See `waitUntilCurrent`.
    pendingChange: null,
  };
}

export function getNowMs(room) {
  return room.context.getNow().getTime();
}

/** Emits to this server's sockets in `room`. Every server serves its own sockets. */
export function emitToRoom(room, eventName, payload) {
  room.io.local.to(room.driveId).emit(eventName, payload);
}

/**
 * Resolves once `room` reflects every announced change. Each delivery waits for this, so that
 * nothing reaches a socket after the removal or the end of the drive has been committed.
 */
export async function waitUntilCurrent(room) {
  while (room.pendingChange) await room.pendingChange;
}
