import { isMoving } from '@cavalcade/core/guidance/fix';
import { formatDistance } from '@cavalcade/core/text/format';
import { formatExitLabel, formatInstruction } from '@cavalcade/core/text/instructions';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useUnits } from '../../hooks/useUnits';
import { describeTarget, getThenManeuver } from '../../services/guidance/bannerText';
import { selectIsOnline } from '../../store/connection';
import SignalStatus from '../offline/SignalStatus';
import Text from '../ui/Text';
import ManeuverIcon from './ManeuverIcon';
import StatusChip from './StatusChip';

/** The chips under the banner: the turn after next, and whatever limits guidance right now. */
export default function GuidanceStatus({ summary, session }) {
  const { t } = useTranslation();
  const units = useUnits();
  const isOnline = useSelector(selectIsOnline);
  const { maneuver, target, rejoinStatus } = summary;
  const thenManeuver = getThenManeuver(summary);
  const exitLabel = thenManeuver && formatExitLabel(thenManeuver);

  return (
    <>
      {thenManeuver && (
        <StatusChip
          text={t('guidance.status.then')}
          label={t('guidance.status.thenLabel', { instruction: formatInstruction(thenManeuver) })}
        >
          <ManeuverIcon maneuver={thenManeuver} size={20} color="onBrand" />
          {Boolean(exitLabel) && (
            <Text variant="strong" color="onBrand">
              {exitLabel}
            </Text>
          )}
        </StatusChip>
      )}
      {maneuver && target && (
        <StatusChip
          text={`${describeTarget(summary, session)} · ${formatDistance(target.distanceM, units)}`}
        />
      )}
      {summary.isGpsLost && isMoving(summary.position) && (
        <StatusChip icon="crosshairs-question" text={t('guidance.status.gpsLost')} />
      )}
      {!isOnline && <SignalStatus summary={summary} />}
      {isOnline && rejoinStatus === 'requested' && (
        <StatusChip icon="routes" text={t('guidance.status.findingPath')} />
      )}
      {isOnline && rejoinStatus === 'failed' && (
        <StatusChip icon="compass-outline" text={t('guidance.status.noPath')} />
      )}
      {summary.isUnmatched && (
        <StatusChip icon="vector-polyline" text={t('guidance.status.unmatched')} />
      )}
    </>
  );
}
