import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '../context/OverlayContext';
import { useServices } from '../context/ServicesContext';

async function fetchPermissions(location) {
  const current = await location.getPermission();
  const foreground = current === 'undetermined' ? await location.requestPermission() : current;
  return { foreground, background: await location.getBackgroundPermission() };
}

/** A query of `{ foreground, background }`. It asks on first use, and updates after a visit to settings. */
export function useLocationPermissions() {
  const { location } = useServices();
  return useQuery({
    queryKey: ['locationPermissions'],
    queryFn: () => fetchPermissions(location),
    gcTime: 0,
  });
}

/** Returns the function that a Start button calls first. A refusal warns but does not block. */
export function useBackgroundPermissionRequest() {
  const { t } = useTranslation();
  const { location } = useServices();
  const { askConfirmation, showToast } = useOverlays();

  return async function requestBackgroundPermission() {
    if ((await location.getBackgroundPermission()) !== 'undetermined') return;
    const isAccepted = await askConfirmation({
      title: t('guidance.permission.backgroundTitle'),
      message: t('guidance.permission.backgroundMessage'),
      confirmLabel: t('guidance.permission.continue'),
      cancelLabel: t('guidance.permission.notNow'),
    });
    const isGranted = isAccepted && (await location.requestBackgroundPermission()) === 'granted';
    if (!isGranted) showToast(t('guidance.permission.backgroundWarning'));
  };
}
