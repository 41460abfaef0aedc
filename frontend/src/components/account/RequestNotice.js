import { useTranslation } from 'react-i18next';
import { useIsSlow } from '../../hooks/useIsSlow';
import ErrorNotice from '../ui/ErrorNotice';
import Notice from '../ui/Notice';

/** The failure of `mutation`, or Retry once it is slow. */
export default function RequestNotice({ mutation, onRetry }) {
  const { t } = useTranslation();
  const isSlow = useIsSlow(mutation.isPending);
  if (!isSlow) return <ErrorNotice error={mutation.error} />;
  return (
    <Notice
      icon="timer-sand"
      message={t('slow')}
      action={{ label: t('retry'), onPress: () => onRetry() }}
    />
  );
}
