import { createSceneDrive } from '../driveScenes.js';
import { CLOSE_GROUP, FRONT_CARS, navigateInGroup, startGroup } from '../groupScenes.js';

const SPLIT_GROUP = [
  ...FRONT_CARS,
  { progressM: 2200, condition: 'noSignal' },
  { progressM: 1850, name: 'Ari', role: 'sweep' },
];
const STOPPED_GROUP = [
  FRONT_CARS[0],
  { progressM: 3300, name: 'Maximilian Oyelaran-Whitcombe', role: 'sweep', condition: 'stopped' },
  { progressM: 0, name: 'Lena', condition: 'left' },
];

async function openGroup(scene, cars, options) {
  const group = await navigateInGroup(scene, cars, options);
  await scene.app.openScreen('Group', { driveId: group.drive.id });
  return group;
}

async function watchDrive({ app }, { organizer, drive }) {
  await app.launch(organizer);
  await app.openScreen('Group', { driveId: drive.id });
}

/** Returns the function that closes the page's socket and refuses new ones. */
async function interceptSockets(page) {
  const sockets = [];
  let isBlocked = false;
  await page.routeWebSocket(/socket\.io/, (socket) => {
    if (isBlocked) return socket.close();
    sockets.push(socket);
    return socket.connectToServer();
  });
  return function blockSockets() {
    isBlocked = true;
    return Promise.all(sockets.map((socket) => socket.close()));
  };
}

export default [
  { name: 'group-navigation', show: (scene) => navigateInGroup(scene, CLOSE_GROUP) },
  {
    name: 'group-navigation-alerts',
    async show(scene) {
      const { drivers } = await navigateInGroup(scene, SPLIT_GROUP);
      await drivers[1].sendReport('police');
      await scene.app.pressControl('Report an animal');
    },
  },
  {
    name: 'group-navigation-no-signal',
    async show(scene) {
      const blockSockets = await interceptSockets(scene.page);
      await navigateInGroup(scene, CLOSE_GROUP, { isSharing: false });
      await blockSockets();
      await scene.app.pressControl('Report a hazard');
    },
  },
  { name: 'group-split', show: (scene) => openGroup(scene, SPLIT_GROUP) },
  { name: 'group-stopped', show: (scene) => openGroup(scene, STOPPED_GROUP) },
  {
    name: 'group-regroup',
    async show(scene) {
      await openGroup(scene, CLOSE_GROUP);
      await scene.app.pressControl('Regroup at next stop');
    },
  },
  {
    name: 'group-leave',
    async show(scene) {
      await openGroup(scene, CLOSE_GROUP, { viewer: 'attendee' });
      await scene.app.pressControl('I’m leaving here');
    },
  },
  {
    name: 'group-empty',
    show: (scene) => openGroup(scene, [], { viewer: 'attendee', isSharing: false }),
  },
  {
    name: 'group-reconnecting',
    async show(scene) {
      const blockSockets = await interceptSockets(scene.page);
      await openGroup(scene, SPLIT_GROUP, { viewer: 'attendee' });
      await blockSockets();
    },
  },
  {
    name: 'group-watching',
    show: async (scene) => watchDrive(scene, await startGroup(scene, CLOSE_GROUP)),
  },
  {
    name: 'group-planned',
    show: async (scene) => watchDrive(scene, await createSceneDrive(scene)),
  },
  {
    name: 'group-ended',
    show: async (scene) => watchDrive(scene, await createSceneDrive(scene, { status: 'ended' })),
  },
  {
    name: 'group-loading',
    async show(scene) {
      await scene.page.routeWebSocket(/socket\.io/, () => {});
      await watchDrive(scene, await createSceneDrive(scene));
    },
  },
  {
    name: 'group-unreachable',
    async show(scene) {
      const blockSockets = await interceptSockets(scene.page);
      await watchDrive(scene, await createSceneDrive(scene));
      await scene.page.getByText('The drive hasn’t started').waitFor();
      await blockSockets();
    },
  },
];
