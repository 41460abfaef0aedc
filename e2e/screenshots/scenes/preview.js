async function openPreview({ app, seed }, user) {
  await app.launch(user);
  await app.openScreen('Preview3d', { driveId: seed.drives.planned.id });
}

/** Playing counts against the account, so these scenes use a new one with a copy of the route. */
async function createRouteOwner({ server, seed }, options) {
  const user = await server.createUser(options);
  const { body: route } = await user.client.post('/routes').send(seed.routes.roundTrip);
  return { user, route };
}

async function showFlight(scene) {
  const { app, page } = scene;
  const { user, route } = await createRouteOwner(scene, { isSubscriber: true });
  await app.launch(user);
  await app.openScreen('Preview3d', { routeId: route.id });
  await app.pressControl('Play preview');
  await app.pressControl('Pause');
  const slider = page.getByRole('slider');
  const { width, height } = await slider.boundingBox();
  const fraction = route.stops[2].progressM / route.distanceM;
  await slider.click({ position: { x: (fraction - 0.03) * width, y: height / 2 } });
}

export default [
  { name: 'preview-free', show: (scene) => openPreview(scene, scene.seed.users.driver) },
  {
    name: 'preview-warning',
    async show(scene) {
      await openPreview(scene, scene.seed.users.driver);
      await scene.app.pressControl('Play preview');
    },
  },
  { name: 'preview-flight', show: showFlight },
  { name: 'preview-flight-wide', viewports: ['landscape', '1440'], show: showFlight },
  {
    name: 'preview-used',
    async show(scene) {
      const { user, route } = await createRouteOwner(scene);
      await user.client.post('/previews');
      await scene.app.launch(user);
      await scene.app.openScreen('Preview3d', { routeId: route.id });
    },
  },
  {
    name: 'preview-no-signal',
    async show(scene) {
      await scene.app.failRequests('/previews');
      await openPreview(scene, scene.seed.users.organizer);
      await scene.app.waitUntilIdle();
      await scene.app.pressControl('Play preview');
    },
  },
  { name: 'preview-signed-out', show: (scene) => openPreview(scene) },
];
