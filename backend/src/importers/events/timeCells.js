const NO_TIME = /^(?:|-|n\/a|tb[acd]|all[ -]day)$/;
const NAMED_TIMES = new Map([
  ['noon', '12 pm'],
  ['12 noon', '12 pm'],
  ['midnight', '12 am'],
]);
const ISO_TIME =
  /^([01]\d|2[0-3]):([0-5]\d)(?::\d\d(?:\.\d+)? ?|(?=z))(z|utc|[+-]0\d:?00|-10:?00)$/;
const CLOCK_TIME = /^(\d{1,2})(?:[:.h]([0-5]\d)(?::\d\d(?:\.\d+)?)?)? ?(?:([ap])\.?(?: ?m\.?)?)?$/;
const ZONE_SUFFIX = / \(?([ecmp])[sd]?t\)?$/;
const RANGE_SEPARATOR = / ?[-–—] ?| (?:to|until) /;
const TWENTY_FOUR_HOUR_TIME = /^(?:0\d|1[3-9]|2[0-3])[:.h]\d\d(?!.*[ap])/i;
// People type "5:00" for an evening cruise, but rarely "9:00" for anything but the morning.
const AMBIGUOUS_HOUR = /^[1-7]$/;
const FORMAT_MESSAGE = 'must be a time, such as 8:00 AM or 17:30';

/** Whether any of `timeTexts` can only be on the 24-hour clock. */
export function hasTwentyFourHourTime(timeTexts) {
  return timeTexts.some((text) => TWENTY_FOUR_HOUR_TIME.test(text));
}

function readClockFields(text) {
  const match = CLOCK_TIME.exec(NAMED_TIMES.get(text) ?? text);
  if (!match) throw new RangeError(FORMAT_MESSAGE);
  const [, hour, minute, period] = match;
  return { hour, minute, period };
}

function formatClockTime({ hour, minute, period }, isTwentyFourHour) {
  if (hour > (period ? 12 : 23)) throw new RangeError(FORMAT_MESSAGE);
  if (!period && (!minute || (!isTwentyFourHour && AMBIGUOUS_HOUR.test(hour)))) {
    throw new RangeError('is ambiguous; add AM or PM');
  }
  const periodOffset = period === 'p' ? 12 : 0;
  const hourOfDay = period ? (hour % 12) + periodOffset : hour;
  return `${String(hourOfDay).padStart(2, '0')}:${minute ?? '00'}`;
}

/** "5-8 pm" starts in the afternoon, and "10-2 pm" in the morning. */
function inferStartPeriod(start, end) {
  if (start.period || !end?.period) return start.period;
  if (start.hour % 12 <= end.hour % 12) return end.period;
  return end.period === 'p' ? 'a' : 'p';
}

/**
 * Reads a time or a range as `{ time, endTime, offset, zoneInitial }`, with times such as "17:30".
 * Absent parts are undefined. Throws a RangeError that names the cause if `cell` is not a time.
 */
export function parseTime(cell, isTwentyFourHour) {
  const text = cell.toLowerCase();
  if (NO_TIME.test(text)) return {};
  const [, hour, minute, offset] = ISO_TIME.exec(text) ?? [];
  if (offset) return { time: `${hour}:${minute}`, offset: offset.replace(/z|utc/, 'Z') };
  const parts = text.replace(ZONE_SUFFIX, '').split(RANGE_SEPARATOR);
  if (parts.length > 2) throw new RangeError(FORMAT_MESSAGE);
  const [start, end] = parts.map(readClockFields);
  return {
    time: formatClockTime({ ...start, period: inferStartPeriod(start, end) }, isTwentyFourHour),
    endTime: end && formatClockTime(end, isTwentyFourHour),
    zoneInitial: ZONE_SUFFIX.exec(text)?.[1].toUpperCase(),
  };
}
