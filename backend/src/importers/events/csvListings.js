import { latSchema, lonSchema } from '@cavalcade/core/schemas/common';
import { z } from 'zod';
import { openCsvFile } from '../csvFile.js';
import { createDecimalCellSchema, parseRows } from '../csvRows.js';
import { detectDateOrder, parseDate, splitDateCell } from './dateCells.js';
import { hasTwentyFourHourTime, parseTime } from './timeCells.js';

const REQUIRED_COLUMNS = {
  title: ['title', 'event name', 'event title', 'event', 'name', 'subject', 'summary'],
  date: ['date', 'start date', 'event date', 'starts at', 'date time', 'start', 'starts', 'when'],
};
const OPTIONAL_COLUMNS = {
  startTime: ['start time', 'time', 'event time', 'hours', 'start', 'starts'],
  endDate: ['end date'],
  endTime: ['end time', 'ends at', 'end', 'ends'],
  allDay: ['all day event', 'all day'],
  venue: ['venue', 'venue name', 'location name', 'location', 'place', 'where'],
  address: ['address', 'street address', 'street'],
  city: ['city', 'town'],
  state: ['state'],
  lat: ['lat', 'latitude'],
  lon: ['lon', 'lng', 'long', 'longitude'],
  category: ['kind', 'type', 'event type', 'category'],
  description: ['description', 'details', 'notes'],
  url: ['url', 'event url', 'website', 'link'],
  status: ['status'],
};
const LAYOUT = {
  columns: { ...REQUIRED_COLUMNS, ...OPTIONAL_COLUMNS },
  optionalKeys: Object.keys(OPTIONAL_COLUMNS),
};
const MISSING_VALUE = /^(?:-+|#?n\/?a|null|none|nan)$/i;
const TRUE_VALUE = /^(?:true|yes|y|x|1)$/i;
const SPREADSHEET_MIDNIGHT = /^0?0:00(?::00(?:\.0+)?)?$/;
const CONTAINS_DATE = /\d{4}|\d[-/.]\w+[-/.]\d\d(?: |$)/;

function createCoordinateSchema(numberSchema) {
  return z.preprocess((cell) => cell || null, createDecimalCellSchema(numberSchema).nullable());
}

const cellsSchema = z
  .looseObject({ lat: createCoordinateSchema(latSchema), lon: createCoordinateSchema(lonSchema) })
  .refine(
    ({ lat, lon }) => (lat === null) === (lon === null),
    'needs both lat and lon, or neither',
  );

function normalizeCells(values) {
  const entries = Object.entries(values).map(([key, cell]) => [
    key,
    MISSING_VALUE.test(cell) ? '' : cell.replace(/[^\S\r\n]+/g, ' '),
  ]);
  const cells = Object.fromEntries(entries);
  // A column named "Start" or "End" holds a time in some files and a date in others.
  if (cells.startTime === cells.date) cells.startTime = '';
  if (!cells.endDate && CONTAINS_DATE.test(cells.endTime)) {
    return { ...cells, endDate: cells.endTime, endTime: '' };
  }
  return cells;
}

function readSchedule(cells, { dateOrder, isTwentyFourHour }, issues) {
  function parseCell(key, parse) {
    try {
      return parse();
    } catch (error) {
      if (!(error instanceof RangeError)) throw error;
      issues.push({ code: 'custom', path: [key], message: error.message, input: cells[key] });
      return undefined;
    }
  }

  function readDateTime(dateKey, timeKey) {
    const { dateText, timeText } = splitDateCell(cells[dateKey]);
    const date = dateText && parseCell(dateKey, () => parseDate(dateText, dateOrder));
    if (TRUE_VALUE.test(cells.allDay)) return { date };
    const [key, text] = cells[timeKey]
      ? [timeKey, cells[timeKey]]
      : [dateKey, timeText.replace(SPREADSHEET_MIDNIGHT, '')];
    return { date, ...parseCell(key, () => parseTime(text, isTwentyFourHour)) };
  }

  const { endTime, ...start } = readDateTime('date', 'startTime');
  return { start, end: { time: endTime, ...readDateTime('endDate', 'endTime') } };
}

/** How the whole file writes its dates and times, which a single cell often does not show. */
function detectNotation(rows, dateOrder) {
  const dateCells = rows.flatMap(({ values }) => [values.date, values.endDate]);
  const timeTexts = [
    ...rows.flatMap(({ values }) => [values.startTime, values.endTime]),
    ...dateCells.map((cell) => splitDateCell(cell).timeText.replace(SPREADSHEET_MIDNIGHT, '')),
  ];
  return {
    dateOrder: dateOrder ?? detectDateOrder(dateCells),
    isTwentyFourHour: hasTwentyFourHourTime(timeTexts),
  };
}

/** The `listings` of a spreadsheet, and the `skippedTitles` of the rows that it reported. */
export async function readCsvListings(filePath, { dateOrder }, report) {
  const rows = [];
  for await (const row of (await openCsvFile(filePath, [LAYOUT])).rows) {
    rows.push({ ...row, values: normalizeCells(row.values) });
  }
  const notation = detectNotation(rows, dateOrder);
  const listingSchema = cellsSchema.transform((cells, { issues }) => ({
    ...cells,
    ...readSchedule(cells, notation, issues),
  }));

  const listings = [];
  for await (const { record, location } of parseRows(rows, listingSchema, report)) {
    listings.push({ ...record, location });
  }
  const parsedLocations = new Set(listings.map(({ location }) => location));
  const skippedRows = rows.filter(({ location }) => !parsedLocations.has(location));
  return { listings, skippedTitles: skippedRows.map(({ values }) => values.title) };
}
