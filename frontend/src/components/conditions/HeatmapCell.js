import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { radii } from '../../theme/tokens';

const MIN_OPACITY = 0.06;

/** `level` runs from 0 to 1. An hour that was not counted is null, and drawn as an outline. */
export default function HeatmapCell({ level, isDeparture, style }) {
  const { colors } = useTheme();
  // Squaring spreads out daytime levels, which all lie in the upper half of the scale.
  const fill =
    level === null
      ? [styles.outline, { borderColor: colors.fieldBorder }]
      : { backgroundColor: colors.accent, opacity: MIN_OPACITY + (1 - MIN_OPACITY) * level ** 2 };
  return (
    <View style={[styles.cell, style]}>
      <View style={[StyleSheet.absoluteFill, styles.fill, fill]} />
      {isDeparture && (
        <View
          style={[styles.dot, { backgroundColor: colors.highlight, borderColor: colors.brand }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { alignItems: 'center', justifyContent: 'center' },
  fill: { borderRadius: 4 },
  outline: { borderWidth: 1, borderStyle: 'dashed' },
  dot: { width: 12, height: 12, borderRadius: radii.pill, borderWidth: 2 },
});
