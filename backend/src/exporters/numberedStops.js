import { getStopNumber } from '@cavalcade/core/route/roundTrip';
import { getAnnouncedStops } from '@cavalcade/core/route/stops';

const NAMES_BY_KIND = { start: 'Start', destination: 'Finish' };

/** The announced stops of `route`, each with the `number` on its pin and a non-empty `name`. */
export function listNumberedStops(route) {
  return getAnnouncedStops(route.stops).map((stop, index) => ({
    ...stop,
    number: getStopNumber(route.stops, stop.id),
    name: stop.name || NAMES_BY_KIND[stop.kind] || `Stop ${index + 1}`,
  }));
}
