import { recordDriveActivity } from '../services/driveLifecycle.js';
import {
  announceParticipants,
  relayChangedStates,
  saveChangedStates,
} from './participantStates.js';
import { broadcastChangedPositions } from './positions.js';
import { getNowMs, waitUntilCurrent } from './room.js';
import { syncRoom } from './roomSync.js';

// NOTIFY is lost while a server is not listening, so rooms also read the database periodically.
export const SYNC_INTERVAL_MS = 10_000;
const TICK_INTERVAL_MS = 1000;
const ACTIVITY_INTERVAL_MS = 60_000;

async function recordActivity(room) {
  const nowMs = getNowMs(room);
  if (nowMs - room.activityRecordedAtMs < ACTIVITY_INTERVAL_MS) return;
  const states = [...room.states.values()];
  if (!states.some((state) => nowMs - state.updatedAtMs < ACTIVITY_INTERVAL_MS)) return;
  await recordDriveActivity(room.context, room.driveId);
  room.activityRecordedAtMs = nowMs;
}

async function runTick(room) {
  await waitUntilCurrent(room);
  announceParticipants(room);
  broadcastChangedPositions(room);
  relayChangedStates(room);
  if (getNowMs(room) < room.nextSyncAtMs) return;
  room.nextSyncAtMs = getNowMs(room) + SYNC_INTERVAL_MS;
  await syncRoom(room);
  await saveChangedStates(room);
  await recordActivity(room);
}

/**
 * Runs the periodic work of `room`, and calls `onIdle` once it has no connection and nothing
 * unsaved. Each room has its own timer, so that broadcasts spread over the second.
 */
export function startRoomTimer(room, onIdle) {
  // After a restart all rooms open at once; reading at once too would exhaust the pool.
  room.nextSyncAtMs = getNowMs(room) + Math.random() * SYNC_INTERVAL_MS;
  return setInterval(async () => {
    if (room.connectionCount === 0 && room.unsavedIds.size === 0) {
      onIdle();
      return;
    }
    try {
      await runTick(room);
    } catch (error) {
      room.context.logger.warn({ error, driveId: room.driveId }, 'A room tick failed');
    }
  }, TICK_INTERVAL_MS);
}
