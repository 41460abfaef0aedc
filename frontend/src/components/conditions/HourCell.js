import { formatHour } from '@cavalcade/core/text/dateTime';
import { formatTemperature } from '@cavalcade/core/text/format';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUnits } from '../../hooks/useUnits';
import Icon from '../ui/Icon';
import Text from '../ui/Text';
import { getSkyIcon } from './conditionsDisplay';

const MIN_SHOWN_PRECIPITATION_PERCENT = 20;

export default function HourCell({ hour, timeZone, style }) {
  const { t } = useTranslation();
  const units = useUnits();
  const { sky, isDaylight, temperatureC, precipitationPercent: percent } = hour;
  const time = formatHour(hour.time, timeZone);
  const temperature = temperatureC === null ? null : formatTemperature(temperatureC, units);
  const isPrecipitationLikely = percent >= MIN_SHOWN_PRECIPITATION_PERCENT;
  const spokenParts = [
    time,
    sky && t(`conditions.sky.${sky}`),
    temperature ?? t('conditions.weather.unknown'),
    isPrecipitationLikely && t('conditions.weather.chance', { percent }),
  ];

  return (
    <View
      accessible
      aria-label={spokenParts.filter(Boolean).join(', ')}
      style={[styles.cell, style]}
    >
      <Text variant="caption" color="textSecondary" numberOfLines={1} adjustsFontSizeToFit>
        {time}
      </Text>
      <Icon
        name={getSkyIcon(hour)}
        size={26}
        color={sky === 'clear' && isDaylight ? 'star' : 'text'}
      />
      <Text variant="strong">{temperature ?? '–'}</Text>
      {isPrecipitationLikely && (
        <Text variant="small" color="routeLine">
          {percent}%
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { alignItems: 'center', gap: 2 },
});
