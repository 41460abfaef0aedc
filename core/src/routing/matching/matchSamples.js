import { reversePosition } from '../../graph/arcs.js';
import { findPaths } from '../search.js';

// Costs are in meters of driving.
const OFF_ROAD_LENGTH_WEIGHT = 2;
const PLAUSIBLE_U_TURN_COST_M = 25;
// The remaining costs are multiples of the search radius.
const OFF_ROAD_SAMPLE_RADII = 2;
const ROAD_SWITCH_RADII = 4;
const U_TURN_RADII = 4;
const BEAM_RADII = 8;

function findCheapestState(states) {
  return states.reduce((cheapest, state) => (state.cost < cheapest.cost ? state : cheapest));
}

// `position.state` is the search's own, and carries a turn restriction on to the next sample.
function createSource({ arc, offsetM, state = arc }, cost, previous) {
  return { arc, offsetM, state, cost, previous };
}

/** Each state within the beam of the cheapest continues ahead, or after a U-turn. */
function listSources({ graph, radiusM }, roadStates) {
  const costLimit = findCheapestState(roadStates).cost + BEAM_RADII * radiusM;
  const sources = [];
  for (const state of roadStates) {
    const { position, cost, sample } = state;
    const uTurnCost = sample.isTurnaround ? PLAUSIBLE_U_TURN_COST_M : U_TURN_RADII * radiusM;
    sources.push(createSource(position, cost, state));
    sources.push(createSource(reversePosition(graph, position), cost + uTurnCost, state));
  }
  return sources.filter((source) => source.cost <= costLimit);
}

/** For each of `candidates`, the cheapest transition along roads from `roadStates`, or null. */
function findRoadTransitions(matcher, roadStates, candidates, maxCost) {
  const { graph, costModel, radiusM } = matcher;
  if (roadStates.length === 0) return [];
  const sources = listSources(matcher, roadStates);
  const query = {
    sources,
    targets: candidates,
    costModel,
    maxCost,
    costMargin: BEAM_RADII * radiusM,
  };
  return findPaths(graph, query).map((result, index) => {
    if (!result) return null;
    const { cost, path, state, sourceIndex } = result;
    const { arc, offsetM } = candidates[index];
    return {
      cost,
      path,
      previous: sources[sourceIndex].previous,
      position: { arc, offsetM, state },
    };
  });
}

/** A sample that falls slightly behind the previous one is noise: the position is held. */
function findHoldTransition({ radiusM, offsetWeight }, roadStates, { arc, offsetM }) {
  const previous = roadStates.find(
    ({ position }) =>
      position.arc === arc && position.offsetM > offsetM && position.offsetM <= offsetM + radiusM,
  );
  if (!previous) return null;
  const { position } = previous;
  const cost = previous.cost + (position.offsetM - offsetM) * offsetWeight;
  const path = { arcs: [arc], startOffsetM: position.offsetM, endOffsetM: position.offsetM };
  return { cost, path, previous, position };
}

function createOffRoadState({ radiusM }, { roadStates, offRoadState }, sample) {
  const switchCost = ROAD_SWITCH_RADII * radiusM;
  const { cost, previous } = findCheapestState([
    { cost: offRoadState.cost, previous: offRoadState },
    ...roadStates.map((state) => ({ cost: state.cost + switchCost, previous: state })),
  ]);
  const stepCost = sample.stepM * OFF_ROAD_LENGTH_WEIGHT + OFF_ROAD_SAMPLE_RADII * radiusM;
  return { sample, position: null, path: null, cost: cost + stepCost, previous };
}

function createRoadStates(matcher, { roadStates, offRoadState }, sample) {
  const entryCost = ROAD_SWITCH_RADII * matcher.radiusM + sample.stepM * OFF_ROAD_LENGTH_WEIGHT;
  const entry = { cost: offRoadState.cost + entryCost, path: null, previous: offRoadState };
  const candidates = matcher.findCandidates(sample.point);
  const roadTransitions = findRoadTransitions(matcher, roadStates, candidates, entry.cost);
  return candidates.map((candidate, index) => {
    const hold = findHoldTransition(matcher, roadStates, candidate);
    const transitions = [roadTransitions[index], hold, entry].filter(Boolean);
    const { cost, path, previous, position = candidate } = findCheapestState(transitions);
    return {
      sample,
      position,
      path,
      cost: cost + candidate.distanceM * matcher.offsetWeight,
      previous,
    };
  });
}

function createFirstColumn(matcher, sample) {
  const createState = (position, cost) => ({ sample, position, path: null, cost, previous: null });
  return {
    roadStates: matcher
      .findCandidates(sample.point)
      .map((candidate) => createState(candidate, candidate.distanceM * matcher.offsetWeight)),
    offRoadState: createState(null, OFF_ROAD_SAMPLE_RADII * matcher.radiusM),
  };
}

/**
 * Places each of `samples` on a road or off the roads, at the least total cost (Viterbi).
 * Returns `{ sample, position, path }` for each: `position` is null off the roads, and `path` leads
 * from the previous position or is null.
 */
export function matchSamples(matcher, samples) {
  let column = createFirstColumn(matcher, samples[0]);
  for (const sample of samples.slice(1)) {
    column = {
      roadStates: createRoadStates(matcher, column, sample),
      offRoadState: createOffRoadState(matcher, column, sample),
    };
  }
  const matches = [];
  const lastState = findCheapestState([...column.roadStates, column.offRoadState]);
  for (let state = lastState; state; state = state.previous) matches.push(state);
  return matches.reverse();
}
