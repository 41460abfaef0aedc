import { measureTrack } from '@cavalcade/core/recording/measureTrack';
import { createSelector } from '@reduxjs/toolkit';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useServices } from '../context/ServicesContext';
import { ME_KEY } from '../services/currentUser';
import { recordingKeys } from '../services/recordingCache';
import { selectIsSignedIn } from '../store/session';
import { selectWrites } from '../store/writes';
import { usePagedQuery } from './usePagedQuery';
import { useWrite } from './useWrite';

const selectUnsentRecordings = createSelector(selectWrites, (writes) =>
  writes
    .filter(({ path }) => path === '/recordings')
    .map(({ body }) => ({ ...body, ...measureTrack(body.track), isUnsent: true }))
    .reverse(),
);

function getRecordingPath(recordingId) {
  return `/recordings/${recordingId}`;
}

function findLastWrite(writes, method, recording) {
  const path = getRecordingPath(recording.id);
  return writes.findLast(
    (write) => write.method === method && write.path === path && !write.failure,
  );
}

function applyUnsentRename(recording, writes) {
  return { ...recording, ...findLastWrite(writes, 'PATCH', recording)?.body };
}

/** The user's recordings, newest first, as they will be once the unsent writes have gone through. */
export function useRecordings() {
  const isSignedIn = useSelector(selectIsSignedIn);
  const unsentRecordings = useSelector(selectUnsentRecordings);
  const writes = useSelector(selectWrites);
  const query = usePagedQuery({
    queryKey: recordingKeys.list,
    path: '/recordings',
    enabled: isSignedIn,
  });
  const data = useMemo(() => {
    if (!query.data && unsentRecordings.length === 0) return undefined;
    const unsentIds = unsentRecordings.map(({ id }) => id);
    const storedRecordings = (query.data ?? []).filter(({ id }) => !unsentIds.includes(id));
    return [...unsentRecordings, ...storedRecordings]
      .filter((recording) => !findLastWrite(writes, 'DELETE', recording))
      .map((recording) => applyUnsentRename(recording, writes));
  }, [query.data, unsentRecordings, writes]);
  return { ...query, data };
}

export function useRecording(recordingId) {
  const { api } = useServices();
  const writes = useSelector(selectWrites);
  const unsentRecording = useSelector(selectUnsentRecordings).find(({ id }) => id === recordingId);
  const query = useQuery({
    queryKey: recordingKeys.getDetail(recordingId),
    queryFn: ({ signal }) => api.get(getRecordingPath(recordingId), { signal }),
    enabled: Boolean(recordingId) && !unsentRecording,
  });
  const recording = unsentRecording ?? query.data;
  return { ...query, data: recording && applyUnsentRename(recording, writes) };
}

export function useRenameRecording(recordingId) {
  const { t } = useTranslation();
  return useWrite(({ title }) => ({
    method: 'PATCH',
    path: getRecordingPath(recordingId),
    body: { title },
    label: t('recording.writes.rename', { title }),
    invalidates: [recordingKeys.list, recordingKeys.getDetail(recordingId)],
  }));
}

export function useDeleteRecording() {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return useWrite(
    ({ id, title }) => ({
      method: 'DELETE',
      path: getRecordingPath(id),
      label: t('recording.writes.delete', { title }),
      invalidates: [recordingKeys.list, ME_KEY],
    }),
    {
      onSuccess: (_result, { id }) =>
        queryClient.removeQueries({ queryKey: recordingKeys.getDetail(id) }),
    },
  );
}
