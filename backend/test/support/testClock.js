/** A clock that runs with the system clock, at an offset that a test can change. */
export function createTestClock() {
  let offsetMs = 0;
  return {
    getNow: () => new Date(Date.now() + offsetMs),
    setNow(dateTime) {
      offsetMs = new Date(dateTime).getTime() - Date.now();
    },
    advanceBy(durationMs) {
      offsetMs += durationMs;
    },
    reset() {
      offsetMs = 0;
    },
  };
}
