import { decodePolyline } from '@cavalcade/core/geometry/polyline';
import { screen, waitFor } from '@testing-library/react-native';
import { clearItems } from 'expo-secure-store';
import { Linking, Share } from 'react-native';
import { fillField, pressControl } from '../support/controls';
import { getMapLines } from '../support/mapsMock';
import { setUpRealServer } from '../support/realServer';
import { renderApp } from '../support/renderApp';
import { createOrganizer, createSharedDrive } from '../support/sharedDrive';

const server = setUpRealServer();

function launchFromLink({ shareToken }, options) {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValueOnce(`cavalcade://d/${shareToken}`);
  return renderApp({ server, ...options });
}

/** Creates a drive on the organizer's phone and returns the message given to the share sheet. */
async function shareNewDrive() {
  const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const { organizer, route } = await createOrganizer(server);
  const { killApp } = await renderApp({ server, user: organizer });
  await pressControl('Create');
  await pressControl('Lake Run');
  await screen.findByDisplayValue('Village Green');
  await pressControl('Create drive');
  await pressControl('Share link');
  await waitFor(() => expect(shareSpy).toHaveBeenCalled());
  killApp();
  clearItems();
  return { route, message: shareSpy.mock.calls[0][0].message };
}

async function joinAsGuest(drive) {
  const { killApp } = await launchFromLink(drive);
  await pressControl('Join');
  await screen.findByText('Organized by Mara');
  killApp();
}

test('acceptance check 2: a second device that opens the link sees the drive', async () => {
  const { route, message } = await shareNewDrive();

  await renderApp({ server, screenName: 'JoinDrive' });
  await fillField('Drive link', message);
  await pressControl('Find the drive');

  expect(await screen.findByRole('link', { name: 'Village Green' })).toBeOnTheScreen();
  expect(screen.getByText(/^(Sat|Tomorrow),.* 9:00 AM$/)).toBeOnTheScreen();
  expect(getMapLines().map((line) => line.points)).toContainEqual(decodePolyline(route.geometry));
});

test('acceptance check 9: an attendee sees an edited stop through the same link', async () => {
  const { organizer, route, drive } = await createSharedDrive(server);
  await joinAsGuest(drive);
  route.stops[1].name = 'Bakery';
  await organizer.client.put(`/routes/${route.id}`, route);

  await launchFromLink(drive);

  await screen.findByRole('button', { name: 'Start drive' });
  expect(await screen.findByText('Bakery')).toBeOnTheScreen();
});

test('a joined drive opens from its link after a cold start without signal', async () => {
  const { drive } = await createSharedDrive(server);
  await joinAsGuest(drive);

  await launchFromLink(drive, { isOnline: false });

  await screen.findByRole('button', { name: 'Start drive' });
  expect(screen.getByText('Overlook')).toBeOnTheScreen();
});
