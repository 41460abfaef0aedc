import { Text as NativeText } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { textVariants } from '../../theme/tokens';

export const MAX_FONT_SCALE = 1.5;

function getVariantStyle(variant, isFitted) {
  if (!isFitted) return textVariants[variant];
  // A fixed line height never fits a box that layout has rounded down, so iOS would shrink the text
  // to 4 points: https://github.com/react/react-native/issues/52642
  const { lineHeight, ...fontStyle } = textVariants[variant];
  return { ...fontStyle, includeFontPadding: false };
}

/** `variant` names an entry of `textVariants` and `color` a theme color. */
export default function Text({ variant = 'body', color = 'text', align, style, ...textProps }) {
  const { colors } = useTheme();
  const variantStyle = getVariantStyle(variant, textProps.adjustsFontSizeToFit);
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[variantStyle, { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
