import { getDistanceM } from '../geometry/distance.js';
import { getAnnouncedStops, getStopMarker } from './stops.js';

const ROUND_TRIP_TOLERANCE_M = 100;

/** Whether `plan` finishes where it starts. */
export function isRoundTrip({ stops }) {
  return (
    stops.length > 2 &&
    getDistanceM(getStopMarker(stops[0]), getStopMarker(stops.at(-1))) < ROUND_TRIP_TOLERANCE_M
  );
}

/** The announced entries of `stops`, without the finish of a round trip, which is its start. */
export function getDistinctStops(stops) {
  return getAnnouncedStops(isRoundTrip({ stops }) ? stops.slice(0, -1) : stops);
}

/** The number on the pin of the announced stop `stopId`. The finish of a round trip has pin 1. */
export function getStopNumber(stops, stopId) {
  const index = getDistinctStops(stops).findIndex((stop) => stop.id === stopId);
  return index === -1 ? 1 : index + 1;
}
