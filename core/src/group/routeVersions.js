import { projectOntoLine } from '../geometry/projection.js';

const MAX_ON_ROUTE_DISTANCE_M = 60;
const FIRST_WINDOW_M = 250;
const WINDOW_GROWTH_FACTOR = 4;

/**
 * Locates `point`, whose progress refers to another route version, on `line`. The search widens
 * from `expectedProgressM`, so that a road that is driven twice yields the pass nearest to it.
 * Returns `{ progressM, isOffRoute }`.
 */
export function projectFromOtherVersion(line, point, expectedProgressM) {
  for (let windowM = FIRST_WINDOW_M; ; windowM *= WINDOW_GROWTH_FACTOR) {
    const startM = expectedProgressM - windowM;
    const endM = expectedProgressM + windowM;
    const { progressM, distanceM } = projectOntoLine(line, point, { startM, endM });
    if (distanceM <= MAX_ON_ROUTE_DISTANCE_M) return { progressM, isOffRoute: false };
    if (startM <= 0 && endM >= line.lengthM) return { progressM, isOffRoute: true };
  }
}
