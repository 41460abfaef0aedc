import { createLocationFilter, filterLocations } from '@cavalcade/core/guidance/locationFilter';
import { createGuidanceState } from '@cavalcade/core/guidance/state';
import { updateGuidance } from '@cavalcade/core/guidance/updateGuidance';
import { appendTrackFix, createTrack } from '@cavalcade/core/recording/track';

// A snapshot is everything about a session except its route, as plain JSON. These functions are pure.

function createEntryState(preparedRoute, entry, timestampMs) {
  const state = createGuidanceState(preparedRoute);
  if (entry?.type !== 'stop') return state;
  const event = { type: 'joinAtStop', stopId: entry.stopId, timestampMs };
  return updateGuidance(state, event, preparedRoute).state;
}

/** The first snapshot of `session`. A recording has no `preparedRoute`. */
export function createSnapshot(session, preparedRoute) {
  const { entry } = session;
  return {
    session,
    guidanceState: preparedRoute && createEntryState(preparedRoute, entry, session.startedAtMs),
    locationFilter: preparedRoute ? null : createLocationFilter(),
    isJoinPending: entry?.type === 'here',
    location: null,
    track: createTrack(),
    isSimulated: false,
    arrivedAtMs: null,
    updatedAtMs: session.startedAtMs,
  };
}

// "Join from here" needs a position, so it waits for the first usable fix.
function applyPendingJoin({ state, effects }, timestampMs, preparedRoute) {
  const joined = updateGuidance(state, { type: 'joinHere', timestampMs }, preparedRoute);
  if (joined.effects.length === 0) return { state, effects };
  const locationEffects = effects
    .filter((effect) => effect.type === 'location')
    .map((effect) => ({
      ...effect,
      progressM: joined.state.progressM,
      isOffRoute: joined.state.phase !== 'onRoute',
    }));
  return { state: joined.state, effects: [...locationEffects, ...joined.effects] };
}

function applyGuidanceEvent(snapshot, event, preparedRoute) {
  const result = updateGuidance(snapshot.guidanceState, event, preparedRoute);
  const isJoinDue = snapshot.isJoinPending && result.state.phase !== 'locating';
  const { state, effects } = isJoinDue
    ? applyPendingJoin(result, event.timestampMs, preparedRoute)
    : result;
  const changes = {
    guidanceState: state,
    isJoinPending: snapshot.isJoinPending && !isJoinDue,
    arrivedAtMs: state.phase === 'arrived' ? (snapshot.arrivedAtMs ?? event.timestampMs) : null,
  };
  return { changes, effects };
}

function applyRecordingEvent(snapshot, event) {
  const { filter, fixes } = filterLocations(snapshot.locationFilter, event.locations ?? []);
  const effects = fixes.map((location) => ({ type: 'location', location }));
  return { changes: { locationFilter: filter }, effects };
}

/** Applies `event` to `snapshot`. Returns the next `snapshot` and the `effects` to perform. */
export function updateSnapshot(snapshot, event, preparedRoute) {
  const { changes, effects } = preparedRoute
    ? applyGuidanceEvent(snapshot, event, preparedRoute)
    : applyRecordingEvent(snapshot, event);
  const fixes = effects.filter(({ type }) => type === 'location').map(({ location }) => location);
  const hasArrived = snapshot.arrivedAtMs !== null;
  const track = hasArrived ? snapshot.track : fixes.reduce(appendTrackFix, snapshot.track);
  const nextSnapshot = {
    ...snapshot,
    ...changes,
    location: fixes.at(-1) ?? snapshot.location,
    // With recording off, the trip summary still needs the totals, but no line is kept.
    track: snapshot.session.isRecording ? track : { ...track, geometry: '' },
    isSimulated: snapshot.isSimulated || Boolean(event.locations?.some((fix) => fix.isSimulated)),
    updatedAtMs: event.timestampMs,
  };
  return { snapshot: nextSnapshot, effects };
}
