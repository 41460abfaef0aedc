import { isDriveActive } from '@cavalcade/core/drive/lifecycle';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useOverlays } from '../context/OverlayContext';
import { useServices } from '../context/ServicesContext';
import { useLeaveDrive } from '../queries/attendance';
import { useCancelDrive, useEndDrive } from '../queries/drives';
import { useDriveSharing } from './useDriveSharing';
import { useOpenPlanner } from './useOpenPlanner';
import { useRouteExport } from './useRouteExport';

function useEditItems(drive, route) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openPlanner = useOpenPlanner();
  const isActive = isDriveActive(drive);
  if (!drive.isOrganizer) return [];
  return [
    isActive && {
      label: t('drives.menu.edit'),
      icon: 'pencil-outline',
      onPress: () => navigation.navigate('DriveForm', { driveId: drive.id }),
    },
    isActive &&
      route && {
        label: t('drives.menu.editRoute'),
        subtitle: t('drives.menu.editRouteHint'),
        icon: 'map-marker-path',
        onPress: () => openPlanner({ route }),
      },
    {
      label: t('drives.menu.duplicate'),
      icon: 'content-copy',
      onPress: () => navigation.navigate('DriveForm', { duplicateDriveId: drive.id }),
    },
  ];
}

function useSharingItems(drive) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { api } = useServices();
  const { showError } = useOverlays();
  const { shareInvitation } = useDriveSharing(drive);
  const calendarUrl = api.getUrl(`/share/${drive.shareToken}/calendar`);
  if (!isDriveActive(drive)) return [];
  return [
    { label: t('drives.detail.share'), icon: 'share-variant-outline', onPress: shareInvitation },
    {
      label: t('drives.menu.qrCode'),
      icon: 'qrcode',
      onPress: () => navigation.navigate('DriveInvite', { driveId: drive.id }),
    },
    {
      label: t('drives.menu.calendar'),
      icon: 'calendar-plus',
      onPress: () => Linking.openURL(calendarUrl).catch(showError),
    },
  ];
}

function useRouteItems({ id: driveId, routeId, status }, { exportGpx, openRouteSheet }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (status === 'cancelled') return [];
  return [
    {
      label: t('drives.menu.preview'),
      icon: 'video-3d',
      onPress: () => navigation.navigate('Preview3d', { routeId, driveId }),
    },
    { label: t('imports.export.gpx'), icon: 'file-export-outline', onPress: exportGpx },
    { label: t('imports.export.sheet'), icon: 'printer-outline', onPress: openRouteSheet },
  ];
}

function useDestructiveItems(drive) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { askConfirmation, showError, showToast } = useOverlays();
  const { shareCancellation } = useDriveSharing(drive);
  const endDrive = useEndDrive();
  const cancelDrive = useCancelDrive();
  const leaveDrive = useLeaveDrive();

  async function confirmAction({ action, mutation, onDone }) {
    const isConfirmed = await askConfirmation({
      title: t(`drives.confirm.${action}.title`),
      message: t(`drives.confirm.${action}.message`),
      confirmLabel: t(`drives.menu.${action}`),
      cancelLabel: t(`drives.confirm.${action}.dismiss`),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    mutation.mutate(drive, {
      onSuccess({ isQueued }) {
        if (isQueued) showToast(t('sync.queued'));
        onDone?.();
      },
      onError: showError,
    });
  }

  function createItem({ icon, ...options }) {
    const label = t(`drives.menu.${options.action}`);
    return { label, icon, isDestructive: true, onPress: () => confirmAction(options) };
  }

  if (!drive.isOrganizer) {
    return [
      createItem({
        action: 'leave',
        icon: 'exit-to-app',
        mutation: leaveDrive,
        onDone: navigation.goBack,
      }),
    ];
  }
  return [
    drive.status === 'live' &&
      createItem({ action: 'end', icon: 'flag-checkered', mutation: endDrive }),
    isDriveActive(drive) &&
      createItem({
        action: 'cancel',
        icon: 'calendar-remove',
        mutation: cancelDrive,
        onDone: shareCancellation,
      }),
  ];
}

/** The menu of `drive`. `route` is undefined while it loads. */
export function useDriveMenu(drive, route) {
  const { showMenu } = useOverlays();
  const routeExport = useRouteExport(drive);
  const items = [
    ...useEditItems(drive, route),
    ...useSharingItems(drive),
    ...useRouteItems(drive, routeExport),
    ...useDestructiveItems(drive),
  ];
  return {
    openMenu: () => showMenu({ title: drive.title, items }),
    isBusy: routeExport.isExporting,
  };
}
