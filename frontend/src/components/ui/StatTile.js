import { StyleSheet } from 'react-native';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { spacing } from '../../theme/tokens';
import Card from './Card';
import Text from './Text';

export default function StatTile({ value, label }) {
  const isNarrow = useIsNarrowWindow();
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
      <Text
        variant="caption"
        color="textSecondary"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={isNarrow && styles.narrowLabel}
      >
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
  narrowLabel: { fontSize: 12 },
});
