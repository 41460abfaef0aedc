import { createDrive } from '@cavalcade/backend/test/support/drives';
import { setUpTestServer } from '@cavalcade/backend/test/support/testServer';
import { io } from 'socket.io-client';
import { createSimulatedNetwork } from '../app/simulator/simulatedNetwork.js';

const server = setUpTestServer();
let network;

beforeEach(() => {
  network = createSimulatedNetwork({ fetch, connectSocket: io });
});

async function connectToDrive() {
  const organizer = await server.createUser();
  const drive = await createDrive(organizer);
  return network.services.connectSocket(server.url, {
    transports: ['websocket'],
    auth: { token: organizer.token, driveId: drive.id },
    forceNew: true,
    reconnection: false,
  });
}

function waitForEvent(socket, eventName) {
  return new Promise((resolve) => socket.once(eventName, resolve));
}

test('a request fails while the network is cut', async () => {
  network.setIsCut(true);

  await expect(network.services.fetch(`${server.url}/health`)).rejects.toThrow(TypeError);
});

test('a request succeeds once the network is restored', async () => {
  network.setIsCut(true);

  network.setIsCut(false);

  expect((await network.services.fetch(`${server.url}/health`)).status).toBe(200);
});

test('an open socket closes when the network is cut', async () => {
  const socket = await connectToDrive();
  await waitForEvent(socket, 'connect');
  const disconnection = waitForEvent(socket, 'disconnect');

  network.setIsCut(true);

  expect(await disconnection).toBe('forced close');
});

test('a new socket cannot connect while the network is cut', async () => {
  network.setIsCut(true);

  const socket = await connectToDrive();
  await waitForEvent(socket, 'connect_error');

  expect(socket.connected).toBe(false);
});
