import { fromLocalDateTime, toLocalDateTime } from '@cavalcade/core/drive/schedule';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import DateTimeRows from '../driveForm/DateTimeRows';
import Button from '../ui/Button';
import ModalSheet from '../ui/ModalSheet';
import Text from '../ui/Text';

// A browser's field is empty while it is half typed.
const COMPLETE_DATE_TIME = /^\d{4}-\d\d-\d\dT\d\d:\d\d$/;

export default function DepartureSheet({ departureMs, timeZone, onChange, onClose }) {
  const { t } = useTranslation();
  const [localDeparture, setLocalDeparture] = useState(toLocalDateTime(departureMs, timeZone));
  const isValid =
    COMPLETE_DATE_TIME.test(localDeparture) &&
    localDeparture >= toLocalDateTime(Date.now(), timeZone);

  function confirmDeparture() {
    onChange(fromLocalDateTime(localDeparture, timeZone).getTime());
    onClose();
  }

  return (
    <ModalSheet title={t('conditions.departure.title')} onClose={onClose}>
      <DateTimeRows value={localDeparture} onChange={setLocalDeparture} />
      <Text variant="caption" color={isValid ? 'textSecondary' : 'negative'} aria-live="polite">
        {t(isValid ? 'conditions.departure.hint' : 'conditions.departure.past')}
      </Text>
      <Button
        label={t('conditions.departure.confirm')}
        isDisabled={!isValid}
        onPress={confirmDeparture}
      />
    </ModalSheet>
  );
}
