import { readFile } from 'node:fs/promises';
import { basename } from 'node:path';
import { InputError } from '@cavalcade/core/errors';
import { pointSchema, timeZoneSchema } from '@cavalcade/core/schemas/common';
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { isDate } from 'date-fns/isDate';
import { decodeBuffer } from 'encoding-sniffer';
import ical from 'node-ical';

const RECURRENCE_DAY_COUNT = 366;
// An occurrence that was due this long ago can have been postponed to a future date.
const POSTPONEMENT_DAY_COUNT = 90;
// node-ical reads a time without a zone in the server's zone. Such times are given this zone, which
// always equals UTC, so that their clock time survives until the venue's zone is known.
const FLOATING_ZONE = 'Atlantic/Reykjavik';
const FLOATING_PROPERTY =
  /^(DTSTART|DTEND|EXDATE|RECURRENCE-ID)(?:;VALUE=DATE-TIME)?(?=:(?:\d{8}T\d{6},?)+$)/gm;
const SUB_DAILY_RULE = /FREQ=(?:SECOND|MINUTE|HOUR)LY/;
const UTC_OFFSET = /^[+-]\d\d:?\d\d$/;

async function parseCalendar(filePath) {
  try {
    const text = decodeBuffer(await readFile(filePath), { userEncoding: 'utf-8' });
    if (!/^END:VCALENDAR/m.test(text)) throw new Error('END:VCALENDAR is missing');
    if (text.includes('\ufffd')) throw new Error('the text is not UTF-8');
    const lines = text
      .replace(/\r\n?/g, '\n')
      .replace(/\n[ \t]/g, '')
      .split('\n');
    const unfoldedText = lines.map((line) => line.trimEnd()).join('\n');
    return ical.sync.parseICS(unfoldedText.replace(FLOATING_PROPERTY, `$1;TZID=${FLOATING_ZONE}`));
  } catch (error) {
    const message = `${basename(filePath)}: not a readable iCalendar file: ${error.message}`;
    throw new InputError('unreadableFile', message);
  }
}

/** node-ical gives an array for a repeated property, and `{ val }` for one with parameters. */
function getText(property) {
  const [value] = [property].flat();
  return String(value?.val ?? value ?? '');
}

function assertReadable({ start, geo, rrule }) {
  if (!isDate(start)) throw new RangeError('DTSTART must be a date or a date-time');
  const isKnownZone = UTC_OFFSET.test(start.tz) || timeZoneSchema.safeParse(start.tz).success;
  if (!start.dateOnly && !isKnownZone) throw new RangeError('TZID is not a known time zone');
  if (SUB_DAILY_RULE.test(rrule)) throw new RangeError('RRULE must repeat at most daily');
  if (geo && !pointSchema.safeParse(geo).success) {
    throw new RangeError('GEO must be latitude;longitude');
  }
}

/** Each `{ event, start, end, originalStart }` of a VEVENT. `event` holds an override's fields. */
function listOccurrences(event, now) {
  const overrides = [...new Set(Object.values(event.recurrences ?? {}))];
  [event, ...overrides].forEach(assertReadable);
  if (!event.rrule) {
    // A calendar can hold single occurrences of a series whose rule it lacks.
    return (event.recurrenceid ? overrides : [event]).map((single) => ({
      event: single,
      start: single.start,
      end: single.end,
      originalStart: single.recurrenceid,
    }));
  }
  const from = addDays(now, -POSTPONEMENT_DAY_COUNT);
  return ical
    .expandRecurringEvent(event, { from, to: addDays(now, RECURRENCE_DAY_COUNT) })
    .filter(({ end }) => end > addDays(now, -1))
    .map((occurrence) => ({
      ...occurrence,
      originalStart: occurrence.event.recurrenceid ?? occurrence.start,
    }));
}

function toDateTime(date, { dateOnly, tz }) {
  if (dateOnly) return { date: format(date, 'yyyy-MM-dd') };
  const [, utcDate, utcTime] = /(.+)T(\d\d:\d\d)/.exec(date.toISOString());
  return { date: utcDate, time: utcTime, offset: tz === FLOATING_ZONE ? undefined : 'Z' };
}

function createListing(series, { event, start, end, originalStart }) {
  const fields = { ...series, ...event };
  const address = getText(fields.location);
  const point = address === getText(series.location) ? fields.geo : event.geo;
  // The DTEND of an all-day event is the day after its last.
  const inclusiveEnd = event.start.dateOnly && isDate(end) ? addDays(end, -1) : end;
  return {
    uid: getText(series.uid) || null,
    originalStart: originalStart && toDateTime(originalStart, series.start),
    title: getText(fields.summary),
    category: fields.categories?.join(' '),
    description: getText(fields.description),
    url: getText(fields.url),
    status: series.method === 'CANCEL' ? 'cancelled' : getText(fields.status),
    address,
    lat: point?.lat ?? null,
    lon: point?.lon ?? null,
    start: toDateTime(start, event.start),
    end: isDate(end) && inclusiveEnd > start ? toDateTime(inclusiveEnd, event.start) : {},
  };
}

/** The `name` and `listings` of an iCalendar file, and the `skippedTitles` that it reported. */
export async function readCalendarListings(filePath, { now }, report) {
  const calendar = await parseCalendar(filePath);
  const events = Object.values(calendar).filter(({ type }) => type === 'VEVENT');
  const listings = [];
  const skippedTitles = [];
  for (const event of events) {
    const title = getText(event.summary);
    const location = `${basename(filePath)} event ${JSON.stringify(title)}`;
    try {
      for (const occurrence of listOccurrences(event, now)) {
        listings.push({ ...createListing(event, occurrence), location });
      }
    } catch (error) {
      report.skipRow(location, error.message);
      skippedTitles.push(title);
    }
    if (event.rdate) {
      report.skipRow(
        location,
        'RDATE is not read; list each date as an event',
        getText(event.rdate),
      );
    }
  }
  return { name: calendar.vcalendar?.['WR-CALNAME'], listings, skippedTitles };
}
