import { getDistanceM } from '@cavalcade/core/geometry/distance';
import { createPointIndex } from '../../pointIndex.js';
import { createAreaFinder } from './areas.js';

const NEARBY_TOWN_COUNT = 10;

/**
 * Returns `findLocality(point)`, giving the `nearest` of `towns` and the `town` that the point
 * belongs to, where larger towns reach further. Both are undefined in a region without towns.
 */
export function createLocalityFinder(extract, towns) {
  const findArea = createAreaFinder(extract);
  const findNearestTowns = createPointIndex(towns.map((town) => ({ ...town, ...findArea(town) })));
  return function findLocality(point) {
    const nearbyTowns = findNearestTowns(point, NEARBY_TOWN_COUNT);
    const relativeDistances = nearbyTowns.map((town) => getDistanceM(point, town) / town.radiusM);
    const town = nearbyTowns[relativeDistances.indexOf(Math.min(...relativeDistances))];
    return { town, nearest: nearbyTowns[0] };
  };
}

export function joinLabel(parts) {
  return parts.filter(Boolean).join(', ');
}
