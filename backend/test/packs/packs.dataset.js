import { createLine } from '@cavalcade/core/geometry/line';
import { decodePolyline } from '@cavalcade/core/geometry/polyline';
import { simplifyPoints } from '@cavalcade/core/geometry/simplify';
import { isInCorridor } from '@cavalcade/core/pack/corridor';
import { openPack } from '@cavalcade/core/pack/format';
import { createPackRouter } from '@cavalcade/core/pack/packRouter';
import { setUpTestServer } from '../support/testServer.js';
import { downloadVermontPack } from './vermontPack.js';

// Comparing every point of every path with the whole route would take minutes.
const TOLERANCE_M = 50;

const server = setUpTestServer();
let client, line, packBytes, departures;

beforeAll(async () => {
  ({ client, line, packBytes, departures } = await downloadVermontPack(server));
});

/** `{ request, path }` of each departure whose path from the server stays in the corridor. */
async function fetchCorridorRejoins() {
  const outline = createLine(simplifyPoints(line.points, TOLERANCE_M));
  const rejoins = [];
  for (const request of departures) {
    const { ok, body: path } = await client.post('/directions/rejoin').send(request);
    if (!ok) continue;
    const points = simplifyPoints(decodePolyline(path.geometry), TOLERANCE_M);
    if (points.every((point) => isInCorridor(outline, point))) rejoins.push({ request, path });
  }
  return rejoins;
}

test('the pack of a 200 km route in Vermont is under 5 MB', () => {
  expect(line.lengthM).toBeGreaterThan(200_000);
  expect(packBytes.length).toBeLessThan(5_000_000);
});

test('an offline rejoin is as long as each server path that stays in the corridor', async () => {
  const rejoins = await fetchCorridorRejoins();
  const planRejoin = createPackRouter(openPack(packBytes));

  const distancesM = rejoins.map(({ request }) => planRejoin(request).path?.distanceM);

  expect(rejoins.length).toBeGreaterThan(departures.length * 0.9);
  expect(distancesM).toEqual(rejoins.map(({ path }) => path.distanceM));
});
