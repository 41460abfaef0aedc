import { randomUUID } from 'node:crypto';
import { createDraft } from '@cavalcade/core/test/support/drafts';
import { screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { selectIsSessionExpired } from '../../src/store/session';
import { selectPendingWrites, selectUnsentWrites, selectWrites } from '../../src/store/writes';
import { setUpRealServer } from '../support/realServer';
import { killServices, renderApp, startServices } from '../support/renderApp';

const server = setUpRealServer();
let user;

beforeEach(async () => {
  user = await server.createUser();
});
afterEach(() => jest.restoreAllMocks());

function createRouteWrite(fields) {
  return {
    method: 'POST',
    path: '/routes',
    body: { title: 'Lake run', ...createDraft(), ...fields },
    label: 'Save Lake run',
  };
}

function createEditWrite(routeId, version) {
  const write = createRouteWrite({ title: 'Renamed', version });
  return { ...write, method: 'PUT', path: `/routes/${routeId}` };
}

async function listTitles(client = user.client) {
  return (await client.get('/routes')).items.map((route) => route.title);
}

function waitForEmptyQueue({ store }) {
  return waitFor(() => expect(selectWrites(store.getState())).toEqual([]));
}

/** Queues `writes` without signal and kills the app. */
async function queueWithoutSignal(writes) {
  const { services } = await startServices({ server, user, isOnline: false });
  for (const write of writes) await services.writeQueue.sendWrite(write);
  killServices(services);
}

test('sends queued writes in order after a restart', async () => {
  const id = randomUUID();
  await queueWithoutSignal([createRouteWrite({ id }), createEditWrite(id, 1)]);

  const { services } = await startServices({ server });
  await waitForEmptyQueue(services);

  expect(await listTitles()).toEqual(['Renamed']);
});

test('sends a queued write when signal returns', async () => {
  const { services, network } = await startServices({ server, user, isOnline: false });
  await services.writeQueue.sendWrite(createRouteWrite());

  network.isOnline = true;
  services.connection.probeServer();
  await waitForEmptyQueue(services);

  expect(await listTitles()).toEqual(['Lake run']);
});

test('creates one record when the app is killed before the reply arrives', async () => {
  const fetchWithoutReply = (url, request) =>
    globalThis.nodeFetch(url, request).then(() => Promise.reject(new TypeError('Connection lost')));
  const firstLaunch = await startServices({
    server,
    user,
    deviceServices: { fetch: fetchWithoutReply },
  });
  await firstLaunch.services.writeQueue.queueWrite(createRouteWrite());
  killServices(firstLaunch.services);
  await waitFor(async () => expect(await listTitles()).toHaveLength(1));

  const { services } = await startServices({ server });
  await waitForEmptyQueue(services);

  expect(await listTitles()).toEqual(['Lake run']);
});

describe('a full disk', () => {
  async function queueOnFullDisk() {
    await queueWithoutSignal([createRouteWrite()]);
    const { services } = await startServices({ server, isOnline: false });
    jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
      throw new Error('No space left on device');
    });
    const error = await services.writeQueue
      .sendWrite(createRouteWrite({ title: 'Second' }))
      .catch((reason) => reason);
    killServices(services);
    return error;
  }

  test('fails the new write visibly', async () => {
    expect((await queueOnFullDisk()).message).toBe('No space left on device');
  });

  test('keeps the earlier writes', async () => {
    await queueOnFullDisk();

    const { services } = await startServices({ server });
    await waitForEmptyQueue(services);

    expect(await listTitles()).toEqual(['Lake run']);
  });
});

test('rejects a refused write while its caller waits', async () => {
  const { services } = await startServices({ server, user });

  const result = services.writeQueue.sendWrite(createRouteWrite({ title: '' }));

  await expect(result).rejects.toMatchObject({ status: 400 });
});

test('shows a write that was refused later', async () => {
  await queueWithoutSignal([createRouteWrite({ title: '' })]);

  await renderApp({ server });

  expect(await screen.findByText('1 change couldn’t be saved.')).toBeOnTheScreen();
});

test('lists a refused write that no caller waits for', async () => {
  const { services } = await startServices({ server, user });

  await services.writeQueue.queueWrite(createRouteWrite({ title: '' }));

  await waitFor(() => expect(selectWrites(services.store.getState())[0].failure).toBeDefined());
  expect(selectUnsentWrites(services.store.getState())).toHaveLength(1);
});

test('keeps the edit of another device from a second queued edit', async () => {
  const { id } = await user.client.post('/routes', createRouteWrite().body);
  await queueWithoutSignal([createEditWrite(id, 1), createEditWrite(id, 2)]);
  await user.client.put(`/routes/${id}`, createRouteWrite({ title: 'Elsewhere', version: 1 }).body);

  const { services } = await startServices({ server });
  await waitFor(() => expect(selectPendingWrites(services.store.getState())).toEqual([]));

  expect(await listTitles()).toEqual(['Elsewhere']);
});

test('offers a queued route for a new drive', async () => {
  await queueWithoutSignal([createRouteWrite({ id: randomUUID() })]);

  await renderApp({ server, isOnline: false, screenName: 'DriveForm' });

  expect(await screen.findByRole('button', { name: 'Lake run' })).toBeOnTheScreen();
});

test('lists a queued route as pending', async () => {
  await queueWithoutSignal([createRouteWrite({ id: randomUUID() })]);

  await renderApp({ server, isOnline: false, screenName: 'Plan' });

  expect(await screen.findByRole('button', { name: 'Lake run' })).toHaveTextContent(
    /Waiting to send/,
  );
});

describe('after a 401', () => {
  async function expireWithQueuedWrite() {
    await queueWithoutSignal([createRouteWrite()]);
    await user.client.post('/auth/sign-out');
    const { services } = await startServices({ server });
    await waitFor(() => expect(selectIsSessionExpired(services.store.getState())).toBe(true));
    return services;
  }

  async function signInAs(services, options) {
    const { token, client } = await server.createUser(options);
    await services.session.signIn({ token, user: await client.get('/me') });
    await waitForEmptyQueue(services);
    return client;
  }

  test('sends the write when the same account signs in', async () => {
    const client = await signInAs(await expireWithQueuedWrite(), { email: user.email });

    expect(await listTitles(client)).toEqual(['Lake run']);
  });

  test('withholds the write from another account', async () => {
    const client = await signInAs(await expireWithQueuedWrite(), {});

    expect(await listTitles(client)).toEqual([]);
  });
});
