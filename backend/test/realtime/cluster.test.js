import { SYNC_INTERVAL_MS } from '../../src/realtime/roomTicks.js';
import { renameStop, updateAttendee } from '../support/drives.js';
import { startProductionServer } from '../support/productionServer.js';
import { createLiveDrive } from '../support/liveDrive.js';
import { closeClients, connectClient, createPosition, createReport } from '../support/sockets.js';
import { runAdminStatement } from '../support/testDatabase.js';
import { setUpTestServer } from '../support/testServer.js';

const TERMINATION_TIMEOUT_MS = 5000;
const server = setUpTestServer();
let otherServer;
let fixture;
let local;
let remote;

beforeEach(async () => {
  otherServer ??= await startProductionServer(server.context.config);
  fixture = await createLiveDrive(server);
  local = await connectClient(server, fixture.first, fixture.drive);
  remote = await connectClient(otherServer, fixture.second, fixture.drive);
});
afterEach(closeClients);
afterAll(() => otherServer?.kill());

async function killOtherServer() {
  await otherServer.kill();
  otherServer = null;
}

/** Ends every connection of both servers, as a restart of PostgreSQL does. */
function terminateConnections() {
  const databaseName = new URL(server.context.config.databaseUrl).pathname.slice(1);
  return runAdminStatement(
    `SELECT pg_terminate_backend(pid, $2) FROM pg_stat_activity
     WHERE datname = $1 AND usename = current_user`,
    [databaseName, TERMINATION_TIMEOUT_MS],
  );
}

describe('two servers', () => {
  test('a position crosses servers', async () => {
    remote.socket.emit('position', createPosition(1500));

    expect(await local.waitForPosition(remote.participantId)).toMatchObject({ progressM: 1500 });
  });

  test('switching sharing off crosses servers', async () => {
    await remote.send('position', createPosition(1500));
    await local.waitForPosition(remote.participantId);

    await remote.send('sharing:stop');

    await local.waitUntil(() => local.getPositions(remote.participantId).length === 2);
    expect(local.getPositions(remote.participantId).at(-1)).toBeNull();
  });

  test('a report crosses servers', async () => {
    const { report } = await local.send('report', createReport(1500));

    expect(await remote.waitForEvent('report')).toEqual(report);
  });

  test('the report limit holds across servers', async () => {
    const sameDriver = await connectClient(otherServer, fixture.first, fixture.drive);
    await local.send('report', createReport(1500));

    const reply = await sameDriver.send('report', createReport(1600));

    expect(reply.error.code).toBe('rateLimited');
  });

  test('a route edit crosses servers', async () => {
    await renameStop(fixture.organizer, fixture.drive, 'Summit');

    expect(await remote.waitForEvent('route:updated')).toMatchObject({ version: 2 });
  });

  test('a removal disconnects the attendee from the other server', async () => {
    const { drive, organizer, second } = fixture;

    await updateAttendee(drive, { organizer, attendee: second }, { isRemoved: true });

    expect(await remote.disconnected).toBe('io server disconnect');
  });
});

describe('after the database has dropped every connection', () => {
  test('an earlier report reaches a latecomer', async () => {
    const { report } = await remote.send('report', createReport(1500));
    await local.waitForEvent('report');

    await terminateConnections();

    const latecomer = await connectClient(server, fixture.organizer, fixture.drive);
    expect(await latecomer.waitForEvent('report')).toEqual(report);
  });

  test('a report whose notification was lost still crosses servers', async () => {
    await terminateConnections();

    const { report } = await remote.send('report', createReport(1500));
    server.clock.advanceBy(SYNC_INTERVAL_MS);

    expect(await local.waitForEvent('report')).toEqual(report);
  });
});

test('an acknowledged report survives a SIGKILL of the only server that received it', async () => {
  const { drive, first, second } = await createLiveDrive(server);
  const reporter = await connectClient(otherServer, first, drive);
  const { report } = await reporter.send('report', createReport(1500));

  await killOtherServer();

  const follower = await connectClient(server, second, drive);
  expect(follower.getPayloads('report')).toEqual([report]);
});
