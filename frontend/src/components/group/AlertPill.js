import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { radii, shadows, spacing } from '../../theme/tokens';
import Icon from '../ui/Icon';
import Text from '../ui/Text';
import { TONES } from '../ui/tones';

/** A message that floats over the map and is only as wide as its text. */
export default function AlertPill({ icon, title, detail, tone }) {
  const { colors } = useTheme();
  const { fill, content } = TONES[tone];
  return (
    <View accessible style={[styles.pill, { backgroundColor: colors[fill] }]}>
      <Icon name={icon} color={content} />
      <View style={styles.texts}>
        <Text variant="strong" color={content} numberOfLines={2}>
          {title}
        </Text>
        <Text variant="label" color={content}>
          {detail}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    ...shadows.raised,
  },
  texts: { flexShrink: 1 },
});
