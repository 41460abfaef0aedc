import { addPhoto } from '@cavalcade/backend/services/vehiclePhotos';
import { createVehicle, listVehicles } from '@cavalcade/backend/services/vehicles';
import { drawVehiclePicture, SCENERIES } from './vehiclePicture.js';

// A vehicle with a `paint` gets pictures.
const ORGANIZER_VEHICLES = [
  { kind: 'car', year: 1987, make: 'Porsche', model: '911 Carrera', paint: '#d23b2f' },
  { kind: 'motorcycle', year: 2019, make: 'Triumph', model: 'Bonneville', paint: '#f2b632' },
];
const DRIVER_VEHICLES = [
  { kind: 'car', year: 1994, make: 'Mazda', model: 'Miata', paint: '#2f6fd2' },
];
const MEMBER_VEHICLES = [
  { kind: 'car', year: 2005, make: 'Honda', model: 'S2000' },
  { kind: 'car', year: 2022, make: 'Toyota', model: 'GR86' },
  { kind: 'motorcycle', year: 2021, make: 'Ducati', model: 'Monster' },
  { kind: 'car', year: 1972, make: 'BMW', model: '2002' },
  { kind: 'car', year: 2018, make: 'Subaru', model: 'WRX' },
  { kind: 'car', year: 1967, make: 'Ford', model: 'Mustang' },
];

async function seedVehicles(context, user, vehicles) {
  const actor = { userId: user.id };
  const { items } = await listVehicles(context, actor);
  if (items.length > 0) return;
  for (const vehicle of vehicles) {
    const { id } = await createVehicle(context, actor, vehicle);
    for (const scenery of vehicle.paint ? SCENERIES : []) {
      await addPhoto(context, actor, id, { jpeg: await drawVehiclePicture(vehicle, scenery) });
    }
  }
}

export async function seedGarage(context, { users, members }) {
  await seedVehicles(context, users.organizer, ORGANIZER_VEHICLES);
  await seedVehicles(context, users.driver, DRIVER_VEHICLES);
  for (const [index, vehicle] of MEMBER_VEHICLES.entries()) {
    await seedVehicles(context, members[index], [vehicle]);
  }
}
