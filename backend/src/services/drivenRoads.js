import { expandBounds, getBounds } from '@cavalcade/core/geometry/bounds';
import { getDistanceM } from '@cavalcade/core/geometry/distance';
import { decodeLine, getPointAt } from '@cavalcade/core/geometry/line';
import { selectOwnReviews } from '../db/reviews.js';
import { selectRoads } from '../db/roads.js';
import { createPointIndex } from '../pointIndex.js';

const MAX_CANDIDATE_COUNT = 500;
const MAX_ROAD_COUNT = 5;
const TRIP_SAMPLE_COUNT = 2000;
const ROAD_SAMPLE_COUNT = 20;
const MIN_DRIVEN_FRACTION = 0.5;
const MIN_TOLERANCE_M = 150;
// A trip is sent as its cover geometry, whose error grows with its length.
const TOLERANCE_PER_TRIP_METER = 1 / 500;

function sampleLine(line, count) {
  return Array.from({ length: count }, (_value, index) =>
    getPointAt(line, ((index + 0.5) / count) * line.lengthM),
  );
}

/** The best roads of which the trip `geometry` covers at least half, with the actor's reviews. */
export async function listDrivenRoads({ database }, actor, { geometry }) {
  const trip = decodeLine(geometry);
  if (!(trip.lengthM > 0)) return [];
  const toleranceM = Math.max(MIN_TOLERANCE_M, trip.lengthM * TOLERANCE_PER_TRIP_METER);
  const findNearest = createPointIndex(sampleLine(trip, TRIP_SAMPLE_COUNT));

  function isDriven(road) {
    const drivenPoints = sampleLine(decodeLine(road.geometry), ROAD_SAMPLE_COUNT).filter((point) =>
      findNearest(point, 1).some((nearest) => getDistanceM(point, nearest) <= toleranceM),
    );
    return drivenPoints.length >= ROAD_SAMPLE_COUNT * MIN_DRIVEN_FRACTION;
  }

  const bounds = expandBounds(getBounds(trip.points), toleranceM);
  const candidates = await selectRoads(database, { bounds }, { limit: MAX_CANDIDATE_COUNT });
  const roads = candidates.filter(isDriven).slice(0, MAX_ROAD_COUNT);
  const roadIds = roads.map((road) => road.id);
  const reviews = await selectOwnReviews(database, actor.userId, roadIds);
  return roads.map(({ id, name }) => ({
    id,
    name,
    myReview: reviews.find((review) => review.roadId === id) ?? null,
  }));
}
