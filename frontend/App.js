import { useMemo } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import ErrorBoundary from './src/components/layout/ErrorBoundary';
import { OverlayProvider } from './src/context/OverlayContext';
import { ServicesProvider } from './src/context/ServicesContext';
import { ThemeProvider } from './src/context/ThemeContext';
import NavigationRoot from './src/navigation/NavigationRoot';
import { createForegroundStore } from './src/store/foregroundStore';

export default function App({ services }) {
  const store = useMemo(() => createForegroundStore(services.store), [services]);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesProvider services={services} store={store}>
          <ThemeProvider>
            <ErrorBoundary>
              <OverlayProvider>
                <NavigationRoot />
              </OverlayProvider>
            </ErrorBoundary>
          </ThemeProvider>
        </ServicesProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
