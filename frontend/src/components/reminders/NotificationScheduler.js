import { matchQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '../../context/OverlayContext';
import { useServices } from '../../context/ServicesContext';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useReminders } from '../../queries/reminders';
import { driveKeys } from '../../services/driveCache';

/** Passes the open account's reminders to `syncNotifications` whenever they may have changed. */
export default function NotificationScheduler({ syncNotifications }) {
  const { t } = useTranslation();
  const { queryClient } = useServices();
  const { showToast } = useOverlays();
  const { permission } = useNotificationPermission();
  const { data: reminders, dataUpdatedAt, refetch } = useReminders();
  const hasDriveReminder = reminders?.some((reminder) => reminder.driveId);

  useEffect(() => {
    if (!reminders) return;
    syncNotifications(reminders).catch(() => showToast(t('events.reminder.scheduleFailed')));
  }, [reminders, dataUpdatedAt, permission, syncNotifications, showToast, t]);

  // Any reply about drives can bring a new start time or a cancellation.
  useEffect(() => {
    if (!hasDriveReminder) return undefined;
    return queryClient.getQueryCache().subscribe(({ action, query }) => {
      const isReply = action?.type === 'success' && !action.manual;
      if (isReply && matchQuery({ queryKey: driveKeys.all }, query)) {
        refetch({ cancelRefetch: false });
      }
    });
  }, [hasDriveReminder, queryClient, refetch]);

  return null;
}
