import { METERS_PER_KILOMETER, METERS_PER_MILE } from '@cavalcade/core/geometry/units';
import { addDays } from 'date-fns/addDays';
import { addWeeks } from 'date-fns/addWeeks';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

const MONTH_DAY_COUNT = 30;
// A weekend runs from Friday afternoon to Sunday night.
const FRIDAY_INDEX = 4;
const WEEKEND_START_HOUR = 16;
const RADII = {
  short: { miles: 25, kilometers: 50 },
  medium: { miles: 100, kilometers: 150 },
  long: { miles: 250, kilometers: 400 },
};

export const PERIODS = ['any', 'today', 'weekend', 'nextWeekend', 'month'];
export const RANGES = [...Object.keys(RADII), 'any'];
export const DEFAULT_FILTERS = { kind: 'any', period: 'any', range: 'medium' };

/** The radius of `range` as a round number in `units`, or null for 'any'. */
export function getRadiusM(range, units) {
  if (range === 'any') return null;
  const { miles, kilometers } = RADII[range];
  return units === 'imperial'
    ? Math.round(miles * METERS_PER_MILE)
    : kilometers * METERS_PER_KILOMETER;
}

function getInterval(period, now) {
  const today = startOfDay(now);
  if (period === 'today') return [today, addDays(today, 1)];
  if (period === 'month') return [today, addDays(today, MONTH_DAY_COUNT + 1)];
  const monday = startOfISOWeek(period === 'weekend' ? now : addWeeks(now, 1));
  return [setHours(addDays(monday, FRIDAY_INDEX), WEEKEND_START_HOUR), addWeeks(monday, 1)];
}

/** The `kind`, `from` and `to` parameters of the event list. They stay equal throughout a day. */
export function buildFilterQuery({ kind, period }) {
  const [from, to] = period === 'any' ? [] : getInterval(period, new Date());
  return { kind: kind === 'any' ? null : kind, from: from?.toISOString(), to: to?.toISOString() };
}
