import { useEffect, useState } from 'react';
import { SLOW_CALL_MS } from '../services/apiClient';

/** Whether `isPending` has been true for `delayMs` without a break. */
export function useIsSlow(isPending, delayMs = SLOW_CALL_MS) {
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    if (!isPending) return undefined;
    const timer = setTimeout(() => setIsSlow(true), delayMs);
    return () => {
      clearTimeout(timer);
      setIsSlow(false);
    };
  }, [isPending, delayMs]);
  return isSlow;
}
