import { formatDateTime } from '@cavalcade/core/text/dateTime';
import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '../context/OverlayContext';
import { shareMessage } from '../services/shareSheet';

/** Actions that pass the link of `drive`, or a prepared message about it, to other apps. */
export function useDriveSharing(drive) {
  const { t } = useTranslation();
  const { showError, showToast } = useOverlays();

  async function sharePreparedMessage(messageKey) {
    const message = t(messageKey, {
      title: drive.title,
      start: formatDateTime(drive.startsAt, drive.timeZone),
      place: drive.meetPlace,
      url: drive.shareUrl,
    });
    try {
      const { isCopied } = await shareMessage(message);
      if (isCopied) showToast(t('drives.messages.copied'));
    } catch (error) {
      showError(error);
    }
  }

  async function copyLink() {
    if (await setStringAsync(drive.shareUrl)) showToast(t('drives.messages.copied'));
  }

  return {
    shareInvitation: () => sharePreparedMessage('drives.messages.invitation'),
    shareCancellation: () => sharePreparedMessage('drives.messages.cancellation'),
    copyLink,
  };
}
