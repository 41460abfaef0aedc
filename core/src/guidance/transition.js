/**
 * A transition is the work in progress of one `updateGuidance` call. Its `state` is a shallow copy:
 * a step assigns top-level fields, and replaces a nested value instead of changing it.
 * `elapsedS` is the time from the previous event to this one, at `timestampMs`.
 */
export function createTransition(state, route, timestampMs) {
  const elapsedS = (timestampMs - state.timestampMs) / 1000;
  return { state: { ...state, timestampMs }, route, elapsedS, effects: [] };
}

/** Adds the effect `type` with `fields` to `transition`, at its current time and progress. */
export function emitEffect({ state, effects }, type, fields) {
  effects.push({ type, timestampMs: state.timestampMs, progressM: state.progressM, ...fields });
}

/** Adds a `prompt` effect of `kind` with `fields` to `transition`. */
export function emitPrompt(transition, kind, fields) {
  transition.state.lastPromptAtMs = transition.state.timestampMs;
  emitEffect(transition, 'prompt', { kind, ...fields });
}

/** Opens the question `kind` in `transition`, unless another one is open. */
export function askQuestion(transition, kind) {
  if (transition.state.question) return;
  transition.state.question = kind;
  emitEffect(transition, 'question', { kind });
}
