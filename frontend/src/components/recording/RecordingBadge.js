import { useTranslation } from 'react-i18next';
import Badge from '../ui/Badge';

export default function RecordingBadge({ recording }) {
  const { t } = useTranslation();
  if (recording.isUnsent) return <Badge icon="cloud-upload-outline" label={t('sync.pending')} />;
  return recording.isSimulated && <Badge tone="neutral" label={t('recording.simulated')} />;
}
