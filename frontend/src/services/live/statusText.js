import i18n from '../../i18n/i18n';
import { selectGuidanceSession } from '../../store/guidance';
import {
  selectCars,
  selectConnectionStatus,
  selectDriveStatus,
  selectGroupCounts,
  selectQueuedReportCount,
  selectReportWaitS,
} from '../../store/live';
import { joinDetails } from '../../utils/joinDetails';

/** The group in one line, such as "2 ahead · 9 behind". */
export function selectGroupSummaryText(state) {
  const connectionStatus = selectConnectionStatus(state);
  const cars = selectCars(state);
  if (connectionStatus !== 'connected') return i18n.t(`group.bar.${connectionStatus}`);
  if (selectDriveStatus(state) === 'planned') return i18n.t('group.bar.planned');
  if (cars.length === 0) return i18n.t('group.bar.nobody');
  if (cars[0].gapM === null) return i18n.t('group.sharingCount', { count: cars.length });
  return i18n.t('group.bar.counts', selectGroupCounts(state));
}

/** What became of the user's last report. */
export function selectReportDeliveryText(state) {
  const count = selectQueuedReportCount(state);
  if (count === 0) return i18n.t('group.reports.sent');
  const isConnected = selectConnectionStatus(state) === 'connected';
  return i18n.t(isConnected ? 'group.reports.sending' : 'group.reports.queued', { count });
}

/** The last report's delivery with the countdown to the next one, or null once both are over. */
export function selectReportStatusText(state) {
  const waitS = selectReportWaitS(state);
  if (waitS === 0 && selectQueuedReportCount(state) === 0) return null;
  return joinDetails([
    selectReportDeliveryText(state),
    waitS > 0 && i18n.t('group.reports.wait', { seconds: waitS }),
  ]);
}

/** The confirmation that follows a change of the sharing switch. */
export function selectSharingChangeText(state) {
  if (!selectGuidanceSession(state)?.isSharing) return i18n.t('group.sharing.stoppedToast');
  const isPlanned = selectDriveStatus(state) === 'planned';
  return i18n.t(isPlanned ? 'group.sharing.plannedToast' : 'group.sharing.startedToast');
}
