import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { joinParts } from '../../services/live/carText';
import {
  selectConnectionStatus,
  selectQueuedReportCount,
  selectReportWaitS,
} from '../../store/live';
import Text from '../ui/Text';

function getDeliveryKey(queuedCount, isConnected) {
  if (queuedCount === 0) return 'group.reports.sent';
  return isConnected ? 'group.reports.sending' : 'group.reports.queued';
}

/** What became of the user's last report, and the countdown to the next one. */
export default function ReportStatus() {
  const { t } = useTranslation();
  const waitS = useSelector(selectReportWaitS);
  const queuedCount = useSelector(selectQueuedReportCount);
  const isConnected = useSelector(selectConnectionStatus) === 'connected';
  if (waitS === 0 && queuedCount === 0) return null;
  return (
    <Text variant="caption" color="textSecondary" align="center">
      {joinParts([
        t(getDeliveryKey(queuedCount, isConnected), { count: queuedCount }),
        waitS > 0 && t('group.reports.wait', { seconds: waitS }),
      ])}
    </Text>
  );
}
