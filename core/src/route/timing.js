import { sumValues } from '../sums.js';
import { getAnnouncedStops } from './stops.js';

/** Driving time on `route` from its start to `progressM`, without time at stops. */
function getDrivingTimeS(route, progressM) {
  let elapsedS = 0;
  for (const span of route.spans) {
    if (span.endM > progressM) {
      const fraction = Math.max(0, progressM - span.startM) / (span.endM - span.startM || 1);
      return elapsedS + span.durationS * fraction;
    }
    elapsedS += span.durationS;
  }
  return elapsedS;
}

/** Time on `route` from the meeting time until `progressM` is passed, with time at earlier stops. */
export function getPassingTimeS(route, progressM) {
  const earlierStops = getAnnouncedStops(route.stops).filter((stop) => stop.progressM < progressM);
  const dwellS = sumValues(earlierStops, (stop) => stop.dwellS);
  return getDrivingTimeS(route, progressM) + dwellS;
}

/** `{ stop, arrivalMs, departureMs }` for each announced stop of `route`, met at `startsAtMs`. */
export function buildTimetable(route, startsAtMs) {
  return getAnnouncedStops(route.stops).map((stop) => {
    const arrivalMs = startsAtMs + Math.round(getPassingTimeS(route, stop.progressM)) * 1000;
    return { stop, arrivalMs, departureMs: arrivalMs + stop.dwellS * 1000 };
  });
}
