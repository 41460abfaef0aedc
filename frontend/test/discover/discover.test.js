import { createPoint } from '@cavalcade/core/test/support/drafts';
import { screen, waitFor } from '@testing-library/react-native';
import { selectPlan, selectPlannerDraft } from '../../src/store/planner';
import { fillField, pressControl } from '../support/controls';
import { startNavigation } from '../support/driving';
import { createFakeLocation } from '../support/fakeLocation';
import { getMapLines, panMap, pressMap } from '../support/mapsMock';
import { setUpRealServer } from '../support/realServer';
import { renderApp } from '../support/renderApp';

const REVIEW_FIELD = 'Your review (optional)';
const FAR_EAST_M = 90_000;
const server = setUpRealServer({ hasRegion: true });
let notchRoad;
let user;

beforeAll(async () => {
  [notchRoad] = (await server.client.get('/roads')).items;
  for (const drive of [
    { name: 'Valley Byway', lines: ['0,0 0,3000'] },
    { name: 'Ridge Byway', lines: ['5000,4000 2000,4000'] },
    {
      name: 'Coast Byway',
      lines: [`${FAR_EAST_M},0 ${FAR_EAST_M},99000`, '99000,0 110000,0'],
      regions: ['Maine'],
    },
  ]) {
    await server.callBackend('test/support/roads.js', 'insertCuratedRoad', drive);
  }
});

beforeEach(async () => {
  user = await server.createUser();
});

function renderScreen(screenName, params, options) {
  return renderApp({ server, user, screenName, params, ...options });
}

async function openCuratedDrives(options) {
  const app = await renderScreen('Home', { screen: 'Discover' }, options);
  await pressControl('Curated drives', 'radio');
  await screen.findByText('Coast Byway');
  return app;
}

function openNotchRoad(options) {
  return renderScreen('RoadDetail', { roadId: notchRoad.id }, options);
}

function getListedNames() {
  return screen.queryAllByText(/ Byway$/).map((title) => title.props.children);
}

function waitForListedNames(expected) {
  return waitFor(() => expect(getListedNames()).toEqual(expected));
}

async function fetchOwnReview() {
  return (await user.client.get(`/roads/${notchRoad.id}`)).myReview;
}

describe('Discover', () => {
  test('draws the roads of the region when location is denied', async () => {
    const deviceServices = { location: createFakeLocation({ permission: 'denied' }) };

    await renderScreen('Home', { screen: 'Discover' }, { deviceServices });

    await screen.findByText('Notch Road');
    expect(getMapLines()).toMatchObject([{ id: `${notchRoad.id}/0` }]);
  });

  test('lists the drives nearest to the user first', async () => {
    const location = createFakeLocation({ location: createPoint(FAR_EAST_M, 0) });

    await openCuratedDrives({ deviceServices: { location } });

    await waitForListedNames(['Coast Byway', 'Ridge Byway', 'Valley Byway']);
  });

  test.each([
    ['All regions', 'Maine'],
    ['Any length', /^Over/],
  ])('narrows "%s" to %s', async (chipName, optionName) => {
    await openCuratedDrives();

    await pressControl(chipName);
    await pressControl(optionName);

    await waitForListedNames(['Coast Byway']);
  });

  test('finds a curated drive by name from the nearby roads', async () => {
    await renderScreen('Home', { screen: 'Discover' });

    await fillField('Search roads or towns', 'coast');

    await waitForListedNames(['Coast Byway']);
  });

  test('leads back to all roads from a search without results', async () => {
    await openCuratedDrives();
    await fillField('Search roads or towns', 'Nordschleife');

    await pressControl('Show all');

    expect(await screen.findByText('Coast Byway')).toBeOnTheScreen();
  });

  test('searches the area to which the map was moved', async () => {
    await openCuratedDrives();

    panMap(createPoint(FAR_EAST_M, 50_000));
    await pressControl('Search this area');

    await waitForListedNames(['Coast Byway']);
  });

  test('lists the road that is tapped on the map first', async () => {
    await openCuratedDrives();

    pressMap(createPoint(FAR_EAST_M, 50_000));

    expect(getListedNames()[0]).toBe('Coast Byway');
  });

  test('loads on Retry once there is signal', async () => {
    const { network } = await renderScreen('Home', { screen: 'Discover' });
    await screen.findByText('Notch Road');
    network.isOnline = false;
    await pressControl('Curated drives', 'radio');
    await screen.findByText(/can’t be reached/);

    network.isOnline = true;
    await pressControl('Retry');

    expect(await screen.findByText('Coast Byway')).toBeOnTheScreen();
  });

  test('continues a second added road from the end of the first', async () => {
    const { services } = await openCuratedDrives();

    await pressControl('Add Valley Byway to route');
    await pressControl('Add Ridge Byway to route');

    await waitFor(() =>
      expect(selectPlannerDraft(services.store.getState())).toMatchObject({
        distanceM: expect.closeTo(9000, -2),
        legs: [{ isFixed: true }, { isFixed: false }, { isFixed: true }],
      }),
    );
  });

  test('says when a section of an added drive is left out', async () => {
    await openCuratedDrives();

    await pressControl('Add Coast Byway to route');

    expect(await screen.findByText(/1 section of Coast Byway is left out/)).toBeOnTheScreen();
  });

  test('opens the planner from the toast of an added road', async () => {
    await openCuratedDrives();
    await pressControl('Add Valley Byway to route');

    await pressControl('View route');

    expect(await screen.findByText('Save route')).toBeOnTheScreen();
  });
});

describe('Road detail', () => {
  test('opens the planner with the road on Drive it', async () => {
    const { services } = await openNotchRoad();

    await pressControl('Drive it');

    await screen.findByText('Save route');
    expect(selectPlan(services.store.getState())).toMatchObject({
      title: 'Notch Road',
      legs: [{ isFixed: true }],
    });
  });

  test('asks a signed-out visitor to sign in before planning', async () => {
    await openNotchRoad({ user: null });

    await pressControl('Add to route');

    expect(await screen.findByText(/Sign in to plan a route/)).toBeOnTheScreen();
  });

  test('saves a review', async () => {
    await openNotchRoad();
    await pressControl('4 stars', 'radio');
    await fillField(REVIEW_FIELD, 'Lovely bends');

    await pressControl('Save review');

    await screen.findByText('Lovely bends');
    expect(await fetchOwnReview()).toMatchObject({ stars: 4, text: 'Lovely bends' });
  });

  test('shows a review written without signal as waiting', async () => {
    const { network } = await openNotchRoad();
    await pressControl('5 stars', 'radio');

    network.isOnline = false;
    await pressControl('Save review');

    expect(await screen.findByText('Waiting to send')).toBeOnTheScreen();
  });

  test('keeps typed text when the user declines to discard it', async () => {
    await openNotchRoad();
    await pressControl('3 stars', 'radio');
    await fillField(REVIEW_FIELD, 'Half a thought');

    await pressControl('Close');
    await pressControl('Keep editing');

    expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
  });
});

describe('Reporting a review', () => {
  const spamText = 'Buy cheap tires';

  async function openRoadWithSpam(options) {
    const roadId = await server.callBackend('test/support/roads.js', 'insertCuratedRoad', {
      lines: ['0,200000 0,203000'],
    });
    const author = await server.createUser();
    await author.client.put(`/roads/${roadId}/review`, { stars: 1, text: spamText });
    const app = await renderScreen('RoadDetail', { roadId }, options);
    await screen.findByText(spamText);
    return app;
  }

  test.each([
    ['with signal', true],
    ['without signal', false],
  ])('hides it %s', async (_description, isOnline) => {
    const { network } = await openRoadWithSpam();
    network.isOnline = isOnline;

    await pressControl('Report review');
    await pressControl('Report');

    await screen.findByText(/now hidden from you/);
    await waitFor(() => expect(screen.queryByText(spamText)).toBeNull());
  });

  test('asks a signed-out visitor to sign in', async () => {
    await openRoadWithSpam({ user: null });

    await pressControl('Report review');

    expect(await screen.findByText('Sign in to report a review.')).toBeOnTheScreen();
  });
});

describe('My reviews', () => {
  beforeEach(async () => {
    await user.client.put(`/roads/${notchRoad.id}/review`, { stars: 2, text: 'Potholes' });
    await renderScreen('MyReviews');
    await pressControl('Edit your review of Notch Road');
  });

  test('shows an edited review', async () => {
    await fillField(REVIEW_FIELD, 'Repaved');

    await pressControl('Save review');

    expect(await screen.findByText('Repaved')).toBeOnTheScreen();
  });

  test('is empty after its only review is deleted', async () => {
    await pressControl('Delete review');
    await pressControl('Delete');

    expect(await screen.findByText('No reviews yet')).toBeOnTheScreen();
  });
});

test('reviews a driven road from the arrival summary', async () => {
  const draft = await user.client.post(`/roads/${notchRoad.id}/draft`, {});
  const route = await user.client.post('/routes', draft);
  const { car } = await startNavigation({ server, user, params: { routeId: route.id } });
  await car.driveTo(route.distanceM);

  await pressControl('5 stars', 'radio');
  await pressControl('Save review');

  await screen.findByText(/Your review is saved/);
  expect(await fetchOwnReview()).toMatchObject({ stars: 5 });
});

test('reviews a driven road later from its recording', async () => {
  const draft = await user.client.post(`/roads/${notchRoad.id}/draft`, {});
  const recording = await user.client.post('/recordings', {
    track: draft.geometry,
    startedAt: '2026-10-03T14:00:00Z',
    endedAt: '2026-10-03T14:20:00Z',
  });
  await renderScreen('RecordingDetail', { recordingId: recording.id });

  await pressControl('4 stars', 'radio');
  await pressControl('Save review');

  await screen.findByText(/Your review is saved/);
  expect(await fetchOwnReview()).toMatchObject({ stars: 4 });
});
