import i18n from '../../i18n/i18n';
import { describeJoinOffer, formatStopNames, getStopName } from './stopText';

// Turning back or turning off this close to a stop suggests that the way to it is closed.
const SKIP_OFFER_DISTANCE_M = 3000;
const JOIN_OFFER_DISTANCE_M = 60;

function isStopLikelyUnreachable({ canSkipStop, nextStop, phase, isWrongDirection }) {
  const hasTurnedAway = phase === 'offRoute' || isWrongDirection;
  return canSkipStop && hasTurnedAway && nextStop.distanceM <= SKIP_OFFER_DISTANCE_M;
}

function describeQuestion(guidance, question) {
  const prefix = `guidance.decision.${question.kind}`;
  const names = formatStopNames(question.stops);
  return {
    title: i18n.t(`${prefix}.title`, { names }),
    message: i18n.t(`${prefix}.message`, { names, context: names ? 'stops' : undefined }),
    actions: [
      {
        label: i18n.t(`${prefix}.decline`),
        variant: 'secondary',
        onPress: () => guidance.answerQuestion(false),
      },
      { label: i18n.t(`${prefix}.accept`), onPress: () => guidance.answerQuestion(true) },
    ],
  };
}

/** The one most pressing choice in `summary` as `{ title, message, actions }`, or null. */
export function describeDecision(guidance, summary, units) {
  const { question, undoableStops, joinOffer } = summary;
  if (question) return describeQuestion(guidance, question);
  if (undoableStops.length > 0) {
    const label = i18n.t('undo');
    return {
      title: i18n.t('guidance.decision.skipped', { names: formatStopNames(undoableStops) }),
      actions: [{ label, icon: 'undo', variant: 'secondary', onPress: guidance.undoSkipStop }],
    };
  }
  if (isStopLikelyUnreachable(summary)) {
    const label = i18n.t('guidance.actions.skipStop');
    return {
      title: i18n.t('guidance.decision.unreachable', { name: getStopName(summary.nextStop) }),
      actions: [{ label, icon: 'skip-next', onPress: guidance.skipStop }],
    };
  }
  if (joinOffer && joinOffer.distanceM <= JOIN_OFFER_DISTANCE_M) {
    return {
      title: i18n.t('guidance.decision.nearRoute'),
      message: describeJoinOffer(joinOffer, units),
      actions: [{ label: i18n.t('guidance.actions.joinHere'), onPress: guidance.joinHere }],
    };
  }
  return null;
}
