import { getTimeZone } from '@cavalcade/core/drive/schedule';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Notice from '../ui/Notice';
import Row from '../ui/Row';
import RowGroup from '../ui/RowGroup';
import Section from '../ui/Section';
import DateTimeInput from './DateTimeInput';

const PICKER_MODES = ['date', 'time'];

function getZoneCity(timeZone) {
  return timeZone.split('/').at(-1).replaceAll('_', ' ');
}

export default function StartFields({ control, meetingPoint }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'localStart' });
  const city = getZoneCity(getTimeZone(meetingPoint));
  return (
    <Section title={t('drives.form.when')} footnote={t('drives.form.zoneHint', { city })}>
      <RowGroup>
        {PICKER_MODES.map((mode) => {
          const label = t(`drives.form.${mode}`);
          const input = (
            <DateTimeInput
              mode={mode}
              label={label}
              value={field.value}
              onChange={field.onChange}
            />
          );
          return <Row key={mode} title={label} trailing={input} />;
        })}
      </RowGroup>
      {fieldState.error && (
        <Notice tone="negative" icon="clock-alert-outline" message={fieldState.error.message} />
      )}
    </Section>
  );
}
