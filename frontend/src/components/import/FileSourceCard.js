import { useTranslation } from 'react-i18next';
import { useOverlays } from '../../context/OverlayContext';
import { isTransientError } from '../../services/apiClient';
import { pickDocument } from '../../services/documents';
import Button from '../ui/Button';
import ErrorNotice from '../ui/ErrorNotice';
import Text from '../ui/Text';
import SourceCard from './SourceCard';

export default function FileSourceCard({ error, isDropSupported, onSelect, onRetry }) {
  const { t } = useTranslation();
  const { showError } = useOverlays();

  async function chooseFile() {
    const file = await pickDocument().catch(showError);
    if (file) onSelect(file);
  }

  return (
    <SourceCard
      icon="map-marker-path"
      title={t('imports.file.title')}
      message={t('imports.file.message')}
    >
      {error && (
        <ErrorNotice error={error} onRetry={isTransientError(error) ? onRetry : undefined} />
      )}
      <Button icon="folder-open-outline" label={t('imports.file.choose')} onPress={chooseFile} />
      <Text variant="caption" color="textSecondary" align="center">
        {t(isDropSupported ? 'imports.file.dropHint' : 'imports.file.limit')}
      </Text>
    </SourceCard>
  );
}
