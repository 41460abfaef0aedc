import { formatTime } from '@cavalcade/core/text/dateTime';
import { millisecondsInHour } from 'date-fns/constants';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import Button from '../ui/Button';
import IconButton from '../ui/IconButton';
import { getUpcomingDepartureMs } from './departure';
import DepartureSheet from './DepartureSheet';

/** Moves the departure by an hour, or to a chosen date and time, but never into the past. */
export default function DepartureBar({ departureMs, timeZone, onChange }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const changeDeparture = (newDepartureMs) => onChange(getUpcomingDepartureMs(newDepartureMs));

  return (
    <View style={styles.bar}>
      <IconButton
        variant="square"
        icon="chevron-left"
        label={t('conditions.departure.earlier')}
        isDisabled={getUpcomingDepartureMs(departureMs - millisecondsInHour) >= departureMs}
        onPress={() => changeDeparture(departureMs - millisecondsInHour)}
      />
      <Button
        label={t('conditions.departure.leaveAt', { time: formatTime(departureMs, timeZone) })}
        accessibilityHint={t('conditions.departure.change')}
        onPress={() => setIsSheetOpen(true)}
        style={styles.time}
      />
      <IconButton
        variant="square"
        icon="chevron-right"
        label={t('conditions.departure.later')}
        onPress={() => changeDeparture(departureMs + millisecondsInHour)}
      />
      {isSheetOpen && (
        <DepartureSheet
          departureMs={departureMs}
          timeZone={timeZone}
          onChange={changeDeparture}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: spacing.sm },
  time: { flex: 1, paddingHorizontal: spacing.sm },
});
