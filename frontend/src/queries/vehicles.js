import { formatVehicleName } from '@cavalcade/core/schemas/vehicle';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useServices } from '../context/ServicesContext';
import { PERSISTED } from '../database/queryCache';
import { selectIsSignedIn } from '../store/session';
import { selectPendingWrites } from '../store/writes';
import { useWrite } from './useWrite';

const VEHICLES_KEY = [PERSISTED, 'vehicles'];

function applyUnsentWrites(savedVehicles, writes) {
  const vehicles = new Map(savedVehicles.map((vehicle) => [vehicle.id, vehicle]));
  for (const { method, path, body } of writes) {
    if (!path.startsWith('/vehicles')) continue;
    if (method === 'DELETE') vehicles.delete(path.split('/').pop());
    else vehicles.set(body.id, { photoIds: [], ...vehicles.get(body.id), ...body, isUnsent: true });
  }
  return [...vehicles.values()];
}

/** The garage, including the changes that wait for signal. */
export function useVehicles() {
  const { api } = useServices();
  const unsentWrites = useSelector(selectPendingWrites);
  return useQuery({
    queryKey: VEHICLES_KEY,
    queryFn: ({ signal }) => api.get('/vehicles', { signal }),
    select: ({ items }) => applyUnsentWrites(items, unsentWrites),
    enabled: useSelector(selectIsSignedIn),
  });
}

function decodeBase64(base64) {
  return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
}

/** Sends only what `savedVehicle` still lacks, so a repeat continues after a failure. */
async function savePhotos(writeQueue, savedVehicle, { photos, removedIds }) {
  const path = `/vehicles/${savedVehicle.id}/photos`;
  const isSaved = (photoId) => savedVehicle.photoIds.includes(photoId);
  const sendWrite = (write) => writeQueue.sendWrite({ ...write, isQueueable: false });

  for (const photoId of removedIds.filter(isSaved)) {
    await sendWrite({ method: 'DELETE', path: `${path}/${photoId}` });
  }
  for (const { id, base64 } of photos.filter((photo) => photo.base64 && !isSaved(photo.id))) {
    const headers = { 'Content-Type': 'image/jpeg' };
    await sendWrite({
      method: 'POST',
      path: `${path}?id=${id}`,
      headers,
      body: decodeBase64(base64),
    });
  }
  if (photos.length > 1) await sendWrite({ method: 'POST', path: `${path}/${photos[0].id}/cover` });
}

/** Takes `{ vehicle, isNew, photoChanges }`. Only a save without `photoChanges` can wait for signal. */
export function useSaveVehicle() {
  const { t } = useTranslation();
  const { writeQueue } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn({ vehicle, isNew, photoChanges }) {
      const result = await writeQueue.sendWrite({
        method: isNew ? 'POST' : 'PUT',
        path: isNew ? '/vehicles' : `/vehicles/${vehicle.id}`,
        body: vehicle,
        label: t('garage.writes.save', { name: formatVehicleName(vehicle) }),
        invalidates: [VEHICLES_KEY],
        isQueueable: !photoChanges,
      });
      if (photoChanges) await savePhotos(writeQueue, result.reply, photoChanges);
      return result;
    },
    onSettled() {
      queryClient.invalidateQueries({ queryKey: VEHICLES_KEY });
    },
  });
}

export function useDeleteVehicle() {
  const { t } = useTranslation();
  return useWrite((vehicle) => ({
    method: 'DELETE',
    path: `/vehicles/${vehicle.id}`,
    label: t('garage.writes.delete', { name: formatVehicleName(vehicle) }),
    invalidates: [VEHICLES_KEY],
  }));
}
