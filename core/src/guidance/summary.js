import { findFirstIndex } from '../binarySearch.js';
import { sumValues } from '../sums.js';
import { getActiveCourse } from './activeCourse.js';
import { findManeuverIndex, findSpan } from './course.js';
import { canSkipStop, findJoinMatch, getQuestionStops, getUndoableStops } from './driverActions.js';
import { findThenManeuver } from './maneuverPrompts.js';
import { getDisplayPosition } from './position.js';
import { describeTarget, measureRemaining, measureRouteEntry } from './remaining.js';
import { getSkippableStops, getStopsByStatus } from './stopStatuses.js';

// The hint uses a fixed speed, so that it does not disappear while the car slows for the turn.
const THEN_HINT_SPEED_MPS = 30;
// A roundabout's maneuver is at its entry, but its exit number is needed inside it.
const ROUNDABOUT_DISPLAY_M = 50;
const NO_MANEUVER = { maneuver: null, thenManeuver: null };

function findBannerIndex(course, progressM) {
  const index = findManeuverIndex(course, progressM);
  const previousManeuver = course.maneuvers[index - 1];
  if (previousManeuver?.type !== 'roundabout') return index;
  const behindM = progressM - previousManeuver.progressM;
  const aheadM = (course.maneuvers[index]?.progressM ?? course.line.lengthM) - progressM;
  return behindM < Math.min(ROUNDABOUT_DISPLAY_M, aheadM) ? index - 1 : index;
}

function describeManeuvers(route, activeCourse, target) {
  if (!activeCourse || activeCourse.track.isReversing) return NO_MANEUVER;
  const { course, progressM, isRejoin } = activeCourse;
  const index = findBannerIndex(course, progressM);
  const hasPathManeuver = isRejoin && index < course.maneuvers.length;
  if (target && !hasPathManeuver) return NO_MANEUVER;
  const maneuver = course.maneuvers[index] ?? route.arrival;
  return {
    maneuver: { ...maneuver, distanceM: Math.max(0, maneuver.progressM - progressM) },
    thenManeuver: findThenManeuver(course, index, THEN_HINT_SPEED_MPS),
  };
}

function describeRoad(activeCourse) {
  const isOnLine = Boolean(activeCourse?.track.match);
  const span = isOnLine ? findSpan(activeCourse.course, activeCourse.progressM) : {};
  return {
    roadName: span.roadName ?? null,
    roadRef: span.roadRef ?? null,
    speedLimitKph: span.speedLimitKph ?? null,
    isUnmatched: span.isUnmatched ?? false,
  };
}

function omitStart(stops) {
  return stops.filter((stop) => stop.kind !== 'start');
}

function describeRemainder(state, route, entry) {
  const pendingStops = getStopsByStatus(state, route, 'pending');
  const waypoints = pendingStops.filter((stop) => stop.kind === 'waypoint');
  const stop = pendingStops[0];
  const { distanceM, durationS } = measureRemaining(route, entry, route.line.lengthM);
  return {
    remainingDistanceM: distanceM,
    remainingDurationS: durationS,
    remainingDwellS: sumValues(waypoints, (waypoint) => waypoint.dwellS),
    remainingStopCount: omitStart(pendingStops).length,
    nextStop: stop ? { ...stop, ...measureRemaining(route, entry, stop.progressM) } : null,
  };
}

function findCurrentLeg({ stops }, progressM) {
  const nextIndex = findFirstIndex(stops, (stop) => stop.progressM > progressM);
  const endIndex = Math.min(nextIndex, stops.length - 1);
  return { startM: stops[endIndex - 1].progressM, endM: stops[endIndex].progressM };
}

function describeJoinOffer(state, route) {
  const match = findJoinMatch(state, route);
  if (!match) return null;
  const skippedStops = omitStart(getSkippableStops(state, route, match.progressM));
  return { progressM: match.progressM, distanceM: match.offsetM, skippedStops };
}

function describeQuestion(state, route) {
  if (!state.question) return null;
  return { kind: state.question, stops: omitStart(getQuestionStops(state, route)) };
}

/** Everything that the phone and the car display show of `state` on the prepared `route`. */
export function summarizeGuidance(state, route) {
  const activeCourse = getActiveCourse(state, route);
  const entry = measureRouteEntry(state, route, activeCourse);
  const target = describeTarget(state, route, entry);
  return {
    phase: state.phase,
    routeVersion: state.routeVersion,
    progressM: state.progressM,
    position: getDisplayPosition(state, activeCourse),
    isGpsLost: state.isGpsLost,
    isWrongDirection: state.isWrongDirection,
    target,
    rejoinStatus: state.detour ? (state.detour.status ?? 'requested') : null,
    rejoinGeometry: state.detour?.path?.geometry ?? null,
    currentLeg: findCurrentLeg(route, state.progressM),
    destinationSide: state.destinationSide,
    canSkipStop: canSkipStop(state, route),
    undoableStops: getUndoableStops(state, route),
    joinOffer: describeJoinOffer(state, route),
    question: describeQuestion(state, route),
    ...describeManeuvers(route, activeCourse, target),
    ...describeRoad(activeCourse),
    ...describeRemainder(state, route, entry),
  };
}

function listManeuversAfter(maneuvers, progressM, offsetM) {
  return maneuvers
    .filter((maneuver) => maneuver.progressM >= progressM)
    .map((maneuver) => ({ ...maneuver, distanceM: offsetM + maneuver.progressM - progressM }));
}

/** The maneuvers still to drive in `state`, each with its `distanceM` from the car. */
export function listUpcomingManeuvers(state, route) {
  const activeCourse = getActiveCourse(state, route);
  const entry = measureRouteEntry(state, route, activeCourse);
  const plannedManeuvers = [...route.maneuvers, route.arrival];
  const maneuvers = listManeuversAfter(plannedManeuvers, entry.progressM, entry.distanceM);
  if (!activeCourse?.isRejoin) return maneuvers;
  const { course, progressM } = activeCourse;
  return [...listManeuversAfter(course.maneuvers, progressM, 0), ...maneuvers];
}

/** The announced stops of `route`, each with its `status` in `state`. */
export function listStops(state, route) {
  return route.stops.map((stop, index) => ({ ...stop, status: state.stopStatuses[index] }));
}
