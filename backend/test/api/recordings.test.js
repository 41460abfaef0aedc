import { randomUUID } from 'node:crypto';
import { encodePolyline } from '@cavalcade/core/geometry/polyline';
import { createPageSchema } from '@cavalcade/core/schemas/common';
import { recordingSummarySchema } from '@cavalcade/core/schemas/recording';
import { createPoint } from '@cavalcade/core/test/support/drafts';
import { getRecordingTotals } from '../../src/services/recordingTotals.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
let driver;

beforeEach(async () => {
  driver = await server.createUser();
});

function createBody({ lengthM = 6000, startedAt = '2027-05-10T09:00:00Z', ...overrides } = {}) {
  return {
    title: 'Lake run',
    track: encodePolyline([createPoint(0, 0), createPoint(0, lengthM)]),
    startedAt,
    endedAt: new Date(Date.parse(startedAt) + 600_000).toISOString(),
    ...overrides,
  };
}

async function uploadRecording(options) {
  const response = await driver.client.post('/recordings').send(createBody(options)).expect(201);
  return response.body;
}

async function listRecordings(query) {
  return (await driver.client.get('/recordings').query(query).expect(200)).body;
}

function getTotalsAt(dateTime) {
  server.clock.setNow(dateTime);
  return getRecordingTotals(server.context, driver.id);
}

describe('uploading', () => {
  test('measures the distance from the track', async () => {
    const recording = await uploadRecording({ distanceM: 99_000 });

    expect(recording.distanceM).toBe(6000);
  });

  test('stores a recording once when its upload is repeated', async () => {
    const id = randomUUID();
    await uploadRecording({ id });

    await uploadRecording({ id });

    expect((await listRecordings()).items).toHaveLength(1);
  });

  test.each([
    ['an end before the start', { endedAt: '2027-05-10T08:00:00Z' }, 400],
    ['an unknown time zone', { timeZone: 'Mars/Olympus' }, 400],
    ['a track that is not a polyline', { track: '1 2 3' }, 400],
    ['a track of one point', { track: encodePolyline([createPoint(0, 0)]) }, 422],
    [
      'a latitude over 90',
      { track: encodePolyline([createPoint(0, 0), { lat: 95, lon: 0 }]) },
      422,
    ],
  ])('refuses %s', async (_name, overrides, status) => {
    const response = await driver.client.post('/recordings').send(createBody(overrides));

    expect(response.status).toBe(status);
  });
});

describe('reading', () => {
  test('lists summaries that satisfy the schema', async () => {
    await uploadRecording();

    const page = await listRecordings();

    expect(createPageSchema(recordingSummarySchema.strict()).parse(page).items).toHaveLength(1);
  });

  test('continues a list from its cursor with older recordings', async () => {
    await uploadRecording({ title: 'Older', startedAt: '2027-05-09T09:00:00Z' });
    await uploadRecording({ title: 'Newer' });
    const { nextCursor } = await listRecordings({ limit: 1 });

    const page = await listRecordings({ cursor: nextCursor });

    expect(page.items.map((recording) => recording.title)).toEqual(['Older']);
  });

  test.each(['get', 'patch', 'delete'])('answers %s by another user with 404', async (method) => {
    const { id } = await uploadRecording();
    const stranger = await server.createUser();

    const response = await stranger.client[method](`/recordings/${id}`).send({ title: 'Mine' });

    expect(response.status).toBe(404);
  });

  test('renames a recording', async () => {
    const { id } = await uploadRecording();

    const response = await driver.client.patch(`/recordings/${id}`).send({ title: ' Foliage ' });

    expect(response.body.title).toBe('Foliage');
  });
});

describe('streak', () => {
  test('counts two drives on one day once', async () => {
    await uploadRecording();
    await uploadRecording({ startedAt: '2027-05-10T15:00:00Z' });

    expect(await getTotalsAt('2027-05-10T20:00:00Z')).toEqual({
      streakDays: 1,
      lastDriveDate: '2027-05-10',
      totalDistanceM: 12_000,
      recordingCount: 2,
    });
  });

  test('does not add up drives under 5 km', async () => {
    await uploadRecording({ lengthM: 4990 });
    await uploadRecording({ lengthM: 4990 });

    expect((await getTotalsAt('2027-05-10T20:00:00Z')).streakDays).toBe(0);
  });

  test('does not count a simulated drive', async () => {
    await uploadRecording({ isSimulated: true });

    expect((await getTotalsAt('2027-05-10T20:00:00Z')).streakDays).toBe(0);
  });

  test('credits the local date on which the drive started', async () => {
    await uploadRecording({ startedAt: '2027-05-11T03:55:00Z', timeZone: 'America/New_York' });

    expect((await getTotalsAt('2027-05-11T12:00:00Z')).lastDriveDate).toBe('2027-05-10');
  });

  test('is repaired by a late upload', async () => {
    await uploadRecording({ startedAt: '2027-05-08T09:00:00Z' });
    await uploadRecording({ startedAt: '2027-05-10T09:00:00Z' });

    await uploadRecording({ startedAt: '2027-05-09T09:00:00Z' });

    expect((await getTotalsAt('2027-05-10T20:00:00Z')).streakDays).toBe(3);
  });

  test('loses the day of a deleted recording', async () => {
    const { id } = await uploadRecording();

    await driver.client.delete(`/recordings/${id}`).expect(204);

    expect((await getTotalsAt('2027-05-10T20:00:00Z')).streakDays).toBe(0);
  });
});
