import { getDistanceM, getPathLengthM } from '@cavalcade/core/geometry/distance';
import { createDraft, createPoint } from '@cavalcade/core/test/support/drafts';
import { formatDistance, formatDuration } from '@cavalcade/core/text/format';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { fillField, pressControl } from '../support/controls';
import {
  dragMarker,
  getMapCamera,
  getMapLines,
  getMapMarkers,
  pressMap,
} from '../support/mapsMock';
import { setUpRealServer } from '../support/realServer';
import { renderApp } from '../support/renderApp';
import { createStallingFetch } from '../support/stalledRequests';

const SEARCH_LABEL = 'Search or tap the map';
const MILLBROOK = { name: 'Millbrook', ...createPoint(0, 0) };
const FAIRVIEW = { name: 'Fairview', ...createPoint(6000, 4000) };
const LAKESIDE = { name: 'Lakeside', ...createPoint(6000, -2000) };

const server = setUpRealServer({ hasRegion: true });
let user;

beforeEach(async () => {
  user = await server.createUser();
});

function waitForRoute() {
  return screen.findByRole('button', { name: 'Save route', disabled: false });
}

function getStopNames() {
  return screen
    .getAllByLabelText(/^Edit /)
    .map((row) => row.props.accessibilityLabel.replace('Edit ', ''));
}

function getLineLengthKm() {
  return Math.round(getPathLengthM(getMapLines()[0].points) / 1000);
}

/** Opens the planner on a saved 10 km route from Millbrook to Fairview. */
async function editSavedRoute(options) {
  const draft = await user.client.post('/directions', {
    mode: 'balanced',
    stops: [MILLBROOK, FAIRVIEW],
  });
  const route = await user.client.post('/routes', { title: 'Ridge run', ...draft });
  const app = await renderApp({
    server,
    user,
    screenName: 'RouteDetail',
    params: { routeId: route.id },
    ...options,
  });
  await pressControl('Edit route');
  await waitForRoute();
  return { ...app, route };
}

async function saveRoute() {
  await pressControl('Save route');
  await pressControl('Save');
}

test('acceptance check 1: a saved 3-stop route appears in Plan with its totals', async () => {
  await renderApp({ server, user, screenName: 'Plan' });
  await pressControl('New route');
  await pressControl('Balanced', 'radio');
  for (const { name } of [MILLBROOK, FAIRVIEW, LAKESIDE]) {
    await fillField(SEARCH_LABEL, name);
    await pressControl(name);
  }

  await saveRoute();
  await screen.findByText('Drive it now');
  await pressControl('Back');

  const expected = await user.client.post('/directions', {
    mode: 'balanced',
    stops: [MILLBROOK, FAIRVIEW, LAKESIDE],
  });
  const totals = `${formatDistance(expected.distanceM, 'imperial')} · ${formatDuration(expected.durationS)}`;
  const card = await screen.findByRole('button', { name: 'Millbrook to Lakeside' });
  expect(card).toHaveTextContent(`${totals}Balanced · 3 stops`, { exact: false });
});

describe('the map', () => {
  test('draws the route line', async () => {
    await editSavedRoute();

    expect(getLineLengthKm()).toBe(10);
  });

  test('has a draggable marker for each stop', async () => {
    const { route } = await editSavedRoute();

    expect(getMapMarkers()).toMatchObject(route.stops.map(({ id }) => ({ id, isDraggable: true })));
  });

  test('is centered on the route', async () => {
    await editSavedRoute();

    expect(
      getDistanceM({ ...MILLBROOK, lon: getMapCamera().center.lon }, createPoint(3000, 0)),
    ).toBeLessThan(100);
  });

  test('adds a stop where it is tapped', async () => {
    await editSavedRoute();

    pressMap(LAKESIDE);

    await waitFor(() => expect(getLineLengthKm()).toBe(16));
  });

  test('routes to a dragged marker', async () => {
    const { route } = await editSavedRoute();

    dragMarker(route.stops[1].id, createPoint(3000, 4000));

    await waitFor(() => expect(getLineLengthKm()).toBe(7));
  });
});

describe('the search key', () => {
  const pressSearchKey = () => fireEvent(screen.getByLabelText(SEARCH_LABEL), 'submitEditing');

  beforeEach(async () => {
    await editSavedRoute();
    await fillField(SEARCH_LABEL, 'Lakeside');
    await screen.findByRole('button', { name: 'Lakeside' });
  });

  test('adds the first result', () => {
    pressSearchKey();

    expect(getStopNames()).toEqual(['Millbrook', 'Fairview', 'Lakeside']);
  });

  test('adds no result of an earlier text', () => {
    fireEvent.changeText(screen.getByLabelText(SEARCH_LABEL), 'Millbrook');

    pressSearchKey();

    expect(getStopNames()).toEqual(['Millbrook', 'Fairview']);
  });
});

test('reorders stops by dragging a handle', async () => {
  await editSavedRoute();

  act(() =>
    fireGestureHandler(getByGestureTestId('stop-handle-0'), [
      { translationY: 60 },
      { state: State.END, translationY: 60 },
    ]),
  );

  await waitFor(() => expect(getStopNames()).toEqual(['Fairview', 'Millbrook']));
});

test('restores a removed stop with undo', async () => {
  await editSavedRoute();
  await pressControl('Edit Fairview');
  await pressControl('Remove');

  await pressControl('Undo');

  await waitFor(() => expect(getStopNames()).toEqual(['Millbrook', 'Fairview']));
});

test('saves the purpose of a stop with its usual duration', async () => {
  const { route } = await editSavedRoute();
  for (const name of ['Edit Fairview', 'Coffee', 'Done']) await pressControl(name);
  await screen.findByRole('button', { name: 'Undo' });

  await saveRoute();
  await screen.findByText('Route saved');

  expect((await user.client.get(`/routes/${route.id}`)).stops[1]).toMatchObject({
    purpose: 'coffee',
    dwellS: 1800,
  });
});

test('changes the place of a stop by search', async () => {
  await editSavedRoute();
  for (const name of ['Edit Fairview', 'Change place']) await pressControl(name);

  await fillField('Search for a place or address', 'Lakeside');
  await pressControl('Lakeside');

  await waitFor(() => expect(getStopNames()).toEqual(['Millbrook', 'Lakeside']));
});

test('continues a new drive with the route that was planned for it', async () => {
  await renderApp({ server, user, screenName: 'DriveForm' });
  await screen.findByText('Start with the roads');
  await pressControl('Plan a new route');
  for (const { name } of [MILLBROOK, FAIRVIEW]) {
    await fillField(SEARCH_LABEL, name);
    await pressControl(name);
  }

  await saveRoute();

  expect(await screen.findByLabelText('Name of the drive')).toHaveDisplayValue(
    'Millbrook to Fairview',
  );
});

test('appends stops again once an imported plan has been cleared', async () => {
  const { services } = await renderApp({ server, user, screenName: 'Planner' });
  await act(async () => services.planner.openPlan({ draft: { ...createDraft(), source: 'gpx' } }));
  await act(() => services.planner.editPlan((plan) => ({ ...plan, stops: [], legs: [] })));

  for (const { name } of [MILLBROOK, FAIRVIEW, LAKESIDE]) {
    await fillField(SEARCH_LABEL, name);
    await pressControl(name);
  }

  expect(getStopNames()).toEqual(['Millbrook', 'Fairview', 'Lakeside']);
});

test('keeps the last route when routing fails', async () => {
  const { network } = await editSavedRoute();
  network.isOnline = false;

  pressMap(LAKESIDE);
  await screen.findByText(/can’t be reached/);

  expect(getLineLengthKm()).toBe(10);
});

test('cancels a slow routing call', async () => {
  await editSavedRoute({ deviceServices: { fetch: createStallingFetch('/directions') } });
  pressMap(LAKESIDE);

  await pressControl('Cancel');

  expect(await screen.findByText(/still shows your last route/)).toBeOnTheScreen();
});

test('keeps an unsaved plan across a restart', async () => {
  const { killApp } = await editSavedRoute();
  pressMap(LAKESIDE);
  await waitFor(() => expect(getLineLengthKm()).toBe(16));
  killApp();

  await renderApp({ server, isOnline: false, screenName: 'Plan' });
  await pressControl('Continue');

  await waitFor(() => expect(getLineLengthKm()).toBe(16));
});

test('sends no request to save an unchanged route', async () => {
  const { network } = await editSavedRoute();

  await pressControl('Save route');
  await screen.findByText('Drive it now');

  expect(network.requests.filter(({ method }) => method === 'PUT')).toEqual([]);
});

test('keeps both routes when another device saved first', async () => {
  const { route } = await editSavedRoute();
  await user.client.put(`/routes/${route.id}`, { ...route, title: 'Changed elsewhere' });
  await pressControl('Shortest', 'radio');
  await screen.findByRole('button', { name: 'Undo' });
  await saveRoute();
  await screen.findByText(/changed on another device/);

  await pressControl('Save as a new route');
  await screen.findByText('Route saved');

  expect((await user.client.get('/routes')).items.map(({ title }) => title)).toEqual([
    'Ridge run',
    'Changed elsewhere',
  ]);
});
