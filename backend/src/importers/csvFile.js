import { createReadStream } from 'node:fs';
import { basename } from 'node:path';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { InputError } from '@cavalcade/core/errors';
import { parse } from 'csv-parse';
import { DecodeStream } from 'encoding-sniffer';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_ROW_COUNT = 20;
const REPLACEMENT_CHARACTER = '\ufffd';
const PARSER_OPTIONS = {
  record_delimiter: ['\r\n', '\n', '\r'],
  ltrim: true,
  relax_quotes: true,
  relax_column_count: true,
  max_record_size: 1_000_000,
};

function createFileError(location, reason) {
  return new InputError('unreadableFile', `${location}: ${reason}`);
}

/** Yields the trimmed `cells` of each row that is not blank, with its spreadsheet `rowNumber`. */
async function* readRecords({ filePath, delimiter }) {
  const parser = parse({ ...PARSER_OPTIONS, delimiter });
  const streams = [
    createReadStream(filePath),
    ...(/\.gz$/i.test(filePath) ? [createGunzip()] : []),
    new DecodeStream({ userEncoding: 'utf-8' }),
    parser,
  ];
  // A failure of any stream destroys the parser, so the loop below throws it.
  pipeline(streams, () => {});
  let rowNumber = 0;
  try {
    for await (const record of parser) {
      rowNumber += 1;
      const cells = record.map((cell) => cell.trim());
      if (cells.some(Boolean)) yield { cells, rowNumber };
    }
  } catch (error) {
    throw createFileError(basename(filePath), error.message);
  }
}

function normalizeName(name) {
  return name.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');
}

/** `[key, index]` of each column of `layout` in `header`, or null if a required one is absent. */
function findColumns(layout, header) {
  const headerNames = header.map(normalizeName);
  const columns = Object.entries(layout.columns).map(([key, names]) => {
    const indexes = names.map((name) => headerNames.indexOf(normalizeName(name)));
    return [key, indexes.find((index) => index >= 0)];
  });
  const isComplete = columns.every(
    ([key, index]) => index !== undefined || layout.optionalKeys?.includes(key),
  );
  return isComplete ? columns : null;
}

function matchLayout(layout, { cells, rowNumber }) {
  const impliedHeader = layout.getImpliedHeader?.(cells);
  const header = impliedHeader ?? cells;
  const columns = findColumns(layout, header);
  const firstRowNumber = impliedHeader ? rowNumber : rowNumber + 1;
  return columns && { layout, columns, columnCount: header.length, firstRowNumber };
}

function describeLayout({ columns, optionalKeys = [] }) {
  const requiredKeys = Object.keys(columns).filter((key) => !optionalKeys.includes(key));
  return `(${requiredKeys.map((key) => columns[key][0]).join(', ')})`;
}

async function findTable(filePath, layouts) {
  for (const delimiter of DELIMITERS) {
    for await (const record of readRecords({ filePath, delimiter })) {
      if (record.rowNumber > HEADER_SEARCH_ROW_COUNT) break;
      const table = layouts.map((layout) => matchLayout(layout, record)).find(Boolean);
      if (table) return { filePath, ...table, delimiter };
    }
  }
  const expected = layouts.map(describeLayout).join(' or ');
  throw createFileError(basename(filePath), `no header row has the columns ${expected}`);
}

async function* readRows(table) {
  const fileName = basename(table.filePath);
  for await (const { cells, rowNumber } of readRecords(table)) {
    if (rowNumber < table.firstRowNumber) continue;
    const location = `${fileName} row ${rowNumber}`;
    const entries = table.columns.map(([key, index]) => [key, cells[index] ?? '']);
    if (entries.some(([, text]) => text.includes(REPLACEMENT_CHARACTER))) {
      throw createFileError(location, 'the text is not UTF-8; save the file as "CSV UTF-8"');
    }
    const hasExtraCells = cells.slice(table.columnCount).some(Boolean);
    yield { values: Object.fromEntries(entries), location, hasExtraCells };
  }
}

/**
 * Opens a delimited file, gzipped or not, and returns the entry of `layouts` that its header matches
 * with a stream of its `rows`, each `{ values, location, hasExtraCells }`.
 *
 * A layout's `columns` maps each key of `values` to its header names, which match in any case and
 * punctuation. `optionalKeys` lists the columns that may be absent; their value is then ''. For a
 * format without a header, `getImpliedHeader(cells)` returns one if `cells` is a data row.
 */
export async function openCsvFile(filePath, layouts) {
  const table = await findTable(filePath, layouts);
  return { layout: table.layout, rows: readRows(table) };
}
