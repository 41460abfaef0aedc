import { reportSchema } from '@cavalcade/core/schemas/live';
import { millisecondsInMinute } from 'date-fns/constants';
import { deleteExpiredReports } from '../../src/services/reports.js';
import { createLiveDrive } from '../support/liveDrive.js';
import { closeClients, connectClient, createPosition, createReport } from '../support/sockets.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
let fixture;
let reporter;
let follower;

beforeEach(async () => {
  fixture = await createLiveDrive(server);
  reporter = await connectClient(server, fixture.first, fixture.drive);
  follower = await connectClient(server, fixture.second, fixture.drive);
});
afterEach(closeClients);

async function listReceivedIds(client) {
  await client.flushEvents();
  return client.getPayloads('report').map((report) => report.id);
}

function connectOrganizer() {
  return connectClient(server, fixture.organizer, fixture.drive);
}

describe('delivery', () => {
  test('acceptance check 10: a hazard report reaches a participant behind', async () => {
    await follower.send('position', createPosition(500));
    const report = createReport(1500);

    reporter.socket.emit('report', report);

    expect(reportSchema.parse(await follower.waitForEvent('report'))).toMatchObject(report);
  });

  test.each([2500, 1500])(
    'acceptance check 10: a report at 1500 m does not reach a participant at %d m',
    async (progressM) => {
      await follower.send('position', createPosition(progressM));

      await reporter.send('report', createReport(1500));

      expect(await listReceivedIds(follower)).toEqual([]);
    },
  );

  test('a participant who does not share still receives it', async () => {
    const { report } = await reporter.send('report', createReport(1500));

    expect(await listReceivedIds(follower)).toEqual([report.id]);
  });

  test('a participant on another route version receives it to filter on the phone', async () => {
    await follower.send('position', createPosition(2500));

    const { report } = await reporter.send('report', createReport(1500, { routeVersion: 2 }));

    expect(await listReceivedIds(follower)).toEqual([report.id]);
  });

  test('a car that drives back behind the report receives it then', async () => {
    await follower.send('position', createPosition(2500));
    const { report } = await reporter.send('report', createReport(1500));

    await follower.send('position', createPosition(1000));
    server.clock.advanceBy(millisecondsInMinute);

    expect(await follower.waitForEvent('report')).toEqual(report);
  });

  test('the sender does not receive it', async () => {
    await reporter.send('report', createReport(1500));

    expect(await listReceivedIds(reporter)).toEqual([]);
  });

  test.each([
    [59, 1],
    [60, 0],
  ])('after %d minutes a latecomer receives %d reports', async (minuteCount, expectedCount) => {
    await reporter.send('report', createReport(1500));
    server.clock.advanceBy(minuteCount * millisecondsInMinute);

    expect(await listReceivedIds(await connectOrganizer())).toHaveLength(expectedCount);
  });
});

describe('one report per 30 s', () => {
  test('holds across the sockets of one person', async () => {
    const otherSocket = await connectClient(server, fixture.first, fixture.drive);

    const replies = await Promise.all(
      [reporter, otherSocket].map((client) => client.send('report', createReport(1500))),
    );

    expect(replies.map((reply) => reply.error?.code).sort()).toEqual(['rateLimited', undefined]);
  });

  test('admits the next report after 30 s', async () => {
    await reporter.send('report', createReport(1500));
    server.clock.advanceBy(30_000);

    await reporter.send('report', createReport(2000));

    expect(await listReceivedIds(follower)).toHaveLength(2);
  });

  test('acknowledges a repeat of a stored report', async () => {
    const report = createReport(1500);
    const firstReply = await reporter.send('report', report);

    expect(await reporter.send('report', report)).toEqual(firstReply);
  });

  test('delivers a repeated report once', async () => {
    const report = createReport(1500);

    await reporter.send('report', report);
    await reporter.send('report', report);

    expect(await listReceivedIds(follower)).toEqual([report.id]);
  });

  test("refuses the id of another person's report", async () => {
    const report = createReport(1500);
    await reporter.send('report', report);

    expect((await follower.send('report', report)).error.status).toBe(409);
  });
});

describe('expiry', () => {
  test('a queued report keeps the age that it had', async () => {
    await reporter.send('report', createReport(1500, { ageS: 50 * 60 }));
    server.clock.advanceBy(10 * millisecondsInMinute);

    expect(await listReceivedIds(await connectOrganizer())).toEqual([]);
  });

  test('a report queued for 60 minutes is refused', async () => {
    const reply = await reporter.send('report', createReport(1500, { ageS: 3600 }));

    expect(reply.error.code).toBe('reportExpired');
  });

  test('maintenance deletes expired reports', async () => {
    const { report } = await reporter.send('report', createReport(1500));
    server.clock.advanceBy(60 * millisecondsInMinute);

    await deleteExpiredReports(server.context);

    const query = 'SELECT id FROM reports WHERE id = $1';
    expect(await server.context.database.queryRows(query, [report.id])).toEqual([]);
  });
});

describe('solo drivers', () => {
  function getPath() {
    return `/routes/${fixture.drive.routeId}/reports`;
  }

  test('a report is listed for other drivers of the route', async () => {
    const report = createReport(1500);
    await fixture.first.client.post(getPath()).send(report).expect(201);

    const { body } = await fixture.organizer.client.get(getPath()).expect(200);

    expect(body.items.map((item) => reportSchema.parse(item))).toMatchObject([report]);
  });

  test("a drive's report is not listed", async () => {
    await reporter.send('report', createReport(1500));

    const { body } = await fixture.organizer.client.get(getPath()).expect(200);

    expect(body.items).toEqual([]);
  });

  test('the limit is shared with the socket', async () => {
    await reporter.send('report', createReport(1500));

    const response = await fixture.first.client.post(getPath()).send(createReport(1600));

    expect(response.status).toBe(429);
  });

  test.each(['get', 'post'])('%s by a stranger is answered with 404', async (method) => {
    const stranger = await server.createUser();

    const response = await stranger.client[method](getPath()).send(createReport(1500));

    expect(response.status).toBe(404);
  });
});
