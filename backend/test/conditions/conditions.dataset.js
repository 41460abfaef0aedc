import { readFile } from 'node:fs/promises';
import { getDistanceM } from '@cavalcade/core/geometry/distance';
import { decodeLine, getPointAt } from '@cavalcade/core/geometry/line';
import { parse } from 'csv-parse/sync';
import { importCoverage } from '../../src/importers/coverage/importCoverage.js';
import { importTraffic } from '../../src/importers/traffic/importTraffic.js';
import { getDatasetPath } from '../support/datasets.js';
import { importRealGraph, VERMONT } from '../support/realRegions.js';
import { setUpTemporaryFiles } from '../support/temporaryFiles.js';
import { setUpTestServer } from '../support/testServer.js';
import { formatFccFile, formatStationFile, formatVolumeFile, LAYOUT_YEARS } from './dataFiles.js';

const STOWE = { lat: 44.4654, lon: -72.6874 };
const JEFFERSONVILLE = { lat: 44.6437, lon: -72.829 };
const SMUGGLERS_NOTCH = { lat: 44.5553, lon: -72.7957 };
const HOLE_RADIUS_M = 3000;

const server = setUpTestServer();
const createFile = setUpTemporaryFiles();
let user;

beforeAll(async () => {
  await importRealGraph(server.context, VERMONT);
  user = await server.createUser({ isSubscriber: true });
});

async function planNotchRoute() {
  const request = { mode: 'shortest', stops: [STOWE, JEFFERSONVILLE] };
  return (await user.client.post('/directions').send(request).expect(200)).body;
}

/** The I-94 counts as `{ date, counts }`, with a blank for each hour that the sample lacks. */
async function readInterstateDays() {
  const content = await readFile(getDatasetPath('samples/i94-hourly-volume-2017.csv'));
  const countsByDate = new Map();
  for (const row of parse(content, { columns: true })) {
    const [date, time] = row.date_time.split(' ');
    if (!countsByDate.has(date)) countsByDate.set(date, Array(24).fill(''));
    countsByDate.get(date)[Number.parseInt(time, 10)] = row.traffic_volume;
  }
  return [...countsByDate].map(([date, counts]) => ({ date, counts }));
}

function findPeakHour(levels, startHour, endHour) {
  return levels.indexOf(Math.max(...levels.slice(startHour, endHour)));
}

test('every row of the tower sample imports', async () => {
  const filePaths = [getDatasetPath('samples/opencellid-sample.csv')];

  const summary = await importCoverage(server.context, { filePaths });

  expect(summary).toMatchObject({ importedCount: 999, skippedCount: 0 });
});

test('every row of the Vermont station list imports', async () => {
  const filePaths = [getDatasetPath('samples/tmas-stations-vermont.csv')];

  const summary = await importTraffic(server.context, { filePaths });

  expect(summary).toMatchObject({ importedCount: 215, skippedCount: 0 });
});

test('a hole over Smugglers’ Notch gives one gap from rim to rim', async () => {
  const getNotchDistanceM = (point) => getDistanceM(point, SMUGGLERS_NOTCH);
  const content = formatFccFile(
    SMUGGLERS_NOTCH,
    20_000,
    (point) => getNotchDistanceM(point) < HOLE_RADIUS_M,
  );
  await importCoverage(server.context, { filePaths: [await createFile('vermont.csv', content)] });

  const { geometry, coverageGaps } = await planNotchRoute();

  const endDistancesM = coverageGaps
    .flatMap((gap) => [gap.startM, gap.endM])
    .map((progressM) => getNotchDistanceM(getPointAt(decodeLine(geometry), progressM)));
  expect(endDistancesM).toEqual(Array(2).fill(expect.closeTo(HOLE_RADIUS_M, -3)));
});

test.each(LAYOUT_YEARS)(
  'I-94 in the layout of %i has both rush hours on each weekday',
  async (layoutYear) => {
    await server.context.database.queryRows('DELETE FROM traffic_volumes');
    const filePaths = [
      await createFile('MN.STA', formatStationFile(SMUGGLERS_NOTCH, layoutYear)),
      await createFile('MN.VOL', formatVolumeFile(await readInterstateDays(), layoutYear)),
    ];
    await importTraffic(server.context, { filePaths });
    const draft = await planNotchRoute();

    const { body } = await user.client.post('/conditions/popular-times').send({ draft });

    const peakHours = body.heatmap
      .slice(0, 5)
      .map((levels) => [findPeakHour(levels, 0, 12), findPeakHour(levels, 12, 24)]);
    expect(peakHours).toEqual(Array(5).fill([7, 16]));
  },
);
