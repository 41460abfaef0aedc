import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useUnits } from '../../hooks/useUnits';
import { formatRouteTotals } from '../../utils/driveDisplay';
import Badge from '../ui/Badge';
import Text from '../ui/Text';
import ThumbnailCard from './ThumbnailCard';

export default function RouteCard({ route }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const units = useUnits();
  return (
    <ThumbnailCard
      geometry={route.coverGeometry}
      title={route.title}
      subtitle={formatRouteTotals(route, units)}
      onPress={() => navigation.navigate('RouteDetail', { routeId: route.id })}
    >
      {route.isPending ? (
        <Badge tone="caution" icon="clock-outline" label={t('sync.pending')} />
      ) : (
        <Text variant="caption" color="textSecondary">
          {t(`planner.modes.${route.mode}`)} · {t('planner.stopCount', { count: route.stopCount })}
        </Text>
      )}
    </ThumbnailCard>
  );
}
