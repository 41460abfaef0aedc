import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { radii, sizes, spacing } from '../../theme/tokens';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const VARIANTS = {
  primary: { fill: 'brand', border: 'brandOutline', content: 'onBrand' },
  secondary: { fill: 'raised', border: 'divider', content: 'text' },
  highlight: { fill: 'highlight', border: 'highlight', content: 'onHighlight' },
  destructive: { fill: 'negativeSurface', border: 'negativeSurface', content: 'negative' },
  plain: { fill: 'transparent', border: 'transparent', content: 'accent' },
};

export default function Button({
  label,
  icon,
  variant = 'primary',
  isCompact,
  isLoading,
  onPress,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const { fill, border, content } = VARIANTS[variant];
  return (
    <Touchable
      label={label}
      aria-busy={isLoading}
      onPress={isLoading ? undefined : onPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: colors[fill], borderColor: colors[border] },
        style,
      ]}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator color={colors[content]} />}
      {!isLoading && icon && <Icon name={icon} size={20} color={content} />}
      <Text
        variant={isCompact ? 'label' : 'strong'}
        color={content}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    borderWidth: 1,
  },
  compact: { minHeight: sizes.touchTarget, borderRadius: radii.pill },
  label: { flexShrink: 1 },
});
