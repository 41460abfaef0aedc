import { AppState } from 'react-native';
import { selectGuidanceSession } from './guidance';

/**
 * `store` as the phone's screens see it: they do not render during a drive in the background, and
 * catch up on return. Android would queue the view updates of every fix, for hours, until then.
 */
export function createForegroundStore(store) {
  function subscribe(listener) {
    function notifyListener() {
      const isPaused =
        AppState.currentState === 'background' && selectGuidanceSession(store.getState());
      if (!isPaused) listener();
    }

    const unsubscribe = store.subscribe(notifyListener);
    const appStateSubscription = AppState.addEventListener('change', notifyListener);
    return () => {
      unsubscribe();
      appStateSubscription.remove();
    };
  }

  return { ...store, subscribe };
}
