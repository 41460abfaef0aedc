import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { radii, sizes, spacing } from '../../theme/tokens';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/** A filter or a choice. `hasMenu` marks one that opens a list of options. */
export default function Chip({ label, icon, isSelected = false, hasMenu, onPress }) {
  const { colors } = useTheme();
  const contentColor = isSelected ? 'onBrand' : 'text';
  const surface = isSelected
    ? { backgroundColor: colors.brand, borderColor: colors.brandOutline }
    : { backgroundColor: colors.card, borderColor: colors.divider };
  return (
    <Touchable label={label} aria-selected={isSelected} onPress={onPress} style={styles.target}>
      <View style={[styles.chip, surface]}>
        {icon && <Icon name={icon} size={16} color={contentColor} />}
        <Text variant="label" color={contentColor} style={styles.label}>
          {label}
        </Text>
        {hasMenu && <Icon name="chevron-down" size={16} color={contentColor} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
