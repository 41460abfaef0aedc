import { accumulateCounts } from './offsets.js';

// A turn restriction is a sequence of arcs that must not be driven in full. The sequences compile
// to an Aho-Corasick automaton. A search state is normally just the current arc; part-way through
// a sequence of three or more arcs it is a prefix state, numbered after the arcs.

export const FORBIDDEN_STATE = -1;

/** Every prefix of `sequences` by its key, with the arcs that extend it. */
function collectPrefixes(sequences) {
  const prefixesByKey = new Map();
  for (const sequence of sequences) {
    for (let length = 1; length <= sequence.length; length++) {
      const arcs = sequence.slice(0, length);
      const prefix = prefixesByKey.get(arcs.join()) ?? { arcs, nextArcs: [], isForbidden: false };
      if (length === sequence.length) prefix.isForbidden = true;
      else prefix.nextArcs.push(sequence[length]);
      prefixesByKey.set(arcs.join(), prefix);
    }
  }
  return prefixesByKey;
}

/** The prefixes that `arcs` ends with, longest first. */
function findSuffixMatches(prefixesByKey, arcs) {
  return arcs.map((_, index) => prefixesByKey.get(arcs.slice(index).join())).filter(Boolean);
}

function listTransitions(prefixesByKey, prefix) {
  const nextArcs = findSuffixMatches(prefixesByKey, prefix.arcs).flatMap((match) => match.nextArcs);
  return [...new Set(nextArcs)].map((arc) => {
    const matches = findSuffixMatches(prefixesByKey, [...prefix.arcs, arc]);
    const isForbidden = matches.some((match) => match.isForbidden);
    return {
      state: prefix.state,
      arc,
      nextState: isForbidden ? FORBIDDEN_STATE : matches[0].state,
    };
  });
}

/** The graph sections that forbid each arc sequence of `sequences` among `arcCount` arcs. */
export function compileRestrictions(sequences, arcCount) {
  const prefixesByKey = collectPrefixes(sequences);
  const prefixes = [...prefixesByKey.values()].filter((prefix) => !prefix.isForbidden);
  const prefixArcs = [];
  for (const prefix of prefixes) {
    prefix.state = prefix.arcs.length === 1 ? prefix.arcs[0] : arcCount + prefixArcs.length;
    if (prefix.arcs.length > 1) prefixArcs.push(prefix.arcs.at(-1));
  }
  const transitions = prefixes
    .flatMap((prefix) => listTransitions(prefixesByKey, prefix))
    .sort((left, right) => left.state - right.state);
  const transitionCounts = new Uint32Array(arcCount + prefixArcs.length);
  for (const { state } of transitions) transitionCounts[state]++;
  return {
    restrictionOffsets: accumulateCounts(sequences.map((sequence) => sequence.length)),
    restrictedArcs: sequences.flat(),
    stateTransitionOffsets: accumulateCounts(transitionCounts),
    transitionArcs: transitions.map((transition) => transition.arc),
    transitionStates: transitions.map((transition) => transition.nextState),
    prefixArcs,
  };
}

/** The forbidden arc sequences of `graph`. */
export function listRestrictions({ restrictionOffsets, restrictedArcs }) {
  return Array.from(restrictionOffsets.subarray(1), (endIndex, index) =>
    Array.from(restrictedArcs.subarray(restrictionOffsets[index], endIndex)),
  );
}

/** The number of search states of `graph`. */
export function countStates(graph) {
  return graph.arcCount + graph.prefixArcs.length;
}

/** The arc that a car in `state` is on. */
export function getStateArc(graph, state) {
  return state < graph.arcCount ? state : graph.prefixArcs[state - graph.arcCount];
}

/** The state after turning from `state` onto `arc`, or FORBIDDEN_STATE. */
export function getNextState(graph, state, arc) {
  const endIndex = graph.stateTransitionOffsets[state + 1];
  for (let index = graph.stateTransitionOffsets[state]; index < endIndex; index++) {
    if (graph.transitionArcs[index] === arc) return graph.transitionStates[index];
  }
  return arc;
}

/** Whether any turn restriction applies to a car in `state`. */
export function hasRestrictions(graph, state) {
  return graph.stateTransitionOffsets[state + 1] > graph.stateTransitionOffsets[state];
}

/** Whether driving `arcs` in order breaks no turn restriction. */
export function isSequenceAllowed(graph, arcs) {
  let state = arcs[0];
  for (let index = 1; index < arcs.length && state !== FORBIDDEN_STATE; index++) {
    state = getNextState(graph, state, arcs[index]);
  }
  return state !== FORBIDDEN_STATE;
}
