import { getDistanceM } from '../geometry/distance.js';
import { insertStop, moveStop, removeStop, updateStop } from './editing.js';

const NEARBY_PLACE_M = 2000;

// Imported roads are kept, so a stop that only moved along them would be driven to and back from.
function needsNewPosition(plan, stop, place) {
  const isOnFixedLeg = plan.legs[stop.order - 1]?.isFixed && plan.legs[stop.order]?.isFixed;
  return isOnFixedLeg && getDistanceM(stop, place) > NEARBY_PLACE_M;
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
