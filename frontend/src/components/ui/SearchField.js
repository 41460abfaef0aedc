import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { fonts, radii, shadows, spacing } from '../../theme/tokens';
import Icon from './Icon';
import IconButton from './IconButton';
import { MAX_FONT_SCALE } from './Text';

export const SEARCH_FIELD_HEIGHT = 48;
const MAX_SEARCH_LENGTH = 100;

/** `label` is both the placeholder and the spoken label. */
export default function SearchField({ label, value, onChangeText, style, ...inputProps }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View
      style={[styles.field, { backgroundColor: colors.card, borderColor: colors.divider }, style]}
    >
      <Icon name="magnify" color="textSecondary" />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
        value={value}
        onChangeText={onChangeText}
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_SEARCH_LENGTH}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[styles.input, { color: colors.text }]}
        {...inputProps}
      />
      {Boolean(value) && (
        <IconButton
          icon="close-circle"
          variant="plain"
          label={t('clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: SEARCH_FIELD_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    borderRadius: radii.pill,
    borderWidth: 1,
    ...shadows.soft,
  },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: spacing.sm,
    fontFamily: fonts.medium,
    fontSize: 15,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
