import { useTranslation } from 'react-i18next';
import { isTransientError } from '../../services/apiClient';
import ErrorNotice from '../ui/ErrorNotice';
import Notice from '../ui/Notice';

export default function DescriptionError({ error, onRetry, onReplaceName }) {
  const { t } = useTranslation();
  const { name, suggestion } = error.details ?? {};
  if (!suggestion) {
    return <ErrorNotice error={error} onRetry={isTransientError(error) && onRetry} />;
  }
  return (
    <Notice
      icon="map-marker-question-outline"
      message={t('describe.suggestion.message', { name, suggestion })}
      action={{
        label: t('describe.suggestion.accept'),
        onPress: () => onReplaceName(name, suggestion),
      }}
    />
  );
}
