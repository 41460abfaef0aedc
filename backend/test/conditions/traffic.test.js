import { createDraft, createLeg, createPoint } from '@cavalcade/core/test/support/drafts';
import { selectVolumes } from '../../src/db/traffic.js';
import { importTraffic } from '../../src/importers/traffic/importTraffic.js';
import { setUpTemporaryFiles } from '../support/temporaryFiles.js';
import { setUpTestServer } from '../support/testServer.js';
import { formatStationFile, formatVolumeFile, LAYOUT_YEARS } from './dataFiles.js';

const MONDAY = '2025-09-08';
const NEXT_MONDAY = '2025-09-15';

const server = setUpTestServer();
const createFile = setUpTemporaryFiles();
let subscriber;
let freeUser;

beforeAll(async () => {
  subscriber = await server.createUser({ isSubscriber: true });
  freeUser = await server.createUser();
});
afterEach(async () => {
  await server.context.database.queryRows('DELETE FROM traffic_volumes');
});

/** A Monday with 50 vehicles in each hour but `count` at 08:00. */
function createDay(count, overrides) {
  return { date: MONDAY, counts: Array(24).fill(50).with(8, count), ...overrides };
}

async function importDays(days, { point = createPoint(0, 1000), layoutYear } = {}) {
  const filePaths = [
    await createFile('VT.VOL', formatVolumeFile(days, layoutYear)),
    await createFile('VT.STA', formatStationFile(point, layoutYear)),
  ];
  return importTraffic(server.context, { filePaths });
}

async function listMondayMorningVolumes() {
  const months = await selectVolumes(server.context.database, ['50:A018']);
  return months.map(({ volumes }) => volumes[8]);
}

function requestPopularTimes(user, draft = createDraft()) {
  return user.client.post('/conditions/popular-times').send({ draft });
}

describe('a traffic import', () => {
  test.each([
    ['averages the same weekday', 150, [createDay(100), createDay(200, { date: NEXT_MONDAY })]],
    ['reads a blank as missing', 100, [createDay(100), createDay('', { date: NEXT_MONDAY })]],
    ['adds up lanes', 300, [createDay(100), createDay(200, { lane: 2 })]],
    ['adds up directions', 300, [createDay(100), createDay(200, { direction: 5 })]],
    [
      'does not add a lane to the total of all lanes',
      300,
      [createDay(100), createDay(300, { lane: 0 })],
    ],
    [
      'does not add a direction to the total of both',
      300,
      [createDay(100), createDay(300, { direction: 9 })],
    ],
    [
      'adds up quarter hours',
      400,
      [1, 2, 3, 4].map((timeIncrement) => createDay(100, { timeIncrement })),
    ],
    [
      'leaves an hour unknown that one lane lacks',
      null,
      [createDay(100), createDay('', { lane: 2 })],
    ],
    ['reads whole numbers with a decimal point', 70, [createDay('70.0', { restrictions: '0.0' })]],
    ['reads a thousands separator', 1848, [createDay('1,848')]],
  ])('%s', async (_description, expectedVolume, days) => {
    await importDays(days);

    expect(await listMondayMorningVolumes()).toEqual([expectedVolume]);
  });

  test.each([
    [/^restrictions/, { date: NEXT_MONDAY, restrictions: 2 }],
    [/^no vehicle/, { date: NEXT_MONDAY, counts: Array(24).fill(0) }],
    [/^the date does not exist/, { date: '2025-09-31' }],
    [/^repeats/, {}],
  ])('skips a row with the reason %s', async (expectedReason, overrides) => {
    const { skipped } = await importDays([createDay(100), createDay(5, overrides)]);

    expect(Object.keys(skipped)).toEqual([expect.stringMatching(expectedReason)]);
  });

  test('updates a month that was imported before', async () => {
    await importDays([createDay(100)]);

    await importDays([createDay(120)]);

    expect(await listMondayMorningVolumes()).toEqual([120]);
  });
});

describe('popular times', () => {
  test.each(LAYOUT_YEARS)('come from files in the layout of %i', async (layoutYear) => {
    await importDays([createDay(200)], { layoutYear });

    const { body } = await requestPopularTimes(subscriber);

    expect(body.heatmap[0].slice(7, 10)).toEqual([0.25, 1, 0.25]);
  });

  test.each([
    { distanceM: 100, expected: { status: 'ready', isOnRoute: true } },
    { distanceM: 3000, expected: { status: 'ready', isOnRoute: false } },
    { distanceM: 11_000, expected: { status: 'noData' } },
  ])('are $expected with a station $distanceM m away', async ({ distanceM, expected }) => {
    await importDays([createDay(200)], { point: createPoint(-distanceM, 1000) });

    expect((await requestPopularTimes(subscriber)).body).toMatchObject(expected);
  });

  test('need a subscription where there are counts', async () => {
    await importDays([createDay(200)]);

    expect((await requestPopularTimes(freeUser)).status).toBe(402);
  });

  test('are unavailable without counts before any paywall', async () => {
    expect((await requestPopularTimes(freeUser)).body).toEqual({ status: 'noData' });
  });

  test('are unavailable outside the US before any paywall', async () => {
    const stops = [
      { lat: 42.5, lon: 1.52 },
      { lat: 42.55, lon: 1.53 },
    ];
    const draft = createDraft({ stops, legs: [createLeg(stops)] });

    expect((await requestPopularTimes(freeUser, draft)).body).toEqual({ status: 'outsideUs' });
  });
});
