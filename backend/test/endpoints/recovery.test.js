import { fileURLToPath } from 'node:url';
import pg from 'pg';
import { loadServerConfig } from '../../src/config.js';
import { connectDatabase } from '../../src/db/database.js';
import { migrateDatabase } from '../../src/db/migrations.js';
import { toHttpError } from '../../src/toHttpError.js';
import { setUpLoopbackServer } from '../support/loopbackServer.js';
import { runFailingServer, startProductionServer } from '../support/productionServer.js';
import { holdLocks } from '../support/rowLocks.js';
import { createTestDatabase } from '../support/testDatabase.js';
import { setUpTestServer } from '../support/testServer.js';
import { ENDPOINTS } from './accessTable.js';
import { createFixture } from './fixture.js';
import { createSampleRequest, sendRequest } from './sampleRequests.js';

const server = setUpTestServer({ settings: { LOG_LEVEL: 'silent' } });
let fixture;

function sendAsOwner({ url }, endpoint, overrides) {
  const request = { ...createSampleRequest(endpoint, fixture), ...overrides };
  return sendRequest({ ...fixture, url }, 'owner', request);
}

function sendDrive(target) {
  return sendAsOwner(target, 'POST /drives', { headers: { 'Idempotency-Key': 'second-drive' } });
}

async function countDrives() {
  return JSON.parse((await sendAsOwner(server, 'GET /drives')).text).items.length;
}

// Creating a drive inserts the drive first and its organizer's attendance second.
function blockAttendances() {
  return holdLocks(server.context, 'LOCK TABLE attendances IN SHARE MODE');
}

describe('a write whose database connection is lost halfway', () => {
  let interruptedStatus;

  beforeEach(async () => {
    fixture = await createFixture(server);
    const locks = await blockAttendances();
    const response = sendDrive(server);
    const [processId] = await locks.waitForBlockedConnections();
    await server.context.database.queryRow('SELECT pg_terminate_backend($1)', [processId]);
    interruptedStatus = (await response).status;
    await locks.commit();
  });

  test('asks for a retry', () => {
    expect(interruptedStatus).toBe(503);
  });

  test('is stored once when it is repeated', async () => {
    const countBefore = await countDrives();

    await Promise.all([sendDrive(server), sendDrive(server)]);

    expect(await countDrives()).toBe(countBefore + 1);
  });
});

describe('concurrent requests', () => {
  beforeEach(async () => {
    fixture = await createFixture(server);
  });

  test('all finish when they outnumber the pooled connections', async () => {
    const endpoints = ['POST /share/:shareToken/join', 'POST /approval-requests', 'POST /routes'];
    const repeatedEndpoints = endpoints.flatMap((endpoint) => Array(20).fill(endpoint));

    const responses = await Promise.all(
      repeatedEndpoints.map((endpoint) => sendAsOwner(server, endpoint)),
    );

    expect(responses.filter(({ status }) => status >= 300)).toEqual([]);
  });

  test('cannot delete the route of a drive that is being created', async () => {
    const { body } = createSampleRequest('POST /drives', fixture);
    const locks = await blockAttendances();
    const creation = sendAsOwner(server, 'POST /drives', {
      body: { ...body, routeId: fixture.privateRoute.id },
    });
    await locks.waitForBlockedConnections();

    const deletion = sendAsOwner(server, 'DELETE /routes/:id');
    await locks.waitForBlockedConnections(2);
    await locks.commit();

    expect([(await creation).status, (await deletion).status]).toEqual([201, 409]);
  });

  test('ask for a retry of a write whose account is being deleted', async () => {
    const deletion = 'DELETE FROM users WHERE id = $1';
    const locks = await holdLocks(server.context, deletion, [fixture.owner.id]);

    const response = sendDrive(server);
    await locks.waitForBlockedConnections();
    await locks.commit();

    expect((await response).status).toBe(503);
  });
});

describe('the database counts as unavailable', () => {
  test('when a transaction gets no answer', async () => {
    const { databaseUrl } = server.context.config;
    const database = await connectDatabase(databaseUrl, { queryTimeoutMs: 1000 });
    const locks = await blockAttendances();

    const error = await database
      .runTransaction(() => database.queryRows('DELETE FROM attendances'))
      .catch(toHttpError);

    await Promise.all([locks.commit(), database.close()]);
    expect(error.status).toBe(503);
  });

  test('when its Unix socket is missing', async () => {
    const client = new pg.Client({ host: server.context.config.dataDirectory });

    const error = await client.connect().catch(toHttpError);

    expect(error.status).toBe(503);
  });
});

test('a refused migration is explained in one line', async () => {
  const { database, drop: dropDatabase } = await createTestDatabase();
  await database.queryRows('DELETE FROM migrations');

  const migration = migrateDatabase(database).finally(dropDatabase);

  await expect(migration).rejects.toThrow(/^No migration was applied: .*"users".*$/);
});

describe('starting the server', () => {
  test('without a database fails in one line', async () => {
    const { config } = server.context;
    const databaseUrl = `postgres:///cavalcade?host=${config.dataDirectory}`;

    const result = await runFailingServer({ ...config, databaseUrl });

    const stderr = expect.stringMatching(/^Cannot connect to PostgreSQL .+\n$/);
    expect(result).toEqual({ exitCode: 1, stderr });
  });

  test('names every invalid setting in one line', () => {
    const expected = /^Invalid settings\. DATABASE_URL: must be set; PORT: .+$/;

    expect(() => loadServerConfig({ PORT: 'http' })).toThrow(expected);
  });

  test.each([
    'APPLE_SIGN_IN_KEY_FILE',
    'APP_STORE_ROOT_CERTIFICATE_FILE',
    'PLAY_SERVICE_ACCOUNT_FILE',
  ])('names %s when that is a file of another kind', (name) => {
    const dependentSettings = { APPLE_TEAM_ID: 'TEAM123456', APPLE_SIGN_IN_KEY_ID: 'SIGNINKEY1' };
    const environment = { ...dependentSettings, [name]: fileURLToPath(import.meta.url) };

    expect(() => loadServerConfig(environment)).toThrow(`${name}: must be the path of a readable`);
  });
});

describe('the production server, with failing mail and forecast services', () => {
  const statuses = {};
  let productionServer;
  let privateValues;

  // It echoes each URL in an error page, and sends no SMTP greeting.
  const failingService = setUpLoopbackServer((request, response) => {
    response.writeHead(502).end(request.url);
  });
  failingService.httpServer.setTimeout(500);

  async function sendEverySampleRequest() {
    fixture = await createFixture(server);
    privateValues = [fixture.owner.token, fixture.drive.shareToken, '@example', '-72.'];
    for (const endpoint of ENDPOINTS) {
      statuses[endpoint] = (await sendAsOwner(productionServer, endpoint)).status;
    }
  }

  beforeAll(async () => {
    const { url } = failingService;
    const serviceUrls = { smtpUrl: url.replace('http', 'smtp'), weatherUrl: url };
    productionServer = await startProductionServer({ ...server.context.config, ...serviceUrls });
  });

  beforeAll(sendEverySampleRequest);

  afterAll(() => productionServer.kill());

  test('answers a request for a sign-in code with 503', () => {
    expect(statuses['POST /auth/email/request']).toBe(503);
  });

  test('logs no token, email address or coordinate for any endpoint', () => {
    const { logLines } = productionServer;

    const privateLines = logLines.filter((line) =>
      privateValues.some((value) => line.includes(value)),
    );

    expect(logLines.length).toBeGreaterThan(ENDPOINTS.length);
    expect(privateLines).toEqual([]);
  });

  // This test ends the server, so it is the last.
  test('answers a write in progress before it exits on SIGTERM', async () => {
    fixture = await createFixture(server);
    const locks = await blockAttendances();
    const response = sendDrive(productionServer);
    await locks.waitForBlockedConnections();

    const exitCode = productionServer.kill('SIGTERM');
    await productionServer.waitForLogEntry('Shutting down');
    await locks.commit();

    expect([(await response).status, await exitCode]).toEqual([201, 0]);
  });
});

test('the pool enables TCP keep-alive after 10 s of idle time', () => {
  expect(server.context.database.pool.options).toMatchObject({
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  });
});
