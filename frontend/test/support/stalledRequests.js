/** Stays pending until `signal` aborts, and then rejects. */
export function stallUntilAborted(signal) {
  return new Promise((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(new Error('The request was aborted')));
  });
}

/** A `fetch` that gets no reply for a URL that ends with `path`. */
export function createStallingFetch(path) {
  return (url, request) =>
    url.endsWith(path) ? stallUntilAborted(request.signal) : globalThis.nodeFetch(url, request);
}
