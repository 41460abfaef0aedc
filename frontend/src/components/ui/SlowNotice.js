import { useTranslation } from 'react-i18next';
import { useIsSlow } from '../../hooks/useIsSlow';
import Notice from './Notice';

/** Render it while a call is pending. It appears, with Retry, once the call is slow. */
export default function SlowNotice({ onRetry }) {
  const { t } = useTranslation();
  const isSlow = useIsSlow(true);
  const action = { label: t('retry'), onPress: () => onRetry() };
  return isSlow && <Notice icon="timer-sand" message={t('slow')} action={action} />;
}
