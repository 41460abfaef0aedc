import { InputError } from '../errors.js';
import { MAX_SNAP_DISTANCE_M } from './stopSnapping.js';

function getStopDetails(stops, stopIndex) {
  return { stopIndex, stopName: stops[stopIndex].name || `Stop ${stopIndex + 1}` };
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
