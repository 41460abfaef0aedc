import { emailRequestSchema } from '@cavalcade/core/schemas/account';
import { useTranslation } from 'react-i18next';
import CodeStep from '../components/account/CodeStep';
import RequestNotice from '../components/account/RequestNotice';
import AppHeader from '../components/layout/AppHeader';
import Screen from '../components/layout/Screen';
import Button from '../components/ui/Button';
import FormTextField from '../components/ui/FormTextField';
import Text from '../components/ui/Text';
import { useSchemaForm } from '../hooks/useSchemaForm';
import { useRequestEmailCode } from '../queries/account';

export default function EmailSignInScreen() {
  const { t } = useTranslation();
  const { control, handleSubmit } = useSchemaForm(emailRequestSchema, { email: '' });
  const requestCode = useRequestEmailCode();
  const submitEmail = handleSubmit(({ email }) => requestCode.mutate(email));

  if (requestCode.isSuccess) {
    return <CodeStep email={requestCode.variables} onChangeEmail={requestCode.reset} />;
  }

  return (
    <Screen
      header={<AppHeader title={t('account.welcome.email')} />}
      footer={
        <Button
          label={t('account.email.submit')}
          isLoading={requestCode.isPending}
          onPress={submitEmail}
        />
      }
    >
      <Text color="textSecondary">{t('account.email.message')}</Text>
      <FormTextField
        control={control}
        name="email"
        label={t('account.email.label')}
        placeholder={t('account.email.placeholder')}
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        enterKeyHint="send"
        onSubmitEditing={submitEmail}
      />
      <RequestNotice mutation={requestCode} onRetry={submitEmail} />
    </Screen>
  );
}
