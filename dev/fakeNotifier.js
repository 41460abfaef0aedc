// A longer delay overflows setTimeout, which then fires at once.
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

/**
 * A Notifier that records its `calls`, and moves each reminder to `delivered` when it is due.
 * A request for permission is answered with `answer`. `onDeliver(reminder)` can show the delivery.
 */
export function createFakeNotifier(options = {}) {
  const { answer = 'granted', onDeliver } = options;
  let { permission = 'undetermined' } = options;
  const calls = [];
  const delivered = [];
  const remindersById = new Map();
  let timer = null;
  let openListener = null;
  let launchReminder = null;

  const getDelayMs = (reminder) => Date.parse(reminder.remindAt) - Date.now();

  function restartTimer() {
    clearTimeout(timer);
    if (remindersById.size === 0) return;
    const delayMs = Math.min(MAX_TIMEOUT_MS, ...[...remindersById.values()].map(getDelayMs));
    timer = setTimeout(deliverDueReminders, delayMs);
  }

  function deliverDueReminders() {
    for (const reminder of remindersById.values()) {
      if (getDelayMs(reminder) > 0) continue;
      remindersById.delete(reminder.id);
      delivered.push({ ...reminder, deliveredAt: new Date().toISOString() });
      onDeliver?.(reminder);
    }
    restartTimer();
  }

  return {
    getPermission: async () => permission,
    async registerDevice() {
      calls.push({ method: 'registerDevice' });
      if (permission === 'undetermined') permission = answer;
      return permission;
    },
    async schedule(reminder) {
      calls.push({ method: 'schedule', reminder });
      if (permission === 'granted') remindersById.set(reminder.id, reminder);
      restartTimer();
    },
    async cancel(id) {
      calls.push({ method: 'cancel', id });
      remindersById.delete(id);
      restartTimer();
    },
    listScheduled: async () => [...remindersById.values()],
    addOpenListener(listener) {
      openListener = listener;
      if (launchReminder) listener(launchReminder);
      launchReminder = null;
      return () => {
        openListener = null;
      };
    },

    calls,
    delivered,
    setPermission(value) {
      permission = value;
    },
    /** Taps the notification of `reminder`. Without a running app, the next launch receives it. */
    openNotification(reminder) {
      if (openListener) openListener(reminder);
      else launchReminder = reminder;
    },
    /** Call it after installing fake timers, so that they control the delivery. */
    restartTimer,
    dispose: () => clearTimeout(timer),
  };
}
