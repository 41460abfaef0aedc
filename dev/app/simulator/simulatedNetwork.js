/** `services` wraps the device services `fetch` and `connectSocket`, so that `setIsCut` fails them. */
export function createSimulatedNetwork({ fetch, connectSocket }) {
  let isCut = false;
  let latestSocket = null;

  async function fetchUnlessCut(url, request) {
    if (isCut) throw new TypeError('Network request failed');
    return fetch(url, request);
  }

  // A socket without a transport reports `connect_error` at once.
  function connectUnlessCut(url, options) {
    latestSocket = connectSocket(url, isCut ? { ...options, transports: [] } : options);
    return latestSocket;
  }

  function setIsCut(isNowCut) {
    isCut = isNowCut;
    if (isCut) latestSocket?.io.engine.close();
  }

  return { services: { fetch: fetchUnlessCut, connectSocket: connectUnlessCut }, setIsCut };
}
