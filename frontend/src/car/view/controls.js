import { REPORT_KINDS } from '@cavalcade/core/schemas/live';
import i18n from '../../i18n/i18n';
import { REPORT_ICONS } from '../../services/live/noticeText';
import { selectGuidanceSession, selectGuidanceSummary } from '../../store/guidance';
import { selectHasReporting, selectIsInGroup } from '../../store/live';

function createSharingButton({ actions, state }) {
  const { isSharing } = selectGuidanceSession(state);
  return {
    icon: isSharing ? 'access-point' : 'access-point-off',
    label: i18n.t(isSharing ? 'group.sharing.stop' : 'group.sharing.label'),
    onPress: () => actions.setSharing(!isSharing),
  };
}

function createCameraButton({ actions, displayState }) {
  const isFollowing = displayState.cameraMode === 'follow';
  return {
    icon: isFollowing ? 'map-outline' : 'navigation-variant',
    label: i18n.t(isFollowing ? 'guidance.controls.overview' : 'guidance.controls.recenter'),
    onPress: () => actions.setCameraMode(isFollowing ? 'overview' : 'follow'),
  };
}

function createEndButton({ actions, state }) {
  const hasArrived = selectGuidanceSummary(state).phase === 'arrived';
  const needsConfirmation = !hasArrived || selectGuidanceSession(state).isOrganizer;
  return {
    label: i18n.t(hasArrived ? 'guidance.panel.finish' : 'guidance.panel.end'),
    onPress: needsConfirmation ? () => actions.openMenu('end') : actions.endForMe,
  };
}

function listBarButtons(context) {
  const { actions, state, displayState } = context;
  if (!selectGuidanceSummary(state)) {
    return [{ label: i18n.t('car.trips.open'), onPress: actions.openTrips }];
  }
  const sharingButtons = selectIsInGroup(state) ? [createSharingButton(context)] : [];
  if (displayState.isInterrupted) {
    const restoreButton = {
      label: i18n.t('car.showDirections'),
      onPress: actions.restoreDirections,
    };
    return [...sharingButtons, restoreButton, createEndButton(context)];
  }
  const optionsButton = {
    icon: 'dots-horizontal',
    label: i18n.t('guidance.panel.options'),
    onPress: () => actions.openMenu('options'),
  };
  return [...sharingButtons, createCameraButton(context), optionsButton, createEndButton(context)];
}

// A head unit has room for four map buttons, so each report takes one tap, as on the phone.
function listReportButtons({ actions, state }) {
  if (!selectHasReporting(state)) return [];
  return REPORT_KINDS.map((kind) => ({
    icon: REPORT_ICONS[kind],
    label: i18n.t(`group.reports.buttonLabels.${kind}`),
    onPress: () => actions.sendReport(kind),
  }));
}

/** Up to four buttons for the top bar and four on the map. One without an `icon` shows its `label`. */
export function describeControls(context) {
  return { barButtons: listBarButtons(context), mapButtons: listReportButtons(context) };
}
