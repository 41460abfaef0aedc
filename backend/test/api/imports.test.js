import { encodePolyline } from '@cavalcade/core/geometry/polyline';
import { MAX_GPX_BYTES } from '@cavalcade/core/schemas/import';
import { createPoint } from '@cavalcade/core/test/support/drafts';
import {
  createGpxFile,
  postGpx,
  spreadPoints,
  formatRoute,
  formatTrack,
} from '../support/gpxFiles.js';
import { createStubLinkFetcher } from '../support/stubLinkFetcher.js';
import { importTestRegion, TEST_PLACES } from '../support/testRegion.js';
import { setUpTestServer } from '../support/testServer.js';

const { millbrook, fairview, island, outside } = TEST_PLACES;
// Orchard Lane is a 2 km detour that the router would not choose.
const DETOUR_CORNERS = [
  millbrook,
  createPoint(0, 5000),
  createPoint(1000, 5000),
  createPoint(1000, 4000),
  fairview,
];
const DETOUR_POINTS = spreadPoints(DETOUR_CORNERS, 200);
const DETOUR_FILE = createGpxFile(formatTrack([DETOUR_POINTS], 'Orchard run'));
const DETOUR_DISTANCE_M = 12_000;

const sharedRoute = {
  name: 'Orchard ride',
  track_points: DETOUR_POINTS.map(({ lat, lon }) => ({ x: lon, y: lat })),
  points_of_interest: [
    { name: 'Cider mill', type: 'coffee', lat: DETOUR_POINTS[90].lat, lng: DETOUR_POINTS[90].lon },
  ],
};
const server = setUpTestServer({
  integrations: { linkFetcher: createStubLinkFetcher({ record: { route: sharedRoute } }) },
});
let user;

beforeAll(async () => {
  await importTestRegion(server.context);
  user = await server.createUser();
});

function postDirectionsLink(...stops) {
  const segments = stops.map((stop) => (stop.lat ? `${stop.lat},${stop.lon}` : stop));
  return user.client
    .post('/import/link')
    .send({ url: `https://www.google.com/maps/dir/${segments.join('/')}` });
}

describe('POST /import/gpx', () => {
  test('keeps the roads of a track', async () => {
    const { body } = await postGpx(user, DETOUR_FILE).expect(200);

    expect(body.distanceM).toBeCloseTo(DETOUR_DISTANCE_M, -2);
  });

  test('gives a track turn instructions', async () => {
    const { body } = await postGpx(user, DETOUR_FILE);

    expect(body.maneuvers).toContainEqual(
      expect.objectContaining({ modifier: 'left', roadName: 'Ridge Road' }),
    );
  });

  test('names the ends of a track', async () => {
    const { body } = await postGpx(user, DETOUR_FILE);

    expect(body.stops.map((stop) => stop.name)).toEqual(['Millbrook', 'Fairview']);
  });

  test('replies with a draft that can be saved as it is', async () => {
    const { body: draft } = await postGpx(user, DETOUR_FILE);

    const { body: route } = await user.client.post('/routes').send(draft).expect(201);

    expect(route).toMatchObject({ title: 'Orchard run', source: 'gpx', geometry: draft.geometry });
  });

  test('says that it calculated the roads between bare route points', async () => {
    const { body } = await postGpx(user, createGpxFile(formatRoute([millbrook, fairview])));

    expect(body).toMatchObject({
      distanceM: expect.closeTo(10_000, -2),
      notices: [{ code: 'roadsCalculated' }],
    });
  });

  test('keeps a track outside the road data as drawn', async () => {
    const points = [
      { lat: 47, lon: 11 },
      { lat: 47.01, lon: 11.02 },
    ];

    const { body } = await postGpx(user, createGpxFile(formatTrack([points])));

    expect(body).toMatchObject({
      geometry: encodePolyline(points),
      spans: [{ isUnmatched: true }],
    });
  });

  test('finds the region of a track that starts outside it', async () => {
    const { body } = await postGpx(user, createGpxFile(formatTrack([[outside, ...DETOUR_POINTS]])));

    expect(body.spans.at(-1).roadName).toBe('Ridge Road');
  });

  test('accepts a file of exactly 10 MB', async () => {
    const padding = Buffer.alloc(MAX_GPX_BYTES - DETOUR_FILE.length, ' ');

    await postGpx(user, Buffer.concat([DETOUR_FILE, padding])).expect(200);
  });

  test('answers 413 for a larger file', async () => {
    await postGpx(user, Buffer.alloc(MAX_GPX_BYTES + 1, ' ')).expect(413);
  });

  test.each([
    ['gpxEmpty', Buffer.alloc(0)],
    ['gpxTruncated', DETOUR_FILE.subarray(0, 900)],
  ])('answers 422 with the cause %s', async (code, bytes) => {
    const { body } = await postGpx(user, bytes).expect(422);

    expect(body.error.code).toBe(code);
  });

  test('answers 401 when signed out', async () => {
    await postGpx(server, DETOUR_FILE).expect(401);
  });
});

describe('POST /import/link', () => {
  test('titles the route after its ends', async () => {
    const { body } = await postDirectionsLink(millbrook, fairview).expect(200);

    expect(body.title).toBe('Millbrook to Fairview');
  });

  test('says which stops it found by name', async () => {
    const { body } = await postDirectionsLink(millbrook, 'Fairview').expect(200);

    expect(body.notices).toContainEqual({
      code: 'placesLookedUp',
      count: 1,
      names: [expect.stringContaining('Fairview')],
    });
  });

  test('answers 422 for a name that cannot be resolved', async () => {
    const { body } = await postDirectionsLink(millbrook, 'Atlantis').expect(422);

    expect(body.error).toEqual({
      code: 'linkUnreadable',
      message: "This link couldn't be read",
      details: { reason: 'unknownPlace', name: 'Atlantis' },
    });
  });

  test('does not resolve a name to a place on another continent', async () => {
    await postDirectionsLink('Millbrook', 'Fairview', '@-45,168.7,10z').expect(422);
  });

  test.each([
    ['outsideRoadData', [millbrook, outside]],
    ['stopsNotConnected', [millbrook, island]],
    ['singleStop', [millbrook]],
  ])('keeps the stops without a line when the notice is %s', async (code, stops) => {
    const { body } = await postDirectionsLink(...stops).expect(200);

    expect(body).toMatchObject({
      geometry: null,
      stops: stops.map(({ lat, lon }) => ({ lat, lon })),
      notices: [{ code }],
    });
  });

  test('keeps the roads of a Ride with GPS route', async () => {
    const { body } = await user.client
      .post('/import/link')
      .send({ url: 'https://ridewithgps.com/routes/7' });

    expect(body.distanceM).toBeCloseTo(DETOUR_DISTANCE_M, -2);
  });

  test('makes a stop of a Ride with GPS point of interest', async () => {
    const { body } = await user.client
      .post('/import/link')
      .send({ url: 'https://ridewithgps.com/routes/7' });

    expect(body.stops[1]).toMatchObject({ name: 'Cider mill', purpose: 'coffee' });
  });
});

describe('POST /import/recording', () => {
  async function createRecordingId(owner) {
    const { body } = await owner.client.post('/recordings').send({
      track: encodePolyline(DETOUR_POINTS),
      startedAt: '2026-10-10T12:00:00Z',
      endedAt: '2026-10-10T12:20:00Z',
    });
    return body.id;
  }

  test('follows the roads that were driven', async () => {
    const recordingId = await createRecordingId(user);

    const { body } = await user.client.post('/import/recording').send({ recordingId }).expect(200);

    expect(body.distanceM).toBeCloseTo(DETOUR_DISTANCE_M, -2);
  });

  test("answers 404 for another user's recording", async () => {
    const recordingId = await createRecordingId(await server.createUser());

    await user.client.post('/import/recording').send({ recordingId }).expect(404);
  });
});
