import { planDirections } from '../../src/routing/directions.js';

/** Plans through the points of an ASCII `network` whose letters are in `stopNames`. */
export function planThrough({ graph, points }, stopNames, options = {}) {
  const stops = [...stopNames].map((name) => ({ ...points[name], name }));
  return planDirections(graph, { mode: 'balanced', stops, ...options });
}

/** The names of the roads that `draft` uses, in order. */
export function listRoadNames(draft) {
  const names = draft.spans.map((span) => span.roadName);
  return names.filter((name, index) => name !== names[index - 1]);
}

/** The maneuvers of `draft` between departure and arrival. */
export function listTurns(draft) {
  return draft.maneuvers.slice(1, -1);
}

/** `ways` for `buildGraphFromAscii`, each named by its own letters unless it has a name. */
export function nameWays(ways) {
  return Object.fromEntries(Object.entries(ways).map(([name, tags]) => [name, { name, ...tags }]));
}
