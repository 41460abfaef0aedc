import { randomUUID } from 'node:crypto';
import { decodePositionRow } from '@cavalcade/core/group/positionRows';
import { createPoint } from '@cavalcade/core/test/support/drafts';
import { io } from 'socket.io-client';

const EVENT_TIMEOUT_MS = 15_000;
const openSockets = new Set();

/** A `position` at `routeProgressM` on the northbound part of the test route. */
export function createPosition(routeProgressM, overrides) {
  const point = createPoint(0, routeProgressM);
  return { ...point, speedMps: 20, routeProgressM, routeVersion: 1, ...overrides };
}

export function createReport(progressM, overrides) {
  const point = createPoint(0, progressM);
  return { id: randomUUID(), kind: 'hazard', ...point, progressM, routeVersion: 1, ...overrides };
}

function waitUntil(socket, findResult) {
  return new Promise((resolve, reject) => {
    const error = new Error(`No matching event arrived within ${EVENT_TIMEOUT_MS} ms`);
    const timer = setTimeout(() => reject(error), EVENT_TIMEOUT_MS);
    function checkEvents() {
      const result = findResult();
      if (!result) return;
      clearTimeout(timer);
      socket.offAny(checkEvents);
      resolve(result);
    }
    socket.onAny(checkEvents);
    checkEvents();
  });
}

function createRecordingClient(socket) {
  const events = [];
  socket.onAny((name, payload) => events.push({ name, payload }));

  function getPayloads(eventName) {
    return events.filter((event) => event.name === eventName).map((event) => event.payload);
  }

  /** Every position received for `participantId`; null stands for a removed marker. */
  function getPositions(participantId) {
    return getPayloads('position')
      .flatMap(({ ts, rows }) => rows.map((row) => decodePositionRow(row, ts)))
      .filter((row) => row.participantId === participantId)
      .map((row) => row.position);
  }

  function findParticipant(participantId) {
    return getPayloads('presence')
      .flatMap((presence) => presence.participants)
      .findLast((participant) => participant.participantId === participantId);
  }

  return {
    socket,
    events,
    getPayloads,
    getPositions,
    findParticipant,
    disconnected: new Promise((resolve) => socket.once('disconnect', resolve)),
    send: (eventName, payload) => socket.emitWithAck(eventName, payload),
    /** Resolves once the server has refused an unknown event, and so after every earlier event. */
    flushEvents: () => socket.emitWithAck('flush'),
    waitUntil: (findResult) => waitUntil(socket, findResult),
    waitForEvent: (eventName) => waitUntil(socket, () => getPayloads(eventName)[0]),
    waitForPosition: (participantId) => waitUntil(socket, () => getPositions(participantId)[0]),
  };
}

/**
 * Connects the holder of `token` to `drive` and resolves, after the snapshot, to a client that
 * records every event. Rejects with the server's error if the handshake is refused.
 */
export function connectClient(server, { token }, drive) {
  const socket = io(server.url, {
    transports: ['websocket'],
    auth: { token, driveId: drive.id },
    forceNew: true,
    reconnection: false,
  });
  openSockets.add(socket);
  const client = createRecordingClient(socket);
  return new Promise((resolve, reject) => {
    socket.once('presence', ({ selfId }) => resolve({ ...client, participantId: selfId }));
    socket.once('connect_error', (error) => reject(error.data ?? error));
  });
}

export function closeClients() {
  for (const socket of openSockets) socket.close();
  openSockets.clear();
}
