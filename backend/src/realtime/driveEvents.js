import { emitToRoom } from './room.js';

/** Replaces the drive record of `room` and emits the changes to its sockets. */
export function applyDrive(room, drive) {
  const previous = room.drive;
  room.drive = drive;
  if (!previous) return;
  const { status, regroupStopId, routeId, routeVersion } = drive;
  if (routeId !== previous.routeId || routeVersion !== previous.routeVersion) {
    emitToRoom(room, 'route:updated', { routeId, version: routeVersion });
  }
  if (status !== previous.status || regroupStopId !== previous.regroupStopId) {
    emitToRoom(room, 'drive:updated', { status, regroupStopId });
  }
}
