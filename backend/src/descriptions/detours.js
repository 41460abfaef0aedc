import { getBearingDeg, movePoint } from '@cavalcade/core/geometry/bearing';
import { getPointKey } from '@cavalcade/core/geometry/coordinates';
import { getDistanceM } from '@cavalcade/core/geometry/distance';
import { decodeLine, interpolatePoint } from '@cavalcade/core/geometry/line';
import { findPlacesNear } from '../services/places.js';

// Road distance divided by straight distance.
export const ROAD_CIRCUITY = 1.3;
const DETOUR_SCALES = [1, 0.75, 1.3, 0.5];
// Through one point, a detour this many times longer than its leg would return on its own road.
const MAX_TRIANGLE_RATIO = 2.5;
const CORNER_ANGLES_DEG = [-30, 30];
// How far a town may lie from a corner, as a fraction of the path.
const TOWN_RADIUS_FRACTION = 0.25;
const MIN_TOWN_RADIUS_M = 5000;

/** The settlement nearest to `point`. Settlements lie on through roads, unlike arbitrary points. */
export async function findTownNear(context, point, radiusM) {
  const query = { kind: 'town', point, radiusM: Math.max(radiusM, MIN_TOWN_RADIUS_M), limit: 1 };
  const [town] = await findPlacesNear(context, query);
  return town;
}

/** Points to the left (`side` 1) or right (-1) that make the straight path `from`-`to` `pathM` long. */
function listCorners(from, to, pathM, side) {
  const directM = getDistanceM(from, to);
  const middle = interpolatePoint(from, to, 0.5);
  const normalDeg = getBearingDeg(from, to) - 90 * side;
  if (pathM > MAX_TRIANGLE_RATIO * directM) {
    // The two corners and `middle` form an equilateral triangle whose perimeter is `pathM`.
    return CORNER_ANGLES_DEG.map((angleDeg) =>
      movePoint(middle, normalDeg + angleDeg * side, pathM / 3),
    );
  }
  return [movePoint(middle, normalDeg, Math.sqrt(pathM ** 2 - directM ** 2) / 2)];
}

/** Yields lists of shaping points that each add about `extraM` of road between `from` and `to`. */
export async function* generateDetours(context, from, to, extraM) {
  const seenKeys = new Set();
  for (const scale of DETOUR_SCALES) {
    for (const side of [1, -1]) {
      const pathM = getDistanceM(from, to) + (scale * extraM) / ROAD_CIRCUITY;
      const towns = await Promise.all(
        listCorners(from, to, pathM, side).map((corner) =>
          findTownNear(context, corner, pathM * TOWN_RADIUS_FRACTION),
        ),
      );
      const points = towns
        .filter(Boolean)
        .map(({ lat, lon }) => ({ lat, lon, isShapingPoint: true }));
      const key = JSON.stringify(points);
      if (points.length > 0 && !seenKeys.has(key)) yield points;
      seenKeys.add(key);
    }
  }
}

/** The fraction of the length of `draft` that runs on road which it has already used. */
export function getRepeatedFraction(draft) {
  const { points, distancesM, lengthM } = decodeLine(draft.geometry);
  const seenKeys = new Set();
  let repeatedM = 0;
  points.forEach((point, index) => {
    const key = getPointKey(point);
    if (seenKeys.has(key)) repeatedM += distancesM[index] - distancesM[index - 1];
    seenKeys.add(key);
  });
  return repeatedM / Math.max(lengthM, 1);
}
