import { formatAbsoluteStart } from '../../utils/eventDisplay';
import { createSerialQueue } from '../serialQueue';

// iOS keeps no more pending notifications than this. Later ones are scheduled as earlier ones pass.
const MAX_PENDING_COUNT = 64;

function toNotification(reminder) {
  const { eventId, driveId, remindAt, title, place } = reminder;
  const body = [formatAbsoluteStart(reminder), place].filter(Boolean).join('\n');
  return {
    id: eventId ?? driveId,
    remindAt,
    title,
    body,
    ...(eventId ? { eventId } : { driveId }),
  };
}

function includesNotification(notifications, notification) {
  const fields = ['id', 'remindAt', 'title', 'body'];
  return notifications.some((other) =>
    fields.every((field) => other[field] === notification[field]),
  );
}

async function applyReminders(notifier, reminders) {
  const scheduled = await notifier.listScheduled();
  const notifications = reminders
    .filter((reminder) => reminder.remindAt)
    .map(toNotification)
    .sort((first, second) => Date.parse(first.remindAt) - Date.parse(second.remindAt));
  const isDue = ({ remindAt }) => Date.parse(remindAt) <= Date.now();
  const upcoming = notifications
    .filter((notification) => !isDue(notification))
    .slice(0, MAX_PENDING_COUNT);
  // Android can deliver late, so one that is due and still pending is left to ring.
  const retained = [...notifications.filter(isDue), ...upcoming];

  for (const notification of scheduled) {
    if (!includesNotification(retained, notification)) await notifier.cancel(notification.id);
  }
  for (const notification of upcoming) {
    if (!includesNotification(scheduled, notification)) await notifier.schedule(notification);
  }
}

/**
 * Returns `syncNotifications(reminders)`, which makes the pending notifications of `notifier` equal
 * `reminders`. Calls run one after another, so the last list wins.
 */
export function createNotificationSync(notifier) {
  const runInOrder = createSerialQueue();
  return (reminders) => runInOrder(() => applyReminders(notifier, reminders));
}
