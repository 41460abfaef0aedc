/** The entries of `effects` that have `type`, and `kind` if it is given. */
export function filterByType(effects, type, kind) {
  return effects.filter((effect) => effect.type === type && (!kind || effect.kind === kind));
}

/** The names of the stops that `effects` reach, in order. */
export function getReachedStopNames(effects) {
  return filterByType(effects, 'stopReached').map((effect) => effect.stop.name);
}
