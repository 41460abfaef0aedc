import { useEffect, useRef } from 'react';

const mountedHandlers = [];

/** Calls `onDismiss` for the Escape key, unless something that opened later takes it. */
export function useDismissKey(onDismiss) {
  const handler = useRef(onDismiss);
  useEffect(() => {
    handler.current = onDismiss;
  });

  useEffect(() => {
    function handleKeyDown(event) {
      if (event.key === 'Escape' && mountedHandlers.at(-1) === handler) handler.current();
    }
    mountedHandlers.push(handler);
    // Text inputs stop key events from bubbling, so the listener captures them.
    document.addEventListener('keydown', handleKeyDown, true);
    return () => {
      mountedHandlers.splice(mountedHandlers.indexOf(handler), 1);
      document.removeEventListener('keydown', handleKeyDown, true);
    };
  }, []);
}
