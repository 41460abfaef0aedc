import { encodePolyline } from '@cavalcade/core/geometry/polyline';
import { createPoint } from '@cavalcade/core/test/support/drafts';
import { createDrive, joinAsGuest } from '../support/drives.js';
import { saveRoute } from '../support/routes.js';
import { importTestRegion, TEST_PLACES } from '../support/testRegion.js';
import { setUpTestServer } from '../support/testServer.js';

const { millbrook, fairview, lakeside, missedTurn, island, outside } = TEST_PLACES;

const server = setUpTestServer();
let client;

beforeAll(async () => {
  await importTestRegion(server.context);
  ({ client } = await server.createUser());
});

function requestDirections(stops, overrides = {}) {
  return client.post('/directions').send({ mode: 'balanced', stops, ...overrides });
}

describe('POST /directions', () => {
  test('plans through three stops on the imported roads', async () => {
    const response = await requestDirections([millbrook, fairview, lakeside]);

    expect(response.body.distanceM).toBeCloseTo(16_000, -2);
    expect(response.body.maneuvers).toMatchObject([
      { type: 'depart', roadName: 'Valley Road', roadRef: 'VT 12' },
      { type: 'turn', modifier: 'right', roadName: 'Ridge Road' },
      { type: 'turn', modifier: 'right', roadName: 'Lake Road' },
      { type: 'arrive' },
    ]);
  });

  test('returns a draft that can be saved unchanged', async () => {
    const { body: draft } = await requestDirections([millbrook, fairview, lakeside]);

    const response = await client.post('/routes').send({ title: 'Ring', ...draft });

    expect(response.body).toMatchObject(draft);
  });

  test('names a stop that has no name', async () => {
    const response = await requestDirections([millbrook, { lat: fairview.lat, lon: fairview.lon }]);

    expect(response.body.stops[1].name).toContain('Fairview');
  });

  test('passes the details of a stop through', async () => {
    const details = { id: 'lunch', name: 'Diner', purpose: 'food', dwellS: 3600, notes: 'Booked' };

    const response = await requestDirections([millbrook, { ...fairview, ...details }, lakeside]);

    expect(response.body.stops[1]).toMatchObject(details);
  });

  test.each([
    ['stopOutsideRoadData', 1, [millbrook, outside]],
    ['stopOutsideRoadData', 0, [outside, millbrook]],
    ['stopOutsideRoadData', 0, [outside, outside]],
    ['stopUnreachable', 1, [millbrook, island, lakeside]],
    ['stopUnreachable', 0, [island, millbrook]],
  ])('answers %s naming the stop at index %i', async (code, stopIndex, stops) => {
    const stopName = stops[stopIndex].name;

    const response = await requestDirections(stops);

    expect(response.status).toBe(422);
    expect(response.body.error).toEqual({
      code,
      message: expect.stringContaining(stopName),
      details: { stopIndex, stopName },
    });
  });

  test('refuses a kept leg that is not a line', async () => {
    const leg = {
      geometry: encodePolyline([millbrook]),
      isFixed: true,
      maneuvers: [],
      spans: [{ endIndex: 0, durationS: 0 }],
    };

    const response = await requestDirections([millbrook, fairview, lakeside], {
      legs: [leg, null],
    });

    expect(response.body.error.code).toBe('invalidLegs');
  });

  test('plans through 500 stops', async () => {
    const stops = Array.from({ length: 500 }, (_, index) => createPoint(0, index * 8));

    const response = await requestDirections(stops);

    expect(response.body.distanceM).toBeCloseTo(4000, -2);
  });

  test('refuses 501 stops', async () => {
    const response = await requestDirections(Array(501).fill(millbrook));

    expect(response.status).toBe(400);
  });

  test('requires a session', async () => {
    const response = await server.client.post('/directions').send({});

    expect(response.status).toBe(401);
  });
});

describe('POST /directions/rejoin', () => {
  const request = {
    location: missedTurn,
    headingDeg: 0,
    targetGeometry: encodePolyline([createPoint(0, 4000), createPoint(2000, 4000)]),
    targetStartM: 4000,
  };

  test('leads a guest back to the route', async () => {
    const guest = await joinAsGuest(server, await createDrive({ client }));

    const response = await guest.client.post('/directions/rejoin').send(request);

    expect(response.body.targetProgressM).toBeCloseTo(5000, -1);
  });

  test.each([
    ['is cut off', '_p~iF~ps'],
    [
      'circles the globe',
      encodePolyline(
        Array.from({ length: 9999 }, (_, index) => ({ lat: 0, lon: (index % 2) * 170 })),
      ),
    ],
  ])('answers 422 to a target line that %s', async (_description, targetGeometry) => {
    const response = await client.post('/directions/rejoin').send({ ...request, targetGeometry });

    expect(response.status).toBe(422);
  });

  test('answers rejoinNotFound outside the road data', async () => {
    const response = await client
      .post('/directions/rejoin')
      .send({ ...request, location: outside });

    expect(response.body.error.code).toBe('rejoinNotFound');
  });
});

describe('POST /directions/rejoin with a routeId', () => {
  const ridgeStop = createPoint(500, 4000);

  async function saveRouteThrough(stops) {
    const { body: draft } = await requestDirections(stops);
    return saveRoute({ client }, draft);
  }

  function requestRejoin(caller, route, overrides) {
    const request = { location: missedTurn, headingDeg: 0, routeId: route.id, progressM: 4000 };
    return caller.post('/directions/rejoin').send({ ...request, ...overrides });
  }

  test('leads a guest back to the route of their drive', async () => {
    const route = await saveRouteThrough([millbrook, fairview]);
    const guest = await joinAsGuest(server, await createDrive({ client }, { routeId: route.id }));

    const response = await requestRejoin(guest.client, route);

    expect(response.body.targetProgressM).toBeCloseTo(5000, -1);
  });

  test('does not rejoin past the next stop', async () => {
    const route = await saveRouteThrough([millbrook, ridgeStop, fairview]);

    const response = await requestRejoin(client, route);

    expect(response.body.targetProgressM).toBeLessThanOrEqual(route.stops[1].progressM);
  });

  test('rejoins past a shaping point', async () => {
    const shapingPoint = { ...ridgeStop, isShapingPoint: true };
    const route = await saveRouteThrough([millbrook, shapingPoint, fairview]);

    const response = await requestRejoin(client, route);

    expect(response.body.targetProgressM).toBeCloseTo(5000, -1);
  });

  test('leads to the destination from a progress beyond the end', async () => {
    const route = await saveRouteThrough([millbrook, fairview]);

    const response = await requestRejoin(client, route, { progressM: 99_000 });

    expect(response.body.targetProgressM).toBeCloseTo(route.distanceM, -1);
  });

  test('answers 404 for an unknown routeVersion', async () => {
    const route = await saveRouteThrough([millbrook, fairview]);

    expect((await requestRejoin(client, route, { routeVersion: 2 })).status).toBe(404);
  });

  test('answers 404 to a stranger', async () => {
    const route = await saveRouteThrough([millbrook, fairview]);
    const stranger = await server.createUser();

    expect((await requestRejoin(stranger.client, route)).status).toBe(404);
  });
});

describe('POST /directions/loop', () => {
  function requestLoop(overrides) {
    const request = { start: millbrook, targetDistanceM: 25_000, seed: 1, ...overrides };
    return client.post('/directions/loop').send(request);
  }

  test('returns a loop of about the target distance', async () => {
    const response = await requestLoop();

    expect(response.body).toMatchObject({ mode: 'loop', distanceM: expect.closeTo(25_000, -3) });
  });

  test('names the waypoints', async () => {
    const response = await requestLoop();

    expect(response.body.stops.map((stop) => stop.name)).not.toContain('');
  });

  test.each([19_999, 400_001])('refuses the target distance %i', async (targetDistanceM) => {
    const response = await requestLoop({ targetDistanceM });

    expect(response.body.error.message).toBe('targetDistanceM: must be between 20000 and 400000');
  });

  test('names a start outside the road data', async () => {
    const response = await requestLoop({ start: outside });

    expect(response.body.error.details).toEqual({ stopIndex: 0, stopName: outside.name });
  });
});
