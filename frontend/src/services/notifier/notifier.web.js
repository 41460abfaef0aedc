/** A closed browser tab cannot notify. A reminder that is set here syncs to the phone and rings there. */
export function createNotifier() {
  return {
    getPermission: async () => 'unsupported',
    registerDevice: async () => 'unsupported',
    schedule: async () => {},
    cancel: async () => {},
    listScheduled: async () => [],
    addOpenListener: () => () => {},
  };
}
