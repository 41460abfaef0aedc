import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme/tokens';

/** One block for each of `heights`, in the shape of the content that is loading. */
export default function Skeleton({ heights }) {
  const { colors } = useTheme();
  return (
    <View style={styles.stack}>
      {heights.map((height, index) => (
        <View key={index} style={[styles.block, { height, backgroundColor: colors.inset }]}>
          <View style={[styles.line, styles.titleLine, { backgroundColor: colors.page }]} />
          <View style={[styles.line, { backgroundColor: colors.page }]} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  block: {
    justifyContent: 'flex-end',
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.md,
    overflow: 'hidden',
  },
  line: { width: '35%', height: 10, borderRadius: radii.pill },
  titleLine: { width: '60%', height: 14 },
});
