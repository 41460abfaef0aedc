import { getArcEdge, getArcTail } from '../graph/arcs.js';
import { LANDMARK_COUNT } from '../graph/landmarks.js';
import { getEntryCost } from './costModel.js';

/** For each landmark, the range of its costs to the nodes from which `targets` are entered. */
function measureTargetRanges(graph, landmarkCosts, targets) {
  const lowCosts = new Float64Array(LANDMARK_COUNT).fill(Infinity);
  const highCosts = new Float64Array(LANDMARK_COUNT);
  for (const target of targets) {
    const startIndex = getArcTail(graph, target.arc) * LANDMARK_COUNT;
    for (let landmark = 0; landmark < LANDMARK_COUNT; landmark++) {
      lowCosts[landmark] = Math.min(lowCosts[landmark], landmarkCosts[startIndex + landmark]);
      highCosts[landmark] = Math.max(highCosts[landmark], landmarkCosts[startIndex + landmark]);
    }
  }
  return { lowCosts, highCosts };
}

/**
 * Returns `estimateCost(arc)`, a lower bound of the cost from the end of `arc` onto the arc of any
 * of `targets`, by the triangle inequality with the landmarks. It is Infinity across unconnected
 * road networks, and 0 on a graph without landmarks.
 */
export function createHeuristic(graph, costModel, targets) {
  const { landmarkCosts, landmarkScale, avoidedFlags } = costModel;
  if (!landmarkCosts?.length) return () => 0;

  const { arcHeads, edgeFlags } = graph;
  const { lowCosts, highCosts } = measureTargetRanges(graph, landmarkCosts, targets);
  let requiredFlags = avoidedFlags;
  for (const target of targets) requiredFlags &= edgeFlags[getArcEdge(target.arc)];

  return function estimateCost(arc) {
    const startIndex = arcHeads[arc] * LANDMARK_COUNT;
    let bound = 0;
    for (let landmark = 0; landmark < LANDMARK_COUNT; landmark++) {
      const cost = landmarkCosts[startIndex + landmark];
      // Two infinite costs give NaN, which fails both comparisons.
      if (lowCosts[landmark] - cost > bound) bound = lowCosts[landmark] - cost;
      if (cost - highCosts[landmark] > bound) bound = cost - highCosts[landmark];
    }
    return bound * landmarkScale + getEntryCost(requiredFlags & ~edgeFlags[getArcEdge(arc)]);
  };
}
