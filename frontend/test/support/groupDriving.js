import { createPoint } from '@cavalcade/core/test/support/drafts';
import { selectConnectionStatus } from '../../src/store/live';

/** Lets the tests of the enclosing file move `Date.now()` forward while timers stay real. */
export function setUpDeviceClock() {
  const getSystemNowMs = Date.now;
  let offsetMs = 0;
  beforeEach(() => {
    offsetMs = 0;
    Date.now = () => getSystemNowMs() + offsetMs;
  });
  afterEach(() => {
    Date.now = getSystemNowMs;
  });
  return {
    advanceBy(durationMs) {
      offsetMs += durationMs;
    },
  };
}

/** Delivers a northbound fix `northM` along the first road of the test route. */
export function emitFix(services, northM, { speedMps = 20 } = {}) {
  const fix = { ...createPoint(0, northM), speedMps, headingDeg: 1, accuracyM: 5 };
  services.location.emitLocations([{ ...fix, timestampMs: Date.now() }]);
}

/** Resolves once `selector` yields a truthy value. */
export function waitForState({ store }, selector) {
  return new Promise((resolve) => {
    const unsubscribe = store.subscribe(checkState);
    function checkState() {
      if (!selector(store.getState())) return;
      unsubscribe();
      resolve();
    }
    checkState();
  });
}

export function waitForConnectionStatus(services, status) {
  return waitForState(services, (state) => selectConnectionStatus(state) === status);
}

/** Starts guidance on `drive`, waits for the snapshot, and joins the route at `northM`. */
export async function startDriving(services, { northM, speedMps, ...options }) {
  await services.guidance.start({ entry: { type: 'here' }, ...options });
  await waitForConnectionStatus(services, 'connected');
  emitFix(services, northM, { speedMps });
}

/** What the app has said with `priority`, 'hazard' or 'group'. */
export function listSpeech(services, priority) {
  return services.audio.utterances
    .filter((utterance) => utterance.priority === priority)
    .map((utterance) => utterance.text);
}
