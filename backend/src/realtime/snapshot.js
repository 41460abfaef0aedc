import { createPositionEvent } from './positions.js';
import { emitPresence } from './presence.js';
import { deliverReports } from './reportDelivery.js';
import { getNowMs } from './room.js';

/** Sends `socket` the whole of `room`: `snapshot` first, and `presence` last. */
export function emitSnapshot(room, socket) {
  const { status, regroupStopId, routeId, routeVersion } = room.drive;
  // Ids are random, so their order reveals nothing about who joined when.
  const participantIds = [...room.states.keys()].sort();
  const states = participantIds.map((participantId) => room.states.get(participantId));
  const sharedStates = states.filter((state) => state.position);

  socket.emit('snapshot', { ts: getNowMs(room), status, regroupStopId, routeId, routeVersion });
  if (sharedStates.length > 0) socket.emit('position', createPositionEvent(room, sharedStates));
  deliverReports(room, [socket]);
  emitPresence(room, socket, participantIds);
}
