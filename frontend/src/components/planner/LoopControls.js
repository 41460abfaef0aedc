import { getStopMarker } from '@cavalcade/core/route/stops';
import { formatDistance } from '@cavalcade/core/text/format';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useOverlays } from '../../context/OverlayContext';
import { useServices } from '../../context/ServicesContext';
import { useCurrentLocation } from '../../hooks/useCurrentLocation';
import { useUnits } from '../../hooks/useUnits';
import { selectPlanner } from '../../store/planner';
import { spacing } from '../../theme/tokens';
import { listLoopDistancesM } from '../../utils/loopDistances';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Chip from '../ui/Chip';
import Slider from '../ui/Slider';
import Text from '../ui/Text';
import WrapRow from '../ui/WrapRow';

const BEARINGS_DEG = { any: undefined, north: 0, east: 90, south: 180, west: 270 };
const DEFAULT_DISTANCE_INDEX = 7;
const SEED_COUNT = 1_000_000;

export default function LoopControls({ onGenerate }) {
  const { t } = useTranslation();
  const units = useUnits();
  const { showMenu } = useOverlays();
  const { planner } = useServices();
  const { requestLocation } = useCurrentLocation();
  const { plan, draft, isRouting } = useSelector(selectPlanner);
  const [distanceIndex, setDistanceIndex] = useState(DEFAULT_DISTANCE_INDEX);
  const [direction, setDirection] = useState('any');
  const distancesM = listLoopDistancesM(units);
  const lastIndex = distancesM.length - 1;
  const distanceText = t('planner.loop.about', {
    distance: formatDistance(distancesM[distanceIndex], units),
  });

  async function generateLoop() {
    const [firstStop] = plan.stops;
    const start = firstStop
      ? { name: firstStop.name, ...getStopMarker(firstStop) }
      : await requestLocation();
    if (!start) return;
    onGenerate();
    planner.generateLoop({
      start,
      targetDistanceM: distancesM[distanceIndex],
      bearingDeg: BEARINGS_DEG[direction],
      seed: Math.floor(Math.random() * SEED_COUNT),
    });
  }

  function chooseDirection() {
    const items = Object.keys(BEARINGS_DEG).map((name) => ({
      label: t(`planner.loop.directions.${name}`),
      isSelected: name === direction,
      onPress: () => setDirection(name),
    }));
    showMenu({ title: t('planner.loop.direction'), items });
  }

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Text variant="heading" numberOfLines={1} adjustsFontSizeToFit style={styles.distance}>
          {distanceText}
        </Text>
        <Button
          isCompact
          variant="highlight"
          label={t(draft?.mode === 'loop' ? 'planner.loop.another' : 'planner.loop.generate')}
          isLoading={isRouting}
          onPress={generateLoop}
        />
      </View>
      <Slider
        label={t('planner.loop.length')}
        valueText={distanceText}
        fraction={distanceIndex / lastIndex}
        onChange={(fraction) => setDistanceIndex(Math.round(fraction * lastIndex))}
      />
      {draft?.isWithinTolerance === false && (
        <Text variant="caption" color="caution" style={styles.note}>
          {t('planner.loop.closest', { distance: formatDistance(draft.distanceM, units) })}
        </Text>
      )}
      <WrapRow>
        <Chip
          hasMenu
          icon="compass-outline"
          label={t(`planner.loop.directions.${direction}`)}
          onPress={chooseDirection}
        />
      </WrapRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: spacing.md, paddingBottom: spacing.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  distance: { flex: 1, fontSize: 22 },
  note: { marginBottom: spacing.sm },
});
