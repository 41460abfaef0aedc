import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { getErrorText } from '../../i18n/errorText';
import { selectIsOnline } from '../../store/connection';
import { getPackStatus, selectDownloadProgress } from '../../store/packs';
import { formatSize } from './packDisplay';

/** The sentence that explains the status of `pack`. */
export function usePackDetail(pack) {
  const { t } = useTranslation();
  const status = getPackStatus(pack);
  const isOnline = useSelector(selectIsOnline);
  const progress = useSelector(
    (state) => status === 'downloading' && selectDownloadProgress(state),
  );

  if (status === 'ready') {
    return t('offline.detail.ready', { size: formatSize(pack.file.byteCount) });
  }
  if (status === 'stale') return t('offline.detail.stale');
  if (status === 'queued') {
    return t(isOnline ? 'offline.detail.queued' : 'offline.detail.queuedWithoutSignal');
  }
  if (status === 'failed') {
    const cause = getErrorText(pack.download.error);
    return pack.file ? `${cause} ${t('offline.earlierVersionWorks')}` : cause;
  }
  if (!progress) return t('offline.preparing');
  return t('offline.progress', {
    received: formatSize(progress.receivedByteCount),
    size: formatSize(progress.byteCount),
  });
}
