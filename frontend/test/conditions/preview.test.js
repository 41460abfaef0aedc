import { getDistanceM } from '@cavalcade/core/geometry/distance';
import { createDraft, createPoint, ORIGIN } from '@cavalcade/core/test/support/drafts';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressControl } from '../support/controls';
import { getMapCamera, getNativeProps } from '../support/mapsMock';
import { setUpRealServer } from '../support/realServer';
import { openScreen, renderApp } from '../support/renderApp';

const SCRUBBER_STEP_COUNT = 20;

const server = setUpRealServer();

async function renderPreview(userOptions) {
  const user = await server.createUser(userOptions);
  const route = await user.client.post('/routes', { title: 'Lake Road', ...createDraft() });
  const params = { routeId: route.id };
  const { network } = await renderApp({ server, user, screenName: 'Preview3d', params });
  await screen.findByRole('button', { name: 'Play preview' });
  return { user, params, network };
}

async function startFreePreview() {
  const preview = await renderPreview();
  await pressControl('Play preview');
  await pressControl('Use it now');
  await screen.findByRole('button', { name: 'Pause' });
  return preview;
}

/** Moves the scrubber from its start to `fraction`, as a screen reader's user does. */
function scrubTo(fraction) {
  const slider = screen.getByRole('adjustable');
  const actionNames = [
    ...Array(SCRUBBER_STEP_COUNT).fill('decrement'),
    ...Array(fraction * SCRUBBER_STEP_COUNT).fill('increment'),
  ];
  for (const actionName of actionNames) {
    fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName } });
  }
}

async function getUsedPreviewCount(user) {
  return (await user.client.get('/me')).previewsUsed;
}

test('gives the native map a pitched satellite camera', async () => {
  await startFreePreview();

  const expected = { mapType: 'hybridFlyover', camera: { pitch: 60 } };
  await waitFor(() => expect(getNativeProps('map')[0]).toMatchObject(expected));
});

test('moves the camera along the route while playing', async () => {
  await startFreePreview();
  scrubTo(0);
  const { lat: startLat } = getMapCamera().center;

  await waitFor(() => expect(getMapCamera().center.lat).toBeGreaterThan(startLat));
});

test('moves the camera to where the scrubber is', async () => {
  await startFreePreview();
  await pressControl('Pause');

  scrubTo(0.9);

  expect(getDistanceM(getMapCamera().center, createPoint(1400, 4000))).toBeLessThan(10);
});

test('names the stop that comes next', async () => {
  await startFreePreview();
  await pressControl('Pause');

  scrubTo(0.2);

  expect(screen.getByRole('heading', { name: 'Overlook' })).toBeOnTheScreen();
});

test('replays from the start within the one free viewing', async () => {
  await startFreePreview();
  scrubTo(1);

  await pressControl('Replay');

  expect(getDistanceM(getMapCamera().center, ORIGIN)).toBeLessThan(500);
});

test('charges nothing when the warning is declined', async () => {
  const { user } = await renderPreview();
  await pressControl('Play preview');

  await pressControl('Keep it for later');

  expect(await getUsedPreviewCount(user)).toBe(0);
});

test('opens the paywall for a free user’s second preview', async () => {
  const { params } = await startFreePreview();
  await pressControl('Back');
  await openScreen('Preview3d', params);

  await pressControl('Play with Plus');

  expect(await screen.findByRole('heading', { name: 'Cavalcade Plus' })).toBeOnTheScreen();
});

test('opens the paywall when another device has used the free preview', async () => {
  const { user } = await renderPreview();
  await screen.findByText('1 free preview');
  await user.client.post('/previews');

  await pressControl('Play preview');
  await pressControl('Use it now');

  expect(await screen.findByRole('heading', { name: 'Cavalcade Plus' })).toBeOnTheScreen();
});

test('plays for a subscriber without a warning', async () => {
  await renderPreview({ isSubscriber: true });

  await pressControl('Play preview');

  expect(await screen.findByRole('button', { name: 'Pause' })).toBeOnTheScreen();
});

test('says why it cannot start without signal', async () => {
  const { network } = await renderPreview({ isSubscriber: true });
  network.isOnline = false;

  await pressControl('Play preview');

  expect(await screen.findByText(/can’t be reached right now/)).toBeOnTheScreen();
});
