import { saveChangedStates } from './participantStates.js';
import { createRoom } from './room.js';
import { invalidateRoom } from './roomSync.js';
import { startRoomTimer } from './roomTicks.js';

/** The rooms of the drives that have a connection on this server. */
export function createRoomRegistry(context, io) {
  const roomsByDriveId = new Map();
  const timersByDriveId = new Map();

  function deleteRoom(driveId) {
    clearInterval(timersByDriveId.get(driveId));
    timersByDriveId.delete(driveId);
    roomsByDriveId.delete(driveId);
  }

  function openRoom(driveId) {
    if (roomsByDriveId.has(driveId)) return roomsByDriveId.get(driveId);
    const room = createRoom({ context, io }, driveId);
    const timer = startRoomTimer(room, () => deleteRoom(driveId));
    roomsByDriveId.set(driveId, room);
    timersByDriveId.set(driveId, timer);
    invalidateRoom(room);
    return room;
  }

  function listRooms() {
    return [...roomsByDriveId.values()];
  }

  async function closeRoom(room) {
    deleteRoom(room.driveId);
    await room.lastSync;
    await saveChangedStates(room);
  }

  return {
    openRoom,
    listRooms,
    findRoom: (driveId) => roomsByDriveId.get(driveId),
    close: () => Promise.all(listRooms().map(closeRoom)),
  };
}
