import { getBoundsAround } from '@cavalcade/core/geometry/bounds';
import { createDraft, createPoint, ORIGIN } from '@cavalcade/core/test/support/drafts';
import { act, screen } from '@testing-library/react-native';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { RefreshControl } from 'react-native';
import { pressControl } from '../support/controls';
import { getMapLines } from '../support/mapsMock';
import { setUpRealServer } from '../support/realServer';
import { openScreen, renderApp } from '../support/renderApp';
import { postDrive } from '../support/sharedDrive';

// Tomorrow at midday in Vermont, when the sun is high.
const START_MS =
  (Math.floor(Date.now() / millisecondsInDay) + 1) * millisecondsInDay + 17 * millisecondsInHour;
const QUIETEST_TEXT = 'Quietest on Sunday before 9 AM';

const server = setUpRealServer();

function callSupport(moduleName, ...args) {
  return server.callBackend(`test/support/${moduleName}.js`, ...args);
}

async function renderDrive(screenName, { isSubscriber = true } = {}) {
  const user = await server.createUser({ isSubscriber });
  await user.client.patch('/me', { units: 'metric' });
  const route = await user.client.post('/routes', { title: 'Lake Road', ...createDraft() });
  const drive = await postDrive(user, route, {
    title: 'Sunday Lake Run',
    startsAt: new Date(START_MS).toISOString(),
  });
  return renderApp({ server, user, screenName, params: { driveId: drive.id } });
}

beforeAll(async () => {
  await callSupport('sampleConditions', 'addSampleTraffic', ORIGIN);
  await callSupport('sampleConditions', 'addSampleCoverage', {
    bounds: getBoundsAround(ORIGIN, 10_000),
    holeCenter: createPoint(0, 2000),
    holeRadiusM: 1000,
  });
});

beforeEach(() => callSupport('stubForecast', 'installFogForecast', START_MS + millisecondsInHour));

describe('the Conditions screen', () => {
  test('lists a flag with its stretch of the route', async () => {
    await renderDrive('Conditions');

    expect(await screen.findByText(/^Km 0–6 · around (12|1):00 PM$/)).toBeOnTheScreen();
  });

  test('draws a flag on the map', async () => {
    await renderDrive('Conditions');

    await screen.findByRole('button', { name: 'Fog' });

    expect(getMapLines().map((line) => line.id)).toEqual(['route', 'fog_0']);
  });

  test('drops a flag that a later departure avoids', async () => {
    await renderDrive('Conditions');
    await screen.findByRole('button', { name: 'Fog' });

    await pressControl('Leave an hour later');

    expect(await screen.findByText('Nothing to watch for')).toBeOnTheScreen();
  });

  test('shows the weather at the stops of an unsaved plan', async () => {
    const { services } = await renderApp({ server, user: await server.createUser() });
    await act(async () => services.planner.openPlan({ draft: createDraft() }));

    await openScreen('Conditions', {});

    expect(await screen.findByText('Overlook')).toBeOnTheScreen();
  });

  test.each(['Unlock road conditions', 'Unlock popular times'])(
    'leads a free user from "%s" to the paywall',
    async (name) => {
      await renderDrive('Conditions', { isSubscriber: false });

      await pressControl(name);

      expect(await screen.findByRole('heading', { name: 'Cavalcade Plus' })).toBeOnTheScreen();
    },
  );

  test('unlocks after a purchase', async () => {
    await callSupport('fakeVendors', 'installFakeVendors');
    await renderDrive('Conditions', { isSubscriber: false });
    await pressControl('Unlock popular times');

    await pressControl('Start free trial');

    expect(await screen.findByText(QUIETEST_TEXT)).toBeOnTheScreen();
  });

  test.each(['stalled', 'failing', 'empty'])(
    'keeps popular times when the forecast is %s',
    async (fault) => {
      await callSupport('stubForecast', 'installFaultyForecast', fault);

      await renderDrive('Conditions');

      expect(await screen.findByText(QUIETEST_TEXT)).toBeOnTheScreen();
    },
  );

  test('names the flags that an empty forecast leaves unknown', async () => {
    await callSupport('stubForecast', 'installFaultyForecast', 'empty');

    await renderDrive('Conditions');

    expect(await screen.findByText('Rain · Ice or snow · Fog · Crosswind')).toBeOnTheScreen();
  });

  test('reloads the flags too on Retry after a failed forecast', async () => {
    await callSupport('stubForecast', 'installFaultyForecast', 'failing');
    await renderDrive('Conditions');
    await screen.findByText('Not known for this time');
    await callSupport('stubForecast', 'installFogForecast', START_MS + millisecondsInHour);

    await pressControl('Retry');

    expect(await screen.findByRole('button', { name: 'Fog' })).toBeOnTheScreen();
  });
});

describe('Drive detail', () => {
  test('shows a free user five hours of weather', async () => {
    await renderDrive('DriveDetail', { isSubscriber: false });

    expect(await screen.findAllByText('15°')).toHaveLength(5);
  });

  test('offers a download for a route with poor signal', async () => {
    await renderDrive('DriveDetail');

    expect(await screen.findByRole('button', { name: 'Download before you go' })).toBeOnTheScreen();
  });
});

test('pulling to refresh a drive reloads its weather', async () => {
  const { network } = await renderDrive('DriveDetail');
  await screen.findByRole('button', { name: 'Weather and conditions', busy: false });

  await act(() => screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh());

  expect(network.requests.filter(({ path }) => path === '/conditions/weather')).toHaveLength(2);
});
