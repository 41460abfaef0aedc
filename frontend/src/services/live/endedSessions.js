import { selectAccountId } from '../../store/session';

const TICK_INTERVAL_MS = 1000;

/**
 * Keeps the live session of an ended trip open until the server has its queued reports and has
 * withdrawn its marker. A change of account closes it, so nothing is sent with another's token.
 */
export function createEndedSessions(store) {
  /** `{ session, timer }` by scope id. */
  const entries = new Map();

  function closeSession(scopeId) {
    const entry = entries.get(scopeId);
    if (!entry) return;
    clearInterval(entry.timer);
    entry.session.close();
    entries.delete(scopeId);
  }

  function addSession(session) {
    const accountId = selectAccountId(store.getState());

    function handleTick() {
      const isSameAccount = selectAccountId(store.getState()) === accountId;
      if (isSameAccount && session.hasUnsentData()) session.handleTick();
      else closeSession(session.scopeId);
    }

    session.detach();
    entries.set(session.scopeId, { session, timer: setInterval(handleTick, TICK_INTERVAL_MS) });
  }

  function closeAll() {
    for (const scopeId of entries.keys()) closeSession(scopeId);
  }

  return { addSession, closeSession, closeAll };
}
