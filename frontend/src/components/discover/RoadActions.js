import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAddRoad, useDriveRoad } from '../../hooks/useRoadPlanning';
import { spacing } from '../../theme/tokens';
import Button from '../ui/Button';

export default function RoadActions({ road }) {
  const { t } = useTranslation();
  const { addRoad, showPlan, isAdding, isInPlan } = useAddRoad(road);
  const { driveRoad, isOpening } = useDriveRoad(road);
  const planButton = isInPlan
    ? { icon: 'check', variant: 'secondary', label: t('discover.add.open'), onPress: showPlan }
    : { icon: 'plus', variant: 'highlight', label: t('discover.add.label'), onPress: addRoad };
  return (
    <View style={styles.row}>
      <Button {...planButton} isLoading={isAdding} style={styles.button} />
      <Button
        label={t('discover.detail.drive')}
        isLoading={isOpening}
        onPress={driveRoad}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
