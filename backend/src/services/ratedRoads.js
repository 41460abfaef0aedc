import { expandBounds, getBounds } from '@cavalcade/core/geometry/bounds';
import { selectRatedRoads } from '../db/roads.js';

const MIN_RATING = 3.5;
// The router traces every rated road for each request, so these two limits bound that work.
const MAX_ROAD_COUNT = 40;
const MAX_ROAD_LENGTH_M = 300_000;
// Counting one neutral review more keeps a single opinion from weighing as much as many.
const NEUTRAL_STARS = 3;

/** The well-rated roads within `marginM` of the box around `points`, as the router's `ratedRoads`. */
export async function listRatedRoads(context, points, marginM) {
  const roads = await selectRatedRoads(context.database, {
    bounds: expandBounds(getBounds(points), marginM),
    minRating: MIN_RATING,
    maxLengthM: MAX_ROAD_LENGTH_M,
    limit: MAX_ROAD_COUNT,
  });
  return roads.flatMap(({ parts, ratingSum, ratingCount }) => {
    const ratingAvg = (ratingSum + NEUTRAL_STARS) / (ratingCount + 1);
    return parts.map((geometry) => ({ geometry, ratingAvg }));
  });
}
