import { MAX_PHOTO_COUNT } from '@cavalcade/core/schemas/vehicle';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Linking, StyleSheet } from 'react-native';
import { useOverlays } from '../../context/OverlayContext';
import { useTheme } from '../../context/ThemeContext';
import { getErrorText } from '../../i18n/errorText';
import { chooseLibraryPhotos, takeCameraPhoto } from '../../services/photoPicker';
import { spacing } from '../../theme/tokens';
import Icon from '../ui/Icon';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

const LIMIT_ERROR = { code: 'tooManyPhotos', details: { limit: MAX_PHOTO_COUNT } };

export default function AddPhotoButton({ remainingCount, onAdd, style }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { showError, showMenu, showToast } = useOverlays();

  const picker = useMutation({
    mutationFn: (source) =>
      source === 'camera' ? takeCameraPhoto() : chooseLibraryPhotos(remainingCount),
    onSuccess(photos) {
      // Browsers and some Android pickers ignore the selection limit.
      if (photos.length > remainingCount) showError(LIMIT_ERROR);
      onAdd(photos.slice(0, remainingCount));
    },
    onError(error) {
      if (error.code !== 'cameraDenied') showError(error);
      else {
        showToast(getErrorText(error), {
          label: t('openSettings'),
          onPress: () => Linking.openSettings(),
        });
      }
    },
  });

  function chooseSource() {
    if (remainingCount === 0) {
      showError(LIMIT_ERROR);
      return;
    }
    showMenu({
      title: t('garage.photos.add'),
      items: [
        {
          icon: 'camera-outline',
          label: t('garage.photos.camera'),
          onPress: () => picker.mutate('camera'),
        },
        {
          icon: 'image-multiple-outline',
          label: t('garage.photos.library'),
          onPress: () => picker.mutate('library'),
        },
      ],
    });
  }

  return (
    <Touchable
      label={t('garage.photos.add')}
      isDisabled={picker.isPending}
      onPress={chooseSource}
      style={[styles.button, { borderColor: colors.fieldBorder }, style]}
    >
      {picker.isPending ? (
        <ActivityIndicator color={colors.text} />
      ) : (
        <Icon name="camera-plus-outline" size={26} />
      )}
      <Text variant="small" align="center">
        {t('garage.photos.add')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
  },
});
