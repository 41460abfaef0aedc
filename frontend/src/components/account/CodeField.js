import { EMAIL_CODE_LENGTH, normalizeEmailCode } from '@cavalcade/core/schemas/account';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { radii, sizes, spacing } from '../../theme/tokens';
import Text from '../ui/Text';

/** Also finds the code in a pasted subject line. */
function extractCode(text) {
  return normalizeEmailCode(text).replace(/\D/g, '').slice(0, EMAIL_CODE_LENGTH);
}

/** One box a digit, under a single input so that pasting and autofill work. */
export default function CodeField({ code, hasError, onChange }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  function getBorderColor(index) {
    if (hasError) return colors.negative;
    return index === code.length ? colors.routeLine : colors.fieldBorder;
  }

  return (
    <View style={styles.field}>
      {Array.from({ length: EMAIL_CODE_LENGTH }, (_, index) => (
        <View
          key={index}
          aria-hidden
          style={[
            styles.box,
            index === code.length && styles.activeBox,
            { backgroundColor: colors.card, borderColor: getBorderColor(index) },
          ]}
        >
          <Text variant="display" allowFontScaling={false}>
            {code[index]}
          </Text>
        </View>
      ))}
      <TextInput
        aria-label={t('account.code.label')}
        value={code}
        onChangeText={(text) => onChange(extractCode(text))}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        caretHidden
        style={[StyleSheet.absoluteFill, styles.input, { color: colors.transparent }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignSelf: 'center',
    gap: spacing.sm,
    width: '100%',
    maxWidth: sizes.sidePanel,
  },
  box: {
    flex: 1,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
    borderWidth: 1,
  },
  activeBox: { borderWidth: 2 },
  // iOS sends no touches to a fully transparent view.
  input: { opacity: 0.02, fontSize: 16 },
});
