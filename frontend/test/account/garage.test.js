import { screen, waitFor } from '@testing-library/react-native';
import { launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { fillField, pressControl } from '../support/controls';
import { setUpRealServer } from '../support/realServer';
import { renderApp } from '../support/renderApp';
import { createSharedDrive } from '../support/sharedDrive';

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

// Picked files are data URIs, whose bytes this stand-in passes on unchanged.
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: (uri) => ({
      renderAsync: async () => ({ saveAsync: async () => ({ uri, base64: uri.split(',')[1] }) }),
    }),
  },
}));

const IMAGE_FILE = {
  uri: 'data:image/gif;base64,R0lGODlhAQABAIAAAP8AAAAAACwAAAAAAQABAAACAkQBADs=',
};
const TEXT_FILE = { uri: `data:text/plain;base64,${btoa('Service history')}` };
const MIATA = { kind: 'car', make: 'Mazda', model: 'Miata', year: 1994 };

const server = setUpRealServer();
let user;

beforeEach(async () => {
  user = await server.createUser();
});

async function fillNewVehicle() {
  const app = await renderApp({ server, user, screenName: 'Garage' });
  await pressControl('Add a vehicle');
  await fillField('Make', 'Mazda');
  await fillField('Model', 'Miata');
  await fillField('Year (optional)', ' 1994');
  return app;
}

async function pickFiles(assets) {
  launchImageLibraryAsync.mockResolvedValueOnce({ assets });
  await pressControl('Add photos');
  await pressControl('Choose from your library');
  await screen.findByText('Cover');
}

test('lists a new vehicle with its photos', async () => {
  await fillNewVehicle();
  await pickFiles([IMAGE_FILE, IMAGE_FILE]);

  await pressControl('Save');

  expect(await screen.findByText('Car · 2 photos')).toBeOnTheScreen();
});

test('explains why an eleventh photo is left out', async () => {
  await fillNewVehicle();

  await pickFiles(Array(11).fill(IMAGE_FILE));

  expect(screen.getByText(/can have up to 10 photos/)).toBeOnTheScreen();
});

describe('after a save that uploaded one photo before a file was refused', () => {
  async function removePhoto(label) {
    await pressControl(label);
    await pressControl('Remove photo');
  }

  beforeEach(async () => {
    await fillNewVehicle();
    await pickFiles([IMAGE_FILE, TEXT_FILE]);
    await pressControl('Save');
    await screen.findByText(/isn’t a photo we can read/);
    await removePhoto('Photo 2 of 2');
  });

  test('saving again duplicates nothing', async () => {
    await pressControl('Save');

    await screen.findByText('Car · 1 photo');
    expect((await user.client.get('/vehicles')).items).toMatchObject([MIATA]);
  });

  test('the uploaded photo can still be removed', async () => {
    await removePhoto('Photo 1 of 1');

    await pressControl('Save');

    expect(await screen.findByText('Car · No photos yet')).toBeOnTheScreen();
  });
});

test('offers the settings when the camera is denied', async () => {
  requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await fillNewVehicle();

  await pressControl('Add photos');
  await pressControl('Take a photo');

  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});

test('lists a vehicle saved without signal as waiting', async () => {
  const { network } = await fillNewVehicle();
  network.isOnline = false;

  await pressControl('Save');

  expect(await screen.findByRole('button', { name: '1994 Mazda Miata' })).toHaveTextContent(
    /Waiting to send/,
  );
});

test('asks before discarding typed text', async () => {
  await fillNewVehicle();

  await pressControl('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('removes a vehicle after a confirmation', async () => {
  await user.client.post('/vehicles', MIATA);
  await renderApp({ server, user, screenName: 'Garage' });
  await pressControl('1994 Mazda Miata');

  await pressControl('Remove from garage');
  await pressControl('Remove');

  expect(await screen.findByText('Your garage is empty')).toBeOnTheScreen();
});

test('an RSVP that names a motorcycle offers headset mode', async () => {
  const { attendee, drive } = await createSharedDrive(server);
  await attendee.client.post('/vehicles', { kind: 'motorcycle', make: 'Ducati', model: 'Monster' });
  await renderApp({
    server,
    user: attendee,
    screenName: 'DriveDetail',
    params: { driveId: drive.id },
  });

  await pressControl('Ducati Monster');
  await pressControl('Headset mode', 'switch');

  await waitFor(async () =>
    expect(await attendee.client.get('/me')).toMatchObject({ isHeadsetMode: true }),
  );
});
