import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { fonts, radii, sizes, spacing } from '../../theme/tokens';
import Text, { MAX_FONT_SCALE } from './Text';

export default function TextField({ label, hint, error, onBlur, style, ...inputProps }) {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.routeLine : colors.fieldBorder;
  useAnnouncement(error && `${label}. ${error}`);

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <View style={styles.field}>
      <Text variant="label" aria-hidden style={styles.text}>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textSecondary}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          { color: colors.text, backgroundColor: colors.card },
          { borderColor: error ? colors.negative : validBorderColor },
          style,
        ]}
        {...inputProps}
      />
      {Boolean(error || hint) && (
        <Text
          variant="caption"
          role={error ? 'alert' : undefined}
          color={error ? 'negative' : 'textSecondary'}
          style={styles.text}
        >
          {error || hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  text: { paddingHorizontal: spacing.xs },
  input: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.sm,
    borderWidth: 1,
    fontFamily: fonts.medium,
    fontSize: 16,
    // The border shows focus and errors, and a browser's outline would cover it.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 2 * sizes.button, textAlignVertical: 'top' },
});
