import Icon from '@cavalcade/frontend/src/components/ui/Icon';
import Text from '@cavalcade/frontend/src/components/ui/Text';
import Touchable from '@cavalcade/frontend/src/components/ui/Touchable';
import { dayColors, radii, sizes, spacing } from '@cavalcade/frontend/src/theme/tokens';
import { useState, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';

const PLAYBACK_RATES = [1, 4, 16, 64];

function listCarControls(simulator, { isPlaying, playbackRate, isGpsLost, isRealGps }) {
  const { updateSettings } = simulator;
  const nextRate = PLAYBACK_RATES.find((rate) => rate > playbackRate) ?? PLAYBACK_RATES[0];
  if (isRealGps) {
    return [{ icon: 'car-cog', label: 'Simulate', onPress: () => simulator.setRealGps(false) }];
  }
  return [
    {
      icon: isPlaying ? 'pause' : 'play',
      label: isPlaying ? 'Pause' : 'Play',
      onPress: () => updateSettings({ isPlaying: !isPlaying }),
    },
    {
      icon: 'fast-forward',
      label: `Speed ${playbackRate}×`,
      onPress: () => updateSettings({ playbackRate: nextRate }),
    },
    { icon: 'call-split', label: 'Miss a turn', onPress: simulator.missTurn },
    {
      icon: 'crosshairs-off',
      label: isGpsLost ? 'Restore GPS' : 'Lose GPS',
      onPress: () => updateSettings({ isGpsLost: !isGpsLost }),
    },
    { icon: 'crosshairs-gps', label: 'Use real GPS', onPress: () => simulator.setRealGps(true) },
  ];
}

function listControls(simulator, settings) {
  const signalControl = {
    icon: 'signal-off',
    label: settings.isSignalLost ? 'Restore signal' : 'Lose signal',
    onPress: () => simulator.setSignalLost(!settings.isSignalLost),
  };
  return [...(settings.isActive ? listCarControls(simulator, settings) : []), signalControl];
}

/** A tab at the left edge with the controls of `simulator`, during a drive or while signal is lost. */
export default function SimulatorPanel({ simulator }) {
  const settings = useSyncExternalStore(simulator.subscribe, simulator.getSettings);
  const [isOpen, setIsOpen] = useState(false);
  const hasControls = settings.isActive || settings.isSignalLost;
  if (!hasControls || settings.isPanelHidden) return null;

  return (
    <View style={styles.panel}>
      <Touchable
        label="Drive simulator"
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        style={styles.control}
      >
        <Icon name={isOpen ? 'chevron-left' : 'car-cog'} size={20} color="highlight" />
        {isOpen && (
          <Text variant="overline" color="highlight">
            Simulator
          </Text>
        )}
      </Touchable>
      {isOpen &&
        listControls(simulator, settings).map(({ icon, label, onPress }) => (
          <Touchable key={icon} label={label} onPress={onPress} style={styles.control}>
            <Icon name={icon} size={20} color="onBrand" />
            <Text variant="label" color="onBrand">
              {label}
            </Text>
          </Touchable>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    position: 'absolute',
    top: '31%',
    left: 0,
    borderTopRightRadius: radii.sm,
    borderBottomRightRadius: radii.sm,
    backgroundColor: dayColors.brandDark,
    opacity: 0.92,
  },
  control: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
});
