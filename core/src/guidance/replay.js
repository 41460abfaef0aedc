import { prepareRoute } from './preparedRoute.js';
import { createGuidanceState } from './state.js';
import { updateGuidance } from './updateGuidance.js';

const TICK_INTERVAL_MS = 1000;
// Longer than any tunnel takes. A gap of days between two tracks then costs no time.
const MAX_TICKS_PER_GAP = 1800;

/** The events that a phone in the foreground gives for `locations`: each one, and ticks in gaps. */
function* generateEvents(locations) {
  let previousMs = Infinity;
  for (const location of locations) {
    const { timestampMs } = location;
    const endMs = Math.min(timestampMs, previousMs + MAX_TICKS_PER_GAP * TICK_INTERVAL_MS);
    for (let tickMs = previousMs + TICK_INTERVAL_MS; tickMs < endMs; tickMs += TICK_INTERVAL_MS) {
      yield { type: 'tick', timestampMs: tickMs };
    }
    yield { type: 'locations', timestampMs, locations: [location] };
    previousMs = timestampMs;
  }
}

/** Runs guidance with `settings` on `route` over the recorded `locations`; returns every effect. */
export function replayLocations(route, locations, settings) {
  const preparedRoute = prepareRoute(route);
  const effects = [];
  let state = createGuidanceState(preparedRoute, settings);
  for (const event of generateEvents(locations)) {
    const result = updateGuidance(state, event, preparedRoute);
    state = result.state;
    effects.push(...result.effects);
  }
  return effects;
}
