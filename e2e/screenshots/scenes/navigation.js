import { advanceCar, leaveRoute, pauseSimulator, startSimulatedDrive } from '../simulatedDrive.js';

function findTurn(route) {
  const turns = route.maneuvers.filter(
    ({ type, progressM }) => type === 'turn' && progressM > 1000,
  );
  return (
    turns.find((turn, index) => turns[index + 1]?.progressM - turn.progressM < 300) ?? turns[0]
  );
}

/** A new user with a copy of `route`, for a scene that stores a recording. */
async function createOwner(server, route) {
  const user = await server.createUser();
  return { user, route: (await user.client.post('/routes').send(route)).body };
}

async function startRoundTrip({ app, page, seed }, options) {
  await app.launch(seed.users.organizer);
  await startSimulatedDrive(page, { route: seed.routes.roundTrip, ...options });
}

async function approachTurn(scene) {
  await startRoundTrip(scene);
  await advanceCar(scene.page, findTurn(scene.seed.routes.roundTrip).progressM - 240);
}

async function openStartScreen({ app, seed }) {
  await app.launch(seed.users.driver);
  await app.openScreen('StartDrive', { driveId: seed.drives.live.id });
}

export default [
  { name: 'start-drive', show: openStartScreen },
  {
    name: 'start-drive-denied',
    async show({ app, page, seed }) {
      await app.launch(seed.users.organizer);
      await page.evaluate(() => {
        globalThis.cavalcade.services.location.getPermission = async () => 'denied';
      });
      await app.openScreen('StartDrive', { routeId: seed.routes.cruise.id });
    },
  },
  { name: 'navigation', show: approachTurn },
  { name: 'navigation-landscape', viewports: ['landscape'], show: approachTurn },
  {
    name: 'navigation-locating',
    async show({ app, page, seed }) {
      await app.launch(seed.users.organizer);
      await page.evaluate(() => globalThis.cavalcade.simulator.updateSettings({ isGpsLost: true }));
      await startSimulatedDrive(page, { route: seed.routes.roundTrip });
    },
  },
  {
    name: 'navigation-to-stop',
    async show({ app, page, seed }) {
      const route = seed.routes.roundTrip;
      await app.launch(seed.users.driver);
      await page.evaluate(() => globalThis.cavalcade.services.location.getCurrentLocation());
      const entry = { type: 'stop', stopId: route.stops[2].id };
      await startSimulatedDrive(page, { route, driveId: seed.drives.live.id, entry });
      await page.getByText(/^To .* · /).waitFor();
      await advanceCar(page, 200);
    },
  },
  {
    name: 'navigation-off-route-after-sunset',
    async show(scene) {
      await startRoundTrip(scene, { solarHour: 0 });
      await advanceCar(scene.page, 400);
      await leaveRoute(scene.page);
      await scene.page.getByText(/^Back to the route · /).waitFor();
      await advanceCar(scene.page, 40);
    },
  },
  {
    name: 'navigation-no-signal',
    async show(scene) {
      await startRoundTrip(scene);
      await advanceCar(scene.page, 400);
      await scene.app.waitUntilIdle();
      await scene.app.failRequests();
      await leaveRoute(scene.page);
    },
  },
  {
    name: 'navigation-overview',
    async show(scene) {
      await approachTurn(scene);
      await scene.app.pressControl('Show the whole route');
    },
  },
  {
    name: 'navigation-options',
    async show(scene) {
      await approachTurn(scene);
      await scene.app.pressControl('Drive options');
    },
  },
  {
    name: 'turn-list',
    async show(scene) {
      await approachTurn(scene);
      await scene.app.openScreen('TurnList');
    },
  },
  {
    name: 'resume-prompt',
    async show(scene) {
      await approachTurn(scene);
      await scene.app.waitUntilIdle();
      await scene.app.launch(scene.seed.users.organizer);
      await scene.page.getByRole('button', { name: 'Resume' }).waitFor();
    },
  },
  {
    name: 'arrival',
    async show({ app, page, seed, server }) {
      const { user, route } = await createOwner(server, seed.routes.roundTrip);
      await app.launch(user);
      await startSimulatedDrive(page, { route, isRecording: true });
      await advanceCar(page, route.distanceM + 100);
      await page.getByText('See your recording').waitFor();
    },
  },
  {
    name: 'record-intro',
    async show({ app, seed }) {
      await app.launch(seed.users.driver);
      await app.openScreen('Record');
    },
  },
  {
    name: 'record',
    async show({ app, page, seed }) {
      await app.launch(seed.users.driver);
      await pauseSimulator(page, seed.routes.loop);
      await app.openScreen('Record');
      await app.pressControl('Start recording');
      await page.waitForFunction(() => globalThis.cavalcade.simulator.getSettings().isActive);
      await advanceCar(page, 12_500);
    },
  },
  {
    name: 'recording-detail',
    async show({ app, seed }) {
      await app.launch(seed.users.organizer);
      await app.openScreen('RecordingDetail', { recordingId: seed.recordings[1].id });
    },
  },
  {
    name: 'driving-settings',
    async show({ app, seed }) {
      await app.launch(seed.users.driver);
      await app.openScreen('DrivingSettings');
    },
  },
];
