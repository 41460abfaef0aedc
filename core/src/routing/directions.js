import { decodePolyline } from '../geometry/polyline.js';
import { assembleDraft, validateLeg } from '../route/assembleDraft.js';
import { createAnchors } from './anchors.js';
import { createCostModel } from './costModel.js';
import {
  locateLegEnd,
  locateLegStart,
  pinLegEnd,
  pinLegStart,
  releaseShortLegs,
  replaceOverlapManeuvers,
} from './keptLegs.js';
import { buildLegs, removeEndManeuvers } from './legs.js';
import { findScenicPaths } from './scenic/scenicPaths.js';
import { createOutsideRoadDataError, createUnreachableError } from './stopErrors.js';
import { connectAnchors } from './stopSequence.js';

/** Each run of consecutive null `legs`, as the indexes of its first and last stop. */
function listMissingRuns(legs) {
  const runs = [];
  legs.forEach((leg, index) => {
    if (leg) return;
    if (runs.at(-1)?.lastIndex === index) runs.at(-1).lastIndex++;
    else runs.push({ firstIndex: index, lastIndex: index + 1 });
  });
  return runs;
}

function connectRun(graph, request, run, costModel) {
  const anchors = createAnchors(graph, request, run);
  const result = connectAnchors(graph, anchors, costModel);
  if (result.paths || run.isReconnecting) return { ...result, anchors };
  return connectRun(graph, request, { ...run, isReconnecting: true }, costModel);
}

function findRunPaths(graph, request, run) {
  const costModel = createCostModel(graph, request);
  const { anchors, paths, unreachableIndex } = connectRun(graph, request, run, costModel);
  if (!paths) {
    // Of the two unconnected stops, the one on the smaller road network is the one to move.
    const isOriginIsolated =
      anchors[unreachableIndex - 1].component > anchors[unreachableIndex].component;
    const stopIndex = run.firstIndex + unreachableIndex - (isOriginIsolated ? 1 : 0);
    throw createUnreachableError(request.stops, stopIndex);
  }
  if (request.mode !== 'scenic' && request.mode !== 'loop') return paths;
  return findScenicPaths(graph, anchors, costModel, paths, request.ratedRoads);
}

/** Computes the legs of `run` into `legs`, and corrects the maneuvers of the kept legs beside it. */
function fillRun(graph, request, legs, { firstIndex, lastIndex }) {
  for (const index of [firstIndex - 1, lastIndex]) {
    if (legs[index]) validateLeg(legs[index], index, decodePolyline(legs[index].geometry));
  }
  const before = legs[firstIndex - 1] && locateLegEnd(graph, legs[firstIndex - 1]);
  const after = legs[lastIndex] && locateLegStart(graph, legs[lastIndex]);
  const paths = findRunPaths(graph, request, { firstIndex, lastIndex, before, after });
  const newLegs = buildLegs(graph, [before?.overlap, ...paths, after?.overlap].filter(Boolean));
  if (before?.overlap) {
    const keptLeg = legs[firstIndex - 1];
    legs[firstIndex - 1] = replaceOverlapManeuvers(keptLeg, newLegs.shift(), { isAtEnd: true });
  }
  if (after?.overlap) {
    legs[lastIndex] = replaceOverlapManeuvers(legs[lastIndex], newLegs.pop(), { isAtEnd: false });
  }
  legs.splice(firstIndex, newLegs.length, ...newLegs);
  if (before) legs[firstIndex] = pinLegStart(legs[firstIndex], before.point);
  if (after) legs[lastIndex - 1] = pinLegEnd(legs[lastIndex - 1], after.point);
}

/**
 * Plans the draft for `request` (see `directionsRequestSchema`) on `graph`, which is null outside
 * the road data. Non-null `request.legs` keep their roads. `request.ratedRoads` is optional:
 * `{ geometry, ratingAvg }` of roads that the scenic mode prefers.
 */
export function planDirections(graph, request) {
  const legs = releaseShortLegs(request.legs ?? request.stops.slice(1).map(() => null));
  for (const run of listMissingRuns(legs)) {
    if (!graph) throw createOutsideRoadDataError(request.stops, run.firstIndex);
    fillRun(graph, request, legs, run);
  }
  return assembleDraft({ ...request, legs: removeEndManeuvers(legs) });
}
