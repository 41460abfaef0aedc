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
