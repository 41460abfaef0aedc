import { toLocalDateTime } from '@cavalcade/core/drive/schedule';
import { formatDate, formatTime } from '@cavalcade/core/text/dateTime';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import { Platform } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import Button from '../ui/Button';

/** The system's picker for the 'date' or 'time' (`mode`) of the local date-time `value`. */
export default function DateTimeInput({ mode, label, value, onChange }) {
  const { isNight } = useTheme();
  // The pickers take a Date, so the clock time passes through the device's zone and back.
  const date = parseISO(value);
  const pickerProps = {
    mode,
    value: date,
    onValueChange: (_event, pickedDate) => onChange(toLocalDateTime(pickedDate)),
  };

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...pickerProps}
        display="compact"
        accessibilityLabel={label}
        themeVariant={isNight ? 'dark' : 'light'}
      />
    );
  }
  return (
    <Button
      isCompact
      variant="secondary"
      label={mode === 'date' ? formatDate(date) : formatTime(date)}
      accessibilityHint={label}
      onPress={() => DateTimePickerAndroid.open(pickerProps)}
    />
  );
}
