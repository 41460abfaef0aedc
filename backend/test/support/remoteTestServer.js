// A test server that the app's tests control over IPC. They run under the React Native preset,
// which cannot load the server's modules.
import { startTestServer } from './testServer.js';

let server;

const commands = {
  async startServer({ hasRegion, settings }) {
    server = await startTestServer({ settings });
    if (hasRegion) await commands.callBackend('test/support/testRegion.js', 'importTestRegion', []);
    return server.url;
  },
  async createUser(options) {
    const { client, ...user } = await server.createUser(options);
    return user;
  },
  async callBackend(modulePath, exportName, args) {
    const module = await import(`../../${modulePath}`);
    return module[exportName](server.context, ...args);
  },
  findLatestCode: (email) => server.inbox.findLatestCode(email),
  setNow: (dateTime) => server.clock.setNow(dateTime),
  resetClock: () => server.clock.reset(),
};

process.on('message', async ({ callId, command, args }) => {
  try {
    const result = await commands[command](...args);
    process.send({ callId, resultJson: JSON.stringify(result ?? null) });
  } catch (error) {
    process.send({ callId, errorStack: error.stack });
  }
});

process.on('disconnect', () => server?.close());
