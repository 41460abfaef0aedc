import { RateLimiterMemory } from 'rate-limiter-flexible';
import { handleClientEvent } from './clientEvents.js';
import { registerParticipant } from './participantStates.js';
import { waitUntilCurrent } from './room.js';
import { syncRoom } from './roomSync.js';
import { emitSnapshot } from './snapshot.js';
import { describeSocketError } from './socketErrors.js';

const MAX_SOCKETS_PER_PARTICIPANT = 5;
const FLOOD_LIMIT = { points: 200, duration: 10 };
// Every event but `position` queries the database, so it costs more of the limit.
const POSITION_POINTS = 1;
const QUERY_POINTS = 5;

// A phone that changes networks leaves stale sockets open, so the oldest one is closed.
function disconnectSurplusSocket(room, participantId) {
  const sockets = [...room.sockets].filter((other) => other.data.participantId === participantId);
  if (sockets.length >= MAX_SOCKETS_PER_PARTICIPANT) sockets[0].disconnect(true);
}

/** Adds `socket` to `room` and sends the snapshot. Resolves to whether it was added. */
async function joinRoom(room, socket) {
  const { participantId } = socket.data;
  await waitUntilCurrent(room);
  if (!room.attendees.has(participantId)) {
    // A new attendee changes nothing for the others, so their deliveries go on during this read.
    await syncRoom(room);
    await waitUntilCurrent(room);
  }
  if (!socket.connected || !room.attendees.has(participantId)) {
    socket.conn.close();
    return false;
  }
  disconnectSurplusSocket(room, participantId);
  registerParticipant(room, participantId);
  room.sockets.add(socket);
  socket.join(room.driveId);
  emitSnapshot(room, socket);
  return true;
}

async function answerEvent(room, socket, eventName, eventArguments) {
  const acknowledge = eventArguments.find((value) => typeof value === 'function');
  await waitUntilCurrent(room);
  if (!room.states.has(socket.data.participantId)) return;
  try {
    const result = await handleClientEvent(room, socket.data, eventName, eventArguments[0]);
    acknowledge?.({ ok: true, ...result });
  } catch (cause) {
    const error = describeSocketError(room.context, cause);
    if (acknowledge) acknowledge({ ok: false, error });
    else socket.emit('refused', { eventName, error });
  }
}

/** The listener of Socket.IO's `connection` event, which follows an accepted handshake. */
export function createConnectionHandler(rooms) {
  const floodLimiter = new RateLimiterMemory(FLOOD_LIMIT);

  function consumePoints(socket, points) {
    return floodLimiter.consume(socket.data.participantId, points).then(
      () => true,
      () => false,
    );
  }

  return function handleConnection(socket) {
    const room = rooms.openRoom(socket.data.driveId);
    room.connectionCount += 1;
    socket.on('disconnect', () => {
      room.connectionCount -= 1;
      room.sockets.delete(socket);
    });

    const joinPromise = joinRoom(room, socket);
    socket.onAny(async (eventName, ...eventArguments) => {
      const points = eventName === 'position' ? POSITION_POINTS : QUERY_POINTS;
      if (!(await consumePoints(socket, points))) socket.disconnect(true);
      else if (await joinPromise) await answerEvent(room, socket, eventName, eventArguments);
    });
  };
}
