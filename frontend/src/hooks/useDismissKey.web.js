import { useEffect } from 'react';

/** Calls `onDismiss` for the Escape key. */
export function useDismissKey(onDismiss) {
  useEffect(() => {
    function handleKeyDown(event) {
      if (event.key === 'Escape') onDismiss();
    }
    // Text inputs stop key events from bubbling, so the listener captures them.
    document.addEventListener('keydown', handleKeyDown, true);
    return () => document.removeEventListener('keydown', handleKeyDown, true);
  }, [onDismiss]);
}
