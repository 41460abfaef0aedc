import { useEffect, useMemo } from 'react';
import { useSelector } from 'react-redux';
import { useServices } from '../../context/ServicesContext';
import { navigationRef } from '../../navigation/navigationRef';
import { createNotificationSync } from '../../services/notifier/notificationSync';
import { selectAccountId } from '../../store/session';
import NotificationScheduler from './NotificationScheduler';

function openTarget({ eventId, driveId }) {
  if (eventId) navigationRef.navigate('EventDetail', { eventId });
  if (driveId) navigationRef.navigate('DriveDetail', { driveId });
}

/**
 * Keeps this phone's notifications equal to the account's reminders, and opens the event or drive of
 * a tapped one. After sign-out the list is empty, which cancels them all.
 */
export default function ReminderSync() {
  const { notifier } = useServices();
  const accountId = useSelector(selectAccountId);
  const syncNotifications = useMemo(() => createNotificationSync(notifier), [notifier]);
  useEffect(() => notifier.addOpenListener(openTarget), [notifier]);
  return <NotificationScheduler key={accountId} syncNotifications={syncNotifications} />;
}
