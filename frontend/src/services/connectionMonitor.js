import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { selectIsOnline, setIsOnline } from '../store/connection';

const PROBE_INTERVAL_MS = 5000;

/**
 * Tracks whether the server is reachable. A phone often reports a network that carries nothing, so
 * the outcome of real requests decides, and a network change only prompts a probe.
 */
export function createConnectionMonitor(services) {
  const { store } = services;

  function reportReachability(isReachable) {
    if (selectIsOnline(store.getState()) === isReachable) return;
    store.dispatch(setIsOnline(isReachable));
    onlineManager.setOnline(isReachable);
    if (isReachable) services.writeQueue.sendPending();
  }

  function probeServer() {
    // The API client reports the outcome.
    services.api.get('/health', { timeoutMs: PROBE_INTERVAL_MS }).catch(() => {});
  }

  function probeWhileOffline() {
    if (!selectIsOnline(store.getState())) probeServer();
  }

  /** Returns the function that stops monitoring. */
  function startMonitoring() {
    // Otherwise NetInfo polls a third party's address.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    const unsubscribe = NetInfo.addEventListener(({ isConnected }) => {
      if (isConnected) probeWhileOffline();
      else probeServer();
    });
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      focusManager.setFocused(appState === 'active');
    });
    const timer = setInterval(probeWhileOffline, PROBE_INTERVAL_MS);
    return () => {
      unsubscribe();
      appStateSubscription.remove();
      clearInterval(timer);
    };
  }

  return { reportReachability, probeServer, startMonitoring };
}
