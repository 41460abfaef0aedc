import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { radii, shadows, sizes } from '../../theme/tokens';
import Icon from './Icon';
import Touchable from './Touchable';

const VARIANTS = {
  raised: { fill: 'raised', content: 'text', shadow: shadows.raised },
  highlight: { fill: 'highlight', content: 'onHighlight', shadow: shadows.raised },
  positive: { fill: 'positiveFill', content: 'onBrand', shadow: shadows.raised },
  onBrand: { fill: 'onBrandSurface', content: 'onBrand' },
  plain: { fill: 'transparent', content: 'textSecondary' },
  square: { fill: 'raised', content: 'text' },
};

/** A round control. The `square` variant matches the height of a `Button` beside it. */
export default function IconButton({
  icon,
  variant = 'raised',
  size = sizes.touchTarget,
  isLoading,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const { fill, content, shadow } = VARIANTS[variant];
  return (
    <Touchable
      aria-busy={isLoading}
      style={[
        styles.button,
        { width: size, height: size, backgroundColor: colors[fill], borderColor: colors.divider },
        variant === 'square' && styles.square,
        shadow,
        style,
      ]}
      {...touchableProps}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[content]} />
      ) : (
        <Icon name={icon} size={size / 2} color={content} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  square: { width: sizes.button, height: sizes.button, borderRadius: radii.md, borderWidth: 1 },
});
