import { getBearingDeg } from '../geometry/bearing.js';
import { getDistanceM, RADIANS_PER_DEGREE } from '../geometry/distance.js';
import { getPointAt } from '../geometry/line.js';
import { getStopMarker } from '../route/stops.js';

const FINAL_APPROACH_M = 30;
const CENTER_LINE_TOLERANCE_M = 5;

/** Where the destination's marker lies for a car that ends `route`: left, right or ahead. */
export function getDestinationSide({ line, stops }) {
  const end = line.points.at(-1);
  const marker = getStopMarker(stops.at(-1));
  const travelDeg = getBearingDeg(getPointAt(line, line.lengthM - FINAL_APPROACH_M), end);
  const angleRad = (travelDeg - getBearingDeg(end, marker)) * RADIANS_PER_DEGREE;
  // The cross product of the unit travel direction and the vector to the marker.
  const leftOffsetM = getDistanceM(end, marker) * Math.sin(angleRad);
  if (Math.abs(leftOffsetM) <= CENTER_LINE_TOLERANCE_M) return 'ahead';
  return leftOffsetM > 0 ? 'left' : 'right';
}
