import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import FailureScreen from './FailureScreen';

export default function RestoreFailure() {
  const { t } = useTranslation();
  const { session } = useServices();
  return (
    <FailureScreen
      title={t('restoreFailure.title')}
      message={t('restoreFailure.message')}
      action={{ label: t('retry'), onPress: session.retryRestore }}
      secondaryAction={{ label: t('restoreFailure.signIn'), onPress: session.skipRestore }}
    />
  );
}
