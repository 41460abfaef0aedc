import { ApiError, SLOW_CALL_MS } from '../apiClient';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 15_000;
// The server pings every 25 s, so a longer silence means that the connection is dead.
const SILENCE_TIMEOUT_MS = 30_000;

// The jitter keeps a whole group from reconnecting in the same second after a server restart.
function getRetryDelayMs(failureCount) {
  const delayMs = Math.min(MAX_RETRY_DELAY_MS, FIRST_RETRY_DELAY_MS * 2 ** failureCount);
  return delayMs * (0.5 + Math.random() / 2);
}

function createNetworkError(message) {
  return new ApiError({ status: 0, code: 'network', message });
}

/**
 * The connection to the room of `driveId`. Android pauses JavaScript timers in the background, so
 * reconnection and the detection of a dead connection run in `handleTick`, not in Socket.IO.
 * `onRefusal({ code })` is final: the server has closed the drive to this user.
 */
export function createDriveSocket(services, driveId, { onEvent, onLoss, onRefusal }) {
  let socket = null;
  let failureCount = 0;
  let retryAtMs = 0;
  let lastPacketAtMs = 0;

  function releaseSocket() {
    socket?.off().offAny().close();
    socket = null;
  }

  function closeSocket() {
    releaseSocket();
    retryAtMs = Infinity;
  }

  function handleLoss() {
    releaseSocket();
    retryAtMs = Date.now() + getRetryDelayMs(failureCount);
    failureCount += 1;
    onLoss();
  }

  function handleRefusal(refusal, token) {
    closeSocket();
    if (refusal.status === 401) services.session.expireToken(token);
    onRefusal(refusal);
  }

  function recordPacket() {
    lastPacketAtMs = Date.now();
    failureCount = 0;
    services.connection.reportReachability(true);
  }

  function openSocket() {
    const token = services.session.getToken(driveId);
    lastPacketAtMs = Date.now();
    socket = services.connectSocket(services.apiUrl, {
      transports: ['websocket'],
      auth: { token, driveId },
      forceNew: true,
      reconnection: false,
    });
    socket.io.on('ping', recordPacket);
    socket.onAny(recordPacket).onAny(onEvent);
    socket.on('disconnect', handleLoss);
    socket.on('connect_error', (error) => {
      if (error.data) handleRefusal(error.data, token);
      else handleLoss();
    });
  }

  function handleTick() {
    if (socket && Date.now() - lastPacketAtMs > SILENCE_TIMEOUT_MS) handleLoss();
    if (!socket && Date.now() >= retryAtMs) openSocket();
  }

  function reconnectNow() {
    if (retryAtMs === Infinity) return;
    releaseSocket();
    openSocket();
  }

  /** Resolves to the acknowledgement of `eventName`, or rejects with an `ApiError`. */
  async function sendRequest(eventName, payload) {
    if (!socket?.connected) throw createNetworkError(`Cannot send ${eventName} while disconnected`);
    const reply = await socket
      .timeout(SLOW_CALL_MS)
      .emitWithAck(eventName, payload)
      .catch((error) => Promise.reject(createNetworkError(error.message)));
    if (!reply.ok) throw new ApiError(reply.error);
    return reply;
  }

  openSocket();
  return {
    handleTick,
    reconnectNow,
    sendRequest,
    // A buffered position would arrive late and be stamped as fresh.
    sendPosition: (position) => socket?.volatile.emit('position', position),
    close: closeSocket,
  };
}
