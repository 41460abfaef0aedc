import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../context/ThemeContext';
import { usePagePadding } from '../../hooks/usePagePadding';
import { radii, spacing } from '../../theme/tokens';

/** The deep blue block with rounded lower corners that starts a screen. */
export default function HeaderSurface({ minHeight = 0, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const pagePadding = usePagePadding();
  const size = { minHeight: insets.top + minHeight, paddingTop: insets.top + spacing.md };
  return (
    <View style={[styles.surface, pagePadding, size, { backgroundColor: colors.brand }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: {
    justifyContent: 'space-between',
    gap: spacing.lg,
    paddingBottom: spacing.lg,
    borderBottomLeftRadius: radii.lg,
    borderBottomRightRadius: radii.lg,
    overflow: 'hidden',
  },
});
