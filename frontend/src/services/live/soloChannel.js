import { applyReports } from '@cavalcade/core/group/groupState';
import { selectIsOnline } from '../../store/connection';

const POLL_INTERVAL_MS = 30_000;

/** The channel of a solo run. It exchanges reports over HTTP and never sends a position. */
export function createSoloChannel({ api, store }, { routeId, updateGroup }) {
  const path = `/routes/${routeId}/reports`;
  let polledAtMs = 0;

  async function pollReports() {
    if (Date.now() - polledAtMs < POLL_INTERVAL_MS) return;
    polledAtMs = Date.now();
    // After a failure the known reports stay, and the next poll tries again.
    const page = await api.get(path).catch(() => null);
    if (page) updateGroup((group) => applyReports(group, page.items));
  }

  function getStatus() {
    return { connectionStatus: selectIsOnline(store.getState()) ? 'connected' : 'reconnecting' };
  }

  return {
    getStatus,
    getServerNowMs: () => Date.now(),
    sendReport: (report) => api.post(path, report),
    handleTick: pollReports,
  };
}
