/** Emits `eventName` on this server's `context.events` once the caller's transaction has committed. */
export function publishEvent(context, eventName, payload) {
  context.database.runAfterCommit(() => context.events.emit(eventName, payload));
}
