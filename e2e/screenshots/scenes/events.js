import { randomUUID } from 'node:crypto';
import { createEvent } from '@cavalcade/backend/test/support/events';
import { movePoint } from '@cavalcade/core/geometry/bearing';

const FAR_LOCATION = { lat: 39.7, lon: -105 };

/** Makes the device report `location`, or refuse access if it is null. */
function setDeviceLocation(page, location) {
  return page.evaluate((point) => {
    const { services } = globalThis.cavalcade;
    services.location.getCurrentLocation = async () => point;
    services.location.requestPermission = async () => (point ? 'granted' : 'denied');
    return services.queryClient.invalidateQueries({ queryKey: ['currentLocation'] });
  }, location);
}

async function launchApp({ app, page, seed }, options = {}) {
  const { user = seed.users.organizer, location = movePoint(seed.towns[0], 200, 7000) } = options;
  await app.launch(user);
  await setDeviceLocation(page, location);
}

async function openList(scene, options) {
  await launchApp(scene, options);
  await scene.app.openScreen('Home', { screen: 'Events' });
}

async function openEvent(scene, eventId) {
  await launchApp(scene);
  await scene.app.openScreen('EventDetail', { eventId });
}

function findEventId({ seed }, title) {
  return seed.events.find((event) => event.title.includes(title)).id;
}

/** The list, after `prepare(scene)` and before `act(scene)`. */
function createListScene(name, { prepare, act, getOptions, viewports }) {
  async function showScene(scene) {
    await prepare?.(scene);
    await openList(scene, getOptions?.(scene));
    await act?.(scene);
  }
  return { name, viewports, show: showScene };
}

function createDetailScene(name, title, { act, viewports } = {}) {
  async function showScene(scene) {
    await openEvent(scene, findEventId(scene, title));
    await act?.(scene);
  }
  return { name, viewports, show: showScene };
}

/** The event that has a reminder, on a device whose notification permission is `permission`. */
function createPermissionScene(name, permission) {
  async function setPermission({ page }) {
    await page.evaluate((value) => {
      const { notifier, queryClient } = globalThis.cavalcade.services;
      notifier.setPermission(value);
      return queryClient.invalidateQueries();
    }, permission);
  }
  return createDetailScene(name, 'Autocross', { act: setPermission });
}

function scrollToText(page, text) {
  return page
    .getByText(text)
    .first()
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

export default [
  createListScene('events-list', {}),
  createListScene('events-list-wide', { viewports: ['1440'] }),
  createListScene('events-list-scrolled', {
    act: ({ page }) => scrollToText(page, 'Friday Night'),
  }),
  createListScene('events-nearest', { act: ({ app }) => app.pressControl('Nearest', 'radio') }),
  createListScene('events-kind-menu', { act: ({ app }) => app.pressControl('All kinds') }),
  createListScene('events-reminders', { act: ({ app }) => app.pressControl('Reminders', 'radio') }),
  createListScene('events-reminders-empty', {
    getOptions: ({ seed }) => ({ user: seed.users.newcomer }),
    act: ({ app }) => app.pressControl('Reminders', 'radio'),
  }),
  createListScene('events-none-nearby', { getOptions: () => ({ location: FAR_LOCATION }) }),
  createListScene('events-no-match', {
    getOptions: () => ({ location: null }),
    act: ({ page }) => page.getByLabel('Search by name or town').fill('Hillclimb'),
  }),
  createListScene('events-location-denied', {
    getOptions: () => ({ location: null }),
    act: ({ app }) => app.pressControl('Nearest', 'radio'),
  }),
  createListScene('events-loading', { prepare: ({ app }) => app.stallRequests('/events') }),
  createListScene('events-offline', { prepare: ({ app }) => app.failRequests('/events') }),
  createListScene('events-map', {
    act: ({ app }) => app.pressControl('Show events on a map'),
  }),
  createDetailScene('event-detail', 'Cars and Coffee'),
  createDetailScene('event-detail-wide', 'Cars and Coffee', { viewports: ['1440'] }),
  createDetailScene('event-detail-scrolled', 'Cars and Coffee', {
    act: ({ page }) => scrollToText(page, 'More dates'),
  }),
  createDetailScene('event-long-title', '41st Annual'),
  createDetailScene('event-reminder-set', 'Autocross'),
  createDetailScene('event-reminder-menu', 'Autocross', {
    act: ({ app }) => app.pressControl('Reminder set'),
  }),
  createPermissionScene('event-reminder-denied', 'denied'),
  createPermissionScene('event-reminder-new-phone', 'undetermined'),
  createPermissionScene('event-reminder-web', 'unsupported'),
  {
    name: 'event-cancelled',
    async show(scene) {
      const { name, lat, lon } = scene.seed.towns[0];
      const row = {
        title: 'Spring Car Show',
        status: 'Cancelled',
        address: '',
        city: name,
        lat,
        lon,
      };
      await openEvent(scene, (await createEvent(scene.server.context, row)).id);
    },
  },
  {
    name: 'event-guest',
    async show(scene) {
      await scene.app.launch();
      await scene.app.openScreen('EventDetail', { eventId: findEventId(scene, 'Road Rally') });
    },
  },
  {
    name: 'drive-reminder',
    async show({ app, page, seed }) {
      await app.launch(seed.users.driver);
      await app.openScreen('DriveDetail', { driveId: seed.drives.planned.id });
      await app.waitUntilIdle();
      await scrollToText(page, 'Remind me');
    },
  },
  { name: 'event-unlisted', show: (scene) => openEvent(scene, randomUUID()) },
];
