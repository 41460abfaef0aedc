import { useTranslation } from 'react-i18next';
import Row from '../ui/Row';
import RowGroup from '../ui/RowGroup';
import DateTimeInput from './DateTimeInput';

const PICKER_MODES = ['date', 'time'];

/** One row for the date and one for the time of the local date-time `value`. */
export default function DateTimeRows({ value, onChange }) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {PICKER_MODES.map((mode) => {
        const label = t(`dateTime.${mode}`);
        const input = <DateTimeInput mode={mode} label={label} value={value} onChange={onChange} />;
        return <Row key={mode} title={label} trailing={input} />;
      })}
    </RowGroup>
  );
}
