import { formatDistance } from '@cavalcade/core/text/format';
import { formatInstruction } from '@cavalcade/core/text/instructions';
import { useTranslation } from 'react-i18next';
import { useUnits } from '../../hooks/useUnits';
import { joinDetails } from '../../utils/joinDetails';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Row from '../ui/Row';
import ManeuverIcon from './ManeuverIcon';
import StopStatusRow from './StopStatusRow';

/** `item` is one maneuver or one stop. `action` holds the props of the stop's button. */
export default function TurnListItem({ item, action }) {
  const { maneuver, stop, number, distanceM } = item;
  const { t } = useTranslation();
  const units = useUnits();
  const isAhead = !stop || stop.status === 'pending';
  const status = isAhead
    ? t('guidance.turnList.distanceAhead', { distance: formatDistance(distanceM, units) })
    : t(`guidance.stopStatus.${stop.status}`);

  if (maneuver) {
    const icon = <ManeuverIcon maneuver={maneuver} size={32} color="accent" />;
    return <Row leading={icon} title={formatInstruction(maneuver)} subtitle={status} />;
  }
  return (
    <Card isPadded={false}>
      <StopStatusRow
        stop={stop}
        number={number}
        subtitle={joinDetails([status, stop.notes])}
        trailing={action && <Button variant="secondary" isCompact {...action} />}
      />
    </Card>
  );
}
