import Button from '@cavalcade/frontend/src/components/ui/Button';
import Icon from '@cavalcade/frontend/src/components/ui/Icon';
import Touchable from '@cavalcade/frontend/src/components/ui/Touchable';
import { ThemeProvider } from '@cavalcade/frontend/src/context/ThemeContext';
import { dayColors, radii, sizes, spacing } from '@cavalcade/frontend/src/theme/tokens';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { StyleSheet, useColorScheme, useWindowDimensions, View } from 'react-native';
import HeadUnitScreen, { SCREEN_SIZE } from './HeadUnitScreen';

const MAX_WIDTH = 800;

/** A tab at the left edge that connects `carSimulator`, and then its screen over the app. */
export default function CarPanel({ carSimulator, isTabHidden }) {
  const { host, view } = useSyncExternalStore(carSimulator.subscribe, carSimulator.getState);
  const { width } = useWindowDimensions();
  const [isInverted, setIsInverted] = useState(false);
  const isNight = (useColorScheme() === 'dark') !== isInverted;
  useEffect(() => {
    host?.onColorSchemeChange(isNight ? 'dark' : 'light');
  }, [host, isNight]);

  if (!view) {
    return isTabHidden ? null : (
      <Touchable label="Connect a simulated car" onPress={carSimulator.connect} style={styles.tab}>
        <Icon name="car-connected" size={20} color="highlight" />
      </Touchable>
    );
  }
  const scale = Math.min(width, MAX_WIDTH) / SCREEN_SIZE.width;
  return (
    <ThemeProvider isNight={isNight}>
      <View style={[StyleSheet.absoluteFill, styles.backdrop]}>
        <View style={{ transform: [{ scale }] }}>
          <HeadUnitScreen view={view} renderMap={host.renderMap} />
        </View>
        <View style={[styles.controls, { marginTop: (SCREEN_SIZE.height * scale) / 2 }]}>
          <Button
            isCompact
            label={isNight ? 'Day' : 'Night'}
            onPress={() => setIsInverted(!isInverted)}
          />
          <Button isCompact label="Start another navigation app" onPress={host.onInterrupt} />
          <Button isCompact label="Disconnect" onPress={carSimulator.disconnect} />
        </View>
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  tab: {
    position: 'absolute',
    bottom: '70%',
    left: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopRightRadius: radii.sm,
    borderBottomRightRadius: radii.sm,
    backgroundColor: dayColors.brandDark,
    opacity: 0.92,
  },
  backdrop: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: dayColors.scrim,
  },
  controls: {
    position: 'absolute',
    top: '50%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.md,
  },
});
