import { MAX_PHOTO_BYTES, vehicleSchema } from '@cavalcade/core/schemas/vehicle';
import sharp from 'sharp';
import { setUpTestServer } from '../support/testServer.js';
import { createImage, createVehicle, MIATA, uploadPhoto } from '../support/vehicles.js';

const JPEG = await createImage().jpeg().toBuffer();
const server = setUpTestServer();
let owner;
let vehicle;

beforeEach(async () => {
  owner = await server.createUser();
  vehicle = await createVehicle(owner);
});

function downloadPhoto(photoUrl) {
  return server.client.get(new URL(photoUrl).pathname);
}

async function readStoredMetadata(imageBytes) {
  const { body } = await uploadPhoto(owner, vehicle, imageBytes).expect(201);
  const response = await downloadPhoto(body.photoUrls[0]).expect(200);
  return sharp(response.body).metadata();
}

function uploadPhotos(photoCount) {
  return Promise.all(Array.from({ length: photoCount }, () => uploadPhoto(owner, vehicle, JPEG)));
}

describe('vehicles', () => {
  test('lists only the vehicles of their owner', async () => {
    await createVehicle(await server.createUser(), { make: 'Lotus' });

    const response = await owner.client.get('/vehicles');

    expect(vehicleSchema.array().parse(response.body.items)).toMatchObject([MIATA]);
  });

  test('saves an edit that removes the year', async () => {
    const input = { kind: 'motorcycle', make: 'Ducati', model: 'Monster' };

    const response = await owner.client.put(`/vehicles/${vehicle.id}`).send(input);

    expect(response.body).toMatchObject({ ...input, year: null });
  });

  test.each([{ kind: 'boat' }, { make: ' ' }, { year: 94 }, { year: 1994.5 }])(
    'refuses %j',
    async (fields) => {
      const response = await owner.client.post('/vehicles').send({ ...MIATA, ...fields });

      expect(response.body.error.details.field).toBe(Object.keys(fields)[0]);
    },
  );

  test.each(['put', 'delete'])('answers %s by another account with 404', async (method) => {
    const stranger = await server.createUser();

    const response = await stranger.client[method](`/vehicles/${vehicle.id}`).send(MIATA);

    expect(response.status).toBe(404);
  });

  test('deletes the photos with their vehicle', async () => {
    const { body } = await uploadPhoto(owner, vehicle, JPEG);

    await owner.client.delete(`/vehicles/${vehicle.id}`).expect(204);

    expect((await downloadPhoto(body.photoUrls[0])).status).toBe(404);
  });
});

describe('photos', () => {
  test('a photo with GPS metadata comes back without it', async () => {
    const gpsTags = { GPSLatitudeRef: 'N', GPSLatitude: '44/1 27/1 54/1' };
    const original = await createImage().withExif({ IFD3: gpsTags }).jpeg().toBuffer();

    const storedMetadata = await readStoredMetadata(original);

    expect(await sharp(original).metadata()).toHaveProperty('exif');
    expect(storedMetadata).not.toHaveProperty('exif');
  });

  test('keeps a portrait photo upright without its orientation tag', async () => {
    const original = await createImage().withMetadata({ orientation: 6 }).jpeg().toBuffer();

    expect(await readStoredMetadata(original)).toMatchObject({ width: 30, height: 40 });
  });

  test('limits the longer edge to 1600 pixels', async () => {
    const original = await createImage({ width: 3200, height: 200 }).png().toBuffer();

    expect(await readStoredMetadata(original)).toMatchObject({ width: 1600, height: 100 });
  });

  test.each([
    ['text', Buffer.from('Service history')],
    ['an empty file', Buffer.alloc(0)],
    ['a truncated JPEG', JPEG.subarray(0, 100)],
    [
      'an SVG drawing',
      Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    ],
  ])('refuses %s as a photo', async (_description, bytes) => {
    const response = await uploadPhoto(owner, vehicle, bytes);

    expect(response).toMatchObject({ status: 422, body: { error: { code: 'unreadablePhoto' } } });
  });

  test('refuses a file over the size limit', async () => {
    const response = await uploadPhoto(owner, vehicle, Buffer.alloc(MAX_PHOTO_BYTES + 1));

    expect(response.status).toBe(413);
  });

  test('refuses an eleventh photo', async () => {
    await uploadPhotos(10);

    const response = await uploadPhoto(owner, vehicle, JPEG);

    expect(response.body.error).toMatchObject({ code: 'tooManyPhotos', details: { limit: 10 } });
  });

  test('accepts 10 of 20 concurrent uploads', async () => {
    const responses = await uploadPhotos(20);

    expect(responses.filter(({ status }) => status === 201)).toHaveLength(10);
  });

  test('moves a new cover to the front', async () => {
    await uploadPhotos(2);
    const { body } = await uploadPhoto(owner, vehicle, JPEG);
    const [firstId, secondId, thirdId] = body.photoIds;

    const response = await owner.client.post(`/vehicles/${vehicle.id}/photos/${thirdId}/cover`);

    expect(response.body.photoIds).toEqual([thirdId, firstId, secondId]);
  });

  test('cannot delete a photo through another vehicle', async () => {
    const { body } = await uploadPhoto(owner, vehicle, JPEG);
    const stranger = await server.createUser();
    const strangerVehicle = await createVehicle(stranger);

    const path = `/vehicles/${strangerVehicle.id}/photos/${body.photoIds[0]}`;
    const response = await stranger.client.delete(path);

    expect(response.status).toBe(404);
  });
});
