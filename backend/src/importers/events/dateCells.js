import { isExists } from 'date-fns/isExists';

const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
const WEEKDAY_PREFIX = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /;
const TIME_SUFFIX = /(?:(?<=\d)t|,? (?:at |@ )?)(\d{1,2}(?::\d\d| ?[ap]\.?m).*)$/;
const YEAR_LAST_DATE = /^(\d{1,2})[-/.] ?(\d{1,2})[-/.] ?(\d{4}|\d\d)$/;
const SPREADSHEET_SERIAL = /^\d{5}(?:[.,]\d+)?$/;
const UNAMBIGUOUS_DATES = [
  /^(?<year>\d{4})[-/.](?<month>\d{1,2}|[a-z]{3,9})[-/.](?<day>\d{1,2})$/,
  /^(?<year>\d{4})(?<month>\d\d)(?<day>\d\d)$/,
  /^(?<month>[a-z]{3,9})\.?[ -](?<day>\d{1,2})(?:st|nd|rd|th)?[, -]+(?<year>\d{4})$/,
  /^(?<day>\d{1,2})(?:st|nd|rd|th|\.)?[ /-](?<month>[a-z]{3,9})[., /-]+(?<year>\d{4}|\d\d)$/,
];

export const DATE_ORDERS = ['mdy', 'dmy'];

/** Splits a cell such as "Sat, March 6, 2027 at 8 AM" into its `dateText` and `timeText`. */
export function splitDateCell(cell) {
  const text = cell.toLowerCase().replace(WEEKDAY_PREFIX, '');
  const match = TIME_SUFFIX.exec(text);
  return { dateText: text.slice(0, match?.index), timeText: match?.[1] ?? '' };
}

/** The only order in which `dateText` can be a date such as 3/25/2027, or null. */
function getProvenOrder(dateText) {
  const [, first, second] = YEAR_LAST_DATE.exec(dateText) ?? [];
  if (first > MONTH_NAMES.length && second <= MONTH_NAMES.length) return 'dmy';
  return second > MONTH_NAMES.length && first <= MONTH_NAMES.length ? 'mdy' : null;
}

/** The order of day and month that `cells` prove, or null if they prove none or both. */
export function detectDateOrder(cells) {
  const provenOrders = cells.map((cell) => getProvenOrder(splitDateCell(cell).dateText));
  const orders = DATE_ORDERS.filter((order) => provenOrders.includes(order));
  return orders.length === 1 ? orders[0] : null;
}

function readDateFields(dateText, dateOrder) {
  const [, first, second, year] = YEAR_LAST_DATE.exec(dateText) ?? [];
  if (!year) {
    return UNAMBIGUOUS_DATES.map((pattern) => pattern.exec(dateText)?.groups).find(Boolean);
  }
  const order = dateOrder ?? getProvenOrder(dateText);
  if (!order && Number(first) !== Number(second)) {
    throw new RangeError('day and month are ambiguous; pass --date-order mdy or --date-order dmy');
  }
  return order === 'dmy'
    ? { year, month: second, day: first }
    : { year, month: first, day: second };
}

/** `dateText` as "2027-03-06". Throws a RangeError that names the cause if it is not one date. */
export function parseDate(dateText, dateOrder) {
  // Its epoch is 1900 in some workbooks and 1904 in others.
  if (SPREADSHEET_SERIAL.test(dateText)) {
    throw new RangeError('is a serial number; format the column as a date and save it again');
  }
  const fields = readDateFields(dateText, dateOrder);
  if (!fields) throw new RangeError('must be one date with its year, such as 2027-03-06');
  const year = Number(fields.year.padStart(4, '20'));
  const monthIndex = /\d/.test(fields.month)
    ? Number(fields.month) - 1
    : MONTH_NAMES.findIndex((name) => name.startsWith(fields.month));
  const day = Number(fields.day);
  if (!isExists(year, monthIndex, day)) throw new RangeError('is not a day of the calendar');
  return new Date(Date.UTC(year, monthIndex, day)).toISOString().split('T')[0];
}
