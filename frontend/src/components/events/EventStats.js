import { formatDate, formatTime } from '@cavalcade/core/text/dateTime';
import { useTranslation } from 'react-i18next';
import { useCurrentLocation } from '../../hooks/useCurrentLocation';
import { useUnits } from '../../hooks/useUnits';
import { formatEventDistance, getOtherYear } from '../../utils/eventDisplay';
import StatRow from '../ui/StatRow';

export default function EventStats({ event }) {
  const { t } = useTranslation();
  const { location } = useCurrentLocation();
  const distance = formatEventDistance(event, location, useUnits());
  const [weekday, monthAndDay] = formatDate(event.startsAt, event.timeZone).split(', ');
  const dateStat = { value: monthAndDay, label: getOtherYear(event) ?? weekday };
  const timeStat = event.isAllDay
    ? { value: t('events.allDay'), label: t('events.detail.time') }
    : { value: formatTime(event.startsAt, event.timeZone), label: t('events.detail.starts') };
  const distanceStats = distance ? [{ value: distance, label: t('events.detail.away') }] : [];
  return <StatRow stats={[dateStat, timeStat, ...distanceStats]} />;
}
