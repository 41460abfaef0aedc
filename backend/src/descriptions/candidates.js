// A trip is the parsed constraints with `start`, `destination` and `via` as located places.
import { getDirectionBearingDeg } from '@cavalcade/core/description/constraints';
import { InputError } from '@cavalcade/core/errors';
import { movePoint } from '@cavalcade/core/geometry/bearing';
import { clampValue } from '@cavalcade/core/geometry/clamp';
import { getDistanceM } from '@cavalcade/core/geometry/distance';
import { MAX_LOOP_DISTANCE_M, MIN_LOOP_DISTANCE_M } from '@cavalcade/core/schemas/route';
import { planLoop, planRoute } from '../services/directions.js';
import { findTownNear, generateDetours, ROAD_CIRCUITY } from './detours.js';
import { getTargetDistanceM, hasLengthTarget } from './lengthTarget.js';
import { planOptionalRoute } from './optionalRoute.js';

// The first seed repeats, so that the second attempt only corrects the length.
const LOOP_SEEDS = [0, 0, 1, 2, 3];
const ONE_WAY_OFFSETS_DEG = [0, 0, 20, -20, 40, -40];
const ANY_DIRECTION_BEARINGS_DEG = [0, 180, 90, 270, 45, 225];
// How much a loop with no stated length may grow in order to come back another way.
const RETURN_DETOUR_FRACTION = 0.25;
const MIN_TRIP_DISTANCE_M = 300;

function toRouteOptions({ avoid, allowUnpaved }) {
  return {
    allowUnpaved,
    avoidMotorways: avoid.includes('motorways'),
    avoidTolls: avoid.includes('tolls'),
    avoidFerries: avoid.includes('ferries'),
  };
}

function toStop({ name, lat, lon }) {
  return { name, lat, lon };
}

function createRouteRequest(trip, places) {
  const stops = places.map((place) => ({ ...toStop(place), ...place.stopDetails }));
  return { mode: trip.mode, ...toRouteOptions(trip), stops };
}

/** The generated waypoints of a loop were not asked for, so they only hold its shape. */
function convertToShapingPoints(draft) {
  const stops = draft.stops.map((stop) =>
    stop.kind === 'waypoint' ? { ...stop, name: '', isShapingPoint: true } : stop,
  );
  return { ...draft, stops };
}

async function* generateLoops(context, trip, options) {
  const request = {
    ...toRouteOptions(trip),
    start: toStop(trip.start),
    bearingDeg: getDirectionBearingDeg(trip.direction),
  };
  let draft = null;
  for (const seed of LOOP_SEEDS) {
    const distanceM = Math.round(getTargetDistanceM(trip, draft));
    const targetDistanceM = clampValue(distanceM, MIN_LOOP_DISTANCE_M, MAX_LOOP_DISTANCE_M);
    draft = await planLoop(context, { ...request, targetDistanceM, seed }, options);
    yield convertToShapingPoints(draft);
  }
}

async function* generateOneWayTrips(context, trip, options) {
  const bearingDeg = getDirectionBearingDeg(trip.direction);
  const bearingsDeg = trip.direction
    ? ONE_WAY_OFFSETS_DEG.map((offsetDeg) => bearingDeg + offsetDeg)
    : ANY_DIRECTION_BEARINGS_DEG;
  let straightM = getTargetDistanceM(trip) / ROAD_CIRCUITY;
  for (const headingDeg of bearingsDeg) {
    const town = await findTownNear(
      context,
      movePoint(trip.start, headingDeg, straightM),
      straightM,
    );
    if (!town || getDistanceM(trip.start, town) < MIN_TRIP_DISTANCE_M) continue;
    const request = createRouteRequest(trip, [trip.start, ...trip.via, town]);
    const draft = await planOptionalRoute(context, request, options);
    if (!draft) continue;
    yield draft;
    straightM =
      (getDistanceM(trip.start, town) * getTargetDistanceM(trip, draft)) / draft.distanceM;
  }
}

function findLongestLegIndex({ stops }) {
  const lengthsM = stops
    .slice(1)
    .map((stop, index) => Math.round(getDistanceM(stops[index], stop)));
  return lengthsM.lastIndexOf(Math.max(...lengthsM));
}

function getDetourLengthM(trip, draft) {
  if (hasLengthTarget(trip)) {
    return trip.mode === 'scenic' ? getTargetDistanceM(trip, draft) - draft.distanceM : 0;
  }
  return trip.isLoop && !trip.isOutAndBack ? draft.distanceM * RETURN_DETOUR_FRACTION : 0;
}

async function planDirectRoute(context, request, options) {
  const [start] = request.stops;
  if (request.stops.every((stop) => getDistanceM(start, stop) < MIN_TRIP_DISTANCE_M)) {
    throw new InputError(
      'driveNotFound',
      `Every place in text is within ${MIN_TRIP_DISTANCE_M} m of the start`,
    );
  }
  try {
    return await planRoute(context, request, options);
  } catch (error) {
    const name = error.details?.stopName;
    throw name ? new InputError('placeUnreachable', error.message, { name }) : error;
  }
}

async function* generateItineraries(context, trip, options) {
  const request = createRouteRequest(trip, [
    trip.start,
    ...trip.via,
    trip.destination ?? trip.start,
  ]);
  const directDraft = await planDirectRoute(context, request, options);
  yield directDraft;
  const extraM = getDetourLengthM(trip, directDraft);
  if (extraM <= 0) return;
  const legIndex = findLongestLegIndex(directDraft);
  const [from, to] = directDraft.stops.slice(legIndex);
  for await (const points of generateDetours(context, from, to, extraM)) {
    const stops = request.stops.toSpliced(legIndex + 1, 0, ...points);
    const draft = await planOptionalRoute(context, { ...request, stops }, options);
    if (draft) yield draft;
  }
}

/** Yields drafts that visit the places of `trip`, each a new attempt at its length and shape. */
export function generateCandidates(context, trip, options) {
  if (!trip.isLoop && !trip.destination) return generateOneWayTrips(context, trip, options);
  if (trip.isLoop && trip.via.length === 0) return generateLoops(context, trip, options);
  return generateItineraries(context, trip, options);
}
