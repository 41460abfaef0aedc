import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useServices } from '../../context/ServicesContext';
import { usePlatformSignIn } from '../../queries/account';
import { selectIsSessionExpired } from '../../store/session';
import Button from '../ui/Button';
import ErrorNotice from '../ui/ErrorNotice';
import Notice from '../ui/Notice';
import AppleSignInButton from './AppleSignInButton';

export default function SignInOptions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { platformSignIn } = useServices();
  const isSessionExpired = useSelector(selectIsSessionExpired);
  const { mutate: signIn, isPending, error, variables } = usePlatformSignIn();
  const pendingProvider = isPending ? variables.provider : null;

  useEffect(() => {
    const credential = platformSignIn.takeRedirectCredential();
    if (credential) signIn({ provider: credential.provider, credential });
  }, [platformSignIn, signIn]);

  function renderProviderButton(provider) {
    const onPress = () => signIn({ provider });
    if (provider === pendingProvider) {
      return (
        <Button
          key={provider}
          variant="secondary"
          label={t('account.welcome.signingIn')}
          isLoading
        />
      );
    }
    if (provider === 'apple') return <AppleSignInButton key={provider} onPress={onPress} />;
    return (
      <Button
        key={provider}
        variant="secondary"
        icon="google"
        label={t('account.welcome.google')}
        onPress={onPress}
      />
    );
  }

  return (
    <>
      {isSessionExpired && !error && (
        <Notice icon="account-clock-outline" message={t('account.welcome.expired')} />
      )}
      <ErrorNotice error={error} />
      {platformSignIn.providers.map(renderProviderButton)}
      <Button
        icon="email-outline"
        label={t('account.welcome.email')}
        onPress={() => navigation.navigate('EmailSignIn')}
      />
    </>
  );
}
