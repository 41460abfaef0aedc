import { useCallback, useLayoutEffect, useRef } from 'react';

/** A function of constant identity that calls the latest `callback`, if there is one. */
export function useStableCallback(callback) {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...values) => callbackRef.current?.(...values), []);
}
