import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import supertest from 'supertest';
import { createApp } from '../../src/app.js';
import { loadServerConfig } from '../../src/config.js';
import { createIntegrations } from '../../src/integrations/integrations.js';
import { startSmtpInbox } from './smtpInbox.js';
import { createTestClock } from './testClock.js';
import { createTestDatabase } from './testDatabase.js';
import { insertTestUser } from './testUsers.js';

export const PUBLIC_URL = 'https://cavalcade.test';

/** A supertest agent for the server at `url` that sends `token` as its bearer token. */
export function createClient(url, token) {
  const agent = supertest.agent(url);
  return token ? agent.auth(token, { type: 'bearer' }) : agent;
}

async function createUser(context, url, options) {
  const user = await insertTestUser(context, options);
  return { ...user, client: createClient(url, user.token) };
}

/**
 * Starts the real server on loopback with its own database, data directory and SMTP inbox.
 * `settings` adds environment variables and `integrations` replaces real integrations.
 */
export async function startTestServer({ settings, integrations } = {}) {
  const { url: databaseUrl, database, drop: dropDatabase } = await createTestDatabase();
  const inbox = await startSmtpInbox();
  const clock = createTestClock();
  const config = loadServerConfig({
    DATABASE_URL: databaseUrl,
    DATA_DIRECTORY: await mkdtemp(join(tmpdir(), 'cavalcade-')),
    PORT: '0',
    PUBLIC_URL,
    SMTP_URL: inbox.url,
    MAIL_FROM: 'Cavalcade <hello@cavalcade.test>',
    LOG_LEVEL: 'error',
    WORKER_COUNT: '1',
    ...settings,
  });
  const app = await createApp({
    config,
    database,
    integrations: { ...createIntegrations(config), clock, ...integrations },
  });
  const url = `http://127.0.0.1:${await app.listen()}`;

  async function closeServer() {
    await app.close();
    await inbox.close();
    await dropDatabase();
    await rm(config.dataDirectory, { recursive: true });
  }

  return {
    url,
    context: app.context,
    clock,
    inbox,
    client: createClient(url),
    createUser: (options) => createUser(app.context, url, options),
    close: closeServer,
  };
}

/** Runs one test server for the enclosing test file. Its fields exist once `beforeAll` has run. */
export function setUpTestServer(options) {
  const server = {};
  beforeAll(async () => {
    Object.assign(server, await startTestServer(options));
  });
  afterEach(() => server.clock.reset());
  afterAll(() => server.close());
  return server;
}
