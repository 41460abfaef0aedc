import { randomUUID } from 'node:crypto';
import { createDraft } from '@cavalcade/core/test/support/drafts';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppleAuthenticationButton } from 'expo-apple-authentication';
import { fillField, pressControl } from '../support/controls';
import { createFakePlatformSignIn } from '../support/fakePlatformSignIn';
import { createTestClient, setUpRealServer } from '../support/realServer';
import { openScreen, renderApp } from '../support/renderApp';
import { createSharedDrive } from '../support/sharedDrive';

const server = setUpRealServer();

beforeAll(() => server.callBackend('test/support/fakeVendors.js', 'installFakeVendors'));

async function requestCode(email) {
  await pressControl('Continue with email');
  await fillField('Email address', email);
  await pressControl('Send code');
  await screen.findByText('Check your email');
  return server.findLatestCode(email);
}

function renderMeTab(user) {
  return renderApp({ server, user, screenName: 'Home', params: { screen: 'Me' } });
}

describe('signing in', () => {
  test('saves the display name that a new user chooses', async () => {
    const { services } = await renderApp({ server });
    await fillField('Six-digit code', await requestCode(`${randomUUID()}@example.test`));

    await fillField('Your name', ' Mara ');
    await pressControl('Continue');

    await screen.findByRole('tab', { name: 'Me' });
    expect(await services.api.get('/me')).toMatchObject({ displayName: 'Mara' });
  });

  test('shows a route that was saved on another device', async () => {
    const user = await server.createUser();
    await user.client.post('/routes', { title: 'Notch Run', ...createDraft() });
    await renderApp({ server });

    await fillField('Six-digit code', `${await requestCode(user.email)} is your Cavalcade code`);
    await pressControl('Plan', 'tab');

    expect(await screen.findByText('Notch Run')).toBeOnTheScreen();
  });

  test('explains an incomplete email address', async () => {
    await renderApp({ server, screenName: 'EmailSignIn' });

    await fillField('Email address', 'mara@example');
    await pressControl('Send code');

    expect(await screen.findByText(/Enter an email address like/)).toBeOnTheScreen();
  });

  test('says how many tries remain after a wrong code', async () => {
    await renderApp({ server });
    const code = await requestCode(`${randomUUID()}@example.test`);

    await fillField('Six-digit code', code === '000000' ? '111111' : '000000');

    expect(await screen.findByText(/You have 4 more tries/)).toBeOnTheScreen();
  });

  test('does not ask again for the name that Apple supplied', async () => {
    const platformSignIn = createFakePlatformSignIn({
      email: `${randomUUID()}@example.test`,
      displayName: 'Mara',
    });
    await renderApp({ server, deviceServices: { platformSignIn } });

    fireEvent.press(screen.UNSAFE_getByType(AppleAuthenticationButton));
    await pressControl('Me', 'tab');

    expect(await screen.findByRole('heading', { name: 'Mara' })).toBeOnTheScreen();
  });

  test('keeps the drive of a guest who signs in with Google', async () => {
    const { id, shareToken } = (await createSharedDrive(server)).drive;
    const guest = await server.client.post('/auth/guest', { shareToken });
    await createTestClient(server.url, guest.token).post(`/share/${shareToken}/join`, {
      rsvp: 'going',
    });
    const platformSignIn = createFakePlatformSignIn({ email: `${randomUUID()}@example.test` });
    const { services } = await renderApp({
      server,
      screenName: 'SignIn',
      deviceServices: { platformSignIn },
    });
    await act(() =>
      services.session.addGuestDrive({ driveId: id, shareToken, token: guest.token }),
    );

    await pressControl('Continue with Google');

    await screen.findByLabelText('Your name');
    expect((await services.api.get('/drives')).items).toMatchObject([{ id }]);
  });

  test('reports the time zone of the device', async () => {
    const user = await server.createUser();

    await renderApp({ server, user });

    await waitFor(async () =>
      expect((await user.client.get('/me')).timeZone).toBe('America/New_York'),
    );
  });
});

describe('the Me tab', () => {
  let user;

  beforeEach(async () => {
    user = await server.createUser({ displayName: 'Jo' });
  });

  test('shows a changed name', async () => {
    await renderMeTab(user);

    await pressControl('Edit profile');
    await fillField('Your name', 'Joanna');
    await pressControl('Save');

    expect(await screen.findByRole('heading', { name: 'Joanna' })).toBeOnTheScreen();
  });

  test('signing out revokes the session', async () => {
    await renderMeTab(user);
    await pressControl('Sign out');
    await screen.findByText('Sign out?');

    await pressControl('Sign out');

    await screen.findByText('One route. Everyone on it.');
    await waitFor(() => expect(user.client.get('/me')).rejects.toThrow('401'));
  });

  // Ending withdraws the car's marker, which needs a valid session.
  test('signing out ends a drive before it revokes the session', async () => {
    const { services, network } = await renderMeTab(user);
    await act(() => services.guidance.startRecording());
    await openScreen('Home', { screen: 'Me' });
    let pathsAtEnd;
    services.guidance.subscribe(({ type }) => {
      if (type === 'sessionEnded') pathsAtEnd = network.requests.map(({ path }) => path);
    });

    for (const name of ['Sign out', 'Sign out anyway']) await pressControl(name);
    await screen.findByText('One route. Everyone on it.');

    expect(pathsAtEnd).not.toContain('/auth/sign-out');
  });

  test('warns about an unsent change before signing out', async () => {
    const { network } = await renderMeTab(user);
    await pressControl('Edit profile');
    network.isOnline = false;
    await fillField('Your name', 'Joanna');
    await pressControl('Save');

    await pressControl('Sign out');

    expect(
      await screen.findByText('1 change hasn’t been sent yet and will be lost.'),
    ).toBeOnTheScreen();
  });

  test('deletes the account after a confirmation', async () => {
    await renderMeTab(user);

    await pressControl('Delete account');
    await pressControl('Delete my account');
    await pressControl('Delete for good');

    await screen.findByText('Your account has been deleted.');
    await expect(user.client.get('/me')).rejects.toThrow('401');
  });

  test('tells a subscriber that deletion does not stop billing', async () => {
    await renderMeTab(await server.createUser({ isSubscriber: true }));

    await openScreen('DeleteAccount');

    expect(await screen.findByText('Plus keeps billing')).toBeOnTheScreen();
  });
});
