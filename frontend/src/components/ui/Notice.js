import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { radii, sizes, spacing } from '../../theme/tokens';
import Icon from './Icon';
import Text from './Text';
import { TONES } from './tones';
import Touchable from './Touchable';

// An action that would leave less than this for the text moves below it.
const MIN_TEXT_WIDTH = 150;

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
      <View style={styles.body}>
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
            <Text variant="label" color={content} style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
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
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
    paddingVertical: spacing.md,
  },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_TEXT_WIDTH },
  action: {
    minWidth: sizes.touchTarget,
    marginVertical: -spacing.md,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
});
