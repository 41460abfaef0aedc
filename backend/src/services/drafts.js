import { getStopMarker } from '@cavalcade/core/route/stops';
import { MAX_STOP_NAME_LENGTH } from '@cavalcade/core/schemas/route';
import { cleanText } from '../cleanText.js';
import { attachCoverage } from './coverage.js';
import { nameLocations } from './places.js';

/** Names each unnamed stop after its surroundings. Shaping points are never shown by name. */
export async function nameStops(context, stops) {
  const unnamedStops = stops.filter((stop) => !stop.name && !stop.isShapingPoint);
  if (unnamedStops.length === 0) return stops;
  const names = await nameLocations(context, unnamedStops.map(getStopMarker));
  return stops.map((stop) => {
    const name = names[unnamedStops.indexOf(stop)];
    return name ? { ...stop, name: cleanText(name, MAX_STOP_NAME_LENGTH) } : stop;
  });
}

/** `draft` from a worker task with what only the database knows: stop names and coverage. */
export async function completeDraft(context, draft) {
  return attachCoverage(context, { ...draft, stops: await nameStops(context, draft.stops) });
}
