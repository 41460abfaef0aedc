import { formatDistance, formatDuration } from '@cavalcade/core/text/format';
import { useTranslation } from 'react-i18next';
import { useUnits } from '../../hooks/useUnits';
import StatRow from '../ui/StatRow';

export default function RouteStats({ route }) {
  const { t } = useTranslation();
  const units = useUnits();
  return (
    <StatRow
      stats={[
        { label: t('stats.distance'), value: formatDistance(route.distanceM, units) },
        { label: t('stats.driving'), value: formatDuration(route.durationS, { isCompact: true }) },
        { label: t('stats.stops'), value: route.stopCount },
      ]}
    />
  );
}
