import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { spacing } from '../../theme/tokens';
import SharingButton from '../group/SharingButton';
import IconButton from '../ui/IconButton';

const BUTTON_SIZE = 52;

export default function MapControls({ isMuted, isHorizontal, cameraMode, onCameraModeChange }) {
  const { t } = useTranslation();
  const { guidance } = useServices();
  const isFollowing = cameraMode === 'follow';
  return (
    <View style={[styles.controls, isHorizontal && styles.horizontal]}>
      <IconButton
        icon={isMuted ? 'volume-off' : 'volume-high'}
        label={t(isMuted ? 'guidance.controls.unmute' : 'guidance.controls.mute')}
        size={BUTTON_SIZE}
        onPress={() => guidance.setMuted(!isMuted)}
      />
      <IconButton
        icon={isFollowing ? 'map-outline' : 'navigation-variant'}
        label={t(isFollowing ? 'guidance.controls.overview' : 'guidance.controls.recenter')}
        variant={isFollowing ? 'raised' : 'highlight'}
        size={BUTTON_SIZE}
        onPress={() => onCameraModeChange(isFollowing ? 'overview' : 'follow')}
      />
      <SharingButton />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.md, marginLeft: 'auto' },
  horizontal: { flexDirection: 'row' },
});
