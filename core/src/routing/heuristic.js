import FlatQueue from 'flatqueue';
import {
  getArcLengthM,
  getArcTail,
  getNodeArcs,
  isArcDrivable,
  reverseArc,
} from '../graph/arcs.js';
import { LANDMARK_COUNT, MOTORWAY_TIME_FACTOR } from '../graph/landmarks.js';
import { isOpenMainRoad } from './costModel.js';

const MAX_PENALTY_ARC_COUNT = 2000;

/**
 * Returns `getLandmarkBound(node)`, a lower bound of the cost between `node` and `targets` in
 * either direction, without penalties. It follows from the triangle inequality with the landmarks.
 */
function createLandmarkBound(graph, { landmarkCosts, landmarkScale }, targets) {
  const lowCosts = new Float64Array(LANDMARK_COUNT).fill(Infinity);
  const highCosts = new Float64Array(LANDMARK_COUNT);
  for (const target of targets) {
    const startIndex = getArcTail(graph, target.arc) * LANDMARK_COUNT;
    for (let landmark = 0; landmark < LANDMARK_COUNT; landmark++) {
      lowCosts[landmark] = Math.min(lowCosts[landmark], landmarkCosts[startIndex + landmark]);
      highCosts[landmark] = Math.max(highCosts[landmark], landmarkCosts[startIndex + landmark]);
    }
  }

  return function getLandmarkBound(node) {
    const startIndex = node * LANDMARK_COUNT;
    let bound = 0;
    for (let landmark = 0; landmark < LANDMARK_COUNT; landmark++) {
      const cost = landmarkCosts[startIndex + landmark];
      // Two infinite costs give NaN, which fails both comparisons.
      if (lowCosts[landmark] - cost > bound) bound = lowCosts[landmark] - cost;
      if (cost - highCosts[landmark] > bound) bound = cost - highCosts[landmark];
    }
    return bound * landmarkScale;
  };
}

/** Returns a function of a node: a lower bound of the driving time between it and `targets`. */
export function createDurationBound(graph, targets) {
  const landmarkScale = 1 / MOTORWAY_TIME_FACTOR;
  return createLandmarkBound(
    graph,
    { landmarkCosts: graph.landmarkDurationsS, landmarkScale },
    targets,
  );
}

/**
 * A lower bound of the penalties for avoided roads, from a backward search as far as the first main
 * road. Without it, a search for a stop behind gravel would first try every paved detour.
 */
function createPenaltyBound(graph, costModel, targets) {
  const { getArcPenalty, getEntryPenalty } = costModel;
  const penaltiesByArc = new Map();
  const queue = new FlatQueue();
  function addPredecessors(arc, penalty) {
    for (const outgoingArc of getNodeArcs(graph, getArcTail(graph, arc))) {
      const predecessor = reverseArc(outgoingArc);
      if (penaltiesByArc.has(predecessor) || !isArcDrivable(graph, predecessor)) continue;
      queue.push(predecessor, penalty + getEntryPenalty(predecessor, arc));
    }
  }

  for (const { arc, offsetM } of targets) {
    addPredecessors(arc, (getArcPenalty(arc) * offsetM) / getArcLengthM(graph, arc));
  }
  let outerPenalty = 0;
  while (queue.length > 0 && penaltiesByArc.size < MAX_PENALTY_ARC_COUNT) {
    outerPenalty = queue.peekValue();
    const arc = queue.pop();
    if (penaltiesByArc.has(arc)) continue;
    if (isOpenMainRoad(graph, costModel, arc)) break;
    penaltiesByArc.set(arc, outerPenalty);
    addPredecessors(arc, outerPenalty + getArcPenalty(arc));
  }
  return (arc) => (outerPenalty === 0 ? 0 : (penaltiesByArc.get(arc) ?? outerPenalty));
}

/**
 * Returns `estimateCost(arc)`, a lower bound of the cost from the end of `arc` onto the arc of any
 * of `targets`. It is Infinity across unconnected road networks, and 0 without landmarks.
 */
export function createHeuristic(graph, costModel, targets) {
  if (!costModel.landmarkCosts?.length) return () => 0;
  const getLandmarkBound = createLandmarkBound(graph, costModel, targets);
  const getPenaltyBound = createPenaltyBound(graph, costModel, targets);
  return (arc) => getLandmarkBound(graph.arcHeads[arc]) + getPenaltyBound(arc);
}
