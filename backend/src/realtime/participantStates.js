import { detectStandstill } from '@cavalcade/core/group/stoppedCars';
import { saveParticipantStates } from '../services/liveDrives.js';
import { broadcastPositions } from './positions.js';
import { broadcastPresence } from './presence.js';
import { getNowMs } from './room.js';

// Each announcement is one message to every socket, so a larger room batches them once a tick.
const MAX_UNBATCHED_SOCKET_COUNT = 30;

/** Empties the set `participantIds` and returns the states that it named. */
function takeStates(room, participantIds) {
  const states = [...participantIds].flatMap((id) => room.states.get(id) ?? []);
  participantIds.clear();
  return states;
}

/** Broadcasts who has connected, left or returned since the previous call. */
export function announceParticipants(room) {
  const changedIds = takeStates(room, room.unannouncedIds).map((state) => state.participantId);
  broadcastPresence(room, changedIds);
}

/**
 * Merges `states` from a socket, another server or the database into `room`. The newest state of
 * a participant wins, so the order in which they arrive does not matter.
 */
export function mergeStates(room, states) {
  const withdrawnStates = [];
  for (const state of states) {
    const { participantId } = state;
    const previous = room.states.get(participantId);
    if (!room.attendees.has(participantId)) continue;
    if (previous && previous.updatedAtMs >= state.updatedAtMs) continue;
    room.states.set(participantId, state);
    if (previous?.hasLeft !== state.hasLeft) room.unannouncedIds.add(participantId);
    if (state.position) room.unsentIds.add(participantId);
    else if (previous?.position) withdrawnStates.push(state);
  }
  if (room.sockets.size <= MAX_UNBATCHED_SOCKET_COUNT) announceParticipants(room);
  broadcastPositions(room, withdrawnStates);
}

/** Passes the changes from this server's sockets to the other servers. */
export function relayChangedStates(room) {
  const states = takeStates(room, room.unrelayedIds);
  if (states.length > 0) room.io.serverSideEmit('states', room.driveId, states);
}

/** Stores the changes from this server's sockets. After a failure the next call retries them. */
export async function saveChangedStates(room) {
  const states = takeStates(room, room.unsavedIds);
  if (states.length === 0) return;
  try {
    await saveParticipantStates(room.context, room.driveId, states);
  } catch (error) {
    for (const state of states) room.unsavedIds.add(state.participantId);
    room.context.logger.warn({ error, driveId: room.driveId }, 'Saving positions failed');
  }
}

async function commitState(room, state) {
  const previous = room.states.get(state.participantId);
  mergeStates(room, [state]);
  room.unrelayedIds.add(state.participantId);
  room.unsavedIds.add(state.participantId);
  // Movement is relayed and stored in batches; any other change takes effect everywhere at once.
  if (previous?.position && state.position) return;
  relayChangedStates(room);
  await saveChangedStates(room);
}

function updateState(room, participantId, changes) {
  const previous = room.states.get(participantId);
  const updatedAtMs = Math.max(getNowMs(room), previous.updatedAtMs + 1);
  return commitState(room, { ...previous, ...changes, updatedAtMs });
}

/** Announces a participant on their first connection. A reconnection costs the others nothing. */
export async function registerParticipant(room, participantId) {
  if (room.states.has(participantId)) return;
  await commitState(room, { participantId, position: null, hasLeft: false, updatedAtMs: 0 });
}

export function sharePosition(room, participantId, { routeProgressM, ...fields }) {
  const anchor = room.states.get(participantId).position?.anchor;
  const standstill = detectStandstill(anchor, fields, getNowMs(room));
  const position = { ...fields, progressM: routeProgressM, ...standstill };
  return updateState(room, participantId, { position, hasLeft: false });
}

export function stopSharing(room, participantId) {
  return updateState(room, participantId, { position: null });
}

export function leaveDrive(room, participantId) {
  return updateState(room, participantId, { position: null, hasLeft: true });
}
