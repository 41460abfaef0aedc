import { millisecondsInHour } from 'date-fns/constants';
import * as Notifications from 'expo-notifications';
import { createNotificationSync } from '../../src/services/notifier/notificationSync';
import { createNotifier } from '../../src/services/notifier/notifier';

const mockRequests = new Map();

// Only the modules that reach the system are replaced, so the library still validates each request.
jest.mock('expo-notifications/build/NotificationScheduler', () => ({
  scheduleNotificationAsync: async (identifier, content, trigger) =>
    mockRequests.set(identifier, { identifier, content, trigger }),
  cancelScheduledNotificationAsync: async (identifier) => mockRequests.delete(identifier),
  getAllScheduledNotificationsAsync: async () => [...mockRequests.values()],
}));
jest.mock('expo-notifications/build/DevicePushTokenAutoRegistration.fx', () => ({}));
jest.mock('expo-notifications/build/NotificationPermissions', () => ({
  getPermissionsAsync: jest.fn(),
}));
jest.mock('expo-notifications/build/NotificationsEmitter', () => ({
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

beforeEach(() => {
  mockRequests.clear();
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'granted' });
});

function createReminder(hourCount) {
  return {
    eventId: `event-${hourCount}`,
    remindAt: new Date(Date.now() + hourCount * millisecondsInHour).toISOString(),
    title: 'Cars and Coffee',
    place: 'Village Green',
    startsAt: '2047-06-15T12:00:00Z',
    timeZone: 'America/New_York',
  };
}

function syncNotifications(reminders) {
  return createNotificationSync(createNotifier())(reminders);
}

test('asks the system for a notification at the reminder time', async () => {
  const reminder = createReminder(5);

  await syncNotifications([reminder]);

  expect([...mockRequests.values()]).toMatchObject([
    {
      content: { title: 'Cars and Coffee', body: 'Sat, Jun 15 · 8:00 AM\nVillage Green' },
      trigger: { type: 'date', timestamp: Date.parse(reminder.remindAt) },
    },
  ]);
});

test('keeps only the 64 soonest notifications pending', async () => {
  const reminders = Array.from({ length: 70 }, (_item, index) => createReminder(70 - index));
  await syncNotifications(reminders.slice(0, 10));

  await syncNotifications(reminders);

  const expectedIds = reminders.slice(-64).map((reminder) => reminder.eventId);
  expect(new Set(mockRequests.keys())).toEqual(new Set(expectedIds));
});

test('schedules nothing in the past', async () => {
  await syncNotifications([createReminder(-1)]);

  expect(mockRequests.size).toBe(0);
});

test('schedules nothing without permission', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: false });

  await syncNotifications([createReminder(5)]);

  expect(mockRequests.size).toBe(0);
});

test('reports the notification that launched the app', async () => {
  await syncNotifications([createReminder(5)]);
  const request = mockRequests.get('event-5');
  Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification: { request } });
  const listener = jest.fn();

  createNotifier().addOpenListener(listener);

  expect(listener).toHaveBeenCalledWith(expect.objectContaining({ eventId: 'event-5' }));
});
