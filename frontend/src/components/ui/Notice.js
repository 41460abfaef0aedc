import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { radii, sizes, spacing } from '../../theme/tokens';
import Icon from './Icon';
import Text from './Text';
import { TONES } from './tones';
import Touchable from './Touchable';

/** An inline message. `action` is `{ label, onPress }`. */
export default function Notice({
  title,
  message,
  icon = 'alert-outline',
  tone = 'caution',
  action,
  style,
}) {
  const { colors } = useTheme();
  const { fill, content } = TONES[tone];
  return (
    <View aria-live="polite" style={[styles.notice, { backgroundColor: colors[fill] }, style]}>
      <Icon name={icon} color={content} />
      <View style={styles.texts}>
        {Boolean(title) && (
          <Text variant="strong" color={content}>
            {title}
          </Text>
        )}
        {Boolean(message) && (
          <Text variant="caption" color={content}>
            {message}
          </Text>
        )}
      </View>
      {action && (
        <Touchable label={action.label} onPress={action.onPress} style={styles.action}>
          <Text variant="label" color={content} align="center" style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.md,
  },
  texts: { flex: 1, paddingVertical: spacing.md },
  action: {
    minWidth: sizes.touchTarget,
    maxWidth: '35%',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
});
