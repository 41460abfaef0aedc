import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useServices } from '../../context/ServicesContext';
import { useIsSlow } from '../../hooks/useIsSlow';
import { getErrorText } from '../../i18n/errorText';
import { selectPlanner } from '../../store/planner';
import Notice from '../ui/Notice';

const CANCEL_DELAY_MS = 1500;
const STOP_FAILURE_CODES = ['stopOutsideRoadData', 'stopUnreachable'];

/** Offers Cancel for a slow request. After a failure it offers Undo for a bad stop, or Retry. */
export default function RoutingStatus() {
  const { t } = useTranslation();
  const { planner } = useServices();
  const { isRouting, failure, history } = useSelector(selectPlanner);
  const isSlow = useIsSlow(isRouting, CANCEL_DELAY_MS);

  function getFailureAction() {
    if (failure.code === 'stopLimit') return null;
    if (!STOP_FAILURE_CODES.includes(failure.code)) {
      return { label: t('retry'), onPress: planner.retryRouting };
    }
    return history.length > 0 && { label: t('planner.undoStop'), onPress: planner.undoLastEdit };
  }

  if (isSlow) {
    return (
      <Notice
        icon="timer-sand"
        message={t('planner.routing')}
        action={{ label: t('cancel'), onPress: planner.cancelRouting }}
      />
    );
  }
  return (
    failure && (
      <Notice
        tone="negative"
        icon="alert-circle-outline"
        message={getErrorText(failure)}
        action={getFailureAction()}
      />
    )
  );
}
