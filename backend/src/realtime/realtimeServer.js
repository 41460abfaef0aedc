import { Server } from 'socket.io';
import { subscribeToChanges } from './cluster.js';
import { createConnectionHandler } from './connection.js';
import { createHandshakeMiddleware } from './handshake.js';
import { createPostgresAdapter } from './postgresAdapter.js';
import { createRoomRegistry } from './roomRegistry.js';

const MAX_MESSAGE_BYTES = 4096;

/** Serves Socket.IO on `httpServer`, with one room for each drive. */
export function startRealtimeServer(context, httpServer) {
  const io = new Server(httpServer, {
    // Without HTTP long-polling, several servers need no sticky sessions.
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_MESSAGE_BYTES,
    adapter: createPostgresAdapter(context),
  });
  const rooms = createRoomRegistry(context, io);
  subscribeToChanges(context, io, rooms);
  io.use(createHandshakeMiddleware(context));
  io.on('connection', createConnectionHandler(rooms));

  async function closeRealtimeServer() {
    await Promise.all([io.close(), rooms.close()]);
  }

  return { close: closeRealtimeServer };
}
