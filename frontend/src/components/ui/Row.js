import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme/tokens';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/** A line of a list. With `onPress` it is a button, with a chevron unless `trailing` is given. */
export default function Row({
  icon,
  leading,
  title,
  subtitle,
  trailing,
  isDestructive,
  onPress,
  ...touchableProps
}) {
  const color = isDestructive ? 'negative' : 'text';
  const hasChevron = onPress && trailing === undefined && !isDestructive;
  const content = (
    <>
      {icon ? <Icon name={icon} size={24} color={color} /> : leading}
      <View style={styles.texts}>
        <Text variant="strong" color={color}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
      {hasChevron ? (
        <Icon name="chevron-right" color="textSecondary" />
      ) : (
        trailing && <View>{trailing}</View>
      )}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      label={title}
      accessibilityHint={subtitle || undefined}
      onPress={onPress}
      style={styles.row}
      {...touchableProps}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
});
