import Flatbush from 'flatbush';
import { getMetersPerLonDegree, METERS_PER_DEGREE } from '../geometry/distance.js';
import { projectOntoSegment } from '../geometry/projection.js';
import { getFitCostM, getHeadingErrorDeg } from './matching.js';

const CANDIDATE_COUNT = 24;
// Exceeds the lane offset between two passes of one road, so that the earlier pass wins a tie.
const LAST_PASS_COST_M = 20;

/** Builds the spatial index of the segments of `line` for `findNearestPass`. */
export function indexSegments({ points }) {
  const metersPerLonDegree = getMetersPerLonDegree(points[0].lat);
  const tree = new Flatbush(points.length - 1);
  for (let index = 1; index < points.length; index++) {
    const start = points[index - 1];
    const end = points[index];
    tree.add(
      Math.min(start.lon, end.lon) * metersPerLonDegree,
      Math.min(start.lat, end.lat) * METERS_PER_DEGREE,
      Math.max(start.lon, end.lon) * metersPerLonDegree,
      Math.max(start.lat, end.lat) * METERS_PER_DEGREE,
    );
  }
  tree.finish();
  return { tree, metersPerLonDegree };
}

/**
 * Matches `fix` to the whole of `route` after `startM`, with no assumption about progress.
 * Returns `{ progressM, offsetM, headingErrorDeg }`, or null if nothing lies within `radiusM`.
 */
export function findNearestPass(route, fix, { startM = 0, radiusM = Infinity } = {}) {
  const { line, spatialIndex } = route;
  const segmentIndexes = spatialIndex.tree.neighbors(
    fix.lon * spatialIndex.metersPerLonDegree,
    fix.lat * METERS_PER_DEGREE,
    CANDIDATE_COUNT,
    radiusM,
  );
  let bestMatch = null;
  let bestCostM = Infinity;
  for (const index of segmentIndexes) {
    const { progressM, distanceM } = projectOntoSegment(line, index, fix);
    const headingErrorDeg = getHeadingErrorDeg(line, index, fix);
    const orderCostM = (LAST_PASS_COST_M * progressM) / (line.lengthM || 1);
    const costM = getFitCostM(distanceM, headingErrorDeg) + orderCostM;
    if (progressM >= startM && distanceM <= radiusM && costM < bestCostM) {
      bestMatch = { progressM, offsetM: distanceM, headingErrorDeg };
      bestCostM = costM;
    }
  }
  return bestMatch;
}
