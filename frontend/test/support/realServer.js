import { fork } from 'node:child_process';
import { EventEmitter, once } from 'node:events';
import { join } from 'node:path';

const SERVER_SCRIPT = join(__dirname, '../../../backend/test/support/remoteTestServer.js');

async function sendRequest(url, { method, body, token }) {
  const response = await globalThis.nodeFetch(url, {
    method,
    body: body && JSON.stringify(body),
    headers: {
      'Content-Type': 'application/json',
      ...(token && { Authorization: `Bearer ${token}` }),
    },
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${url} answered ${response.status}: ${text}`);
  return text ? JSON.parse(text) : null;
}

/** A client that prepares data through the API. Each method resolves to the reply or throws. */
export function createTestClient(serverUrl, token) {
  const createMethod = (method) => (path, body) =>
    sendRequest(serverUrl + path, { method, body, token });
  return {
    get: createMethod('GET'),
    post: createMethod('POST'),
    put: createMethod('PUT'),
    patch: createMethod('PATCH'),
    delete: createMethod('DELETE'),
  };
}

function connectToProcess(child) {
  const replies = new EventEmitter();
  let callCount = 0;
  child.on('message', (reply) => replies.emit(reply.callId, reply));
  return async function callProcess(command, ...args) {
    const callId = String(++callCount);
    child.send({ callId, command, args });
    const [{ resultJson, errorStack }] = await once(replies, callId);
    if (errorStack) throw new Error(errorStack);
    return JSON.parse(resultJson);
  };
}

/**
 * Runs the real server on its own PostgreSQL database, in a child process, for the enclosing test
 * file. `hasRegion` imports the test region and `settings` adds environment variables.
 */
export function setUpRealServer(options = {}) {
  const server = {};
  let child;
  let callProcess;

  beforeAll(async () => {
    child = fork(SERVER_SCRIPT, { execArgv: [] });
    callProcess = connectToProcess(child);
    server.url = await callProcess('startServer', options);
    server.client = createTestClient(server.url);
  });
  afterEach(() => callProcess('resetClock'));
  afterAll(async () => {
    child.disconnect();
    await once(child, 'exit');
  });

  server.createUser = async (userOptions) => {
    const user = await callProcess('createUser', userOptions ?? {});
    return { ...user, client: createTestClient(server.url, user.token) };
  };
  server.findLatestCode = (email) => callProcess('findLatestCode', email);
  server.setNow = (dateTime) => callProcess('setNow', dateTime);
  /** Calls `exportName(context, ...args)` of the module at `modulePath` inside backend/. */
  server.callBackend = (modulePath, exportName, ...args) =>
    callProcess('callBackend', modulePath, exportName, args);
  return server;
}
