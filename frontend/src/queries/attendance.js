import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '../context/OverlayContext';
import { useServices } from '../context/ServicesContext';
import { driveKeys, getDriveWriteScope } from '../services/driveCache';
import { useWrite } from './useWrite';

/** The attendee list, with the labels that this viewer may see. */
export function useAttendees(driveId) {
  const { api } = useServices();
  return useQuery({
    queryKey: driveKeys.getAttendees(driveId),
    queryFn: ({ signal }) => api.get(`/drives/${driveId}/attendees`, { driveId, signal }),
    select: (page) => page.items,
  });
}

function applyAttendanceChanges(drive, changes) {
  const attendance = { ...drive.attendance, ...changes };
  if ('role' in changes) attendance.offeredRole = null;
  const counts = { ...drive.counts };
  counts[drive.attendance.rsvp] -= 1;
  counts[attendance.rsvp] += 1;
  return { ...drive, attendance, counts };
}

/** Changes the caller's own attendance. The change shows at once, also without signal. */
export function useUpdateAttendance(drive) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { showError } = useOverlays();
  return useWrite(
    (changes) => ({
      method: 'PATCH',
      path: `/drives/${drive.id}/attendance`,
      body: changes,
      label: t('drives.writes.attendance', { title: drive.title }),
      ...getDriveWriteScope(drive.id),
    }),
    {
      async onMutate(changes) {
        const queryKey = driveKeys.getDetail(drive.id);
        await queryClient.cancelQueries({ queryKey, exact: true });
        queryClient.setQueryData(queryKey, (cached) => applyAttendanceChanges(cached, changes));
      },
      onError: showError,
    },
  );
}

export function useLeaveDrive() {
  const { t } = useTranslation();
  return useWrite((drive) => ({
    method: 'DELETE',
    path: `/drives/${drive.id}/attendance`,
    driveId: drive.id,
    label: t('drives.writes.leave', { title: drive.title }),
    invalidates: [driveKeys.lists],
  }));
}

/** The organizer's `change` to an `attendee`: `{ offeredRole }` or `{ isRemoved }`. */
export function useUpdateAttendee(drive) {
  const { t } = useTranslation();
  const { showError, showToast } = useOverlays();
  return useWrite(
    ({ attendee, change }) => ({
      method: 'PATCH',
      path: `/drives/${drive.id}/attendees/${attendee.id}`,
      body: change,
      label: t('drives.writes.attendee', { name: attendee.label, title: drive.title }),
      ...getDriveWriteScope(drive.id),
    }),
    { onSuccess: ({ isQueued }) => isQueued && showToast(t('sync.queued')), onError: showError },
  );
}
