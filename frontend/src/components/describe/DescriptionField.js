import { MAX_DESCRIPTION_LENGTH } from '@cavalcade/core/schemas/description';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import FormTextField from '../ui/FormTextField';
import Text from '../ui/Text';

/** It has no `maxLength`, which would cut pasted text without saying so. */
export default function DescriptionField({ control, length }) {
  const { t } = useTranslation();
  const counts = { length, limit: MAX_DESCRIPTION_LENGTH };
  return (
    <View>
      <FormTextField
        control={control}
        name="text"
        label={t('describe.field')}
        placeholder={t('describe.placeholder')}
        multiline
        style={styles.input}
      />
      <Text
        variant="caption"
        color={length > MAX_DESCRIPTION_LENGTH ? 'negative' : 'textSecondary'}
        accessibilityLabel={t('describe.counterLabel', counts)}
        style={styles.counter}
      >
        {t('describe.counter', counts)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 140, maxHeight: 220 },
  counter: { position: 'absolute', top: 0, right: spacing.xs },
});
