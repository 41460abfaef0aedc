import { isPlanRouted, reorderStops } from '@cavalcade/core/route/editing';
import { getDistinctStops, isRoundTrip } from '@cavalcade/core/route/roundTrip';
import { useTranslation } from 'react-i18next';
import { useSharedValue } from 'react-native-reanimated';
import { useSelector } from 'react-redux';
import { useServices } from '../../context/ServicesContext';
import { useCurrentLocation } from '../../hooks/useCurrentLocation';
import { selectPlanner } from '../../store/planner';
import { useVisibleStops } from '../route/useVisibleStops';
import Card from '../ui/Card';
import Row from '../ui/Row';
import Text from '../ui/Text';
import StopRow from './StopRow';

export default function StopList({ onAddStop, onSelectStop }) {
  const { t } = useTranslation();
  const { planner } = useServices();
  const { requestLocation } = useCurrentLocation();
  const { plan, draft } = useSelector(selectPlanner);
  const drag = useSharedValue(null);
  // The draft's stops also know their distance from the start.
  const stops = getDistinctStops(isPlanRouted(plan) ? draft.stops : plan.stops);
  const { visibleStops, showMoreRow } = useVisibleStops(stops);

  async function startHere() {
    const location = await requestLocation();
    if (location) onAddStop(location);
  }

  function moveRow(fromIndex, toIndex) {
    drag.set(null);
    if (fromIndex !== toIndex) {
      planner.editPlan((current) => reorderStops(current, fromIndex, toIndex));
    }
  }

  return (
    <>
      <Card isPadded={false}>
        {stops.length === 0 && (
          <Row icon="crosshairs-gps" title={t('planner.startHere')} onPress={startHere} />
        )}
        {visibleStops.map((stop, index) => (
          <StopRow
            key={stop.id}
            stop={stop}
            index={index}
            rowCount={visibleStops.length}
            isRoundTrip={isRoundTrip(plan)}
            drag={drag}
            onMove={moveRow}
            onPress={() => onSelectStop(stop.id)}
          />
        ))}
        {showMoreRow}
      </Card>
      <Text variant="caption" color="textSecondary" align="center">
        {t(plan.stops.length < 2 ? 'planner.hints.add' : 'planner.hints.edit')}
      </Text>
    </>
  );
}
