import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectDownloadProgress } from '../../store/packs';
import ProgressBar from '../ui/ProgressBar';

export default function DownloadProgress() {
  const { t } = useTranslation();
  const progress = useSelector(selectDownloadProgress);
  const fraction = progress ? progress.receivedByteCount / progress.byteCount : 0;
  return <ProgressBar label={t('offline.progressLabel')} fraction={fraction} />;
}
