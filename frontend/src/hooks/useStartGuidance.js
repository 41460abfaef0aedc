import { isEarlyStart } from '@cavalcade/core/drive/lifecycle';
import { formatDateTime } from '@cavalcade/core/text/dateTime';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '../context/OverlayContext';
import { useServices } from '../context/ServicesContext';
import { useBackgroundPermissionRequest } from './useLocationPermissions';

/** `startGuidance` takes the options of `guidance.start`. An organizer confirms a very early start. */
export function useStartGuidance() {
  const { t } = useTranslation();
  const { guidance } = useServices();
  const { showMenu, showError } = useOverlays();
  const requestBackgroundPermission = useBackgroundPermissionRequest();
  const { mutate, isPending } = useMutation({
    async mutationFn(options) {
      await requestBackgroundPermission();
      await guidance.start(options);
    },
    onError: showError,
  });

  function confirmEarlyStart(options) {
    const time = formatDateTime(options.drive.startsAt, options.drive.timeZone);
    showMenu({
      title: t('guidance.start.earlyTitle'),
      items: [
        {
          icon: 'steering',
          label: t('guidance.start.startSolo'),
          subtitle: t('guidance.start.startSoloDetail'),
          onPress: () => mutate({ ...options, drive: null }),
        },
        {
          icon: 'car-multiple',
          label: t('guidance.start.startLive'),
          subtitle: t('guidance.start.earlyMessage', { time }),
          onPress: () => mutate(options),
        },
      ],
    });
  }

  function startGuidance(options) {
    const { drive } = options;
    if (drive?.isOrganizer && isEarlyStart(drive, Date.now())) confirmEarlyStart(options);
    else mutate(options);
  }

  return { startGuidance, isStarting: isPending };
}
