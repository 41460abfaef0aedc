import { once } from 'node:events';
import { createServer } from 'node:http';
import { Server } from 'socket.io';

/**
 * Starts a Socket.IO server on loopback that holds no rules. It replays `script`, a list of
 * `[eventName, payload]`, to each client that connects, and records what clients emit.
 * A test can replace `script`, set `refusal` to refuse handshakes, or set the `acknowledgement`.
 */
export async function startFakeSocketServer(script) {
  const httpServer = createServer((_request, response) => response.writeHead(404).end());
  const io = new Server(httpServer, { transports: ['websocket'], serveClient: false });
  const received = [];
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');

  const server = {
    url: `http://127.0.0.1:${httpServer.address().port}`,
    script,
    refusal: null,
    acknowledgement: { ok: true },
    isReachable: true,
    handshakes: [],
    getPayloads: (eventName) =>
      received.filter((event) => event.eventName === eventName).map((event) => event.payload),
    replayEvents(events) {
      for (const event of events) io.emit(...event);
    },
    dropConnections: () => io.disconnectSockets(true),
    close: () => io.close(),
  };

  io.use((socket, next) => {
    server.handshakes.push(socket.handshake.auth);
    if (!server.isReachable) socket.conn.close();
    else if (server.refusal) next(Object.assign(new Error('Refused'), { data: server.refusal }));
    else next();
  });
  io.on('connection', (socket) => {
    socket.onAny((eventName, ...eventArguments) => {
      received.push({ eventName, payload: eventArguments[0] });
      eventArguments.find((value) => typeof value === 'function')?.(server.acknowledgement);
    });
    for (const event of server.script) socket.emit(...event);
  });
  return server;
}
