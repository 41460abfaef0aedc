import { useTheme } from '@cavalcade/frontend/src/context/ThemeContext';
import { radii, shadows, spacing } from '@cavalcade/frontend/src/theme/tokens';
import { StyleSheet, View } from 'react-native';

export default function TemplateCard({ color, children }) {
  const { colors } = useTheme();
  return <View style={[styles.card, { backgroundColor: color ?? colors.raised }]}>{children}</View>;
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: spacing.md, borderRadius: radii.sm, ...shadows.raised },
});
