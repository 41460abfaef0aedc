import { useTranslation } from 'react-i18next';
import Notice from '../ui/Notice';

/** Says why there is no forecast. `status` is that of the weather reply. */
export default function ForecastNotice({ status, action }) {
  const { t } = useTranslation();
  return (
    <Notice
      tone="neutral"
      icon={status === 'notYet' ? 'calendar-clock-outline' : 'cloud-question-outline'}
      title={t(`conditions.forecast.${status}.title`)}
      message={t(`conditions.forecast.${status}.message`)}
      action={action}
    />
  );
}
