import { useMemo } from 'react';

/** A copy of the JSON `value` whose identity changes only when its content does. */
export function useStableValue(value) {
  const json = JSON.stringify(value ?? null);
  return useMemo(() => JSON.parse(json), [json]);
}
