import { useFonts } from 'expo-font';
import { useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import ErrorBoundary from '../../components/layout/ErrorBoundary';
import { ServicesProvider } from '../../context/ServicesContext';
import { ThemeProvider } from '../../context/ThemeContext';
import { fontFiles } from '../../theme/fontFiles';
import CarMapContent from './CarMapContent';

// CarPlay calls an 800 x 480 screen 400 x 240 points, which the phone's markers and chips would
// fill. A smaller surface is therefore laid out at this height and scaled down.
const MIN_LAYOUT_HEIGHT = 360;

/** The React root of the car's map. `insets` is the part that the head unit's own views cover. */
export default function CarMap({ services, display, width, height, insets, initialColorScheme }) {
  const [areFontsLoaded, fontError] = useFonts(fontFiles);
  const displayState = useSyncExternalStore(display.subscribe, display.getState);
  if (!areFontsLoaded && !fontError) return null;

  const scale = Math.min(1, height / MIN_LAYOUT_HEIGHT);
  const size = { width: width / scale, height: height / scale };
  const scaledInsets = {
    top: insets.top / scale,
    right: insets.right / scale,
    bottom: insets.bottom / scale,
    left: insets.left / scale,
  };
  return (
    <ServicesProvider services={services}>
      <ThemeProvider isNight={(displayState.colorScheme ?? initialColorScheme) === 'dark'}>
        <View style={[styles.surface, size, { transform: [{ scale }] }]}>
          <ErrorBoundary isInteractive={false}>
            <CarMapContent displayState={displayState} size={size} insets={scaledInsets} />
          </ErrorBoundary>
        </View>
      </ThemeProvider>
    </ServicesProvider>
  );
}

const styles = StyleSheet.create({
  surface: { position: 'absolute', transformOrigin: 'left top', pointerEvents: 'none' },
});
