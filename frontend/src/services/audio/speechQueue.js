// Most urgent first. `route` is a turn that is still far off, or a notice such as a reached stop.
const PRIORITIES = ['turn', 'hazard', 'offRoute', 'route', 'group'];
// A distance in a sentence is wrong once the sentence has waited this long.
const MAX_WAIT_MS = 15_000;

export function isMoreUrgent(utterance, other) {
  return PRIORITIES.indexOf(utterance.priority) < PRIORITIES.indexOf(other.priority);
}

/** Holds `{ text, priority, topic, createdAtMs }` utterances, most urgent first. */
export function createSpeechQueue() {
  let utterances = [];
  return {
    add(utterance) {
      const index = utterances.findIndex((other) => isMoreUrgent(utterance, other));
      utterances.splice(index === -1 ? utterances.length : index, 0, utterance);
    },
    removeTopic(topic) {
      utterances = utterances.filter((utterance) => utterance.topic !== topic);
    },
    takeNext(nowMs) {
      utterances = utterances.filter((utterance) => nowMs - utterance.createdAtMs <= MAX_WAIT_MS);
      return utterances.shift() ?? null;
    },
    clear() {
      utterances = [];
    },
  };
}
