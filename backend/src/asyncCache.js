import { LRUCache } from 'lru-cache';

/**
 * Returns `fetchValue(key, loadValue)`. Concurrent calls with one `key` share one load, and a
 * failed load is not cached. `options` are the limits of `lru-cache`.
 */
export function createAsyncCache(options) {
  const cache = new LRUCache({
    ...options,
    // Otherwise, evicting an entry that is still loading would reject its callers.
    ignoreFetchAbort: true,
    fetchMethod: (_key, _staleValue, { context: loadValue }) => loadValue(),
  });
  return (key, loadValue) => cache.fetch(key, { context: loadValue });
}
