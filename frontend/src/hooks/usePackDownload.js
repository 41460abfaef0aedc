import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useOverlays } from '../context/OverlayContext';
import { useServices } from '../context/ServicesContext';
import { selectIsOnline } from '../store/connection';
import { selectIsSignedIn } from '../store/session';
import { useIsFreeUser } from './useIsFreeUser';

/** Returns `downloadPack({ id, title })`. It leads a guest to sign-in and a free user to the paywall. */
export function usePackDownload() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { packs } = useServices();
  const { showToast, showError } = useOverlays();
  const isSignedIn = useSelector(selectIsSignedIn);
  const isOnline = useSelector(selectIsOnline);
  const isFreeUser = useIsFreeUser();

  function queueDownload(route) {
    try {
      packs.queueDownload(route);
      showToast(t(isOnline ? 'offline.started' : 'offline.waiting', { title: route.title }));
    } catch (error) {
      showError(error);
    }
  }

  return function downloadPack(route) {
    if (!isSignedIn) navigation.navigate('SignIn');
    else if (isFreeUser) navigation.navigate('Paywall', { feature: 'offline' });
    else queueDownload(route);
  };
}
