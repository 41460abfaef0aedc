import { getErrorText } from '../../i18n/errorText';
import i18n from '../../i18n/i18n';
import {
  createEarlyStartMenu,
  createOrganizerEndMenu,
  listProgressItems,
} from '../../services/guidance/choices';
import { describeDecision } from '../../services/guidance/decision';
import { selectGuidanceSession, selectGuidanceSummary } from '../../store/guidance';
import { selectUnits } from '../../store/preferences';
import { formatDriveStart } from '../../utils/driveDisplay';
import { joinDetails } from '../../utils/joinDetails';
import { readSelectedRoute } from '../tripCatalog';
import { createEstimate, describeEndpoints } from './trip';
import { listTripSections } from './tripList';

function createList({ title, items }, onClose) {
  return { type: 'list', key: title, title, sections: [{ items }], onClose };
}

function createMessage(message, onClose) {
  const buttons = [{ label: i18n.t('car.ok'), onPress: onClose }];
  return { type: 'dialog', key: message, message, buttons, onClose };
}

// A car can show no permission prompt and no settings, so some errors say what to do on the phone.
function createErrorMessage(error, onClose) {
  const key = `car.problems.${error.code}`;
  return createMessage(i18n.exists(key) ? i18n.t(key) : getErrorText(error), onClose);
}

function describePreview({ actions, state }) {
  const { route, drive } = actions.getStartOptions();
  const endpoints = describeEndpoints(route);

  function requestStart() {
    const options = actions.getStartOptions();
    if (createEarlyStartMenu(options, actions.startTrip)) actions.openMenu('earlyStart');
    else actions.startTrip(options);
  }

  return {
    type: 'preview',
    key: `${route.id}:${route.version}`,
    title: (drive ?? route).title,
    detail: drive
      ? joinDetails([formatDriveStart(drive), drive.meetPlace])
      : i18n.t('car.trips.origin', { name: endpoints.origin.name }),
    ...endpoints,
    estimate: createEstimate(route, selectUnits(state)),
    startButton: { label: i18n.t('car.trips.start'), onPress: requestStart },
    onClose: actions.openTrips,
  };
}

/** The way from the list through the preview to Start. */
function describeStartMenu(context) {
  const { actions, services, displayState } = context;
  const { route, error } = readSelectedRoute(services.queryClient, displayState.selection);
  if (route) {
    const earlyStartMenu =
      displayState.menu.name === 'earlyStart' &&
      createEarlyStartMenu(actions.getStartOptions(), actions.startTrip);
    return earlyStartMenu
      ? createList(earlyStartMenu, actions.openTrips)
      : describePreview(context);
  }
  if (error) return createErrorMessage(error, actions.openTrips);
  const title = i18n.t('car.trips.title');
  const sections = listTripSections(context);
  return { type: 'list', key: title, title, sections, onClose: actions.closeMenu };
}

function describeOptionsMenu({ actions, services: { guidance }, state }) {
  const { isMuted } = selectGuidanceSession(state);
  const summary = selectGuidanceSummary(state);
  const units = selectUnits(state);
  const decision = summary.question && describeDecision(guidance, summary, units);
  const answerItems = (decision?.actions ?? []).map(({ label, onPress }) => ({
    icon: 'routes',
    label,
    subtitle: decision.title,
    onPress,
  }));
  const muteItem = {
    icon: isMuted ? 'volume-high' : 'volume-off',
    label: i18n.t(isMuted ? 'guidance.controls.unmute' : 'guidance.controls.mute'),
    onPress: () => guidance.setMuted(!isMuted),
  };
  const items = [...answerItems, muteItem, ...listProgressItems(guidance, summary, units)].map(
    (item) => ({
      ...item,
      onPress() {
        actions.closeMenu();
        item.onPress();
      },
    }),
  );
  return createList({ title: i18n.t('guidance.panel.options'), items }, actions.closeMenu);
}

function describeEndMenu({ actions, state }) {
  if (selectGuidanceSession(state).isOrganizer) {
    return createList(createOrganizerEndMenu(actions), actions.closeMenu);
  }
  return {
    ...createMessage(i18n.t('guidance.end.title'), actions.closeMenu),
    buttons: [
      { label: i18n.t('guidance.end.confirm'), isDestructive: true, onPress: actions.endForMe },
      { label: i18n.t('guidance.end.cancel'), onPress: actions.closeMenu },
    ],
  };
}

/** The one 'list', 'dialog' or 'preview' over the map, or null. A new `key` replaces it. */
export function describeMenu(context) {
  const { menu } = context.displayState;
  const isGuided = selectGuidanceSummary(context.state) !== null;
  switch (menu?.name) {
    case 'trips':
    case 'earlyStart':
      return describeStartMenu(context);
    case 'options':
      return isGuided ? describeOptionsMenu(context) : null;
    case 'end':
      return isGuided ? describeEndMenu(context) : null;
    case 'error':
      return createErrorMessage(menu.error, context.actions.closeMenu);
    default:
      return null;
  }
}
