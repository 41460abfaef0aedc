import { formatTotalDistance } from '@cavalcade/core/text/format';
import { useTranslation } from 'react-i18next';
import { useUnits } from '../../hooks/useUnits';
import StatRow from '../ui/StatRow';
import StreakCard from './StreakCard';

export default function DrivingTotals({ user }) {
  const { t } = useTranslation();
  const units = useUnits();
  const stats = [
    { label: t('account.totals.driven'), value: formatTotalDistance(user.totalDistanceM, units) },
    {
      label: t('account.totals.recordings', { count: user.recordingCount }),
      value: user.recordingCount,
    },
    {
      label: t('account.totals.streak'),
      value: t('account.totals.days', { count: user.streakDays }),
    },
  ];
  return (
    <>
      <StatRow stats={stats} />
      <StreakCard user={user} />
    </>
  );
}
