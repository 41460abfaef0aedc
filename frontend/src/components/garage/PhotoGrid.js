import { MAX_PHOTO_COUNT } from '@cavalcade/core/schemas/vehicle';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../theme/tokens';
import Badge from '../ui/Badge';
import Button from '../ui/Button';
import ModalSheet from '../ui/ModalSheet';
import Touchable from '../ui/Touchable';
import AddPhotoButton from './AddPhotoButton';
import VehiclePhoto from './VehiclePhoto';

/** Edits the list `photos`, whose first entry is the cover. */
export default function PhotoGrid({ photos, onChange }) {
  const { t } = useTranslation();
  const [openPhoto, setOpenPhoto] = useState(null);
  const otherPhotos = photos.filter((photo) => photo !== openPhoto);

  function getPhotoLabel(photo) {
    return t('garage.photos.label', { number: photos.indexOf(photo) + 1, total: photos.length });
  }

  function applyChange(nextPhotos) {
    setOpenPhoto(null);
    onChange(nextPhotos);
  }

  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => (
        <Touchable
          key={photo.id}
          label={getPhotoLabel(photo)}
          onPress={() => setOpenPhoto(photo)}
          style={styles.cell}
        >
          <VehiclePhoto photo={photo} style={styles.tile} />
          {index === 0 && <Badge label={t('garage.photos.cover')} style={styles.badge} />}
        </Touchable>
      ))}
      <View style={photos.length > 0 ? styles.cell : styles.wideCell}>
        <AddPhotoButton
          remainingCount={MAX_PHOTO_COUNT - photos.length}
          onAdd={(newPhotos) => onChange([...photos, ...newPhotos])}
          style={photos.length > 0 ? styles.tile : styles.wideTile}
        />
      </View>
      {openPhoto && (
        <ModalSheet title={getPhotoLabel(openPhoto)} onClose={() => setOpenPhoto(null)}>
          <VehiclePhoto photo={openPhoto} style={styles.preview} />
          {openPhoto !== photos[0] && (
            <Button
              variant="secondary"
              icon="star-outline"
              label={t('garage.photos.makeCover')}
              onPress={() => applyChange([openPhoto, ...otherPhotos])}
            />
          )}
          <Button
            variant="destructive"
            icon="trash-can-outline"
            label={t('garage.photos.remove')}
            onPress={() => applyChange(otherPhotos)}
          />
        </ModalSheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '33.33%', padding: spacing.xs },
  wideCell: { width: '100%', padding: spacing.xs },
  tile: { aspectRatio: 1, borderRadius: radii.sm },
  wideTile: { minHeight: 96, borderRadius: radii.sm },
  badge: { position: 'absolute', top: spacing.sm, left: spacing.sm },
  preview: { aspectRatio: 4 / 3, borderRadius: radii.md },
});
