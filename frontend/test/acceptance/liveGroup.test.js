import { createDraft, createLeg, createPoint } from '@cavalcade/core/test/support/drafts';
import { screen, waitFor } from '@testing-library/react-native';
import {
  closeClients,
  connectClient,
  createPosition,
  createReport,
} from '../../../backend/test/support/sockets';
import { selectProgressM } from '../../src/store/guidance';
import { pressControl } from '../support/controls';
import { createTestCar } from '../support/driving';
import { listSpeech, startDriving } from '../support/groupDriving';
import { getMapMarkers } from '../support/mapsMock';
import { setUpRealServer } from '../support/realServer';
import { openScreen, renderApp, startServices } from '../support/renderApp';
import { createSharedDrive } from '../support/sharedDrive';

const server = setUpRealServer();
let organizer, attendee, drive, route;

beforeEach(async () => {
  ({ organizer, attendee, drive, route } = await createSharedDrive(server));
  drive = await organizer.client.post(`/drives/${drive.id}/start`);
});
afterEach(closeClients);

/** Puts `user` on the Navigation screen, `northM` along the route. */
async function navigateAs(user, northM, options) {
  const { services } = await renderApp({ server, user });
  await startDriving(services, { route, drive, northM, ...options });
  return services;
}

async function shareFrom(user, progressM) {
  const client = await connectClient(server, user, drive);
  await client.send('position', createPosition(progressM));
  return client;
}

function listMarkers(idPrefix) {
  return getMapMarkers().filter((marker) => marker.id.startsWith(idPrefix));
}

describe('positions', () => {
  test.each([
    [1500, '1 ahead · 0 behind'],
    [500, '0 ahead · 1 behind'],
  ])('acceptance check 3: from 1000 m, a car at %d m reads "%s"', async (progressM, expected) => {
    await shareFrom(organizer, progressM);

    await navigateAs(attendee, 1000, { isSharing: true });

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  test('acceptance check 4: the marker of an unknown participant reads "Driver"', async () => {
    await shareFrom(attendee, 1100);

    await navigateAs(organizer, 1000);

    expect(await screen.findByText('Driver')).toBeOnTheScreen();
    expect(screen.queryByText('Jo')).toBeNull();
  });

  test("the sharing switch puts this car on the others' maps", async () => {
    const viewer = await connectClient(server, organizer, drive);
    await navigateAs(attendee, 1000, { speedMps: 0 });

    await pressControl('Share my location', 'switch');

    expect((await viewer.waitForEvent('position')).rows).toHaveLength(1);
  });

  test('a marker disappears when its driver stops sharing', async () => {
    const driver = await shareFrom(attendee, 1100);
    await navigateAs(organizer, 1000);
    await screen.findByText('Driver');

    await driver.send('sharing:stop');

    await waitFor(() => expect(listMarkers('car:')).toEqual([]));
  });
});

describe('reports', () => {
  test('acceptance check 10: a hazard appears within 5 s for a participant behind', async () => {
    const reporter = await connectClient(server, organizer, drive);
    await navigateAs(attendee, 1000);

    await reporter.send('report', createReport(1300));

    expect(await screen.findByText('Hazard ahead', {}, { timeout: 5000 })).toBeOnTheScreen();
  });

  test('acceptance check 10: a driver who is ahead without sharing gets no warning', async () => {
    const services = await navigateAs(attendee, 1500);
    const reporter = await connectClient(server, organizer, drive);

    await reporter.send('report', createReport(1300));

    // Events arrive in order, so the report has reached the phone once the regroup has.
    await reporter.send('regroup', { stopId: route.stops[1].id });
    await screen.findByText('Regroup at Overlook');
    expect(screen.queryByText('Hazard ahead')).toBeNull();
    expect(listMarkers('report:')).toEqual([]);
    expect(listSpeech(services, 'hazard')).toEqual([]);
  });

  test('one tap sends a report to the car behind', async () => {
    const follower = await shareFrom(organizer, 200);
    await navigateAs(attendee, 1000);

    await pressControl('Report an animal');

    const expected = { kind: 'animal', progressM: expect.closeTo(1000, -1) };
    expect(await follower.waitForEvent('report')).toMatchObject(expected);
  });

  test("a solo driver hears another solo driver's report", async () => {
    await attendee.client.post(`/routes/${route.id}/reports`, createReport(1300));
    const { services } = await startServices({ server, user: organizer });

    await startDriving(services, { route, northM: 1000 });

    await waitFor(() => expect(listSpeech(services, 'hazard')).toHaveLength(1));
  });
});

describe('a route edited mid-drive', () => {
  let services;

  // The edit makes the first leg, which the car has already driven, 500 m longer.
  beforeEach(async () => {
    ({ services } = await startServices({ server, user: attendee }));
    await startDriving(services, { route, drive, northM: 0 });
    await createTestCar(services).driveTo(3000);
    const detour = createLeg([createPoint(0, 0), createPoint(-750, 1000), createPoint(0, 2000)]);
    const draft = createDraft({ legs: [detour, route.legs[1]] });

    await organizer.client.put(`/routes/${route.id}`, { ...route, ...draft });

    await waitFor(() => expect(services.guidance.getRoute().version).toBe(2));
  });

  test('keeps the progress of the car', () => {
    expect(selectProgressM(services.store.getState())).toBeCloseTo(3500, -2);
  });

  test('keeps its reached stops', () => {
    const overlook = services.guidance.listStops().find((stop) => stop.name === 'Overlook');

    expect(overlook.status).toBe('reached');
  });
});

describe('the Group screen', () => {
  test('a regroup shows how many cars have arrived', async () => {
    await shareFrom(attendee, 1950);
    await renderApp({
      server,
      user: organizer,
      screenName: 'Group',
      params: { driveId: drive.id },
    });

    await pressControl('Regroup at next stop');

    expect(await screen.findByText('1 of 1 arrived')).toBeOnTheScreen();
  });

  test('"I’m leaving here" tells the group before it ends guidance', async () => {
    const leader = await connectClient(server, organizer, drive);
    const services = await navigateAs(attendee, 1000, { isSharing: true });
    await openScreen('Group', { driveId: drive.id });

    await pressControl('I’m leaving here');
    await pressControl('Leave the drive');

    await waitFor(() => expect(services.location.isTracking()).toBe(false));
    await leader.flushEvents();
    expect(leader.getPayloads('presence').at(-1).participants).toMatchObject([{ hasLeft: true }]);
  });
});
