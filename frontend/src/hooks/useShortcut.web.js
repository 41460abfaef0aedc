import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

/** Calls `onPress` for Ctrl or Cmd with `key`, on the screen in front and outside text fields. */
export function useShortcut(key, onPress) {
  useFocusEffect(
    useCallback(() => {
      function handleKeyDown(event) {
        const isShortcut = (event.ctrlKey || event.metaKey) && !event.shiftKey && event.key === key;
        if (!isShortcut || event.target.value) return;
        event.preventDefault();
        onPress();
      }
      document.addEventListener('keydown', handleKeyDown, true);
      return () => document.removeEventListener('keydown', handleKeyDown, true);
    }, [key, onPress]),
  );
}
