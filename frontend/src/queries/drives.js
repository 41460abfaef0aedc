import { isDriveActive } from '@cavalcade/core/drive/lifecycle';
import { getMeetingPoint } from '@cavalcade/core/drive/meetingPlace';
import { getTimeZone } from '@cavalcade/core/drive/schedule';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useServices } from '../context/ServicesContext';
import {
  driveKeys,
  getDriveListOptions,
  getDriveQueryOptions,
  getDriveWriteScope,
} from '../services/driveCache';
import { selectPendingWrites } from '../store/writes';
import { useSavedRoute } from './routes';
import { usePagedQuery } from './usePagedQuery';
import { useWrite } from './useWrite';

/** The drives that the user or guest organizes or attends. `period` is 'upcoming' or 'past'. */
export function useDrives(period) {
  return usePagedQuery(getDriveListOptions(useServices(), period));
}

/** The fields of each drive that was created without signal and is still waiting to be sent. */
export function useUnsentDrives() {
  return useSelector(selectPendingWrites)
    .filter((write) => write.path === '/drives')
    .map((write) => write.body);
}

export function useDrive(driveId) {
  const services = useServices();
  return useQuery({ ...getDriveQueryOptions(services, driveId), enabled: Boolean(driveId) });
}

/** The whole route of `drive`. Without signal it is the version that was last downloaded. */
export function useDriveRoute(drive) {
  const version = drive && !isDriveActive(drive) ? drive.routeVersion : undefined;
  return useSavedRoute(drive?.routeId, { version, driveId: drive?.id });
}

/** Caches the drive of the reply, or `buildQueuedDrive(variables)` while the write is queued. */
function useDriveWrite(buildWrite, buildQueuedDrive) {
  const queryClient = useQueryClient();
  return useWrite(buildWrite, {
    onSuccess({ reply }, variables) {
      const drive = reply ?? buildQueuedDrive?.(variables);
      if (drive) queryClient.setQueryData(driveKeys.getDetail(drive.id), drive);
    },
  });
}

export function useCreateDrive() {
  const { t } = useTranslation();
  return useDriveWrite((fields) => ({
    method: 'POST',
    path: '/drives',
    body: { id: randomUUID(), ...fields },
    label: t('drives.writes.create', { title: fields.title }),
    invalidates: [driveKeys.lists],
  }));
}

function applyDriveChanges(drive, changes) {
  const changedDrive = { ...drive, ...changes };
  return { ...changedDrive, timeZone: getTimeZone(getMeetingPoint(changedDrive)) };
}

export function useUpdateDrive(drive) {
  const { t } = useTranslation();
  return useDriveWrite(
    (changes) => ({
      method: 'PATCH',
      path: `/drives/${drive.id}`,
      body: changes,
      label: t('drives.writes.update', { title: drive.title }),
      ...getDriveWriteScope(drive.id),
    }),
    (changes) => applyDriveChanges(drive, changes),
  );
}

function useStatusChange(action) {
  const { t } = useTranslation();
  return useDriveWrite((drive) => ({
    method: 'POST',
    path: `/drives/${drive.id}/${action}`,
    label: t(`drives.writes.${action}`, { title: drive.title }),
    ...getDriveWriteScope(drive.id),
  }));
}

export function useEndDrive() {
  return useStatusChange('end');
}

export function useCancelDrive() {
  return useStatusChange('cancel');
}
