import { formatDistance } from '@cavalcade/core/text/format';
import { useTranslation } from 'react-i18next';
import { useUnits } from '../../hooks/useUnits';
import { formatRating } from '../../utils/roadDisplay';
import StatRow from '../ui/StatRow';

export default function RoadStats({ road }) {
  const { t } = useTranslation();
  const units = useUnits();
  const { lengthM, curveDistanceM, ratingAvg, ratingCount } = road;
  const length = { label: t('discover.detail.length'), value: formatDistance(lengthM, units) };
  const rating = {
    label: t('discover.detail.rating'),
    value: ratingCount > 0 ? formatRating(ratingAvg) : '–',
  };
  if (road.curated) {
    const reviews = { label: t('discover.detail.reviews'), value: ratingCount };
    return <StatRow stats={[length, rating, reviews]} />;
  }
  const curvePercent = Math.round((100 * curveDistanceM) / lengthM);
  const curves = { label: t('discover.detail.bends'), value: `${curvePercent}%` };
  return <StatRow stats={[length, curves, rating]} />;
}
