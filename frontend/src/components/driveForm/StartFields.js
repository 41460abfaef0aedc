import { getTimeZone } from '@cavalcade/core/drive/schedule';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Notice from '../ui/Notice';
import Section from '../ui/Section';
import DateTimeRows from './DateTimeRows';

function getZoneCity(timeZone) {
  return timeZone.split('/').at(-1).replaceAll('_', ' ');
}

export default function StartFields({ control, meetingPoint }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'localStart' });
  const city = getZoneCity(getTimeZone(meetingPoint));
  return (
    <Section title={t('drives.form.when')} footnote={t('drives.form.zoneHint', { city })}>
      <DateTimeRows value={field.value} onChange={field.onChange} />
      {fieldState.error && (
        <Notice tone="negative" icon="clock-alert-outline" message={fieldState.error.message} />
      )}
    </Section>
  );
}
