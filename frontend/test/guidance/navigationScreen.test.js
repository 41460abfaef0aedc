import { getDistanceM, getPathLengthM } from '@cavalcade/core/geometry/distance';
import { sumValues } from '@cavalcade/core/sums';
import { createPoint } from '@cavalcade/core/test/support/drafts';
import { simulateDrive, START_MS } from '@cavalcade/core/test/support/locations';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { millisecondsInHour } from 'date-fns/constants';
import { AppState, Linking } from 'react-native';
import { navigationRef } from '../../src/navigation/navigationRef';
import { nightColors } from '../../src/theme/tokens';
import { pressControl } from '../support/controls';
import {
  createTestCar,
  saveDrive,
  saveRidgeRoute,
  startNavigation,
  TURN_M,
} from '../support/driving';
import { createFakeLocation } from '../support/fakeLocation';
import {
  getMapCamera,
  getMapLines,
  getMapMarkers,
  getNativeProps,
  listRenderedPolylines,
  panMap,
} from '../support/mapsMock';
import { setUpRealServer } from '../support/realServer';
import { renderApp } from '../support/renderApp';

const server = setUpRealServer({ hasRegion: true });
let user, route;

beforeEach(async () => {
  AppState.addEventListener.mockClear();
  user = await server.createUser();
  route = await saveRidgeRoute(user);
});

function startSoloRun() {
  return startNavigation({ server, user, params: { routeId: route.id } });
}

function openStartScreen(locationOptions, params = { routeId: route.id }) {
  const deviceServices = { location: createFakeLocation(locationOptions) };
  return renderApp({ server, user, screenName: 'StartDrive', params, deviceServices });
}

function waitForDriveStatus(drive, status) {
  return waitFor(async () =>
    expect((await user.client.get(`/drives/${drive.id}`)).status).toBe(status),
  );
}

async function setAppState(state) {
  AppState.currentState = state;
  await act(async () => {
    for (const [, listener] of AppState.addEventListener.mock.calls) listener(state);
  });
}

describe('starting', () => {
  test.each(['denied', 'approximate'])(
    'offers only the settings link when location is %s',
    async (permission) => {
      const openSettings = jest.spyOn(Linking, 'openSettings').mockClear();
      await openStartScreen({ permission });

      await pressControl('Open settings');

      expect(openSettings).toHaveBeenCalledTimes(1);
      expect(screen.queryByRole('button', { name: 'Let’s go' })).toBeNull();
    },
  );

  test('guides a driver who declines background location', async () => {
    await openStartScreen({ backgroundPermission: 'undetermined' });

    await pressControl('Let’s go');
    await pressControl('Not now');

    expect(await screen.findByText('Finding you')).toBeVisible();
  });

  test('says why guidance cannot start with location services off', async () => {
    const { services } = await openStartScreen();
    services.location.startTracking = () =>
      Promise.reject(new Error('Location services are disabled'));

    await pressControl('Let’s go');

    expect(await screen.findByText(/Turn on Location Services/)).toBeOnTheScreen();
  });

  test('lets a latecomer join past the stop that the choice names', async () => {
    const fixes = simulateDrive(route, { startM: 7000, endM: 7100 });
    const { services } = await openStartScreen({ location: fixes[0] });

    fireEvent.press(await screen.findByText('Skips Orchard View'));
    await pressControl('Let’s go');
    await screen.findByText('Finding you');
    await createTestCar(services).emitFixes(fixes);

    expect(screen.getByText('Next: Fairview · 1 stop left')).toBeVisible();
  });

  test('makes the drive live when its organizer starts', async () => {
    const drive = await saveDrive(user, route, { startsInMinutes: 90 });

    await startNavigation({ server, user, params: { driveId: drive.id } });

    await waitForDriveStatus(drive, 'live');
  });

  test('lets an organizer drive the route a day early without starting the drive', async () => {
    const drive = await saveDrive(user, route, { startsInMinutes: 24 * 60 });
    const { network } = await openStartScreen({}, { driveId: drive.id });

    await pressControl('Let’s go');
    await pressControl('Drive it on my own');
    await screen.findByText('Finding you');

    expect(network.requests.filter(({ path }) => path.endsWith('/start'))).toEqual([]);
  });
});

describe('on the road', () => {
  test('shows the distance to the next turn with its road', async () => {
    const { car } = await startSoloRun();

    await car.driveTo(TURN_M - 240);

    expect(screen.getByLabelText('800 ft. Turn right onto Ridge Road')).toBeVisible();
  });

  test('points back to the route without a path when there is no signal', async () => {
    const { car, network } = await startSoloRun();
    network.isOnline = false;

    await car.missTurn();

    await screen.findByText('No signal');
    expect(screen.getByText('Back to the route')).toBeVisible();
    expect(getMapLines().map(({ id }) => id)).not.toContain('rejoin');
  });

  test('restores a skipped stop with Undo', async () => {
    const { car } = await startSoloRun();
    await car.driveTo(1000);
    await pressControl('Drive options');
    await pressControl('Skip stop');
    await screen.findByText('Next: Fairview · 1 stop left');

    await pressControl('Undo');

    expect(screen.getByText('Next: Orchard View · 2 stops left')).toBeVisible();
  });

  test('lists what is ahead in road order', async () => {
    const { car } = await startSoloRun();
    await car.driveTo(1000);

    await pressControl('Drive options');
    await pressControl('Turns and stops');

    const rows = await screen.findAllByText(/^(Turn right onto Ridge Road|Orchard View|Fairview)$/);
    expect(rows.map((row) => row.props.children)).toEqual([
      'Turn right onto Ridge Road',
      'Orchard View',
      'Fairview',
    ]);
  });

  test('uses the night colors after sunset', async () => {
    const { services } = await startSoloRun();
    const fixes = simulateDrive(route, { endM: 100, startMs: START_MS + 12 * millisecondsInHour });

    await act(async () => services.location.emitLocations(fixes));

    expect(screen.getByText('End')).toHaveStyle({ color: nightColors.negative });
  });
});

describe('the map', () => {
  const isOverlayId = (id) => id.startsWith('drivenOverlay');
  let car;

  beforeEach(async () => {
    ({ car } = await startSoloRun());
    await car.driveTo(TURN_M + 600);
  });

  test('follows the car heading up', () => {
    const camera = getMapCamera();

    expect(getDistanceM(camera.center, createPoint(600, 4000))).toBeLessThan(15);
    expect(camera.headingDeg).toBeCloseTo(90, 0);
  });

  test('marks the car among the stops', () => {
    expect(getMapMarkers().map(({ id }) => id)).toEqual([
      ...route.stops.map(({ id }) => id),
      'puck',
    ]);
  });

  test('draws the whole route', () => {
    const routeLines = getMapLines().filter(({ id }) => !isOverlayId(id));
    const lengthM = sumValues(routeLines, (line) => getPathLengthM(line.points));

    expect(lengthM).toBeCloseTo(route.distanceM, -2);
  });

  test('does not re-render the route line for the fixes of one leg', async () => {
    const propsBefore = getNativeProps('polyline');

    await car.driveTo(TURN_M + 1500);

    const renderedIds = listRenderedPolylines(propsBefore).flatMap(({ testID }) => testID ?? []);
    expect(renderedIds.filter((id) => !isOverlayId(id))).toEqual([]);
  });

  describe('while the app is in the background', () => {
    beforeEach(() => setAppState('background'));
    afterEach(() => setAppState('active'));

    test('does not render', async () => {
      const cameraBefore = getMapCamera();

      await car.driveTo(TURN_M + 800);

      expect(getMapCamera()).toEqual(cameraBefore);
    });

    test('catches up on return', async () => {
      const cameraBefore = getMapCamera();
      await car.driveTo(TURN_M + 800);

      await setAppState('active');

      expect(getMapCamera()).not.toEqual(cameraBefore);
    });
  });

  test('stays where the driver has moved it', async () => {
    panMap();
    const cameraBefore = getMapCamera();

    await car.driveTo(TURN_M + 800);

    expect(getMapCamera()).toEqual(cameraBefore);
  });

  test('follows the car again after Recenter', async () => {
    await pressControl('Show the whole route');

    await pressControl('Recenter');

    expect(getDistanceM(getMapCamera().center, createPoint(600, 4000))).toBeLessThan(15);
  });
});

describe('ending', () => {
  test('shows the summary on arrival', async () => {
    const { car } = await startSoloRun();

    await car.driveTo(route.distanceM);

    await screen.findByRole('heading', { name: 'You’ve arrived' });
    expect(screen.getByText('6.2 mi')).toBeVisible();
  });

  test('asks before the back key ends guidance', async () => {
    const { services } = await startSoloRun();

    await act(async () => navigationRef.goBack());
    await pressControl('Keep driving');

    expect(screen.getByText('Finding you')).toBeVisible();
    expect(services.location.isTracking()).toBe(true);
  });

  test('ends the drive for everyone when its organizer says so', async () => {
    const drive = await saveDrive(user, route, { startsInMinutes: 5 });
    await startNavigation({ server, user, params: { driveId: drive.id } });

    await pressControl('End');
    await pressControl('End for everyone');

    await waitForDriveStatus(drive, 'ended');
  });

  test('offers to resume after a kill without signal', async () => {
    const { car, killApp } = await startSoloRun();
    await car.driveTo(7000);
    killApp();

    await renderApp({ server, isOnline: false });
    await pressControl('Resume');

    expect(await screen.findByText('Next: Fairview · 1 stop left')).toBeVisible();
  });
});
