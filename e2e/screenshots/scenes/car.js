import { CLOSE_GROUP, navigateInGroup } from '../groupScenes.js';
import { advanceCar, startSimulatedDrive, leaveRoute } from '../simulatedDrive.js';

async function connectCar(page) {
  await page.evaluate(() => globalThis.cavalcade.carSimulator.connect());
  return page.getByTestId('head-unit');
}

async function openTripList({ app, page, seed }) {
  await app.launch(seed.users.organizer);
  return connectCar(page);
}

const scenes = [
  { name: 'car-trips', show: openTripList },
  {
    name: 'car-preview',
    async show(scene) {
      const headUnit = await openTripList(scene);
      await headUnit.getByText('Live now').click();
    },
  },
  {
    name: 'car-group',
    async show(scene) {
      await navigateInGroup(scene, CLOSE_GROUP);
      await connectCar(scene.page);
    },
  },
  {
    name: 'car-warning',
    async show(scene) {
      const { drivers } = await navigateInGroup(scene, CLOSE_GROUP);
      await connectCar(scene.page);
      await drivers[1].sendReport('police');
    },
  },
  {
    name: 'car-off-route',
    async show({ app, page, seed }) {
      await app.launch(seed.users.organizer);
      await startSimulatedDrive(page, { route: seed.routes.roundTrip });
      await advanceCar(page, 400);
      await leaveRoute(page);
      await connectCar(page);
    },
  },
];

export default scenes.map((scene) => ({ ...scene, viewports: ['car'] }));
