import i18n from '../i18n/i18n';
import { driveKeys } from '../services/driveCache';
import { REPORT_ICONS } from '../services/live/noticeText';
import { selectReportDeliveryText, selectSharingChangeText } from '../services/live/statusText';
import { getRouteQueryOptions } from '../services/routeCache';
import { selectGuidanceSession } from '../store/guidance';
import { selectReportWaitS } from '../store/live';
import { selectPreferences } from '../store/preferences';
import { readSelectedRoute, refreshTrips } from './tripCatalog';

export const TOAST_DURATION_MS = 5000;

/** What a driver can do in the car. `display` is the result of `createDisplayStore`. */
export function createCarActions(services, display) {
  const { api, guidance, live, location, queryClient, store } = services;
  let isMutedByInterruption = false;

  function openMenu(name) {
    display.update({ menu: { name } });
  }

  function closeMenu() {
    display.update({ menu: null, selection: null });
  }

  function showError({ code, details }) {
    display.update({ menu: { name: 'error', error: { code, details } } });
  }

  // Android tracks a drive that starts with the phone's screen off only with the background permission.
  async function showStartError(error) {
    const lacksBackgroundAccess =
      error.code === 'locationUnavailable' &&
      (await location.getBackgroundPermission()) !== 'granted';
    showError(lacksBackgroundAccess ? { code: 'backgroundLocationRequired' } : error);
  }

  function showToast(toast) {
    display.update({ toast: { ...toast, expiresAtMs: Date.now() + TOAST_DURATION_MS } });
  }

  async function locateParkedCar() {
    display.update({ parkedLocation: await location.getCurrentLocation() });
  }

  async function openTrips() {
    refreshTrips(services);
    const savedSession = await guidance.findSavedSession();
    // The phone may have started guidance in the meantime.
    if (guidance.getRoute()) closeMenu();
    else display.update({ menu: { name: 'trips' }, selection: null, savedSession });
  }

  function selectTrip(selection) {
    queryClient.prefetchQuery(getRouteQueryOptions(api, selection));
    display.update({ selection });
  }

  /** The options of `guidance.start` for the selected trip, with the defaults of the Start screen. */
  function getStartOptions() {
    const { selection } = display.getState();
    return {
      route: readSelectedRoute(queryClient, selection).route,
      drive: selection.driveId && queryClient.getQueryData(driveKeys.getDetail(selection.driveId)),
      entry: { type: 'start' },
      isSharing: selectPreferences(store.getState()).isSharingByDefault,
      isRecording: true,
    };
  }

  async function startTrip(options) {
    display.update({ menu: null });
    await guidance.start(options);
    display.update({ isSharingOffered: !options.isSharing });
  }

  function setSharing(isSharing) {
    guidance.setSharing(isSharing);
    display.update({ isSharingOffered: false });
    showToast({
      icon: isSharing ? 'access-point' : 'access-point-off',
      title: selectSharingChangeText(store.getState()),
    });
  }

  function sendReport(kind) {
    const icon = REPORT_ICONS[kind];
    if (live.sendReport(kind)) {
      const title = i18n.t('car.reports.sent', { kind: i18n.t(`group.reports.kinds.${kind}`) });
      showToast({ icon, title, detail: selectReportDeliveryText(store.getState()) });
      return;
    }
    const seconds = selectReportWaitS(store.getState());
    const reasonKey = seconds > 0 ? 'car.reports.wait' : 'guidance.banner.locating.detail';
    showToast({
      icon,
      title: i18n.t('car.reports.notSent'),
      detail: i18n.t(reasonKey, { seconds }),
    });
  }

  /**
   * The head unit asks for this when another navigation app starts, and Android Auto also does just
   * before it disconnects. So the drive goes on, and only its directions and its voice stop.
   */
  function interruptDirections() {
    isMutedByInterruption ||= selectGuidanceSession(store.getState())?.isMuted === false;
    display.update({ isInterrupted: true });
    guidance.setMuted(true);
  }

  function restoreDirections() {
    if (isMutedByInterruption) guidance.setMuted(false);
    isMutedByInterruption = false;
    display.update({ isInterrupted: false });
  }

  return {
    openMenu,
    closeMenu,
    showToast,
    locateParkedCar,
    openTrips: () => openTrips().catch(showError),
    selectTrip,
    getStartOptions,
    startTrip: (options) => startTrip(options).catch(showStartError),
    resumeTrip: () => guidance.resume().catch(showStartError),
    endForMe: () => guidance.end().catch(showError),
    endForEveryone: () => guidance.endForEveryone().catch(showError),
    setSharing,
    sendReport,
    setCameraMode: (cameraMode) => display.update({ cameraMode }),
    dismissAlert: (key) =>
      display.update({ dismissedAlertKeys: [...display.getState().dismissedAlertKeys, key] }),
    interruptDirections,
    restoreDirections,
  };
}
