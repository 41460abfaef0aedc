import { selectionAsync } from 'expo-haptics';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { radii, sizes, spacing } from '../../theme/tokens';
import Text from './Text';
import Touchable from './Touchable';

/** One choice among a few `options`, each `{ value, label }`. */
export default function SegmentPicker({ label, options, value, onChange }) {
  const { colors } = useTheme();
  const selectedSurface = { backgroundColor: colors.brand, borderColor: colors.brandOutline };

  function selectOption(option) {
    selectionAsync();
    onChange(option.value);
  }

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.inset }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => selectOption(option)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && selectedSurface]}>
              <Text
                variant="label"
                color={isSelected ? 'onBrand' : 'textSecondary'}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.sm + spacing.xs,
  },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touchTarget + spacing.xs,
    paddingVertical: spacing.xs,
  },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.sm,
    borderWidth: 1,
    borderColor: 'transparent',
  },
});
