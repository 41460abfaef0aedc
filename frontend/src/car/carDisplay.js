import { formatDistance } from '@cavalcade/core/text/format';
import { PERSISTED } from '../database/queryCache';
import i18n from '../i18n/i18n';
import { selectFinishedTrip } from '../store/guidance';
import { selectUnits } from '../store/preferences';
import { selectIsSessionLoaded } from '../store/session';
import { watchStore } from '../store/watchStore';
import { joinDetails } from '../utils/joinDetails';
import { createCarActions } from './carActions';
import { createDisplayStore } from './displayStore';
import CarMap from './map/CarMap';
import { findAlert, listAlerts } from './view/alerts';
import { describeControls } from './view/controls';
import { describeMenu } from './view/menus';
import { describeTrip } from './view/trip';

/**
 * Shows the app on the head unit that `createHeadUnit` returns, until the returned function is
 * called. It runs outside React and needs no phone screen. docs/car-display.md describes the view.
 */
export function startCarDisplay(services, createHeadUnit) {
  const { guidance, queryClient, store } = services;
  const display = createDisplayStore();
  const actions = createCarActions(services, display);
  const headUnit = createHeadUnit({
    renderMap: (surface) => <CarMap services={services} display={display} {...surface} />,
    onColorSchemeChange: (colorScheme) => display.update({ colorScheme }),
    onInterrupt: actions.interruptDirections,
  });

  function getViewContext() {
    return { services, actions, state: store.getState(), displayState: display.getState() };
  }

  function publishView() {
    const context = getViewContext();
    const menu = describeMenu(context);
    headUnit.showView({
      controls: describeControls(context),
      trip: describeTrip(context),
      menu,
      alert: menu ? null : findAlert(context),
    });
  }

  // An alert whose cause has passed can appear again when the cause returns.
  function pruneDismissedAlerts() {
    const { dismissedAlertKeys } = display.getState();
    const activeKeys = listAlerts(getViewContext()).map((alert) => alert.key);
    const remainingKeys = dismissedAlertKeys.filter((key) => activeKeys.includes(key));
    if (remainingKeys.length === dismissedAlertKeys.length) return;
    display.update({ dismissedAlertKeys: remainingKeys });
  }

  function resetDisplay() {
    actions.closeMenu();
    actions.restoreDirections();
    display.update({ cameraMode: 'follow', isSharingOffered: false, dismissedAlertKeys: [] });
  }

  function showArrival() {
    const trip = selectFinishedTrip(store.getState());
    if (!trip?.hasArrived) return;
    const distance = formatDistance(trip.distanceM, selectUnits(store.getState()));
    actions.showToast({
      icon: 'flag-checkered',
      title: i18n.t('guidance.arrival.arrived'),
      detail: joinDetails([trip.session.title, distance]),
    });
  }

  function handleGuidanceEvent({ type }) {
    if (type === 'tick') pruneDismissedAlerts();
    if (type === 'sessionStarted') resetDisplay();
    if (type === 'sessionEnded') {
      resetDisplay();
      showArrival();
      actions.locateParkedCar();
    }
  }

  function showStartingView() {
    if (guidance.getRoute()) return;
    actions.locateParkedCar();
    actions.openTrips();
  }

  const subscriptions = [
    store.subscribe(publishView),
    display.subscribe(publishView),
    guidance.subscribe(handleGuidanceEvent),
    queryClient.getQueryCache().subscribe(({ type, query }) => {
      if (type === 'updated' && query.queryKey[0] === PERSISTED) publishView();
    }),
    // The session changes when it has loaded, at a sign-in or sign-out, and when a guest joins.
    watchStore(store, (state) => state.session, showStartingView),
  ];
  publishView();
  if (selectIsSessionLoaded(store.getState())) showStartingView();

  return function stopCarDisplay() {
    for (const unsubscribe of subscriptions) unsubscribe();
    headUnit.close();
    actions.restoreDirections();
  };
}
