import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectIsSignedIn } from '../../store/session';
import Placeholder from '../ui/Placeholder';
import AppHeader from './AppHeader';
import PageTitle from './PageTitle';
import Screen from './Screen';

/** Renders `children` for a signed-in user, and otherwise a whole screen that invites sign-in. */
export default function AccountGate({ title, message, isTab, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSignedIn = useSelector(selectIsSignedIn);
  if (isSignedIn) return children;
  return (
    <Screen header={!isTab && <AppHeader title={title} />}>
      {isTab && <PageTitle title={title} />}
      <Placeholder
        icon="account-key-outline"
        title={t('accountRequired')}
        message={message}
        action={{ label: t('signIn'), onPress: () => navigation.navigate('SignIn') }}
      />
    </Screen>
  );
}
