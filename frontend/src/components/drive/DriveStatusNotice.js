import { useTranslation } from 'react-i18next';
import { useOverlays } from '../../context/OverlayContext';
import { useDriveSharing } from '../../hooks/useDriveSharing';
import { useUpdateDrive } from '../../queries/drives';
import Notice from '../ui/Notice';

/** Tells an attendee that `drive` is cancelled, has ended or is closed to new drivers. */
export default function DriveStatusNotice({ drive }) {
  const { t } = useTranslation();
  const { showError } = useOverlays();
  const { shareCancellation } = useDriveSharing(drive);
  const updateDrive = useUpdateDrive(drive);
  const reopenDrive = () => updateDrive.mutate({ isClosed: false }, { onError: showError });
  const { isOrganizer } = drive;

  if (drive.status === 'cancelled') {
    return (
      <Notice
        tone="negative"
        icon="calendar-remove"
        title={t('drives.detail.cancelledTitle')}
        message={t(
          isOrganizer
            ? 'drives.detail.cancelledOrganizerMessage'
            : 'drives.detail.cancelledMessage',
        )}
        action={isOrganizer && { label: t('drives.detail.tellGroup'), onPress: shareCancellation }}
      />
    );
  }
  if (drive.status === 'ended') {
    return (
      <Notice
        tone="neutral"
        icon="flag-checkered"
        title={t('drives.detail.endedTitle')}
        message={t('drives.detail.endedMessage')}
      />
    );
  }
  if (!drive.isClosed) return null;
  return (
    <Notice
      icon="lock-outline"
      title={t('drives.detail.closedTitle')}
      message={t('drives.detail.closedMessage')}
      action={isOrganizer && { label: t('drives.detail.reopen'), onPress: reopenDrive }}
    />
  );
}
