import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme/tokens';
import Icon from '../ui/Icon';
import Text from '../ui/Text';

/** A line of status over the map. `children` follow the `text`. */
export default function StatusChip({ icon, text, label = text, children }) {
  const { colors, isNight } = useTheme();
  const backgroundColor = isNight ? colors.divider : colors.brandDark;
  return (
    <View accessible aria-label={label} style={[styles.chip, { backgroundColor }]}>
      {icon && <Icon name={icon} size={18} color="onBrand" />}
      <Text variant="strong" color="onBrand" style={styles.text}>
        {text}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.md,
  },
  text: { flexShrink: 1 },
});
