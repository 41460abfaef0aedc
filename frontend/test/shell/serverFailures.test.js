import { createDraft } from '@cavalcade/core/test/support/drafts';
import { act, screen, waitFor } from '@testing-library/react-native';
import { loadCredentials } from '../../src/database/credentials';
import { createApiClient } from '../../src/services/apiClient';
import { pressControl } from '../support/controls';
import { setUpFakeApi } from '../support/fakeApi';
import { renderApp } from '../support/renderApp';

const server = setUpFakeApi();

beforeEach(() => server.storeRoute({ title: 'Lake run', ...createDraft() }));
afterEach(() => jest.useRealTimers());

function launchApp() {
  return renderApp({ server, user: server.user });
}

async function openSavedRoutes() {
  const app = await launchApp();
  await pressControl('Plan', 'tab');
  return app;
}

describe('a slow server', () => {
  async function waitOnSavedRoutes(durationMs) {
    server.behavior = 'slow';
    await launchApp();
    jest.useFakeTimers({
      advanceTimers: true,
      doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
    });
    await pressControl('Plan', 'tab');
    await act(() => jest.advanceTimersByTimeAsync(durationMs));
    jest.useRealTimers();
  }

  test('shows a spinner', async () => {
    await waitOnSavedRoutes(1000);

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  test('offers no retry at first', async () => {
    await waitOnSavedRoutes(1000);

    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });

  test('offers a working retry after 10 s', async () => {
    await waitOnSavedRoutes(10_000);
    server.behavior = 'normal';

    await pressControl('Retry');

    expect(await screen.findByText('Lake run')).toBeOnTheScreen();
  });
});

describe('an unreachable server', () => {
  test('is explained when nothing is saved', async () => {
    server.behavior = 'unreachable';

    await openSavedRoutes();

    expect(await screen.findByText(/can’t be reached/)).toBeOnTheScreen();
  });

  test('leaves saved data readable after a cold start', async () => {
    const { killApp } = await openSavedRoutes();
    await screen.findByText('Lake run');
    killApp();
    server.behavior = 'unreachable';

    await openSavedRoutes();
    await screen.findByText('No signal');

    expect(screen.getByText('Lake run')).toBeOnTheScreen();
  });
});

test('shows the error page of a proxy in the user’s words', async () => {
  server.behavior = 'proxyError';

  await openSavedRoutes();

  expect(await screen.findByText(/having trouble/)).toBeOnTheScreen();
});

describe('a refused token', () => {
  beforeEach(() => {
    server.behavior = 'unauthorized';
  });

  test('leads to Welcome', async () => {
    await launchApp();

    expect(await screen.findByRole('button', { name: 'Continue with email' })).toBeOnTheScreen();
  });

  test('is removed from the secure store', async () => {
    await launchApp();

    await waitFor(async () => expect((await loadCredentials()).token).toBeNull());
  });
});

test('rejects a reply of which only a part arrived before the timeout', async () => {
  const fetch = async (_url, { signal }) => ({
    ok: true,
    text: () =>
      new Promise((resolve) => signal.addEventListener('abort', () => resolve('<gpx><trk'))),
  });
  const api = createApiClient({ apiUrl: '', fetch, getToken() {}, onReachability() {} });

  const reply = api.get('/gpx', { timeoutMs: 1, readReply: (response) => response.text() });

  await expect(reply).rejects.toMatchObject({ code: 'network' });
});
