import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import { fillField, pressControl } from '../support/controls';
import { setUpRealServer } from '../support/realServer';
import { openScreen, renderApp } from '../support/renderApp';
import { createSharedDrive } from '../support/sharedDrive';

const server = setUpRealServer();
let organizer;
let attendee;
let attendance;
let drive;
let drivePath;

beforeEach(async () => {
  ({ organizer, attendee, attendance, drive } = await createSharedDrive(server));
  drivePath = `/drives/${drive.id}`;
});

function openDriveScreen(user, screenName, params = { driveId: drive.id }) {
  return renderApp({ server, user, screenName, params });
}

async function waitForDrive(user, expected) {
  await waitFor(async () => expect(await user.client.get(drivePath)).toMatchObject(expected));
}

describe('a link', () => {
  test.each([
    ['cancel', 'This drive is cancelled'],
    ['end', 'This drive has ended'],
  ])('after /%s says "%s"', async (action, expected) => {
    await organizer.client.post(`${drivePath}/${action}`);

    await openDriveScreen(null, 'JoinDrive', { shareToken: drive.shareToken });

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  test('that was cut short says so', async () => {
    await openDriveScreen(null, 'JoinDrive', { shareToken: drive.shareToken.slice(0, 10) });

    expect(await screen.findByText('This link doesn’t work')).toBeOnTheScreen();
  });

  test('can be joined with an account that signs in while it is open', async () => {
    const user = await server.createUser();
    const { services } = await openDriveScreen(null, 'JoinDrive', { shareToken: drive.shareToken });
    await pressControl('Have an account? Sign in first');

    await services.session.signIn({ token: user.token, user: await user.client.get('/me') });
    await pressControl('Join');

    await waitForDrive(user, { attendance: { rsvp: 'going' } });
  });

  test('to a closed drive offers no Join', async () => {
    await organizer.client.patch(drivePath, { isClosed: true });

    await openDriveScreen(null, 'JoinDrive', { shareToken: drive.shareToken });

    await screen.findByText('Closed to new drivers');
    expect(screen.queryByText('Join')).toBeNull();
  });
});

describe('the drive form', () => {
  const DENVER = { meetLat: 39.74, meetLon: -104.99 };

  function pickTime(localDateTime) {
    const nativeEvent = { timestamp: new Date(localDateTime).getTime() };
    fireEvent(screen.getByLabelText('Time'), 'change', { nativeEvent });
  }

  test("saves the picked time in the meeting place's zone", async () => {
    await organizer.client.patch(drivePath, DENVER);
    await openDriveScreen(organizer, 'DriveForm');
    await screen.findByLabelText('Time');

    pickTime('2099-10-11T08:30');
    await pressControl('Save changes');

    await waitForDrive(organizer, { startsAt: '2099-10-11T14:30:00.000Z' });
  });

  test('refuses a start in the past', async () => {
    await openDriveScreen(organizer, 'DriveForm');
    await screen.findByLabelText('Time');

    pickTime('2020-10-11T08:30');
    await pressControl('Save changes');

    expect(await screen.findByText(/already passed/)).toBeOnTheScreen();
  });

  test('warns about a meeting place over 300 m from the start', async () => {
    await organizer.client.patch(drivePath, { meetLat: drive.meetLat - 0.003 });

    await openDriveScreen(organizer, 'DriveForm');

    expect(await screen.findByText('0.2 mi from the start of the route')).toBeOnTheScreen();
  });

  test('keeps a typed name when the route changes', async () => {
    const route = await organizer.client.get(`/routes/${drive.routeId}`);
    route.stops[0].name = 'Old Mill';
    await organizer.client.post('/routes', { ...route, title: 'Mill Run' });
    await openDriveScreen(organizer, 'DriveForm', { routeId: route.id });
    await fillField('Name of the drive', 'Club day');

    await pressControl('Change route');
    await pressControl('Mill Run');

    await screen.findByDisplayValue('Old Mill');
    expect(screen.getByLabelText('Name of the drive')).toHaveDisplayValue('Club day');
  });

  test('reopens with an edit that is still unsent', async () => {
    const { network } = await openDriveScreen(organizer, 'DriveForm');
    await fillField('Name of the drive', 'Club day');
    network.isOnline = false;
    await pressControl('Save changes');
    await screen.findByText('1 change is waiting to be sent.');

    await openScreen('DriveForm', { driveId: drive.id });

    expect(await screen.findByLabelText('Name of the drive')).toHaveDisplayValue('Club day');
  });

  test('sends a duplicate made without signal after the next launch', async () => {
    const params = { duplicateDriveId: drive.id };
    const { network, killApp } = await openDriveScreen(organizer, 'DriveForm', params);
    await screen.findByDisplayValue('Village Green');
    network.isOnline = false;
    await pressControl('Create drive');
    await screen.findByText('Waiting to send');

    killApp();
    await renderApp({ server });

    expect(
      await screen.findByLabelText(/^Lake Run, Oct 18, 2099 · 8:00 AM, Organizing/),
    ).toBeOnTheScreen();
  });
});

describe('an attendee', () => {
  test('sees an RSVP made without signal at once', async () => {
    const { network } = await openDriveScreen(attendee, 'DriveDetail');
    await screen.findByText('Overlook');
    network.isOnline = false;

    await pressControl('Maybe', 'radio');

    expect(await screen.findByText('1 maybe')).toBeOnTheScreen();
  });

  test('accepts an offered role', async () => {
    await organizer.client.patch(`${drivePath}/attendees/${attendance.id}`, {
      offeredRole: 'sweep',
    });
    await openDriveScreen(attendee, 'DriveDetail');

    await pressControl('Accept');

    await waitForDrive(attendee, { attendance: { role: 'sweep' } });
  });

  test('approves a request for their name', async () => {
    await organizer.client.post('/approval-requests', {
      driveId: drive.id,
      attendeeId: attendance.id,
    });
    await openDriveScreen(attendee, 'Privacy');

    await pressControl('Approve');

    expect(await screen.findByLabelText('Remove Mara')).toBeOnTheScreen();
  });
});

describe('the organizer', () => {
  test('can reopen the drive after removing an attendee', async () => {
    await openDriveScreen(organizer, 'Attendees');
    await pressControl('Jo, Going');
    await pressControl('Remove from drive');
    await screen.findByText('Remove Jo?');
    await pressControl('Remove from drive');

    await pressControl('Reopen');

    await waitForDrive(organizer, { isClosed: false, counts: { going: 1 } });
  });

  test('gets a prepared message after cancelling', async () => {
    const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await openDriveScreen(organizer, 'DriveDetail');
    await pressControl('More options');
    await pressControl('Cancel drive');
    await screen.findByText('Cancel this drive?');

    await pressControl('Cancel drive');

    const message = 'Sorry, everyone: Lake Run (Sun, Oct 11 · 8:00 AM) is cancelled.';
    await waitFor(() => expect(shareSpy).toHaveBeenCalledWith({ message }));
  });
});
