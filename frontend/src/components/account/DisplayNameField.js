import { useTranslation } from 'react-i18next';
import FormTextField from '../ui/FormTextField';

export default function DisplayNameField(fieldProps) {
  const { t } = useTranslation();
  return (
    <FormTextField
      name="displayName"
      label={t('account.name.label')}
      hint={t('account.name.hint')}
      autoCapitalize="words"
      autoComplete="name"
      autoCorrect={false}
      enterKeyHint="done"
      {...fieldProps}
    />
  );
}
