import { advanceCar, startSimulatedDrive } from '../simulatedDrive.js';

async function openDiscover({ app, seed }) {
  await app.launch(seed.users.driver);
  await app.openScreen('Home', { screen: 'Discover' });
}

async function searchRoads(scene, text) {
  await openDiscover(scene);
  await scene.page.getByLabel('Search roads or towns').fill(text);
}

async function openRoad({ app, seed }, { user = seed.users.driver, kind = 'discovered' } = {}) {
  await app.launch(user);
  await app.openScreen('RoadDetail', { roadId: seed.roads[kind][0].id });
}

async function openMyReviews({ app }, user) {
  await app.launch(user);
  await app.openScreen('MyReviews');
}

function scrollToHeading(page, name) {
  return page
    .getByRole('heading', { name })
    .evaluate((heading) => heading.scrollIntoView({ block: 'center' }));
}

function createPressScene(name, controlName, role) {
  return {
    name,
    async show(scene) {
      await openDiscover(scene);
      await scene.app.pressControl(controlName, role);
    },
  };
}

export default [
  { name: 'discover-nearby', show: openDiscover },
  { name: 'discover-wide', viewports: ['1440'], show: openDiscover },
  createPressScene('discover-curated', 'Curated drives', 'radio'),
  createPressScene('discover-regions', 'All regions'),
  createPressScene('discover-lengths', 'Any length'),
  {
    name: 'discover-added',
    async show(scene) {
      await openDiscover(scene);
      await scene.app.waitUntilIdle();
      await scene.page
        .getByRole('button', { name: /^Add .* to route$/ })
        .first()
        .click();
    },
  },
  {
    name: 'discover-panned',
    async show(scene) {
      const { mouse } = scene.page;
      await openDiscover(scene);
      await scene.app.waitUntilIdle();
      await mouse.move(120, 240);
      await mouse.down();
      await mouse.move(180, 260, { steps: 3 });
      await mouse.up();
    },
  },
  {
    name: 'discover-search',
    show: (scene) => searchRoads(scene, `Roads near ${scene.seed.towns[1].name}`),
  },
  { name: 'discover-no-match', show: (scene) => searchRoads(scene, 'Nordschleife') },
  {
    name: 'discover-loading',
    async show(scene) {
      await scene.app.stallRequests('/roads');
      await openDiscover(scene);
    },
  },
  {
    name: 'discover-no-signal',
    async show(scene) {
      await scene.app.failRequests('/roads');
      await openDiscover(scene);
    },
  },
  { name: 'road-computed', show: openRoad },
  { name: 'road-curated', show: (scene) => openRoad(scene, { kind: 'curated' }) },
  {
    name: 'road-reviews',
    async show(scene) {
      await openRoad(scene, { user: scene.seed.users.organizer });
      await scrollToHeading(scene.page, 'Reviews');
    },
  },
  {
    name: 'road-review-report',
    async show(scene) {
      await openRoad(scene);
      await scene.page.getByRole('button', { name: 'Report review' }).first().click();
    },
  },
  {
    name: 'road-review-form',
    async show(scene) {
      await openRoad(scene);
      await scene.app.pressControl('4 stars', 'radio');
    },
  },
  {
    name: 'road-signed-out',
    async show(scene) {
      await openRoad(scene, { user: null });
      await scene.app.waitUntilIdle();
      await scene.app.pressControl('Add to route');
    },
  },
  {
    name: 'road-no-signal',
    async show(scene) {
      await scene.app.failRequests('/roads');
      await openRoad(scene);
    },
  },
  { name: 'my-reviews', show: (scene) => openMyReviews(scene, scene.seed.users.organizer) },
  { name: 'my-reviews-empty', show: (scene) => openMyReviews(scene, scene.seed.users.newcomer) },
  {
    name: 'arrival-roads',
    async show({ app, page, seed, server }) {
      const user = await server.createUser();
      const { body: draft } = await user.client.post(`/roads/${seed.roads.discovered[0].id}/draft`);
      const { body: route } = await user.client.post('/routes').send(draft);
      await app.launch(user);
      await startSimulatedDrive(page, { route });
      await advanceCar(page, route.distanceM + 100);
      await page.getByRole('heading', { name: 'Rate the roads you drove' }).waitFor();
    },
  },
];
