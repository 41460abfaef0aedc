import { convertSteps } from './maneuvers';
import { convertTripPoint, createRouteChoice } from './trips';

/** Returns the function that brings the navigation session of `mapTemplate` in line with a trip. */
export function createTripPresenter(mapTemplate) {
  let tripId = null;
  let maneuversJson = null;

  return function presentTrip(trip) {
    if (!trip) {
      tripId = null;
      mapTemplate.stopNavigation();
      return;
    }
    if (trip.id !== tripId) {
      mapTemplate.startNavigation({ id: trip.id, routeChoice: createRouteChoice(trip.id, trip) });
      tripId = trip.id;
      maneuversJson = null;
    }
    mapTemplate.updateTravelEstimates([convertTripPoint(trip.destination, trip.estimate)]);

    // CarPlay rebuilds the card for each message, even for the one that it already shows.
    const maneuvers = convertSteps(trip.steps);
    if (JSON.stringify(maneuvers) === maneuversJson) return;
    mapTemplate.updateManeuvers(maneuvers);
    maneuversJson = JSON.stringify(maneuvers);
  };
}
