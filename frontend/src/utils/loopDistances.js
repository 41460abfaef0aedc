import { METERS_PER_KILOMETER, METERS_PER_MILE } from '@cavalcade/core/geometry/units';

const KILOMETERS = [20, 30, 40, 50, 60, 70, 80, 100, 120, 140, 160, 180, 200, 250, 300, 350, 400];
const MILES = [15, 20, 25, 30, 35, 40, 50, 60, 70, 80, 90, 100, 125, 150, 175, 200, 245];

/** The loop lengths on offer: round numbers in `units`, all between 20 and 400 km. */
export function listLoopDistancesM(units) {
  if (units === 'imperial') return MILES.map((miles) => Math.round(miles * METERS_PER_MILE));
  return KILOMETERS.map((kilometers) => kilometers * METERS_PER_KILOMETER);
}
