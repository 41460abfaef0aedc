import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import supertest from 'supertest';
import { createApp } from '../../src/app.js';
import { loadServerConfig } from '../../src/config.js';
import { createIntegrations } from '../../src/integrations/integrations.js';
import { createSession } from '../../src/services/sessions.js';
import { startSmtpInbox } from './smtpInbox.js';
import { createTestClock } from './testClock.js';
import { createTestDatabase } from './testDatabase.js';

export const PUBLIC_URL = 'https://cavalcade.test';
const SUBSCRIPTION_EXPIRY = '2099-01-01T00:00:00Z';

/** A supertest agent for the server at `url` that sends `token` as its bearer token. */
export function createClient(url, token) {
  const agent = supertest.agent(url);
  return token ? agent.auth(token, { type: 'bearer' }) : agent;
}

async function createUser(context, url, options = {}) {
  const { displayName = 'Alex', email = `${randomUUID()}@example.test`, isSubscriber } = options;
  const { id } = await context.database.queryRow(
    `INSERT INTO users (email, display_name, auth_provider, subscription_expires_at)
     VALUES ($1, $2, 'email', $3) RETURNING id`,
    [email, displayName, isSubscriber ? SUBSCRIPTION_EXPIRY : null],
  );
  const token = await createSession(context, { userId: id });
  return { id, email, displayName, token, client: createClient(url, token) };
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
