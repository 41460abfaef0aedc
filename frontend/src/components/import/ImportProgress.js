import { useTranslation } from 'react-i18next';
import TaskProgress from '../ui/TaskProgress';
import Text from '../ui/Text';

function getTitleKey(source) {
  if (source.file) return 'imports.progress.file';
  return source.url ? 'imports.progress.link' : 'imports.progress.recording';
}

export default function ImportProgress({ source, onCancel, onRetry }) {
  const { t } = useTranslation();
  return (
    <TaskProgress title={t(getTitleKey(source))} onCancel={onCancel} onRetry={onRetry}>
      {source.file && (
        <Text variant="strong" align="center" numberOfLines={2}>
          {source.file.name}
        </Text>
      )}
      <Text color="textSecondary" align="center">
        {t('imports.progress.message')}
      </Text>
    </TaskProgress>
  );
}
