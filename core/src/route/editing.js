// A plan is `{ mode, stops, legs, ...options }`. Each function returns a new plan in which the legs
// that the edit touches are null; the router computes those and keeps the rest.
import { decodeLine } from '../geometry/line.js';
import { projectOntoLine } from '../geometry/projection.js';
import { isRoundTrip } from './roundTrip.js';
import { splitLeg } from './splitLeg.js';
import { completeStops, getAnnouncedStops, getStopMarker } from './stops.js';

// Beside a changed stop, only this much of an imported or added road is routed again.
const REROUTED_LENGTH_M = 2000;

function getLegKey(stops, legIndex) {
  return JSON.stringify(
    stops.slice(legIndex, legIndex + 2).map((stop) => [stop.id, getStopMarker(stop)]),
  );
}

function findStopIndex(plan, stopId) {
  return plan.stops.findIndex((stop) => stop.id === stopId);
}

function isStartAndFinish(plan, stopId) {
  return isRoundTrip(plan) && plan.stops[0].id === stopId;
}

function replaceItems(items, index, removedCount, newItems) {
  return [...items.slice(0, index), ...newItems, ...items.slice(index + removedCount)];
}

function replaceStops(plan, newStops) {
  const legsByKey = new Map(plan.legs.map((leg, index) => [getLegKey(plan.stops, index), leg]));
  const legs = newStops
    .slice(1)
    .map((_stop, index) => legsByKey.get(getLegKey(newStops, index)) ?? null);
  return { ...plan, stops: completeStops(newStops), legs };
}

function insertShapingPoint(plan, legIndex, offsetM) {
  const { point, legs } = splitLeg(plan.legs[legIndex], offsetM);
  return {
    ...plan,
    stops: completeStops(
      replaceItems(plan.stops, legIndex + 1, 0, [{ ...point, isShapingPoint: true }]),
    ),
    legs: replaceItems(plan.legs, legIndex, 1, legs),
  };
}

function getFixedLengthM(leg) {
  return leg?.isFixed ? decodeLine(leg.geometry).lengthM : 0;
}

/** Adds shaping points on the long fixed legs beside a stop, so that changing it keeps their roads. */
function protectFixedLegs(plan, stopId) {
  const index = findStopIndex(plan, stopId);
  let result = plan;
  if (getFixedLengthM(plan.legs[index]) > 2 * REROUTED_LENGTH_M) {
    result = insertShapingPoint(result, index, REROUTED_LENGTH_M);
  }
  const previousLengthM = getFixedLengthM(plan.legs[index - 1]);
  if (previousLengthM > 2 * REROUTED_LENGTH_M) {
    result = insertShapingPoint(result, index - 1, previousLengthM - REROUTED_LENGTH_M);
  }
  return result;
}

function findNearestLeg(plan, point) {
  let nearest = null;
  plan.legs.forEach((leg, legIndex) => {
    if (!leg) return;
    const { distanceM, progressM } = projectOntoLine(decodeLine(leg.geometry), point);
    if (!nearest || distanceM < nearest.distanceM) {
      nearest = { legIndex, distanceM, offsetM: progressM };
    }
  });
  return nearest;
}

/** Whether every leg of `plan` is computed. */
export function isPlanRouted(plan) {
  return plan.legs.length > 0 && plan.legs.every(Boolean);
}

/** Adds `stop` at the end of `plan`. */
export function appendStop(plan, stop) {
  return replaceStops(plan, [...plan.stops, stop]);
}

/** Adds a silent point where `plan` passes nearest to `point`. The roads stay the same. */
export function addShapingPoint(plan, point) {
  const nearest = findNearestLeg(plan, point);
  return nearest ? insertShapingPoint(plan, nearest.legIndex, nearest.offsetM) : plan;
}

/** Adds `stop` to the leg of `plan` that passes nearest to it. */
export function insertStop(plan, stop) {
  const { legIndex, offsetM } = findNearestLeg(plan, stop) ?? { legIndex: plan.legs.length - 1 };
  if (!plan.legs[legIndex]?.isFixed) {
    return replaceStops(plan, replaceItems(plan.stops, legIndex + 1, 0, [stop]));
  }
  const splitPlan = insertShapingPoint(plan, legIndex, offsetM);
  const stopId = splitPlan.stops[legIndex + 1].id;
  return updateStop(moveStop(splitPlan, stopId, stop), stopId, { ...stop, isShapingPoint: false });
}

/**
 * Changes fields of the stop `stopId`. Its legs are kept unless `changes` moves its marker.
 * The finish of a round trip takes the name and the marker of its start.
 */
export function updateStop(plan, stopId, changes) {
  const stops = plan.stops.map((stop) => (stop.id === stopId ? { ...stop, ...changes } : stop));
  if (!isStartAndFinish(plan, stopId)) return replaceStops(plan, stops);
  const { name, lat, lon, markerLat, markerLon } = stops[0];
  const finish = { ...stops.at(-1), name, lat, lon, markerLat, markerLon };
  return replaceStops(plan, [...stops.slice(0, -1), finish]);
}

/** Moves the stop `stopId` of `plan` to the point (`lat`, `lon`). */
export function moveStop(plan, stopId, { lat, lon }) {
  let protectedPlan = protectFixedLegs(plan, stopId);
  if (isStartAndFinish(plan, stopId)) {
    protectedPlan = protectFixedLegs(protectedPlan, plan.stops.at(-1).id);
  }
  return updateStop(protectedPlan, stopId, {
    lat,
    lon,
    markerLat: lat,
    markerLon: lon,
  });
}

function excludeStop(plan, stopId) {
  const protectedPlan = protectFixedLegs(plan, stopId);
  const stops = protectedPlan.stops.filter((stop) => stop.id !== stopId);
  const announcedStops = getAnnouncedStops(stops);
  return replaceStops(
    protectedPlan,
    stops.slice(stops.indexOf(announcedStops[0]), stops.indexOf(announcedStops.at(-1)) + 1),
  );
}

/** Replaces the finish of `plan`, an edited round trip, if it no longer matches the start. */
function restoreRoundTrip(plan) {
  if (isRoundTrip(plan)) return plan;
  const oneWayPlan = excludeStop(plan, plan.stops.at(-1).id);
  return oneWayPlan.stops.length > 1 ? returnToStart(oneWayPlan) : oneWayPlan;
}

/**
 * Removes the stop `stopId`. An end of `plan` takes the shaping points that lead to it along.
 * A round trip stays one, unless `stopId` is its finish or only one stop remains.
 */
export function removeStop(plan, stopId) {
  const editedPlan = excludeStop(plan, stopId);
  const isFinish = plan.stops.at(-1)?.id === stopId;
  return isRoundTrip(plan) && !isFinish ? restoreRoundTrip(editedPlan) : editedPlan;
}

/**
 * Moves an announced stop of `plan` from `fromIndex` to `toIndex` among the announced stops.
 * Shaping points survive only between two stops that remain consecutive. A round trip stays one.
 */
export function reorderStops(plan, fromIndex, toIndex) {
  const oldOrder = getAnnouncedStops(plan.stops);
  const newOrder = replaceItems(replaceItems(oldOrder, fromIndex, 1, []), toIndex, 0, [
    oldOrder[fromIndex],
  ]);
  const stops = newOrder.flatMap((stop, index) => {
    const nextStop = newOrder[index + 1];
    const isPairUnchanged = nextStop && oldOrder[oldOrder.indexOf(stop) + 1] === nextStop;
    return isPairUnchanged ? plan.stops.slice(stop.order, nextStop.order) : [stop];
  });
  const editedPlan = replaceStops(plan, stops);
  return isRoundTrip(plan) ? restoreRoundTrip(editedPlan) : editedPlan;
}

/** Visits the stops of `plan` in the opposite order. Every leg is routed again, for one-way roads. */
export function reversePlan(plan) {
  const { stops } = plan;
  // A round trip keeps its ends, because only its start holds the notes and the purpose.
  const newStops = isRoundTrip(plan)
    ? [stops[0], ...stops.slice(1, -1).reverse(), stops.at(-1)]
    : [...stops].reverse();
  return replaceStops({ ...plan, legs: [] }, newStops);
}

/** Makes `plan` finish at its first stop. */
export function returnToStart(plan) {
  const [start] = plan.stops;
  return appendStop(plan, { name: start.name, ...getStopMarker(start) });
}

/** Applies a new mode or options (`changes`). Fixed legs are kept unless `includesFixedLegs`. */
export function changeRouting(plan, changes, { includesFixedLegs = false } = {}) {
  const legs = plan.legs.map((leg) => (leg?.isFixed && !includesFixedLegs ? leg : null));
  return { ...plan, ...changes, legs };
}

/** The stop of `plan` from which `appendDraft` continues, or undefined for an empty plan. */
export function getAppendOrigin(plan) {
  return plan.stops.at(isRoundTrip(plan) ? -2 : -1);
}

/** Adds the whole of `draft` to the end of `plan`, or before the finish of a round trip. */
export function appendDraft(plan, draft) {
  if (isRoundTrip(plan)) {
    return returnToStart(appendDraft(replaceStops(plan, plan.stops.slice(0, -1)), draft));
  }
  const connectorLegs = plan.stops.length > 0 ? [null] : [];
  return {
    ...plan,
    stops: completeStops([...plan.stops, ...draft.stops]),
    legs: [...plan.legs, ...connectorLegs, ...draft.legs],
  };
}
