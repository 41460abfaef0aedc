import { advanceCar, leaveRoute, startSimulatedDrive } from '../simulatedDrive.js';

const LONG_TITLE = 'The Annual Autumn Foliage and Covered Bridges Tour';

/** A new subscriber, who is signed in and owns a copy of each of `routes`. */
async function launchSubscriber({ app, server }, routes) {
  const user = await server.createUser({ isSubscriber: true });
  const copies = [];
  for (const route of routes) copies.push((await user.client.post('/routes').send(route)).body);
  await app.launch(user);
  return { user, routes: copies };
}

function queueDownload(page, route) {
  return page.evaluate((value) => globalThis.cavalcade.services.packs.queueDownload(value), route);
}

/** Waits until the download has succeeded or failed. */
async function downloadPack(page, route) {
  await queueDownload(page, route);
  await page.waitForFunction(() => {
    const [{ file, download }] = globalThis.cavalcade.services.store.getState().packs.items;
    return file || download.error;
  });
}

async function launchWithPack(scene) {
  const { user, routes } = await launchSubscriber(scene, [scene.seed.routes.roundTrip]);
  await downloadPack(scene.page, routes[0]);
  return { user, route: routes[0] };
}

async function driveWithoutSignal(scene, solarHour) {
  const { app, page } = scene;
  const { route } = await launchWithPack(scene);
  await app.failRequests();
  await startSimulatedDrive(page, { route, solarHour });
  await advanceCar(page, 400);
  await page.getByText('No signal · using offline map').waitFor();
}

async function showEveryStatus(scene) {
  const { app, page, seed } = scene;
  const { roundTrip, cruise, loop } = seed.routes;
  const templates = [roundTrip, cruise, { ...loop, title: LONG_TITLE }, loop, cruise];
  const { user, routes } = await launchSubscriber(scene, templates);
  const [ready, stale, failed, downloading, queued] = routes;
  await user.client.delete(`/routes/${failed.id}`);
  for (const route of [ready, stale, failed]) await downloadPack(page, route);
  await user.client.put(`/routes/${stale.id}`).send(stale);
  await app.stallRequests(`/routes/${downloading.id}/offline-pack`);
  for (const route of [downloading, queued]) await queueDownload(page, route);
  await app.openScreen('Downloads');
  await page.getByText('Out of date', { exact: true }).waitFor();
}

async function openDownloads({ app }, user) {
  await app.launch(user);
  await app.openScreen('Downloads');
}

export default [
  { name: 'offline-map', show: (scene) => driveWithoutSignal(scene) },
  {
    name: 'offline-map-rejoin-after-sunset',
    async show(scene) {
      await driveWithoutSignal(scene, 0);
      await leaveRoute(scene.page);
      await scene.page.getByText(/^Back to the route · /).waitFor();
    },
  },
  {
    name: 'offline-map-overview',
    async show(scene) {
      await driveWithoutSignal(scene);
      await scene.app.pressControl('Show the whole route');
    },
  },
  {
    name: 'downloads-in-progress',
    async show(scene) {
      await showEveryStatus(scene);
      // Playwright cannot hold a reply halfway through its body.
      const payload = { receivedByteCount: 1_400_000, byteCount: 2_300_000 };
      const action = { type: 'packs/setDownloadProgress', payload };
      await scene.page.evaluate(
        (value) => globalThis.cavalcade.services.store.dispatch(value),
        action,
      );
    },
  },
  {
    name: 'downloads-stored',
    async show(scene) {
      await showEveryStatus(scene);
      await scene.page.getByText(/^Each download holds/).scrollIntoViewIfNeeded();
    },
  },
  { name: 'downloads-empty', show: (scene) => openDownloads(scene, scene.seed.users.organizer) },
  { name: 'downloads-locked', show: (scene) => openDownloads(scene, scene.seed.users.driver) },
  { name: 'downloads-signed-out', show: (scene) => openDownloads(scene) },
  {
    name: 'downloads-lapsed',
    async show(scene) {
      const { user } = await launchWithPack(scene);
      const statement = 'UPDATE users SET subscription_expires_at = now() WHERE id = $1';
      await scene.server.context.database.queryRows(statement, [user.id]);
      await scene.page.evaluate(() => globalThis.cavalcade.services.queryClient.refetchQueries());
      await scene.app.openScreen('Downloads');
    },
  },
  {
    name: 'drives-pack-stale',
    async show(scene) {
      const { user, route } = await launchWithPack(scene);
      await user.client.put(`/routes/${route.id}`).send(route);
      await scene.page.evaluate(() => globalThis.cavalcade.services.packs.checkForUpdates());
    },
  },
  {
    name: 'route-pack-ready',
    async show(scene) {
      const { route } = await launchWithPack(scene);
      await scene.app.openScreen('RouteDetail', { routeId: route.id });
    },
  },
  {
    name: 'route-pack-stale',
    async show(scene) {
      const { user, route } = await launchWithPack(scene);
      await user.client.put(`/routes/${route.id}`).send(route);
      await scene.app.openScreen('RouteDetail', { routeId: route.id });
    },
  },
];
