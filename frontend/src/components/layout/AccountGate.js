import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectIsSignedIn } from '../../store/session';
import AppHeader from './AppHeader';
import PageTitle from './PageTitle';
import Screen from './Screen';
import SignInPlaceholder from './SignInPlaceholder';

/** Renders `children` for a signed-in user, and otherwise a whole screen that invites sign-in. */
export default function AccountGate({ title, message, isTab, children }) {
  const { t } = useTranslation();
  const isSignedIn = useSelector(selectIsSignedIn);
  if (isSignedIn) return children;
  return (
    <Screen header={!isTab && <AppHeader title={title} />}>
      {isTab && <PageTitle title={title} />}
      <SignInPlaceholder title={t('accountRequired')} message={message} />
    </Screen>
  );
}
