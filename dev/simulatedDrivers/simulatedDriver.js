import { randomUUID } from 'node:crypto';
import { clampValue } from '@cavalcade/core/geometry/clamp';
import { decodeLine, getPointAt } from '@cavalcade/core/geometry/line';
import { POSITION_INTERVAL_MS } from '@cavalcade/core/schemas/live';
import { io } from 'socket.io-client';

export const SIMULATED_SPEED_MPS = 18;

/**
 * Connects the attendee who holds `token` to `driveId` over a real socket. Every 3 s it shares the
 * point of `route` at `getProgressM()`.
 */
export async function startSimulatedDriver({ url, token, driveId, route, getProgressM }) {
  const line = decodeLine(route.geometry);
  const socket = io(url, { transports: ['websocket'], auth: { token, driveId }, forceNew: true });
  const { selfId } = await new Promise((resolve, reject) => {
    socket.once('presence', resolve);
    socket.once('connect_error', reject);
  });

  function getLocation() {
    const progressM = clampValue(getProgressM(), 0, line.lengthM);
    return { ...getPointAt(line, progressM), progressM, routeVersion: route.version };
  }

  function sendPosition() {
    const { progressM, ...fields } = getLocation();
    const position = { ...fields, speedMps: SIMULATED_SPEED_MPS, routeProgressM: progressM };
    socket.volatile.emit('position', position);
  }

  sendPosition();
  const timer = setInterval(sendPosition, POSITION_INTERVAL_MS);
  return {
    socket,
    participantId: selfId,
    sendReport: (kind, id = randomUUID()) =>
      socket.emitWithAck('report', { id, kind, ...getLocation() }),
    stop() {
      clearInterval(timer);
      socket.close();
    },
  };
}
