import sharp from 'sharp';

export const MIATA = { kind: 'car', make: 'Mazda', model: 'Miata', year: 1994 };

export async function createVehicle(user, overrides = {}) {
  const input = { ...MIATA, ...overrides };
  const { body } = await user.client.post('/vehicles').send(input).expect(201);
  return body;
}

/** A sharp pipeline of a plain red picture. */
export function createImage({ width = 40, height = 30 } = {}) {
  return sharp({ create: { width, height, channels: 3, background: 'red' } });
}

export function uploadPhoto(user, vehicle, bytes) {
  return user.client.post(`/vehicles/${vehicle.id}/photos`).type('image/jpeg').send(bytes);
}
