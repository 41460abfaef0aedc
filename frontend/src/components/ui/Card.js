import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { radii, shadows, spacing } from '../../theme/tokens';
import Touchable from './Touchable';

/** With `onPress` and `label` the whole card is a button. */
export default function Card({ isPadded = true, onPress, label, style, children }) {
  const { colors } = useTheme();
  const cardStyle = [
    styles.card,
    isPadded && styles.padded,
    { backgroundColor: colors.card, borderColor: colors.divider },
    style,
  ];
  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable label={label} onPress={onPress} style={cardStyle}>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.md, borderWidth: 1, overflow: 'hidden', ...shadows.soft },
  padded: { padding: spacing.lg, gap: spacing.sm },
});
