import { formatDistance } from '@cavalcade/core/text/format';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAddRoad } from '../../hooks/useRoadPlanning';
import { useUnits } from '../../hooks/useUnits';
import { radii, spacing } from '../../theme/tokens';
import { joinDetails } from '../../utils/joinDetails';
import { describeCurves } from '../../utils/roadDisplay';
import ThumbnailCard from '../route/ThumbnailCard';
import IconButton from '../ui/IconButton';
import RatingLine from './RatingLine';

/** `color` is that of the road's line on the map. */
export default function RoadCard({ road, color, isSelected }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const units = useUnits();
  const { addRoad, showPlan, isAdding, isInPlan } = useAddRoad(road);
  const { name } = road;
  const action = isInPlan ? (
    <IconButton
      icon="check"
      variant="positive"
      label={t('discover.add.openNamed', { name })}
      onPress={showPlan}
    />
  ) : (
    <IconButton
      icon="plus"
      variant="highlight"
      label={t('discover.add.named', { name })}
      isLoading={isAdding}
      isDisabled={isAdding}
      onPress={addRoad}
    />
  );
  return (
    <ThumbnailCard
      geometry={road.geometry}
      title={name}
      subtitle={joinDetails([
        formatDistance(road.lengthM, units),
        road.curated ? road.region : describeCurves(road),
      ])}
      action={action}
      onPress={() => navigation.navigate('RoadDetail', { roadId: road.id })}
      style={isSelected && [styles.selected, { borderColor: color }]}
    >
      <View style={styles.footer}>
        <View style={[styles.swatch, { backgroundColor: color }]} />
        <RatingLine road={road} />
      </View>
    </ThumbnailCard>
  );
}

const styles = StyleSheet.create({
  selected: { borderWidth: 2 },
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  swatch: { width: 14, height: 5, borderRadius: radii.pill },
});
