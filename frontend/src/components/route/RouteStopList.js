import { getDistinctStops, isRoundTrip } from '@cavalcade/core/route/roundTrip';
import { useUnits } from '../../hooks/useUnits';
import { formatStopFacts, formatStopName } from '../../utils/stopDisplay';
import NumberDisc from '../ui/NumberDisc';
import Row from '../ui/Row';
import RowGroup from '../ui/RowGroup';
import { useVisibleStops } from './useVisibleStops';

export default function RouteStopList({ route }) {
  const factOptions = { units: useUnits(), isRoundTrip: isRoundTrip(route) };
  const { visibleStops, showMoreRow } = useVisibleStops(getDistinctStops(route.stops));
  return (
    <RowGroup>
      {visibleStops.map((stop, index) => (
        <Row
          key={stop.id}
          leading={<NumberDisc number={index + 1} />}
          title={formatStopName(stop, index + 1)}
          subtitle={`${formatStopFacts(stop, factOptions)}\n${stop.notes}`.trim()}
        />
      ))}
      {showMoreRow}
    </RowGroup>
  );
}
