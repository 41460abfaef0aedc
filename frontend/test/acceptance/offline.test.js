import { screen } from '@testing-library/react-native';
import { getAccountPath } from '../../src/database/accountFiles';
import { deleteDirectory } from '../../src/database/fileSystem';
import { pressControl } from '../support/controls';
import { saveDrive, saveRidgeRoute, startNavigation, TURN_M } from '../support/driving';
import { getPack, renameStop, waitForPackStatus } from '../support/packs';
import { setUpRealServer } from '../support/realServer';
import { openScreen, renderApp } from '../support/renderApp';

const READY_NOTICE = 'Ready to drive without signal';

const server = setUpRealServer({ hasRegion: true });
let user, route, params;

async function createOwner(options) {
  user = await server.createUser(options);
  route = await saveRidgeRoute(user);
  params = { routeId: route.id };
}

/** Downloads the pack with the button on the screen of `options`, and returns the running app. */
async function downloadFromScreen(options) {
  const app = await renderApp({ server, user, screenName: 'RouteDetail', params, ...options });
  await pressControl('Download for offline use');
  await screen.findByText(READY_NOTICE);
  return app;
}

function startWithoutSignal() {
  return startNavigation({ server, isOnline: false, params });
}

describe('a subscriber with a ready pack', () => {
  let app;

  beforeEach(async () => {
    await createOwner({ isSubscriber: true });
    app = await downloadFromScreen();
  });

  test('acceptance check 8: is guided back after a cold start with every request failing', async () => {
    app.killApp();
    const { car } = await startWithoutSignal();

    await car.missTurn();

    expect(await screen.findByLabelText(/Turn right onto Orchard Lane$/)).toBeVisible();
    expect(screen.getByTestId('map-line-rejoin')).toBeOnTheScreen();
  });

  test('sees the named roads of the pack without signal', async () => {
    app.killApp();
    const { car } = await startWithoutSignal();

    await car.driveTo(TURN_M - 100);

    expect(await screen.findByTestId('map-label-Ridge Road')).toBeOnTheScreen();
    expect(screen.getByText('No signal · using offline map')).toBeVisible();
  });

  test('is told why there is only a direction beyond the corridor', async () => {
    app.killApp();
    const { car } = await startWithoutSignal();
    await car.driveTo(1000);

    for (const eastM of [0, -2900, -5800]) {
      await car.driveThrough([
        [eastM, 1000],
        [eastM - 2900, 1000],
      ]);
    }

    expect(await screen.findByText('Beyond the offline map · follow the arrow')).toBeVisible();
    expect(screen.getByLabelText('5.4 mi. Back to the route')).toBeVisible();
  });

  test('starts from the route in the pack when no other copy is stored', async () => {
    app.killApp();
    await deleteDirectory(getAccountPath(user.id, 'queries'));

    const { services } = await startWithoutSignal();

    expect(services.guidance.getRoute()).toEqual(route);
  });

  test('is guided back by the stale pack to a newer version of the route', async () => {
    app.killApp();
    await renameStop(user, route);
    app = await renderApp({ server, screenName: 'RouteDetail', params });
    await screen.findByText('Bakery');
    app.killApp();
    const { car } = await startWithoutSignal();

    await car.missTurn();

    await screen.findByTestId('map-line-rejoin');
    expect(car.getSummary()).toMatchObject({ routeVersion: 2, rejoinStatus: 'following' });
  });

  test('deletes the pack from Downloads', async () => {
    await pressControl('Ready offline');
    await pressControl('All downloads');

    await pressControl('Delete the download of Ridge run');
    await pressControl('Delete');

    expect(await screen.findByText('No downloads yet')).toBeVisible();
  });
});

describe('an attendee whose organizer has edited a stop', () => {
  let driveOptions;

  beforeEach(async () => {
    await createOwner();
    const drive = await saveDrive(user, route, {});
    const attendee = await server.createUser({ isSubscriber: true });
    await attendee.client.post(`/share/${drive.shareToken}/join`, {});
    driveOptions = { user: attendee, screenName: 'DriveDetail', params: { driveId: drive.id } };
    (await downloadFromScreen(driveOptions)).killApp();
    await renameStop(user, route);
  });

  test('acceptance check 9: sees the pack as stale', async () => {
    await renderApp({ server, ...driveOptions });

    expect(await screen.findByText('Download out of date')).toBeVisible();
  });

  test('updates the pack from the prompt on Drives', async () => {
    const { services } = await renderApp({ server });

    await pressControl('Update');

    await waitForPackStatus(services, route, 'ready');
    expect(getPack(services, route).file.routeVersion).toBe(2);
  });
});

describe('a free user', () => {
  let app;

  beforeEach(async () => {
    await createOwner();
    app = await renderApp({ server, user, screenName: 'Downloads' });
    await screen.findByText('Drive beyond the signal');
    await openScreen('RouteDetail', params);
    await screen.findByText('Orchard View');
  });

  test('gets the paywall from the download button', async () => {
    await pressControl('Download for offline use');

    expect(await screen.findByText('For roads beyond the signal')).toBeVisible();
  });

  test('keeps the maneuvers without signal', async () => {
    app.killApp();
    const { car } = await startWithoutSignal();

    await car.driveTo(TURN_M - 240);

    expect(screen.getByLabelText('800 ft. Turn right onto Ridge Road')).toBeVisible();
    expect(screen.getByText('No signal')).toBeVisible();
  });
});

test('a guest gets sign-in from the download button', async () => {
  await createOwner();
  const { shareToken } = await saveDrive(user, route, {});
  await renderApp({ server, screenName: 'JoinDrive', params: { shareToken } });
  await pressControl('Join');

  await pressControl('Download for offline use');

  expect(await screen.findByText('Continue with email')).toBeVisible();
});
