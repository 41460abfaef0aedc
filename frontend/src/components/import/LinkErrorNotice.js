import { useTranslation } from 'react-i18next';
import { getErrorText } from '../../i18n/errorText';
import ErrorNotice from '../ui/ErrorNotice';
import Notice from '../ui/Notice';

export default function LinkErrorNotice({ error }) {
  const { t } = useTranslation();
  if (error.code !== 'linkUnreadable') return <ErrorNotice error={error} />;
  return (
    <Notice
      tone="negative"
      icon="link-variant-off"
      title={getErrorText(error)}
      message={t(`imports.link.advice.${error.details.reason}`, error.details)}
    />
  );
}
