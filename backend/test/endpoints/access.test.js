import pg from 'pg';
import { createExpressApp } from '../../src/api/expressApp.js';
import { CLIENT_EVENT_HANDLERS } from '../../src/realtime/clientEvents.js';
import { startDrive } from '../../src/services/driveLifecycle.js';
import { requestEmailCode } from '../support/signIn.js';
import { closeClients, connectClient } from '../support/sockets.js';
import { ENDPOINT_STATUSES, ENDPOINTS, ROLES, SOCKET_EVENT_STATUSES } from './accessTable.js';
import { createFixture, PRIVATE_TEXT, setUpEndpointServer } from './fixture.js';
import { createSamplePayload, createSampleRequest, sendRequest } from './sampleRequests.js';

// It serves static files, and only after `npm run build`.
const WEB_PLANNER_ENDPOINT = 'GET /app{/*screenPath}';
const STATELESS_ENDPOINT_PATTERNS = [
  /^GET/,
  /^POST \/(billing|conditions|import|roads)/,
  /^POST \/auth\/(email|guest|platform)/,
  /^POST \/directions(\/loop|\/rejoin)?$/,
];

const server = setUpEndpointServer();
let readOnlyFixture;

beforeAll(async () => {
  readOnlyFixture = await createFixture(server);
});

afterEach(closeClients);

function changesFixture(endpoint) {
  return !STATELESS_ENDPOINT_PATTERNS.some((pattern) => pattern.test(endpoint));
}

function sendSample(fixture, role, endpoint) {
  return sendRequest(fixture, role, createSampleRequest(endpoint, fixture));
}

/** The owner goes last, because the owner's request can delete the record. */
async function collectStatuses(getStatus) {
  const statuses = [];
  for (const role of ROLES.toReversed()) statuses.unshift(await getStatus(role));
  return statuses;
}

describe(`endpoints as ${ROLES.join(', ')}`, () => {
  function listEndpoints(router) {
    return router.stack.flatMap(({ route, handle }) => {
      if (!route) return handle.stack ? listEndpoints(handle) : [];
      return Object.keys(route.methods).map((method) => `${method.toUpperCase()} ${route.path}`);
    });
  }

  test('the table lists every endpoint of the server', () => {
    const endpoints = listEndpoints(createExpressApp(server.context).router);

    expect(endpoints.sort()).toEqual([...ENDPOINTS, WEB_PLANNER_ENDPOINT].sort());
  });

  test.each(Object.entries(ENDPOINT_STATUSES))('%s answers %j', async (endpoint, expected) => {
    const fixture = changesFixture(endpoint) ? await createFixture(server) : readOnlyFixture;

    const actual = await collectStatuses(
      async (role) => (await sendSample(fixture, role, endpoint)).status,
    );

    expect(actual).toEqual(expected);
  });

  test("no read shows a stranger the owner's name, id or private records", async () => {
    const { owner } = readOnlyFixture;
    const readEndpoints = ENDPOINTS.filter((endpoint) => endpoint.startsWith('GET'));

    const responses = await Promise.all(
      readEndpoints.map((endpoint) => sendSample(readOnlyFixture, 'stranger', endpoint)),
    );

    const privatePattern = new RegExp([PRIVATE_TEXT, owner.id, owner.email].join('|'));
    expect(responses.filter(({ text }) => privatePattern.test(text))).toEqual([]);
  });

  test.each([
    ['POST /routes', 'privateRoute'],
    ['POST /recordings', 'recording'],
    ['POST /vehicles', 'vehicle'],
  ])("%s with the id of another's record leaves that record alone", async (endpoint, name) => {
    const request = createSampleRequest(endpoint, readOnlyFixture);
    const body = { ...request.body, id: readOnlyFixture[name].id };

    const response = await sendRequest(readOnlyFixture, 'stranger', { ...request, body });

    const ownerList = await sendSample(readOnlyFixture, 'owner', endpoint.replace('POST', 'GET'));
    expect(response.text).not.toContain(PRIVATE_TEXT);
    expect(ownerList.text).toContain(PRIVATE_TEXT);
  });
});

describe(`socket events as ${ROLES.join(', ')}`, () => {
  async function getEventStatus(fixture, role, eventName) {
    try {
      const client = await connectClient(server, fixture[role], fixture.drive);
      const reply = await client.send(eventName, createSamplePayload(eventName));
      return reply.ok ? 200 : reply.error.status;
    } catch (handshakeError) {
      return handshakeError.status;
    }
  }

  test('the table lists every event that a client can emit', () => {
    expect([...CLIENT_EVENT_HANDLERS.keys()]).toEqual(Object.keys(SOCKET_EVENT_STATUSES));
  });

  test.each(Object.entries(SOCKET_EVENT_STATUSES))('%s answers %j', async (eventName, expected) => {
    const fixture = await createFixture(server);
    await startDrive(server.context, fixture.owner, fixture.drive.id);

    const actual = await collectStatuses((role) => getEventStatus(fixture, role, eventName));

    expect(actual).toEqual(expected);
  });
});

describe('an expired subscription', () => {
  const paidEndpoints = ENDPOINTS.filter((endpoint) => ENDPOINT_STATUSES[endpoint].includes(402));

  test.each(paidEndpoints)('is refused %s', async (endpoint) => {
    server.clock.setNow('2099-01-02T00:00:00Z');

    expect((await sendSample(readOnlyFixture, 'owner', endpoint)).status).toBe(402);
  });
});

describe('a repeat with the same idempotency key', () => {
  // The app never queues these two, because they end the session.
  const queuedEndpoints = ENDPOINTS.filter(changesFixture).filter(
    (endpoint) => endpoint !== 'DELETE /me' && endpoint !== 'POST /auth/sign-out',
  );

  /** A checksum of each table but the request counters. */
  async function computeTableChecksums() {
    const { database } = server.context;
    const tables = await database.queryRows(
      "SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'rate_limits'",
    );
    const statements = tables.map(
      ({ tablename }) => `SELECT ${pg.escapeLiteral(tablename)} AS table_name,
        sum(hashtext(stored::text)) AS checksum FROM ${pg.escapeIdentifier(tablename)} stored`,
    );
    return database.queryRows(`${statements.join(' UNION ALL ')} ORDER BY table_name`);
  }

  test.each(queuedEndpoints)('has the outcome of the first %s', async (endpoint) => {
    const fixture = await createFixture(server);
    const role = ROLES.find((_role, index) => ENDPOINT_STATUSES[endpoint][index] < 300);
    const headers = { 'Idempotency-Key': 'queued-write' };
    const request = { ...createSampleRequest(endpoint, fixture), headers };
    const expected = [await sendRequest(fixture, role, request), await computeTableChecksums()];

    const actual = [await sendRequest(fixture, role, request), await computeTableChecksums()];

    expect(actual).toEqual(expected);
  });
});

describe("deleting an attendee's account", () => {
  test.each([
    ['while attending', ['DELETE /me']],
    ['after leaving', ['DELETE /drives/:id/attendance', 'DELETE /me']],
  ])("%s removes the name from the organizer's stored reply", async (_description, endpoints) => {
    const fixture = await createFixture(server);
    const headers = { 'Idempotency-Key': 'queued-write' };
    const request = { ...createSampleRequest('PATCH /drives/:id', fixture), headers };
    await sendRequest(fixture, 'owner', request);

    for (const endpoint of endpoints) await sendSample(fixture, 'attendee', endpoint);

    const { text } = await sendRequest(fixture, 'owner', request);
    expect(JSON.parse(text).goingNames).toEqual([]);
  });

  test('discards the sign-in code of its address', async () => {
    const { client, email } = await server.createUser();
    const code = await requestEmailCode(server, email);

    await client.delete('/me');

    await server.client.post('/auth/email/verify').send({ email, code }).expect(401);
  });
});
