import { getArcLengthM, reverseArc } from '../graph/arcs.js';
import { getTurnDurationS } from './costModel.js';

// A path is `{ arcs, startOffsetM, endOffsetM }`. The offsets are along its first and last arc.

/** The driven part of each arc of `path`: `{ arc, startM, endM, durationS }`. */
export function listPathSteps(graph, { arcs, startOffsetM, endOffsetM }) {
  // A turn at the stop itself counts for neither leg, however the two were computed.
  const firstTurnIndex = startOffsetM === getArcLengthM(graph, arcs[0]) ? 2 : 1;
  return arcs.map((arc, index) => {
    const lengthM = getArcLengthM(graph, arc);
    const startM = index === 0 ? startOffsetM : 0;
    const endM = index === arcs.length - 1 ? endOffsetM : lengthM;
    const turnS = index < firstTurnIndex ? 0 : getTurnDurationS(graph, arcs[index - 1], arc);
    const durationS = turnS + (graph.arcDurationsS[arc] * (endM - startM)) / lengthM;
    return { arc, startM, endM, durationS };
  });
}

/** The sum of `getValue(step)` over the steps of all `paths`. */
export function sumPathSteps(graph, paths, getValue) {
  let sum = 0;
  for (const path of paths) {
    for (const step of listPathSteps(graph, path)) sum += getValue(step);
  }
  return sum;
}

/**
 * The arcs of the consecutive `paths`, and for each path the index of its first arc among them.
 * An arc on which one path ends and the next continues is listed once.
 */
export function joinPaths(paths) {
  const arcs = [];
  const firstIndexes = paths.map((path) => {
    if (path.arcs[0] === arcs.at(-1)) arcs.pop();
    const firstIndex = arcs.length;
    for (const arc of path.arcs) arcs.push(arc);
    return firstIndex;
  });
  return { arcs, firstIndexes };
}

/** `path` without a first or last arc that it only touches at a node. */
export function trimUndrivenArcs(graph, path) {
  const trimmed = { ...path };
  if (trimmed.arcs.length > 1 && path.startOffsetM === getArcLengthM(graph, path.arcs[0])) {
    trimmed.arcs = trimmed.arcs.slice(1);
    trimmed.startOffsetM = 0;
  }
  if (trimmed.arcs.length > 1 && path.endOffsetM === 0) {
    trimmed.arcs = trimmed.arcs.slice(0, -1);
    trimmed.endOffsetM = getArcLengthM(graph, trimmed.arcs.at(-1));
  }
  return trimmed;
}

/** `path` in the opposite direction. */
export function reversePath(graph, { arcs, startOffsetM, endOffsetM }) {
  return {
    arcs: arcs.map(reverseArc).reverse(),
    startOffsetM: getArcLengthM(graph, arcs.at(-1)) - endOffsetM,
    endOffsetM: getArcLengthM(graph, arcs[0]) - startOffsetM,
  };
}
