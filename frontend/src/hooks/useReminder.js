import {
  DEFAULT_LEAD_S,
  getRemindAt,
  listReminderTimes,
} from '@cavalcade/core/reminder/reminderTime';
import { selectionAsync } from 'expo-haptics';
import { useOverlays } from '../context/OverlayContext';
import {
  findReminder,
  useReminders,
  useRemoveReminder,
  useSetReminder,
} from '../queries/reminders';
import { useNotificationPermission } from './useNotificationPermission';

/**
 * The reminder of `target`. `remindAt` is null unless one is still to ring. `times` lists each
 * `{ leadS, remindAt }` that can be chosen, and `defaultTime` is undefined when there is none.
 */
export function useReminder(target) {
  const { showError } = useOverlays();
  const { permission, requestPermission } = useNotificationPermission();
  const reminder = findReminder(useReminders().data, target);
  const setMutation = useSetReminder(target);
  const removeMutation = useRemoveReminder(target);
  const nowMs = Date.now();
  const times = listReminderTimes(target, nowMs);
  const defaultRemindAt = getRemindAt(target, DEFAULT_LEAD_S, nowMs);
  const isUpcoming = Date.parse(reminder?.remindAt) > nowMs;

  async function setReminder(leadS = DEFAULT_LEAD_S) {
    try {
      if ((await requestPermission()) === 'denied') return;
      await setMutation.mutateAsync(leadS);
      selectionAsync();
    } catch (error) {
      showError(error);
    }
  }

  return {
    permission,
    remindAt: isUpcoming ? reminder.remindAt : null,
    hasPassed: Boolean(reminder) && !isUpcoming,
    times,
    defaultTime: times.find((time) => time.remindAt === defaultRemindAt),
    isSaving: setMutation.isPending || removeMutation.isPending,
    setReminder,
    removeReminder: () => removeMutation.mutateAsync().catch(showError),
    enableNotifications: () => requestPermission().catch(showError),
  };
}
