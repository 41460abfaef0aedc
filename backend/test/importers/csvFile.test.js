import { gzipSync } from 'node:zlib';
import { latSchema } from '@cavalcade/core/schemas/common';
import { z } from 'zod';
import { openCsvFile } from '../../src/importers/csvFile.js';
import { createDecimalCellSchema, parseRows } from '../../src/importers/csvRows.js';
import { createImportReport } from '../../src/importers/importReport.js';
import { setUpTemporaryFiles } from '../support/temporaryFiles.js';

const LAYOUT = { columns: { name: ['place name'], lat: ['lat', 'latitude'] } };
const SCHEMA = z.object({ name: z.string(), lat: createDecimalCellSchema(latSchema) });
const CLEAN_FILE = 'place name,lat\nCafé,44.5\n';

const createFile = setUpTemporaryFiles();

async function readFile(content, fileName = 'places.csv') {
  const report = createImportReport(() => {});
  const { rows } = await openCsvFile(await createFile(fileName, content), [LAYOUT]);
  const records = [];
  for await (const { record } of parseRows(rows, SCHEMA, report)) records.push(record);
  return { records, skipped: report.getSummary().skipped };
}

test.each([
  ['a byte order mark', `\ufeff${CLEAN_FILE}`],
  ['UTF-16', Buffer.from(`\ufeff${CLEAN_FILE}`, 'utf16le')],
  ['mixed line endings', 'place name,lat\r\nCafé,44.5\r'],
  ['a decimal comma between semicolons', 'place name;lat\nCafé;44,5'],
  ['tabs', 'place name\tlat\nCafé\t44.5'],
  ['an empty cell between tabs', 'place name\tnote\tlat\nCafé\t\t44.5'],
  ['a title above the header', `Our places,\n\n${CLEAN_FILE}`],
  ['blank rows', 'place name,lat\n,\n\nCafé,44.5\n,\n'],
  ['respelled columns in another order', 'Latitude ,Note,PLACE_NAME\n44.5,x,Café'],
  ['spaces around cells', 'place name, lat\n Café , "44.5"'],
])('reads a file with %s like a clean one', async (_description, content) => {
  expect(await readFile(content)).toEqual({ records: [{ name: 'Café', lat: 44.5 }], skipped: {} });
});

test('skips a row whose cells are shifted by an unquoted delimiter', async () => {
  const { records } = await readFile('place name,lat\nRoute,66,44.5');

  expect(records).toEqual([]);
});

test.each([
  ['another encoding', Buffer.from(CLEAN_FILE, 'latin1'), /row 2: the text is not UTF-8/],
  ['a missing column', 'place name\nCafé', /no header row has the columns \(place name, lat\)/],
  ['no content', '', /no header row/],
  ['an unclosed quote', `${CLEAN_FILE}"Mill,44.6`, /places.csv: Quote Not Closed/],
])('names the cause for a file with %s', async (_description, content, expectedMessage) => {
  await expect(readFile(content)).rejects.toThrow(expectedMessage);
});

test('refuses a truncated gzip file', async () => {
  const content = gzipSync(CLEAN_FILE).subarray(0, -10);

  await expect(readFile(content, 'places.csv.gz')).rejects.toThrow(/unexpected end of file/);
});
