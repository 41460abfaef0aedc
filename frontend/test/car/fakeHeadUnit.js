// Stands in for the car library's Swift and Kotlin objects. The library's JavaScript is real.
import { Platform } from 'react-native';

const MAX_BUTTON_COUNT = 4;
const INSETS = { top: 44, right: 40, bottom: 0, left: 150 };
let listeners = [];
let templates = new Map();

/** What the car shows. `errors` lists each call that the native code would have refused. */
export const headUnit = {};

function clearScreen() {
  templates = new Map();
  Object.assign(headUnit, { map: null, stack: [], selector: null, alert: null, navigation: null });
}

function emitEvent(eventName) {
  for (const listener of listeners) if (listener.eventName === eventName) listener.callback();
}

export function resetHeadUnit() {
  listeners = [];
  Object.assign(headUnit, { isConnected: false, errors: [] });
  clearScreen();
}

export function connectHeadUnit() {
  headUnit.isConnected = true;
  emitEvent('didConnect');
}

/** What the head unit does when another app starts to navigate. */
export function cancelNavigation() {
  headUnit.navigation = null;
  headUnit.map.onStopNavigation();
}

export function disconnectHeadUnit() {
  // Android's NavigationManager stops navigation when its session is destroyed.
  if (Platform.OS === 'android' && headUnit.navigation) cancelNavigation();
  headUnit.isConnected = false;
  clearScreen();
  emitEvent('didDisconnect');
}

export function dismissAlert(reason) {
  const { alert } = headUnit;
  headUnit.alert = null;
  alert?.onDidDismiss(reason);
}

function assertCall(isValid, message) {
  if (isValid) return;
  headUnit.errors.push(message);
  throw new Error(message);
}

function addTemplate(config) {
  templates.set(config.id, { ...config });
}

function getTemplate(id) {
  assertCall(templates.has(id), `templateNotFound: ${id}`);
  return templates.get(id);
}

function setButtons(id, name, buttons) {
  const minCount = Platform.OS === 'android' ? 1 : 0;
  const isValid = !buttons || (buttons.length >= minCount && buttons.length <= MAX_BUTTON_COUNT);
  assertCall(isValid, `${name} must hold ${minCount} to 4 buttons, received ${buttons?.length}`);
  // CarPlay keeps its buttons when it is given none.
  if (buttons || Platform.OS === 'android') getTemplate(id)[name] = buttons ?? [];
}

function updateNavigation(changes) {
  assertCall(headUnit.navigation, 'startNavigation must be called before an update');
  Object.assign(headUnit.navigation, changes);
}

const hybridObjects = {
  AutoPlay: {
    addListener(eventName, callback) {
      listeners.push({ eventName, callback });
      if (eventName === 'didConnect' && headUnit.isConnected) callback();
    },
    addSafeAreaInsetsListener(_moduleName, callback) {
      callback(INSETS);
      return () => {};
    },
    async setRootTemplate(id) {
      headUnit.map = getTemplate(id);
    },
    pushTemplate: async (id) => headUnit.stack.push(getTemplate(id)),
    async popToRootTemplate() {
      for (const template of headUnit.stack.splice(0)) {
        templates.delete(template.id);
        template.onPopped();
      }
    },
    setTemplateHeaderActions: async (id, actions) => setButtons(id, 'headerActions', actions),
  },
  MapTemplate: {
    createMapTemplate: addTemplate,
    setTemplateMapButtons: async (id, buttons) => setButtons(id, 'mapButtons', buttons),
    showTripSelector(_id, trips, _selectedId, _texts, _onSelected, onTripStarted, onBackPressed) {
      headUnit.selector = { routeChoice: trips[0].routeChoices[0], onTripStarted, onBackPressed };
    },
    hideTripSelector() {
      headUnit.selector = null;
    },
    startNavigation(_id, trip) {
      assertCall(trip.routeChoice.steps.length >= 2, 'steps must hold an origin and a destination');
      headUnit.navigation = { trip };
    },
    stopNavigation() {
      headUnit.navigation = null;
    },
    updateTravelEstimates: (_id, steps) => updateNavigation({ steps }),
    updateManeuvers: (_id, maneuvers) => updateNavigation({ maneuvers }),
    showNavigationAlert(_id, alert) {
      dismissAlert(Platform.OS === 'ios' ? 'system' : 'user');
      headUnit.alert = alert;
    },
    updateNavigationAlert(_id, alertId, title, subtitle) {
      if (headUnit.alert?.id === alertId) Object.assign(headUnit.alert, { title, subtitle });
    },
    dismissNavigationAlert: () => dismissAlert(Platform.OS === 'ios' ? 'system' : 'user'),
  },
  ListTemplate: {
    createListTemplate: addTemplate,
    updateListTemplateSections: async (id, sections) =>
      Object.assign(getTemplate(id), { sections }),
  },
  MessageTemplate: { createMessageTemplate: addTemplate },
  AndroidWindowInformation: { addWindowInformationListener() {} },
  CarPlayDashboard: { addListener() {} },
  Cluster: { addListener() {} },
};

export const NitroModules = { createHybridObject: (name) => hybridObjects[name] ?? {} };
