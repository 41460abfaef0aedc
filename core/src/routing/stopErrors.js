import { InputError } from '../errors.js';
import { getAnnouncedStops } from '../route/stops.js';
import { MAX_SNAP_DISTANCE_M } from './stopSnapping.js';

/** The planner numbers its pins without the shaping points, so each kind is counted separately. */
function getDefaultName(stops, stopIndex) {
  const announcedCount = getAnnouncedStops(stops.slice(0, stopIndex + 1)).length;
  if (!stops[stopIndex].isShapingPoint) return `Stop ${announcedCount}`;
  return `Shaping point ${stopIndex + 1 - announcedCount}`;
}

function getStopDetails(stops, stopIndex) {
  return { stopIndex, stopName: stops[stopIndex].name || getDefaultName(stops, stopIndex) };
}

/** The error for `stops[stopIndex]` when the road data has no road near it. */
export function createOutsideRoadDataError(stops, stopIndex) {
  const details = getStopDetails(stops, stopIndex);
  const message = `${details.stopName} is outside the road data: no road is within ${MAX_SNAP_DISTANCE_M} m of it`;
  return new InputError('stopOutsideRoadData', message, details);
}

/** The error for `stops[stopIndex]` when no road connects it with its neighbors. */
export function createUnreachableError(stops, stopIndex) {
  const details = getStopDetails(stops, stopIndex);
  const message = `${details.stopName} is not connected by road to the other stops`;
  return new InputError('stopUnreachable', message, details);
}
