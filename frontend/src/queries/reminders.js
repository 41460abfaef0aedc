import { getRemindAt } from '@cavalcade/core/reminder/reminderTime';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useServices } from '../context/ServicesContext';
import { PERSISTED } from '../database/queryCache';
import { selectGuestDrives, selectIsSignedIn } from '../store/session';
import { eventKeys } from './events';
import { useWrite } from './useWrite';

// A `target` is `{ eventId | driveId, title, place, startsAt, timeZone, isAllDay }`.

const REMINDERS_KEY = [PERSISTED, 'reminders'];

/** A guest token covers one drive, so a guest's list takes one request for each token. */
async function fetchReminders({ api, store }, signal) {
  const state = store.getState();
  const scopes = selectIsSignedIn(state) ? [{}] : selectGuestDrives(state);
  const requests = scopes.map(({ driveId }) => api.get('/reminders', { driveId, signal }));
  return (await Promise.all(requests)).flatMap((page) => page.items);
}

export function useReminders() {
  const services = useServices();
  return useQuery({
    queryKey: REMINDERS_KEY,
    queryFn: ({ signal }) => fetchReminders(services, signal),
  });
}

export function findReminder(reminders, { eventId, driveId }) {
  return reminders?.find(
    (reminder) => (reminder.eventId ?? reminder.driveId) === (eventId ?? driveId),
  );
}

function getWriteScope({ eventId, driveId }) {
  return {
    path: eventId ? `/events/${eventId}/reminder` : `/drives/${driveId}/reminder`,
    driveId,
    invalidates: [REMINDERS_KEY, eventKeys.reminderList],
  };
}

/** The cached list drives this phone's notifications, so a queued change takes effect at once. */
function replaceCachedReminder(queryClient, target, replacements) {
  queryClient.setQueryData(REMINDERS_KEY, (reminders = []) => {
    const previousReminder = findReminder(reminders, target);
    return [...reminders.filter((reminder) => reminder !== previousReminder), ...replacements];
  });
}

export function useSetReminder(target) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const label = t('events.reminder.setWrite', { title: target.title });
  return useWrite(
    (leadS) => ({ method: 'PUT', body: { leadS }, label, ...getWriteScope(target) }),
    {
      onSuccess({ reply }, leadS) {
        const remindAt = reply?.remindAt ?? getRemindAt(target, leadS, Date.now());
        replaceCachedReminder(queryClient, target, [{ ...target, leadS, remindAt }]);
      },
    },
  );
}

export function useRemoveReminder(target) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const label = t('events.reminder.removeWrite', { title: target.title });
  return useWrite(() => ({ method: 'DELETE', label, ...getWriteScope(target) }), {
    onSuccess: () => replaceCachedReminder(queryClient, target, []),
  });
}
