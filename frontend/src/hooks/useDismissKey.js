import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** Calls `onDismiss` for Android's back key instead of leaving the screen. */
export function useDismissKey(onDismiss) {
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onDismiss();
      return true;
    });
    return () => subscription.remove();
  }, [onDismiss]);
}
