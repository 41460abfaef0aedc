import { drawVehiclePicture, SCENERIES } from '../../../dev/seed/vehiclePicture.js';

async function openGarage(app, user) {
  await app.launch(user);
  await app.openScreen('Garage');
}

async function openVehicle({ app, seed }) {
  await openGarage(app, seed.users.organizer);
  await app.pressControl('1987 Porsche 911 Carrera');
}

export default [
  { name: 'garage', show: ({ app, seed }) => openGarage(app, seed.users.organizer) },
  { name: 'garage-empty', show: ({ app, seed }) => openGarage(app, seed.users.newcomer) },
  {
    name: 'garage-offline',
    async show({ app, page, seed }) {
      await openGarage(app, seed.users.driver);
      await app.pressControl('Add a vehicle');
      await app.failRequests();
      await page.getByLabel('Make').fill('Alfa Romeo');
      await page.getByLabel('Model').fill('Giulia Sprint GT Veloce 1600');
      await app.pressControl('Save');
    },
  },
  {
    name: 'garage-uploaded',
    async show({ app, page, server }) {
      const buffer = await drawVehiclePicture({ kind: 'car', paint: '#f2b632' }, SCENERIES[1]);
      page.on('filechooser', (chooser) =>
        chooser.setFiles({ name: 'lotus.jpg', mimeType: 'image/jpeg', buffer }),
      );
      await openGarage(app, await server.createUser());
      await app.pressControl('Add a vehicle');
      await page.getByLabel('Make').fill('Lotus');
      await page.getByLabel('Model').fill('Elise');
      await app.pressControl('Add photos');
      await app.pressControl('Choose from your library');
      await page.getByLabel('Photo 1 of 1').waitFor();
      await app.pressControl('Save');
      await page.getByText('Car · 1 photo').waitFor();
    },
  },
  { name: 'vehicle-edit', show: openVehicle },
  {
    name: 'vehicle-photo',
    async show({ app, seed }) {
      await openVehicle({ app, seed });
      await app.pressControl('Photo 2 of 3');
    },
  },
  {
    name: 'vehicle-invalid',
    async show({ app, page, seed }) {
      await openGarage(app, seed.users.newcomer);
      await app.pressControl('Add a vehicle');
      await page.getByLabel('Year (optional)').fill('94');
      await app.pressControl('Save');
    },
  },
];
