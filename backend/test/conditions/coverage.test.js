import { gzipSync } from 'node:zlib';
import { getDistanceM } from '@cavalcade/core/geometry/distance';
import { createDraft, createLeg, createPoint } from '@cavalcade/core/test/support/drafts';
import { deleteCoverageTiles } from '../../src/db/coverage.js';
import { importCoverage } from '../../src/importers/coverage/importCoverage.js';
import { attachCoverage } from '../../src/services/coverage.js';
import { setUpTemporaryFiles } from '../support/temporaryFiles.js';
import { setUpTestDatabase } from '../support/testDatabase.js';
import { formatFccFile } from './dataFiles.js';

const STOPS = [createPoint(0, 0), createPoint(0, 10_000)];
const DRAFT = createDraft({ stops: STOPS, legs: [createLeg(STOPS)] });
const MIDPOINT = createPoint(0, 5000);
const TOWER_HEADER =
  'radio,mcc,net,area,cell,unit,lon,lat,range,samples,changeable,created,updated,averageSignal';

const createFile = setUpTemporaryFiles();
const context = setUpTestDatabase();

afterEach(() => deleteCoverageTiles(context.database));

function formatTower({ lat, lon }) {
  return `LTE,310,410,1,1,,${lon},${lat},1000,5,1,1500000000,1600000000,0`;
}

function formatArea(isOmitted) {
  return formatFccFile(MIDPOINT, 7000, isOmitted);
}

async function importFiles(contents, options) {
  const filePaths = await Promise.all(
    contents.map((content, index) => createFile(`${index}.csv`, content)),
  );
  return importCoverage(context, { filePaths, ...options });
}

async function findGaps() {
  return (await attachCoverage(context, DRAFT)).coverageGaps;
}

describe('the coverage of a route', () => {
  test('is unknown without any data', async () => {
    expect(await findGaps()).toBeNull();
  });

  test('is unknown with data from elsewhere', async () => {
    await importFiles([formatTower({ lat: 52.52, lon: 13.28 })]);

    expect(await findGaps()).toBeNull();
  });

  test('is unknown when the route leaves the imported area', async () => {
    await importFiles([formatArea((point) => point.lat > MIDPOINT.lat)]);

    expect(await findGaps()).toBeNull();
  });

  test('has no gap inside unbroken coverage', async () => {
    await importFiles([formatArea()]);

    expect(await findGaps()).toEqual([]);
  });

  test('has a gap where the data has a hole', async () => {
    await importFiles([formatArea((point) => getDistanceM(point, MIDPOINT) < 2000)]);

    expect(await findGaps()).toEqual([
      {
        startIndex: 0,
        endIndex: 1,
        startM: expect.closeTo(3000, -3),
        endM: expect.closeTo(7000, -3),
      },
    ]);
  });

  test('ignores a hole that a car crosses in seconds', async () => {
    await importFiles([formatArea((point) => getDistanceM(point, MIDPOINT) < 350)]);

    expect(await findGaps()).toEqual([]);
  });

  test('has a gap beyond the reach of the surrounding towers', async () => {
    const towers = [
      createPoint(0, -2000),
      createPoint(0, 12_000),
      createPoint(-9000, 5000),
      createPoint(9000, 5000),
    ];

    await importFiles([towers.map(formatTower).join('\n')]);

    expect(await findGaps()).toMatchObject([
      { startM: expect.closeTo(3000, -3), endM: expect.closeTo(7000, -3) },
    ]);
  });

  test('names its source', async () => {
    await importFiles([formatArea()]);

    expect((await attachCoverage(context, DRAFT)).coverageSources).toEqual(['FCC']);
  });
});

describe('a coverage import', () => {
  test('adds to earlier imports', async () => {
    await importFiles([formatArea((point) => point.lat > MIDPOINT.lat)]);

    await importFiles([formatArea((point) => point.lat <= MIDPOINT.lat)]);

    expect(await findGaps()).toEqual([]);
  });

  test('can replace earlier imports', async () => {
    await importFiles([formatArea()]);

    await importFiles([formatTower({ lat: 52.52, lon: 13.28 })], { isReplacing: true });

    expect(await findGaps()).toBeNull();
  });

  test.each([
    ['a later file has other columns', [formatTower(STOPS[0]), 'name,city\nA,B'], /no header row/],
    ['no row is valid', [formatTower({ lat: 0, lon: 0 })], /nothing was changed/],
  ])('changes nothing when %s', async (_description, contents, expectedMessage) => {
    await importFiles([formatArea()]);

    await expect(importFiles(contents, { isReplacing: true })).rejects.toThrow(expectedMessage);

    expect(await findGaps()).toEqual([]);
  });

  test('prints each skipped row under its reason', async () => {
    const rows = [TOWER_HEADER, formatTower(MIDPOINT), formatTower({ lat: 'north', lon: 1 })];
    const lines = [];

    await importFiles([rows.join('\n')], { printLine: (line) => lines.push(line) });

    expect(lines).toEqual([
      'Reading 0.csv (1 of 1)',
      'Skipped 1: lat: must be a number',
      '  0.csv row 3: "north"',
      'Rows imported: 1, skipped: 1',
    ]);
  });

  test('skips a hexagon whose signal does not reach inside a vehicle', async () => {
    const content = formatArea().replace('400,5,1,1,', '400,5,1,0,');

    const { skipped } = await importFiles([content]);

    expect(Object.keys(skipped)).toEqual(['environment: has no signal inside a vehicle']);
  });

  test('reads a gzipped file', async () => {
    const filePaths = [await createFile('310.csv.gz', gzipSync(formatTower(MIDPOINT)))];

    expect(await importCoverage(context, { filePaths })).toMatchObject({ importedCount: 1 });
  });
});
