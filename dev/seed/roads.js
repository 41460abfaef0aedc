import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { importCatalog } from '@cavalcade/backend/importers/catalog/importCatalog';
import { saveReview } from '@cavalcade/backend/services/reviews';
import { listRoads } from '@cavalcade/backend/services/roads';
import { decodePolyline } from '@cavalcade/core/geometry/polyline';
import { millisecondsInDay } from 'date-fns/constants';

const SAMPLE_SOURCE = 'Sample data';
const REVIEWED_ROAD_COUNT = 12;
const MAX_REVIEW_COUNT = 9;
const MIN_REVIEW_COUNT = 2;
const SAMPLE_REVIEWS = [
  { stars: 5, text: 'Fresh pavement and one bend after another. Go before nine and it’s yours.' },
  { stars: 5, text: 'Best driven uphill. There’s a pull-off near the top with room for ten cars.' },
  { stars: 4, text: 'Lovely rhythm, but watch for gravel in the corners after rain.' },
  { stars: 5, text: '' },
  { stars: 4, text: 'Good sight lines and easy to keep a group together. No fuel along the way.' },
  { stars: 5, text: 'We turned around and drove it a second time.' },
  { stars: 3, text: 'Great views, rough surface. Take it easy in a low car.' },
];

function createFeature(name, description, geometries) {
  const coordinates = geometries.map((geometry) =>
    decodePolyline(geometry).map(({ lat, lon }) => [lon, lat]),
  );
  return {
    type: 'Feature',
    properties: { name, description, source: SAMPLE_SOURCE },
    geometry: { type: 'MultiLineString', coordinates },
  };
}

/** Sample drives along the seeded routes, so that they lie on the roads of any region. */
function createFeatures({ roundTrip, cruise, loop }) {
  return [
    createFeature(
      `${cruise.stops.at(-1).name} Scenic Byway`,
      'An easy morning of river bends and farm country, with coffee at either end.',
      [cruise.geometry],
    ),
    createFeature(
      `${loop.stops[0].name} Hill Towns Tour`,
      'A full circuit of quiet back roads that links three villages.',
      [loop.geometry],
    ),
    createFeature(
      `${roundTrip.stops[0].name} Heritage Trail`,
      'Two old stagecoach roads, one on each side of the ridge.',
      [roundTrip.legs[0].geometry, roundTrip.legs.at(-2).geometry],
    ),
  ];
}

async function importSampleCatalog(context, { routes, towns }) {
  // The drives of an earlier seed lie on a region that may be gone.
  await context.database.queryRows('DELETE FROM roads WHERE source = $1', [SAMPLE_SOURCE]);
  const features = createFeatures(routes);
  for (const feature of features) feature.properties.region = towns[0].detail;
  const directory = await mkdtemp(join(tmpdir(), 'cavalcade-'));
  const filePath = join(directory, 'drives.geojson');
  await writeFile(filePath, JSON.stringify({ type: 'FeatureCollection', features }));
  await importCatalog(context, { filePaths: [filePath] });
  await rm(directory, { recursive: true });
}

async function seedReviews(context, roads, reviewers) {
  const nowMs = context.getNow().getTime();
  for (const [roadIndex, road] of roads.entries()) {
    const reviewCount = Math.max(MIN_REVIEW_COUNT, MAX_REVIEW_COUNT - roadIndex);
    for (let index = 0; index < reviewCount; index++) {
      const { id: userId } = reviewers[(roadIndex * 4 + index) % reviewers.length];
      const review = SAMPLE_REVIEWS[(roadIndex + index) % SAMPLE_REVIEWS.length];
      const getNow = () => new Date(nowMs - (1 + roadIndex + index * 9) * millisecondsInDay);
      await saveReview({ ...context, getNow }, { userId }, road.id, review);
    }
  }
}

/** Imports three curated drives, and reviews them along with the region's best computed roads. */
export async function seedRoads(context, seed) {
  const { region, users, members } = seed;
  await importSampleCatalog(context, seed);
  const query = { bounds: region.bounds, limit: REVIEWED_ROAD_COUNT };
  const { items: discovered } = await listRoads(context, { ...query, curated: false });
  const { items: curated } = await listRoads(context, { ...query, curated: true });
  await seedReviews(context, discovered, [users.organizer, ...members]);
  await seedReviews(context, curated, members);
  return { discovered, curated };
}
