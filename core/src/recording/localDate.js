import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns/format';

/** The calendar date (`YYYY-MM-DD`) of the instant `dateTime` in the IANA zone `timeZone`. */
export function getLocalDate(dateTime, timeZone) {
  return format(new TZDate(new Date(dateTime), timeZone), 'yyyy-MM-dd');
}
