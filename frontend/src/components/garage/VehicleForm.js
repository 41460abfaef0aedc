import {
  formatVehicleName,
  MAX_PHOTO_COUNT,
  vehicleFormSchema,
} from '@cavalcade/core/schemas/vehicle';
import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '../../context/OverlayContext';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useDeleteVehicle, useSaveVehicle } from '../../queries/vehicles';
import AppHeader from '../layout/AppHeader';
import Screen from '../layout/Screen';
import Button from '../ui/Button';
import ErrorNotice from '../ui/ErrorNotice';
import IconButton from '../ui/IconButton';
import Section from '../ui/Section';
import PhotoGrid from './PhotoGrid';
import VehicleFields from './VehicleFields';

function createBlankVehicle() {
  return { id: randomUUID(), kind: 'car', make: '', model: '', year: null, photoIds: [] };
}

/** The edited photo list. `photoChanges` is null while it equals the saved `photoIds`. */
function usePhotoDraft(photoIds) {
  const [photos, setPhotos] = useState(photoIds.map((id) => ({ id })));
  // Includes new photos, because a save that failed halfway may have uploaded them.
  const [removedIds, setRemovedIds] = useState([]);
  const isChanged = removedIds.length > 0 || photos.some(({ id }, index) => id !== photoIds[index]);

  function changePhotos(nextPhotos) {
    const removedPhotos = photos.filter((photo) => !nextPhotos.includes(photo));
    setRemovedIds([...removedIds, ...removedPhotos.map(({ id }) => id)]);
    setPhotos(nextPhotos);
  }

  return { photos, changePhotos, photoChanges: isChanged ? { photos, removedIds } : null };
}

/** Edits `savedVehicle`, or adds a vehicle without one. Nothing is sent before Save. */
export default function VehicleForm({ savedVehicle }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { askConfirmation, showError, showToast } = useOverlays();
  const [{ id, kind, make, model, year, photoIds }] = useState(savedVehicle ?? createBlankVehicle);
  const form = useSchemaForm(vehicleFormSchema, {
    id,
    kind,
    make,
    model,
    year: String(year ?? ''),
  });
  const { photos, changePhotos, photoChanges } = usePhotoDraft(photoIds);
  const allowLeaving = useDiscardGuard(form.formState.isDirty || photoChanges !== null);
  const saveVehicle = useSaveVehicle();
  const deleteVehicle = useDeleteVehicle();

  function closeForm({ isQueued }) {
    if (isQueued) showToast(t('sync.queued'));
    allowLeaving();
    navigation.goBack();
  }

  const submitForm = form.handleSubmit((vehicle) =>
    saveVehicle.mutate({ vehicle, isNew: !savedVehicle, photoChanges }, { onSuccess: closeForm }),
  );

  async function confirmDeletion() {
    const isConfirmed = await askConfirmation({
      title: t('garage.removal.title'),
      message: t('garage.removal.message', { name: formatVehicleName(savedVehicle) }),
      confirmLabel: t('garage.removal.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteVehicle.mutate(savedVehicle, { onSuccess: closeForm, onError: showError });
    }
  }

  const deleteButton = savedVehicle && (
    <IconButton
      icon="trash-can-outline"
      variant="onBrand"
      label={t('garage.removal.label')}
      isLoading={deleteVehicle.isPending}
      onPress={confirmDeletion}
    />
  );

  return (
    <Screen
      header={
        <AppHeader
          title={savedVehicle ? formatVehicleName(savedVehicle) : t('garage.add')}
          action={deleteButton}
        />
      }
      footer={
        <>
          <ErrorNotice error={saveVehicle.error} />
          <Button label={t('save')} isLoading={saveVehicle.isPending} onPress={submitForm} />
        </>
      }
    >
      <VehicleFields control={form.control} setFocus={form.setFocus} />
      <Section
        title={t('garage.photos.title')}
        footnote={t('garage.photos.note', { limit: MAX_PHOTO_COUNT })}
      >
        <PhotoGrid photos={photos} onChange={changePhotos} />
      </Section>
    </Screen>
  );
}
