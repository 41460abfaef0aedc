import { formatOdometer } from '@cavalcade/core/text/format';
import { useKeepAwake } from 'expo-keep-awake';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUnits } from '../../hooks/useUnits';
import { sizes, spacing } from '../../theme/tokens';
import IconButton from '../ui/IconButton';
import Slider from '../ui/Slider';
import Text from '../ui/Text';

/** The name of the play button's icon and of its label. */
function getActionName({ isPlaying, hasEnded }) {
  if (isPlaying) return 'pause';
  return hasEnded ? 'replay' : 'play';
}

/** Play, pause and the scrubber of `playback` over `lengthM`. `children` sit beside the button. */
export default function PlaybackControls({ playback, lengthM, children }) {
  const { t } = useTranslation();
  const units = useUnits();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const actionName = getActionName(playback);
  const distance = formatOdometer(playback.fraction * lengthM, units);
  const total = formatOdometer(lengthM, units);

  return (
    <View>
      <View style={styles.row}>
        {children}
        <IconButton
          variant="highlight"
          size={sizes.button}
          icon={actionName}
          label={t(`preview.${actionName}`)}
          onPress={playback.isPlaying ? playback.pausePlayback : playback.startPlayback}
        />
      </View>
      <Slider
        label={t('preview.position')}
        valueText={t('preview.progress', { distance, total })}
        fraction={playback.fraction}
        onChange={playback.setFraction}
      />
      <View aria-hidden style={styles.row}>
        <Text variant="label">{distance}</Text>
        <Text variant="caption" color="textSecondary">
          {total}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
});
