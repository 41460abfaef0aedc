import { DAYTIME } from '@cavalcade/core/conditions/popularTimes';
import { toLocalDateTime } from '@cavalcade/core/drive/schedule';
import { formatHour } from '@cavalcade/core/text/dateTime';
import { millisecondsInHour } from 'date-fns/constants';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';
import i18n from '../../i18n/i18n';

function translateText(key, values) {
  return i18n.t(`conditions.popularTimes.${key}`, values);
}

/** Such as "9 AM", with a no-break space. */
export function formatHourOfDay(hour) {
  return formatHour(hour * millisecondsInHour, 'UTC').replace(' ', '\u00a0');
}

/** The heatmap cell, `{ weekdayIndex, hour }`, in which a trip leaves. */
export function getDepartureCell({ departureMs, timeZone }) {
  const [date, time] = toLocalDateTime(departureMs, timeZone).split('T');
  return { weekdayIndex: getISODay(parseISO(date)) - 1, hour: Number.parseInt(time, 10) };
}

export function formatQuietestWindow({ weekdayIndex, startHour, endHour }) {
  const values = {
    weekday: translateText(`weekdays.${weekdayIndex}`),
    start: formatHourOfDay(startHour),
    end: formatHourOfDay(endHour),
  };
  if (startHour === DAYTIME.startHour) return translateText('quietestBefore', values);
  return translateText(endHour === DAYTIME.endHour ? 'quietestAfter' : 'quietestBetween', values);
}

/** What a screen reader says for one weekday's `levels`. */
export function formatBusiestHour(levels, weekdayIndex) {
  const weekday = translateText(`weekdays.${weekdayIndex}`);
  const hour = levels.indexOf(Math.max(...levels));
  if (hour < 0) return translateText('uncounted', { weekday });
  return translateText('busiest', { weekday, hour: formatHourOfDay(hour) });
}

export function formatTrafficSource({ source, stationCount, isOnRoute, firstYear, lastYear }) {
  const years = firstYear === lastYear ? firstYear : `${firstYear}–${lastYear}`;
  return translateText(isOnRoute ? 'onRoute' : 'nearby', { count: stationCount, years, source });
}
