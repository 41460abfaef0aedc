import { METERS_PER_KILOMETER, METERS_PER_MILE } from '@cavalcade/core/geometry/units';
import { formatTime } from '@cavalcade/core/text/dateTime';
import { formatSpeed } from '@cavalcade/core/text/format';
import i18n from '../../i18n/i18n';

const SKY_ICONS = {
  clear: 'weather-sunny',
  partlyCloudy: 'weather-partly-cloudy',
  cloudy: 'weather-cloudy',
  fog: 'weather-fog',
  drizzle: 'weather-rainy',
  rain: 'weather-rainy',
  heavyRain: 'weather-pouring',
  freezingRain: 'weather-snowy-rainy',
  snow: 'weather-snowy',
  thunderstorm: 'weather-lightning-rainy',
};
const NIGHT_SKY_ICONS = {
  ...SKY_ICONS,
  clear: 'weather-night',
  partlyCloudy: 'weather-night-partly-cloudy',
};

export const FLAG_ICONS = {
  rain: 'weather-pouring',
  ice: 'snowflake',
  fog: 'weather-fog',
  crosswind: 'weather-windy',
  lowSun: 'weather-sunset',
};

export function getSkyIcon({ sky, isDaylight }) {
  return (isDaylight ? SKY_ICONS : NIGHT_SKY_ICONS)[sky] ?? 'help-circle-outline';
}

/** A stretch of the route in whole miles or kilometers, such as "Miles 7–11". */
export function formatRange({ startM, endM }, units) {
  const unitM = units === 'imperial' ? METERS_PER_MILE : METERS_PER_KILOMETER;
  const end = Math.max(1, Math.round(endM / unitM));
  const start = Math.min(end - 1, Math.round(startM / unitM));
  return i18n.t(`conditions.flags.range.${units}`, { start, end });
}

/** What follows the range of `flag`, such as "around 8:20 AM" or "gusts to 32 mph". */
export function formatFlagDetail({ kind, startsAt, gustMps }, units, timeZone) {
  if (kind === 'crosswind') {
    return i18n.t('conditions.flags.gusts', { speed: formatSpeed(gustMps, units) });
  }
  return i18n.t('conditions.flags.around', { time: formatTime(startsAt, timeZone) });
}
