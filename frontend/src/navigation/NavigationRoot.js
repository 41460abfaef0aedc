import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import AccountSync from '../components/account/AccountSync';
import ResumePrompt from '../components/guidance/ResumePrompt';
import RestoreFailure from '../components/layout/RestoreFailure';
import ReminderSync from '../components/reminders/ReminderSync';
import { useServices } from '../context/ServicesContext';
import { useTheme } from '../context/ThemeContext';
import { selectHasRestoreFailed, selectIsSessionLoaded } from '../store/session';
import { fontFiles } from '../theme/fontFiles';
import { createLinking } from './linking';
import { navigationRef } from './navigationRef';
import RootStack from './RootStack';

SplashScreen.preventAutoHideAsync();

export default function NavigationRoot() {
  const { apiUrl } = useServices();
  const { colors, isNight } = useTheme();
  const [areFontsLoaded, fontError] = useFonts(fontFiles);
  const isSessionLoaded = useSelector(selectIsSessionLoaded);
  const hasRestoreFailed = useSelector(selectHasRestoreFailed);
  const linking = useMemo(() => createLinking(apiUrl), [apiUrl]);
  if (!areFontsLoaded && !fontError) return null;
  if (!isSessionLoaded) return hasRestoreFailed && <RestoreFailure />;

  const theme = {
    ...DefaultTheme,
    dark: isNight,
    colors: { ...DefaultTheme.colors, background: colors.page },
  };
  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={SplashScreen.hide}
    >
      <RootStack />
      <ResumePrompt />
      <AccountSync />
      <ReminderSync />
    </NavigationContainer>
  );
}
