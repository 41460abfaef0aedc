import { useEffect } from 'react';
import { useStableCallback } from '../useStableCallback';

/** Calls `listener` on each `eventName` of `target`, a MapLibre map or marker that may be null. */
export function useMapEvent(target, eventName, listener) {
  const handleEvent = useStableCallback(listener);
  useEffect(() => {
    const subscription = target?.on(eventName, handleEvent);
    return () => subscription?.unsubscribe();
  }, [target, eventName, handleEvent]);
}
