import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { ORIGIN } from '@cavalcade/core/test/support/drafts';
import { importEvents } from '../../src/importers/events/importEvents.js';

export const EVENT_ROW = {
  title: 'Cars and Coffee',
  date: '2047-06-15',
  time: '8:00 AM',
  address: '1 Main St, Stowe, VT 05672',
  ...ORIGIN,
};

/** CSV text with the keys of all `rows` as its header. */
export function formatCsv(rows) {
  const header = [...new Set(rows.flatMap(Object.keys))];
  const records = [header, ...rows.map((row) => header.map((key) => row[key] ?? ''))];
  const quoteCell = (cell) => `"${String(cell).replaceAll('"', '""')}"`;
  return records.map((cells) => cells.map(quoteCell).join(',')).join('\n');
}

/** Imports `content` as the file `fileName` and returns the import's summary. */
export async function importEventFile(context, fileName, content, options) {
  const directory = await mkdtemp(join(tmpdir(), 'cavalcade-events-'));
  try {
    await writeFile(join(directory, fileName), content);
    return await importEvents(context, { filePaths: [join(directory, fileName)], ...options });
  } finally {
    await rm(directory, { recursive: true });
  }
}

/** Imports one spreadsheet row for each of `rows`, with `EVENT_ROW` as the default cells. */
export function importEventRows(context, rows, options) {
  const content = formatCsv(rows.map((row) => ({ ...EVENT_ROW, ...row })));
  return importEventFile(context, 'club-events.csv', content, options);
}

export function listStoredEvents({ database }) {
  return database.queryRows('SELECT * FROM events ORDER BY starts_at, title');
}

export async function deleteAllEvents({ database }) {
  await database.queryRows('DELETE FROM events');
}

/** Imports one event with the cells `row`, or updates the one that they match, and returns it. */
export async function createEvent(context, row) {
  const title = row?.title ?? `Meet ${randomUUID()}`;
  await importEventRows(context, [{ ...row, title }], { source: title });
  return context.database.queryRow('SELECT * FROM events WHERE source = $1', [title]);
}
