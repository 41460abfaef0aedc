import { importEvents } from '../../src/importers/events/importEvents.js';
import { getDatasetPath } from '../support/datasets.js';
import { listStoredEvents } from '../support/events.js';
import { setUpTestDatabase } from '../support/testDatabase.js';

const OHIO_OPTIONS = { filePaths: [getDatasetPath('samples/car-events-ohio.csv')] };
const context = setUpTestDatabase();
let result;

beforeAll(async () => {
  result = await importEvents(context, OHIO_OPTIONS);
});

function countSkippedRows(reasonText) {
  const [, group] =
    Object.entries(result.skipped).find(([reason]) => reason.includes(reasonText)) ?? [];
  return group?.count ?? 0;
}

test('imports each of the 188 rows with coordinates, unless it is a duplicate', () => {
  expect(result.createdCount + countSkippedRows('duplicate')).toBe(188);
});

test('reports the 23 rows without coordinates', () => {
  expect(countSkippedRows('has no coordinates')).toBe(23);
});

test('reads a Nashville row in Central Time', async () => {
  const events = await listStoredEvents(context);

  expect(events.find((event) => event.city === 'Nashville').timeZone).toBe('America/Chicago');
});

test('changes nothing on a repeated import', async () => {
  const expected = await listStoredEvents(context);

  await importEvents(context, OHIO_OPTIONS);

  expect(await listStoredEvents(context)).toEqual(expected);
});

test('refuses a calendar whose venues are outside the imported regions', async () => {
  const lines = [];
  const filePaths = [getDatasetPath('samples/nascar-2026.ics')];

  const pendingImport = importEvents(context, { filePaths, printLine: (line) => lines.push(line) });

  await expect(pendingImport).rejects.toMatchObject({ code: 'emptyImport' });
  expect(lines.filter((line) => line.startsWith('Skipped'))).toEqual([
    expect.stringContaining('has no coordinates'),
  ]);
});
