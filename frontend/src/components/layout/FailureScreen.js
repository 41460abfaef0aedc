import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { dayColors, spacing } from '../../theme/tokens';
import Placeholder from '../ui/Placeholder';

/** A `Placeholder` in place of the whole navigator, which may not have hidden the splash screen yet. */
export default function FailureScreen(placeholderProps) {
  useEffect(() => {
    SplashScreen.hide();
  }, []);

  return (
    <View style={styles.page}>
      <StatusBar style="light" />
      <Placeholder icon="car-wrench" {...placeholderProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    justifyContent: 'center',
    padding: spacing.xl,
    backgroundColor: dayColors.brand,
  },
});
