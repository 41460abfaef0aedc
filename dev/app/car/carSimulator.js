import { startCarDisplay } from '@cavalcade/frontend/src/car/carDisplay';

const DISCONNECTED = { host: null, view: null };

/** A head unit that only keeps what the adapter would be given. `CarPanel` draws it. */
export function createCarSimulator(services) {
  const listeners = new Set();
  let state = DISCONNECTED;
  let stopCarDisplay = null;

  function updateState(changes) {
    state = { ...state, ...changes };
    // A view can change while the phone's screen renders, when React accepts no updates.
    queueMicrotask(() => listeners.forEach((listener) => listener()));
  }

  function createHeadUnit(host) {
    return {
      showView: (view) => updateState({ host, view }),
      close: () => updateState(DISCONNECTED),
    };
  }

  return {
    connect() {
      stopCarDisplay = startCarDisplay(services, createHeadUnit);
    },
    disconnect: () => stopCarDisplay(),
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
