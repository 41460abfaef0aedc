import { getDistinctStops, getStopNumber } from '@cavalcade/core/route/roundTrip';
import { formatDistance } from '@cavalcade/core/text/format';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUnits } from '../../hooks/useUnits';
import { spacing } from '../../theme/tokens';
import { formatStopName } from '../../utils/stopDisplay';
import NumberDisc from '../ui/NumberDisc';
import Text from '../ui/Text';

/** Names the entry of `stops` that is within `radiusM` of `progressM`, or else the next one. */
export default function PreviewStop({ stops, progressM, radiusM }) {
  const { t } = useTranslation();
  const units = useUnits();
  const stop =
    stops.find((candidate) => candidate.progressM + radiusM >= progressM) ?? stops.at(-1);
  const number = getStopNumber(stops, stop.id);
  const distanceM = stop.progressM - progressM;

  return (
    <View style={styles.row}>
      <NumberDisc number={number} />
      <View style={styles.texts}>
        <Text variant="caption" color="textSecondary">
          {distanceM > radiusM
            ? t('preview.nextStop', { distance: formatDistance(distanceM, units) })
            : t('preview.atStop', { number, count: getDistinctStops(stops).length })}
        </Text>
        <Text role="heading" variant="heading" numberOfLines={1}>
          {formatStopName(stop, number)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, flex: 1 },
  texts: { flex: 1 },
});
