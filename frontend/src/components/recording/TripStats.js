import { formatDistance, formatDuration } from '@cavalcade/core/text/format';
import { useTranslation } from 'react-i18next';
import { useUnits } from '../../hooks/useUnits';
import StatRow from '../ui/StatRow';

export default function TripStats({ distanceM, movingDurationS, elapsedDurationS }) {
  const { t } = useTranslation();
  const units = useUnits();
  const stats = [
    { value: formatDistance(distanceM, units), label: t('stats.distance') },
    { value: formatDuration(movingDurationS, { isCompact: true }), label: t('stats.driving') },
    {
      value: formatDuration(elapsedDurationS, { isCompact: true }),
      label: t('recording.totalTime'),
    },
  ];
  return <StatRow stats={stats} />;
}
