import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import Text from '../ui/Text';
import HeatmapCell from './HeatmapCell';

export default function HeatmapLegend({ hasUncountedHours, hasDeparture }) {
  const { t } = useTranslation();
  const entries = [
    { name: 'quiet', level: 0.2 },
    { name: 'busy', level: 1 },
    hasUncountedHours && { name: 'notCounted', level: null },
    hasDeparture && { name: 'departure', level: 0, isDeparture: true },
  ];
  return (
    <View aria-hidden style={styles.legend}>
      {entries.filter(Boolean).map(({ name, ...cellProps }) => (
        <View key={name} style={styles.entry}>
          <HeatmapCell {...cellProps} style={styles.swatch} />
          <Text variant="caption" color="textSecondary">
            {t(`conditions.popularTimes.${name}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, marginTop: spacing.sm },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 14, height: 14 },
});
