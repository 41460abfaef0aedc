import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen, waitFor } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import * as SplashScreen from 'expo-splash-screen';
import { createFakeNotifier } from '../../../dev/fakeNotifier';
import App from '../../App';
import { getAccountPath } from '../../src/database/accountFiles';
import { saveCredentials } from '../../src/database/credentials';
import { writeFile } from '../../src/database/fileSystem';
import { createServices } from '../../src/services/createServices';
import { pressControl } from '../support/controls';
import { setUpFakeApi } from '../support/fakeApi';
import { createFakeBilling } from '../support/fakeBilling';
import { createFakePlatformSignIn } from '../support/fakePlatformSignIn';
import { killServices, renderApp } from '../support/renderApp';

jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));

const server = setUpFakeApi();

describe('a launch that cannot read the stored credentials', () => {
  let services;

  beforeEach(async () => {
    SplashScreen.hide.mockClear();
    await SecureStore.setItemAsync('credentials', '{"tok');
    services = createServices({
      apiUrl: server.url,
      fetch: globalThis.nodeFetch,
      billing: createFakeBilling(),
      notifier: createFakeNotifier(),
      platformSignIn: createFakePlatformSignIn(),
    });
    render(<App services={services} />);
    await screen.findByText('Cavalcade couldn’t start');
  });

  afterEach(() => killServices(services));

  test('hides the splash screen', async () => {
    await waitFor(() => expect(SplashScreen.hide).toHaveBeenCalled());
  });

  test('opens the account on Retry once they are readable', async () => {
    await saveCredentials({ token: server.user.token, userId: server.user.id, guestDrives: [] });

    await pressControl('Retry');

    expect(await screen.findByRole('tab', { name: 'Drives' })).toBeVisible();
  });

  test('lets the user sign in again even with damaged preferences', async () => {
    await AsyncStorage.setItem('preferences', '{"uni');

    await pressControl('Sign in again');

    expect(await screen.findByRole('button', { name: 'Continue with email' })).toBeVisible();
  });
});

test.each(['plan.json', 'packs/list.json', 'guidance/snapshot.json'])(
  'opens the account although %s is cut off',
  async (fileName) => {
    await writeFile(getAccountPath(server.user.id, fileName), '{"pla');

    await renderApp({ server, user: server.user });

    expect(await screen.findByRole('tab', { name: 'Drives' })).toBeVisible();
  },
);
