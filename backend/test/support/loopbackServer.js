import { once } from 'node:events';
import { createServer } from 'node:http';

/** Serves `handleRequest` on loopback for the enclosing tests. `url` exists once `beforeAll` has run. */
export function setUpLoopbackServer(handleRequest) {
  const httpServer = createServer(handleRequest);
  const server = { httpServer };
  beforeAll(async () => {
    await once(httpServer.listen(0, '127.0.0.1'), 'listening');
    server.url = `http://127.0.0.1:${httpServer.address().port}`;
  });
  afterAll(async () => {
    httpServer.close().closeAllConnections();
    await once(httpServer, 'close');
  });
  return server;
}
