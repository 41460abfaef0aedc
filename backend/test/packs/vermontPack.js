import { decodeLine, sliceLine } from '@cavalcade/core/geometry/line';
import { encodePolyline } from '@cavalcade/core/geometry/polyline';
import { projectOntoLine } from '@cavalcade/core/geometry/projection';
import { SHORTCUT_FACTOR } from '@cavalcade/core/guidance/track';
import { CORRIDOR_RADIUS_M } from '@cavalcade/core/pack/corridor';
import { createRandom } from '@cavalcade/core/random';
import { readRegionGraph } from '../../src/roadData/regions.js';
import { importRealRegion, VERMONT } from '../support/realRegions.js';
import { sampleRoadPoint } from '../support/roadSamples.js';

const DEPARTURE_COUNT = 200;
const MIN_TARGET_LENGTH_M = 2000;

// The round trip passes through Barre and Montpelier, whose streets make a large pack.
const STOPS = [
  { name: 'Richmond', lat: 44.4053, lon: -72.9929 },
  { name: 'Jeffersonville', lat: 44.6439, lon: -72.8293 },
  { name: 'Hardwick', lat: 44.5048, lon: -72.3682 },
  { name: 'Barre', lat: 44.197, lon: -72.502 },
  { name: 'Montpelier', lat: 44.2601, lon: -72.5754 },
  { name: 'Waitsfield', lat: 44.1901, lon: -72.8248 },
  { name: 'Waterbury', lat: 44.3378, lon: -72.7562 },
  { name: 'Richmond', lat: 44.4053, lon: -72.9929 },
];

/** The rejoin request of a car on a random road of the corridor, facing a random direction. */
function sampleDeparture(graph, line, getRandom) {
  for (;;) {
    const location = sampleRoadPoint(graph, getRandom);
    const { distanceM, progressM } = projectOntoLine(line, location);
    if (distanceM > CORRIDOR_RADIUS_M) continue;
    const targetStartM = Math.max(0, progressM - distanceM * getRandom());
    const drivenM = distanceM + progressM - targetStartM;
    const targetEndM = targetStartM + Math.max(MIN_TARGET_LENGTH_M, drivenM * SHORTCUT_FACTOR);
    const targetGeometry = encodePolyline(sliceLine(line, targetStartM, targetEndM));
    return { location, headingDeg: getRandom() * 360, targetGeometry, targetStartM };
  }
}

/** Imports Vermont into the test `server`, saves a route of about 200 km and downloads its pack. */
export async function downloadVermontPack(server) {
  const graph = await readRegionGraph(await importRealRegion(server.context, VERMONT));
  const { client } = await server.createUser({ isSubscriber: true });
  const draft = await client.post('/directions').send({ mode: 'balanced', stops: STOPS });
  const { body: route } = await client.post('/routes').send({ title: 'Tour', ...draft.body });
  const pack = await client.get(`/routes/${route.id}/offline-pack`).responseType('blob');

  const line = decodeLine(route.geometry);
  const getRandom = createRandom(7);
  const departures = Array.from({ length: DEPARTURE_COUNT }, () =>
    sampleDeparture(graph, line, getRandom),
  );
  return { client, line, packBytes: pack.body, departures };
}
