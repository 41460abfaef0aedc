import { InputError } from '../errors.js';
import { decodeLine, findSegmentIndex, sliceLine } from '../geometry/line.js';
import { encodePolyline } from '../geometry/polyline.js';
import { projectOntoLine, projectOntoSegment } from '../geometry/projection.js';
import { assembleDraft } from './assembleDraft.js';

export const UNMATCHED_SPEED_MPS = 14;
// Two passes of one road differ by lane width and GPS noise.
const SAME_ROAD_TOLERANCE_M = 20;
// Every stop is projected onto every segment of the line.
const MAX_PROJECTION_COUNT = 10_000_000;

/** Progress of the first pass of `line` after `startM` that is about as near to `point` as any. */
function findFirstPassM(line, point, startM) {
  const limitM = projectOntoLine(line, point, { startM }).distanceM + SAME_ROAD_TOLERANCE_M;
  let nearest = null;
  for (let index = findSegmentIndex(line, startM); index < line.points.length - 1; index++) {
    const projection = projectOntoSegment(line, index, point);
    if (nearest && projection.distanceM > limitM) break;
    if (projection.distanceM < (nearest?.distanceM ?? limitM)) nearest = projection;
  }
  return Math.max(startM, nearest.progressM);
}

/** Ascending progress on `line` for each of `stops`. The first and last are the line's ends. */
export function locateStopsOnLine(line, stops) {
  const progressesM = [0];
  for (const stop of stops.slice(1, -1)) {
    progressesM.push(findFirstPassM(line, stop, progressesM.at(-1)));
  }
  return [...progressesM, line.lengthM];
}

/** The junction maneuvers on `line` from `startM` to before `endM`, indexed from that start. */
function sliceManeuvers(maneuvers, line, startM, endM) {
  const startIndex = findSegmentIndex(line, startM);
  return maneuvers
    .filter(({ type }) => type !== 'depart' && type !== 'arrive')
    .filter(
      ({ pointIndex }) =>
        line.distancesM[pointIndex] >= startM && line.distancesM[pointIndex] < endM,
    )
    .map((maneuver) => ({
      ...maneuver,
      pointIndex: Math.max(0, maneuver.pointIndex - startIndex),
    }));
}

/**
 * Builds a draft from `plan.geometry` and `plan.stops`, with the optional `plan.durationS` and
 * `plan.maneuvers`. Without maneuvers only the line can be followed, so its spans are unmatched.
 */
export function createDraftFromLine(plan) {
  const line = decodeLine(plan.geometry);
  if (!(line.lengthM > 0)) {
    throw new InputError('invalidLegs', 'geometry must have at least 2 distinct points');
  }
  if (plan.stops.length * line.points.length > MAX_PROJECTION_COUNT) {
    const message = `legs are required for ${plan.stops.length} stops on a geometry of ${line.points.length} points`;
    throw new InputError('routeTooLong', message);
  }
  const speedMps = plan.durationS ? line.lengthM / plan.durationS : UNMATCHED_SPEED_MPS;
  const progressesM = locateStopsOnLine(line, plan.stops);
  const legs = progressesM.slice(1).map((endM, legIndex) => {
    const startM = progressesM[legIndex];
    const points = sliceLine(line, startM, endM);
    const durationS = (endM - startM) / speedMps;
    return {
      geometry: encodePolyline(points),
      curveDistanceM: 0,
      isFixed: true,
      maneuvers: sliceManeuvers(plan.maneuvers ?? [], line, startM, endM),
      spans: [{ endIndex: points.length - 1, durationS, isUnmatched: !plan.maneuvers?.length }],
    };
  });
  return assembleDraft({ mode: 'balanced', ...plan, legs });
}
