import { estimateCarLocation } from './carPositions.js';
import { countArrivedCars, findRegroupStop, hasDepartedStop } from './regroup.js';
import { getVisibleReports } from './reports.js';
import { sortByProgress } from './roadOrder.js';
import { detectSplit } from './split.js';
import { findStoppedCars, isCarAtStop } from './stoppedCars.js';

const NEAR_VIEWER_DISTANCE_M = 200;

function listCars(state, viewer, nowMs) {
  const cars = [];
  for (const participant of state.participants.values()) {
    const position = state.positions.get(participant.participantId);
    const isSelf = participant.participantId === state.selfId;
    if (isSelf && viewer) {
      const { lat, lon, progressM, isSharing } = viewer;
      cars.push({ ...participant, lat, lon, progressM, isSelf, isSharing, hasLeft: false });
    } else if (position) {
      const location = estimateCarLocation(position, state.route.line, nowMs);
      cars.push({ ...participant, ...location, isSelf, isSharing: true });
    }
  }
  return cars;
}

/** Adds `gapM` and `isAhead`. Without a location of the viewer, `gapM` is null. */
function relateToViewer(sortedCars) {
  const selfIndex = sortedCars.findIndex((car) => car.isSelf);
  const ownCar = sortedCars[selfIndex];
  return sortedCars.map((car, index) => ({
    ...car,
    isAhead: !ownCar || index < selfIndex,
    gapM: ownCar ? Math.abs(car.progressM - ownCar.progressM) : null,
  }));
}

function attachParkedStop(car, stops) {
  const stop = car.isStopped ? stops.find((candidate) => isCarAtStop(car, candidate)) : null;
  return { ...car, parkedStop: stop ?? null };
}

// When roadworks hold up the whole group, the cars around the viewer need no alert.
function isNearViewer(car) {
  return car.gapM !== null && car.gapM <= NEAR_VIEWER_DISTANCE_M && !car.isOffRoute;
}

function describeRegroup(state, viewer, cars) {
  const { stops } = state.route;
  const stop = stops.find(({ id }) => id === state.regroupStopId);
  if (!stop || (viewer && hasDepartedStop(viewer.progressM, stop))) return null;
  const sharingCars = cars.filter((car) => car.isSharing);
  return {
    stop,
    arrivedCount: countArrivedCars(sharingCars, stop),
    carCount: sharingCars.length,
  };
}

/**
 * Everything that the app shows of the group `state` at the server time `nowMs`. `viewer` is
 * `{ lat, lon, progressM, speedMps, isSharing }`, or null without a fix. `previousView`, the last
 * result, gives the order and the split hysteresis. `cars` is in road order, with the viewer.
 */
export function buildGroupView(state, { viewer, nowMs, previousView }) {
  const { stops } = state.route;
  const previousIds = previousView?.cars.map((car) => car.participantId);
  const sortedCars = sortByProgress(listCars(state, viewer, nowMs), previousIds);
  const cars = relateToViewer(sortedCars).map((car) => attachParkedStop(car, stops));
  return {
    self: state.participants.get(state.selfId) ?? null,
    cars,
    leftParticipants: [...state.participants.values()].filter(
      ({ participantId, hasLeft }) => hasLeft && participantId !== state.selfId,
    ),
    reports: viewer ? getVisibleReports([...state.reports.values()], viewer, nowMs) : [],
    split: detectSplit(cars, Boolean(previousView?.split)),
    stoppedCars: findStoppedCars(cars, stops).filter((car) => !isNearViewer(car)),
    regroup: describeRegroup(state, viewer, cars),
    nextRegroupStop: findRegroupStop(stops, cars[0]?.progressM ?? 0),
  };
}
