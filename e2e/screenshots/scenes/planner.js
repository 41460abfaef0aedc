async function openPlanTab(app, user) {
  await app.launch(user);
  await app.pressControl('Plan', 'tab');
}

async function openRoute({ app, seed }) {
  await app.launch(seed.users.organizer);
  await app.openScreen('RouteDetail', { routeId: seed.routes.roundTrip.id });
}

async function editRoute(scene) {
  await openRoute(scene);
  await scene.app.pressControl('Edit route');
}

async function startNewRoute({ app, seed }, starterName = 'New route') {
  await openPlanTab(app, seed.users.newcomer);
  await app.pressControl(starterName);
}

async function addTown({ app, page }, town) {
  await page.getByLabel('Search or tap the map').fill(town.name);
  await page.getByRole('button', { name: town.name, exact: true }).first().click();
  await app.waitUntilIdle();
}

async function queueRoute(scene) {
  await startNewRoute(scene);
  await addTown(scene, scene.seed.towns[0]);
  await addTown(scene, scene.seed.towns[1]);
  await scene.app.failRequests();
  await scene.app.pressControl('Save route');
  await scene.app.pressControl('Save');
  await scene.page.getByText('Drive it now').waitFor();
}

/** A scene that presses `controlNames` in the planner, on a saved route. */
function createEditScene(name, controlNames) {
  return {
    name,
    async show(scene) {
      await editRoute(scene);
      for (const controlName of controlNames) await scene.app.pressControl(controlName);
    },
  };
}

export default [
  { name: 'plan', show: ({ app, seed }) => openPlanTab(app, seed.users.organizer) },
  {
    name: 'plan-wide',
    viewports: ['1440'],
    show: ({ app, seed }) => openPlanTab(app, seed.users.organizer),
  },
  { name: 'plan-empty', show: ({ app, seed }) => openPlanTab(app, seed.users.newcomer) },
  {
    name: 'plan-loading',
    async show({ app, seed }) {
      await app.stallRequests('/routes');
      await openPlanTab(app, seed.users.organizer);
    },
  },
  {
    name: 'plan-no-signal',
    async show({ app, seed }) {
      await app.failRequests();
      await openPlanTab(app, seed.users.organizer);
    },
  },
  { name: 'route-detail', show: openRoute },
  { name: 'route-detail-wide', viewports: ['1440'], show: openRoute },
  { name: 'route-detail-unsent', show: queueRoute },
  {
    name: 'unsent-changes',
    async show(scene) {
      await queueRoute(scene);
      await scene.app.pressControl('Review');
    },
  },
  { name: 'planner', show: editRoute },
  { name: 'planner-wide', viewports: ['1440'], show: editRoute },
  { name: 'planner-empty', show: startNewRoute },
  {
    name: 'planner-search',
    async show(scene) {
      await startNewRoute(scene);
      await scene.page
        .getByLabel('Search or tap the map')
        .fill(scene.seed.towns[0].name.slice(0, 4));
    },
  },
  {
    name: 'planner-loop',
    async show(scene) {
      await startNewRoute(scene, 'Quick loop');
      await addTown(scene, scene.seed.towns[0]);
      await scene.app.pressControl('Find a loop');
    },
  },
  {
    name: 'planner-stop',
    async show(scene) {
      await editRoute(scene);
      await scene.app.pressControl(`Edit ${scene.seed.routes.roundTrip.stops[1].name}`);
    },
  },
  {
    name: 'planner-failure',
    async show(scene) {
      await editRoute(scene);
      await scene.app.failRequests('/directions');
      await scene.app.pressControl('Shortest', 'radio');
    },
  },
  createEditScene('planner-menu', ['More options']),
  createEditScene('planner-road-preferences', ['More options', 'Road preferences']),
  createEditScene('planner-save', ['More options', 'Reverse the route', 'Save route']),
];
