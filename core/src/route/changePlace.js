import { getDistanceM } from '../geometry/distance.js';
import { insertStop, moveStop, removeStop, updateStop } from './editing.js';

const NEARBY_PLACE_M = 2000;

// Imported roads and shaping points stay, so a stop that moved past them would need a return trip.
function needsNewPosition({ legs, stops }, stop, place) {
  if (stop.kind !== 'waypoint' || getDistanceM(stop, place) <= NEARBY_PLACE_M) return false;
  const { order } = stop;
  return (
    legs.slice(order - 1, order + 1).some((leg) => leg?.isFixed) ||
    stops.slice(order - 1, order + 2).some(({ isShapingPoint }) => isShapingPoint)
  );
}

/** Puts the stop `stopId` of `plan` at the place `name`, with its purpose, duration and notes. */
export function changePlace(plan, stopId, { name, lat, lon }) {
  const stop = plan.stops.find(({ id }) => id === stopId);
  if (!needsNewPosition(plan, stop, { lat, lon })) {
    return updateStop(moveStop(plan, stopId, { lat, lon }), stopId, { name, isAutoNamed: !name });
  }
  const { purpose, dwellS, notes } = stop;
  const newStop = { name, isAutoNamed: !name, lat, lon, purpose, dwellS, notes };
  return removeStop(insertStop(plan, newStop), stopId);
}
