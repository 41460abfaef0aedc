/** A location service whose permissions and fixes the test sets. A request for permission is granted. */
export function createFakeLocation(options = {}) {
  let { permission = 'granted', backgroundPermission = 'granted', location = null } = options;
  let isTracking = false;
  let locationsListener = null;

  return {
    getPermission: async () => permission,
    async requestPermission() {
      if (permission === 'undetermined') permission = 'granted';
      return permission;
    },
    getBackgroundPermission: async () => backgroundPermission,
    async requestBackgroundPermission() {
      if (backgroundPermission === 'undetermined') backgroundPermission = 'granted';
      return backgroundPermission;
    },
    getCurrentLocation: async () =>
      permission === 'granted' || permission === 'approximate' ? location : null,
    async startTracking({ onLocations }) {
      isTracking = true;
      locationsListener = onLocations;
    },
    // The listener stays, because a phone can deliver one more batch after tracking has stopped.
    async stopTracking() {
      isTracking = false;
    },

    isTracking: () => isTracking,
    setPermission(value) {
      permission = value;
    },
    setLocation(point) {
      location = point && { timestampMs: Date.now(), ...point };
    },
    emitLocations(fixes) {
      location = fixes.at(-1);
      locationsListener?.(fixes);
    },
  };
}
