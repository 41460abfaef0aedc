import { StyleSheet, useWindowDimensions } from 'react-native';
import { sizes, spacing } from '../../theme/tokens';
import Card from './Card';
import Text from './Text';

export default function StatTile({ value, label }) {
  const isNarrow = useWindowDimensions().width < sizes.narrowWindow;
  return (
    <Card isPadded={false} style={styles.tile}>
      <Text
        variant="heading"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={isNarrow && styles.narrowValue}
      >
        {value}
      </Text>
      <Text variant="caption" color="textSecondary" numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  narrowValue: { fontSize: 20 },
});
