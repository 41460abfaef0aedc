import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import i18n from '../../i18n/i18n';

const CHANNEL_ID = 'reminders';
const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

async function getPermission() {
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === 'granted') return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

async function createChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('events.reminder.channel'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** Asks for permission and resolves to 'granted' or 'denied'. No push token is requested. */
async function registerDevice() {
  // Android 13 shows its prompt only once the app has a channel.
  await createChannel();
  const { status } = await Notifications.requestPermissionsAsync();
  return status === 'granted' ? 'granted' : 'denied';
}

/** Takes `{ id, remindAt, title, body, eventId, driveId }`. Without permission it does nothing. */
async function schedule(reminder) {
  if ((await getPermission()) !== 'granted') return;
  await createChannel();
  const { id, remindAt, title, body } = reminder;
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: reminder },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: new Date(remindAt),
      channelId: CHANNEL_ID,
    },
  });
}

async function listScheduled() {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.map(({ identifier, content }) => ({ ...content.data, id: identifier }));
}

/** Calls `listener(reminder)` for each tapped notification, including one that launched the app. */
function addOpenListener(listener) {
  function handleResponse(response) {
    Notifications.clearLastNotificationResponse();
    listener(response.notification.request.content.data);
  }

  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

/** Local notifications, which the system delivers even when the app is closed or has no signal. */
export function createNotifier() {
  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });
  return {
    getPermission,
    registerDevice,
    schedule,
    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
    listScheduled,
    addOpenListener,
  };
}
