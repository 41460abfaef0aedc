import { closeClients } from '../../../backend/test/support/sockets';
import { selectGuidanceSession } from '../../src/store/guidance';
import { saveDrive } from '../support/driving';
import { startDriving } from '../support/groupDriving';
import { createOrganizer } from '../support/sharedDrive';
import { launchFromCar, waitForValue } from './carControls';
import { disconnectHeadUnit, headUnit, resetHeadUnit } from './fakeHeadUnit';

export function getSession(services) {
  return selectGuidanceSession(services.store.getState());
}

/**
 * Gives each test a disconnected head unit and the drive "Club run" on the route "Lake Run".
 * A test fails if the native code would have refused one of its calls.
 */
export function setUpCarFixture(server) {
  const fixture = {};
  beforeEach(async () => {
    resetHeadUnit();
    const { organizer, route } = await createOrganizer(server);
    const drive = await saveDrive(organizer, route, {});
    const attendee = await server.createUser({ displayName: 'Jo' });
    await attendee.client.post(`/share/${drive.shareToken}/join`, {});
    Object.assign(fixture, { organizer, attendee, route, drive });
  });
  afterEach(() => {
    disconnectHeadUnit();
    closeClients();
    expect(headUnit.errors).toEqual([]);
  });

  /** Connects the car, and then joins the live drive on the phone at `northM`. */
  async function driveAs(user, northM, options) {
    const { organizer, route } = fixture;
    await organizer.client.post(`/drives/${fixture.drive.id}/start`);
    const drive = await user.client.get(`/drives/${fixture.drive.id}`);
    const { services } = await launchFromCar({ server, user });
    await startDriving(services, { route, drive, northM, ...options });
    await waitForValue(() => headUnit.navigation.maneuvers[0]);
    return services;
  }

  return { fixture, driveAs };
}
