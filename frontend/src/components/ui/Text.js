import { Text as NativeText } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { textVariants } from '../../theme/tokens';

export const MAX_FONT_SCALE = 1.5;

/** `variant` names an entry of `textVariants` and `color` a theme color. */
export default function Text({ variant = 'body', color = 'text', align, style, ...textProps }) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[textVariants[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
