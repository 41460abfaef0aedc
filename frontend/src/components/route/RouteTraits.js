import { getFlaggedRanges, getRangesLengthM } from '@cavalcade/core/route/ranges';
import { formatDistance } from '@cavalcade/core/text/format';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useUnits } from '../../hooks/useUnits';
import Badge from '../ui/Badge';

function listTraits(route) {
  const getFlaggedLengthM = (flagName) => getRangesLengthM(getFlaggedRanges(route, flagName));
  return [
    { name: 'twisty', icon: 'sine-wave', tone: 'positive', lengthM: route.curveDistanceM },
    {
      name: 'noSignal',
      icon: 'signal-off',
      tone: 'neutral',
      lengthM: getRangesLengthM(route.coverageGaps ?? []),
    },
    { name: 'unpaved', icon: 'texture', tone: 'caution', lengthM: getFlaggedLengthM('isUnpaved') },
    {
      name: 'unmatched',
      icon: 'map-marker-question-outline',
      tone: 'caution',
      lengthM: getFlaggedLengthM('isUnmatched'),
    },
    { name: 'toll', icon: 'cash', tone: 'neutral', lengthM: getFlaggedLengthM('isToll') },
    { name: 'ferry', icon: 'ferry', tone: 'caution', lengthM: getFlaggedLengthM('isFerry') },
  ].filter((trait) => trait.lengthM > 0);
}

/** Badges for what a driver should know about the roads of `route`. Place them in a `WrapRow`. */
export default function RouteTraits({ route }) {
  const { t } = useTranslation();
  const units = useUnits();
  return listTraits(route).map(({ name, lengthM, ...badgeProps }) => (
    <Badge
      key={name}
      label={t(`planner.traits.${name}`, { distance: formatDistance(lengthM, units) })}
      style={styles.badge}
      {...badgeProps}
    />
  ));
}

const styles = StyleSheet.create({
  badge: { alignSelf: 'center' },
});
