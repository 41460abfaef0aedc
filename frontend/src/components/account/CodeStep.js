import { EMAIL_CODE_LENGTH, EMAIL_CODE_LIFETIME_S } from '@cavalcade/core/schemas/account';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useEmailSignIn } from '../../queries/account';
import AppHeader from '../layout/AppHeader';
import Screen from '../layout/Screen';
import Button from '../ui/Button';
import Text from '../ui/Text';
import CodeField from './CodeField';
import RequestNotice from './RequestNotice';
import ResendCodeButton from './ResendCodeButton';

function isCodeRefused(error) {
  return error?.status === 401;
}

export default function CodeStep({ email, onChangeEmail }) {
  const { t } = useTranslation();
  const signIn = useEmailSignIn();
  const [code, setCode] = useState('');

  function submitCode(completeCode) {
    signIn.mutate(
      { email, code: completeCode },
      { onError: (error) => isCodeRefused(error) && setCode('') },
    );
  }

  function changeCode(nextCode) {
    if (signIn.isPending) return;
    signIn.reset();
    setCode(nextCode);
    if (nextCode.length === EMAIL_CODE_LENGTH) submitCode(nextCode);
  }

  return (
    <Screen
      header={<AppHeader title={t('account.code.title')} subtitle={email} />}
      footer={
        <Button
          label={t('signIn')}
          isDisabled={code.length < EMAIL_CODE_LENGTH}
          isLoading={signIn.isPending}
          onPress={() => submitCode(code)}
        />
      }
    >
      <Text color="textSecondary" align="center">
        {t('account.code.message', { minutes: EMAIL_CODE_LIFETIME_S / 60 })}
      </Text>
      <CodeField code={code} hasError={isCodeRefused(signIn.error)} onChange={changeCode} />
      <RequestNotice mutation={signIn} onRetry={() => submitCode(code)} />
      <ResendCodeButton
        email={email}
        isCodeExpired={signIn.error?.code === 'expiredCode'}
        onSent={() => changeCode('')}
      />
      <Button variant="plain" label={t('account.code.changeEmail')} onPress={onChangeEmail} />
    </Screen>
  );
}
