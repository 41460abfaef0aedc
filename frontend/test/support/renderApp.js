import { act, render, screen, waitFor } from '@testing-library/react-native';
import { io } from 'socket.io-client';
import { createFakeNotifier } from '../../../dev/fakeNotifier';
import App from '../../App';
import { saveCredentials } from '../../src/database/credentials';
import { navigationRef } from '../../src/navigation/navigationRef';
import { createServices } from '../../src/services/createServices';
import { createFakeAudio } from './fakeAudio';
import { createFakeBilling } from './fakeBilling';
import { createFakeLocation } from './fakeLocation';
import { createFakePlatformSignIn } from './fakePlatformSignIn';

const runningServices = new Set();

/** Stops `services` as the end of the process would: nothing is saved, sent or ended. */
export function killServices(services) {
  runningServices.delete(services);
  services.live.dispose();
  services.guidance.dispose();
  services.planner.dispose();
  services.notifier.dispose();
  services.stopMonitoring();
  services.session.closeSession();
}

afterEach(() => {
  if (!screen.isDetached) screen.unmount();
  runningServices.forEach(killServices);
});

/** Set `isOnline` to false to make every request fail. `requests` lists each `{ method, path }`. */
function createNetwork(isOnline) {
  const network = { isOnline, requests: [] };
  network.fetch = async (url, request) => {
    network.requests.push({ method: request.method, path: new URL(url).pathname });
    if (!network.isOnline) throw new TypeError('Network request failed');
    return globalThis.nodeFetch(url, request);
  };
  return network;
}

/**
 * Builds the app's real services against `server`, on fake device services. With `user` the device
 * is signed in; without, it keeps whatever an earlier launch in the same test stored.
 */
export async function startServices({ server, user, isOnline = true, deviceServices }) {
  if (user) await saveCredentials({ token: user.token, userId: user.id, guestDrives: [] });
  const network = createNetwork(isOnline);
  const services = createServices({
    apiUrl: server.url,
    fetch: network.fetch,
    connectSocket: io,
    audio: createFakeAudio(),
    billing: createFakeBilling(),
    location: createFakeLocation(),
    notifier: createFakeNotifier(),
    platformSignIn: createFakePlatformSignIn(),
    ...deviceServices,
  });
  runningServices.add(services);
  await services.ready;
  return { services, network };
}

export async function openScreen(name, params) {
  await act(async () => navigationRef.navigate(name, params));
}

/** Launches the whole app, and opens the screen `screenName` with `params` if given. */
export async function renderApp({ screenName, params, ...options }) {
  const { services, network } = await startServices(options);
  const { unmount } = render(<App services={services} />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  if (screenName) await openScreen(screenName, params);

  function killApp() {
    unmount();
    killServices(services);
  }

  return { services, network, killApp };
}
