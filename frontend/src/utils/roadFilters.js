import { METERS_PER_MILE } from '@cavalcade/core/geometry/units';
import { formatCoarsePoint } from './coarsePoint';
import { formatBounds } from './mapBounds';

const TOP_RATING = 4;
const LENGTH_LIMITS_M = {
  metric: [25_000, 80_000],
  imperial: [15 * METERS_PER_MILE, 50 * METERS_PER_MILE].map(Math.round),
};

/** `bounds` is the part of the map in which the user asked to search. */
export const DEFAULT_FILTERS = { region: null, length: 'any', isTopRated: false, bounds: null };

/** The `{ minLengthM, maxLengthM }` of each length filter, in round numbers of `units`. */
export function getLengthRanges(units) {
  const [shortM, longM] = LENGTH_LIMITS_M[units];
  return {
    any: {},
    short: { maxLengthM: shortM },
    medium: { minLengthM: shortM, maxLengthM: longM },
    long: { minLengthM: longM },
  };
}

/** The query of `GET /roads`. A chosen region or area lists its best roads instead of the nearest. */
export function buildRoadQuery({ text, isCurated, filters, origin, units }) {
  const near = filters.region || filters.bounds ? null : origin;
  return {
    q: text || null,
    // Whoever types a name does not know which kind of road it is.
    curated: text ? null : isCurated,
    region: filters.region,
    bounds: filters.bounds && formatBounds(filters.bounds),
    minRating: filters.isTopRated ? TOP_RATING : null,
    ...formatCoarsePoint(near),
    ...getLengthRanges(units)[filters.length],
  };
}
