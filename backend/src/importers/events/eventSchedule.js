import { fromLocalDateTime } from '@cavalcade/core/drive/schedule';
import { dateTimeSchema } from '@cavalcade/core/schemas/common';
import { getLocalDate } from '@cavalcade/core/text/dateTime';
import { tzName } from '@date-fns/tz';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

// A listing's `start` and `end` are `{ date, time, offset, zoneInitial }`, each part optional. A time
// without an `offset` is in the venue's zone.

const MAX_OVERNIGHT_DURATION_MS = 18 * millisecondsInHour;
const MIDNIGHT = '00:00';

function getNextDate(date) {
  return new Date(Date.parse(date) + millisecondsInDay).toISOString().split('T')[0];
}

/** The Date of a listing's `start` or `end` at a venue in `timeZone`. */
export function toInstant({ date, time = MIDNIGHT, offset }, timeZone) {
  if (!dateTimeSchema.safeParse(`${date}T${time}:00Z`).success) {
    throw new RangeError('needs a date between the years 2000 and 2199', { cause: date });
  }
  if (offset) return new Date(`${date}T${time}${offset}`);
  return fromLocalDateTime(`${date}T${time}`, timeZone);
}

function getEndOfDay(date, timeZone) {
  return toInstant({ date: getNextDate(date) }, timeZone);
}

function getEndsAt({ start, end }, startsAt, timeZone) {
  const date = end.date || start.date;
  const isSameDate = date === start.date;
  if (date < start.date) throw new RangeError('ends before it starts', { cause: date });
  if (!start.time || (!end.time && !isSameDate)) return getEndOfDay(date, timeZone);
  // Published lists fill an unknown end with midnight or with the start time.
  if (!end.time || (isSameDate && end.time === MIDNIGHT)) return null;
  const endsAt = toInstant({ ...end, date }, timeZone);
  if (endsAt > startsAt) return endsAt;
  const overnightEndsAt = toInstant({ ...end, date: getNextDate(date) }, timeZone);
  return overnightEndsAt - startsAt <= MAX_OVERNIGHT_DURATION_MS ? overnightEndsAt : null;
}

/** The times of `listing` at a venue in `timeZone`. Throws a RangeError if they are inconsistent. */
export function buildSchedule(listing, timeZone) {
  const { time, zoneInitial } = listing.start;
  const startsAt = toInstant(listing.start, timeZone);
  if (zoneInitial && !tzName(timeZone, startsAt, 'short').startsWith(zoneInitial)) {
    throw new RangeError("the time must be in the venue's zone", { cause: timeZone });
  }
  const endsAt = getEndsAt(listing, startsAt, timeZone);
  const expiresAt = endsAt ?? getEndOfDay(getLocalDate(startsAt, timeZone), timeZone);
  return { startsAt, endsAt, expiresAt, timeZone, isAllDay: !time };
}
