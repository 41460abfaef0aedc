import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useUnits } from '../../hooks/useUnits';
import { describeJoinOffer, formatStopNames, getStopName } from '../../services/guidance/stopText';
import DecisionCard from './DecisionCard';

// Turning back or turning off this close to a stop suggests that the way to it is closed.
const SKIP_OFFER_DISTANCE_M = 3000;
const JOIN_OFFER_DISTANCE_M = 60;

function isStopInDoubt({ canSkipStop, nextStop, phase, isWrongDirection }) {
  const hasTurnedAway = phase === 'offRoute' || isWrongDirection;
  return canSkipStop && hasTurnedAway && nextStop.distanceM <= SKIP_OFFER_DISTANCE_M;
}

/** The one most pressing choice in the guidance `summary`, if there is any. */
export default function DriverDecision({ summary }) {
  const { t } = useTranslation();
  const { guidance } = useServices();
  const units = useUnits();
  const { question, undoableStops, joinOffer } = summary;

  if (question) {
    const prefix = `guidance.decision.${question.kind}`;
    const names = formatStopNames(question.stops);
    return (
      <DecisionCard
        title={t(`${prefix}.title`, { names })}
        message={t(`${prefix}.message`, { names, context: names ? 'stops' : undefined })}
        actions={[
          {
            label: t(`${prefix}.decline`),
            variant: 'secondary',
            onPress: () => guidance.answerQuestion(false),
          },
          { label: t(`${prefix}.accept`), onPress: () => guidance.answerQuestion(true) },
        ]}
      />
    );
  }
  if (undoableStops.length > 0) {
    return (
      <DecisionCard
        title={t('guidance.decision.skipped', { names: formatStopNames(undoableStops) })}
        actions={[
          { label: t('undo'), icon: 'undo', variant: 'secondary', onPress: guidance.undoSkipStop },
        ]}
      />
    );
  }
  if (isStopInDoubt(summary)) {
    return (
      <DecisionCard
        title={t('guidance.decision.unreachable', { name: getStopName(summary.nextStop) })}
        actions={[
          { label: t('guidance.actions.skipStop'), icon: 'skip-next', onPress: guidance.skipStop },
        ]}
      />
    );
  }
  if (joinOffer && joinOffer.distanceM <= JOIN_OFFER_DISTANCE_M) {
    return (
      <DecisionCard
        title={t('guidance.decision.nearRoute')}
        message={describeJoinOffer(joinOffer, units)}
        actions={[{ label: t('guidance.actions.joinHere'), onPress: guidance.joinHere }]}
      />
    );
  }
  return null;
}
