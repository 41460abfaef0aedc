import { createDraft, createPoint, ORIGIN } from '@cavalcade/core/test/support/drafts';
import { act, screen, waitFor } from '@testing-library/react-native';
import { createFakeNotifier } from '../../../dev/fakeNotifier';
import { selectPlannerDraft } from '../../src/store/planner';
import { fillField, pressControl } from '../support/controls';
import { createFakeLocation } from '../support/fakeLocation';
import { getMapMarkers, pressMarker } from '../support/mapsMock';
import { setUpRealServer } from '../support/realServer';
import { openScreen, renderApp } from '../support/renderApp';
import { postDrive } from '../support/sharedDrive';

const server = setUpRealServer({ hasRegion: true });
let event;
let user;

function createEvent(row) {
  return server.callBackend('test/support/events.js', 'createEvent', row);
}

beforeAll(async () => {
  event = await createEvent({ title: 'Fairview Meet', ...createPoint(6000, 4000) });
  await createEvent({ title: 'Valley Show', date: '2047-06-01', ...createPoint(0, -20_000) });
});
beforeEach(async () => {
  user = await server.createUser();
});

function createLocatedDevice() {
  return { location: createFakeLocation({ location: ORIGIN }) };
}

function renderList() {
  const params = { screen: 'Events' };
  return renderApp({
    server,
    user,
    screenName: 'Home',
    params,
    deviceServices: createLocatedDevice(),
  });
}

function renderEvent(deviceServices) {
  const params = { eventId: event.id };
  return renderApp({ server, user, screenName: 'EventDetail', params, deviceServices });
}

function listTitles() {
  return screen.queryAllByText(/^(Fairview Meet|Valley Show)$/).map((text) => text.props.children);
}

function expectScheduled(notifier, expected) {
  return waitFor(async () => expect(await notifier.listScheduled()).toMatchObject(expected));
}

/** Launches a second phone of `user`, and waits until it has scheduled the reminder at `path`. */
async function renderWithReminder(path) {
  await user.client.put(`${path}/reminder`, {});
  const notifier = createFakeNotifier({ permission: 'granted' });
  const app = await renderApp({ server, user, deviceServices: { notifier } });
  await expectScheduled(notifier, [{}]);
  return { ...app, notifier };
}

async function createDrive() {
  const route = await user.client.post('/routes', { title: 'Lake Road', ...createDraft() });
  return postDrive(user, route, { title: 'Sunday Lake Run', startsAt: '2047-06-16T12:00:00Z' });
}

test('orders the list by distance under Nearest', async () => {
  await renderList();

  await pressControl('Nearest', 'radio');

  await waitFor(() => expect(listTitles()).toEqual(['Fairview Meet', 'Valley Show']));
});

test('filters the list by kind', async () => {
  await renderList();

  await pressControl('All kinds');
  await pressControl('Shows');

  await waitFor(() => expect(listTitles()).toEqual(['Valley Show']));
});

test("lists only a tapped marker's events under the map", async () => {
  await renderList();
  await pressControl('Show events on a map');
  await waitFor(() => expect(getMapMarkers().length).toBeGreaterThan(1));

  await pressMarker(`${event.lat},${event.lon}`);

  await waitFor(() => expect(listTitles()).toEqual(['Fairview Meet']));
});

test("plans a route from the user's location to the event in one tap", async () => {
  const { services } = await renderEvent(createLocatedDevice());

  await pressControl('Plan drive there');

  const expected = { stops: [{ name: 'Millbrook' }, { name: 'Fairview Meet' }] };
  await waitFor(() =>
    expect(selectPlannerDraft(services.store.getState())).toMatchObject(expected),
  );
});

test('plans from a chosen town when location is denied', async () => {
  const { services } = await renderEvent({
    location: createFakeLocation({ permission: 'denied' }),
  });

  await pressControl('Plan drive there');
  await fillField('Search for a place or address', 'Lakeside');
  await pressControl('Lakeside');

  const expected = { stops: [{ name: 'Lakeside' }, { name: 'Fairview Meet' }] };
  await waitFor(() =>
    expect(selectPlannerDraft(services.store.getState())).toMatchObject(expected),
  );
});

test('sets no reminder when notifications are denied', async () => {
  await renderEvent({ notifier: createFakeNotifier({ answer: 'denied' }) });

  await pressControl('Remind me');
  await screen.findByText('Reminders are off');

  expect((await user.client.get('/reminders')).items).toEqual([]);
});

test('does not show a synced reminder as set when notifications are denied', async () => {
  await user.client.put(`/events/${event.id}/reminder`, {});

  const { services } = await renderEvent({
    notifier: createFakeNotifier({ permission: 'denied' }),
  });
  await screen.findByText('Reminders are off');
  await waitFor(() => expect(services.queryClient.isFetching()).toBe(0));

  expect(screen.queryByText('Reminder set')).toBeNull();
});

test('schedules a reminder that is set without signal', async () => {
  const { services, network } = await renderEvent();
  await screen.findByText('Remind me');
  network.isOnline = false;

  await pressControl('Remind me');

  await expectScheduled(services.notifier, [{ remindAt: '2047-06-14T12:00:00.000Z' }]);
});

test.each([
  ['1 hour before', [{ remindAt: '2047-06-15T11:00:00.000Z' }]],
  ['Remove reminder', []],
])('applies "%s" to the notification', async (menuItem, expected) => {
  const { notifier } = await renderWithReminder(`/events/${event.id}`);
  await openScreen('EventDetail', { eventId: event.id });

  await pressControl('Reminder set');
  await pressControl(menuItem);

  await expectScheduled(notifier, expected);
});

test('cancels notifications on sign-out', async () => {
  const { services, notifier } = await renderWithReminder(`/events/${event.id}`);

  await act(() => services.session.signOut());

  await expectScheduled(notifier, []);
});

test('opens the event of a notification that launches the app', async () => {
  const notifier = createFakeNotifier();
  notifier.openNotification({ eventId: event.id });

  await renderApp({ server, user, deviceServices: { notifier } });

  expect(await screen.findByRole('heading', { name: 'Fairview Meet' })).toBeOnTheScreen();
});

test('opens the drive of a tapped notification', async () => {
  const drive = await createDrive();
  const { notifier } = await renderWithReminder(`/drives/${drive.id}`);

  await act(async () => notifier.openNotification((await notifier.listScheduled())[0]));

  expect(await screen.findByRole('heading', { name: drive.title })).toBeOnTheScreen();
});

test('moves a notification once the app learns that its drive has moved', async () => {
  const drive = await createDrive();
  const { notifier } = await renderWithReminder(`/drives/${drive.id}`);
  await user.client.patch(`/drives/${drive.id}`, { startsAt: '2047-06-23T13:00:00Z' });

  await openScreen('Attendees', { driveId: drive.id });

  await expectScheduled(notifier, [{ remindAt: '2047-06-22T13:00:00.000Z' }]);
});
