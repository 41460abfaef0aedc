import { screen, waitFor } from '@testing-library/react-native';
import { createFakeLocation } from '../support/fakeLocation';
import { emitFix, waitForConnectionStatus } from '../support/groupDriving';
import { downloadPack } from '../support/packs';
import { createTestClient, setUpRealServer } from '../support/realServer';
import { killServices } from '../support/renderApp';
import {
  findMessage,
  findRow,
  launchFromCar,
  listRows,
  pressRow,
  pressStart,
  renderCarMap,
  waitForDirections,
  waitForValue,
} from './carControls';
import { getSession, setUpCarFixture } from './carSetup';
import { disconnectHeadUnit, headUnit, resetHeadUnit } from './fakeHeadUnit';

jest.mock('react-native-nitro-modules', () => require('./fakeHeadUnit'));

const server = setUpRealServer({ hasRegion: true });
const { fixture } = setUpCarFixture(server);

/** Kills the app once its downloads are stored, and lets the car launch it without signal. */
async function relaunchWithoutSignal(services) {
  await waitFor(() => expect(services.queryClient.isFetching()).toBe(0));
  disconnectHeadUnit();
  await services.guidance.dispose();
  killServices(services);
  resetHeadUnit();
  return launchFromCar({ server, isOnline: false });
}

describe('the list', () => {
  test('shows the drives before the routes', async () => {
    await launchFromCar({ server, user: fixture.organizer });

    await waitFor(() =>
      expect(listRows().map((row) => [row.title.text, row.detailedText.text])).toEqual([
        ['Club run', expect.stringMatching(/M · 3.7 mi · 5 min$/)],
        ['Lake Run', '3.7 mi · 5 min'],
      ]),
    );
  });

  test('leaves out a cancelled drive', async () => {
    await fixture.organizer.client.post(`/drives/${fixture.drive.id}/cancel`);

    const { services } = await launchFromCar({ server, user: fixture.organizer });

    await waitFor(() => expect(services.queryClient.isFetching()).toBe(0));
    await findRow('Lake Run');
    expect(listRows().map((row) => row.title.text)).toEqual(['Lake Run']);
  });

  test('tells a signed-out driver to open a link', async () => {
    await launchFromCar({ server });

    expect((await findRow('No drives yet')).detailedText.text).toContain('link on your phone');
  });

  test('loads on Retry once the signal is back', async () => {
    const { network } = await launchFromCar({ server, user: fixture.attendee, isOnline: false });
    await findRow('Retry');
    network.isOnline = true;

    await pressRow('Retry');

    expect(await findRow('Club run')).toBeDefined();
  });

  test("drops an account's drives when it signs out", async () => {
    const { services } = await launchFromCar({ server, user: fixture.attendee });
    await findRow('Club run');

    await services.session.signOut();

    expect(await findRow('No drives yet')).toBeDefined();
  });
});

describe('Start', () => {
  test('previews the route with its destination', async () => {
    await launchFromCar({ server, user: fixture.organizer });

    await pressRow('Lake Run');

    const { routeChoice } = await waitForValue(() => headUnit.selector);
    expect(routeChoice.steps.at(-1)).toMatchObject({
      name: 'Lakeside',
      travelEstimates: { distanceRemaining: { value: 3.7, unit: 'miles' } },
    });
  });

  test.each([true, false])('follows the default for sharing when it is %s', async (isSharing) => {
    await fixture.attendee.client.patch('/me', { isSharingByDefault: isSharing });
    const { services } = await launchFromCar({ server, user: fixture.attendee });
    await waitFor(() => expect(services.queryClient.isFetching()).toBe(0));

    await pressStart('Club run');

    await waitForDirections();
    expect(getSession(services)).toMatchObject({ driveId: fixture.drive.id, isSharing });
  });

  test('joins the group without an account', async () => {
    const { shareToken } = fixture.drive;
    const { token, driveId } = await server.client.post('/auth/guest', { shareToken });
    await createTestClient(server.url, token).post(`/share/${shareToken}/join`, {});
    const { services } = await launchFromCar({ server });
    await findRow('No drives yet');
    await services.session.addGuestDrive({ driveId, shareToken, token });

    await pressStart('Club run');

    await waitForConnectionStatus(services, 'connected');
    expect(getSession(services).driveId).toBe(driveId);
  });

  test('lets an organizer who is days early drive alone', async () => {
    const { organizer, drive } = fixture;
    await organizer.client.patch(`/drives/${drive.id}`, { startsAt: '2099-10-11T12:00:00Z' });
    const { services } = await launchFromCar({ server, user: organizer });
    await pressStart('Club run');

    await pressRow('Drive it on my own');

    await waitForDirections();
    expect(getSession(services).driveId).toBeNull();
  });

  test('asks for location all the time if tracking cannot begin without it', async () => {
    const location = createFakeLocation({ backgroundPermission: 'denied' });
    location.startTracking = () => Promise.reject(new Error('Not authorized'));
    await launchFromCar({ server, user: fixture.attendee, deviceServices: { location } });

    await pressStart('Club run');

    expect(await findMessage()).toContain('allow it all the time');
  });

  describe.each(['undetermined', 'approximate'])(
    'with the location permission %s',
    (permission) => {
      beforeEach(async () => {
        const { services } = await launchFromCar({ server, user: fixture.attendee });
        services.location.setPermission(permission);
        await pressStart('Club run');
      });

      test('says what to do on the phone', async () => {
        expect(await findMessage()).toMatch(/open Cavalcade on your phone.*precise location/);
      });

      test('leaves no navigation session in the car', async () => {
        await findMessage();

        expect(headUnit.navigation).toBeNull();
      });
    },
  );
});

describe('a cold start without signal', () => {
  test('starts a drive from saved data', async () => {
    const firstLaunch = await launchFromCar({ server, user: fixture.attendee });
    const { services } = await relaunchWithoutSignal(firstLaunch.services);

    await pressStart('Club run');

    await waitForDirections();
    expect(services.guidance.getRoute().geometry).toBe(fixture.route.geometry);
  });

  test('explains a route that was never downloaded', async () => {
    await fixture.organizer.client.post(`/drives/${fixture.drive.id}/cancel`);
    const { services } = await launchFromCar({ server, user: fixture.organizer });
    await relaunchWithoutSignal(services);

    await pressRow('Lake Run');

    expect(await findMessage()).toContain('isn’t saved on your phone');
  });

  test('resumes the drive that a killed app left behind', async () => {
    const firstLaunch = await launchFromCar({ server, user: fixture.organizer });
    await pressStart('Lake Run');
    await waitForDirections();
    const { id } = getSession(firstLaunch.services);
    const { services } = await relaunchWithoutSignal(firstLaunch.services);

    await pressRow('Resume');

    await waitForDirections();
    expect(getSession(services).id).toBe(id);
  });

  test("draws the roads from a subscriber's offline pack", async () => {
    const user = await server.createUser({ isSubscriber: true });
    await user.client.post(`/share/${fixture.drive.shareToken}/join`, {});
    const firstLaunch = await launchFromCar({ server, user });
    await downloadPack(firstLaunch.services, fixture.route);
    const { services } = await relaunchWithoutSignal(firstLaunch.services);
    await pressStart('Club run');
    await waitForDirections();

    emitFix(services, 0);
    renderCarMap();

    expect(await screen.findAllByTestId(/^map-layer-(primary|secondary|minor)/)).not.toEqual([]);
  });
});
