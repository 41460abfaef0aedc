import { createLocationFilter } from './locationFilter.js';

const DEFAULT_SETTINGS = { chimesOn: true, isHeadsetMode: false };

/** The state of guidance on the prepared `route` before the first fix. It is plain JSON. */
export function createGuidanceState(route, settings = {}) {
  return {
    phase: 'locating',
    routeVersion: route.version,
    progressM: 0,
    settings: { ...DEFAULT_SETTINGS, ...settings },
    timestampMs: 0,

    filter: createLocationFilter(),
    fix: null,
    fixReceivedAtMs: null,
    lastHeadingDeg: null,
    isGpsLost: false,
    isGpsLossAnnounced: false,

    // `track` is set in the phases `waiting` and `onRoute`, `detour` in `approaching` and `offRoute`.
    track: null,
    trackConfirmedAtMs: 0,
    detour: null,
    startWait: null,
    laterLeg: null,
    isWrongDirection: false,
    turnaroundM: null,
    lastRequest: null,

    stopStatuses: route.stops.map(() => 'pending'),
    stopSample: null,
    parkedSinceMs: null,
    lastSkip: null,
    question: null,

    maneuverPrompt: null,
    lastPromptAtMs: 0,
    announcedStopId: null,
    announcedGapEndM: null,
    destinationSide: null,
  };
}
