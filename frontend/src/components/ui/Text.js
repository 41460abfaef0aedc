import { Text as NativeText } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { fonts, textVariants } from '../../theme/tokens';

export const MAX_FONT_SCALE = 1.5;
// Serif titles are large already, and would otherwise break inside a word.
const MAX_SERIF_FONT_SCALE = 1.15;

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
  const isSerif = variantStyle.fontFamily === fonts.serif;
  return (
    <NativeText
      maxFontSizeMultiplier={isSerif ? MAX_SERIF_FONT_SCALE : MAX_FONT_SCALE}
      style={[variantStyle, { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
