import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useTheme } from '../../context/ThemeContext';

/** Sets the status bar while its screen is in front. `isOnBrand` is for a blue background. */
export default function ScreenStatusBar({ isOnBrand }) {
  const { isNight } = useTheme();
  const isFocused = useIsFocused();
  return isFocused && <StatusBar style={isOnBrand || isNight ? 'light' : 'dark'} />;
}
