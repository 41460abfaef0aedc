import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { getErrorText } from '../../i18n/errorText';
import Notice from './Notice';

/** Shows `error` in the user's words, or nothing without one. */
export default function ErrorNotice({ error, onRetry }) {
  const { t } = useTranslation();
  const message = error && getErrorText(error);
  useAnnouncement(message);
  if (!error) return null;
  const action = onRetry && { label: t('retry'), onPress: () => onRetry() };
  return <Notice tone="negative" icon="alert-circle-outline" message={message} action={action} />;
}
