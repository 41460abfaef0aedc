// `@date-fns/tz` needs Intl polyfills on Hermes, so zones go through Intl's `timeZone` option.
// Each `dateTime` is a Date, an ISO string or epoch milliseconds. Without `timeZone` the device's applies.

const formatters = new Map();

function getFormatter(options) {
  // A formatter keeps the zone of its creation, and the device's zone can change during a drive.
  if (!options.timeZone) return new Intl.DateTimeFormat('en-US', options);
  const key = JSON.stringify(options);
  if (!formatters.has(key)) formatters.set(key, new Intl.DateTimeFormat('en-US', options));
  return formatters.get(key);
}

function formatInZone(dateTime, timeZone, fields) {
  const text = getFormatter({ ...fields, timeZone }).format(new Date(dateTime));
  // Some ICU versions put a narrow no-break space before AM and PM, which the fonts lack.
  return text.replace(/\s/g, ' ');
}

/** `dateTime` in `timeZone`, such as "8:00 AM". */
export function formatTime(dateTime, timeZone) {
  return formatInZone(dateTime, timeZone, { hour: 'numeric', minute: '2-digit' });
}

/** `dateTime` in `timeZone`, such as "8 AM". */
export function formatHour(dateTime, timeZone) {
  return formatInZone(dateTime, timeZone, { hour: 'numeric' });
}

/** `dateTime` in `timeZone`, such as "Sun, Oct 10". */
export function formatDate(dateTime, timeZone) {
  return formatInZone(dateTime, timeZone, { weekday: 'short', month: 'short', day: 'numeric' });
}

/** `dateTime` in `timeZone`, such as "Oct 10, 2027". */
export function formatDateWithYear(dateTime, timeZone) {
  return formatInZone(dateTime, timeZone, { year: 'numeric', month: 'short', day: 'numeric' });
}

/** `dateTime` in `timeZone`, such as "Sun, Oct 10 · 8:00 AM". */
export function formatDateTime(dateTime, timeZone) {
  return `${formatDate(dateTime, timeZone)} · ${formatTime(dateTime, timeZone)}`;
}

/** The calendar date of `dateTime` in `timeZone`, such as "2027-10-10". */
export function getLocalDate(dateTime, timeZone) {
  const fields = { year: 'numeric', month: '2-digit', day: '2-digit' };
  const [month, day, year] = formatInZone(dateTime, timeZone, fields).split('/');
  return `${year}-${month}-${day}`;
}
