import i18n from '../../i18n/i18n';
import { describeDecision } from '../../services/guidance/decision';
import { describeNotice, getNoticeKeys } from '../../services/live/noticeText';
import { selectGuidanceSession, selectGuidanceSummary } from '../../store/guidance';
import { selectGroupNotices, selectIsInGroup } from '../../store/live';
import { selectUnits } from '../../store/preferences';
import { TOAST_DURATION_MS } from '../carActions';

const NOTICE_DURATION_MS = 10_000;
const QUESTION_DURATION_MS = 20_000;

// A head unit that shows another app reports no dismissal, so a toast also expires by itself.
function createToastAlert({ displayState: { toast } }) {
  if (!toast || Date.now() >= toast.expiresAtMs) return null;
  const { expiresAtMs, ...content } = toast;
  return { ...content, key: `${toast.title}:${expiresAtMs}`, durationMs: TOAST_DURATION_MS };
}

// A report alerts twice: when it arrives, and when the car comes close to it.
function getNoticeAlertKey(notice) {
  if (notice.type !== 'report') return getNoticeKeys(notice).join();
  return `${notice.report.id}:${notice.report.isApproaching}`;
}

function listNoticeAlerts({ state }) {
  return selectGroupNotices(state).map((notice) => ({
    ...describeNotice(notice, selectUnits(state)),
    key: getNoticeAlertKey(notice),
    durationMs: NOTICE_DURATION_MS,
  }));
}

// The last action of a decision accepts it. The menu of drive options holds every answer.
function createDecisionAlert({ services, state }) {
  const summary = selectGuidanceSummary(state);
  const decision = describeDecision(services.guidance, summary, selectUnits(state));
  if (!decision) return null;
  const { title, message: detail, actions } = decision;
  const action = actions.at(-1);
  return { key: title, icon: 'routes', title, detail, action, durationMs: QUESTION_DURATION_MS };
}

function createSharingAlert({ actions, state, displayState }) {
  const canOffer = selectIsInGroup(state) && !selectGuidanceSession(state).isSharing;
  if (!displayState.isSharingOffered || !canOffer) return null;
  return {
    key: 'sharingOffer',
    icon: 'access-point',
    title: i18n.t('car.sharingOffer.title'),
    detail: i18n.t('guidance.start.sharingDetail'),
    action: { label: i18n.t('car.sharingOffer.accept'), onPress: () => actions.setSharing(true) },
    durationMs: QUESTION_DURATION_MS,
  };
}

/** Everything that could be shown as an alert now, most urgent first. */
export function listAlerts(context) {
  const guidanceAlerts = selectGuidanceSummary(context.state)
    ? [...listNoticeAlerts(context), createDecisionAlert(context), createSharingAlert(context)]
    : [];
  return [createToastAlert(context), ...guidanceAlerts].filter(Boolean);
}

/** The most urgent alert that has been neither dismissed nor shown for its duration, or null. */
export function findAlert(context) {
  const { actions, displayState } = context;
  const alert = listAlerts(context).find(
    ({ key }) => !displayState.dismissedAlertKeys.includes(key),
  );
  if (!alert) return null;
  const dismissLabel = i18n.t(alert.action ? 'close' : 'car.ok');
  return { ...alert, dismissLabel, onDismiss: () => actions.dismissAlert(alert.key) };
}
