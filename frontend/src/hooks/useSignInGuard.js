import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useOverlays } from '../context/OverlayContext';
import { selectIsSignedIn } from '../store/session';

/** Returns `runSignedIn(action)`. A guest is shown `message` with a way to sign in instead. */
export function useSignInGuard(message) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useOverlays();
  const isSignedIn = useSelector(selectIsSignedIn);
  return function runSignedIn(action) {
    if (isSignedIn) action();
    else showToast(message, { label: t('signIn'), onPress: () => navigation.navigate('SignIn') });
  };
}
