/** An audio service that records the names of `chimes` and the `{ text, priority }` of `utterances`. */
export function createFakeAudio() {
  const chimes = [];
  const utterances = [];
  return {
    chimes,
    utterances,
    playChime(name) {
      chimes.push(name);
    },
    speak(text, { priority }) {
      utterances.push({ text, priority });
    },
    cancelTopic() {},
    stop() {},
  };
}
