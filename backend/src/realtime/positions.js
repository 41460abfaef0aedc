import { encodePositionRow } from '@cavalcade/core/group/positionRows';
import { POSITION_INTERVAL_MS } from '@cavalcade/core/schemas/live';
import { emitToRoom, getNowMs } from './room.js';

// Broadcasts run once a second, so this admits every third one despite timer jitter.
const MIN_BROADCAST_INTERVAL_MS = POSITION_INTERVAL_MS - 500;

export function createPositionEvent(room, states) {
  const nowMs = getNowMs(room);
  return { ts: nowMs, rows: states.map((state) => encodePositionRow(state, nowMs)) };
}

export function broadcastPositions(room, states) {
  if (states.length > 0) emitToRoom(room, 'position', createPositionEvent(room, states));
}

/** Broadcasts the changed positions as one event. One that is not due yet stays queued. */
export function broadcastChangedPositions(room) {
  const nowMs = getNowMs(room);
  const states = [];
  for (const participantId of room.unsentIds) {
    const sentAtMs = room.sentAtMsById.get(participantId) ?? 0;
    if (nowMs - sentAtMs < MIN_BROADCAST_INTERVAL_MS) continue;
    room.unsentIds.delete(participantId);
    const state = room.states.get(participantId);
    if (!state?.position) continue;
    room.sentAtMsById.set(participantId, nowMs);
    states.push(state);
  }
  broadcastPositions(room, states);
}
