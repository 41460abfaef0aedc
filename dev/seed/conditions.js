import {
  addSampleCoverage,
  addSampleTraffic,
} from '@cavalcade/backend/test/support/sampleConditions';
import { expandBounds } from '@cavalcade/core/geometry/bounds';
import { decodeLine, getPointAt } from '@cavalcade/core/geometry/line';

const HOLE_RADIUS_M = 2000;

/** Gives the round trip a stretch without signal and a traffic counter. */
export async function seedConditions(context, { region, routes }) {
  const line = decodeLine(routes.roundTrip.geometry);
  await addSampleCoverage(context, {
    bounds: expandBounds(region.bounds, 3 * HOLE_RADIUS_M),
    holeCenter: getPointAt(line, 0.35 * line.lengthM),
    holeRadiusM: HOLE_RADIUS_M,
  });
  await addSampleTraffic(context, getPointAt(line, 0.05 * line.lengthM));
}
